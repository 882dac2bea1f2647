import type { RejectionCode } from "@cropmap/photo-metadata";
import type { GrayImage } from "./working-image.ts";

export interface ImageStatistics {
  meanGray: number;
  /** RMS Laplacian over 1 px, divided by that over 4 px. White noise has 1; blur lowers it. */
  sharpness: number;
  /** False for calm water and the like, where `sharpness` does not measure blur. */
  hasDetail: boolean;
}

const SAMPLE_STEP_PX = 4;
const COARSE_DISTANCE_PX = 4;
/** Mean squared Laplacian that quantization alone causes. */
const NOISE_ENERGY = 3;
const MIN_DETAIL_ENERGY = 2 * NOISE_ENERGY;
const MIN_MEAN_GRAY = 10;
const MAX_MEAN_GRAY = 250;

function calculateLaplacian(
  { gray, widthPx }: GrayImage,
  index: number,
  distancePx: number,
): number {
  const horizontal = gray[index - distancePx] + gray[index + distancePx];
  const vertical = gray[index - distancePx * widthPx] + gray[index + distancePx * widthPx];
  return horizontal + vertical - 4 * gray[index];
}

export function measureImage(image: GrayImage): ImageStatistics {
  let graySum = 0;
  let sampleCount = 0;
  let fineEnergy = 0;
  let coarseEnergy = 0;
  for (let y = COARSE_DISTANCE_PX; y < image.heightPx - COARSE_DISTANCE_PX; y += SAMPLE_STEP_PX) {
    for (let x = COARSE_DISTANCE_PX; x < image.widthPx - COARSE_DISTANCE_PX; x += SAMPLE_STEP_PX) {
      const index = y * image.widthPx + x;
      const fine = calculateLaplacian(image, index, 1);
      const coarse = calculateLaplacian(image, index, COARSE_DISTANCE_PX);
      fineEnergy += fine * fine;
      coarseEnergy += coarse * coarse;
      graySum += image.gray[index];
      sampleCount++;
    }
  }
  return {
    meanGray: graySum / sampleCount,
    sharpness: Math.sqrt(
      Math.max(fineEnergy - NOISE_ENERGY * sampleCount, 1) / Math.max(coarseEnergy, sampleCount),
    ),
    hasDetail: coarseEnergy / sampleCount > MIN_DETAIL_ENERGY,
  };
}

export function findExposureFault({ meanGray }: ImageStatistics): RejectionCode | null {
  if (meanGray < MIN_MEAN_GRAY) return "too_dark";
  return meanGray > MAX_MEAN_GRAY ? "too_bright" : null;
}
