import { countPhotos, type FlightLine } from "./flight-line.ts";
import { HEADING_COUNT, listHeadingCandidates, measurePerimeterM } from "./heading-candidates.ts";
import type { Survey } from "./line-generation.ts";
import { simplifyRing } from "./ring-simplification.ts";

/**
 * The number of lines that one search may plan, which keeps replanning within a frame on a typical
 * field. A larger field gets more, because a better heading saves more time there.
 */
const SEARCH_BUDGET = { min: 1200, perKmOfPerimeter: 300, max: 4500 };

/** The work of planning a heading besides its lines, in lines. */
const OVERHEAD = { fixed: 4, perVertex: 0.15 };

/** The tolerance of the simplified boundary, in line spacings. */
const SIMPLIFICATION_TOLERANCE = 1 / 50;

/** The number of headings that are planned on the exact boundary. */
const SHORTLIST_LENGTH = 2;

/** Lines that are skewed against the field's sides must save this share of the flight time. */
const MIN_SKEW_SAVING_FRACTIONS = { mapping: 0.015, point_sampling: 0.1 };

interface Flight {
  headingDeg: number;
  lines: FlightLine[];
  flightSeconds: number;
}

/** The work of planning one heading, in lines. */
function estimatePlanningWork({ rings, geometry }: Survey, perimeterM: number): number {
  const vertexCount = rings.reduce((count, ring) => count + ring.length, 0);
  const meanLineCount = perimeterM / Math.PI / geometry.lineSpacingM;
  return OVERHEAD.fixed + OVERHEAD.perVertex * vertexCount + meanLineCount;
}

/** How many headings of `simplifiedSurvey` fit into the budget that the shortlist leaves. */
function calculateCandidateCount(survey: Survey, simplifiedSurvey: Survey): number {
  const { min, max, perKmOfPerimeter } = SEARCH_BUDGET;
  const perimeterM = measurePerimeterM(simplifiedSurvey.rings[0]);
  const budget = Math.min(Math.max((perimeterM / 1000) * perKmOfPerimeter, min), max);
  const remainingBudget = budget - SHORTLIST_LENGTH * estimatePlanningWork(survey, perimeterM);
  const count = Math.floor(remainingBudget / estimatePlanningWork(simplifiedSurvey, perimeterM));
  return Math.min(Math.max(count, SHORTLIST_LENGTH), HEADING_COUNT);
}

/** Plans many headings on a simplified boundary, and the shortest few of them on the exact one. */
export function findShortestFlight<PlannedFlight extends Flight>(
  survey: Survey,
  planFlight: (survey: Survey, headingDeg: number) => PlannedFlight,
): PlannedFlight {
  const toleranceM = survey.geometry.lineSpacingM * SIMPLIFICATION_TOLERANCE;
  const rings = survey.rings.map((ring) => simplifyRing(ring, toleranceM));
  const simplifiedSurvey = { ...survey, rings };
  const { headingsDeg, sideHeadingsDeg } = listHeadingCandidates(
    rings[0],
    calculateCandidateCount(survey, simplifiedSurvey),
  );

  function calculateCost({ headingDeg, lines, flightSeconds }: Flight): number {
    // Total time would favor a sampling grid for fitting fewer samples into the field.
    const seconds =
      survey.pattern === "point_sampling" ? flightSeconds / countPhotos(lines) : flightSeconds;
    const isAlongSide = sideHeadingsDeg.includes(headingDeg);
    return isAlongSide ? seconds * (1 - MIN_SKEW_SAVING_FRACTIONS[survey.pattern]) : seconds;
  }

  function rankFlights(rankedSurvey: Survey, candidatesDeg: number[]): PlannedFlight[] {
    return candidatesDeg
      .map((headingDeg) => planFlight(rankedSurvey, headingDeg))
      .map((flight) => ({ flight, cost: calculateCost(flight) }))
      .sort((a, b) => a.cost - b.cost)
      .map(({ flight }) => flight);
  }

  if (headingsDeg.length <= SHORTLIST_LENGTH) return rankFlights(survey, headingsDeg)[0];
  const shortlistDeg = rankFlights(simplifiedSurvey, headingsDeg)
    .slice(0, SHORTLIST_LENGTH)
    .map(({ headingDeg }) => headingDeg);
  return rankFlights(survey, shortlistDeg)[0];
}
