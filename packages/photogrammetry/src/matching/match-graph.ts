import type { LocalPoint } from "@cropmap/geo";
import { max, range } from "d3-array";
import { SECTOR_ANGLE_RAD, SECTOR_COUNT, toSectorShift } from "../features/descriptor.ts";
import type { Keypoints } from "../features/keypoints.ts";
import { DisjointSets } from "../numeric/disjoint-sets.ts";
import { type AffineMap, calculateMapAngleRad, fitAffineMap } from "./affine-map.ts";
import { type CandidatePair, listCandidatePairs } from "./candidate-pairs.ts";
import type { Match } from "./descriptor-matching.ts";
import { matchPair } from "./match-pair.ts";

export interface MatchablePhoto {
  position: LocalPoint;
  keypoints: Keypoints;
  /** A guess, which only decides what is tried first. */
  yawRad: number;
  /** Length of the footprint's longer side according to the tags; infinite when they do not say. */
  footprintM: number;
}

export interface MatchedPair extends CandidatePair {
  matches: Match[];
  /** From the first image to the second. Its angle is the first photo's yaw minus the second's. */
  motion: AffineMap;
}

export interface MatchGraph {
  pairs: MatchedPair[];
  components: DisjointSets;
  /** Consistent within each component, but with an unknown offset from north. */
  yawsRad: number[];
}

interface SearchRound {
  /** Corrections to the guessed rotation, in descriptor sectors. */
  sectorOffsets: number[];
  scope: "nearest" | "overlapping" | "all";
}

/** The likeliest come first: a heading is mostly right, slightly off, or reversed. */
const SEARCH_ROUNDS: SearchRound[] = [
  { scope: "nearest", sectorOffsets: [0, 16, 2, -2] },
  { scope: "all", sectorOffsets: [0] },
  {
    scope: "nearest",
    sectorOffsets: [1, -1, 3, -3, 4, -4, 14, -14, 8, -8, 6, -6, 12, -12, 10, -10],
  },
  {
    scope: "overlapping",
    sectorOffsets: [16, 0, 2, -2, 14, -14, 4, -4, 8, -8, 12, -12, 6, -6, 10, -10],
  },
  { scope: "nearest", sectorOffsets: range(SECTOR_COUNT) },
  { scope: "overlapping", sectorOffsets: range(SECTOR_COUNT) },
];
/** Pairs this much longer than any matched pair are still expected to overlap. */
const OVERLAP_DISTANCE_FACTOR = 1.2;
const MAX_STATIONARY_SHIFT_PX = 4;
const MAX_STATIONARY_DISTANCE_M = 5;

/** Dirt on the lens and the drone's shadow keep their pixels while the drone moves on. */
function isCameraArtifact({ matches, distanceM }: MatchedPair): boolean {
  const stationary = matches.filter(
    (match) =>
      Math.hypot(match.secondX - match.firstX, match.secondY - match.firstY) <
      MAX_STATIONARY_SHIFT_PX,
  );
  return distanceM > MAX_STATIONARY_DISTANCE_M && stationary.length > matches.length / 2;
}

function predictAngleRad({ yawsRad }: MatchGraph, { first, second }: CandidatePair): number {
  return yawsRad[first] - yawsRad[second];
}

/** When `pair` joins two components, the second one's yaws are turned to agree with it. */
function addPair(graph: MatchGraph, pair: MatchedPair): void {
  const { components, yawsRad } = graph;
  graph.pairs.push(pair);
  if (components.areJoined(pair.first, pair.second)) return;
  const correctionRad = predictAngleRad(graph, pair) - calculateMapAngleRad(pair.motion);
  for (const index of yawsRad.keys()) {
    if (components.areJoined(index, pair.second)) yawsRad[index] += correctionRad;
  }
  components.joinSets(pair.first, pair.second);
}

function selectPairs(
  graph: MatchGraph,
  photos: MatchablePhoto[],
  pairs: CandidatePair[],
  scope: SearchRound["scope"],
): CandidatePair[] {
  if (scope === "all") return pairs;
  const overlapDistanceM =
    OVERLAP_DISTANCE_FACTOR * (max(graph.pairs, (pair) => pair.distanceM) ?? 0);
  return pairs
    .filter((pair) => pair.distanceM <= Math.max(overlapDistanceM, photos[pair.first].footprintM))
    .filter((pair) => pair.isNearest || scope === "overlapping");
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
  const triedShiftsByUnmatchedPair = new Map(candidates.map((pair) => [pair, new Set<number>()]));

  function tryNewRotation(pair: CandidatePair, sectorOffset: number): void {
    const angleRad = predictAngleRad(graph, pair) + sectorOffset * SECTOR_ANGLE_RAD;
    const triedShifts = triedShiftsByUnmatchedPair.get(pair)!;
    if (triedShifts.has(toSectorShift(angleRad))) return;
    triedShifts.add(toSectorShift(angleRad));
    const matches = matchPair(
      photos[pair.first].keypoints,
      photos[pair.second].keypoints,
      angleRad,
    );
    if (!matches) return;
    const matchedPair = { ...pair, matches, motion: fitAffineMap(matches) };
    if (isCameraArtifact(matchedPair)) return;
    triedShiftsByUnmatchedPair.delete(pair);
    addPair(graph, matchedPair);
    onProgress(graph.pairs.length / candidates.length);
  }

  const isJoined = ({ first, second }: CandidatePair): boolean =>
    graph.components.areJoined(first, second);
  for (const { scope, sectorOffsets } of SEARCH_ROUNDS) {
    const pairs = selectPairs(graph, photos, [...triedShiftsByUnmatchedPair.keys()], scope);
    for (const sectorOffset of sectorOffsets) {
      for (const pair of pairs) if (!isJoined(pair)) tryNewRotation(pair, sectorOffset);
    }
  }
  for (const pair of triedShiftsByUnmatchedPair.keys()) if (isJoined(pair)) tryNewRotation(pair, 0);
  return graph;
}
