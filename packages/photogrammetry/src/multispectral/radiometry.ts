import type { Radiometry } from "@cropmap/photo-metadata";
import type { ImagePoint } from "../camera/index.ts";

const RAW_RANGE = 65_536;
/** The sensors have 10 or 12 bits, shifted left, so they clip slightly below 65,535. */
export const SATURATED_RAW_VALUE = 65_000;

/** The factor 1 + k0·r + … + k5·r⁶ that undoes vignetting, by Horner's method. */
export function calculateVignettingFactor(
  { vignettingCoefficients, opticalCenterPx }: Radiometry,
  { x, y }: ImagePoint,
): number {
  const radiusPx = Math.hypot(x - opticalCenterPx.x, y - opticalCenterPx.y);
  return 1 + vignettingCoefficients.reduceRight((sum, k) => (sum + k) * radiusPx, 0);
}

/** Relative reflectance per raw count above the black level, by DJI's image processing guides. */
export function calculateReflectanceGain(radiometry: Radiometry, pixel: ImagePoint): number {
  const { sensorGain, sensorGainAdjustment, exposureSeconds, irradiance } = radiometry;
  if (irradiance === null) throw new RangeError("radiometry.irradiance is null; expected a number");
  const correction = calculateVignettingFactor(radiometry, pixel) * sensorGainAdjustment;
  return correction / (RAW_RANGE * sensorGain * exposureSeconds * irradiance);
}

/** Proportional to reflectance, with a constant that is common to the bands of one camera. */
export function calculateReflectance(rawValue: number, blackLevel: number, gain: number): number {
  return Math.max(rawValue - blackLevel, 0) * gain;
}
