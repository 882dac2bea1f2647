import { clamp, interpolate } from "../landscape/interpolation.ts";
import type { Layout } from "../landscape/layout.ts";
import { createLandShader, SHADER_RESOLUTION_M } from "./land-shader.ts";
import { BYTES_PER_PIXEL, type Raster } from "./raster.ts";

/** Three color channels and the strength of the texture. */
const VALUES_PER_NODE = 4;

/** Fills `raster` with the land shader's output, interpolated from a lattice, times `texture`. */
export function paintLand(raster: Raster, layout: Layout, texture: Float32Array): void {
  const { sizePx, pixels } = raster;
  const stepPx = clamp(Math.round(SHADER_RESOLUTION_M / raster.pixelSizeM), 1, sizePx);
  const nodeCount = Math.ceil(sizePx / stepPx) + 1;
  const nodes = shadeLattice(raster, layout, stepPx, nodeCount);
  const line = new Float32Array(nodeCount * VALUES_PER_NODE);
  const weightPerPixel = 1 / stepPx;

  for (let row = 0; row < sizePx; row++) {
    const lineOffset = Math.floor(row / stepPx) * line.length;
    const rowWeight = (row % stepPx) / stepPx;
    for (let index = 0; index < line.length; index++) {
      line[index] = interpolate(
        nodes[lineOffset + index],
        nodes[lineOffset + line.length + index],
        rowWeight,
      );
    }
    for (let column = 0; column < sizePx; column++) {
      const position = column * weightPerPixel;
      const weight = position - (position | 0);
      const west = (position | 0) * VALUES_PER_NODE;
      const east = west + VALUES_PER_NODE;
      const pixelIndex = row * sizePx + column;
      const brightness =
        1 + texture[pixelIndex] * interpolate(line[west + 3], line[east + 3], weight);
      const offset = pixelIndex * BYTES_PER_PIXEL;
      pixels[offset] = brightness * interpolate(line[west], line[east], weight);
      pixels[offset + 1] = brightness * interpolate(line[west + 1], line[east + 1], weight);
      pixels[offset + 2] = brightness * interpolate(line[west + 2], line[east + 2], weight);
    }
  }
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
