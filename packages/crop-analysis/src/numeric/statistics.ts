import { range } from "d3-array";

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
