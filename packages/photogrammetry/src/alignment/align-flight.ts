import { alignBlock } from "./align-block.ts";
import type { Alignment } from "./alignment.ts";
import { mergeBlocks } from "./merge-blocks.ts";
import { planAlignment, type PlanningInput } from "./plan-alignment.ts";
import { type ProgressListener, sliceProgress } from "./progress.ts";

export interface FlightAlignmentInput extends PlanningInput {
  onProgress?: ProgressListener;
}

/** Measured share of the time; the merge takes the rest. */
const BLOCKS_SHARE = 0.8;

/** Runs every stage after feature extraction in this thread. */
export async function alignFlight(input: FlightAlignmentInput): Promise<Alignment> {
  const { store, onProgress } = input;
  const { blockCount } = await planAlignment(input);
  const onBlocksProgress = sliceProgress(onProgress, 0, BLOCKS_SHARE);
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const onBlockProgress = sliceProgress(
      onBlocksProgress,
      blockIndex / blockCount,
      (blockIndex + 1) / blockCount,
    );
    await alignBlock({ blockIndex, store, onProgress: onBlockProgress });
  }
  return mergeBlocks({ store, onProgress: sliceProgress(onProgress, BLOCKS_SHARE, 1) });
}
