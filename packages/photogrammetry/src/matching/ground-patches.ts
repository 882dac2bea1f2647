import type { LocalPoint } from "@cropmap/geo";
import {
  backProjectPixel,
  type Camera,
  type ImagePoint,
  type Lens,
  type WorldPoint,
} from "../camera/index.ts";
import type { Keypoints } from "../features/keypoints.ts";
import type { Terrain } from "../terrain/index.ts";

/** A small textured piece of ground, to be found in the photos that show it. */
export interface GroundPatch {
  /** The photo that supplies the template. */
  referenceIndex: number;
  center: WorldPoint;
  /** A tie point is searched for in every photo. Other patches only give a height, from a few. */
  isTiePoint: boolean;
  score: number;
}

export interface PatchLayout {
  cameras: Camera[];
  terrain: Terrain;
  /** Ground size of a working pixel. */
  pixelSizeM: number;
  /** In working pixels. */
  patchSpacingPx: number;
}

/** In patches, along each axis. */
const TIE_POINT_INTERVAL = 4;
const CELL_KEY_STRIDE = 2 ** 15;

/** 1 at the center of the image, 0 at its border and outside. */
export function calculateCentrality({ widthPx, heightPx }: Lens, { x, y }: ImagePoint): number {
  const horizontal = Math.max(4 * x * (widthPx - x), 0) / (widthPx * widthPx);
  return (horizontal * Math.max(4 * y * (heightPx - y), 0)) / (heightPx * heightPx);
}

export function getGroundCellKey({ eastM, northM }: LocalPoint, cellSizeM: number): number {
  return Math.floor(northM / cellSizeM) * CELL_KEY_STRIDE + Math.floor(eastM / cellSizeM);
}

/** Picks the best keypoint of each cell of a ground grid: a strong one, near its photo's center. */
export function selectGroundPatches(
  { cameras, terrain, pixelSizeM, patchSpacingPx }: PatchLayout,
  keypointsByPhoto: Keypoints[],
): GroundPatch[] {
  const cellSizeM = patchSpacingPx * pixelSizeM;
  const isTiePointCoordinate = (coordinateM: number): boolean =>
    Math.floor(coordinateM / cellSizeM) % TIE_POINT_INTERVAL === 0;
  const patchesByCell = new Map<number, GroundPatch>();
  cameras.forEach((camera, referenceIndex) => {
    const { count, positions, responses } = keypointsByPhoto[referenceIndex];
    for (let index = 0; index < count; index++) {
      const pixel = { x: positions[index * 2], y: positions[index * 2 + 1] };
      const center = backProjectPixel(camera, terrain, pixel);
      const score = Math.sqrt(responses[index]) * calculateCentrality(camera.lens, pixel);
      const cell = getGroundCellKey(center, cellSizeM);
      if (score <= (patchesByCell.get(cell)?.score ?? 0)) continue;
      const isTiePoint = isTiePointCoordinate(center.eastM) && isTiePointCoordinate(center.northM);
      patchesByCell.set(cell, { referenceIndex, center, isTiePoint, score });
    }
  });
  return [...patchesByCell.values()];
}
