import { createCamera } from "../adjustment/bundle.ts";
import { type Camera, resizeLens } from "../camera/index.ts";
import { createNeighborSearch } from "../matching/point-index.ts";
import type { AlignedPhoto } from "./alignment.ts";
import type { FinalModel } from "./final-model.ts";
import { createTaggedPose, DEFAULT_HEIGHT_M } from "./pose-priors.ts";
import type { FlightPhoto } from "./stage-artifacts.ts";
import { median } from "d3-array";
import { getTerrainHeightM } from "../terrain/index.ts";

/** Every photo's camera at full size. A photo outside the model's components is placed by its tags. */
export function placePhotos(
  photos: FlightPhoto[],
  { cameras, components, terrain }: FinalModel,
): AlignedPhoto[] {
  const matchedIndices = components.flat();
  const isMatched = new Set(matchedIndices);
  const findMatched = createNeighborSearch(matchedIndices.map((index) => photos[index].position));
  const usualHeightM = median(photos, (photo) => photo.heightM) ?? DEFAULT_HEIGHT_M;

  /** The height tag, corrected in the proportion that the nearest matched photo needed. */
  function estimateHeightM(photo: FlightPhoto): number {
    const taggedHeightM = photo.heightM ?? usualHeightM;
    const [nearest] = findMatched(photo.position, 1).map((index) => matchedIndices[index]);
    if (nearest === undefined) return taggedHeightM;
    const solvedHeightM = cameras[nearest].center.upM - getTerrainHeightM(terrain, photo.position);
    return (taggedHeightM * solvedHeightM) / (photos[nearest].heightM ?? usualHeightM);
  }

  function placeByTags(photo: FlightPhoto, index: number): Camera {
    const upM = getTerrainHeightM(terrain, photo.position) + estimateHeightM(photo);
    return createCamera(createTaggedPose(photo, photo.guessedYawDeg, upM), cameras[index].lens);
  }

  return photos.map((photo, index) => {
    const camera = isMatched.has(index) ? cameras[index] : placeByTags(photo, index);
    return {
      photoId: photo.photoId,
      camera: { ...camera, lens: resizeLens(camera.lens, photo.widthPx, photo.heightPx) },
      placement: isMatched.has(index) ? "matched" : "approximate",
      sharpness: photo.sharpness,
    };
  });
}
