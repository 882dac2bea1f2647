import { toRadians } from "@cropmap/geo";
import type { Pose } from "../adjustment/bundle.ts";
import type { PosePrior } from "../adjustment/priors.ts";
import { calculateYawDeg, createRotation } from "../camera/index.ts";
import type { FlightPhoto, PlacedPhoto } from "./stage-artifacts.ts";

/** Assumed where neither the tags nor the matches give a height. */
export const DEFAULT_HEIGHT_M = 60;

const NADIR_PITCH_DEG = -90;
const GPS_SIGMA_M = 1.5;
const RTK_SIGMA_M = 0.1;
const GIMBAL_TILT_SIGMA_DEG = 3;
const AIRFRAME_TILT_SIGMA_DEG = 10;
/** These two apply to a connected group as a whole, and decide only what GPS leaves open. */
const GROUP_YAW_SIGMA_DEG = 5;
const GROUP_RELATIVE_HEIGHT_SIGMA = 0.05;

/** The pose at a photo's GPS position and gimbal pitch. */
export function createTaggedPose(photo: FlightPhoto, yawDeg: number, upM: number): Pose {
  return {
    lensIndex: photo.lensIndex,
    center: { eastM: photo.position.eastM, northM: photo.position.northM, upM },
    rotation: createRotation(yawDeg, photo.gimbalPitchDeg ?? NADIR_PITCH_DEG),
    stretch: 0,
    shear: 0,
  };
}

/** Position and tilt come from the tags; yaw and height, whose tags are often wrong, from `placed`. */
export function createPosePrior(
  photo: FlightPhoto,
  { pose, groundUpM }: PlacedPhoto,
  groupSize: number,
): PosePrior {
  const yawDeg = calculateYawDeg(pose.rotation);
  const { center, rotation } = createTaggedPose(photo, yawDeg, pose.center.upM);
  return {
    center,
    horizontalSigmaM: photo.hasRtkFix ? RTK_SIGMA_M : GPS_SIGMA_M,
    verticalSigmaM: GROUP_RELATIVE_HEIGHT_SIGMA * (center.upM - groundUpM) * Math.sqrt(groupSize),
    rotation,
    tiltSigmaRad: toRadians(
      photo.gimbalPitchDeg === null ? AIRFRAME_TILT_SIGMA_DEG : GIMBAL_TILT_SIGMA_DEG,
    ),
    yawSigmaRad: toRadians(GROUP_YAW_SIGMA_DEG) * Math.sqrt(groupSize),
    groundUpM,
    altitudeM: photo.altitudeM,
  };
}
