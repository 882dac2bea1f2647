import { greatest } from "d3-array";
import type { LinearMap } from "./affine-map.ts";
import type { Match } from "./descriptor-matching.ts";
import { DisjointSets } from "./disjoint-sets.ts";

const MIN_NEIGHBOR_DISTANCE_PX = 12;
const MAX_NEIGHBOR_DISTANCE_PX = 100;
const POSITION_TOLERANCE_PX = 1.5;
const MIN_SUPPORT_COUNT = 2;

/**
 * Returns the largest connected group of matches in which neighbors move alike, under `map`
 * and a relative deformation up to `maxStrain`. Unlike a homography, this local test
 * also holds on hills and through an unknown lens.
 */
export function selectCoherentMatches(
  matches: Match[],
  map: LinearMap,
  maxStrain: number,
): Match[] {
  const { xByX, xByY, yByX, yByY } = map;
  const sorted = matches.toSorted((left, right) => left.firstX - right.firstX);
  const groups = new DisjointSets(sorted.length);
  const supportCounts = new Int32Array(sorted.length);

  for (let index = 0; index < sorted.length; index++) {
    const match = sorted[index];
    for (let otherIndex = index + 1; otherIndex < sorted.length; otherIndex++) {
      const other = sorted[otherIndex];
      const x = other.firstX - match.firstX;
      if (x > MAX_NEIGHBOR_DISTANCE_PX) break;
      const y = other.firstY - match.firstY;
      const errorX = other.secondX - match.secondX - (xByX * x + xByY * y);
      const errorY = other.secondY - match.secondY - (yByX * x + yByY * y);
      const distancePx = Math.sqrt(x * x + y * y);
      const tolerancePx = POSITION_TOLERANCE_PX + maxStrain * distancePx;
      if (errorX * errorX + errorY * errorY > tolerancePx * tolerancePx) continue;
      if (distancePx < MIN_NEIGHBOR_DISTANCE_PX || distancePx > MAX_NEIGHBOR_DISTANCE_PX) continue;
      groups.joinSets(index, otherIndex);
      supportCounts[index]++;
      supportCounts[otherIndex]++;
    }
  }

  const supported = [...sorted.keys()].filter((index) => supportCounts[index] >= MIN_SUPPORT_COUNT);
  const largest = greatest(
    Map.groupBy(supported, (index) => groups.findRoot(index)).values(),
    (group) => group.length,
  );
  return (largest ?? []).map((index) => sorted[index]);
}
