import { calculateWeightedMedian } from "@cropmap/photogrammetry/numeric";
import { range } from "d3-array";

/** Half of the total mass is in lighter items. Unlike the median, it ignores many small specks. */
export function calculateWeightedMedianMass(items: { mass: number }[]): number {
  return calculateWeightedMedian(items.map(({ mass }) => ({ value: mass, weight: mass }))) ?? 0;
}

export function calculateSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** At most `maxCount` items, evenly spread over `items`. */
export function selectEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  return range(maxCount).map(
    (index) => items[Math.floor(((index + 0.5) * items.length) / maxCount)],
  );
}

export function isWithinRatio(first: number, second: number, maxRatio: number): boolean {
  return Math.max(first / second, second / first) <= maxRatio;
}
