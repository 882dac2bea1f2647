import { toRadians } from "@cropmap/geo";
import { clamp } from "es-toolkit";
import {
  addVectors,
  getDirection,
  getDotProduct,
  getHorizontalLength,
  getRotationDeg,
  limitLength,
  scaleVector,
  subtractVectors,
  type Vector,
} from "../../src/drone/vector.ts";
import { getProfile, TICK_SECONDS, type World } from "./world.ts";

export const CLIMB_SPEED_MS = 4;
export const DESCENT_SPEED_MS = 3;
const ACCELERATION_MS2 = 3;
const PLANNED_DECELERATION_MS2 = 2.5;
const YAW_RATE_DEG_PER_SECOND = 90;
/** The share of the power at cruise speed that grows with the square of the airspeed. */
const DRAG_POWER_FRACTION = 0.3;

/** What the autopilot asks of the airframe for one tick. */
export interface Setpoint {
  velocity: Vector;
  /** Defaults to the current heading. */
  headingDeg?: number;
}

interface Approach {
  target: Vector;
  speedMs: number;
  /** Path length to the next stop, which may lie beyond `target`. */
  stopDistanceM: number;
}

export function calculateApproachVelocity(
  position: Vector,
  { target, speedMs, stopDistanceM }: Approach,
): Vector {
  const direction = getDirection(position, target);
  const halfStepMs = (PLANNED_DECELERATION_MS2 * TICK_SECONDS) / 2;
  const brakingSpeedMs =
    Math.sqrt(halfStepMs ** 2 + 2 * PLANNED_DECELERATION_MS2 * stopDistanceM) - halfStepMs;
  const verticalLimitMs = direction.up > 0 ? CLIMB_SPEED_MS : DESCENT_SPEED_MS;
  return scaleVector(
    direction,
    Math.min(
      speedMs / getHorizontalLength(direction),
      verticalLimitMs / Math.abs(direction.up),
      brakingSpeedMs,
      stopDistanceM / TICK_SECONDS,
    ),
  );
}

function getWindVelocity({ conditions }: World): Vector {
  const directionRad = toRadians(conditions.windDirectionDeg);
  return scaleVector(
    { east: Math.sin(directionRad), north: Math.cos(directionRad), up: 0 },
    -conditions.windSpeedMs,
  );
}

/** The ground speed along the horizontal part of `course` at the drone's maximum airspeed. */
export function calculateMaxGroundSpeedMs(world: World, course: Vector): number {
  const wind = getWindVelocity(world);
  const tailwindMs = getDotProduct(wind, course) / (getHorizontalLength(course) || 1);
  const crosswindSquared = getDotProduct(wind, wind) - tailwindMs ** 2;
  return tailwindMs + Math.sqrt(getProfile(world).maxAirspeedMs ** 2 - crosswindSquared);
}

/** The drain of a healthy battery at the ground velocity `velocity`. */
export function calculateDrainPctPerSecond(world: World, velocity: Vector): number {
  const { cruiseSpeedMs, enduranceMinutes } = getProfile(world);
  const airspeedMs = getHorizontalLength(subtractVectors(velocity, getWindVelocity(world)));
  const excessDrag = Math.max(0, (airspeedMs / cruiseSpeedMs) ** 2 - 1);
  return ((1 + DRAG_POWER_FRACTION * excessDrag) * 100) / (enduranceMinutes * 60);
}

/** Moves the drone for one tick, within its acceleration, yaw rate and airspeed. */
export function applySetpoint(world: World, { velocity, headingDeg }: Setpoint): void {
  const { drone, conditions } = world;
  const groundSpeedMs = getHorizontalLength(velocity);
  const speedRatio =
    groundSpeedMs > 0 ? calculateMaxGroundSpeedMs(world, velocity) / groundSpeedMs : 1;
  const velocityChange = subtractVectors(
    scaleVector(velocity, Math.min(1, speedRatio)),
    drone.velocity,
  );
  drone.velocity = addVectors(
    drone.velocity,
    limitLength(velocityChange, ACCELERATION_MS2 * TICK_SECONDS),
  );
  drone.position = addVectors(drone.position, scaleVector(drone.velocity, TICK_SECONDS));

  const maxYawDeg = YAW_RATE_DEG_PER_SECOND * TICK_SECONDS;
  const yawDeg = getRotationDeg(drone.headingDeg, headingDeg ?? drone.headingDeg);
  drone.headingDeg = getRotationDeg(0, drone.headingDeg + clamp(yawDeg, -maxYawDeg, maxYawDeg));

  const drainPctPerSecond =
    calculateDrainPctPerSecond(world, drone.velocity) * conditions.batteryDrainFactor;
  drone.batteryPct = Math.max(0, drone.batteryPct - drainPctPerSecond * TICK_SECONDS);
}
