import { measureDistanceM } from "@cropmap/geo";
import { getObservations, listTrackIndices, type Observation } from "./tracks.ts";
import { calculateReprojectionErrors, type Scene } from "./triangulation.ts";

export interface Inliers {
  /** The observations within the error limit, for each track that keeps at least two. */
  observationLists: Observation[][];
  /** East, north and up of those among them whose height is well determined. */
  points: Float64Array;
}

/** Photos from a hovering drone match well, but do not constrain height. */
const MIN_BASELINE_PER_HEIGHT = 0.04;

function hasBaseline({ cameras }: Scene, observations: Observation[], upM: number): boolean {
  const { center } = cameras[observations[0].photoIndex];
  const minBaselineM = MIN_BASELINE_PER_HEIGHT * (center.upM - upM);
  return observations.some(
    ({ photoIndex }) => measureDistanceM(center, cameras[photoIndex].center) > minBaselineM,
  );
}

export function selectInliers(scene: Scene, maxErrorPx: number): Inliers {
  const { tracks, points } = scene;
  const errorsPx = calculateReprojectionErrors(scene);
  const observationLists: Observation[][] = [];
  const coordinates: number[] = [];
  listTrackIndices(tracks).forEach((track) => {
    const observations = getObservations(tracks, track).filter(
      (_, index) => errorsPx[tracks.offsets[track] + index] <= maxErrorPx,
    );
    if (observations.length < 2) return;
    observationLists.push(observations);
    const upM = points[track * 3 + 2];
    if (hasBaseline(scene, observations, upM))
      coordinates.push(points[track * 3], points[track * 3 + 1], upM);
  });
  return { observationLists, points: new Float64Array(coordinates) };
}
