import type { PlantCountResult } from "@cropmap/contracts/plant-count";
import type { WeedMapResult } from "@cropmap/contracts/weeds";
import type { BatchResult, CropAnalysisPlan } from "./crop-flight.ts";
import {
  addPhotoCount,
  createPopulationAccumulator,
  summarizePopulation,
} from "./population-summary.ts";
import { addPhotoWeeds, createWeedAccumulator, summarizeWeeds } from "./weed-summary.ts";

export interface CropAnalysisResults {
  plantCount: PlantCountResult;
  weeds: WeedMapResult;
}

/** Reads each of `batchResults` once and keeps none, so they can stream from storage. */
export async function summarizeCropAnalysis(
  plan: CropAnalysisPlan,
  batchResults: AsyncIterable<BatchResult> | Iterable<BatchResult>,
): Promise<CropAnalysisResults> {
  const population = createPopulationAccumulator();
  const weeds = createWeedAccumulator();
  for await (const { photos } of batchResults) {
    for (const photo of photos) {
      addPhotoCount(population, photo.count, plan);
      addPhotoWeeds(weeds, photo.weeds);
    }
  }
  return { plantCount: summarizePopulation(population, plan), weeds: summarizeWeeds(weeds, plan) };
}
