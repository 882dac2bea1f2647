import type { LandscapeOptions } from "./options.ts";
import { sampleNoise2d } from "./random.ts";

const FARM_ELEVATION_M = 290;
const REGIONAL_AMPLITUDE_M = 20;
const REGIONAL_SPACING_M = 12_000;
const HILL_WAVELENGTH_X_M = 660;
const HILL_WAVELENGTH_Y_M = 940;
const BASE_ELEVATION_M = FARM_ELEVATION_M - getRegionalHeightM(0, 0);

export function calculateElevationM({ reliefM }: LandscapeOptions, x: number, y: number): number {
  const hill =
    Math.sin((2 * Math.PI * x) / HILL_WAVELENGTH_X_M) *
    Math.cos((2 * Math.PI * y) / HILL_WAVELENGTH_Y_M);
  return BASE_ELEVATION_M + getRegionalHeightM(x, y) + (hill * reliefM) / 2;
}

function getRegionalHeightM(x: number, y: number): number {
  return REGIONAL_AMPLITUDE_M * sampleNoise2d(1, x, y, REGIONAL_SPACING_M);
}
