import { type DroneModel, getModelFlightMinutes, KINEMATICS } from "@cropmap/flight-planning";
import { clamp, median } from "es-toolkit";

export const RETURN_MARGIN_PCT = 10;

/** A drone's top airspeed exceeds its rated wind resistance by at least this much. */
const AIRSPEED_ABOVE_WIND_RATING_MS = 4;
const MIN_GROUND_SPEED_MS = 2;
const EXTRA_POWER_PER_HEADWIND_MS = 0.03;
/** The slow final meters, and the wait for the pilot's landing confirmation. */
const LANDING_SECONDS = 28;
const DRAIN_SAMPLE_COUNT = 5;
/** Until there are `DRAIN_SAMPLE_COUNT` samples, a higher rate may be a recalibration of the gauge. */
const MAX_EARLY_DRAIN_FACTOR = 3;

export interface ReturnThresholdInput {
  model: DroneModel;
  homeDistanceM: number;
  altitudeM: number;
  returnAltitudeM: number;
  /** Counted in full as headwind, whatever its direction. */
  windSpeedMs: number;
  drainPctPerSecond: number;
  /** The drone's own estimate. */
  reportedNeededPct: number;
}

function calculateReturnSeconds(input: ReturnThresholdInput): number {
  const { model, homeDistanceM, altitudeM, returnAltitudeM, windSpeedMs } = input;
  const upwindSpeedMs = model.maxWindMs + AIRSPEED_ABOVE_WIND_RATING_MS - windSpeedMs;
  const groundSpeedMs = clamp(upwindSpeedMs, MIN_GROUND_SPEED_MS, KINEMATICS.minTransitSpeedMs);
  const cruiseAltitudeM = Math.max(altitudeM, returnAltitudeM);
  return (
    (cruiseAltitudeM - altitudeM) / KINEMATICS.climbSpeedMs +
    homeDistanceM / groundSpeedMs +
    cruiseAltitudeM / KINEMATICS.descentSpeedMs +
    LANDING_SECONDS
  );
}

/** The drone returns when its charge is at or below this percentage. */
export function calculateReturnThresholdPct(input: ReturnThresholdInput): number {
  const powerFactor = 1 + EXTRA_POWER_PER_HEADWIND_MS * input.windSpeedMs;
  const neededPct = calculateReturnSeconds(input) * input.drainPctPerSecond * powerFactor;
  return Math.max(Math.ceil(neededPct), input.reportedNeededPct) + RETURN_MARGIN_PCT;
}

export interface DrainMeter {
  addSample: (timeMillis: number, batteryPct: number) => void;
  /** The recent rate, and never less than the model's nominal rate. */
  getPctPerSecond: () => number;
}

export function createDrainMeter(model: DroneModel, initialPctPerSecond = 0): DrainMeter {
  const nominalRate = 100 / (getModelFlightMinutes(model) * 60);
  const maxEarlyRate = Math.max(nominalRate * MAX_EARLY_DRAIN_FACTOR, initialPctPerSecond);
  let recentRates: number[] = [];
  let rate = Math.max(nominalRate, initialPctPerSecond);
  let previousPct: number | null = null;
  let previousDropMillis: number | null = null;

  return {
    addSample(timeMillis, batteryPct) {
      const dropPct = (previousPct ?? batteryPct) - batteryPct;
      previousPct = batteryPct;
      if (dropPct <= 0) return;
      if (previousDropMillis !== null) {
        const latestRate = (dropPct * 1000) / (timeMillis - previousDropMillis);
        recentRates = [...recentRates, latestRate].slice(-DRAIN_SAMPLE_COUNT);
        const maxRate = recentRates.length < DRAIN_SAMPLE_COUNT ? maxEarlyRate : Infinity;
        rate = clamp(median(recentRates), nominalRate, maxRate);
      }
      previousDropMillis = timeMillis;
    },
    getPctPerSecond: () => rate,
  };
}
