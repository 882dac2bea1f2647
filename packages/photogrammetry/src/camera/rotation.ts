import { toDegrees, toRadians } from "@cropmap/geo";

/**
 * Row-major 3 × 3 matrix from east-north-up to camera coordinates. Its rows are the directions of
 * the image's x axis, the image's y axis and the optical axis.
 */
export type Rotation = number[];

/** `yawDeg` is the bearing of the image's top edge; a `pitchDeg` of -90 looks straight down. */
export function createRotation(yawDeg: number, pitchDeg: number): Rotation {
  const sinYaw = Math.sin(toRadians(yawDeg));
  const cosYaw = Math.cos(toRadians(yawDeg));
  const sinPitch = Math.sin(toRadians(pitchDeg));
  const cosPitch = Math.cos(toRadians(pitchDeg));
  const right = [cosYaw, -sinYaw, 0];
  const down = [sinYaw * sinPitch, cosYaw * sinPitch, -cosPitch];
  const forward = [sinYaw * cosPitch, cosYaw * cosPitch, sinPitch];
  return [...right, ...down, ...forward];
}

/** The bearing of the image's top edge. */
export function calculateYawDeg(rotation: Rotation): number {
  return toDegrees(Math.atan2(-rotation[1], rotation[0]));
}

/** Rodrigues' formula. The length of (`x`, `y`, `z`) is the angle in radians. */
export function createAxisAngleRotation(x: number, y: number, z: number): Rotation {
  const angle = Math.max(Math.hypot(x, y, z), Number.EPSILON);
  const cos = Math.cos(angle);
  const cross = Math.sin(angle) / angle;
  const outer = (1 - cos) / (angle * angle);
  return [
    [cos + outer * x * x, outer * x * y - cross * z, outer * x * z + cross * y],
    [outer * x * y + cross * z, cos + outer * y * y, outer * y * z - cross * x],
    [outer * x * z - cross * y, outer * y * z + cross * x, cos + outer * z * z],
  ].flat();
}

export function multiplyRotations(left: Rotation, right: Rotation): Rotation {
  return left.map((_, index) => {
    const column = index % 3;
    const row = index - column;
    return (
      left[row] * right[column] +
      left[row + 1] * right[column + 3] +
      left[row + 2] * right[column + 6]
    );
  });
}

export function invertRotation(rotation: Rotation): Rotation {
  return rotation.map((_, index) => rotation[(index % 3) * 3 + Math.floor(index / 3)]);
}
