import {
  alignBlock,
  type Alignment,
  mergeBlocks,
  planAlignment,
  type PlanningInput,
} from "../../src/alignment/index.ts";

/** Runs every stage after feature extraction in this thread. */
export async function alignFlight(input: PlanningInput): Promise<Alignment> {
  const { store } = input;
  const { blockCount } = await planAlignment(input);
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++)
    await alignBlock({ blockIndex, store });
  return mergeBlocks({ store });
}
