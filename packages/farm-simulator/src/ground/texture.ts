/**
 * Fractal noise by pyramid synthesis: each octave is the next coarser one, upsampled, plus white
 * noise. The cost per pixel is independent of the octave count, and octaves finer than a pixel
 * are omitted, which band-limits the result.
 */
import { addWhiteNoise, hashIntegers } from "../landscape/random.ts";
import type { Viewport } from "./raster.ts";

/** Octave `n` has a lattice spacing of 2^n meters. */
const COARSEST_OCTAVE = 16;

function getAmplitude(octave: number): number {
  if (octave <= -2) return 0.13;
  if (octave <= 0) return 0.09;
  return octave <= 2 ? 0.05 : 0.03;
}

/** Zero-mean relative brightness of each pixel of `viewport`. */
export function renderTexture(seed: number, viewport: Viewport): Float32Array {
  return resampleOctave(seed, Math.ceil(Math.log2(viewport.pixelSizeM)), viewport);
}

/** The sum of `octave` and all coarser ones, interpolated bilinearly at the pixel centers. */
function resampleOctave(
  seed: number,
  octave: number,
  { left, top, pixelSizeM, sizePx }: Viewport,
): Float32Array {
  const values = new Float32Array(sizePx * sizePx);
  if (octave > COARSEST_OCTAVE) return values;

  const spacingM = 2 ** octave;
  const step = pixelSizeM / spacingM;
  const startU = left / spacingM + (step - 1) / 2;
  const startV = top / spacingM + (step - 1) / 2;
  const firstColumn = Math.floor(startU);
  const firstRow = Math.floor(startV);
  const latticeSize = Math.ceil((sizePx - 1) * step) + 2;
  const lattice = renderLattice(seed, octave, firstColumn, firstRow, latticeSize);
  const line = new Float32Array(latticeSize);
  const columnIndices = new Int32Array(sizePx);
  const columnWeights = new Float32Array(sizePx);
  for (let column = 0; column < sizePx; column++) {
    const u = startU - firstColumn + column * step;
    columnIndices[column] = u;
    columnWeights[column] = u - columnIndices[column];
  }

  for (let row = 0; row < sizePx; row++) {
    interpolateRows(line, lattice, startV - firstRow + row * step);
    interpolateColumns(values.subarray(row * sizePx), line, columnIndices, columnWeights);
  }
  return values;
}

function interpolateRows(line: Float32Array, lattice: Float32Array, v: number): void {
  const offset = (v | 0) * line.length;
  const weight = v - (v | 0);
  for (let index = 0; index < line.length; index++) {
    const upper = lattice[offset + index];
    line[index] = upper + (lattice[offset + line.length + index] - upper) * weight;
  }
}

function interpolateColumns(
  values: Float32Array,
  line: Float32Array,
  indices: Int32Array,
  weights: Float32Array,
): void {
  for (let column = 0; column < indices.length; column++) {
    const index = indices[column];
    values[column] = line[index] + (line[index + 1] - line[index]) * weights[column];
  }
}

function renderLattice(
  seed: number,
  octave: number,
  firstColumn: number,
  firstRow: number,
  size: number,
): Float32Array {
  const spacingM = 2 ** octave;
  const viewport = {
    left: firstColumn * spacingM,
    top: firstRow * spacingM,
    pixelSizeM: spacingM,
    sizePx: size,
  };
  const lattice = resampleOctave(seed, octave + 1, viewport);
  const octaveSeed = hashIntegers(seed, octave);
  const amplitude = getAmplitude(octave);
  for (let row = 0; row < size; row++) {
    const rowSeed = hashIntegers(octaveSeed, firstRow + row);
    addWhiteNoise(lattice.subarray(row * size, (row + 1) * size), rowSeed, firstColumn, amplitude);
  }
  return lattice;
}
