import {
  isInRing,
  type LatLng,
  type LocalPoint,
  type LocalProjection,
  roundLatLng,
  toPosition,
} from "@cropmap/geo";
import * as clipper from "clipper2-ts";
import { range } from "d3-array";
import type { MultiPolygon, Position } from "geojson";

const UNITS_PER_METER = 100;
const FILL_RULE = clipper.FillRule.NonZero;

/** Polygons in whole centimeters east and north of the flight's origin; holes wind clockwise. */
export type Region = clipper.Paths64;

export interface Box {
  westM: number;
  southM: number;
  eastM: number;
  northM: number;
}

function toVertex({ eastM, northM }: LocalPoint): clipper.Point64 {
  return { x: Math.round(eastM * UNITS_PER_METER), y: Math.round(northM * UNITS_PER_METER) };
}

function toLocalPoint({ x, y }: clipper.Point64): LocalPoint {
  return { eastM: x / UNITS_PER_METER, northM: y / UNITS_PER_METER };
}

/** `outline` may wind either way. */
export function createRegion(outline: LocalPoint[]): Region {
  const path = outline.map(toVertex);
  return [clipper.isPositive(path) ? path : path.reverse()];
}

export function createBoxRegion({ westM, southM, eastM, northM }: Box): Region {
  return createRegion([
    { eastM: westM, northM: southM },
    { eastM, northM: southM },
    { eastM, northM },
    { eastM: westM, northM },
  ]);
}

export function uniteRegions(regions: Region[]): Region {
  return clipper.union(regions.flat(), FILL_RULE);
}

export function intersectRegions(first: Region, second: Region): Region {
  return clipper.intersect(first, second, FILL_RULE);
}

export function subtractRegions(region: Region, holes: Region[]): Region {
  return clipper.difference(region, holes.flat(), FILL_RULE);
}

/** A negative `distanceM` shrinks the region. */
export function offsetRegion(region: Region, distanceM: number): Region {
  return clipper.inflatePaths(
    region,
    distanceM * UNITS_PER_METER,
    clipper.JoinType.Miter,
    clipper.EndType.Polygon,
  );
}

/** Closes gaps and drops details narrower than `toleranceM`. */
export function simplifyRegion(region: Region, toleranceM: number): Region {
  const closed = offsetRegion(offsetRegion(region, toleranceM / 2), -toleranceM / 2);
  return clipper.simplifyPaths(closed, toleranceM * UNITS_PER_METER);
}

export function calculateAreaM2(region: Region): number {
  return clipper.areaPaths(region) / UNITS_PER_METER ** 2;
}

export function listVertices(region: Region): LocalPoint[] {
  return region.flat().map(toLocalPoint);
}

/** `region` must not be empty. */
export function getBox(region: Region): Box {
  const { left, top, right, bottom } = clipper.getBoundsPaths(region);
  const southWest = toLocalPoint({ x: left, y: top });
  return {
    westM: southWest.eastM,
    southM: southWest.northM,
    ...toLocalPoint({ x: right, y: bottom }),
  };
}

export function getCenter(region: Region): LocalPoint {
  const { westM, southM, eastM, northM } = getBox(region);
  return { eastM: (westM + eastM) / 2, northM: (southM + northM) / 2 };
}

/** Points are not rounded, so one on an edge between two regions lies in exactly one of them. */
export function createContainmentTest(region: Region): (point: LocalPoint) => boolean {
  if (region.length === 0) return () => false;
  const { left, top, right, bottom } = clipper.getBoundsPaths(region);
  const rings = region.map((path) => [...path, path[0]].map(({ x, y }) => [x, y]));
  return ({ eastM, northM }) => {
    const x = eastM * UNITS_PER_METER;
    const y = northM * UNITS_PER_METER;
    if (x < left || x > right || y < top || y > bottom) return false;
    let enclosingRingCount = 0;
    for (const ring of rings) if (isInRing({ lng: x, lat: y }, ring)) enclosingRingCount++;
    return enclosingRingCount % 2 === 1;
  };
}

export function toRoundedLatLng(point: LocalPoint, projection: LocalProjection): LatLng {
  return roundLatLng(projection.toLatLng(point));
}

function listChildren(node: clipper.PolyPath64): clipper.PolyPath64[] {
  return range(node.count).map((index) => node.child(index));
}

export function toMultiPolygon(region: Region, projection: LocalProjection): MultiPolygon {
  function toRing({ polygon }: clipper.PolyPath64): Position[] {
    const ring = (polygon ?? []).map((vertex) =>
      toPosition(toRoundedLatLng(toLocalPoint(vertex), projection)),
    );
    return [...ring, ring[0]];
  }

  function listPolygons(parent: clipper.PolyPath64): Position[][][] {
    return listChildren(parent).flatMap((outer) => {
      const holes = listChildren(outer);
      return [[outer, ...holes].map(toRing), ...holes.flatMap(listPolygons)];
    });
  }

  const tree = new clipper.PolyTree64();
  clipper.booleanOpWithPolyTree(clipper.ClipType.Union, region, null, tree, FILL_RULE);
  return { type: "MultiPolygon", coordinates: listPolygons(tree) };
}
