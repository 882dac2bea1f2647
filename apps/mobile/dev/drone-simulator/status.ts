import type { LatLng } from "@cropmap/geo";
import type { DjiCoordinate, DjiStatus } from "../../src/native/NativeDjiSdk.ts";
import { isAwaitingLandingConfirmation } from "./autopilot.ts";
import { calculatePctNeededToGoHome } from "./failsafes.ts";
import { getLocation, getProfile, type World } from "./world.ts";

const BOOT_MILLIS = 1400;
/** After it connects, the SDK first reports the product as `UNRECOGNIZED`. */
const IDENTIFICATION_MILLIS = 400;
const MIN_SATELLITES_FOR_FIX = 4;
const MB_PER_CAPTURE = 9;

const DISCONNECTED_STATUS: Omit<DjiStatus, "elapsedMillis" | "hasWatchdogExpired"> = {
  isRegistered: true,
  registrationErrorCode: null,
  isRemoteControllerConnected: true,
  isFlightControllerConnected: false,
  signalQuality: null,
  productType: null,
  cameraType: null,
  location: null,
  altitude: null,
  velocity: null,
  compassHeading: null,
  satelliteCount: null,
  isHomeLocationSet: false,
  homeLocation: null,
  flightMode: null,
  areMotorsOn: false,
  isFlying: false,
  isLandingConfirmationNeeded: false,
  windSpeed: null,
  batteryPercent: null,
  batteryPercentNeededToGoHome: null,
  storageState: null,
  storageLeftCapacity: null,
  missionState: null,
  waypointIndex: null,
  isVirtualStickEnabled: false,
};

export function isConnected({ aircraft, conditions }: World): boolean {
  return (
    !conditions.isSignalLost && aircraft.elapsedMillis - aircraft.poweredOnAtMillis >= BOOT_MILLIS
  );
}

function toCoordinate({ lat, lng }: LatLng): DjiCoordinate {
  return { latitude: lat, longitude: lng };
}

export function createStatus(world: World): DjiStatus {
  const { aircraft, conditions } = world;
  const { elapsedMillis, hasWatchdogExpired, position, velocity } = aircraft;
  if (!isConnected(world)) return { ...DISCONNECTED_STATUS, elapsedMillis, hasWatchdogExpired };

  const profile = getProfile(world);
  const isIdentified =
    elapsedMillis - aircraft.poweredOnAtMillis >= BOOT_MILLIS + IDENTIFICATION_MILLIS;
  const hasFix = conditions.satelliteCount >= MIN_SATELLITES_FOR_FIX;
  const isFlying = position.up > 0;
  return {
    elapsedMillis,
    isRegistered: true,
    registrationErrorCode: null,
    isRemoteControllerConnected: true,
    isFlightControllerConnected: true,
    signalQuality: 90,
    productType: isIdentified ? profile.productType : "UNRECOGNIZED",
    cameraType: isIdentified ? profile.cameraType : null,
    location: hasFix ? toCoordinate(getLocation(world)) : null,
    altitude: position.up,
    velocity: { x: velocity.north, y: velocity.east, z: -velocity.up },
    compassHeading: aircraft.headingDeg,
    satelliteCount: conditions.satelliteCount,
    isHomeLocationSet: hasFix || isFlying,
    homeLocation: toCoordinate(aircraft.homePoint),
    flightMode: aircraft.flightMode,
    areMotorsOn: aircraft.areMotorsOn,
    isFlying,
    isLandingConfirmationNeeded: isAwaitingLandingConfirmation(world),
    windSpeed: isFlying ? Math.round(conditions.windSpeedMs * 10) : 0,
    batteryPercent: Math.round(aircraft.batteryPct),
    batteryPercentNeededToGoHome: isFlying ? calculatePctNeededToGoHome(world) : 0,
    storageState: "INSERTED",
    storageLeftCapacity: Math.max(
      0,
      conditions.cardCapacityMb - aircraft.captures.length * MB_PER_CAPTURE,
    ),
    missionState:
      aircraft.mission?.state ?? (profile.hasWaypointMissions ? "READY" : "NOT_SUPPORTED"),
    waypointIndex: aircraft.mission && Math.max(0, aircraft.mission.targetIndex - 1),
    isVirtualStickEnabled: aircraft.flightMode === "VIRTUAL_STICK",
    hasWatchdogExpired,
  };
}
