import type { Polygon } from "geojson";
import { BOUNDARY_ERROR_MESSAGES, findNewBoundaryError } from "../boundary-validation.ts";
import { calculateAreaHa } from "../measurement.ts";
import { readArchive } from "./archive.ts";
import { getFeatureCropName, getFeatureName } from "./feature-attributes.ts";
import { createNameAllocator } from "./name-allocator.ts";
import { createReprojection, listPolygonParts, normalizePolygon } from "./polygons.ts";
import {
  type BoundaryFile,
  BoundaryFileError,
  createIsoXmlError,
  getExtension,
  isIsoXmlPath,
  type SourceLayer,
} from "./source-layer.ts";
import { readGeoJson, readKml } from "./text-formats.ts";

const MAX_FILE_BYTE_COUNT = 20e6;
const MAX_FIELD_COUNT = 5000;
const NO_OUTLINE_REASON = "It has no closed outline, or its coordinates aren't numbers.";

export interface ImportedField {
  name: string;
  /** As the file spells it. */
  cropName: string | null;
  boundary: Polygon;
  areaHa: number;
}

export interface RejectedField {
  name: string;
  /** Shown to the user. */
  reason: string;
}

export interface BoundaryImport {
  fields: ImportedField[];
  rejectedFields: RejectedField[];
}

/** Lets a caller refuse an oversized file before reading it. */
export function assertBoundaryFileSize(name: string, byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTE_COUNT) return;
  throw new BoundaryFileError(
    `${name} is larger than ${MAX_FILE_BYTE_COUNT / 1e6} MB. Export only your own fields.`,
  );
}

async function readLayers(file: BoundaryFile): Promise<SourceLayer[]> {
  if (file.bytes.length === 0)
    throw new BoundaryFileError(`${file.name} is empty. Export or download it again.`);
  if (isIsoXmlPath(file.name)) throw createIsoXmlError(file.name);
  const extension = getExtension(file.name);
  if (extension === "zip" || extension === "kmz") return readArchive(file);
  if (extension === "geojson" || extension === "json") return [readGeoJson(file)];
  if (extension === "kml") return [readKml(file)];
  throw new BoundaryFileError(
    ["shp", "shx", "dbf", "prj"].includes(extension)
      ? "A shapefile is several files. Put its .shp, .dbf and .prj files in one ZIP, and import that."
      : `${file.name} isn't a zipped shapefile, KML, KMZ or GeoJSON file.`,
  );
}

function findRejectionReason(boundary: Polygon): string | null {
  const error = findNewBoundaryError(boundary);
  if (error === "invalid_coordinates") {
    return `${BOUNDARY_ERROR_MESSAGES[error]} Export the file as WGS 84, or include its .prj file.`;
  }
  return error && BOUNDARY_ERROR_MESSAGES[error];
}

function collectFields(layers: SourceLayer[], maxNameLength: number): BoundaryImport {
  const fields: ImportedField[] = [];
  const rejectedFields: RejectedField[] = [];
  const allocateName = createNameAllocator(maxNameLength);

  function addField(featureName: string, cropName: string | null, boundary: Polygon | null): void {
    if (fields.length + rejectedFields.length >= MAX_FIELD_COUNT) {
      throw new BoundaryFileError(
        `The file has more than ${MAX_FIELD_COUNT} fields. Export only your own fields.`,
      );
    }
    const name = allocateName(featureName);
    const reason = boundary ? findRejectionReason(boundary) : NO_OUTLINE_REASON;
    if (reason) rejectedFields.push({ name, reason });
    else if (boundary) fields.push({ name, cropName, boundary, areaHa: calculateAreaHa(boundary) });
  }

  for (const layer of layers) {
    const reproject = createReprojection(layer);
    layer.features.forEach((feature, featureIndex) => {
      const name = getFeatureName(layer, featureIndex);
      const cropName = getFeatureCropName(feature);
      const parts = listPolygonParts(feature.geometry);
      if (parts.length === 0) addField(name, cropName, null);
      for (const rings of parts) addField(name, cropName, normalizePolygon(rings, reproject));
    });
  }
  return { fields, rejectedFields };
}

/**
 * Reads a zipped shapefile, KML, KMZ or GeoJSON file. Each polygon becomes a field or a rejected
 * field. Rejects with a `BoundaryFileError` if the file as a whole is unusable.
 */
export async function importBoundaries(
  file: BoundaryFile,
  { maxNameLength = Infinity } = {},
): Promise<BoundaryImport> {
  assertBoundaryFileSize(file.name, file.bytes.length);
  try {
    const result = collectFields(await readLayers(file), maxNameLength);
    if (result.fields.length + result.rejectedFields.length > 0) return result;
  } catch (error) {
    if (error instanceof BoundaryFileError) throw error;
    const message = `${file.name} is damaged, or isn't a valid .${getExtension(file.name)} file. Export it again.`;
    throw Object.assign(new BoundaryFileError(message), { cause: error });
  }
  throw new BoundaryFileError(`${file.name} has no field boundaries in it.`);
}
