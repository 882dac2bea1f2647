import { toRadians } from "./coordinates.ts";

export const EQUATORIAL_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669437999014;

export interface CurvatureRadii {
  meridionalM: number;
  primeVerticalM: number;
}

/** Principal radii of curvature of the WGS 84 ellipsoid at latitude `lat`. */
export function calculateCurvatureRadii(lat: number): CurvatureRadii {
  const denominator = 1 - ECCENTRICITY_SQUARED * Math.sin(toRadians(lat)) ** 2;
  const primeVerticalM = EQUATORIAL_RADIUS_M / Math.sqrt(denominator);
  return {
    primeVerticalM,
    meridionalM: (primeVerticalM * (1 - ECCENTRICITY_SQUARED)) / denominator,
  };
}
