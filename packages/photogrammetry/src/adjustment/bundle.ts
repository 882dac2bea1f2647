import {
  type Camera,
  createAxisAngleRotation,
  type Lens,
  multiplyRotations,
  type Rotation,
  type WorldPoint,
} from "../camera/index.ts";

/** What is solved for each photo. */
export interface Pose {
  lensIndex: number;
  center: WorldPoint;
  rotation: Rotation;
  /** Relative change of the vertical focal length. With `shear`, it models a rolling shutter. */
  stretch: number;
  shear: number;
}

/** The unknowns of an adjustment. Lenses are in working pixels. */
export interface Bundle {
  poses: Pose[];
  lenses: Lens[];
}

/** A pose and a lens each have this many parameters. Lens blocks follow the pose blocks. */
export const BLOCK_SIZE = 8;

/** Offsets in a pose's block. `rotation` is an axis-angle in camera coordinates. */
export const POSE_PARAMETER = { rotation: 0, center: 3, stretch: 6, shear: 7 } as const;

/** The order of a lens's block. `focalYPx` follows `focalXPx` in proportion. */
export const LENS_PARAMETERS = [
  "focalXPx",
  "principalXPx",
  "principalYPx",
  "k1",
  "k2",
  "k3",
  "p1",
  "p2",
] as const;

export function createCamera({ center, rotation, stretch, shear }: Pose, lens: Lens): Camera {
  // Listing every property gives all cameras one hidden class, which the inner loops depend on.
  const { widthPx, heightPx, focalXPx, principalXPx, principalYPx, k1, k2, k3, p1, p2 } = lens;
  const focalYPx = lens.focalYPx * (1 + stretch);
  const skewPx = focalXPx * shear;
  return {
    lens: {
      widthPx,
      heightPx,
      focalXPx,
      focalYPx,
      skewPx,
      principalXPx,
      principalYPx,
      k1,
      k2,
      k3,
      p1,
      p2,
    },
    center: { eastM: center.eastM, northM: center.northM, upM: center.upM },
    rotation,
  };
}

export function createCameras({ poses, lenses }: Bundle): Camera[] {
  return poses.map((pose) => createCamera(pose, lenses[pose.lensIndex]));
}

function updatePose(pose: Pose, step: Float64Array): Pose {
  const [angleX, angleY, angleZ, eastM, northM, upM, stretch, shear] = step;
  return {
    lensIndex: pose.lensIndex,
    center: {
      eastM: pose.center.eastM + eastM,
      northM: pose.center.northM + northM,
      upM: pose.center.upM + upM,
    },
    rotation: multiplyRotations(createAxisAngleRotation(angleX, angleY, angleZ), pose.rotation),
    stretch: pose.stretch + stretch,
    shear: pose.shear + shear,
  };
}

function updateLens(lens: Lens, step: Float64Array): Lens {
  const updated = { ...lens };
  LENS_PARAMETERS.forEach((name, index) => (updated[name] += step[index]));
  updated.focalYPx *= updated.focalXPx / lens.focalXPx;
  return updated;
}

export function updateBundle({ poses, lenses }: Bundle, step: Float64Array): Bundle {
  const getBlock = (index: number): Float64Array =>
    step.subarray(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE);
  return {
    poses: poses.map((pose, index) => updatePose(pose, getBlock(index))),
    lenses: lenses.map((lens, index) => updateLens(lens, getBlock(poses.length + index))),
  };
}
