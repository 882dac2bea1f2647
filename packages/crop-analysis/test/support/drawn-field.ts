import { toRadians } from "@cropmap/geo";
import { cross, range } from "d3-array";
import sharp from "sharp";
import { calibrateDetection } from "../../src/detection/calibration.ts";
import { analyzeImage } from "../../src/detection/image-analysis.ts";
import { decodeRgbImage } from "../../src/vegetation/rgb-image.ts";

// Fields of round plants, for the layouts that the farm simulator lacks. Lengths are in cm.

export const FIELD_SIZE_CM = 610;
const ROW_ORIGIN_CM = 300;
export const ROW_SPACING_CM = 60;
const GSD_CM = 0.8;
const SOIL_COLOR = [128, 106, 84];
const CROP_COLOR = [84, 146, 56];
const WEED_COLOR = [62, 118, 92];

/** Deterministic, and uniform from 0 to 1. */
export function hashToUnit(seed) {
  const mixed = Math.imul(Math.imul(seed + 1, 0x9e3779b1) ^ (seed >>> 7), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

export function createPlant(x, y, radius = 4) {
  return { x, y, radius, color: CROP_COLOR };
}

export function createWeed(x, y, radius = 4) {
  return { x, y, radius, color: WEED_COLOR };
}

export function isInField({ x, y }) {
  return Math.min(x, y) > 10 && Math.max(x, y) < FIELD_SIZE_CM - 10;
}

/** At `angleDeg` 0 the rows are horizontal, and a plant stands at 300, 300. */
export function createRows({
  angleDeg = 0,
  rowSpacing = ROW_SPACING_CM,
  seedSpacing = 20,
  radius = 4,
} = {}) {
  const cos = Math.cos(toRadians(angleDeg));
  const sin = Math.sin(toRadians(angleDeg));
  const listOffsets = (step) =>
    range(-Math.ceil(FIELD_SIZE_CM / step), FIELD_SIZE_CM / step).map((index) => index * step);
  return cross(listOffsets(seedSpacing), listOffsets(rowSpacing), (along, across) =>
    createPlant(
      ROW_ORIGIN_CM + along * cos - across * sin,
      ROW_ORIGIN_CM + along * sin + across * cos,
      radius,
    ),
  ).filter(isInField);
}

export function scatterWeeds(count) {
  const getCoordinate = (seed) => hashToUnit(seed) * FIELD_SIZE_CM;
  return range(count)
    .map((index) => createWeed(getCoordinate(2 * index), getCoordinate(2 * index + 1)))
    .filter(isInField);
}

/** A JPEG of `plants` on soil. */
export function drawField(plants, { gsdCm = GSD_CM, soilColor = SOIL_COLOR, blurCm = 0 } = {}) {
  const size = Math.round(FIELD_SIZE_CM / gsdCm);
  const data = new Uint8ClampedArray(3 * size * size);
  function setPixel(index, color) {
    const shade = 0.85 + 0.3 * hashToUnit(index);
    for (let channel = 0; channel < 3; channel++)
      data[3 * index + channel] = shade * color[channel];
  }
  const listPixels = (center, radius) =>
    range(
      Math.max(0, Math.floor((center - radius) / gsdCm)),
      Math.min(size, (center + radius) / gsdCm),
    );

  for (let index = 0; index < size * size; index++) setPixel(index, soilColor);
  for (const { x, y, radius, color } of plants) {
    const columns = listPixels(x, radius);
    for (const row of listPixels(y, radius)) {
      for (const column of columns) {
        const isLeaf =
          ((column + 0.5) * gsdCm - x) ** 2 + ((row + 0.5) * gsdCm - y) ** 2 <= radius ** 2;
        if (isLeaf) setPixel(row * size + column, color);
      }
    }
  }
  const pipeline = sharp(data, { raw: { width: size, height: size, channels: 3 } });
  return pipeline
    .blur(blurCm > 0 && blurCm / gsdCm)
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Calibrates on `jpeg`, and analyzes it. */
export async function analyzeJpeg(jpeg, gsdCm, cropSettings) {
  const sample = { image: await decodeRgbImage(jpeg), gsdCm };
  return analyzeImage(sample, calibrateDetection([sample], cropSettings, gsdCm));
}

/** The analysis of a drawing of `plants`, with positions in cm. */
export async function analyzeField(
  plants,
  { crop = "sunflower", rowSpacingCm = null, gsdCm = GSD_CM, ...drawing } = {},
) {
  const jpeg = await drawField(plants, { gsdCm, ...drawing });
  const analysis = await analyzeJpeg(jpeg, gsdCm, { crop, rowSpacingCm });
  const toCentimeters = (point) => ({ ...point, x: point.x * gsdCm, y: point.y * gsdCm });
  return {
    ...analysis,
    plants: analysis.plants.map(toCentimeters),
    weeds: analysis.weeds.map(toCentimeters),
  };
}
