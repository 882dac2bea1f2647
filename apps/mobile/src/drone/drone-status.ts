import type { SdkTypes } from "@cropmap/flight-planning";
import type { LatLng } from "@cropmap/geo";
import type { DjiCoordinate, DjiStatus } from "../native/NativeDjiSdk.ts";
import { getHorizontalLength, type Vector } from "./vector.ts";

/** The first unmet precondition of a connection. `connecting` lasts until the SDK's first sample. */
export type LinkState = "connecting" | "unregistered" | "no_controller" | "no_drone" | "connected";

/** Who or what is flying the drone. `manual` includes a hover with the sticks centered. */
export type DroneActivity =
  "grounded" | "taking_off" | "route" | "manual" | "returning" | "landing";

/** One telemetry sample of a connected drone. */
export interface DroneStatus {
  /** Monotonic. */
  timeMillis: number;
  /** Null until the SDK has identified the drone. */
  model: SdkTypes | null;
  gpsSats: number;
  batteryPct: number | null;
  /** Null without a GPS fix. */
  position: LatLng | null;
  homePoint: LatLng | null;
  /** Above the take-off point. */
  altM: number;
  velocity: Vector;
  speedMs: number;
  headingDeg: number;
  signalOk: boolean;
  windSpeedMs: number;
  activity: DroneActivity;
  isEnteringRoute: boolean;
  waypointIndex: number | null;
  /** The drone's own estimate of the charge that a return needs. */
  returnNeededPct: number;
  /** Null without a usable memory card. */
  freeStorageBytes: number | null;
  needsLandingConfirmation: boolean;
  hasWatchdogExpired: boolean;
}

export const STATUS_INTERVAL_MILLIS = 200;

const MIN_SIGNAL_QUALITY_PCT = 40;
const PENDING_PRODUCT_TYPES = ["UNKNOWN", "UNRECOGNIZED"];

const ACTIVITIES_BY_FLIGHT_MODE: Partial<Record<string, DroneActivity>> = {
  MOTOR_START: "taking_off",
  TAKE_OFF_READY: "taking_off",
  AUTO_TAKE_OFF: "taking_off",
  GO_HOME: "returning",
  AUTO_LANDING: "landing",
  FORCE_LANDING: "landing",
};

export function getLinkState(status: DjiStatus): LinkState {
  if (!status.isRegistered) return "unregistered";
  if (status.isFlightControllerConnected) return "connected";
  return status.isRemoteControllerConnected ? "no_drone" : "no_controller";
}

function getActivity(status: DjiStatus, flightMode: string): DroneActivity {
  if (!status.areMotorsOn && !status.isFlying) return "grounded";
  const isOnWayline = flightMode === "WAYPOINT" && status.missionState !== "INTERRUPTED";
  return (
    ACTIVITIES_BY_FLIGHT_MODE[flightMode] ??
    (isOnWayline || status.isVirtualStickEnabled ? "route" : "manual")
  );
}

function toLatLng(coordinate: DjiCoordinate | null): LatLng | null {
  return coordinate && { lat: coordinate.latitude, lng: coordinate.longitude };
}

/** Returns null while the drone is disconnected, or has not yet reported its flight mode. */
export function toDroneStatus(status: DjiStatus): DroneStatus | null {
  const { productType, cameraType, flightMode } = status;
  if (getLinkState(status) !== "connected" || flightMode === null) return null;
  const isIdentified = productType && cameraType && !PENDING_PRODUCT_TYPES.includes(productType);
  const { x = 0, y = 0, z = 0 } = status.velocity ?? {};
  const velocity = { east: y, north: x, up: -z };
  return {
    timeMillis: status.elapsedMillis,
    model: isIdentified ? { productType, cameraType } : null,
    gpsSats: status.satelliteCount ?? 0,
    batteryPct: status.batteryPercent,
    position: toLatLng(status.location),
    homePoint: status.isHomeLocationSet ? toLatLng(status.homeLocation) : null,
    altM: status.altitude ?? 0,
    velocity,
    speedMs: getHorizontalLength(velocity),
    headingDeg: status.compassHeading ?? 0,
    signalOk: (status.signalQuality ?? 100) >= MIN_SIGNAL_QUALITY_PCT,
    windSpeedMs: (status.windSpeed ?? 0) / 10,
    activity: getActivity(status, flightMode),
    isEnteringRoute: status.missionState === "PREPARING" || status.missionState === "ENTER_WAYLINE",
    waypointIndex: status.waypointIndex,
    returnNeededPct: status.batteryPercentNeededToGoHome ?? 0,
    freeStorageBytes:
      status.storageState === "INSERTED" ? (status.storageLeftCapacity ?? 0) * 1e6 : null,
    needsLandingConfirmation: status.isLandingConfirmationNeeded,
    hasWatchdogExpired: status.hasWatchdogExpired,
  };
}
