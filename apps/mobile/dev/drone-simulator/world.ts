import type { LatLng, LocalProjection } from "@cropmap/geo";
import { type Vector, ZERO_VECTOR } from "../../src/drone/vector.ts";
import type { DjiVirtualStickParam } from "../../src/native/NativeDjiSdk.ts";
import { DRONE_PROFILES, type SimulatedModelId, type DroneProfile } from "./drone-profiles.ts";
import type { Conditions } from "./conditions.ts";
import type { Wayline } from "./wayline.ts";

export const TICK_MILLIS = 200;
export const TICK_SECONDS = TICK_MILLIS / 1000;

export type FlightMode =
  | "GPS_NORMAL"
  | "AUTO_TAKE_OFF"
  | "WAYPOINT"
  | "VIRTUAL_STICK"
  | "GO_HOME"
  | "AUTO_LANDING"
  | "FORCE_LANDING";

export interface MissionRun {
  name: string;
  wayline: Wayline;
  state: "ENTER_WAYLINE" | "EXECUTING" | "INTERRUPTED" | "FINISHED";
  targetIndex: number;
  /** The next `reachPoint` action of the previous waypoint. */
  actionIndex: number;
  waitUntilMillis: number;
  distanceTrigger: {
    start: Vector;
    endIndex: number;
    intervalM: number;
    photoCount: number;
  } | null;
}

/** One release of the shutter. */
export interface Capture {
  fileIndex: number;
  modelId: SimulatedModelId;
  position: LatLng;
  homePoint: LatLng;
  altitudeM: number;
  headingDeg: number;
  gimbalPitchDeg: number;
  timeMillis: number;
  hasBands: boolean;
  isFullResolution: boolean;
}

export interface CameraState {
  isFullResolution: boolean;
  storesBands: boolean;
  gimbalPitchDeg: number;
  isInMediaMode: boolean;
  readyAtMillis: number;
}

/** The state of the native module's watchdog timer. */
interface Watchdog {
  param: DjiVirtualStickParam | null;
  timeoutMillis: number;
  expiresAtMillis: number;
}

/** Plain JSON, so that the drone can outlive a reload of the app. */
export interface SimulatedDrone {
  elapsedMillis: number;
  /** The Unix time at `elapsedMillis` = 0. */
  epochMillis: number;
  poweredOnAtMillis: number;
  /** The origin of `position`. */
  homePoint: LatLng;
  position: Vector;
  velocity: Vector;
  headingDeg: number;
  batteryPct: number;
  areMotorsOn: boolean;
  flightMode: FlightMode;
  flightModeSinceMillis: number;
  /** The pilot's stick input. */
  pilotVelocity: Vector;
  isLandingConfirmed: boolean;
  hasStartedLowBatteryReturn: boolean;
  signalLostMillis: number;
  goHomeHeightM: number;
  failsafeAction: string;
  isLowBatteryReturnEnabled: boolean;
  uploadedMission: Pick<MissionRun, "name" | "wayline"> | null;
  mission: MissionRun | null;
  watchdog: Watchdog | null;
  hasWatchdogExpired: boolean;
  camera: CameraState;
  /** The content of the memory card. */
  captures: Capture[];
}

export interface World {
  drone: SimulatedDrone;
  conditions: Conditions;
  /** Centered on `drone.homePoint`. */
  projection: LocalProjection;
  /** Uniform in [0, 1). */
  getRandom: () => number;
  /** Runs `task` after a delay in simulated time. */
  scheduleTask: (delayMillis: number, task: () => void) => void;
  announceCapture: (capture: Capture) => void;
}

/** The safety settings start at values that preflight must change. */
export function createDrone(homePoint: LatLng): SimulatedDrone {
  return {
    elapsedMillis: 0,
    epochMillis: 0,
    poweredOnAtMillis: 0,
    homePoint,
    position: ZERO_VECTOR,
    velocity: ZERO_VECTOR,
    headingDeg: 0,
    batteryPct: 100,
    areMotorsOn: false,
    flightMode: "GPS_NORMAL",
    flightModeSinceMillis: 0,
    pilotVelocity: ZERO_VECTOR,
    isLandingConfirmed: false,
    hasStartedLowBatteryReturn: false,
    signalLostMillis: 0,
    goHomeHeightM: 30,
    failsafeAction: "HOVER",
    isLowBatteryReturnEnabled: false,
    uploadedMission: null,
    mission: null,
    watchdog: null,
    hasWatchdogExpired: false,
    camera: createCameraState(),
    captures: [],
  };
}

export function createCameraState(): CameraState {
  return {
    isFullResolution: false,
    storesBands: true,
    gimbalPitchDeg: 0,
    isInMediaMode: false,
    readyAtMillis: 0,
  };
}

export function getProfile({ conditions }: World): DroneProfile {
  return DRONE_PROFILES[conditions.modelId];
}

export function getLocation({ drone: { position }, projection }: World): LatLng {
  return projection.toLatLng({ eastM: position.east, northM: position.north });
}

/** Any change of mode interrupts a running mission. */
export function setFlightMode(drone: SimulatedDrone, flightMode: FlightMode): void {
  if (drone.flightMode === "WAYPOINT" && drone.mission) drone.mission.state = "INTERRUPTED";
  drone.flightMode = flightMode;
  drone.flightModeSinceMillis = drone.elapsedMillis;
  drone.pilotVelocity = ZERO_VECTOR;
  drone.isLandingConfirmed = false;
}

export function isReturning({ flightMode }: SimulatedDrone): boolean {
  return (
    flightMode === "GO_HOME" || flightMode === "AUTO_LANDING" || flightMode === "FORCE_LANDING"
  );
}

/** Has the shape of a native module's rejection. */
export function createSdkError(code: string): Error {
  return Object.assign(new Error(`Simulated DJI error ${code}`), { code });
}
