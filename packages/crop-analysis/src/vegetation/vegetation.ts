import { sum } from "d3-array";
import { type Blob, createBlob, sampleCells } from "./blobs.ts";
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
const PEAK_NOISE_FACTOR = 4.5;
const MIN_GREEN_SATURATION = 0.045;

/** An image's greenness above the soil's, and the blobs in it. */
export interface Vegetation extends GreennessMap {
  image: RgbImage;
  blobs: Blob[];
}

export interface LeafColor extends Color {
  /** Above the soil's. */
  greenness: number;
}

/** A mean that favors the greenest cells, which hold the least soil. */
export function measureLeafColor(blob: Blob, vegetation: Vegetation): LeafColor {
  const { image, width, cellSizePx } = vegetation;
  const cells = sampleCells(blob);
  const totalWeight = sum(cells, (cell) => vegetation.greenness[cell] ** 2);
  const mean = { red: 0, green: 0, blue: 0, greenness: 0 };
  for (const cell of cells) {
    const greenness = vegetation.greenness[cell];
    const weight = (greenness * greenness) / totalWeight;
    const { red, green, blue } = readCellColor(
      image,
      cellSizePx,
      cell % width,
      Math.floor(cell / width),
    );
    mean.red += weight * red;
    mean.green += weight * green;
    mean.blue += weight * blue;
    mean.greenness += weight * greenness;
  }
  return mean;
}

/** Not relative to the soil: on red soil, gray stones are greener than the soil but not green. */
export function measureGreenSaturation(blob: Blob, vegetation: Vegetation): number {
  const { red, green, blue } = measureLeafColor(blob, vegetation);
  return calculateGreenness(red, green, blue) / green;
}

export function findVegetation(image: RgbImage, gsdCm: number): Vegetation {
  const vegetation: Vegetation = { ...createGreennessMap(image, gsdCm), image, blobs: [] };
  const noise = subtractSoilLevel(vegetation);
  const peakThreshold = Math.max(MIN_PEAK_GREENNESS, PEAK_NOISE_FACTOR * noise);
  vegetation.blobs = findBasins(vegetation, Math.max(MIN_EDGE_GREENNESS, EDGE_NOISE_FACTOR * noise))
    .map((cells) => createBlob(vegetation, cells))
    .filter(
      (blob) =>
        blob.peakGreenness >= peakThreshold &&
        measureGreenSaturation(blob, vegetation) >= MIN_GREEN_SATURATION,
    );
  return vegetation;
}

/** The fraction of the ground under leaves. */
export function calculateCover({ blobs, widthCm, heightCm }: Vegetation): number {
  return sum(blobs, ({ leafAreaCm2 }) => leafAreaCm2) / (widthCm * heightCm);
}
