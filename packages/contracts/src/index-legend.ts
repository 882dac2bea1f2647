import { z } from "zod";
import { type ColorRamp, interpolateRampColor, type RgbColor } from "./color-ramps.ts";
import type { VegetationIndex } from "./index-raster.ts";
import {
  HISTOGRAM_BIN_COUNT,
  HISTOGRAM_BINS_PER_UNIT,
  type IndexRange,
  type IndexStatistics,
  type IndexSummary,
} from "./index-summary.ts";

/** "fixed" compares between fields and dates; "field" is stretched to this raster's values. */
export const indexScaleSchema = z.enum(["fixed", "field"]);
export type IndexScale = z.infer<typeof indexScaleSchema>;

const FIXED_RANGES: Record<VegetationIndex, IndexRange> = {
  ndvi: { min: 0, max: 1 },
  vari: { min: -0.25, max: 0.5 },
};

/** A stretched scale ends on multiples of 0.05, so that class limits have two decimals. */
const RANGE_STEPS_PER_UNIT = 20;

/** A scale has few enough colors for a compact palette PNG. */
export const COLOR_STEP_COUNT = 64;

const CLASS_LABELS = ["very low", "low", "medium", "high", "very high"];

export interface IndexStyle {
  ramp: ColorRamp;
  range: IndexRange;
}

/** The first interval also holds the values below its `min`, and the last those above its `max`. */
export interface IndexInterval extends IndexRange {
  areaM2: number;
  color: RgbColor;
}

export interface IndexClass extends IndexInterval {
  label: string;
}

export function getScaleRange(
  { vegetationIndex, statistics }: Pick<IndexSummary, "vegetationIndex" | "statistics">,
  scale: IndexScale,
): IndexRange {
  if (scale === "fixed") return FIXED_RANGES[vegetationIndex];
  const firstStep = Math.floor(statistics.percentileRange.min * RANGE_STEPS_PER_UNIT);
  const lastStep = Math.ceil(statistics.percentileRange.max * RANGE_STEPS_PER_UNIT);
  return {
    min: firstStep / RANGE_STEPS_PER_UNIT,
    max: Math.max(lastStep, firstStep + 1) / RANGE_STEPS_PER_UNIT,
  };
}

/** Which of `intervalCount` equal intervals of the range holds `value`. */
function findIntervalIndex(value: number, { min, max }: IndexRange, intervalCount: number): number {
  // The epsilon puts a value that equals a limit in the upper interval despite rounding error.
  const intervalIndex = Math.floor(((value - min) / (max - min)) * intervalCount + 1e-9);
  return Math.min(intervalCount - 1, Math.max(0, intervalIndex));
}

export function findColorStep(value: number, range: IndexRange): number {
  return findIntervalIndex(value, range, COLOR_STEP_COUNT);
}

export function getStepColor(step: number, ramp: ColorRamp): RgbColor {
  return interpolateRampColor(ramp, step / (COLOR_STEP_COUNT - 1));
}

/** The color of `value` on the map and in the legend. */
export function getIndexColor(value: number, { ramp, range }: IndexStyle): RgbColor {
  return getStepColor(findColorStep(value, range), ramp);
}

export function getIndexClassLabel(value: number, range: IndexRange): string {
  return CLASS_LABELS[findIntervalIndex(value, range, CLASS_LABELS.length)];
}

/** Exact where `value` is a multiple of 0.005, and interpolated within a bin elsewhere. */
export function calculateAreaBelowM2({ histogramAreasM2 }: IndexStatistics, value: number): number {
  const binPosition = Math.min((value + 1) * HISTOGRAM_BINS_PER_UNIT, HISTOGRAM_BIN_COUNT);
  let areaM2 = 0;
  for (let bin = 0; bin < binPosition; bin++) {
    areaM2 += histogramAreasM2[bin] * Math.min(1, binPosition - bin);
  }
  return areaM2;
}

/** Divides the scale into equal intervals, lowest first: the bars of the legend's histogram. */
export function listIndexIntervals(
  statistics: IndexStatistics,
  style: IndexStyle,
  intervalCount: number,
): IndexInterval[] {
  const width = (style.range.max - style.range.min) / intervalCount;
  return Array.from({ length: intervalCount }, (_, index) => {
    const min = style.range.min + index * width;
    const max = min + width;
    const areaBelowMinM2 = index === 0 ? 0 : calculateAreaBelowM2(statistics, min);
    const upperLimit = index === intervalCount - 1 ? Infinity : max;
    const areaM2 = calculateAreaBelowM2(statistics, upperLimit) - areaBelowMinM2;
    return { min, max, areaM2, color: getIndexColor((min + max) / 2, style) };
  });
}

/** The five classes of the legend, lowest first. */
export function listIndexClasses(statistics: IndexStatistics, style: IndexStyle): IndexClass[] {
  return listIndexIntervals(statistics, style, CLASS_LABELS.length).map((interval, index) => ({
    ...interval,
    label: CLASS_LABELS[index],
  }));
}
