import { interpolatePeak } from "@cropmap/photogrammetry/numeric";
import { max, median, sum } from "d3-array";
import { addAutocorrelation, findLocalMaxima, smoothProfile } from "../numeric/profile.ts";
import type { RowScene } from "../rows/row-scene.ts";
import type { Blob } from "../vegetation/blobs.ts";
import { measureAcrossSigmaCm } from "./plant-detection.ts";
import { createRowProfiles } from "./row-profiles.ts";

/** Bins scale with the row spacing, so photos from different heights share one lag axis. */
const BINS_PER_ROW_SPACING = 50;
const LAG_COUNT = 80;
const HIGH_PASS_SIGMA_BINS = 6;
/** Removes the beat between the image's cells and the bins. */
const LOW_PASS_SIGMA_CELLS = 0.8;
const MIN_CONTRAST = 0.3;
const MIN_FUNDAMENTAL_RATIO = 0.6;
/** A blob this many plant sigmas in radius is a stretch of about ten plants or more. */
const CONTINUOUS_RADIUS_SIGMAS = 8;

export interface CropSample {
  scene: RowScene;
  blobs: Blob[];
}

function calculateAlongRowCorrelation(samples: CropSample[]): Float64Array {
  const correlation = new Float64Array(LAG_COUNT);
  for (const { scene, blobs } of samples) {
    const binCm = scene.rows.spacingCm / BINS_PER_ROW_SPACING;
    const sampling = { binCm, marginCm: scene.rows.spacingCm / 2, greennessExponent: 1 };
    for (const { mass } of createRowProfiles(blobs, scene, sampling)) {
      const detail = smoothProfile(
        mass,
        (LOW_PASS_SIGMA_CELLS * scene.vegetation.cellSizeCm) / binCm,
      );
      const trend = smoothProfile(mass, HIGH_PASS_SIGMA_BINS);
      addAutocorrelation(
        correlation,
        detail.map((value, bin) => value - trend[bin]),
      );
    }
  }
  return correlation;
}

/**
 * The period of the crop along its rows, as a fraction of the row spacing, by autocorrelation.
 * Null where the plants are not evenly spaced.
 */
export function estimateSeedSpacingRatio(samples: CropSample[]): number | null {
  const correlation = calculateAlongRowCorrelation(samples);
  // The filter alone gives any row one peak; only even spacing repeats it at twice the lag.
  const peaks = findLocalMaxima(correlation.subarray(0, LAG_COUNT / 2)).map((bin) => {
    const lag = bin + interpolatePeak(correlation, bin, 1);
    const rise = correlation[Math.round(2 * lag)] - correlation[Math.round(1.5 * lag)];
    return { lag, contrast: rise / correlation[0] };
  });
  const minContrast = Math.max(
    MIN_CONTRAST,
    MIN_FUNDAMENTAL_RATIO * (max(peaks, ({ contrast }) => contrast) ?? 0),
  );
  const fundamental = peaks.find(({ contrast }) => contrast >= minContrast);
  return fundamental ? fundamental.lag / BINS_PER_ROW_SPACING : null;
}

function measureContinuousShare({ scene, blobs }: CropSample): number {
  const minRadiusCm = CONTINUOUS_RADIUS_SIGMAS * measureAcrossSigmaCm(blobs, scene);
  const stretches = blobs.filter(({ radiusCm }) => radiusCm >= minRadiusCm);
  return sum(stretches, ({ mass }) => mass) / sum(blobs, ({ mass }) => mass);
}

/** True where most of the crop has grown together along its rows. */
export function areRowsContinuous(samples: CropSample[]): boolean {
  return (median(samples, measureContinuousShare) ?? 0) > 1 / 2;
}
