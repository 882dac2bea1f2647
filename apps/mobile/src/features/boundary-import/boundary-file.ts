import { type Field, MAX_FIELD_NAME_LENGTH } from "@cropmap/contracts/field";
import { getPolygonBounds } from "@cropmap/geo";
import {
  assertBoundaryFileSize,
  importBoundaries,
  type RejectedField,
} from "@cropmap/geo/boundary-import";
import type { Account } from "../../account/account.ts";
import { saveField } from "../../database/records.ts";
import { fields } from "../../database/schema/fields.ts";
import type { ExternalFile } from "../../services/file-system.ts";
import { createField } from "../fields/create-field.ts";
import { findCropId } from "./crop-matching.ts";

export interface FieldCandidate extends Pick<Field, "name" | "crop" | "boundary" | "areaHa"> {
  /** True if the account already has a field with this outline. */
  isDuplicate: boolean;
}

export interface ImportPreview {
  fileName: string;
  candidates: FieldCandidate[];
  rejectedFields: RejectedField[];
}

/** Equal for outlines whose bounds agree to about a meter and whose areas agree to 0.01 ha. */
function getOutlineKey({ boundary, areaHa }: Pick<Field, "boundary" | "areaHa">): string {
  return [
    ...getPolygonBounds(boundary).map((degrees) => degrees.toFixed(5)),
    areaHa.toFixed(2),
  ].join();
}

export async function previewBoundaryFile(
  { database, fileSystem }: Account,
  file: ExternalFile,
): Promise<ImportPreview> {
  assertBoundaryFileSize(file.name, file.byteCount);
  const bytes = await fileSystem.readExternalBytes(file);
  const imported = await importBoundaries(
    { name: file.name, bytes },
    { maxNameLength: MAX_FIELD_NAME_LENGTH },
  );
  const existing = await database
    .select({ boundary: fields.boundary, areaHa: fields.areaHa })
    .from(fields);
  const existingKeys = new Set(existing.map(getOutlineKey));
  return {
    fileName: file.name,
    candidates: imported.fields.map(({ cropName, ...field }) => ({
      ...field,
      crop: findCropId(cropName),
      isDuplicate: existingKeys.has(getOutlineKey(field)),
    })),
    rejectedFields: imported.rejectedFields,
  };
}

/** Saves all of the fields, or none. */
export async function saveImportedFields(
  { database, user }: Account,
  candidates: FieldCandidate[],
): Promise<Field[]> {
  const newFields = candidates.map(({ name, crop, boundary }) =>
    createField({ userId: user.id, name, crop, boundary }),
  );
  await database.transaction(async (transaction) => {
    for (const field of newFields) await saveField(transaction, field);
  });
  return newFields;
}
