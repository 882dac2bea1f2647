import { eq } from "drizzle-orm";
import type { Executor } from "../database/database.ts";
import {
  deleteFlightSession,
  saveFlightSession,
  updateFlightSession,
  updateMission,
} from "../database/records.ts";
import {
  activeFlights,
  confirmedPhotos,
  sessionMedia,
} from "../database/schema/flight-progress.ts";
import { flightSessions } from "../database/schema/flight-sessions.ts";
import { missions } from "../database/schema/missions.ts";
import { getTimestamp } from "./clock.ts";
import type { DroneContext, FlightStorage } from "./drone-context.ts";
import { readFlightMission, readMissionProgress } from "./flight-mission.ts";
import type { Flight } from "./live-state.ts";
import { getRouteRange, resolveSessionOutcome, type SessionOutcome } from "./mission-progress.ts";

export type SessionReference = Pick<Flight, "sessionId" | "mission">;

export interface ConfirmedPhoto {
  fileIndex: number;
  photoIndex: number;
}

type MissionColumns = Pick<
  typeof missions.$inferSelect,
  "status" | "resumeIndex" | "flownAt" | "flyingDeviceId"
>;

async function readMissionColumns(executor: Executor, missionId: string): Promise<MissionColumns> {
  const { status, resumeIndex, flownAt, flyingDeviceId } = missions;
  const [row] = await executor
    .select({ status, resumeIndex, flownAt, flyingDeviceId })
    .from(missions)
    .where(eq(missions.id, missionId));
  return row;
}

export async function readMissionStatus(
  executor: Executor,
  missionId: string,
): Promise<MissionColumns["status"]> {
  return (await readMissionColumns(executor, missionId)).status;
}

export async function isFlyingOnOtherDevice(
  { database, deviceId }: FlightStorage,
  missionId: string,
): Promise<boolean> {
  const { status, flyingDeviceId } = await readMissionColumns(database, missionId);
  return status === "flying" && flyingDeviceId !== deviceId;
}

/** Does not overwrite a later status, such as that of an aborted mission being processed. */
async function leaveFlyingStatus(
  executor: Executor,
  missionId: string,
  status: SessionOutcome["status"],
): Promise<void> {
  if ((await readMissionStatus(executor, missionId)) === "flying")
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
    const { flownAt } = await readMissionColumns(transaction, mission.id);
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
    if (state.endReason === "abort") await leaveFlyingStatus(transaction, mission.id, "aborted");
  });
}

export async function saveFlightValues(
  { database }: FlightStorage,
  sessionId: string,
  values: Partial<Pick<Flight, "route" | "drainPctPerSecond">>,
): Promise<void> {
  await database.update(activeFlights).set(values).where(eq(activeFlights.sessionId, sessionId));
}

/** Also advances the mission's resume point. */
export function saveConfirmedPhotos(
  { database }: FlightStorage,
  { sessionId, mission }: SessionReference,
  photos: ConfirmedPhoto[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .insert(confirmedPhotos)
      .values(photos.map((photo) => ({ sessionId, ...photo })))
      .onConflictDoNothing();
    const photosTaken = await transaction.$count(
      confirmedPhotos,
      eq(confirmedPhotos.sessionId, sessionId),
    );
    await updateFlightSession(transaction, sessionId, { photosTaken });

    const resumeIndex = Math.max(...photos.map((photo) => photo.photoIndex)) + 1;
    if (resumeIndex <= (await readMissionColumns(transaction, mission.id)).resumeIndex) return;
    const resumePoint =
      resumeIndex < mission.sequence.photoCount ? mission.sequence.getPosition(resumeIndex) : null;
    await updateMission(transaction, mission.id, { resumeIndex, resumePoint });
  });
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
    await leaveFlyingStatus(transaction, mission.id, status);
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
