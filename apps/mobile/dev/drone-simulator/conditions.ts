import type { Spec } from "../../src/native/NativeDjiSdk.ts";
import type { SimulatedModelId } from "./drone-profiles.ts";

/** The inputs of a simulation. Any of them may change in flight. */
export interface Conditions {
  modelId: SimulatedModelId;
  /** Simulated seconds per second while the motors run. At 0, only `runTick` advances a flight. */
  timeScale: number;
  /** As on iOS. Read at each launch of the preview. */
  isSdkMissing: boolean;
  isRegistrationRefused: boolean;
  isControllerUnplugged: boolean;
  isTakeoffRefused: boolean;
  /** This SDK command rejects, and has no effect. */
  refusedCommand: keyof Spec | null;
  satelliteCount: number;
  windSpeedMs: number;
  /** The direction that the wind comes from, clockwise from north. */
  windDirectionDeg: number;
  /** 1 for a healthy battery. The drone's own return estimate does not know this factor. */
  batteryDrainFactor: number;
  signalQualityPct: number;
  isSignalLost: boolean;
  /** The camera rejects every setting and takes no photos. */
  isCameraFailing: boolean;
  /** Probability that a trigger writes no file, and reports no error. */
  missedPhotoProbability: number;
  /** Probability that a command takes effect without settling, or a file is not announced. */
  lostCallbackProbability: number;
  heightLimitM: number;
  distanceLimitM: number | null;
  /** Null without a memory card. */
  cardCapacityMb: number | null;
}

export const DEFAULT_CONDITIONS: Conditions = {
  modelId: "mavic-3m",
  timeScale: 1,
  isSdkMissing: false,
  isRegistrationRefused: false,
  isControllerUnplugged: false,
  isTakeoffRefused: false,
  refusedCommand: null,
  satelliteCount: 21,
  windSpeedMs: 0,
  windDirectionDeg: 315,
  batteryDrainFactor: 1,
  signalQualityPct: 90,
  isSignalLost: false,
  isCameraFailing: false,
  missedPhotoProbability: 0,
  lostCallbackProbability: 0,
  heightLimitM: 150,
  distanceLimitM: null,
  cardCapacityMb: 128_000,
};
