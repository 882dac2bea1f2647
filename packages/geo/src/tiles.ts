import type { Bounds } from "./bounds.ts";
import { type LatLng, toDegrees, toRadians } from "./coordinates.ts";
import { EQUATORIAL_RADIUS_M } from "./ellipsoid.ts";

/** Edge length of every product tile, and of the map libraries' zoom level 0. */
export const TILE_SIZE_PX = 512;

/** XYZ tile address; `y` grows southward. */
export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator position in pixels of one zoom level, from the north-west corner of the world. */
export interface WorldPixel {
  x: number;
  y: number;
}

export function projectToWorldPixel({ lat, lng }: LatLng, zoom: number): WorldPixel {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    x: (lng / 360 + 0.5) * worldSizePx,
    y: (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * worldSizePx,
  };
}

export function unprojectWorldPixel({ x, y }: WorldPixel, zoom: number): LatLng {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y / worldSizePx) * 2 * Math.PI))),
    lng: (x / worldSizePx - 0.5) * 360,
  };
}

export function calculateMetersPerPixel(lat: number, zoom: number): number {
  const parallelLengthM = 2 * Math.PI * EQUATORIAL_RADIUS_M * Math.cos(toRadians(lat));
  return parallelLengthM / (TILE_SIZE_PX * 2 ** zoom);
}

export function getTileAt(position: LatLng, zoom: number): TileCoordinate {
  const { x, y } = projectToWorldPixel(position, zoom);
  return { z: zoom, x: Math.floor(x / TILE_SIZE_PX), y: Math.floor(y / TILE_SIZE_PX) };
}

export function getTileBounds({ z, x, y }: TileCoordinate): Bounds {
  const northWest = unprojectWorldPixel({ x: x * TILE_SIZE_PX, y: y * TILE_SIZE_PX }, z);
  const southEast = unprojectWorldPixel(
    { x: (x + 1) * TILE_SIZE_PX, y: (y + 1) * TILE_SIZE_PX },
    z,
  );
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

/** Tiles that intersect `bounds`, in row-major order. */
export function listTilesInBounds(
  [west, south, east, north]: Bounds,
  zoom: number,
): TileCoordinate[] {
  const first = getTileAt({ lat: north, lng: west }, zoom);
  const last = getTileAt({ lat: south, lng: east }, zoom);
  const tiles: TileCoordinate[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) tiles.push({ z: zoom, x, y });
  }
  return tiles;
}
