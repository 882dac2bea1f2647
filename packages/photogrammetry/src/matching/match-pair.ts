import { SECTOR_ANGLE_RAD } from "../features/descriptor.ts";
import type { Keypoints } from "../features/keypoints.ts";
import { type Match, matchDescriptors } from "./descriptor-matching.ts";
import { selectCoherentMatches } from "./match-verification.ts";
import { fitPairMotion } from "./pair-motion.ts";

/** Allows for the error of a guessed rotation, on top of tilt and relief. */
const SEARCH_STRAIN = 0.3;
const VERIFICATION_STRAIN = 0.2;
const MIN_HINT_MATCH_COUNT = 5;
const MIN_MATCH_COUNT = 14;
/** With this many matches, matching again at the exact rotation is not worth its time. */
const AMPLE_MATCH_COUNT = 80;

/** Matches two photos whose relative rotation is within about 15° of `guessedAngleRad`. */
export function matchPair(
  first: Keypoints,
  second: Keypoints,
  guessedAngleRad: number,
): Match[] | null {
  const candidates = matchDescriptors(first, second, guessedAngleRad);
  const hint = selectCoherentMatches(candidates, guessedAngleRad, SEARCH_STRAIN);
  if (hint.length < MIN_HINT_MATCH_COUNT) return null;

  const { angleRad } = fitPairMotion(hint);
  const isGuessClose = Math.cos(angleRad - guessedAngleRad) > Math.cos(SECTOR_ANGLE_RAD / 2);
  const refined =
    isGuessClose || hint.length >= AMPLE_MATCH_COUNT
      ? candidates
      : matchDescriptors(first, second, angleRad);
  const matches = selectCoherentMatches(refined, angleRad, VERIFICATION_STRAIN);
  return matches.length >= MIN_MATCH_COUNT ? matches : null;
}
