import { TILE_SIZE_PX } from "@cropmap/geo";
import {
  type BandImage,
  type BandMapping,
  calculateReflectance,
  calculateReflectanceGain,
  sampleBand,
  SATURATED_RAW_VALUE,
} from "../multispectral/index.ts";
import { MESH_CELL_SIZE_PX, MESH_NODES_PER_SIDE, type TileMesh } from "./tile-mesh.ts";

/** A canvas pixel holds two weighted sums of reflectance, the sum of their weights, and a flag. */
export const CANVAS_CHANNELS = { RED: 0, NIR: 1, WEIGHT: 2, IS_SATURATED: 3 } as const;
export const CANVAS_STRIDE = 4;

const { RED, NIR, WEIGHT, IS_SATURATED } = CANVAS_CHANNELS;

export interface RegisteredCapture {
  nir: BandImage;
  red: BandImage;
  mapToRed: BandMapping;
}

/** Each band is sampled straight from its own pixels, so registration adds no second resampling. */
interface BandNode {
  nirX: number;
  nirY: number;
  nirGain: number;
  redX: number;
  redY: number;
  redGain: number;
  weight: number;
}

function listBandNodes({ nir, red, mapToRed }: RegisteredCapture, mesh: TileMesh): BandNode[] {
  return Array.from(mesh.weights, (weight, node) => {
    const nirPixel = { x: mesh.xs[node], y: mesh.ys[node] };
    const redPixel = mapToRed(nirPixel);
    return {
      nirX: nirPixel.x,
      nirY: nirPixel.y,
      nirGain: calculateReflectanceGain(nir.radiometry, nirPixel),
      redX: redPixel.x,
      redY: redPixel.y,
      redGain: calculateReflectanceGain(red.radiometry, redPixel),
      weight,
    };
  });
}

function interpolateNodes(start: BandNode, end: BandNode, fraction: number): BandNode {
  return {
    nirX: start.nirX + (end.nirX - start.nirX) * fraction,
    nirY: start.nirY + (end.nirY - start.nirY) * fraction,
    nirGain: start.nirGain + (end.nirGain - start.nirGain) * fraction,
    redX: start.redX + (end.redX - start.redX) * fraction,
    redY: start.redY + (end.redY - start.redY) * fraction,
    redGain: start.redGain + (end.redGain - start.redGain) * fraction,
    weight: start.weight + (end.weight - start.weight) * fraction,
  };
}

/** Adds one row of one mesh cell, whose first pixel is `firstPixelIndex` of the canvas. */
function warpSpan(
  { nir, red }: RegisteredCapture,
  start: BandNode,
  end: BandNode,
  canvas: Float32Array,
  firstPixelIndex: number,
): void {
  for (let column = 0; column < MESH_CELL_SIZE_PX; column++) {
    const node = interpolateNodes(start, end, column / MESH_CELL_SIZE_PX);
    const rawNir = sampleBand(nir, node.nirX, node.nirY);
    const rawRed = sampleBand(red, node.redX, node.redY);
    if (Number.isNaN(rawNir + rawRed) || node.weight === 0) continue;
    const pixel = (firstPixelIndex + column) * CANVAS_STRIDE;
    const redValue = calculateReflectance(rawRed, red.radiometry.blackLevel, node.redGain);
    const nirValue = calculateReflectance(rawNir, nir.radiometry.blackLevel, node.nirGain);
    canvas[pixel + RED] += node.weight * redValue;
    canvas[pixel + NIR] += node.weight * nirValue;
    canvas[pixel + WEIGHT] += node.weight;
    if (rawNir >= SATURATED_RAW_VALUE || rawRed >= SATURATED_RAW_VALUE)
      canvas[pixel + IS_SATURATED] = 1;
  }
}

/** Adds both bands to `canvas`, by inverse mapping through a piecewise bilinear mesh. */
export function warpCapture(
  capture: RegisteredCapture,
  mesh: TileMesh,
  canvas: Float32Array,
): void {
  const nodes = listBandNodes(capture, mesh);
  for (let cellRow = 0; cellRow < MESH_NODES_PER_SIDE - 1; cellRow++) {
    for (let cellColumn = 0; cellColumn < MESH_NODES_PER_SIDE - 1; cellColumn++) {
      const above = cellRow * MESH_NODES_PER_SIDE + cellColumn;
      const [topLeft, topRight] = nodes.slice(above, above + 2);
      const [bottomLeft, bottomRight] = nodes.slice(
        above + MESH_NODES_PER_SIDE,
        above + MESH_NODES_PER_SIDE + 2,
      );
      if (topLeft.weight + topRight.weight + bottomLeft.weight + bottomRight.weight === 0) continue;
      const firstPixelIndex = (cellRow * TILE_SIZE_PX + cellColumn) * MESH_CELL_SIZE_PX;
      for (let row = 0; row < MESH_CELL_SIZE_PX; row++) {
        const start = interpolateNodes(topLeft, bottomLeft, row / MESH_CELL_SIZE_PX);
        const end = interpolateNodes(topRight, bottomRight, row / MESH_CELL_SIZE_PX);
        warpSpan(capture, start, end, canvas, firstPixelIndex + row * TILE_SIZE_PX);
      }
    }
  }
}
