import { type LocalPoint, measureDistanceM, toDegrees, toRadians } from "@cropmap/geo";
import { countPhotos, type FlightLine } from "./flight-line.ts";
import type { Survey } from "./line-generation.ts";

/** Headings that differ by 180° give the same lines. */
const HEADING_COUNT = 180;

/**
 * The number of lines that one search may plan, which keeps replanning within a frame on a typical
 * field. A larger field gets more, because a better heading saves more time there.
 */
const SEARCH_BUDGET = { min: 900, perKmOfPerimeter: 150, max: 3500 };

/** The cost of a candidate heading besides its lines, in lines. */
const OVERHEAD = { fixed: 4, perVertex: 0.25 };

/** Lines bridge small notches and holes, so the ranking uses a coarse outline. */
const MAX_RANKED_EDGE_COUNT = 60;

const SINES = Array.from({ length: HEADING_COUNT }, (_, degrees) => Math.sin(toRadians(degrees)));

function measurePerimeterM(ring: LocalPoint[]): number {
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

/** Half of the budget goes to the headings with the fewest lines, and half to evenly spaced ones. */
function listCandidateHeadings(survey: Survey): number[] {
  const [outerRing] = survey.rings;
  const perimeterM = measurePerimeterM(outerRing);
  const edgeLengthsM = sumEdgeLengthsByDirection(outerRing, perimeterM / MAX_RANKED_EDGE_COUNT);
  const ranked = rankHeadings(edgeLengthsM);
  const { min, max, perKmOfPerimeter } = SEARCH_BUDGET;
  const budget = Math.min(Math.max((perimeterM / 1000) * perKmOfPerimeter, min), max);
  const vertexCount = survey.rings.reduce((count, ring) => count + ring.length, 0);
  const meanLineCount = perimeterM / Math.PI / survey.geometry.lineSpacingM;
  const cost = OVERHEAD.fixed + OVERHEAD.perVertex * vertexCount + meanLineCount;
  const halfCount = Math.max(1, Math.round(budget / cost / 2));

  const leading = ranked.slice(0, halfCount);
  const spaced = leading.map(
    (_, index) => (leading[0] + Math.round((index * HEADING_COUNT) / halfCount)) % HEADING_COUNT,
  );
  return [...new Set([...leading, ...spaced])];
}

/** Plans each candidate heading, and returns the plan with the shortest flight. */
export function findShortestFlight<Flight extends { lines: FlightLine[]; flightSeconds: number }>(
  survey: Survey,
  planFlight: (headingDeg: number) => Flight,
): Flight {
  // Total time would favor a sampling grid for fitting fewer samples into the field.
  const getCost = ({ lines, flightSeconds }: Flight): number =>
    survey.pattern === "point_sampling" ? flightSeconds / countPhotos(lines) : flightSeconds;
  return listCandidateHeadings(survey)
    .map(planFlight)
    .reduce((best, flight) => (getCost(flight) < getCost(best) ? flight : best));
}
