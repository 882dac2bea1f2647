import { type LatLng, toDegrees, toRadians } from "./coordinates.ts";
import { calculateCurvatureRadii } from "./ellipsoid.ts";

/** Position on the tangent plane, relative to a projection's origin. */
export interface LocalPoint {
  eastM: number;
  northM: number;
}

export interface LocalProjection {
  origin: LatLng;
  toLocal: (position: LatLng) => LocalPoint;
  toLatLng: (point: LocalPoint) => LatLng;
}

const INVERSE_ITERATION_COUNT = 3;

export function measureDistanceM(from: LocalPoint, to: LocalPoint): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/**
 * Tangent-plane projection of WGS 84, as a second-order Taylor expansion about `origin`.
 * The distance error is under 2 cm within 5 km of `origin`, up to latitude 70°.
 */
export function createLocalProjection(origin: LatLng): LocalProjection {
  const { meridionalM, primeVerticalM } = calculateCurvatureRadii(origin.lat);
  const sinLat = Math.sin(toRadians(origin.lat));
  const originParallelRadiusM = primeVerticalM * Math.cos(toRadians(origin.lat));
  const parallelCurvatureM = (originParallelRadiusM * sinLat) / 2;

  function toLocal(position: LatLng): LocalPoint {
    const meridianArcM = toRadians(position.lat - origin.lat) * meridionalM;
    const lngOffsetRad = toRadians(position.lng - origin.lng);
    return {
      eastM: lngOffsetRad * (originParallelRadiusM - meridianArcM * sinLat),
      northM: meridianArcM + parallelCurvatureM * lngOffsetRad * lngOffsetRad,
    };
  }

  function toLatLng({ eastM, northM }: LocalPoint): LatLng {
    let meridianArcM = northM;
    let lngOffsetRad = 0;
    for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
      lngOffsetRad = eastM / (originParallelRadiusM - meridianArcM * sinLat);
      meridianArcM = northM - parallelCurvatureM * lngOffsetRad * lngOffsetRad;
    }
    return {
      lat: origin.lat + toDegrees(meridianArcM / meridionalM),
      lng: origin.lng + toDegrees(lngOffsetRad),
    };
  }

  return { origin, toLocal, toLatLng };
}
