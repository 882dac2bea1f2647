import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import type { Product } from "@cropmap/contracts/product";
import { desc } from "drizzle-orm";
import { sortBy } from "es-toolkit";
import type { Executor } from "../../../database/database.ts";
import { fields } from "../../../database/schema/fields.ts";
import { missions } from "../../../database/schema/missions.ts";
import { products } from "../../../database/schema/products.ts";

export interface FieldMission extends Pick<Mission, "status" | "flownAt" | "resumeIndex"> {
  products: Product[];
}

export interface FieldSummary {
  field: Field;
  /** Newest flight first; missions that were not flown come last. */
  missions: FieldMission[];
}

const SORTED_DIGIT_COUNT = 12;

/** "Field 2" precedes "Field 10". Hermes would make a native call for each `Intl.Collator` comparison. */
function sortByName(fieldRows: Field[]): Field[] {
  const keyedFields = fieldRows.map((field) => ({
    field,
    sortKey: field.name
      .normalize("NFD")
      .toLowerCase()
      .replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, "0")),
  }));
  return sortBy(keyedFields, ["sortKey"]).map(({ field }) => field);
}

/** Every field, by name. */
export async function readFieldSummaries(executor: Executor): Promise<FieldSummary[]> {
  const { id, fieldId, status, flownAt, resumeIndex } = missions;
  const [fieldRows, missionRows, productRows] = await Promise.all([
    executor.select().from(fields),
    executor
      .select({ id, fieldId, status, flownAt, resumeIndex })
      .from(missions)
      .orderBy(desc(flownAt)),
    executor.select().from(products),
  ]);

  const fieldsById = new Map<string, FieldSummary>();
  for (const field of sortByName(fieldRows)) fieldsById.set(field.id, { field, missions: [] });
  const missionsById = new Map<string, FieldMission>();
  for (const row of missionRows) {
    const mission = { ...row, products: [] };
    missionsById.set(row.id, mission);
    fieldsById.get(row.fieldId)?.missions.push(mission);
  }
  for (const product of productRows) missionsById.get(product.missionId)?.products.push(product);
  return [...fieldsById.values()];
}
