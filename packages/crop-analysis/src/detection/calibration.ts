import type { NoResultReason } from "@cropmap/contracts/analysis-result";
import type { Planting } from "@cropmap/contracts/field";
import {
  getCropLayout,
  getMaxPlantCountGsdCm,
  getMaxWeedGsdCm,
} from "@cropmap/contracts/product-availability";
import { calculateWeightedMedian } from "@cropmap/photogrammetry/numeric";
import { max, mean, median, sum } from "d3-array";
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
import { isBlurred } from "../vegetation/blur.ts";
import { createPipeline, getRegionAround, type RgbImage } from "../vegetation/rgb-image.ts";
import { calculateCover, findVegetation, type Vegetation } from "../vegetation/vegetation.ts";
import {
  type AppearanceModel,
  measureAppearance,
  trainAppearanceModel,
} from "../weeds/appearance.ts";
import { classifyBlobs } from "../weeds/classification.ts";
import { calculatePositionLogit } from "../weeds/row-position.ts";

export const CALIBRATION_SAMPLE_COUNT = 8;
export const CALIBRATION_SAMPLE_SIZE_CM = 800;
const MIN_CROP_COVER = 0.001;
const MAX_OPEN_CANOPY_COVER = 0.6;
/** Only for images too small to show their own spacing. */
const DEFAULT_ROW_SPACING_CM = 76;
/** A smaller image holds too few plants to prove that they stand in no rows. */
const MIN_ROW_TEST_AREA_CM2 = 16e4;
/** Scattered plants reach about 0.6. */
const MIN_MEAN_ROW_CONFIDENCE = 0.8;
const MAX_APPEARANCE_EXAMPLE_COUNT = 5000;

export interface ScaledImage {
  image: RgbImage;
  gsdCm: number;
}

export interface RowCalibration extends Stand {
  type: "rows";
  rowSpacingCm: number;
  /** Standard deviation of the crop's leaves about the row, over the row spacing. */
  canopyRatio: number;
  appearance: AppearanceModel;
  /** Set where weeds can be mapped but plants cannot be counted. */
  noCountReason: NoResultReason | null;
}

/** The crop's parameters, estimated from a sample of a flight's photos. JSON-serializable. */
export type Calibration =
  RowCalibration | { type: "fallow" } | { type: "unusable"; reason: NoResultReason };

export type CropSettings = Pick<Planting, "crop" | "rowSpacingCm">;

/** The middle of `image`, which bounds the time and memory of a calibration. */
export async function extractCalibrationSample({
  image,
  gsdCm,
}: ScaledImage): Promise<ScaledImage> {
  const center = { x: image.width / 2, y: image.height / 2 };
  const region = getRegionAround(image, center, CALIBRATION_SAMPLE_SIZE_CM / gsdCm);
  const data = await createPipeline(image).extract(region).raw().toBuffer();
  return { image: { width: region.width, height: region.height, data }, gsdCm };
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

function calibrateRows(samples: Vegetation[], settings: CropSettings): Calibration {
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
  if (!hasRows(scenes)) return { type: "unusable", reason: "no_rows" };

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

/** Learns the rows, the plants and the look of the crop from `samples`, with no labels. */
export function calibrateDetection(
  samples: ScaledImage[],
  settings: CropSettings,
  flightGsdCm: number,
): Calibration {
  const maxGsdCm = getMaxWeedGsdCm(settings.crop);
  if (maxGsdCm === null) return { type: "unusable", reason: "drilled_crop" };
  if (flightGsdCm > maxGsdCm) return { type: "unusable", reason: "too_coarse" };
  const sharpSamples = samples.filter(({ image, gsdCm }) => !isBlurred(image, gsdCm));
  if (sharpSamples.length === 0) return { type: "unusable", reason: "blurred" };
  if (getCropLayout(settings.crop) === "fallow") return { type: "fallow" };

  const vegetations = sharpSamples.map(({ image, gsdCm }) => findVegetation(image, gsdCm));
  const covers = vegetations.map(calculateCover);
  if (Math.max(...covers) < MIN_CROP_COVER) return { type: "unusable", reason: "bare_soil" };
  if ((median(covers) ?? 0) > MAX_OPEN_CANOPY_COVER)
    return { type: "unusable", reason: "closed_canopy" };

  const calibration = calibrateRows(vegetations, settings);
  const isTooCoarseToCount = flightGsdCm > (getMaxPlantCountGsdCm(settings.crop) ?? 0);
  return calibration.type === "rows" && isTooCoarseToCount
    ? { ...calibration, noCountReason: "too_coarse" }
    : calibration;
}
