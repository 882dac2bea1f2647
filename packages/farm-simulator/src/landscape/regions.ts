import { clamp } from "es-toolkit/math";
import { smoothStep } from "./interpolation.ts";
import { sampleNoise2d } from "./random.ts";

const REGION_SPACINGS_M = [900_000, 310_000, 110_000, 37_000, 13_000];

/**
 * Regional share of the fields that have a green, closed canopy. The zero contours of warped noise
 * form a network of green lowlands between drier uplands.
 */
export function getGreenShare(x: number, y: number): number {
  let share = 0.3;
  let warpM = 0;
  for (let index = REGION_SPACINGS_M.length - 1; index >= 0; index--) {
    const spacingM = REGION_SPACINGS_M[index];
    const noise = sampleNoise2d(index + 1, x + warpM, y - warpM, spacingM);
    share += 0.2 * smoothStep(0.4, 0, Math.abs(noise)) + 0.1 * noise;
    warpM += 0.4 * spacingM * noise;
  }
  return clamp(share, 0.1, 0.95);
}
