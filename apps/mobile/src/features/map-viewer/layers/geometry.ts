import {
  type Bounds,
  createLocalProjection,
  getBounds,
  isInPolygon,
  type LatLng,
  toLatLng,
} from "@cropmap/geo";
import type { MultiPolygon } from "geojson";

export function getMultiPolygonBounds({ coordinates }: MultiPolygon): Bounds {
  return getBounds(coordinates.flatMap(([outerRing]) => outerRing.map(toLatLng)));
}

export function isInMultiPolygon(position: LatLng, { coordinates }: MultiPolygon): boolean {
  return coordinates.some((rings) =>
    isInPolygon(position, { type: "Polygon", coordinates: rings }),
  );
}

/** Uses a flat-earth distance, which is exact enough to rank the points of one field. */
export function findNearest<Point extends LatLng>(
  points: readonly Point[],
  origin: LatLng,
  maxDistanceM = Infinity,
): Point | null {
  const meterOffset = createLocalProjection(origin).toLatLng({ eastM: 1, northM: 1 });
  const latPerMeter = meterOffset.lat - origin.lat;
  const lngPerMeter = meterOffset.lng - origin.lng;
  let nearestPoint: Point | null = null;
  let nearestSquaredM2 = maxDistanceM ** 2;
  for (const point of points) {
    const northM = (point.lat - origin.lat) / latPerMeter;
    if (northM * northM >= nearestSquaredM2) continue;
    const eastM = (point.lng - origin.lng) / lngPerMeter;
    const squaredM2 = northM * northM + eastM * eastM;
    if (squaredM2 >= nearestSquaredM2) continue;
    nearestPoint = point;
    nearestSquaredM2 = squaredM2;
  }
  return nearestPoint;
}
