import { clamp } from "es-toolkit/math";
import { interpolateValue } from "../landscape/interpolation.ts";
import type { Layout } from "../landscape/layout.ts";
import { createLandShader, SHADER_RESOLUTION_M } from "./land-shader.ts";
import type { Raster } from "./raster.ts";

/** Three color channels and the strength of the texture. */
const VALUES_PER_NODE = 4;
const MAX_STEP_EXPONENT = 6;

/** Fills `raster` with the land shader's output, interpolated from a lattice, times `texture`. */
export function paintLand(raster: Raster, layout: Layout, texture: Float32Array): void {
  const { sizePx, pixels } = raster;
  // A power of two divides the tile size, so adjacent tiles share their border nodes.
  const stepExponent = Math.floor(Math.log2(SHADER_RESOLUTION_M / raster.pixelSizeM));
  const stepPx = 1 << clamp(stepExponent, 0, MAX_STEP_EXPONENT);
  const nodeCount = Math.ceil(sizePx / stepPx) + 1;
  const nodes = shadeLattice(raster, layout, stepPx, nodeCount);
  const line = new Float32Array(nodeCount * VALUES_PER_NODE);
  const packedPixels = new Int32Array(pixels.buffer);

  for (let row = 0; row < sizePx; row++) {
    const lineOffset = Math.floor(row / stepPx) * line.length;
    const rowWeight = (row % stepPx) / stepPx;
    for (let index = 0; index < line.length; index++) {
      line[index] = interpolateValue(
        nodes[lineOffset + index],
        nodes[lineOffset + line.length + index],
        rowWeight,
      );
    }
    const start = row * sizePx;
    paintRow(packedPixels.subarray(start, start + sizePx), texture.subarray(start), line, stepPx);
  }
}

function paintRow(
  pixels: Int32Array,
  texture: Float32Array,
  line: Float32Array,
  stepPx: number,
): void {
  const weight = 1 / stepPx;
  for (let column = 0, node = 0; column < pixels.length; node += VALUES_PER_NODE) {
    const next = node + VALUES_PER_NODE;
    let r = line[node];
    let g = line[node + 1];
    let b = line[node + 2];
    const strength = line[node + 3];
    const stepR = (line[next] - r) * weight;
    const stepG = (line[next + 1] - g) * weight;
    const stepB = (line[next + 2] - b) * weight;
    for (const end = Math.min(pixels.length, column + stepPx); column < end; column++) {
      const brightness = 1 + texture[column] * strength;
      pixels[column] =
        toByte(r * brightness) | (toByte(g * brightness) << 8) | (toByte(b * brightness) << 16);
      r += stepR;
      g += stepG;
      b += stepB;
    }
  }
}

function toByte(value: number): number {
  return Math.max(0, Math.min(255, (value + 0.5) | 0));
}

function shadeLattice(
  raster: Raster,
  layout: Layout,
  stepPx: number,
  nodeCount: number,
): Float32Array {
  const { left, top, pixelSizeM } = raster;
  const shadeLand = createLandShader(layout, raster);
  const nodes = new Float32Array(nodeCount * nodeCount * VALUES_PER_NODE);
  const color = { ...raster.palette.grass };
  for (let row = 0; row < nodeCount; row++) {
    const y = top + (row * stepPx + 0.5) * pixelSizeM;
    for (let column = 0; column < nodeCount; column++) {
      const waterCoverage = shadeLand(color, left + (column * stepPx + 0.5) * pixelSizeM, y);
      const offset = (row * nodeCount + column) * VALUES_PER_NODE;
      nodes[offset] = color.r;
      nodes[offset + 1] = color.g;
      nodes[offset + 2] = color.b;
      nodes[offset + 3] = 1 - waterCoverage;
    }
  }
  return nodes;
}
