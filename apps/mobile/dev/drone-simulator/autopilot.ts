import { clamp } from "es-toolkit";
import {
  getHeadingDeg,
  getHorizontalLength,
  scaleVector,
  ZERO_VECTOR,
} from "../../src/drone/vector.ts";
import {
  applySetpoint,
  calculateApproachVelocity,
  CLIMB_SPEED_MS,
  DESCENT_SPEED_MS,
  type Setpoint,
} from "./dynamics.ts";
import { flyMission } from "./mission-autopilot.ts";
import { getProfile, setFlightMode, type World } from "./world.ts";

export const RETURN_SPEED_MS = 10;
const MOTOR_START_MILLIS = 2000;
const TAKEOFF_HEIGHT_M = 1.2;
const LANDING_CONFIRMATION_HEIGHT_M = 0.7;
const TOUCHDOWN_SPEED_MS = 0.5;
const FLARE_SECONDS = 3;
/** Nearer to home than this, the drone does not climb to the return height. */
const DIRECT_LANDING_DISTANCE_M = 5;
const HOME_ARRIVAL_DISTANCE_M = 0.3;

function moveVertically(upMs: number): Setpoint {
  return { velocity: { ...ZERO_VECTOR, up: upMs } };
}

export function isAwaitingLandingConfirmation(world: World): boolean {
  const { flightMode, isLandingConfirmed, position } = world.drone;
  return (
    flightMode === "AUTO_LANDING" &&
    position.up <= LANDING_CONFIRMATION_HEIGHT_M &&
    !isLandingConfirmed &&
    !world.conditions.isSignalLost &&
    getProfile(world).requiresLandingConfirmation
  );
}

function flyHome({ drone }: World): Setpoint {
  const { position, goHomeHeightM } = drone;
  const stopDistanceM = getHorizontalLength(position);
  if (stopDistanceM > DIRECT_LANDING_DISTANCE_M && position.up < goHomeHeightM)
    return moveVertically(CLIMB_SPEED_MS);
  if (stopDistanceM <= HOME_ARRIVAL_DISTANCE_M) setFlightMode(drone, "AUTO_LANDING");
  const target = { ...ZERO_VECTOR, up: position.up };
  return {
    velocity: calculateApproachVelocity(position, {
      target,
      speedMs: RETURN_SPEED_MS,
      stopDistanceM,
    }),
    headingDeg: getHeadingDeg(scaleVector(position, -1)),
  };
}

function getSetpoint(world: World): Setpoint {
  const { drone } = world;
  switch (drone.flightMode) {
    case "GPS_NORMAL":
      return { velocity: drone.pilotVelocity };
    case "AUTO_TAKE_OFF":
      if (drone.position.up >= TAKEOFF_HEIGHT_M) setFlightMode(drone, "GPS_NORMAL");
      return moveVertically(1);
    case "WAYPOINT":
      return drone.mission ? flyMission(world, drone.mission) : moveVertically(0);
    case "VIRTUAL_STICK": {
      const param = world.conditions.isSignalLost ? null : drone.watchdog?.param;
      if (!param) return moveVertically(0);
      // In DJI's ground frame, `roll` is the north velocity and `pitch` is the east velocity.
      return {
        velocity: { east: param.pitch, north: param.roll, up: param.verticalThrottle },
        headingDeg: param.yaw,
      };
    }
    case "GO_HOME":
      return flyHome(world);
    case "AUTO_LANDING":
    case "FORCE_LANDING":
      if (isAwaitingLandingConfirmation(world)) return moveVertically(0);
      return moveVertically(
        -clamp(drone.position.up / FLARE_SECONDS, TOUCHDOWN_SPEED_MS, DESCENT_SPEED_MS),
      );
  }
}

/** Flies the drone for one tick. The ground is level. */
export function flyDrone(world: World): void {
  const { drone } = world;
  const modeMillis = drone.elapsedMillis - drone.flightModeSinceMillis;
  if (drone.position.up === 0 && modeMillis < MOTOR_START_MILLIS) return;

  applySetpoint(world, getSetpoint(world));
  if (drone.position.up > 0) return;
  drone.position = { ...drone.position, up: 0 };
  drone.velocity = ZERO_VECTOR;
  drone.areMotorsOn = false;
  drone.hasStartedLowBatteryReturn = false;
  setFlightMode(drone, "GPS_NORMAL");
}
