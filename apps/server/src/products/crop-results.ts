import { parsePlantCountResult, type PlantCountResult } from "@cropmap/contracts/plant-count";
import { RESULT_PATH } from "@cropmap/contracts/product-files";
import { parseWeedMapResult, type WeedMapResult } from "@cropmap/contracts/weeds";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";

async function readResultText(store: ArtifactStore): Promise<string> {
  return new TextDecoder().decode(await store.read(RESULT_PATH));
}

export async function readPlantCountResult(store: ArtifactStore): Promise<PlantCountResult> {
  return parsePlantCountResult(await readResultText(store));
}

export async function readWeedMapResult(store: ArtifactStore): Promise<WeedMapResult> {
  return parseWeedMapResult(await readResultText(store));
}
