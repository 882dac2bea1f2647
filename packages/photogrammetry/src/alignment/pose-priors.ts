import { measureDistanceM, toRadians } from "@cropmap/geo";
import { median } from "d3-array";
import type { Pose } from "../adjustment/bundle.ts";
import type { PosePrior } from "../adjustment/priors.ts";
import { calculateYawDeg, createRotation } from "../camera/index.ts";
import { listCandidatePairs } from "../matching/candidate-pairs.ts";
import { SIGMA_PER_MEDIAN_DEVIATION } from "../numeric/statistics.ts";
import type { FlightPhoto, PlacedPhoto } from "./stage-artifacts.ts";

/** Standard deviations of the tags of a connected group of photos. */
export interface GroupUncertainty {
  gpsSigmaM: number;
  /** Of the difference between two neighboring photos. */
  altitudeSigmaM: number;
  /** These two constrain a group's yaw and height where GPS does not. */
  yawSigmaDeg: number;
  relativeHeightSigma: number;
}

/** Assumed where neither the tags nor the matches give a height. */
export const DEFAULT_HEIGHT_M = 60;

const NADIR_PITCH_DEG = -90;
const GIMBAL_TILT_SIGMA_DEG = 2;
const AIRFRAME_TILT_SIGMA_DEG = 10;
/** These two apply to a connected group as a whole, whatever its size. */
const GROUP_YAW_SIGMA_DEG = 5;
const GROUP_RELATIVE_HEIGHT_SIGMA = 0.05;
const RTK_SIGMA_M = 0.1;
const MIN_GPS_SIGMA_M = 0.3;
const MIN_ALTITUDE_SIGMA_M = 0.5;
const MIN_MEASURED_GROUP_SIZE = 10;

export function assumeUncertainty(photoCount: number): GroupUncertainty {
  return {
    gpsSigmaM: 1.5,
    altitudeSigmaM: 1,
    yawSigmaDeg: GROUP_YAW_SIGMA_DEG * Math.sqrt(photoCount),
    relativeHeightSigma: GROUP_RELATIVE_HEIGHT_SIGMA * Math.sqrt(photoCount),
  };
}

/** Variance component estimation: the tags' residuals in a solved group show their real noise. */
export function measureUncertainty(photos: FlightPhoto[], poses: Pose[]): GroupUncertainty {
  const assumed = assumeUncertainty(photos.length);
  if (photos.length < MIN_MEASURED_GROUP_SIZE) return assumed;
  const gpsResidualM = median(photos, (photo, index) =>
    measureDistanceM(photo.position, poses[index].center),
  )!;
  const offsetsM = photos.map((photo, index) => (photo.altitudeM ?? NaN) - poses[index].center.upM);
  const altitudeResidualM = median(
    listCandidatePairs(photos.map((photo) => photo.position)),
    ({ first, second }) => Math.abs(offsetsM[first] - offsetsM[second]),
  );
  return {
    ...assumed,
    gpsSigmaM: Math.max(gpsResidualM, MIN_GPS_SIGMA_M),
    altitudeSigmaM: Math.max(
      SIGMA_PER_MEDIAN_DEVIATION * (altitudeResidualM ?? 0),
      MIN_ALTITUDE_SIGMA_M,
    ),
  };
}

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

/** Position and tilt come from the tags; yaw and height, whose tags are often wrong, from `pose`. */
export function createPosePrior(
  photo: FlightPhoto,
  { pose, groundUpM }: PlacedPhoto,
  { gpsSigmaM, altitudeSigmaM, yawSigmaDeg, relativeHeightSigma }: GroupUncertainty,
): PosePrior {
  const { center, rotation } = createTaggedPose(
    photo,
    calculateYawDeg(pose.rotation),
    pose.center.upM,
  );
  return {
    center,
    horizontalSigmaM: photo.hasRtkFix ? RTK_SIGMA_M : gpsSigmaM,
    verticalSigmaM: relativeHeightSigma * (center.upM - groundUpM),
    rotation,
    tiltSigmaRad: toRadians(
      photo.gimbalPitchDeg === null ? AIRFRAME_TILT_SIGMA_DEG : GIMBAL_TILT_SIGMA_DEG,
    ),
    yawSigmaRad: toRadians(yawSigmaDeg),
    groundUpM,
    altitudeM: photo.altitudeM,
    altitudeSigmaM,
  };
}
