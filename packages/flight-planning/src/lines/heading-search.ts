import { toDegrees, toRadians } from "@cropmap/geo";
import { countPhotos, type FlightLine, measureDistanceM } from "./flight-line.ts";
import { generateLines, type Survey } from "./line-generation.ts";

/** Headings that differ by 180° give the same lines. */
const HEADING_COUNT = 180;

/** The total number of vertices and lines that one search may process. */
const SEARCH_BUDGET = 1500;
const MIN_CANDIDATE_COUNT = 2;

const SINES = Array.from({ length: HEADING_COUNT }, (_, degrees) => Math.sin(toRadians(degrees)));

interface RankedHeading {
  headingDeg: number;
  lineCount: number;
}

/** Total edge length for each whole degree of edge direction. */
function sumEdgeLengthsByDirection({ rings }: Survey): Map<number, number> {
  const lengthsM = new Map<number, number>();
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      const bearingDeg = toDegrees(Math.atan2(end.eastM - start.eastM, end.northM - start.northM));
      const directionDeg = Math.round(bearingDeg + HEADING_COUNT) % HEADING_COUNT;
      lengthsM.set(directionDeg, (lengthsM.get(directionDeg) ?? 0) + measureDistanceM(start, end));
    }
  }
  return lengthsM;
}

/** Sorts all headings by their approximate line count: each line crosses the boundary twice. */
function rankHeadings(survey: Survey): RankedHeading[] {
  const crossedLengthsM = SINES.map(() => 0);
  sumEdgeLengthsByDirection(survey).forEach((lengthM, directionDeg) => {
    for (let angleDeg = 0; angleDeg < HEADING_COUNT; angleDeg++) {
      crossedLengthsM[(directionDeg + angleDeg) % HEADING_COUNT] += lengthM * SINES[angleDeg];
    }
  });
  return crossedLengthsM
    .map((lengthM, headingDeg) => ({
      headingDeg,
      lineCount: lengthM / 2 / survey.geometry.lineSpacingM,
    }))
    .sort((a, b) => a.lineCount - b.lineCount);
}

/** Plans the headings with the fewest lines, and returns the one with the shortest flight. */
export function findBestHeading(
  survey: Survey,
  estimateSeconds: (lines: FlightLine[]) => number,
): number {
  const ranked = rankHeadings(survey);
  const vertexCount = survey.rings.reduce((count, ring) => count + ring.length, 0);
  const affordableCount = Math.floor(SEARCH_BUDGET / (vertexCount + ranked[0].lineCount));
  let best = { headingDeg: 0, seconds: Infinity };
  for (const { headingDeg } of ranked.slice(0, Math.max(MIN_CANDIDATE_COUNT, affordableCount))) {
    const lines = generateLines(survey, headingDeg);
    // Total time would favor a sampling grid for fitting fewer samples into the field.
    const divisor = survey.pattern === "point_sampling" ? countPhotos(lines) : 1;
    const seconds = estimateSeconds(lines) / divisor;
    if (seconds < best.seconds) best = { headingDeg, seconds };
  }
  return best.headingDeg;
}
