import type { LocalPoint } from "@cropmap/geo";
import { sort } from "d3-array";
import Delaunator from "delaunator";
import { calculateSeparationM, createNeighborSearch } from "./point-index.ts";

export interface CandidatePair {
  first: number;
  second: number;
  distanceM: number;
}

/** The triangulation omits collinear and coincident positions, which these neighbors cover. */
const NEAREST_NEIGHBOR_COUNT = 2;

/**
 * The photo pairs worth matching, nearest first. Delaunay edges tie each flight line to the next,
 * however much denser the photos are along a line than across.
 */
export function listCandidatePairs(positions: LocalPoint[]): CandidatePair[] {
  const pairsByKey = new Map<number, CandidatePair>();
  function addPair(one: number, other: number): void {
    if (one === other) return;
    const first = Math.min(one, other);
    const second = Math.max(one, other);
    const distanceM = calculateSeparationM(positions[first], positions[second]);
    pairsByKey.set(first * positions.length + second, { first, second, distanceM });
  }

  const { triangles } = new Delaunator(positions.flatMap(({ eastM, northM }) => [eastM, northM]));
  triangles.forEach((vertex, corner) =>
    addPair(vertex, triangles[corner % 3 === 2 ? corner - 2 : corner + 1]),
  );
  const findNeighbors = createNeighborSearch(positions);
  positions.forEach((position, index) => {
    for (const neighbor of findNeighbors(position, NEAREST_NEIGHBOR_COUNT + 1))
      addPair(index, neighbor);
  });
  return sort(pairsByKey.values(), (pair) => pair.distanceM);
}
