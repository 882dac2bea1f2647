import type { LocalPoint } from "@cropmap/geo";
import Flatbush from "flatbush";

/** Returns the indices of up to `maxCount` points within `maxDistanceM`, nearest first. */
export type NeighborSearch = (
  center: LocalPoint,
  maxCount: number,
  maxDistanceM?: number,
) => number[];

export function createNeighborSearch(points: LocalPoint[]): NeighborSearch {
  if (points.length === 0) return () => [];
  const index = new Flatbush(points.length);
  for (const { eastM, northM } of points) index.add(eastM, northM);
  index.finish();
  return ({ eastM, northM }, maxCount, maxDistanceM) =>
    index.neighbors(eastM, northM, maxCount, maxDistanceM);
}
