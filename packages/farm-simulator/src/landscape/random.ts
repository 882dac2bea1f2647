import { interpolate, smoothStep } from "./interpolation.ts";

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
  return (min = 0, max = 1) => interpolate(min, max, sampleUniform(seed, index++));
}

/** One-dimensional value noise in [-1, 1], with a lattice spacing of 1. */
export function sampleNoise1d(seed: number, x: number): number {
  const index = Math.floor(x);
  const weight = smoothStep(0, 1, x - index);
  return 2 * interpolate(sampleUniform(seed, index), sampleUniform(seed, index + 1), weight) - 1;
}

/** Two-dimensional value noise in [-1, 1]. The lattice is rotated against the field grid. */
export function sampleNoise2d(seed: number, x: number, y: number, spacing: number): number {
  const u = (0.8 * x + 0.6 * y) / spacing;
  const v = (0.8 * y - 0.6 * x) / spacing;
  const column = Math.floor(u);
  const row = Math.floor(v);
  const weight = smoothStep(0, 1, u - column);
  const top = interpolate(
    sampleUniform(seed, column, row),
    sampleUniform(seed, column + 1, row),
    weight,
  );
  const bottom = interpolate(
    sampleUniform(seed, column, row + 1),
    sampleUniform(seed, column + 1, row + 1),
    weight,
  );
  return 2 * interpolate(top, bottom, smoothStep(0, 1, v - row)) - 1;
}
