import type { Polygon, Position } from "geojson";
import { getPolygonBounds } from "./bounds.ts";
import { toLatLng } from "./coordinates.ts";
import { calculateAreaHa } from "./measurement.ts";
import { isInRing } from "./polygon.ts";

const MIN_FIELD_AREA_HA = 0.1;
const MAX_VERTEX_COUNT = 20_000;
/** Bounds the quadratic case of the crossing test. A field has a few pairs for each vertex. */
const MAX_OVERLAPPING_PAIR_COUNT = 1_000_000;

export type BoundaryError =
  | "too_few_vertices"
  | "too_many_vertices"
  | "too_complex"
  | "invalid_coordinates"
  | "crosses_antimeridian"
  | "self_intersection"
  | "hole_outside"
  | "area_too_small";

export const BOUNDARY_ERROR_MESSAGES: Record<BoundaryError, string> = {
  too_few_vertices: "A field needs at least 3 corners.",
  too_many_vertices: `The boundary has more than ${MAX_VERTEX_COUNT} corners. Simplify it and export it again.`,
  too_complex: "The boundary is too jagged to check. Simplify it and export it again.",
  invalid_coordinates: "The corners are not latitudes and longitudes.",
  crosses_antimeridian: "The boundary crosses the 180° meridian. Split it into two fields.",
  self_intersection: "The boundary crosses itself.",
  hole_outside: "A hole lies outside the boundary.",
  area_too_small: "A field must be larger than 0.1 ha (0.25 ac).",
};

interface Edge {
  start: Position;
  end: Position;
  west: number;
  east: number;
  south: number;
  north: number;
}

function listEdges(ring: Position[]): Edge[] {
  return ring.slice(1).map((end, index) => {
    const start = ring[index];
    return {
      start,
      end,
      west: Math.min(start[0], end[0]),
      east: Math.max(start[0], end[0]),
      south: Math.min(start[1], end[1]),
      north: Math.max(start[1], end[1]),
    };
  });
}

/** 1 if `point` is left of `edge`, -1 if right, 0 if collinear. */
function getOrientation({ start, end }: Edge, point: Position): number {
  return Math.sign(
    (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]),
  );
}

function areEdgesCrossing(first: Edge, second: Edge): boolean {
  return (
    getOrientation(first, second.start) * getOrientation(first, second.end) < 0 &&
    getOrientation(second, first.start) * getOrientation(second, first.end) < 0
  );
}

/** Sweep and prune: compares only edges whose bounding boxes overlap. */
function findEdgeError(polygon: Polygon): BoundaryError | null {
  const edges = polygon.coordinates.flatMap(listEdges).sort((a, b) => a.west - b.west);
  let pairCount = 0;
  for (const [index, edge] of edges.entries()) {
    for (let otherIndex = index + 1; otherIndex < edges.length; otherIndex++) {
      const other = edges[otherIndex];
      if (other.west > edge.east) break;
      if (other.south > edge.north || other.north < edge.south) continue;
      if (areEdgesCrossing(edge, other)) return "self_intersection";
      pairCount += 1;
    }
    if (pairCount > MAX_OVERLAPPING_PAIR_COUNT) return "too_complex";
  }
  return null;
}

function countDistinctVertices(ring: Position[]): number {
  return new Set(ring.map(([lng, lat]) => `${lng},${lat}`)).size;
}

function isValidPosition([lng, lat]: Position): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 85;
}

/** Returns the first rule that `boundary` violates, or null. Its rings must be closed. */
export function findBoundaryError(boundary: Polygon): BoundaryError | null {
  const rings = boundary.coordinates;
  if (rings.flat().length > MAX_VERTEX_COUNT) return "too_many_vertices";
  if (rings.length === 0 || rings.some((ring) => countDistinctVertices(ring) < 3)) {
    return "too_few_vertices";
  }
  if (!rings.every((ring) => ring.every(isValidPosition))) return "invalid_coordinates";
  const [west, , east] = getPolygonBounds(boundary);
  if (east - west > 180) return "crosses_antimeridian";
  const edgeError = findEdgeError(boundary);
  if (edgeError) return edgeError;
  if (calculateAreaHa(boundary) <= MIN_FIELD_AREA_HA) return "area_too_small";
  return null;
}

function containsAllHoles({ coordinates: [outerRing, ...holes] }: Polygon): boolean {
  return holes.every((hole) => hole.some((position) => isInRing(toLatLng(position), outerRing)));
}

/** For a drawn or imported boundary. A stored one may violate `hole_outside` and must still parse. */
export function findNewBoundaryError(boundary: Polygon): BoundaryError | null {
  return findBoundaryError(boundary) ?? (containsAllHoles(boundary) ? null : "hole_outside");
}
