import { median } from "d3-array";
import {
  adjustBundle,
  type BundleProblem,
  triangulateProblem,
} from "../adjustment/adjust-bundle.ts";
import { type Bundle, createCameras } from "../adjustment/bundle.ts";
import { selectInliers } from "../adjustment/inliers.ts";
import { subsampleTracks } from "../adjustment/subsample-tracks.ts";
import type { Observation, Tracks } from "../adjustment/tracks.ts";
import { calculateGsdM } from "../camera/index.ts";
import type { PatchLayout } from "../matching/ground-patches.ts";
import { fitTerrain } from "../terrain/fit-terrain.ts";
import { estimateInitialPoses, type MatchedGroup } from "./initial-poses.ts";
import { createPosePrior } from "./pose-priors.ts";

/** Accurate to 1 or 2 working pixels, which is enough to predict where a ground patch appears. */
export interface CoarseModel extends Omit<PatchLayout, "patchSpacingPx"> {
  bundle: Bundle;
  /** The keypoint tracks that agree with `bundle`. */
  inlierTracks: Observation[][];
}

const KEYPOINT_SIGMA_PX = 0.5;
const MAX_KEYPOINT_ERROR_PX = 1.5;
/** GPS error and unknown tilt displace points by this much at first. */
const INITIAL_ERROR_PX = 40;
const MAX_ITERATION_COUNT = 25;
/** A small group converges slowly, and its iterations cost little. */
const PHOTO_ITERATION_BUDGET = 300;
const SUBSAMPLING_CELL_SIZE_PX = 80;
const TERRAIN_CELL_SIZE_PX = 40;

export function solveCoarseModel(
  group: MatchedGroup,
  tracks: Tracks,
  onProgress: (fraction: number) => void,
): CoarseModel {
  const { photos, lenses } = group;
  const { poses, uncertainty } = estimateInitialPoses(group);
  const posePriors = poses.map((pose, index) =>
    createPosePrior(photos[index], { pose, groundUpM: 0 }, uncertainty),
  );
  const problem: BundleProblem = {
    bundle: { poses, lenses },
    priors: { poses: posePriors, lenses },
    tracks: subsampleTracks(tracks, SUBSAMPLING_CELL_SIZE_PX, 1),
    pixelSigma: KEYPOINT_SIGMA_PX,
  };
  const bundle = adjustBundle(problem, {
    initialErrorPx: INITIAL_ERROR_PX,
    maxIterationCount: Math.max(MAX_ITERATION_COUNT, PHOTO_ITERATION_BUDGET / photos.length),
    onProgress,
  });

  const { points, observationLists } = selectInliers(
    triangulateProblem({ ...problem, bundle, tracks }),
    MAX_KEYPOINT_ERROR_PX,
  );
  const initialPixelSizeM = poses[0].center.upM / lenses[poses[0].lensIndex].focalXPx;
  const terrain = fitTerrain(points, TERRAIN_CELL_SIZE_PX * initialPixelSizeM);
  const cameras = createCameras(bundle);
  return {
    bundle,
    inlierTracks: observationLists,
    cameras,
    terrain,
    pixelSizeM: median(cameras, (camera) => calculateGsdM(camera, terrain))!,
  };
}
