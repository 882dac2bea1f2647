import { maxIndex, sum } from "d3-array";
import type { ImagePoint } from "../camera/index.ts";
import { interpolatePeak } from "../numeric/peak-interpolation.ts";
import { type BandImage, sampleBand } from "./band-image.ts";
import type { BandMapping } from "./calibrated-mapping.ts";

/** Side of a patch, in samples. */
const PATCH_SIZE = 40;
/** Unrelated patches rarely reach this normalized correlation. */
const MIN_CORRELATION = 0.15;

export interface PatchSearch {
  /** Distance between samples. */
  stepPx: number;
  /** Largest shift tried, in samples. */
  radius: number;
}

export interface PatchMatch {
  center: ImagePoint;
  /** `mapping(center + shift)` is the red pixel that shows the ground at `center`. */
  shift: ImagePoint;
}

/** Samples `size` x `size` values around `center`, through the local affine part of `mapping`. */
function samplePatch(
  image: BandImage,
  mapping: BandMapping,
  center: ImagePoint,
  size: number,
  stepPx: number,
): Float32Array {
  const origin = mapping(center);
  const right = mapping({ x: center.x + stepPx, y: center.y });
  const down = mapping({ x: center.x, y: center.y + stepPx });
  const values = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const [u, v] = [column - size / 2, row - size / 2];
      const x = origin.x + u * (right.x - origin.x) + v * (down.x - origin.x);
      const y = origin.y + u * (right.y - origin.y) + v * (down.y - origin.y);
      values[row * size + column] = sampleBand(image, x, y);
    }
  }
  return values;
}

/**
 * Gradients with their angle doubled, as interleaved pairs, without the patch's outermost samples.
 * Leaves are dark in red and bright in near-infrared; doubling makes both edges equal.
 */
function calculateOrientationField(values: Float32Array, size: number): Float32Array {
  const field = new Float32Array(2 * (size - 2) ** 2);
  let offset = 0;
  for (let row = 1; row < size - 1; row++) {
    for (let index = row * size + 1; index < (row + 1) * size - 1; index++, offset += 2) {
      const dx = values[index + 1] - values[index - 1];
      const dy = values[index + size] - values[index - size];
      const magnitude = Math.sqrt(dx * dx + dy * dy);
      if (!(magnitude > 0)) continue;
      field[offset] = (dx * dx - dy * dy) / magnitude;
      field[offset + 1] = (2 * dx * dy) / magnitude;
    }
  }
  return field;
}

/** Dot product of `template` with the normalized part of `window` at `left`, `top`. */
function correlateFields(
  template: Float32Array,
  window: Float32Array,
  windowSize: number,
  left: number,
  top: number,
): number {
  let product = 0;
  let windowEnergy = 0;
  for (let row = 0; row < PATCH_SIZE; row++) {
    const windowStart = 2 * ((top + row) * windowSize + left);
    const templateStart = 2 * row * PATCH_SIZE;
    for (let index = 0; index < 2 * PATCH_SIZE; index += 2) {
      const x = window[windowStart + index];
      const y = window[windowStart + index + 1];
      product += template[templateStart + index] * x + template[templateStart + index + 1] * y;
      windowEnergy += x * x + y * y;
    }
  }
  return product / (Math.sqrt(windowEnergy) || 1);
}

/** Null where the patch has too little texture, or its best shift is at the search limit. */
export function matchPatch(
  nir: BandImage,
  red: BandImage,
  mapping: BandMapping,
  center: ImagePoint,
  { stepPx, radius }: PatchSearch,
): PatchMatch | null {
  const sampleField = (image: BandImage, imageMapping: BandMapping, size: number): Float32Array =>
    calculateOrientationField(samplePatch(image, imageMapping, center, size + 2, stepPx), size + 2);
  const windowSize = PATCH_SIZE + 2 * radius;
  const template = sampleField(nir, (pixel) => pixel, PATCH_SIZE);
  const window = sampleField(red, mapping, windowSize);

  const templateNorm = Math.sqrt(sum(template, (value) => value * value)) || 1;
  const side = 2 * radius + 1;
  const scores = Array.from(
    { length: side * side },
    (_, index) =>
      correlateFields(template, window, windowSize, index % side, Math.floor(index / side)) /
      templateNorm,
  );
  const best = maxIndex(scores);
  const [column, row] = [(best % side) - radius, Math.floor(best / side) - radius];
  const isAtLimit = Math.max(Math.abs(column), Math.abs(row)) === radius;
  if (isAtLimit || scores[best] < MIN_CORRELATION) return null;
  const x = column + interpolatePeak(scores, best, 1);
  const y = row + interpolatePeak(scores, best, side);
  return { center, shift: { x: x * stepPx, y: y * stepPx } };
}
