import { median } from "d3-array";
import { createCamera } from "../adjustment/bundle.ts";
import {
  calculateFlyingHeightM,
  calculateYawDeg,
  type Camera,
  resizeLens,
} from "../camera/index.ts";
import { createNeighborSearch } from "../matching/neighbor-search.ts";
import { getTerrainHeightM } from "../terrain/index.ts";
import type { AlignedPhoto } from "./alignment.ts";
import type { FinalModel } from "./final-model.ts";
import { createTaggedPose, DEFAULT_HEIGHT_M } from "./pose-priors.ts";
import type { FlightPhoto } from "./stage-artifacts.ts";

/** A height tag above this multiple of the flight's median is a sensor fault. */
const MAX_RELATIVE_HEIGHT = 3;
/** In flying heights. The tag errors of photos further apart are uncorrelated. */
const MAX_RELATIVE_CORRECTION_DISTANCE = 5;

/** Every photo's camera at full size. A photo outside `components` takes its pose from its tags. */
export function createAlignedPhotos(
  photos: FlightPhoto[],
  { cameras, components, terrain }: FinalModel,
): AlignedPhoto[] {
  const matchedIndices = components.flat();
  const matchedSet = new Set(matchedIndices);
  const findMatched = createNeighborSearch(matchedIndices.map((index) => photos[index].position));
  const medianHeightM = median(photos, (photo) => photo.heightM) ?? DEFAULT_HEIGHT_M;
  const getTaggedHeightM = ({ heightM }: FlightPhoto): number =>
    heightM !== null && heightM < MAX_RELATIVE_HEIGHT * medianHeightM ? heightM : medianHeightM;

  /** The tags are assumed to have the same errors as those of the nearest matched photo. */
  function estimateTagErrors(photo: FlightPhoto): { heightFactor: number; yawOffsetDeg: number } {
    const maxDistanceM = MAX_RELATIVE_CORRECTION_DISTANCE * (photo.heightM ?? Infinity);
    const [nearest] = findMatched(photo.position, 1, maxDistanceM).map(
      (index) => matchedIndices[index],
    );
    if (nearest === undefined) return { heightFactor: 1, yawOffsetDeg: 0 };
    const camera = cameras[nearest];
    return {
      heightFactor: calculateFlyingHeightM(camera, terrain) / getTaggedHeightM(photos[nearest]),
      yawOffsetDeg: calculateYawDeg(camera.rotation) - photos[nearest].guessedYawDeg,
    };
  }

  function createCameraFromTags(photo: FlightPhoto, index: number): Camera {
    const { heightFactor, yawOffsetDeg } = estimateTagErrors(photo);
    const upM = getTerrainHeightM(terrain, photo.position) + heightFactor * getTaggedHeightM(photo);
    return createCamera(
      createTaggedPose(photo, photo.guessedYawDeg + yawOffsetDeg, upM),
      cameras[index].lens,
    );
  }

  return photos.map((photo, index) => {
    const camera = matchedSet.has(index) ? cameras[index] : createCameraFromTags(photo, index);
    return {
      photoId: photo.photoId,
      camera: { ...camera, lens: resizeLens(camera.lens, photo.widthPx, photo.heightPx) },
      placement: matchedSet.has(index) ? "matched" : "approximate",
      sharpness: photo.sharpness,
    };
  });
}
