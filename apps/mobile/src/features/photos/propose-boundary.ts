import { createLocalProjection, createPolygon, type LatLng } from "@cropmap/geo";
import { polygonArea, polygonHull } from "d3-polygon";
import { minBy, range } from "es-toolkit";
import type { Polygon } from "geojson";

/** Also keeps the boundary of a single position above the minimum area of a field. */
const MARGIN_M = 20;
/** Few enough corners to adjust by hand. */
const MAX_VERTEX_COUNT = 12;
const MIN_CORNER_AREA_RATIO = 0.005;

type Point = [eastM: number, northM: number];

function listMarginCorners([eastM, northM]: Point): Point[] {
  return [
    [eastM - MARGIN_M, northM - MARGIN_M],
    [eastM + MARGIN_M, northM - MARGIN_M],
    [eastM + MARGIN_M, northM + MARGIN_M],
    [eastM - MARGIN_M, northM + MARGIN_M],
  ];
}

/** Visvalingam's method: repeatedly removes the vertex whose triangle has the least area. */
function simplifyRing(ring: Point[]): Point[] {
  const vertices = [...ring];
  const minAreaM2 = Math.abs(polygonArea(ring)) * MIN_CORNER_AREA_RATIO;
  const getCornerAreaM2 = (index: number): number =>
    Math.abs(polygonArea([-1, 0, 1].map((step) => vertices.at((index + step) % vertices.length)!)));

  while (vertices.length > 4) {
    const index = minBy(range(vertices.length), getCornerAreaM2)!;
    if (vertices.length <= MAX_VERTEX_COUNT && getCornerAreaM2(index) >= minAreaM2) break;
    vertices.splice(index, 1);
  }
  return vertices;
}

/** The simplified convex hull of `positions`, with a margin. `positions` must not be empty. */
export function proposeBoundary(positions: LatLng[]): Polygon {
  const projection = createLocalProjection(positions[0]);
  const points = positions
    .map(projection.toLocal)
    .map(({ eastM, northM }): Point => [eastM, northM]);
  const hull = polygonHull((polygonHull(points) ?? points).flatMap(listMarginCorners))!;
  return createPolygon(
    simplifyRing(hull).map(([eastM, northM]) => projection.toLatLng({ eastM, northM })),
  );
}
