import {
  countObservations,
  getObservation,
  listTrackIndices,
  type Observation,
  packTracks,
  type Tracks,
} from "../adjustment/tracks.ts";
import { backProjectPixel } from "../camera/index.ts";
import { getGroundCellKey, type PatchLayout } from "../matching/ground-patches.ts";

const GAP_SIZE_PX = 36;
const MIN_PATCHES_PER_PHOTO = 30;

/**
 * Selects the keypoint tracks that replace patches where those fail, as on treetops and on
 * leaves in the wind. They are less precise, but keep such photos connected.
 */
export function selectGapTracks(
  layout: PatchLayout,
  keypointTracks: Observation[][],
  patchTracks: Tracks,
): Tracks {
  const { cameras, terrain, pixelSizeM } = layout;
  const getCell = (observation: Observation): number =>
    getGroundCellKey(
      backProjectPixel(cameras[observation.photoIndex], terrain, observation),
      GAP_SIZE_PX * pixelSizeM,
    );
  const coveredCells = new Set(
    listTrackIndices(patchTracks).map((track) =>
      getCell(getObservation(patchTracks, patchTracks.offsets[track])),
    ),
  );
  const patchCounts = countObservations(patchTracks, cameras.length);
  return packTracks(
    keypointTracks.filter(
      (observations) =>
        !coveredCells.has(getCell(observations[0])) ||
        observations.some(({ photoIndex }) => patchCounts[photoIndex] < MIN_PATCHES_PER_PHOTO),
    ),
  );
}
