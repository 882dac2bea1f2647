import { sum } from "d3-array";

/** Standard deviation over median absolute deviation, in a normal distribution. */
export const SIGMA_PER_MEDIAN_DEVIATION = 1.48;

/** Undefined if `samples` is empty. */
export function calculateWeightedMedian(
  samples: { value: number; weight: number }[],
): number | undefined {
  let remainingWeight = sum(samples, ({ weight }) => weight) / 2;
  for (const { value, weight } of samples.toSorted((left, right) => left.value - right.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return undefined;
}
