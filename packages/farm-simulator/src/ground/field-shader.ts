import { getShapeInsetM } from "../landscape/field-shape.ts";
import type { Field } from "../landscape/fields.ts";
import {
  getEmergence,
  getFertility,
  getPlantSize,
  getStress,
  getWeedsPerM2,
} from "../landscape/growth.ts";
import { clamp, smoothStep } from "../landscape/interpolation.ts";
import { calculatePlantAreaM2, getCropSpecies, WEED } from "../landscape/plants.ts";
import { sampleNoise1d } from "../landscape/random.ts";
import { blendColor, type Color, copyColor, scaleColor } from "./palettes.ts";
import { getStripeCoverage, type Raster } from "./raster.ts";

/** Above this pixel size the mean plant cover replaces the individual plants. */
export const MAX_PLANT_PIXEL_SIZE_M = 0.15;
const HEADLAND_WIDTH_M = 18;
const PIVOT_SPAN_M = 54;
const PIVOT_TRACK_WIDTH_M = 0.8;
/** Machine passes leave streaks at each of these widths. */
const STREAKS = [
  { widthM: 37, amplitude: 0.03 },
  { widthM: 4.6, amplitude: 0.04 },
  { widthM: 0.9, amplitude: 0.035 },
];

/** Writes the color of `field` at a point, without what `paintPlants` adds at this pixel size. */
export function shadeField(color: Color, raster: Raster, field: Field, x: number, y: number): void {
  const { palette, pixelSizeM } = raster;
  const fertility = getFertility(field, x, y);
  const stress = getStress(field, x, y);
  copyColor(color, palette.darkSoil);
  blendColor(color, palette.paleSoil, field.soilTone - 0.2 * fertility + 0.28 * stress);

  if (field.crop !== "fallow" && field.canopy === "closed") {
    const cover = 0.92 + 0.16 * fertility - 0.3 * stress;
    blendColor(color, palette[field.crop], clamp(cover, 0, 1));
    blendColor(color, palette.stressedLeaf, 0.2 * stress);
    scaleColor(
      color,
      field.canopyBrightness * (1 - 0.05 * fertility + 0.16 * getRowWave(field, x, y, pixelSizeM)),
    );
  } else if (pixelSizeM > MAX_PLANT_PIXEL_SIZE_M) {
    const cover = getMeanCropCover(field, x, y) * (1 + getRowWave(field, x, y, pixelSizeM));
    const stressedCover = cover * stress;
    blendColor(color, palette.seedling, (cover - stressedCover) / (1 - stressedCover));
    blendColor(color, palette.stressedLeaf, stressedCover);
    blendColor(color, palette.weed, getWeedsPerM2(field, x, y) * calculatePlantAreaM2(WEED, 1));
  }

  const insetM = getShapeInsetM(field.shape, x, y);
  const acrossRowsM = field.isNorthSouth ? x : y;
  const followsOutline = field.shape.pivot !== null || insetM < HEADLAND_WIDTH_M;
  scaleColor(
    color,
    getStreakBrightness(field.seed, followsOutline ? insetM : acrossRowsM, pixelSizeM),
  );
  if (field.shape.pivot && pixelSizeM < PIVOT_SPAN_M / 2) {
    const trackOffsetM = (insetM % PIVOT_SPAN_M) - PIVOT_SPAN_M / 2;
    blendColor(
      color,
      palette.paleSoil,
      0.6 * getStripeCoverage(trackOffsetM, PIVOT_TRACK_WIDTH_M, pixelSizeM),
    );
  }
}

function getMeanCropCover(field: Field, x: number, y: number): number {
  if (!field.seedGrid) return 0;
  const plantsPerM2 =
    getEmergence(field, x, y) / (field.seedGrid.rowSpacingM * field.seedGrid.seedSpacingM);
  return plantsPerM2 * calculatePlantAreaM2(getCropSpecies(field), getPlantSize(field, x, y));
}

/** 1 on a row and -1 between rows. It fades to 0 at the Nyquist limit. */
function getRowWave(
  { seedGrid, isNorthSouth }: Field,
  x: number,
  y: number,
  pixelSizeM: number,
): number {
  if (!seedGrid || pixelSizeM > seedGrid.rowSpacingM / 2) return 0;
  const contrast = smoothStep(0.5, 0.2, pixelSizeM / seedGrid.rowSpacingM);
  return contrast * Math.cos((2 * Math.PI * (isNorthSouth ? x : y)) / seedGrid.rowSpacingM);
}

function getStreakBrightness(seed: number, acrossM: number, pixelSizeM: number): number {
  let brightness = 1;
  for (const { widthM, amplitude } of STREAKS) {
    const contrast = smoothStep(1.5, 0.5, pixelSizeM / widthM);
    if (contrast === 0) break;
    brightness += amplitude * contrast * sampleNoise1d(seed, acrossM / widthM);
  }
  return brightness;
}
