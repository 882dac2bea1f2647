import type { GreennessMap } from "./greenness-map.ts";

/** Two basins merge where their saddle reaches this fraction of the lower peak. */
const MIN_SADDLE_RATIO = 0.45;
const LEVELS_PER_UNIT = 2;
const LEVEL_COUNT = 512;

/** Bucket sort of the cells above `threshold`, greenest level first. */
function groupCellsByLevel(greenness: Float32Array, threshold: number): number[][] {
  const levels = Array.from({ length: LEVEL_COUNT }, (): number[] => []);
  for (let index = 0; index < greenness.length; index++) {
    if (greenness[index] < threshold) continue;
    levels[Math.min(LEVEL_COUNT - 1, Math.floor(greenness[index] * LEVELS_PER_UNIT))].push(index);
  }
  return levels.reverse();
}

/** Union-find with path halving. The root of a basin is its peak. */
function findPeak(parents: Int32Array, index: number): number {
  let current = index;
  while (parents[current] !== current) {
    parents[current] = parents[parents[current]];
    current = parents[current];
  }
  return current;
}

function floodCell(
  { width, height, greenness }: GreennessMap,
  parents: Int32Array,
  index: number,
): void {
  const column = index % width;
  const row = (index - column) / width;
  let peak = index;
  parents[index] = index;
  for (let y = Math.max(0, row - 1); y <= Math.min(height - 1, row + 1); y++) {
    for (let x = Math.max(0, column - 1); x <= Math.min(width - 1, column + 1); x++) {
      if (parents[y * width + x] < 0) continue;
      const otherPeak = findPeak(parents, y * width + x);
      const lowerPeak = greenness[otherPeak] < greenness[peak] ? otherPeak : peak;
      if (otherPeak === peak || greenness[index] < MIN_SADDLE_RATIO * greenness[lowerPeak])
        continue;
      if (lowerPeak === peak) peak = otherPeak;
      parents[lowerPeak] = peak;
    }
  }
}

/**
 * Watershed by flooding from the peaks of greenness down to `threshold`, which separates plants
 * that touch only at faint edges. Returns the cell indices of each basin.
 */
export function findBasins(map: GreennessMap, threshold: number): number[][] {
  const levels = groupCellsByLevel(map.greenness, threshold);
  const parents = new Int32Array(map.greenness.length).fill(-1);
  for (const level of levels) {
    for (const index of level) floodCell(map, parents, index);
  }
  return [...Map.groupBy(levels.flat(), (index) => findPeak(parents, index)).values()];
}
