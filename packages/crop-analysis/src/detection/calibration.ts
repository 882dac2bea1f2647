import type { NoResultReason } from "@cropmap/contracts/analysis-result";
import {
  getCropLayout,
  getMaxPlantCountGsdCm,
  getMaxWeedGsdCm,
} from "@cropmap/contracts/product-availability";
import { median } from "d3-array";
import { isBlurred } from "../vegetation/blur.ts";
import { createPipeline, getRegionAround, type RgbImage } from "../vegetation/rgb-image.ts";
import { calculateCover, findVegetation } from "../vegetation/vegetation.ts";
import { calibrateRows, type CropSettings, type RowCalibration } from "./row-calibration.ts";

export const CALIBRATION_SAMPLE_COUNT = 8;
export const CALIBRATION_SAMPLE_SIZE_CM = 800;
const MIN_CROP_COVER = 0.001;
const MAX_OPEN_CANOPY_COVER = 0.6;

export interface ScaledImage {
  image: RgbImage;
  gsdCm: number;
}

/** The crop's parameters, estimated from a sample of a flight's photos. JSON-serializable. */
export type Calibration =
  RowCalibration | { type: "fallow" } | { type: "unusable"; reason: NoResultReason };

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

/** Estimates row spacing, seed spacing and crop appearance from `samples`, with no labels. */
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
  if (!calibration) return { type: "unusable", reason: "no_rows" };
  const isTooCoarseToCount = flightGsdCm > (getMaxPlantCountGsdCm(settings.crop) ?? 0);
  return isTooCoarseToCount ? { ...calibration, noCountReason: "too_coarse" } : calibration;
}
