import { cumsum } from "d3-array";
import { type Observation, packTracks, type Tracks } from "../adjustment/tracks.ts";
import { DisjointSets } from "../numeric/disjoint-sets.ts";
import type { MatchedPair } from "./match-graph.ts";

/** Chains pairwise matches into tracks. A chain that visits one photo twice is dropped. */
export function buildKeypointTracks(pairs: MatchedPair[], keypointCounts: number[]): Tracks {
  const firstIds = cumsum([0, ...keypointCounts]);
  const chains = new DisjointSets(firstIds[keypointCounts.length]);
  const observationsById = new Map<number, Observation>();
  for (const { first, second, matches } of pairs) {
    for (const match of matches) {
      const firstId = firstIds[first] + match.firstIndex;
      const secondId = firstIds[second] + match.secondIndex;
      chains.joinSets(firstId, secondId);
      observationsById.set(firstId, { photoIndex: first, x: match.firstX, y: match.firstY });
      observationsById.set(secondId, { photoIndex: second, x: match.secondX, y: match.secondY });
    }
  }
  const observationLists = [
    ...Map.groupBy(observationsById.keys(), (id) => chains.findRoot(id)).values(),
  ].map((ids) => ids.map((id) => observationsById.get(id)!));
  return packTracks(observationLists.filter(hasDistinctPhotos));
}

function hasDistinctPhotos(observations: Observation[]): boolean {
  return observations.every(
    ({ photoIndex }, index) =>
      observations.findIndex((other) => other.photoIndex === photoIndex) === index,
  );
}
