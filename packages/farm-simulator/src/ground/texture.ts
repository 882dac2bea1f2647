/**
 * Fractal noise by pyramid synthesis: each octave is the next coarser one, upsampled, plus white
 * noise. The cost per pixel is independent of the octave count, and octaves finer than a pixel
 * are omitted, which band-limits the result.
 */
import { sampleUniform, hashIntegers } from "../landscape/random.ts";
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

  for (let row = 0; row < sizePx; row++) {
    const v = startV - firstRow + row * step;
    const offset = (v | 0) * latticeSize;
    const weight = v - (v | 0);
    for (let index = 0; index < latticeSize; index++) {
      const upper = lattice[offset + index];
      line[index] = upper + (lattice[offset + latticeSize + index] - upper) * weight;
    }
    for (let column = 0; column < sizePx; column++) {
      const u = startU - firstColumn + column * step;
      const index = u | 0;
      values[row * sizePx + column] = line[index] + (line[index + 1] - line[index]) * (u - index);
    }
  }
  return values;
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
  const range = 2 * getAmplitude(octave);
  // Lattice indices wrap to 32 bits, as they do in the hash.
  const wrappedColumn = firstColumn | 0;
  const wrappedRow = firstRow | 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      lattice[row * size + column] +=
        range * (sampleUniform(octaveSeed, wrappedRow + row, wrappedColumn + column) - 0.5);
    }
  }
  return lattice;
}
