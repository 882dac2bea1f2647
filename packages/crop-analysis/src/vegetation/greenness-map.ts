import { clamp } from "es-toolkit/math";
import type { GroundPoint, GroundSize } from "../numeric/point-grid.ts";
import type { RgbImage } from "./rgb-image.ts";

/** JPEG stores color at half resolution, so finer cells add only noise and time. */
const MIN_CELL_SIZE_PX = 2;
/** About the width of a seedling's leaf. */
const MIN_CELL_SIZE_CM = 0.8;
/** Excess green uses 0.5, which scores yellow crop residue as vegetation. */
const RED_WEIGHT = 0.65;

/** Bounds the difference between two greenness values of 8-bit colors. */
export const GREENNESS_LEVEL_COUNT = 512;

/** The greenness of an image, averaged over square cells. */
export interface GreennessMap extends GroundSize {
  width: number;
  height: number;
  cellSizePx: number;
  cellSizeCm: number;
  greenness: Float32Array;
}

export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** 0 for gray. Linear, so a cell that is half leaf has half the greenness. */
export function calculateGreenness(red: number, green: number, blue: number): number {
  return green - RED_WEIGHT * red - (1 - RED_WEIGHT) * blue;
}

export function readCellColor(
  { width, data }: RgbImage,
  cellSizePx: number,
  column: number,
  row: number,
): Color {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let y = row * cellSizePx; y < (row + 1) * cellSizePx; y++) {
    const start = 3 * (y * width + column * cellSizePx);
    for (let offset = start; offset < start + 3 * cellSizePx; offset += 3) {
      red += data[offset];
      green += data[offset + 1];
      blue += data[offset + 2];
    }
  }
  const pixelWeight = 1 / (cellSizePx * cellSizePx);
  return { red: red * pixelWeight, green: green * pixelWeight, blue: blue * pixelWeight };
}

function addPixelRow(cells: Float32Array, pixels: Uint8Array, cellSizePx: number): void {
  const pixelWeight = 1 / (cellSizePx * cellSizePx);
  const cellByteCount = (3 * cellSizePx) | 0;
  let offset = 0;
  for (let column = 0; column < cells.length; column++) {
    let total = 0;
    for (const end = offset + cellByteCount; offset < end; offset += 3) {
      total += calculateGreenness(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
    }
    cells[column] += total * pixelWeight;
  }
}

export function createGreennessMap(image: RgbImage, gsdCm: number): GreennessMap {
  const cellSizePx = Math.max(MIN_CELL_SIZE_PX, Math.ceil(MIN_CELL_SIZE_CM / gsdCm));
  const cellSizeCm = cellSizePx * gsdCm;
  const width = Math.floor(image.width / cellSizePx);
  const height = Math.floor(image.height / cellSizePx);
  const greenness = new Float32Array(width * height);
  for (let y = 0; y < height * cellSizePx; y++) {
    const row = Math.floor(y / cellSizePx);
    addPixelRow(
      greenness.subarray(row * width, (row + 1) * width),
      image.data.subarray(3 * y * image.width),
      cellSizePx,
    );
  }
  return {
    width,
    height,
    cellSizePx,
    cellSizeCm,
    widthCm: width * cellSizeCm,
    heightCm: height * cellSizeCm,
    greenness,
  };
}

export function getCellCenter({ width, cellSizeCm }: GreennessMap, index: number): GroundPoint {
  const row = Math.floor(index / width);
  return { xCm: (index - row * width + 0.5) * cellSizeCm, yCm: (row + 0.5) * cellSizeCm };
}

/** Half-open ranges of columns and rows. */
export interface CellBox {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The cells of a rectangle around `center`, clipped to the map. */
export function getCellBox(map: GreennessMap, center: GroundPoint, size: GroundSize): CellBox {
  const toCell = (positionCm: number, cellCount: number): number =>
    clamp(Math.round(positionCm / map.cellSizeCm), 0, cellCount);
  return {
    left: toCell(center.xCm - size.widthCm / 2, map.width),
    right: toCell(center.xCm + size.widthCm / 2, map.width),
    top: toCell(center.yCm - size.heightCm / 2, map.height),
    bottom: toCell(center.yCm + size.heightCm / 2, map.height),
  };
}
