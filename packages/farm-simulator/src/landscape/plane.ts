import {
  calculateMetersPerPixel,
  createLocalProjection,
  createPolygon,
  getPolygonBounds,
  type LatLng,
  projectToWorldPixel,
  unprojectWorldPixel,
} from "@cropmap/geo";
import type { Polygon } from "geojson";

export const FARM_CENTER: LatLng = { lat: 41.59, lng: -93.62 };

/**
 * Position on the landscape's plane: Web Mercator, with the origin at `FARM_CENTER` and scaled to
 * meters at its latitude. `x` grows eastward and `y` southward.
 */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Circle extends Point {
  radiusM: number;
}

const ORIGIN = projectToWorldPixel(FARM_CENTER, 0);
const METERS_PER_WORLD_PIXEL = calculateMetersPerPixel(FARM_CENTER.lat, 0);

export function projectToPlane(position: LatLng): Point {
  const { x, y } = projectToWorldPixel(position, 0);
  return { x: (x - ORIGIN.x) * METERS_PER_WORLD_PIXEL, y: (y - ORIGIN.y) * METERS_PER_WORLD_PIXEL };
}

export function unprojectFromPlane({ x, y }: Point): LatLng {
  return unprojectWorldPixel(
    { x: ORIGIN.x + x / METERS_PER_WORLD_PIXEL, y: ORIGIN.y + y / METERS_PER_WORLD_PIXEL },
    0,
  );
}

/** Ground meters per plane unit along each axis. */
export function calculateGroundScale({ x, y }: Point): Point {
  const { toLocal } = createLocalProjection(unprojectFromPlane({ x, y }));
  const { eastM, northM } = toLocal(unprojectFromPlane({ x: x + 1, y: y - 1 }));
  return { x: eastM, y: northM };
}

export function createBox({ x, y }: Point, halfWidthM: number, halfHeightM = halfWidthM): Box {
  return {
    left: x - halfWidthM,
    top: y - halfHeightM,
    right: x + halfWidthM,
    bottom: y + halfHeightM,
  };
}

export function getBoxCenter({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function listBoxCorners({ left, top, right, bottom }: Box): Point[] {
  return [
    { x: left, y: top },
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
  ];
}

export function expandBox({ left, top, right, bottom }: Box, marginM: number): Box {
  return {
    left: left - marginM,
    top: top - marginM,
    right: right + marginM,
    bottom: bottom + marginM,
  };
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** An inset is the signed distance to a shape's outline, positive inside. */
export function getBoxInsetM(box: Box, x: number, y: number): number {
  return Math.min(x - box.left, box.right - x, y - box.top, box.bottom - y);
}

export function getCircleInsetM(circle: Circle, x: number, y: number): number {
  const offsetX = x - circle.x;
  const offsetY = y - circle.y;
  return circle.radiusM - Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** Visits each cell of a square grid that intersects `box`. */
export function forEachCell(
  box: Box,
  cellSizeM: number,
  visit: (column: number, row: number) => void,
): void {
  for (let row = Math.floor(box.top / cellSizeM); row * cellSizeM < box.bottom; row++) {
    for (let column = Math.floor(box.left / cellSizeM); column * cellSizeM < box.right; column++) {
      visit(column, row);
    }
  }
}

export function getPolygonBox(polygon: Polygon): Box {
  const [west, south, east, north] = getPolygonBounds(polygon);
  const { x: left, y: top } = projectToPlane({ lat: north, lng: west });
  const { x: right, y: bottom } = projectToPlane({ lat: south, lng: east });
  return { left, top, right, bottom };
}

export function createRectangle(center: LatLng, widthM: number, heightM: number): Polygon {
  const { toLatLng } = createLocalProjection(center);
  const box = createBox({ x: 0, y: 0 }, widthM / 2, heightM / 2);
  return createPolygon(listBoxCorners(box).map(({ x, y }) => toLatLng({ eastM: x, northM: -y })));
}
