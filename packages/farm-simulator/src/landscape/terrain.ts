import type { LandscapeOptions } from "./options.ts";
import { sampleNoise2d } from "./random.ts";

/** With `REGIONAL_SEED`, this puts `FARM_CENTER` at 290 m. */
const MEAN_ELEVATION_M = 276;
const REGIONAL_SEED = 1;
const REGIONAL_AMPLITUDE_M = 20;
const REGIONAL_SPACING_M = 12_000;
const HILL_WAVELENGTH_X_M = 660;
const HILL_WAVELENGTH_Y_M = 940;

export function calculateElevationM({ reliefM }: LandscapeOptions, x: number, y: number): number {
  const hill =
    Math.sin((2 * Math.PI * x) / HILL_WAVELENGTH_X_M) *
    Math.cos((2 * Math.PI * y) / HILL_WAVELENGTH_Y_M);
  const regionalM = REGIONAL_AMPLITUDE_M * sampleNoise2d(REGIONAL_SEED, x, y, REGIONAL_SPACING_M);
  return MEAN_ELEVATION_M + regionalM + (hill * reliefM) / 2;
}
