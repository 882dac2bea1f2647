import { getObservations, listTrackIndices, type Observation } from "./tracks.ts";
import { calculateReprojectionErrors, type Scene } from "./triangulation.ts";

export interface Inliers {
  /** The observations within the error limit, for each track that keeps at least two. */
  observationLists: Observation[][];
  /** East, north and up of those tracks. */
  points: Float64Array;
}

export function selectInliers(scene: Scene, maxErrorPx: number): Inliers {
  const { tracks } = scene;
  const errorsPx = calculateReprojectionErrors(scene);
  const observationLists: Observation[][] = [];
  const coordinates: number[] = [];
  for (const track of listTrackIndices(tracks)) {
    const observations = getObservations(tracks, track).filter(
      (_, index) => errorsPx[tracks.offsets[track] + index] <= maxErrorPx,
    );
    if (observations.length < 2) continue;
    observationLists.push(observations);
    coordinates.push(
      scene.points[track * 3],
      scene.points[track * 3 + 1],
      scene.points[track * 3 + 2],
    );
  }
  return { observationLists, points: Float64Array.from(coordinates) };
}
