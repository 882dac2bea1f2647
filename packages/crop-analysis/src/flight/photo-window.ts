import type { LocalPoint } from "@cropmap/geo";
import {
  backProjectPixel,
  calculateGsdM,
  type ImagePoint,
  projectGroundPoint,
} from "@cropmap/photogrammetry/camera";
import type { ReadPhoto } from "@cropmap/photogrammetry/store";
import type { Terrain } from "@cropmap/photogrammetry/terrain";
import { clamp } from "es-toolkit/math";
import type { ScaledImage } from "../detection/calibration.ts";
import { decodeRgbImage } from "../vegetation/rgb-image.ts";
import type { PhotoTask } from "./crop-flight.ts";
import { listVertices } from "./region.ts";

/** Rows and plants at the edge of a photo's ground are found with this much around them. */
const CONTEXT_MARGIN_CM = 100;

/** The part of a photo that shows its assigned ground. */
export interface PhotoWindow extends ScaledImage {
  toGround: (pixel: ImagePoint) => LocalPoint;
  toPixel: (point: LocalPoint) => ImagePoint;
}

export function calculateGsdCm({ camera }: PhotoTask, terrain: Terrain): number {
  return 100 * calculateGsdM(camera, terrain);
}

function requirePixel(
  { photoId, camera }: PhotoTask,
  terrain: Terrain,
  { eastM, northM }: LocalPoint,
): ImagePoint {
  const pixel = projectGroundPoint(camera, terrain, { eastM, northM });
  if (!pixel) throw new Error(`eastM=${eastM}, northM=${northM} is outside photoId=${photoId}`);
  return pixel;
}

function getPixelRange(
  coordinates: number[],
  marginPx: number,
  sizePx: number,
): [start: number, end: number] {
  const start = clamp(Math.floor(Math.min(...coordinates) - marginPx), 0, sizePx - 1);
  return [start, clamp(Math.ceil(Math.max(...coordinates) + marginPx), start + 1, sizePx)];
}

export async function readPhotoWindow(
  task: PhotoTask,
  terrain: Terrain,
  readPhoto: ReadPhoto,
): Promise<PhotoWindow> {
  const { camera } = task;
  const gsdCm = calculateGsdCm(task, terrain);
  const marginPx = CONTEXT_MARGIN_CM / gsdCm;
  const outline = listVertices(task.ground).map((point) => requirePixel(task, terrain, point));
  const [left, right] = getPixelRange(
    outline.map(({ x }) => x),
    marginPx,
    camera.lens.widthPx,
  );
  const [top, bottom] = getPixelRange(
    outline.map(({ y }) => y),
    marginPx,
    camera.lens.heightPx,
  );
  const region = { left, top, width: right - left, height: bottom - top };
  return {
    image: await decodeRgbImage(await readPhoto(task.photoId), region),
    gsdCm,
    toGround: ({ x, y }) => backProjectPixel(camera, terrain, { x: x + left, y: y + top }),
    toPixel: (point) => {
      const { x, y } = requirePixel(task, terrain, point);
      return { x: x - left, y: y - top };
    },
  };
}
