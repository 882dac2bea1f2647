import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { getModelFlightMinutes } from "../drones/drone-model.ts";
import { type CameraSelection, getDroneModel, getPlanCamera } from "../drones/drone-models.ts";
import {
  calculateLegSeconds,
  calculateVerticalSeconds,
  getTransitSpeedMs,
  KINEMATICS,
} from "../kinematics.ts";

/** The charge that a planned flight leaves in the battery. */
export const BATTERY_RESERVE_PCT = 20;

/** A take-off is worthwhile only if it leaves this much time for photos. */
export const MIN_SURVEY_SECONDS = 120;

/** The durations of a mission's parts. */
export interface FlightProfile {
  speedMs: number;
  transitSpeedMs: number;
  verticalSeconds: number;
  secondsPerBatteryPct: number;
  /** Photo intervals that are not flown at each end of a run. */
  runInsetIntervals: number;
  /** Duration of `photoCount` consecutive photos of one line. */
  calculateRunSeconds: (photoCount: number) => number;
}

type ProfileSettings = CameraSelection &
  Pick<MissionPlan, "speedMs" | "altitudeM" | "photoIntervalM">;

export function createFlightProfile(settings: ProfileSettings): FlightProfile {
  const { speedMs, photoIntervalM } = settings;
  const common = {
    speedMs,
    transitSpeedMs: getTransitSpeedMs(speedMs),
    verticalSeconds: calculateVerticalSeconds(settings.altitudeM),
    secondsPerBatteryPct: (getModelFlightMinutes(getDroneModel(settings.droneModelId)) * 60) / 100,
  };
  if (settings.pattern === "mapping") {
    return {
      ...common,
      runInsetIntervals: 0,
      calculateRunSeconds: (photoCount) =>
        calculateLegSeconds(photoCount * photoIntervalM, speedMs),
    };
  }
  const stopSeconds = KINEMATICS.sampleHoverSeconds + getPlanCamera(settings).minIntervalSeconds;
  // The drone does not yaw between the stops of one line.
  const legSeconds = calculateLegSeconds(photoIntervalM, speedMs) - KINEMATICS.turnSeconds;
  return {
    ...common,
    runInsetIntervals: 0.5,
    calculateRunSeconds: (photoCount) => photoCount * stopSeconds + (photoCount - 1) * legSeconds,
  };
}

export function calculateUsableSeconds(profile: FlightProfile, batteryPct = 100): number {
  return (batteryPct - BATTERY_RESERVE_PCT) * profile.secondsPerBatteryPct;
}

/** Duration of a flight from the ground to a point `distanceM` from home, and back. */
export function calculateRoundTripSeconds(profile: FlightProfile, distanceM: number): number {
  return profile.verticalSeconds + 2 * calculateLegSeconds(distanceM, profile.transitSpeedMs);
}

/** Whether a full battery allows `MIN_SURVEY_SECONDS` of photos at `distanceM` from home. */
export function isWithinRange(profile: FlightProfile, distanceM: number): boolean {
  const requiredSeconds = calculateRoundTripSeconds(profile, distanceM) + MIN_SURVEY_SECONDS;
  return requiredSeconds <= calculateUsableSeconds(profile);
}
