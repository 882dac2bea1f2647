import type { Landscape } from "../landscape/landscape.ts";
import { type Camera, getFocalLengthPx } from "./cameras.ts";
import type { CameraPose } from "./capture.ts";
import { createRayCaster } from "./ray-casting.ts";
import { TILE_SIZE } from "./texture-cache.ts";

/** Texture coordinates of every `MESH_STEP_PX`-th pixel, relative to the first tile in view. */
export interface ViewMesh {
  texelSizeM: number;
  columnCount: number;
  u: Float64Array;
  v: Float64Array;
  firstTileColumn: number;
  firstTileRow: number;
  tileColumnCount: number;
  tileRowCount: number;
}

export const MESH_STEP_PX = 16;
export const MIN_CAMERA_HEIGHT_M = 1;
const MAX_TILT_DEG = 25;
const TEXTURE_LEVELS_PER_OCTAVE = 2;

export function createViewMesh(landscape: Landscape, camera: Camera, pose: CameraPose): ViewMesh {
  const heightM = pose.elevationM - landscape.getElevationM(pose.position);
  if (!(heightM >= MIN_CAMERA_HEIGHT_M)) {
    throw new RangeError(
      `The camera is ${heightM.toFixed(1)} m above the terrain; expected at least ${MIN_CAMERA_HEIGHT_M} m`,
    );
  }
  const tiltDeg = Math.hypot(pose.forwardTiltDeg, pose.rightTiltDeg);
  if (tiltDeg > MAX_TILT_DEG) {
    throw new RangeError(
      `The camera is tilted by ${tiltDeg.toFixed(1)}°; expected at most ${MAX_TILT_DEG}°`,
    );
  }

  // Texel sizes are quantized so that photos from similar heights share tiles.
  const level = Math.round(
    TEXTURE_LEVELS_PER_OCTAVE * Math.log2(heightM / getFocalLengthPx(camera)),
  );
  const texelSizeM = 2 ** (level / TEXTURE_LEVELS_PER_OCTAVE);
  const castRay = createRayCaster(landscape, camera, pose);
  const columnCount = Math.ceil(camera.widthPx / MESH_STEP_PX) + 1;
  const rowCount = Math.ceil(camera.heightPx / MESH_STEP_PX) + 1;
  const u = new Float64Array(columnCount * rowCount);
  const v = new Float64Array(columnCount * rowCount);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const { x, y } = castRay({ x: column * MESH_STEP_PX + 0.5, y: row * MESH_STEP_PX + 0.5 });
      u[row * columnCount + column] = x / texelSizeM;
      v[row * columnCount + column] = y / texelSizeM;
    }
  }
  const [firstTileColumn, tileColumnCount] = rebaseCoordinates(u);
  const [firstTileRow, tileRowCount] = rebaseCoordinates(v);
  return {
    texelSizeM,
    columnCount,
    u,
    v,
    firstTileColumn,
    firstTileRow,
    tileColumnCount,
    tileRowCount,
  };
}

/** Subtracts the origin of the first tile, in place. A texel of margin absorbs rounding. */
function rebaseCoordinates(coordinates: Float64Array): [firstTile: number, tileCount: number] {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < coordinates.length; index++) {
    min = Math.min(min, coordinates[index]);
    max = Math.max(max, coordinates[index]);
  }
  const firstTile = Math.floor((min - 1) / TILE_SIZE);
  for (let index = 0; index < coordinates.length; index++)
    coordinates[index] -= firstTile * TILE_SIZE;
  return [firstTile, Math.ceil((max + 1) / TILE_SIZE) - firstTile];
}
