import { DisjointSets } from "../numeric/disjoint-sets.ts";
import type { LinearMap } from "./affine-map.ts";
import type { Match } from "./descriptor-matching.ts";

/** Nearer keypoints share their descriptors' pixels, so their agreement proves little. */
const MIN_NEIGHBOR_DISTANCE_PX = 12;
const MAX_NEIGHBOR_DISTANCE_PX = 100;
const POSITION_TOLERANCE_PX = 1.5;
const MIN_SUPPORT_COUNT = 2;

function areCoherent(match: Match, other: Match, map: LinearMap, maxStrain: number): boolean {
  const x = other.firstX - match.firstX;
  const y = other.firstY - match.firstY;
  const errorX = other.secondX - match.secondX - (map.xByX * x + map.xByY * y);
  const errorY = other.secondY - match.secondY - (map.yByX * x + map.yByY * y);
  const squaredError = errorX * errorX + errorY * errorY;
  // Most pairs exceed even the largest tolerance, which needs no square root.
  const maxTolerancePx = POSITION_TOLERANCE_PX + maxStrain * MAX_NEIGHBOR_DISTANCE_PX;
  if (squaredError > maxTolerancePx * maxTolerancePx) return false;
  const distancePx = Math.sqrt(x * x + y * y);
  const tolerancePx = POSITION_TOLERANCE_PX + maxStrain * distancePx;
  return (
    squaredError <= tolerancePx * tolerancePx &&
    distancePx >= MIN_NEIGHBOR_DISTANCE_PX &&
    distancePx <= MAX_NEIGHBOR_DISTANCE_PX
  );
}

/**
 * Returns the largest connected group of matches in which neighbors move alike, under `map` and a
 * relative deformation up to `maxStrain`. Unlike a homography, this local test also holds on hills
 * and through an unknown lens.
 */
export function selectCoherentMatches(
  matches: Match[],
  map: LinearMap,
  maxStrain: number,
): Match[] {
  const sorted = matches.toSorted((left, right) => left.firstX - right.firstX);
  const groups = new DisjointSets(sorted.length);
  const supportCounts = new Int32Array(sorted.length);
  sorted.forEach((match, index) => {
    const endX = match.firstX + MAX_NEIGHBOR_DISTANCE_PX;
    for (let other = index + 1; other < sorted.length && sorted[other].firstX <= endX; other++) {
      if (!areCoherent(match, sorted[other], map, maxStrain)) continue;
      groups.joinSets(index, other);
      supportCounts[index]++;
      supportCounts[other]++;
    }
  });

  const groupSizes = new Int32Array(sorted.length);
  supportCounts.forEach((count, index) => {
    if (count >= MIN_SUPPORT_COUNT) groupSizes[groups.findRoot(index)]++;
  });
  const largestRoot = groupSizes.indexOf(Math.max(...groupSizes));
  return sorted.filter(
    (_, index) =>
      supportCounts[index] >= MIN_SUPPORT_COUNT && groups.findRoot(index) === largestRoot,
  );
}
