import type { Polygon, Position } from "geojson";
import { getAreaOfPolygon, getGreatCircleBearing, getPreciseDistance } from "geolib";
import { getBoundsCenter, getPolygonBounds } from "./bounds.ts";
import { type LatLng, toLatLng } from "./coordinates.ts";
import { calculateCurvatureRadii, EQUATORIAL_RADIUS_M } from "./ellipsoid.ts";

export const SQUARE_METERS_PER_HECTARE = 10_000;
export const SQUARE_METERS_PER_ACRE = 4046.8564224;
export const ACRES_PER_HECTARE = SQUARE_METERS_PER_HECTARE / SQUARE_METERS_PER_ACRE;

const DISTANCE_PRECISION_M = 0.001;

export function calculateDistanceM(from: LatLng, to: LatLng): number {
  return getPreciseDistance(from, to, DISTANCE_PRECISION_M);
}

/** Initial bearing, clockwise from true north, in [0, 360). */
export function calculateBearingDeg(from: LatLng, to: LatLng): number {
  return getGreatCircleBearing(from, to);
}

function calculateSphericalAreaM2(ring: Position[]): number {
  return getAreaOfPolygon(ring.map(toLatLng));
}

/** Ellipsoidal area without holes: geolib's spherical area, scaled by the Gaussian curvature. */
export function calculateAreaHa(polygon: Polygon): number {
  const [outerAreaM2, ...holeAreasM2] = polygon.coordinates.map(calculateSphericalAreaM2);
  const sphericalAreaM2 = holeAreasM2.reduce((area, holeArea) => area - holeArea, outerAreaM2);
  const radii = calculateCurvatureRadii(getBoundsCenter(getPolygonBounds(polygon)).lat);
  const ellipsoidScale = (radii.meridionalM * radii.primeVerticalM) / EQUATORIAL_RADIUS_M ** 2;
  return (sphericalAreaM2 * ellipsoidScale) / SQUARE_METERS_PER_HECTARE;
}
