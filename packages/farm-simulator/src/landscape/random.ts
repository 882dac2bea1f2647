import { easeWeight, interpolateValue } from "./interpolation.ts";

/** Stateless 32-bit hash of a seed and two integers (multiply-xorshift). */
export function hashIntegers(seed: number, first: number, second = 0): number {
  let hash = seed ^ Math.imul(first, 0x27d4eb2d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) ^ Math.imul(second, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return Math.imul(hash ^ (hash >>> 16), 0x9e3779b1);
}

/** Uniform in [0, 1). */
export function sampleUniform(seed: number, first: number, second = 0): number {
  return (hashIntegers(seed, first, second) >>> 8) / 0x1000000;
}

/** Standard normal distribution (Box-Muller transform). */
export function sampleNormal(seed: number, index: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - sampleUniform(seed, index, 0)));
  return radius * Math.cos(2 * Math.PI * sampleUniform(seed, index, 1));
}

/** Returns the next uniform value in [min, max), by default [0, 1). */
export type Random = (min?: number, max?: number) => number;

export function createRandom(seed: number): Random {
  let index = 0;
  return (min = 0, max = 1) => interpolateValue(min, max, sampleUniform(seed, index++));
}

const NOISE_PERIOD = 256;
const NOISE_MASK = NOISE_PERIOD - 1;
const NOISE_TABLE = new Float32Array(NOISE_PERIOD ** 2).map(
  (_, index) => 2 * sampleUniform(0, index) - 1,
);

/** One-dimensional value noise in [-1, 1], with a lattice spacing of 1. */
export function sampleNoise1d(seed: number, x: number): number {
  const index = Math.floor(x);
  const weight = easeWeight(x - index);
  return (
    2 * interpolateValue(sampleUniform(seed, index), sampleUniform(seed, index + 1), weight) - 1
  );
}

/**
 * Two-dimensional value noise in [-1, 1]. The lattice is rotated against the field grid, and
 * `seed` selects its offset in a periodic table.
 */
export function sampleNoise2d(seed: number, x: number, y: number, spacing: number): number {
  const u = (0.8 * x + 0.6 * y) / spacing;
  const v = (0.8 * y - 0.6 * x) / spacing;
  const column = Math.floor(u);
  const row = Math.floor(v);
  const offset = Math.imul(seed, 0x9e3779b1);
  const west = ((column | 0) + (offset >> 16)) & NOISE_MASK;
  const east = (west + 1) & NOISE_MASK;
  const north = (((row | 0) + (offset >> 24)) & NOISE_MASK) * NOISE_PERIOD;
  const south = (north + NOISE_PERIOD) & (NOISE_MASK * NOISE_PERIOD);
  const weight = easeWeight(u - column);
  const top = interpolateValue(NOISE_TABLE[north + west], NOISE_TABLE[north + east], weight);
  const bottom = interpolateValue(NOISE_TABLE[south + west], NOISE_TABLE[south + east], weight);
  return interpolateValue(top, bottom, easeWeight(v - row));
}

/** Adds uniform noise in [-amplitude, amplitude]. `values[0]` is at position `firstIndex`. */
export function addWhiteNoise(
  values: Float32Array,
  seed: number,
  firstIndex: number,
  amplitude: number,
): void {
  const mask = NOISE_TABLE.length - 1;
  const offset = (seed + firstIndex) & mask;
  for (let index = 0; index < values.length; index++) {
    values[index] += amplitude * NOISE_TABLE[(offset + index) & mask];
  }
}
