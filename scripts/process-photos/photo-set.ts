import type { IndexSummary } from "@cropmap/contracts/index-summary";
import type { OrthomosaicSummary } from "@cropmap/contracts/orthomosaic-summary";
import type { PhotoSet } from "@cropmap/crop-analysis/map-stages";
import type { Alignment } from "@cropmap/photogrammetry/alignment";
import type { StageTimer } from "./stage-timer.ts";
import type { TaskPool } from "./task-pool.ts";

export interface PhotoSetResult {
  photoSet: PhotoSet;
  alignment: Alignment;
  orthomosaic: OrthomosaicSummary | null;
  index: IndexSummary | null;
}

/** Runs the same stages, in the same order, as the server's jobs. */
export async function processPhotoSet(
  photoSet: PhotoSet,
  { runTask, workerCount }: TaskPool,
  { endStage }: StageTimer,
): Promise<PhotoSetResult> {
  async function runBlocks(
    name: "alignBlock" | "renderMapBlock",
    { blockCount }: { blockCount: number },
  ): Promise<void> {
    await Promise.all(
      Array.from({ length: blockCount }, (_, index) => runTask(name, photoSet, index)),
    );
  }

  await runBlocks("alignBlock", await runTask("planAlignment", photoSet, workerCount));
  const alignment = await runTask("mergeBlocks", photoSet);
  if (alignment.quality.verdict === "failed") {
    throw new Error(
      `Alignment of the ${photoSet.source} photos failed: ${alignment.quality.reason}`,
    );
  }
  endStage("alignment");

  const plan = await runTask("planMaps", photoSet, workerCount);
  endStage("planning");
  await runBlocks("renderMapBlock", plan);
  endStage("rendering");
  const [orthomosaic, index] = await Promise.all([
    photoSet.hasOrthomosaic ? runTask("finishOrthomosaic", photoSet) : null,
    photoSet.vegetationIndex ? runTask("finishIndexRaster", photoSet) : null,
  ]);
  endStage("overviews");
  return { photoSet, alignment, orthomosaic, index };
}
