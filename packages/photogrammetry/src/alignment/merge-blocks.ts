import type { ArtifactStore } from "../store/index.ts";
import { createAlignedPhotos } from "./aligned-photos.ts";
import { type Alignment, ALIGNMENT_VERSION } from "./alignment.ts";
import { assessQuality } from "./assess-quality.ts";
import { solveFinalModel } from "./final-model.ts";
import { type ProgressListener, sliceProgress } from "./progress.ts";
import {
  alignmentArtifact,
  FLIGHT_ID,
  planArtifact,
  submodelsArtifact,
} from "./stage-artifacts.ts";

export interface MergeInput {
  store: ArtifactStore;
  onProgress?: ProgressListener;
}

/** Measured share of the merge's time; the terrain takes the rest. */
const ADJUSTMENT_SHARE = 0.8;

/** Combines the results of every `alignBlock` call into the flight's alignment, and stores it. */
export async function mergeBlocks({ store, onProgress }: MergeInput): Promise<Alignment> {
  const plan = await planArtifact.read(store, FLIGHT_ID);
  const blocks = await Array.fromAsync(plan.blocks.keys(), (index) =>
    submodelsArtifact.read(store, index),
  );
  const model = solveFinalModel(
    plan,
    blocks.flat(),
    sliceProgress(onProgress, 0, ADJUSTMENT_SHARE),
  );
  const photos = createAlignedPhotos(plan.photos, model);
  const alignment: Alignment = {
    version: ALIGNMENT_VERSION,
    origin: plan.origin,
    photos,
    rejectedPhotos: plan.rejectedPhotos,
    terrain: model.terrain,
    quality: assessQuality(plan, model, photos),
  };
  await alignmentArtifact.write(store, FLIGHT_ID, alignment);
  onProgress?.(1);
  return alignment;
}
