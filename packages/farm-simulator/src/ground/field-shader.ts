import { clamp } from "es-toolkit/math";
import { getShapeInsetM } from "../landscape/field-shape.ts";
import type { Field } from "../landscape/fields.ts";
import {
  getEmergence,
  getFertility,
  getPlantSize,
  getStress,
  getWeedsPerM2,
} from "../landscape/growth.ts";
import { calculatePlantAreaM2, getCropSpecies, WEED } from "../landscape/plants.ts";
import { calculateStreakBrightness, createStripeSampler } from "./field-stripes.ts";
import { blendColor, type Color, copyColor, type Palette, scaleColor } from "./palettes.ts";
import { getStripeCoverage, type Raster } from "./raster.ts";

/** Above this pixel size the mean plant cover replaces the individual plants. */
export const MAX_PLANT_PIXEL_SIZE_M = 0.15;
const MIN_CELL_SIZE_M = 0.5;
const MAX_CELL_SIZE_M = 24;
/** A power of two that holds one row of cells. */
const CACHED_CELL_COUNT = 256;
const CLOSED_ROW_BRIGHTNESS = 1.16;
const HEADLAND_WIDTH_M = 18;
const PIVOT_SPAN_M = 54;
const PIVOT_TRACK_WIDTH_M = 0.8;

/** Writes the color of a field at a point, without what `paintPlants` adds at this pixel size. */
export type FieldShader = (color: Color, field: Field, x: number, y: number) => void;

type ShaderSettings = Pick<Raster, "palette" | "pixelSizeM">;

/** The slowly varying colors of one cell of a field. */
interface CellColors {
  field: Field | null;
  column: number;
  row: number;
  mean: Color;
  onRow: Color;
}

/** Growing conditions vary slowly, so the shader evaluates them once per cell of several pixels. */
export function createFieldShader(settings: ShaderSettings): FieldShader {
  const { palette, pixelSizeM } = settings;
  const cellSizeM = clamp(3 * pixelSizeM, MIN_CELL_SIZE_M, MAX_CELL_SIZE_M);
  const sampleStripes = createStripeSampler(pixelSizeM);
  const cells: CellColors[] = Array.from({ length: CACHED_CELL_COUNT }, () => ({
    field: null,
    column: 0,
    row: 0,
    mean: { ...palette.darkSoil },
    onRow: { ...palette.darkSoil },
  }));

  return (color, field, x, y) => {
    const column = Math.floor(x / cellSizeM) | 0;
    const row = Math.floor(y / cellSizeM) | 0;
    const cell = cells[column & (CACHED_CELL_COUNT - 1)];
    if (cell.field !== field || cell.column !== column || cell.row !== row) {
      cell.field = field;
      cell.column = column;
      cell.row = row;
      shadeCell(cell, settings, field, (column + 0.5) * cellSizeM, (row + 0.5) * cellSizeM);
    }
    const stripes = sampleStripes(field, field.isNorthSouth ? x : y);
    copyColor(color, cell.mean);
    blendColor(color, cell.onRow, stripes.rowWave);
    const insetM = getShapeInsetM(field.shape, x, y);
    if (field.shape.pivot || insetM < HEADLAND_WIDTH_M)
      shadeOutlineTracks(color, settings, field, insetM);
    else scaleColor(color, stripes.streakBrightness);
  };
}

function shadeCell(
  { mean, onRow }: CellColors,
  { palette, pixelSizeM }: ShaderSettings,
  field: Field,
  x: number,
  y: number,
): void {
  const fertility = getFertility(field, x, y);
  const stress = getStress(field, x, y);
  copyColor(mean, palette.darkSoil);
  blendColor(mean, palette.paleSoil, field.soilTone - 0.22 * fertility + 0.28 * stress);
  copyColor(onRow, mean);

  if (field.crop !== "fallow" && field.canopy === "closed") {
    blendColor(mean, palette[field.crop], clamp(0.9 + 0.18 * fertility - 0.2 * stress, 0, 1));
    blendColor(mean, palette.stressedLeaf, 0.12 * stress);
    scaleColor(mean, field.canopyBrightness * (1 - 0.07 * fertility));
    copyColor(onRow, mean);
    scaleColor(onRow, CLOSED_ROW_BRIGHTNESS);
  } else if (pixelSizeM > MAX_PLANT_PIXEL_SIZE_M) {
    blendColor(mean, palette.weed, getWeedsPerM2(field, x, y) * calculatePlantAreaM2(WEED, 1));
    copyColor(onRow, mean);
    const cover = getMeanCropCover(field, x, y);
    blendLeaves(mean, palette, cover, stress);
    blendLeaves(onRow, palette, 2 * cover, stress);
  }
}

function blendLeaves(color: Color, palette: Palette, cover: number, stress: number): void {
  const stressedCover = cover * stress;
  blendColor(color, palette.seedling, (cover - stressedCover) / (1 - stressedCover));
  blendColor(color, palette.stressedLeaf, stressedCover);
}

/** On headlands and under a pivot, machines follow the field's outline. */
function shadeOutlineTracks(
  color: Color,
  { palette, pixelSizeM }: ShaderSettings,
  field: Field,
  insetM: number,
): void {
  scaleColor(color, calculateStreakBrightness(field, insetM, pixelSizeM));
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
