import { type LocalPoint, measureDistanceM, toDegrees, toRadians } from "@cropmap/geo";

/** Headings that differ by 180° give the same lines. */
export const HEADING_COUNT = 180;

/** Lines bridge small notches, so edges shorter than this share of the perimeter are merged. */
const MIN_EDGE_FRACTION = 1 / 60;

/** Parallel edges that total this share of the perimeter are a side of the field. */
const MIN_SIDE_FRACTION = 0.2;

/** A boundary whose sides total this share of the perimeter is rectilinear. */
const MIN_RECTILINEAR_FRACTION = 0.99;

/** On a rectilinear boundary, a smaller skew is indistinguishable from an alignment error. */
const MIN_RECTILINEAR_SKEW_DEG = 10;

const SINES = Array.from({ length: HEADING_COUNT }, (_, degrees) => Math.sin(toRadians(degrees)));

interface HeadingCandidates {
  headingsDeg: number[];
  /** The headings that are parallel to a side of the field. */
  sideHeadingsDeg: number[];
}

export function measurePerimeterM(ring: LocalPoint[]): number {
  return ring.slice(1).reduce((sumM, end, index) => sumM + measureDistanceM(ring[index], end), 0);
}

/** Total edge length for each whole degree of direction. Merges edges shorter than `minEdgeM`. */
function sumEdgeLengthsByDirection(ring: LocalPoint[], minEdgeM: number): Map<number, number> {
  const lengthsM = new Map<number, number>();
  let [start] = ring;
  for (const end of ring) {
    const lengthM = measureDistanceM(start, end);
    if (lengthM < minEdgeM) continue;
    const bearingDeg = toDegrees(Math.atan2(end.eastM - start.eastM, end.northM - start.northM));
    const directionDeg = Math.round(bearingDeg + HEADING_COUNT) % HEADING_COUNT;
    lengthsM.set(directionDeg, (lengthsM.get(directionDeg) ?? 0) + lengthM);
    start = end;
  }
  return lengthsM;
}

/** Sorts all headings by their approximate line count: each line crosses the boundary twice. */
function rankHeadings(edgeLengthsM: Map<number, number>): number[] {
  const crossedLengthsM = SINES.map(() => 0);
  edgeLengthsM.forEach((lengthM, directionDeg) => {
    for (let angleDeg = 0; angleDeg < HEADING_COUNT; angleDeg++) {
      crossedLengthsM[(directionDeg + angleDeg) % HEADING_COUNT] += lengthM * SINES[angleDeg];
    }
  });
  return [...crossedLengthsM.keys()].sort((a, b) => crossedLengthsM[a] - crossedLengthsM[b]);
}

function isNearlyParallel(headingDeg: number, sideHeadingsDeg: number[]): boolean {
  return sideHeadingsDeg.some(
    (sideDeg) => SINES[Math.abs(headingDeg - sideDeg)] < SINES[MIN_RECTILINEAR_SKEW_DEG],
  );
}

/**
 * Up to `candidateCount` headings for the closed `outerRing`: its sides, then half of the count
 * evenly spaced, then those with the fewest lines.
 */
export function listHeadingCandidates(
  outerRing: LocalPoint[],
  candidateCount: number,
): HeadingCandidates {
  const perimeterM = measurePerimeterM(outerRing);
  const edgeLengthsM = sumEdgeLengthsByDirection(outerRing, perimeterM * MIN_EDGE_FRACTION);
  const rankedDeg = rankHeadings(edgeLengthsM);
  const sideHeadingsDeg = rankedDeg.filter(
    (headingDeg) => (edgeLengthsM.get(headingDeg) ?? 0) >= perimeterM * MIN_SIDE_FRACTION,
  );
  const spacedCount = Math.ceil(candidateCount / 2);
  const spacedDeg = Array.from(
    { length: spacedCount },
    (_, index) =>
      (rankedDeg[0] + Math.round((index * HEADING_COUNT) / spacedCount)) % HEADING_COUNT,
  );
  const sidesM = sideHeadingsDeg.reduce(
    (sumM, sideDeg) => sumM + (edgeLengthsM.get(sideDeg) ?? 0),
    0,
  );
  const isRectilinear = sidesM >= perimeterM * MIN_RECTILINEAR_FRACTION;
  const otherHeadingsDeg = [...spacedDeg, ...rankedDeg].filter(
    (headingDeg) => !isRectilinear || !isNearlyParallel(headingDeg, sideHeadingsDeg),
  );
  const headingsDeg = [...new Set([...sideHeadingsDeg, ...otherHeadingsDeg])];
  return { headingsDeg: headingsDeg.slice(0, candidateCount), sideHeadingsDeg };
}
