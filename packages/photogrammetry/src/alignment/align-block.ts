import { toRadians } from "@cropmap/geo";
import { cumsum } from "d3-array";
import { renumberPhotos } from "../adjustment/tracks.ts";
import { keypointsArtifact, workingImageArtifact } from "../features/photo-artifacts.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { selectGroundPatches } from "../matching/ground-patches.ts";
import { buildKeypointTracks } from "../matching/keypoint-tracks.ts";
import { buildMatchGraph, type MatchablePhoto, type MatchGraph } from "../matching/match-graph.ts";
import { trackPatches } from "../matching/patch-tracks.ts";
import type { ArtifactStore } from "../store/index.ts";
import { getTerrainHeightM } from "../terrain/index.ts";
import { solveCoarseModel } from "./coarse-model.ts";
import { selectGapTracks } from "./gap-tracks.ts";
import type { MatchedGroup } from "./initial-poses.ts";
import { type ProgressListener, sliceProgress } from "./progress.ts";
import {
  type AlignmentPlan,
  FLIGHT_ID,
  type FlightPhoto,
  planArtifact,
  type Submodel,
  submodelsArtifact,
} from "./stage-artifacts.ts";

export interface BlockAlignmentInput {
  blockIndex: number;
  store: ArtifactStore;
  onProgress?: ProgressListener;
}

interface BlockPhoto extends FlightPhoto, MatchablePhoto {
  planIndex: number;
  isCore: boolean;
}

interface BlockGroup extends MatchedGroup {
  photos: BlockPhoto[];
  patchSpacingPx: number;
}

/** Measured shares of the time of a block, and of a group. */
const KEYPOINT_MATCHING_SHARE = 0.25;
const COARSE_ADJUSTMENT_SHARE = 0.3;

async function loadBlockPhotos(
  store: ArtifactStore,
  plan: AlignmentPlan,
  blockIndex: number,
): Promise<BlockPhoto[]> {
  const block = plan.blocks[blockIndex];
  if (!block) {
    throw new RangeError(`blockIndex=${blockIndex} is outside blockCount=${plan.blocks.length}`);
  }
  const coreIndices = new Set(block.coreIndices);
  return Array.fromAsync(block.photoIndices, async (planIndex) => {
    const photo = plan.photos[planIndex];
    return {
      ...photo,
      planIndex,
      isCore: coreIndices.has(planIndex),
      keypoints: await keypointsArtifact.read(store, photo.photoId),
      yawRad: toRadians(photo.guessedYawDeg),
      footprintM:
        ((photo.heightM ?? Infinity) * WORKING_LONG_SIDE_PX) /
        plan.lenses[photo.lensIndex].focalXPx,
    };
  });
}

function listGroups(graph: MatchGraph, photos: BlockPhoto[], plan: AlignmentPlan): BlockGroup[] {
  return graph.components
    .listSets()
    .filter((members) => members.length > 1 && members.some((index) => photos[index].isCore))
    .map((members) => ({
      photos: members.map((index) => photos[index]),
      lenses: plan.lenses,
      patchSpacingPx: plan.patchSpacingPx,
      yawsRad: members.map((index) => graph.yawsRad[index]),
      pairs: graph.pairs
        .filter((pair) => members.includes(pair.first))
        .map((pair) => ({
          ...pair,
          first: members.indexOf(pair.first),
          second: members.indexOf(pair.second),
        })),
    }));
}

async function solveGroup(
  group: BlockGroup,
  store: ArtifactStore,
  onProgress: ProgressListener,
): Promise<Submodel> {
  const { photos } = group;
  const keypointTracks = buildKeypointTracks(
    group.pairs,
    photos.map((photo) => photo.keypoints.count),
  );
  const model = solveCoarseModel(
    group,
    keypointTracks,
    sliceProgress(onProgress, 0, COARSE_ADJUSTMENT_SHARE),
  );
  const layout = { ...model, patchSpacingPx: group.patchSpacingPx };
  // Ground that a photo outside the core shows best is left to that photo's block.
  const patches = selectGroundPatches(
    layout,
    photos.map((photo) => photo.keypoints),
  ).filter((patch) => photos[patch.referenceIndex].isCore);
  const patchTracks = await trackPatches({
    ...layout,
    patches,
    readImage: (index) => workingImageArtifact.read(store, photos[index].photoId),
    onProgress: sliceProgress(onProgress, COARSE_ADJUSTMENT_SHARE, 1),
  });
  const coreTracks = model.inlierTracks.filter((observations) =>
    observations.some(({ photoIndex }) => photos[photoIndex].isCore),
  );
  const photoIndices = photos.map((photo) => photo.planIndex);
  return {
    photoIndices,
    placedPhotos: model.bundle.poses.map((pose) => ({
      pose,
      groundUpM: getTerrainHeightM(model.terrain, pose.center),
    })),
    lenses: model.bundle.lenses,
    patchTracks: renumberPhotos(patchTracks, photoIndices),
    gapTracks: renumberPhotos(selectGapTracks(layout, coreTracks, patchTracks), photoIndices),
  };
}

/** Matches one block's photos, solves them coarsely and measures precise tie points. */
export async function alignBlock({
  blockIndex,
  store,
  onProgress,
}: BlockAlignmentInput): Promise<void> {
  const plan = await planArtifact.read(store, FLIGHT_ID);
  const photos = await loadBlockPhotos(store, plan, blockIndex);
  const graph = buildMatchGraph(photos, sliceProgress(onProgress, 0, KEYPOINT_MATCHING_SHARE));
  const groups = listGroups(graph, photos, plan);

  const onGroupsProgress = sliceProgress(onProgress, KEYPOINT_MATCHING_SHARE, 1);
  const fractions = cumsum([0, ...groups.map((group) => group.photos.length / photos.length)]);
  const submodels = await Array.fromAsync(groups, (group, index) =>
    solveGroup(
      group,
      store,
      sliceProgress(onGroupsProgress, fractions[index], fractions[index + 1]),
    ),
  );
  await submodelsArtifact.write(store, blockIndex, submodels);
  onProgress?.(1);
}
