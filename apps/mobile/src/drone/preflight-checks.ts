import type { MissionStatus } from "@cropmap/contracts/mission-status";
import {
  type BatteryRoute,
  calculateTakeoffBatteryPct,
  findDroneModelBySdkTypes,
  getMinAltitudeM,
  getPlanCamera,
  planBatteryRoute,
} from "@cropmap/flight-planning";
import { expandBounds, getPolygonBounds, isInBounds, type LatLng } from "@cropmap/geo";
import { mapValues } from "es-toolkit";
import type { DroneStatus, LinkState } from "./drone-status.ts";
import type { FlightMission } from "./flight-mission.ts";
import { listPendingRanges, type MissionProgress } from "./mission-progress.ts";
import { type DroneSetup, SIGNAL_LOSS_ACTION } from "./takeoff-preparation.ts";

export const MIN_SATELLITE_COUNT = 10;
const FRESH_BATTERY_PCT = 90;
const MAX_HOME_DISTANCE_M = 2000;
/** Virtual stick releases control within about 30 m of the distance limit. */
const DISTANCE_LIMIT_MARGIN_M = 50;

export type PreflightProblem =
  | Exclude<LinkState, "connecting" | "connected">
  | "airborne"
  | "unsupported_model"
  | "other_model"
  | "firmware_unreadable"
  | "few_satellites"
  | "battery_low"
  | "no_card"
  | "card_full"
  | "card_unreadable"
  | "camera_failed"
  | "home_not_set"
  | "home_far"
  | "return_settings_failed"
  | "obstacle_clearance"
  | "height_limit"
  | "distance_limit";

type CheckResult = "pass" | "pending" | PreflightProblem;

/** The next flight, from the home point that the drone has recorded. */
export interface TakeoffPlan {
  route: BatteryRoute;
  requiredBatteryPct: number;
  requiredStorageBytes: number;
  requiredDistanceLimitM: number;
}

export interface TakeoffRequest {
  mission: FlightMission;
  missionStatus: MissionStatus;
  progress: MissionProgress;
  homePoint: LatLng;
  batteryPct: number;
}

/** Returns null if `homePoint` is far from the field, or out of a full battery's range. */
export function planTakeoff({
  mission,
  missionStatus,
  progress,
  homePoint,
  batteryPct,
}: TakeoffRequest): TakeoffPlan | null {
  // Every height is relative to home, so home must lie where the terrain is known.
  const homeBounds =
    mission.elevationGrid?.bounds ??
    expandBounds(getPolygonBounds(mission.boundary), MAX_HOME_DISTANCE_M);
  if (!isInBounds(homePoint, homeBounds)) return null;
  const request = { ...mission, homePoint, photoRanges: listPendingRanges(progress) };
  const swapPct = missionStatus === "paused_battery" ? FRESH_BATTERY_PCT : 0;
  const requiredBatteryPct = Math.max(calculateTakeoffBatteryPct(request), swapPct);
  // With too little charge, the route shown is that of the fresh battery which the pilot must insert.
  const route = planBatteryRoute({
    ...request,
    batteryPct: batteryPct < requiredBatteryPct ? 100 : batteryPct,
  });
  if (!route || requiredBatteryPct > 100) return null;
  return {
    route,
    requiredBatteryPct,
    requiredStorageBytes: route.photoCount * getPlanCamera(mission.plan).bytesPerCapture,
    requiredDistanceLimitM: Math.ceil(route.maxDistanceFromHomeM + DISTANCE_LIMIT_MARGIN_M),
  };
}

export interface PreflightInput {
  mission: FlightMission;
  link: LinkState;
  /** Null while disconnected. */
  status: DroneStatus | null;
  /** Null until the drone has been prepared. */
  setup: DroneSetup | null;
  takeoffPlan: TakeoffPlan | null;
}

type Check = (status: DroneStatus, input: PreflightInput) => CheckResult;

const checkModel: Check = ({ model }, { mission }) => {
  if (!model) return "pending";
  const connectedModel = findDroneModelBySdkTypes(model);
  if (!connectedModel) return "unsupported_model";
  return connectedModel.id === mission.model.id ? "pass" : "other_model";
};

const checkConnection: Check = ({ activity }) => (activity === "grounded" ? "pass" : "airborne");

const checkFirmware: Check = (_status, { setup }) => {
  if (!setup) return "pending";
  return setup.firmwareVersion ? "pass" : "firmware_unreadable";
};

const checkSatellites: Check = ({ gpsSats }) =>
  gpsSats >= MIN_SATELLITE_COUNT ? "pass" : "few_satellites";

const checkBattery: Check = ({ batteryPct }, { takeoffPlan }) => {
  if (batteryPct === null || !takeoffPlan) return "pending";
  return batteryPct >= takeoffPlan.requiredBatteryPct ? "pass" : "battery_low";
};

const checkStorage: Check = ({ freeStorageBytes }, { setup, takeoffPlan }) => {
  if (freeStorageBytes === null) return "no_card";
  if (!setup || !takeoffPlan) return "pending";
  if (setup.nextFileIndex === null) return "card_unreadable";
  return freeStorageBytes >= takeoffPlan.requiredStorageBytes ? "pass" : "card_full";
};

const checkCamera: Check = (_status, { setup }) => {
  if (!setup) return "pending";
  return setup.isCameraConfigured ? "pass" : "camera_failed";
};

const checkHomePoint: Check = ({ homePoint }, { takeoffPlan }) => {
  if (!homePoint) return "home_not_set";
  return takeoffPlan ? "pass" : "home_far";
};

const checkReturnSettings: Check = (_status, { setup, takeoffPlan }) => {
  if (!setup || !takeoffPlan) return "pending";
  const { settings } = setup;
  const isApplied =
    settings?.goHomeHeight === takeoffPlan.route.returnAltitudeM &&
    settings.failsafeAction === SIGNAL_LOSS_ACTION &&
    settings.isLowBatteryRthEnabled;
  return isApplied ? "pass" : "return_settings_failed";
};

const checkLimits: Check = (_status, { mission, setup, takeoffPlan }) => {
  if (mission.plan.altitudeM < getMinAltitudeM(mission.obstacleHeightM))
    return "obstacle_clearance";
  if (!setup?.settings || !takeoffPlan) return "pending";
  const { heightLimit, distanceLimit, isDistanceLimitEnabled } = setup.settings;
  if (takeoffPlan.route.maxHeightM > heightLimit) return "height_limit";
  return isDistanceLimitEnabled && takeoffPlan.requiredDistanceLimitM > distanceLimit
    ? "distance_limit"
    : "pass";
};

const CHECKS = {
  connection: checkConnection,
  model: checkModel,
  firmware: checkFirmware,
  satellites: checkSatellites,
  battery: checkBattery,
  storage: checkStorage,
  camera: checkCamera,
  homePoint: checkHomePoint,
  returnSettings: checkReturnSettings,
  limits: checkLimits,
};

export type CheckId = keyof typeof CHECKS;
export type CheckResults = Record<CheckId, CheckResult>;

export const CHECK_IDS = Object.keys(CHECKS) as CheckId[];

export function runPreflightChecks(input: PreflightInput): CheckResults {
  const { link, status } = input;
  const results = mapValues(CHECKS, (runCheck): CheckResult =>
    status ? runCheck(status, input) : "pending",
  );
  return link === "connecting" || link === "connected" ? results : { ...results, connection: link };
}

export function isReadyForTakeoff(results: CheckResults): boolean {
  return CHECK_IDS.every((checkId) => results[checkId] === "pass");
}
