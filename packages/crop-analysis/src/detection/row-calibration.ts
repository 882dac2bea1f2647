import type { NoResultReason } from "@cropmap/contracts/analysis-result";
import type { Planting } from "@cropmap/contracts/field";
import { calculateWeightedMedian } from "@cropmap/photogrammetry/numeric";
import { max, mean, sum } from "d3-array";
import { selectEvenly } from "../numeric/statistics.ts";
import { getGrowthHabit } from "../plants/growth-habit.ts";
import type { Stand } from "../plants/plant-detection.ts";
import { areRowsContinuous, estimateSeedSpacingRatio } from "../plants/seed-spacing.ts";
import { measureCanopyRatio } from "../rows/canopy-width.ts";
import { findRowWindows } from "../rows/row-direction.ts";
import { findRows, getRowLines } from "../rows/row-field.ts";
import { createRowSamples } from "../rows/row-samples.ts";
import { createRowScene, type RowScene } from "../rows/row-scene.ts";
import { estimateRowSpacingCm } from "../rows/row-spacing.ts";
import { isCompound, isOnBorder } from "../vegetation/blobs.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";
import {
  type AppearanceModel,
  measureAppearance,
  trainAppearanceModel,
} from "../weeds/appearance.ts";
import { classifyBlobs } from "../weeds/classification.ts";
import { calculatePositionLogit } from "../weeds/row-position.ts";

/** Only for images too small to show their own spacing. */
const DEFAULT_ROW_SPACING_CM = 76;
/** A smaller image holds too few plants to prove that they stand in no rows. */
const MIN_ROW_TEST_AREA_CM2 = 16e4;
/** Scattered plants reach about 0.6. */
const MIN_MEAN_ROW_CONFIDENCE = 0.8;
const MAX_APPEARANCE_EXAMPLE_COUNT = 5000;

export type CropSettings = Pick<Planting, "crop" | "rowSpacingCm">;

export interface RowCalibration extends Stand {
  type: "rows";
  rowSpacingCm: number;
  /** Standard deviation of the crop's leaves about the row, over the row spacing. */
  canopyRatio: number;
  appearance: AppearanceModel;
  /** Set where weeds can be mapped but plants cannot be counted. */
  noCountReason: NoResultReason | null;
}

function hasRows(scenes: RowScene[]): boolean {
  const largeScenes = scenes.filter(
    ({ vegetation }) => vegetation.widthCm * vegetation.heightCm >= MIN_ROW_TEST_AREA_CM2,
  );
  const bestConfidence = max(largeScenes, ({ vegetation, rows }) =>
    mean(vegetation.blobs, (blob) => getRowLines(rows, blob).confidence),
  );
  return bestConfidence === undefined || bestConfidence >= MIN_MEAN_ROW_CONFIDENCE;
}

function fitAppearanceModel(scenes: RowScene[]): AppearanceModel {
  const candidates = scenes.flatMap((scene) =>
    scene.vegetation.blobs
      .filter((blob) => !isCompound(blob) && !isOnBorder(blob, scene.vegetation))
      .map((blob) => ({ scene, blob })),
  );
  const examples = selectEvenly(candidates, MAX_APPEARANCE_EXAMPLE_COUNT).map(
    ({ scene, blob }) => ({
      features: measureAppearance(blob, scene.vegetation),
      positionLogit: calculatePositionLogit(blob, scene),
    }),
  );
  return trainAppearanceModel(examples);
}

/** Null where `samples` show no rows. */
export function calibrateRows(
  samples: Vegetation[],
  settings: CropSettings,
): RowCalibration | null {
  // The measured spacing takes precedence: a wrong stated one would classify whole rows as weeds.
  const windows = samples.flatMap((vegetation) =>
    findRowWindows(vegetation, createRowSamples(vegetation)),
  );
  const rowSpacingCm =
    estimateRowSpacingCm(windows) ?? settings.rowSpacingCm ?? DEFAULT_ROW_SPACING_CM;
  const layouts = samples.map((vegetation) => ({
    vegetation,
    rows: findRows(vegetation, rowSpacingCm),
  }));
  const canopyRatios = layouts.map(({ vegetation, rows }) => ({
    value: measureCanopyRatio(vegetation, rows) ?? 0,
    weight: sum(rows.tiles, ({ confidence }) => confidence),
  }));
  const canopyRatio = calculateWeightedMedian(canopyRatios) ?? 0;
  const scenes = layouts.map(({ vegetation, rows }) =>
    createRowScene(vegetation, rows, canopyRatio),
  );
  if (!hasRows(scenes)) return null;

  const appearance = fitAppearanceModel(scenes);
  const crops = scenes.map((scene) => ({
    scene,
    blobs: classifyBlobs(scene, appearance).cropBlobs,
  }));
  const seedSpacingRatio = estimateSeedSpacingRatio(crops);
  // Plants that touch can be counted only while each still shows as a bulge in the row.
  const isCountable = seedSpacingRatio !== null || !areRowsContinuous(crops);
  return {
    type: "rows",
    habit: getGrowthHabit(settings.crop),
    rowSpacingCm,
    canopyRatio,
    appearance,
    seedSpacingRatio,
    noCountReason: isCountable ? null : "closed_canopy",
  };
}
