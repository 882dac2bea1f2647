import { TILE_SIZE_PX, type WorldPixel } from "@cropmap/geo";
import { quantile } from "d3-array";
import { clamp } from "es-toolkit/math";
import { alignRegion, type PixelRegion } from "../pyramid/index.ts";
import type { MosaicSource } from "./mosaic-plan.ts";

/** The overview levels that a block builds from its own tiles. */
export const BLOCK_OVERVIEW_LEVEL_COUNT = 2;
const BLOCK_STEP_PX = TILE_SIZE_PX * 2 ** BLOCK_OVERVIEW_LEVEL_COUNT;

/** Photos on a border are decoded for both blocks, so blocks are as large as memory allows. */
const MAX_BLOCK_TILE_COUNTS = { rgb: 1024, multispectral: 192 };
const MIN_BLOCK_TILE_COUNT = 48;

/** A multiple of `workerCount`, so that workers finish together, unless the mosaic is small. */
export function chooseBlockCount(
  source: MosaicSource,
  tileCount: number,
  workerCount: number,
): number {
  const roundCount = Math.ceil(tileCount / MAX_BLOCK_TILE_COUNTS[source.type] / workerCount);
  return Math.min(roundCount * workerCount, Math.ceil(tileCount / MIN_BLOCK_TILE_COUNT));
}

/** Recursive coordinate bisection into at most `blockCount` blocks with equal shares of `points`. */
export function partitionRegion(
  unalignedRegion: PixelRegion,
  points: WorldPixel[],
  blockCount: number,
): PixelRegion[] {
  const region = alignRegion(unalignedRegion, BLOCK_STEP_PX);
  const [axis, start, size] =
    region.width >= region.height
      ? (["x", "left", "width"] as const)
      : (["y", "top", "height"] as const);
  if (blockCount <= 1 || points.length === 0 || region[size] === BLOCK_STEP_PX) return [region];

  const firstCount = Math.floor(blockCount / 2);
  const idealSize =
    quantile(points, firstCount / blockCount, (point) => point[axis])! - region[start];
  const alignedSize = Math.round(idealSize / BLOCK_STEP_PX) * BLOCK_STEP_PX;
  const firstSize = clamp(alignedSize, BLOCK_STEP_PX, region[size] - BLOCK_STEP_PX);
  const border = region[start] + firstSize;
  const firstPoints = points.filter((point) => point[axis] < border);
  const secondPoints = points.filter((point) => point[axis] >= border);
  const secondRegion = { ...region, [start]: border, [size]: region[size] - firstSize };
  return [
    ...partitionRegion({ ...region, [size]: firstSize }, firstPoints, firstCount),
    ...partitionRegion(secondRegion, secondPoints, blockCount - firstCount),
  ];
}
