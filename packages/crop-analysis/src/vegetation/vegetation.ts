import { sum } from "d3-array";
import { type Blob, createBlob } from "./blobs.ts";
import {
  calculateGreenness,
  type Color,
  createGreennessMap,
  type GreennessMap,
  readCellColor,
} from "./greenness-map.ts";
import type { RgbImage } from "./rgb-image.ts";
import { subtractSoilLevel } from "./soil-level.ts";
import { findBasins } from "./watershed.ts";

// Hysteresis thresholds of greenness: a floor in 8-bit levels, and a multiple of the soil's noise.
const MIN_EDGE_GREENNESS = 4;
const EDGE_NOISE_FACTOR = 3;
const MIN_PEAK_GREENNESS = 8;
const PEAK_NOISE_FACTOR = 5.5;
const MIN_GREEN_SATURATION = 0.08;

/** An image's greenness above the soil's, and the blobs in it. */
export interface Vegetation extends GreennessMap {
  image: RgbImage;
  blobs: Blob[];
}

export function getCellColor({ image, width, cellSizePx }: Vegetation, cell: number): Color {
  return readCellColor(image, cellSizePx, cell % width, Math.floor(cell / width));
}

/** On red soil, gray stones and straw are greener than the soil without being green. */
function isGreen(color: Color): boolean {
  return calculateGreenness(color) > MIN_GREEN_SATURATION * color.green;
}

export function findVegetation(image: RgbImage, gsdCm: number): Vegetation {
  const vegetation: Vegetation = { ...createGreennessMap(image, gsdCm), image, blobs: [] };
  const noise = subtractSoilLevel(vegetation);
  const peakThreshold = Math.max(MIN_PEAK_GREENNESS, PEAK_NOISE_FACTOR * noise);
  const isLeafCore = (cell: number): boolean =>
    vegetation.greenness[cell] >= peakThreshold && isGreen(getCellColor(vegetation, cell));
  vegetation.blobs = findBasins(vegetation, Math.max(MIN_EDGE_GREENNESS, EDGE_NOISE_FACTOR * noise))
    .filter((cells) => cells.some(isLeafCore))
    .map((cells) => createBlob(vegetation, cells));
  return vegetation;
}

/** The fraction of the ground under leaves. */
export function calculateCover({ blobs, widthCm, heightCm }: Vegetation): number {
  return sum(blobs, ({ leafAreaCm2 }) => leafAreaCm2) / (widthCm * heightCm);
}
