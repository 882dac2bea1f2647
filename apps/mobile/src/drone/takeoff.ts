import { hasFlightEnded } from "@cropmap/contracts/mission-status";
import { v4 as createUuid } from "uuid";
import { getRecordDirectory } from "../database/account-storage.ts";
import type { DroneContext } from "./drone-context.ts";
import type { RouteExecutor } from "./executors/route-executor.ts";
import { createVirtualStickExecutor } from "./executors/virtual-stick-executor.ts";
import { createWaypointExecutor } from "./executors/waypoint-executor.ts";
import { type FlightMission, isFlyingOnOtherDevice, readMissionState } from "./flight-mission.ts";
import { INITIAL_FLIGHT_STATE } from "./flight-state.ts";
import { insertFlight } from "./flight-store.ts";
import { type Flight, getCurrentStatus } from "./live-state.ts";
import {
  isReadyForTakeoff,
  planTakeoff,
  type PreflightInput,
  runPreflightChecks,
} from "./preflight-checks.ts";
import { readMissionProgress } from "./progress-store.ts";
import { DroneError } from "./sdk-client.ts";
import { prepareDrone } from "./takeoff-preparation.ts";

export const PREFLIGHT_FAILED_CODE = "PREFLIGHT_FAILED";
export const FLIGHT_IN_PROGRESS_CODE = "FLIGHT_IN_PROGRESS";
export const CANCELED_CODE = "CANCELED";

export function createExecutor(
  context: DroneContext,
  { id, plan, method }: FlightMission,
): RouteExecutor {
  if (method === "virtual_stick") return createVirtualStickExecutor(context.client, plan);
  return createWaypointExecutor({
    ...context,
    plan,
    directory: getRecordDirectory(context, "mission", id),
  });
}

function assertReady({ live }: DroneContext, input: Omit<PreflightInput, "link" | "status">): void {
  const results = runPreflightChecks({ ...input, link: live.link, status: getCurrentStatus(live) });
  if (!isReadyForTakeoff(results))
    throw new DroneError(
      PREFLIGHT_FAILED_CODE,
      `Preflight checks failed: ${JSON.stringify(results)}`,
    );
}

/**
 * Repeats the preflight checks, loads the route and saves the new session. The drone does not move,
 * so `signal` can cancel it at any point.
 */
export async function prepareFlight(
  context: DroneContext,
  mission: FlightMission,
  executor: RouteExecutor,
  signal?: AbortSignal,
): Promise<Flight> {
  const missionState = await readMissionState(context.database, mission.id);
  const missionStatus = missionState.status;
  if (hasFlightEnded(missionStatus))
    throw new DroneError("MISSION_ENDED", `Mission ${mission.id} has status=${missionStatus}`);
  if (isFlyingOnOtherDevice(missionState, context.deviceId))
    throw new DroneError(FLIGHT_IN_PROGRESS_CODE, `Another device is flying mission ${mission.id}`);
  const setup = await prepareDrone(context, mission);
  const progress = await readMissionProgress(context, mission);
  const { homePoint, batteryPct } = context.live.status ?? {};
  const takeoffPlan =
    homePoint &&
    planTakeoff({ mission, missionStatus, progress, homePoint, batteryPct: batteryPct ?? 0 });
  if (!takeoffPlan || setup.nextFileIndex === null)
    throw new DroneError(
      PREFLIGHT_FAILED_CODE,
      `No route or no readable card: homePoint=${JSON.stringify(homePoint)}, nextFileIndex=${setup.nextFileIndex}`,
    );

  assertReady(context, { mission, setup, takeoffPlan });
  await executor.loadRoute(takeoffPlan.route);
  // An upload can take long enough for the satellite count or the connection to change.
  assertReady(context, { mission, setup, takeoffPlan });
  if (signal?.aborted || !context.live.isInForeground)
    throw new DroneError(CANCELED_CODE, "Take-off was canceled before the motors started");

  const flight = {
    sessionId: createUuid(),
    mission,
    progress,
    route: takeoffPlan.route,
    state: INITIAL_FLIGHT_STATE,
    drainPctPerSecond: 0,
  };
  await insertFlight(context, flight, setup.nextFileIndex);
  return flight;
}
