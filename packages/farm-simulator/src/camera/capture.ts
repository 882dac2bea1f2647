import { createLocalProjection, type LatLng } from "@cropmap/geo";
import { hashIntegers, sampleNoise1d, sampleNormal } from "../landscape/random.ts";

export interface CameraPose {
  position: LatLng;
  elevationM: number;
  /** Bearing of the top of the image. */
  yawDeg: number;
  /** Tilt of the optical axis from nadir toward the top of the image. */
  forwardTiltDeg: number;
  /** Tilt of the optical axis from nadir toward the right of the image. */
  rightTiltDeg: number;
}

/** What the aircraft measured, and writes into its files. */
interface CaptureTags {
  position: LatLng;
  relativeAltitudeM: number;
  absoluteAltitudeM: number;
  flightYawDeg: number;
  gimbalYawDeg: number;
  gimbalPitchDeg: number;
  gimbalRollDeg: number;
}

/** One release of the shutter. */
export interface Capture {
  time: Date;
  /** The true pose. */
  pose: CameraPose;
  /** Factor on the exposure of a JPEG, and on the irradiance of a band. */
  brightness: number;
  tags: CaptureTags;
}

export interface AircraftState {
  position: LatLng;
  /** Height above the takeoff point. */
  altitudeM: number;
  takeoffElevationM: number;
  yawDeg: number;
  time: Date;
}

/** Standard deviations per capture, except for `gpsDriftM`. */
export interface CaptureErrors {
  /** Amplitude per axis of the slowly varying error that consecutive captures share. */
  gpsDriftM: number;
  gpsNoiseM: number;
  altitudeNoiseM: number;
  tiltDeg: number;
  yawDeg: number;
  exposureStops: number;
}

const DEFAULT_CAPTURE_ERRORS: CaptureErrors = {
  gpsDriftM: 0.8,
  gpsNoiseM: 0.3,
  altitudeNoiseM: 0.15,
  tiltDeg: 1,
  yawDeg: 1.5,
  exposureStops: 0.12,
};
export const NO_CAPTURE_ERRORS: CaptureErrors = {
  gpsDriftM: 0,
  gpsNoiseM: 0,
  altitudeNoiseM: 0,
  tiltDeg: 0,
  yawDeg: 0,
  exposureStops: 0,
};

const GPS_DRIFT_INTERVAL_MILLIS = 900_000;

/** The tags equal `state`. The true pose departs from it by errors that `state.time` seeds. */
export function createCapture(
  state: AircraftState,
  errorOverrides: Partial<CaptureErrors> = {},
): Capture {
  const errors = { ...DEFAULT_CAPTURE_ERRORS, ...errorOverrides };
  const { position, altitudeM, time } = state;
  const seed = getTimeSeed(time);
  const driftPhase = time.getTime() / GPS_DRIFT_INTERVAL_MILLIS;
  const sampleGpsErrorM = (axis: number): number =>
    errors.gpsDriftM * sampleNoise1d(axis, driftPhase) +
    errors.gpsNoiseM * sampleNormal(seed, axis);
  const absoluteAltitudeM = state.takeoffElevationM + altitudeM;
  // DJI writes yaw from -180 to 180.
  const yawDeg = state.yawDeg - 360 * Math.round(state.yawDeg / 360);
  return {
    time,
    pose: {
      position: createLocalProjection(position).toLatLng({
        eastM: sampleGpsErrorM(0),
        northM: sampleGpsErrorM(1),
      }),
      elevationM: absoluteAltitudeM + errors.altitudeNoiseM * sampleNormal(seed, 2),
      yawDeg: yawDeg + errors.yawDeg * sampleNormal(seed, 3),
      forwardTiltDeg: errors.tiltDeg * sampleNormal(seed, 4),
      rightTiltDeg: errors.tiltDeg * sampleNormal(seed, 5),
    },
    brightness: 2 ** (errors.exposureStops * sampleNormal(seed, 6)),
    tags: {
      position,
      relativeAltitudeM: altitudeM,
      absoluteAltitudeM,
      flightYawDeg: yawDeg,
      gimbalYawDeg: yawDeg,
      gimbalPitchDeg: -90,
      gimbalRollDeg: 0,
    },
  };
}

export function getTimeSeed(time: Date): number {
  return hashIntegers(0, Math.floor(time.getTime() / 1000), time.getUTCMilliseconds());
}
