import { interpolatePeak } from "@cropmap/photogrammetry/numeric";
import { greatest, max, mean } from "d3-array";
import { addAutocorrelation, findLocalMaxima, smoothProfile } from "../numeric/profile.ts";
import { isWithinRatio } from "../numeric/statistics.ts";
import { PROJECTION_BIN_CM, type RowWindow } from "./row-direction.ts";

const MIN_SPACING_CM = 22;
const MAX_SPACING_CM = 320;
const SMOOTHING_SIGMA_BINS = 0.8;
/** Multiples of the spacing correlate too, and twin rows about half as much. */
const MIN_FUNDAMENTAL_RATIO = 0.65;
const MIN_PEAK_CONTRAST = 0.08;
/** A photo's height above rolling ground changes its scale by up to this factor. */
export const MAX_SCALE_RATIO = 1.38;

interface SpacingPeak {
  spacingCm: number;
  /** Height above the correlation between rows, as a fraction of that at lag 0. */
  contrast: number;
}

/** Peaks of the autocorrelation across the rows, refined by parabolic interpolation. */
function findSpacingPeaks(windows: RowWindow[]): SpacingPeak[] {
  const correlation = new Float64Array(MAX_SPACING_CM / PROJECTION_BIN_CM);
  for (const { projection } of windows)
    addAutocorrelation(correlation, smoothProfile(projection, SMOOTHING_SIGMA_BINS));
  return findLocalMaxima(correlation)
    .map((lag) => {
      const trough = mean(correlation.subarray(Math.floor(0.35 * lag), Math.ceil(0.65 * lag))) ?? 0;
      return {
        spacingCm: (lag + interpolatePeak(correlation, lag, 1)) * PROJECTION_BIN_CM,
        contrast: (correlation[lag] - trough) / (correlation[0] - trough),
      };
    })
    .filter(
      ({ spacingCm, contrast }) => spacingCm >= MIN_SPACING_CM && contrast >= MIN_PEAK_CONTRAST,
    );
}

/** Null where the vegetation is not periodic. */
export function estimateRowSpacingCm(windows: RowWindow[]): number | null {
  const peaks = findSpacingPeaks(windows);
  const minContrast = MIN_FUNDAMENTAL_RATIO * (max(peaks, ({ contrast }) => contrast) ?? 0);
  return peaks.find(({ contrast }) => contrast >= minContrast)?.spacingCm ?? null;
}

/** The spacing in one photo, whose scale may differ from the flight's. */
export function refineRowSpacingCm(windows: RowWindow[], expectedCm: number): number {
  const peaks = findSpacingPeaks(windows).filter(({ spacingCm }) =>
    isWithinRatio(spacingCm, expectedCm, MAX_SCALE_RATIO),
  );
  return greatest(peaks, ({ contrast }) => contrast)?.spacingCm ?? expectedCm;
}
