import { type LocalPoint, measureDistanceM } from "@cropmap/geo";
import { sort } from "d3-array";
import Delaunator from "delaunator";
import { createNeighborSearch } from "./neighbor-search.ts";

export interface CandidatePair {
  first: number;
  second: number;
  distanceM: number;
  /** One of the photos has no nearer neighbor. */
  isNearest: boolean;
}

/** The triangulation omits collinear and coincident positions, which these neighbors cover. */
const NEAREST_NEIGHBOR_COUNT = 2;
const NEIGHBORHOOD_SIZE = 16;

/**
 * The photo pairs to match, nearest first. Delaunay edges tie each flight line to the next,
 * however much denser the photos are along a line than across.
 */
export function listCandidatePairs(positions: LocalPoint[]): CandidatePair[] {
  const pairsByKey = new Map<number, CandidatePair>();
  function addPair(one: number, other: number, isNearest = false): void {
    const first = Math.min(one, other);
    const second = Math.max(one, other);
    const distanceM = measureDistanceM(positions[first], positions[second]);
    const key = first * positions.length + second;
    if (isNearest || !pairsByKey.has(key))
      pairsByKey.set(key, { first, second, distanceM, isNearest });
  }

  const { triangles } = new Delaunator(positions.flatMap(({ eastM, northM }) => [eastM, northM]));
  triangles.forEach((vertex, corner) =>
    addPair(vertex, triangles[corner % 3 === 2 ? corner - 2 : corner + 1]),
  );
  const findNeighbors = createNeighborSearch(positions);
  positions.forEach((position, index) => {
    findNeighbors(position, NEAREST_NEIGHBOR_COUNT + 1)
      .filter((neighbor) => neighbor !== index)
      .forEach((neighbor, rank) => addPair(index, neighbor, rank === 0));
  });
  return sort(pairsByKey.values(), (pair) => pair.distanceM);
}

/** For each photo, the other photos that are likely to share much of its ground. */
export function listNeighborhoods(positions: LocalPoint[]): number[][] {
  const findNeighbors = createNeighborSearch(positions);
  const neighborhoods = positions.map(
    (position) => new Set(findNeighbors(position, NEIGHBORHOOD_SIZE)),
  );
  for (const { first, second } of listCandidatePairs(positions)) {
    neighborhoods[first].add(second);
    neighborhoods[second].add(first);
  }
  return neighborhoods.map((members, index) => [...members].filter((member) => member !== index));
}
