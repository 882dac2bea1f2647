import { range, sum } from "d3-array";

export interface WeightedValue {
  value: number;
  weight: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function calculateWeightedMedian(values: WeightedValue[]): number | undefined {
  let remainingWeight = sum(values, ({ weight }) => weight) / 2;
  for (const { value, weight } of values.toSorted((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return undefined;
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

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function isWithinRatio(first: number, second: number, maxRatio: number): boolean {
  return Math.max(first / second, second / first) <= maxRatio;
}
