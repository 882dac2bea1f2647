import { median } from "d3-array";
import {
  adjustBundle,
  type BundleProblem,
  triangulateProblem,
} from "../adjustment/adjust-bundle.ts";
import { createCameras } from "../adjustment/bundle.ts";
import { selectInliers } from "../adjustment/inliers.ts";
import { subsampleTracks } from "../adjustment/subsample-tracks.ts";
import {
  concatenateTracks,
  countSharedTracks,
  listTrackIndices,
  packTracks,
  selectTracks,
  type Tracks,
} from "../adjustment/tracks.ts";
import type { Scene } from "../adjustment/triangulation.ts";
import type { Camera } from "../camera/index.ts";
import { DisjointSets } from "../numeric/disjoint-sets.ts";
import { fitTerrain } from "../terrain/fit-terrain.ts";
import type { Terrain } from "../terrain/index.ts";
import { createFinalProblem } from "./final-problem.ts";
import type { AlignmentPlan, Submodel } from "./stage-artifacts.ts";

export interface FinalModel {
  /** In working pixels, for every photo of the plan. Only those in `components` are solved. */
  cameras: Camera[];
  /** Groups of photo indices that tie points connect. */
  components: number[][];
  terrain: Terrain;
  /** Tie points held out of the adjustment and the terrain fit. */
  checkScene: Scene;
}

const MAX_PATCH_ERROR_PX = 0.9;
/** Blocks can disagree by this much at their borders. */
const INITIAL_ERROR_PX = 4;
const MAX_ITERATION_COUNT = 10;
const CHECK_POINT_INTERVAL = 10;
/** In patch spacings. */
const SUBSAMPLING_CELL_SIZE = 4.5;
const TRACKS_PER_CELL = 2;
const MIN_SHARED_TRACK_COUNT = 6;
/** The cosine of 50°. A pose that tilts further comes from false matches, or sees the horizon. */
const MIN_AXIS_DESCENT = 0.64;

function splitTracks({ patchTracks, gapTracks }: Submodel): {
  modelTracks: Tracks;
  checkTracks: Tracks;
} {
  const { model = [], check = [] } = Object.groupBy(listTrackIndices(patchTracks), (track) =>
    track % CHECK_POINT_INTERVAL === 0 ? "check" : "model",
  );
  return {
    modelTracks: concatenateTracks([selectTracks(patchTracks, model), gapTracks]),
    checkTracks: selectTracks(patchTracks, check),
  };
}

function joinLinkedPhotos(components: DisjointSets, tracks: Tracks, cameras: Camera[]): void {
  const isDownward = (index: number): boolean => -cameras[index].rotation[8] > MIN_AXIS_DESCENT;
  countSharedTracks(tracks, cameras.length).forEach((counts, index) => {
    for (const [other, count] of counts) {
      if (count >= MIN_SHARED_TRACK_COUNT && isDownward(index) && isDownward(other)) {
        components.joinSets(index, other);
      }
    }
  });
}

function calculatePixelSizeM({ bundle, priors }: BundleProblem): number {
  const pixelSizesM = bundle.poses.map(
    ({ center, lensIndex }, index) =>
      (center.upM - priors.poses[index].groundUpM) / bundle.lenses[lensIndex].focalXPx,
  );
  return median(pixelSizesM) ?? 0;
}

/** Adjusts all submodels together, which leaves no step at block borders, and fits the terrain. */
export function solveFinalModel(
  plan: AlignmentPlan,
  submodels: Submodel[],
  onProgress: (fraction: number) => void,
): FinalModel {
  const parts = submodels.map(splitTracks);
  const subsampledTracks = concatenateTracks(
    parts.map((part) =>
      subsampleTracks(
        part.modelTracks,
        SUBSAMPLING_CELL_SIZE * plan.patchSpacingPx,
        TRACKS_PER_CELL,
      ),
    ),
  );
  const problem = createFinalProblem(plan, submodels, subsampledTracks);
  const bundle = adjustBundle(problem, {
    initialErrorPx: INITIAL_ERROR_PX,
    maxIterationCount: MAX_ITERATION_COUNT,
    onProgress,
  });
  const triangulateTracks = (tracks: Tracks): Scene =>
    triangulateProblem({ ...problem, bundle, tracks });

  const cameras = createCameras(bundle);
  const components = new DisjointSets(plan.photos.length);
  const points = parts.flatMap(({ modelTracks }) => {
    const inliers = selectInliers(triangulateTracks(modelTracks), MAX_PATCH_ERROR_PX);
    joinLinkedPhotos(components, packTracks(inliers.observationLists), cameras);
    return [...inliers.points];
  });
  return {
    cameras,
    components: components.listSets().filter((members) => members.length > 1),
    terrain: fitTerrain(
      new Float64Array(points),
      plan.patchSpacingPx * calculatePixelSizeM(problem),
    ),
    checkScene: triangulateTracks(concatenateTracks(parts.map((part) => part.checkTracks))),
  };
}
