import type { Polygon } from "geojson";
import { type LatLng, toLatLng } from "./coordinates.ts";
import { createLocalProjection } from "./local-projection.ts";

export type Bounds = [west: number, south: number, east: number, north: number];

/** `positions` must not be empty. */
export function getBounds(positions: LatLng[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of positions) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function getPolygonBounds(polygon: Polygon): Bounds {
  return getBounds(polygon.coordinates[0].map(toLatLng));
}

export function getBoundsCenter([west, south, east, north]: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const [west, south, east, north] = bounds;
  const center = getBoundsCenter(bounds);
  const corner = createLocalProjection(center).toLatLng({ eastM: marginM, northM: marginM });
  const latMargin = corner.lat - center.lat;
  const lngMargin = corner.lng - center.lng;
  return [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin];
}

export function isInBounds({ lat, lng }: LatLng, [west, south, east, north]: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Null if the bounds are disjoint. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const west = Math.max(first[0], second[0]);
  const south = Math.max(first[1], second[1]);
  const east = Math.min(first[2], second[2]);
  const north = Math.min(first[3], second[3]);
  return west < east && south < north ? [west, south, east, north] : null;
}
