import { type LocalPoint, measureDistanceM } from "@cropmap/geo";
import { listSignificantIndices } from "../douglas-peucker.ts";

/** The vertices of a triangle, and the closing vertex. */
const MIN_RING_LENGTH = 4;

/** The distance to the line through `start` and `end`, or to `start` if they coincide. */
function measureLineDistanceM(point: LocalPoint, start: LocalPoint, end: LocalPoint): number {
  const chordM = measureDistanceM(start, end);
  if (chordM === 0) return measureDistanceM(start, point);
  const crossProductM2 =
    (end.eastM - start.eastM) * (point.northM - start.northM) -
    (end.northM - start.northM) * (point.eastM - start.eastM);
  return Math.abs(crossProductM2) / chordM;
}

/** `ring` must be closed. It is returned unchanged if `toleranceM` would collapse it. */
export function simplifyRing(ring: LocalPoint[], toleranceM: number): LocalPoint[] {
  const indices = listSignificantIndices(ring.length, toleranceM, (index, firstIndex, lastIndex) =>
    measureLineDistanceM(ring[index], ring[firstIndex], ring[lastIndex]),
  );
  const simplified = [0, ...indices, 0].map((index) => ring[index]);
  return simplified.length < MIN_RING_LENGTH ? ring : simplified;
}
