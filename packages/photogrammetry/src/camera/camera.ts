import type { LocalPoint } from "@cropmap/geo";
import {
  calculateRadialSlope,
  distortRay,
  type ImagePoint,
  type Lens,
  undistortPixel,
} from "./lens.ts";
import type { Rotation } from "./rotation.ts";

/** East-north-up meters from an alignment's origin. Zero height is near the ground. */
export interface WorldPoint extends LocalPoint {
  upM: number;
}

export interface Camera {
  lens: Lens;
  center: WorldPoint;
  rotation: Rotation;
}

/** How far outside the frame the distortion polynomial is trusted, in half diagonals. */
const MAX_FIELD_RADIUS = 1.5;

/**
 * Returns the pixel that shows `point`, which may lie somewhat outside the frame. Returns null
 * behind the camera and far outside the frame, where distortion would fold the point back in.
 */
export function projectPoint(camera: Camera, point: WorldPoint): ImagePoint | null {
  const { lens, center, rotation } = camera;
  const east = point.eastM - center.eastM;
  const north = point.northM - center.northM;
  const up = point.upM - center.upM;
  const depth = rotation[6] * east + rotation[7] * north + rotation[8] * up;
  if (depth <= 0) return null;
  const x = (rotation[0] * east + rotation[1] * north + rotation[2] * up) / depth;
  const y = (rotation[3] * east + rotation[4] * north + rotation[5] * up) / depth;
  const r2 = x * x + y * y;
  const cornerR2 =
    (lens.widthPx * lens.widthPx + lens.heightPx * lens.heightPx) /
    (4 * lens.focalXPx * lens.focalYPx);
  const isInField = r2 <= cornerR2 * MAX_FIELD_RADIUS * MAX_FIELD_RADIUS;
  return isInField && calculateRadialSlope(lens, r2) > 0 ? distortRay(lens, x, y) : null;
}

/** The direction in which `pixel` looks, scaled to 1 m along the optical axis. */
export function calculateViewRay({ lens, rotation }: Camera, pixel: ImagePoint): WorldPoint {
  const { x, y } = undistortPixel(lens, pixel);
  return {
    eastM: rotation[0] * x + rotation[3] * y + rotation[6],
    northM: rotation[1] * x + rotation[4] * y + rotation[7],
    upM: rotation[2] * x + rotation[5] * y + rotation[8],
  };
}
