import type { Polygon, Position } from "geojson";
import { type LatLng, toLatLng, toPosition } from "./coordinates.ts";

function createClosedRing(vertices: LatLng[]): Position[] {
  return [...vertices, ...vertices.slice(0, 1)].map(toPosition);
}

/** Builds a GeoJSON polygon from open rings (first vertex not repeated). */
export function createPolygon(outerVertices: LatLng[], holes: LatLng[][] = []): Polygon {
  return { type: "Polygon", coordinates: [outerVertices, ...holes].map(createClosedRing) };
}

/** The inverse of `createPolygon`: the outer ring, then the holes, without closing vertices. */
export function getOpenRings(polygon: Polygon): LatLng[][] {
  return polygon.coordinates.map((ring) => ring.slice(0, -1).map(toLatLng));
}

/** Even-odd ray casting on a closed ring. */
export function isInRing({ lat, lng }: LatLng, ring: Position[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start[1] > lat === end[1] > lat) continue;
    const crossingLng = start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
    if (lng < crossingLng) isInside = !isInside;
  }
  return isInside;
}

/** False inside a hole. */
export function isInPolygon(position: LatLng, polygon: Polygon): boolean {
  const [outerRing, ...holes] = polygon.coordinates;
  return isInRing(position, outerRing) && !holes.some((hole) => isInRing(position, hole));
}
