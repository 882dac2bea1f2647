import { KINEMATICS } from "@cropmap/flight-planning";
import { clamp } from "es-toolkit";
import {
  addVectors,
  getDirection,
  getDistance,
  getDotProduct,
  getLength,
  limitLength,
  scaleVector,
  subtractVectors,
  type Vector,
  ZERO_VECTOR,
} from "../vector.ts";

const BRAKING_MS2 = 2;
/** Speed per meter of remaining distance. Low enough to stay stable with half a second of latency. */
const APPROACH_GAIN = 1;
const CROSS_TRACK_GAIN = 0.5;
const MAX_CORRECTION_MS = 1.5;
const MAX_VELOCITY_ERROR_MS = 2;
const MIN_RESPONSE_MS = 0.3;

export interface Leg {
  start: Vector;
  end: Vector;
  speedMs: number;
  /** Path length from `end` to the next stop; 0 if `end` is one. */
  distanceToStopM: number;
}

/** Negative beyond the end of the leg. */
export function calculateRemainingM({ start, end }: Leg, position: Vector): number {
  return getDotProduct(subtractVectors(end, position), getDirection(start, end));
}

/** Follows the leg, corrects toward it, and brakes for the next stop. */
export function calculateLegVelocity(leg: Leg, position: Vector): Vector {
  const direction = getDirection(leg.start, leg.end);
  const remainingM = calculateRemainingM(leg, position);
  const stopDistanceM = Math.max(0, remainingM + leg.distanceToStopM);
  const verticalLimitMs = direction.up > 0 ? KINEMATICS.climbSpeedMs : KINEMATICS.descentSpeedMs;
  const speedMs = Math.min(
    leg.speedMs,
    verticalLimitMs / Math.abs(direction.up),
    Math.sqrt(2 * BRAKING_MS2 * stopDistanceM),
    APPROACH_GAIN * stopDistanceM,
  );
  const nearestPoint = subtractVectors(leg.end, scaleVector(direction, remainingM));
  const correction = scaleVector(subtractVectors(nearestPoint, position), CROSS_TRACK_GAIN);
  return addVectors(scaleVector(direction, speedMs), limitLength(correction, MAX_CORRECTION_MS));
}

/** True if the drone moves in another direction, too fast, or not at all. A headwind may slow it. */
export function departsFromCommand(command: Vector, measured: Vector): boolean {
  const commandedSpeedMs = getLength(command);
  const direction = getDirection(ZERO_VECTOR, command);
  const responseMs = getDotProduct(measured, direction);
  if (commandedSpeedMs > MAX_VELOCITY_ERROR_MS && responseMs < MIN_RESPONSE_MS) return true;
  const explainedVelocity = scaleVector(direction, clamp(responseMs, 0, commandedSpeedMs));
  return getDistance(measured, explainedVelocity) > MAX_VELOCITY_ERROR_MS;
}
