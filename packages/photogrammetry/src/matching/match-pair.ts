import { toSectorShift } from "../features/descriptor.ts";
import type { Keypoints } from "../features/keypoints.ts";
import {
  applyAffineMap,
  calculateMapAngleRad,
  createRotationMap,
  fitAffineMap,
  isPlausibleMap,
} from "./affine-map.ts";
import {
  compareDescriptors,
  type DescriptorComparison,
  listDistinctMatches,
  listGuidedMatches,
  type Match,
} from "./descriptor-matching.ts";
import { selectCoherentMatches } from "./match-verification.ts";

/** Allows for the error of a guessed rotation, on top of tilt and relief. */
const SEARCH_STRAIN = 0.3;
const VERIFICATION_STRAIN = 0.12;
/** Unrelated photos of farmland reach 6 by chance. */
const MIN_SEED_MATCH_COUNT = 7;
/** This many coherent matches need no guided matching. */
const SUFFICIENT_MATCH_COUNT = 40;
const MIN_MATCH_COUNT = 18;
/** Well-overlapping photos match on their strongest keypoints, at a sixth of the cost. */
const QUICK_KEYPOINT_SHARE = 0.4;
const MIN_QUICK_MATCH_COUNT = 60;
const GROWTH_STEP_COUNT = 3;
const MAX_AFFINE_ERROR_PX = 2.5;

function findSeed(comparison: DescriptorComparison, angleRad: number): Match[] {
  return selectCoherentMatches(
    listDistinctMatches(comparison),
    createRotationMap(angleRad),
    SEARCH_STRAIN,
  );
}

function verifyMatches(candidates: Match[], seed: Match[]): Match[] {
  return selectCoherentMatches(candidates, fitAffineMap(seed), VERIFICATION_STRAIN);
}

function selectAffineInliers(matches: Match[]): Match[] {
  const map = fitAffineMap(matches);
  return matches.filter((match) => {
    const { x, y } = applyAffineMap(map, match.firstX, match.firstY);
    return Math.hypot(x - match.secondX, y - match.secondY) < MAX_AFFINE_ERROR_PX;
  });
}

/** Guided matching: a true seed predicts many more matches around it, and a false one does not. */
function growMatches(comparison: DescriptorComparison, seed: Match[]): Match[] {
  let matches = seed;
  for (let step = 0; step < GROWTH_STEP_COUNT; step++) {
    const map = fitAffineMap(matches);
    const grown = isPlausibleMap(map) ? listGuidedMatches(comparison, map) : [];
    if (grown.length <= matches.length) break;
    matches = grown;
  }
  return selectAffineInliers(matches);
}

function matchAllKeypoints(
  first: Keypoints,
  second: Keypoints,
  guessedAngleRad: number,
): Match[] | null {
  let comparison = compareDescriptors(first, second, toSectorShift(guessedAngleRad), 1);
  const seed = findSeed(comparison, guessedAngleRad);
  if (seed.length < MIN_SEED_MATCH_COUNT) return null;

  let matches = verifyMatches(seed, seed);
  const sectorShift = toSectorShift(calculateMapAngleRad(fitAffineMap(seed)));
  if (
    matches.length < 2 * SUFFICIENT_MATCH_COUNT &&
    sectorShift !== toSectorShift(guessedAngleRad)
  ) {
    comparison = compareDescriptors(first, second, sectorShift, 1);
    matches = verifyMatches(listDistinctMatches(comparison), seed);
  }
  if (matches.length >= SUFFICIENT_MATCH_COUNT) return matches;
  if (matches.length < MIN_SEED_MATCH_COUNT) return null;
  const grown = growMatches(comparison, matches);
  const best = grown.length > matches.length ? grown : matches;
  return best.length >= MIN_MATCH_COUNT ? best : null;
}

/** Matches two photos whose relative rotation is within about 15° of `guessedAngleRad`. */
export function matchPair(
  first: Keypoints,
  second: Keypoints,
  guessedAngleRad: number,
): Match[] | null {
  const comparison = compareDescriptors(
    first,
    second,
    toSectorShift(guessedAngleRad),
    QUICK_KEYPOINT_SHARE,
  );
  const seed = findSeed(comparison, guessedAngleRad);
  if (seed.length < MIN_SEED_MATCH_COUNT) return matchAllKeypoints(first, second, guessedAngleRad);
  const matches = verifyMatches(seed, seed);
  if (matches.length >= MIN_QUICK_MATCH_COUNT) return matches;
  return matchAllKeypoints(first, second, calculateMapAngleRad(fitAffineMap(seed)));
}
