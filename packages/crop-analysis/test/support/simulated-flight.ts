import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { PlantEvidence } from "@cropmap/contracts/plant-count";
import { type FlightOptions, type Landscape, writeFlight } from "@cropmap/farm-simulator";
import { ACRES_PER_HECTARE, calculateAreaHa } from "@cropmap/geo";
import type { Alignment } from "@cropmap/photogrammetry/alignment";
import { extractPhotoFeatures } from "@cropmap/photogrammetry/features";
import { createDirectoryStore, type ReadPhoto } from "@cropmap/photogrammetry/store";
import { sum } from "d3-array";
import type { MultiPolygon, Polygon } from "geojson";
import { alignFlight } from "../../../photogrammetry/test/support/align-flight.ts";
import {
  analyzePhotoBatch,
  type BatchResult,
  type CropAnalysisResults,
  type CropFlight,
  planCropAnalysis,
  summarizeCropAnalysis,
} from "../../src/flight/index.ts";

export interface FlightAnalysis extends CropAnalysisResults {
  evidenceByCellId: Map<string, { evidence: PlantEvidence; jpeg: Uint8Array }>;
}

const PHOTO_EXTENSION = ".JPG";

export function createPhotoReader(directory: string): ReadPhoto {
  return (photoId) => readFile(join(directory, photoId + PHOTO_EXTENSION));
}

/** Renders a flight into `directory`, and aligns it from the files alone. */
export async function simulateAlignedFlight(
  directory: string,
  options: FlightOptions,
): Promise<Alignment> {
  const { photos } = await writeFlight({ ...options, outputDirectory: directory });
  const photoIds = photos.map(({ fileName }) => fileName.replace(PHOTO_EXTENSION, ""));
  const store = createDirectoryStore(join(directory, "artifacts"));
  const readPhoto = createPhotoReader(directory);
  for (const photoId of photoIds)
    await extractPhotoFeatures({ photoId, bytes: await readPhoto(photoId), store });
  return alignFlight({ photoIds, store });
}

function copyThroughJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** Runs the stages as separate jobs would, with JSON between them. */
export async function analyzeFlight(
  flight: CropFlight,
  readPhoto: ReadPhoto,
): Promise<FlightAnalysis> {
  const evidenceByCellId: FlightAnalysis["evidenceByCellId"] = new Map();
  async function writeEvidence(evidence: PlantEvidence, jpeg: Uint8Array): Promise<void> {
    evidenceByCellId.set(evidence.cellId, { evidence, jpeg });
  }

  const { plan, batches } = copyThroughJson(await planCropAnalysis(flight, readPhoto));
  const batchResults: BatchResult[] = [];
  for (const batch of batches)
    batchResults.push(await analyzePhotoBatch(plan, batch, { readPhoto, writeEvidence }));
  const results = await summarizeCropAnalysis(plan, copyThroughJson(batchResults));
  return { ...copyThroughJson(results), evidenceByCellId };
}

export function listPolygons({ coordinates }: MultiPolygon): Polygon[] {
  return coordinates.map((rings) => ({ type: "Polygon", coordinates: rings }));
}

export function calculateTruePopulation(landscape: Landscape, polygons: Polygon[]): number {
  const acres = sum(polygons, (polygon) => calculateAreaHa(polygon)) * ACRES_PER_HECTARE;
  return sum(polygons, (polygon) => landscape.countPlants(polygon)) / acres;
}
