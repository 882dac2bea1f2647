import type { AircraftId } from "./aircraft-profiles.ts";

/** The inputs of a simulation. Any of them may change in flight. */
export interface Conditions {
  aircraftId: AircraftId;
  /** Simulated seconds per second while the motors run. */
  timeScale: number;
  satelliteCount: number;
  windSpeedMs: number;
  /** The direction that the wind comes from, clockwise from north. */
  windDirectionDeg: number;
  /** 1 for a healthy battery. The aircraft's own return estimate does not know this factor. */
  batteryDrainFactor: number;
  isSignalLost: boolean;
  /** The camera rejects every setting and takes no photos. */
  isCameraFailing: boolean;
  /** Probability that a trigger writes no file, and reports no error. */
  missedPhotoProbability: number;
  /** Probability that a command takes effect without settling, or a file is not announced. */
  lostCallbackProbability: number;
  heightLimitM: number;
  distanceLimitM: number | null;
  cardCapacityMb: number;
}

export const DEFAULT_CONDITIONS: Conditions = {
  aircraftId: "mavic-3m",
  timeScale: 1,
  satelliteCount: 21,
  windSpeedMs: 0,
  windDirectionDeg: 315,
  batteryDrainFactor: 1,
  isSignalLost: false,
  isCameraFailing: false,
  missedPhotoProbability: 0,
  lostCallbackProbability: 0,
  heightLimitM: 150,
  distanceLimitM: null,
  cardCapacityMb: 128_000,
};
