import { range } from "d3-array";

/** Gaussian filter with zero padding; `sigma` is in bins. */
export function smoothProfile(profile: Float64Array, sigma: number): Float64Array {
  const radius = Math.ceil(3 * sigma);
  const kernel = new Float64Array(radius + 1);
  let kernelSum = 0;
  for (let distance = 0; distance <= radius; distance++) {
    kernel[distance] = calculateGaussianWeight(distance, sigma);
    kernelSum += distance === 0 ? kernel[distance] : 2 * kernel[distance];
  }

  const smoothed = new Float64Array(profile.length);
  for (let source = 0; source < profile.length; source++) {
    if (profile[source] === 0) continue;
    const value = profile[source] / kernelSum;
    const last = Math.min(profile.length - 1, source + radius);
    for (let target = Math.max(0, source - radius); target <= last; target++) {
      smoothed[target] += value * kernel[Math.abs(target - source)];
    }
  }
  return smoothed;
}

/** Adds `value` at a fractional `position`, shared linearly between two bins. */
export function addToProfile(profile: Float64Array, position: number, value: number): void {
  const bin = Math.floor(position);
  if (bin < 0 || bin + 1 >= profile.length) return;
  profile[bin] += value * (bin + 1 - position);
  profile[bin + 1] += value * (position - bin);
}

export function findLocalMaxima(profile: Float64Array): number[] {
  return range(1, profile.length - 1).filter(
    (bin) => profile[bin] > profile[bin - 1] && profile[bin] >= profile[bin + 1],
  );
}

/** 1 at `distance` 0. */
export function calculateGaussianWeight(distance: number, sigma: number): number {
  return Math.exp((-distance * distance) / (2 * sigma * sigma));
}

/** Adds the autocorrelation of `profile` to `correlation`, which is indexed by lag. */
export function addAutocorrelation(correlation: Float64Array, profile: Float64Array): void {
  for (let lag = 0; lag < correlation.length; lag++) {
    let total = 0;
    for (let bin = lag; bin < profile.length; bin++) total += profile[bin] * profile[bin - lag];
    correlation[lag] += total;
  }
}
