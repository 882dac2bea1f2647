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

/** The part of the status that the phone knows without the drone. */
type PhoneStatus = Pick<
  DjiStatus,
  | "elapsedMillis"
  | "isRegistered"
  | "registrationErrorCode"
  | "isRemoteControllerConnected"
  | "hasWatchdogExpired"
>;

const DISCONNECTED_STATUS: Omit<DjiStatus, keyof PhoneStatus> = {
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

export function isConnected({ drone, conditions }: World): boolean {
  return (
    !conditions.isRegistrationRefused &&
    !conditions.isControllerUnplugged &&
    !conditions.isSignalLost &&
    drone.elapsedMillis - drone.poweredOnAtMillis >= BOOT_MILLIS
  );
}

function toCoordinate({ lat, lng }: LatLng): DjiCoordinate {
  return { latitude: lat, longitude: lng };
}

function createPhoneStatus({ drone, conditions }: World): PhoneStatus {
  return {
    elapsedMillis: drone.elapsedMillis,
    isRegistered: !conditions.isRegistrationRefused,
    registrationErrorCode: conditions.isRegistrationRefused ? "INVALID_APP_KEY" : null,
    isRemoteControllerConnected: !conditions.isControllerUnplugged,
    hasWatchdogExpired: drone.hasWatchdogExpired,
  };
}

export function createStatus(world: World): DjiStatus {
  const { drone, conditions } = world;
  const { elapsedMillis, position, velocity } = drone;
  if (!isConnected(world)) return { ...createPhoneStatus(world), ...DISCONNECTED_STATUS };

  const profile = getProfile(world);
  const isIdentified =
    elapsedMillis - drone.poweredOnAtMillis >= BOOT_MILLIS + IDENTIFICATION_MILLIS;
  const hasFix = conditions.satelliteCount >= MIN_SATELLITES_FOR_FIX;
  const isFlying = position.up > 0;
  return {
    ...createPhoneStatus(world),
    isFlightControllerConnected: true,
    signalQuality: conditions.signalQualityPct,
    productType: isIdentified ? profile.productType : "UNRECOGNIZED",
    cameraType: isIdentified ? profile.cameraType : null,
    location: hasFix ? toCoordinate(getLocation(world)) : null,
    altitude: position.up,
    velocity: { x: velocity.north, y: velocity.east, z: -velocity.up },
    compassHeading: drone.headingDeg,
    satelliteCount: conditions.satelliteCount,
    isHomeLocationSet: hasFix || isFlying,
    homeLocation: toCoordinate(drone.homePoint),
    flightMode: drone.flightMode,
    areMotorsOn: drone.areMotorsOn,
    isFlying,
    isLandingConfirmationNeeded: isAwaitingLandingConfirmation(world),
    windSpeed: isFlying ? Math.round(conditions.windSpeedMs * 10) : 0,
    batteryPercent: Math.round(drone.batteryPct),
    batteryPercentNeededToGoHome: isFlying ? calculatePctNeededToGoHome(world) : 0,
    storageState: conditions.cardCapacityMb === null ? "NOT_INSERTED" : "INSERTED",
    storageLeftCapacity: Math.max(
      0,
      (conditions.cardCapacityMb ?? 0) - drone.captures.length * MB_PER_CAPTURE,
    ),
    missionState: drone.mission?.state ?? (profile.hasWaypointMissions ? "READY" : "NOT_SUPPORTED"),
    waypointIndex: drone.mission && Math.max(0, drone.mission.targetIndex - 1),
    isVirtualStickEnabled: drone.flightMode === "VIRTUAL_STICK",
  };
}
