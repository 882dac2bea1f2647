import type { LocalPoint } from "@cropmap/geo";
import { max } from "d3-array";
import type { Keypoints } from "../features/keypoints.ts";
import { type CandidatePair, listCandidatePairs } from "./candidate-pairs.ts";
import type { Match } from "./descriptor-matching.ts";
import { DisjointSets } from "./disjoint-sets.ts";
import { matchPair } from "./match-pair.ts";
import { fitPairMotion, type PairMotion } from "./pair-motion.ts";

export interface MatchablePhoto {
  position: LocalPoint;
  keypoints: Keypoints;
  /** A guess, which only decides what is tried first. */
  yawRad: number;
  /** Length of the footprint's longer side according to the tags; 0 when they do not say. */
  footprintM: number;
}

export interface MatchedPair extends CandidatePair {
  matches: Match[];
  motion: PairMotion;
}

export interface MatchGraph {
  pairs: MatchedPair[];
  components: DisjointSets;
  /** Consistent within each component, but with an unknown offset from north. */
  yawsRad: number[];
}

/** Corrections to the guessed rotation in sixteenths of a turn, most likely first. */
const ROTATION_SEARCH_STEPS = [0, 8, 1, -1, 7, -7, 2, -2, 4, -4, 6, -6, 3, -3, 5, -5];
const ROTATION_STEP_RAD = Math.PI / 8;
/** Pairs this much longer than any matched pair are still expected to overlap. */
const REACH_MARGIN = 1.2;

function turnComponent(
  { components, yawsRad }: MatchGraph,
  member: number,
  angleRad: number,
): void {
  for (const index of yawsRad.keys()) {
    if (components.areJoined(index, member)) yawsRad[index] += angleRad;
  }
}

/** Adds `pair` to `graph` if it matches near the rotation that the graph's yaws predict. */
function tryPair(
  graph: MatchGraph,
  photos: MatchablePhoto[],
  pair: CandidatePair,
  correctionRad: number,
): boolean {
  const { first, second } = pair;
  const predictedRad = graph.yawsRad[first] - graph.yawsRad[second];
  const matches = matchPair(
    photos[first].keypoints,
    photos[second].keypoints,
    predictedRad + correctionRad,
  );
  if (!matches) return false;
  const motion = fitPairMotion(matches);
  graph.pairs.push({ ...pair, matches, motion });
  if (!graph.components.areJoined(first, second)) {
    turnComponent(graph, second, predictedRad - motion.angleRad);
    graph.components.joinSets(first, second);
  }
  return true;
}

/**
 * Matches neighboring photos without trusting their heading, height or focal length. Components
 * grow as in Kruskal's algorithm. Within one, the rotation between two photos is known, so only
 * pairs that would join two components need a search over rotations.
 */
export function buildMatchGraph(
  photos: MatchablePhoto[],
  onProgress: (fraction: number) => void,
): MatchGraph {
  const graph: MatchGraph = {
    pairs: [],
    components: new DisjointSets(photos.length),
    yawsRad: photos.map((photo) => photo.yawRad),
  };
  const candidates = listCandidatePairs(photos.map((photo) => photo.position));
  const failedAnglesByPair = new Map(candidates.map((pair) => [pair, [] as number[]]));

  function tryNewRotation(pair: CandidatePair, correctionRad: number): void {
    const angleRad = graph.yawsRad[pair.first] - graph.yawsRad[pair.second] + correctionRad;
    const failedAnglesRad = failedAnglesByPair.get(pair)!;
    const isRepeat = failedAnglesRad.some(
      (failedRad) => Math.cos(failedRad - angleRad) > Math.cos(ROTATION_STEP_RAD / 4),
    );
    if (isRepeat) return;
    if (tryPair(graph, photos, pair, correctionRad)) failedAnglesByPair.delete(pair);
    else failedAnglesRad.push(angleRad);
    onProgress(graph.pairs.length / candidates.length);
  }

  for (const step of ROTATION_SEARCH_STEPS) {
    const provenReachM = REACH_MARGIN * (max(graph.pairs, (pair) => pair.distanceM) ?? 0);
    for (const pair of failedAnglesByPair.keys()) {
      const reachM = Math.max(provenReachM, photos[pair.first].footprintM || Infinity);
      const isWorthSearching = step === 0 || pair.distanceM <= reachM;
      if (isWorthSearching && !graph.components.areJoined(pair.first, pair.second)) {
        tryNewRotation(pair, step * ROTATION_STEP_RAD);
      }
    }
  }
  for (const pair of failedAnglesByPair.keys()) {
    if (graph.components.areJoined(pair.first, pair.second)) tryNewRotation(pair, 0);
  }
  return graph;
}
