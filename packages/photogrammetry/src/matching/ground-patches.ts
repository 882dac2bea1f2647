import { backProjectPixel, type Camera, projectPoint, type WorldPoint } from "../camera/index.ts";
import type { Keypoints } from "../features/keypoints.ts";
import { getTerrainHeightM, type Terrain } from "../terrain/index.ts";
import type { PatchFrame } from "./patch-matching.ts";

/** A small textured piece of ground, to be found in every photo that shows it. */
export interface GroundPatch {
  /** The photo that supplies the template. */
  referenceIndex: number;
  center: WorldPoint;
  /** One sample step east and north of `center`, on the terrain. */
  eastNeighbor: WorldPoint;
  northNeighbor: WorldPoint;
}

export interface PatchLayout {
  cameras: Camera[];
  terrain: Terrain;
  /** Ground size of a working pixel. */
  pixelSizeM: number;
}

interface PatchCandidate {
  referenceIndex: number;
  center: WorldPoint;
  score: number;
}

export const PATCH_SPACING_PX = 30;
const CELL_KEY_STRIDE = 2 ** 15;
/** Half the diagonal of a patch. */
const IMAGE_MARGIN_PX = 11;

function createGroundPatch(
  { referenceIndex, center }: PatchCandidate,
  { terrain, pixelSizeM }: PatchLayout,
): GroundPatch {
  const toGround = (eastM: number, northM: number): WorldPoint => ({
    eastM,
    northM,
    upM: getTerrainHeightM(terrain, { eastM, northM }),
  });
  return {
    referenceIndex,
    center: toGround(center.eastM, center.northM),
    eastNeighbor: toGround(center.eastM + pixelSizeM, center.northM),
    northNeighbor: toGround(center.eastM, center.northM + pixelSizeM),
  };
}

/** Picks the best keypoint of each cell of a ground grid: a strong one, near its photo's center. */
export function selectGroundPatches(
  layout: PatchLayout,
  keypointsByPhoto: Keypoints[],
): GroundPatch[] {
  const cellSizeM = PATCH_SPACING_PX * layout.pixelSizeM;
  const candidatesByCell = new Map<number, PatchCandidate>();
  layout.cameras.forEach((camera, referenceIndex) => {
    const { count, positions, responses } = keypointsByPhoto[referenceIndex];
    for (let index = 0; index < count; index++) {
      const pixel = { x: positions[index * 2], y: positions[index * 2 + 1] };
      const center = backProjectPixel(camera, layout.terrain, pixel);
      const x = pixel.x / camera.lens.widthPx;
      const y = pixel.y / camera.lens.heightPx;
      const score = responses[index] * x * (1 - x) * y * (1 - y);
      const cell =
        Math.floor(center.northM / cellSizeM) * CELL_KEY_STRIDE +
        Math.floor(center.eastM / cellSizeM);
      if (score > (candidatesByCell.get(cell)?.score ?? 0))
        candidatesByCell.set(cell, { referenceIndex, center, score });
    }
  });
  return [...candidatesByCell.values()].map((candidate) => createGroundPatch(candidate, layout));
}

/** Returns null unless the whole patch is inside the photo. */
export function projectPatch(camera: Camera, patch: GroundPatch): PatchFrame | null {
  const center = projectPoint(camera, patch.center);
  if (!center) return null;
  const { widthPx, heightPx } = camera.lens;
  if (Math.min(center.x, center.y, widthPx - center.x, heightPx - center.y) < IMAGE_MARGIN_PX)
    return null;
  const east = projectPoint(camera, patch.eastNeighbor);
  const north = projectPoint(camera, patch.northNeighbor);
  if (!east || !north) return null;
  return {
    center,
    columnStep: { x: east.x - center.x, y: east.y - center.y },
    rowStep: { x: north.x - center.x, y: north.y - center.y },
  };
}
