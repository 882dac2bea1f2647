import { eq } from "drizzle-orm";
import type { Executor } from "../database/database.ts";
import {
  deleteFlightSession,
  saveFlightSession,
  updateFlightSession,
  updateMission,
} from "../database/records.ts";
import { activeFlights, sessionMedia } from "../database/schema/flight-progress.ts";
import { flightSessions } from "../database/schema/flight-sessions.ts";
import { getTimestamp } from "./clock.ts";
import type { DroneContext, FlightStorage } from "./drone-context.ts";
import { readFlightMission, readMissionState } from "./flight-mission.ts";
import type { Flight } from "./live-state.ts";
import { getRouteRange, resolveSessionOutcome, type SessionOutcome } from "./mission-progress.ts";
import { readMissionProgress, type SessionReference } from "./progress-store.ts";

/** Does not overwrite a later status, such as that of an aborted mission being processed. */
async function replaceFlyingStatus(
  executor: Executor,
  missionId: string,
  status: SessionOutcome["status"],
): Promise<void> {
  if ((await readMissionState(executor, missionId)).status === "flying")
    await updateMission(executor, missionId, { status });
}

export function insertFlight(
  { database, deviceId, client }: DroneContext,
  flight: Flight,
  firstFileIndex: number,
): Promise<void> {
  const { sessionId, mission, route, state } = flight;
  const startedAt = getTimestamp(client.clock);
  return database.transaction(async (transaction) => {
    const { flownAt } = await readMissionState(transaction, mission.id);
    const batteryIndex = await transaction.$count(
      flightSessions,
      eq(flightSessions.missionId, mission.id),
    );
    await updateMission(transaction, mission.id, {
      status: "flying",
      flyingDeviceId: deviceId,
      flownAt: flownAt ?? startedAt,
      plan: { ...mission.plan, homePoint: route.homePoint },
    });
    await saveFlightSession(transaction, {
      id: sessionId,
      missionId: mission.id,
      batteryIndex,
      startedAt,
      photosTaken: 0,
    });
    await transaction
      .insert(sessionMedia)
      .values({ sessionId, firstFileIndex, firstPhotoIndex: getRouteRange(route).startIndex });
    await transaction.insert(activeFlights).values({ sessionId, state, route });
  });
}

export async function readActiveFlight(storage: FlightStorage): Promise<Flight | null> {
  const [row] = await storage.database
    .select({ flight: activeFlights, missionId: flightSessions.missionId })
    .from(activeFlights)
    .innerJoin(flightSessions, eq(flightSessions.id, activeFlights.sessionId));
  const mission = row && (await readFlightMission(storage, row.missionId));
  return mission
    ? { ...row.flight, mission, progress: await readMissionProgress(storage, mission) }
    : null;
}

export function saveFlightState(
  { database }: FlightStorage,
  { sessionId, mission, state }: Flight,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .update(activeFlights)
      .set({ state })
      .where(eq(activeFlights.sessionId, sessionId));
    await updateFlightSession(transaction, sessionId, { endReason: state.endReason });
    if (state.endReason === "abort") await replaceFlyingStatus(transaction, mission.id, "aborted");
  });
}

export async function saveFlightValues(
  { database }: FlightStorage,
  sessionId: string,
  values: Partial<Pick<Flight, "route" | "drainPctPerSecond">>,
): Promise<void> {
  await database.update(activeFlights).set(values).where(eq(activeFlights.sessionId, sessionId));
}

export async function endFlight(
  context: DroneContext,
  { sessionId, mission, route, state }: Flight,
): Promise<void> {
  const { endReason, status } = resolveSessionOutcome(
    state,
    route,
    await readMissionProgress(context, mission),
  );
  await context.database.transaction(async (transaction) => {
    await updateFlightSession(transaction, sessionId, {
      endReason,
      endedAt: getTimestamp(context.client.clock),
    });
    await replaceFlyingStatus(transaction, mission.id, status);
    await transaction.delete(activeFlights).where(eq(activeFlights.sessionId, sessionId));
  });
}

/** Removes a session whose motors never started. */
export async function discardFlight(
  storage: FlightStorage,
  { sessionId, mission }: SessionReference,
): Promise<void> {
  const isFirstSession =
    (await storage.database.$count(flightSessions, eq(flightSessions.missionId, mission.id))) === 1;
  await updateMission(storage.database, mission.id, {
    status: "ready",
    ...(isFirstSession && { flownAt: null, flyingDeviceId: null }),
  });
  await deleteFlightSession(storage, sessionId);
}
