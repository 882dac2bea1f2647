import { max } from "d3-array";
import {
  addAutocorrelation,
  findLocalMaxima,
  refinePeakBin,
  smoothProfile,
} from "../numeric/profile.ts";
import type { RowProfile } from "./row-profiles.ts";

/** Profiles for `estimateSeedSpacingRatio` have this many bins per row spacing. */
export const BINS_PER_ROW_SPACING = 50;
const LAG_COUNT = 80;
const HIGH_PASS_SIGMA_BINS = 6;
const MIN_CONTRAST = 0.12;
const MIN_FUNDAMENTAL_RATIO = 0.6;

/**
 * The period of the crop along its rows, as a fraction of the row spacing, by autocorrelation.
 * Null where the plants are not evenly spaced.
 */
export function estimateSeedSpacingRatio(profiles: RowProfile[]): number | null {
  const correlation = new Float64Array(LAG_COUNT);
  for (const { mass } of profiles) {
    const trend = smoothProfile(mass, HIGH_PASS_SIGMA_BINS);
    addAutocorrelation(
      correlation,
      mass.map((value, bin) => value - trend[bin]),
    );
  }

  // The filter alone gives any row one peak; only even spacing repeats it at twice the lag.
  const peaks = findLocalMaxima(correlation.subarray(0, LAG_COUNT / 2)).map((bin) => {
    const lag = refinePeakBin(correlation, bin);
    return {
      lag,
      contrast:
        (correlation[Math.round(2 * lag)] - correlation[Math.round(1.5 * lag)]) / correlation[0],
    };
  });
  const minContrast = Math.max(
    MIN_CONTRAST,
    MIN_FUNDAMENTAL_RATIO * (max(peaks, ({ contrast }) => contrast) ?? 0),
  );
  const fundamental = peaks.find(({ contrast }) => contrast >= minContrast);
  return fundamental ? fundamental.lag / BINS_PER_ROW_SPACING : null;
}
