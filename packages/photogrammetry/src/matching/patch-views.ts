import {
  calculateEdgeDistancePx,
  type ImagePoint,
  projectGroundPoint,
  projectPoint,
} from "../camera/index.ts";
import type { LinearMap } from "./affine-map.ts";
import { calculateCentrality, type GroundPatch, type PatchLayout } from "./ground-patches.ts";

/** Where a patch should appear in a photo. The map's input is east and north. */
export interface PatchView extends LinearMap {
  pixel: ImagePoint;
}

const IMAGE_MARGIN_PX = 10;
/** Besides the reference photo. With three views, a false match shows as a reprojection error. */
const HEIGHT_VIEW_COUNT = 2;

export function projectPatch(
  { cameras, terrain, pixelSizeM }: PatchLayout,
  { center }: GroundPatch,
  photoIndex: number,
): PatchView | null {
  const camera = cameras[photoIndex];
  const { eastM, northM } = center;
  const pixel = projectGroundPoint(camera, terrain, { eastM, northM });
  const east = projectGroundPoint(camera, terrain, { eastM: eastM + pixelSizeM, northM });
  const north = projectGroundPoint(camera, terrain, { eastM, northM: northM + pixelSizeM });
  if (!pixel || !east || !north) return null;
  return {
    xByX: east.x - pixel.x,
    xByY: north.x - pixel.x,
    yByX: east.y - pixel.y,
    yByY: north.y - pixel.y,
    pixel,
  };
}

/** The photos among `candidateIndices` to search for `patch`. */
export function selectPatchPhotos(
  { cameras }: PatchLayout,
  patch: GroundPatch,
  candidateIndices: number[],
): number[] {
  const views: { photoIndex: number; centrality: number }[] = [];
  for (const photoIndex of candidateIndices) {
    const { lens } = cameras[photoIndex];
    const pixel = projectPoint(cameras[photoIndex], patch.center);
    if (!pixel || calculateEdgeDistancePx(lens, pixel) < IMAGE_MARGIN_PX) continue;
    views.push({ photoIndex, centrality: calculateCentrality(lens, pixel) });
  }
  if (patch.isTiePoint || views.length <= HEIGHT_VIEW_COUNT)
    return views.map((view) => view.photoIndex);
  views.sort((left, right) => right.centrality - left.centrality);
  return views.slice(0, HEIGHT_VIEW_COUNT).map((view) => view.photoIndex);
}
