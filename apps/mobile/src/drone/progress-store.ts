import type { EndReason } from "@cropmap/contracts/flight-session";
import type { PhotoRange } from "@cropmap/flight-planning";
import { eq, max } from "drizzle-orm";
import type { Executor } from "../database/database.ts";
import { updateFlightSession, updateMission } from "../database/records.ts";
import { confirmedPhotos, sessionMedia } from "../database/schema/flight-progress.ts";
import { flightSessions } from "../database/schema/flight-sessions.ts";
import type { FlightStorage } from "./drone-context.ts";
import { type FlightMission, readMissionState } from "./flight-mission.ts";
import type { Flight } from "./live-state.ts";
import { excludeRange, listUnconfirmedRanges, type MissionProgress } from "./mission-progress.ts";

export type SessionReference = Pick<Flight, "sessionId" | "mission">;

export interface ConfirmedPhoto {
  fileIndex: number;
  photoIndex: number;
}

interface SessionProgress {
  endReason: EndReason | null;
  /** Null for a session that another device flew. */
  firstPhotoIndex: number | null;
  /** Null for a session without a confirmed photo on this device. */
  lastPhotoIndex: number | null;
}

function readSessionProgress(executor: Executor, missionId: string): Promise<SessionProgress[]> {
  return executor
    .select({
      endReason: flightSessions.endReason,
      firstPhotoIndex: sessionMedia.firstPhotoIndex,
      lastPhotoIndex: max(confirmedPhotos.photoIndex),
    })
    .from(flightSessions)
    .leftJoin(sessionMedia, eq(sessionMedia.sessionId, flightSessions.id))
    .leftJoin(confirmedPhotos, eq(confirmedPhotos.sessionId, flightSessions.id))
    .where(eq(flightSessions.missionId, missionId))
    .groupBy(flightSessions.id)
    .orderBy(flightSessions.batteryIndex);
}

/** Another device's session covers the photos between this device's sessions before and after it. */
function listOtherDeviceRanges(sessions: SessionProgress[], resumeIndex: number): PhotoRange[] {
  return sessions.flatMap(({ firstPhotoIndex }, sessionIndex) => {
    if (firstPhotoIndex !== null) return [];
    const earlierIndices = sessions
      .slice(0, sessionIndex)
      .flatMap((session) => session.lastPhotoIndex ?? []);
    const startIndex = Math.max(-1, ...earlierIndices) + 1;
    const laterIndices = sessions
      .slice(sessionIndex)
      .flatMap((session) => session.firstPhotoIndex ?? []);
    const endIndex = laterIndices.find((photoIndex) => photoIndex >= startIndex) ?? resumeIndex;
    return startIndex < endIndex ? [{ startIndex, endIndex }] : [];
  });
}

/** Only the device that flew a position knows whether it was missed. Elsewhere it counts as taken. */
export async function readMissionProgress(
  { database }: FlightStorage,
  { id, sequence }: FlightMission,
): Promise<MissionProgress> {
  const { resumeIndex } = await readMissionState(database, id);
  const sessions = await readSessionProgress(database, id);
  const photos = await database
    .selectDistinct({ photoIndex: confirmedPhotos.photoIndex })
    .from(confirmedPhotos)
    .innerJoin(flightSessions, eq(flightSessions.id, confirmedPhotos.sessionId))
    .where(eq(flightSessions.missionId, id))
    .orderBy(confirmedPhotos.photoIndex);

  const startIndex = Math.min(
    resumeIndex,
    ...sessions.flatMap((session) => session.firstPhotoIndex ?? []),
  );
  const locallyUnconfirmedRanges = listUnconfirmedRanges(
    { startIndex, endIndex: sequence.photoCount },
    photos.map((photo) => photo.photoIndex),
  );
  return {
    plannedPhotoCount: sequence.photoCount,
    unconfirmedRanges: listOtherDeviceRanges(sessions, resumeIndex).reduce(
      excludeRange,
      locallyUnconfirmedRanges,
    ),
    resumeIndex,
    hasReachedEnd:
      resumeIndex === sequence.photoCount ||
      sessions.some((session) => session.endReason === "complete"),
  };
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
    if (resumeIndex <= (await readMissionState(transaction, mission.id)).resumeIndex) return;
    const resumePoint =
      resumeIndex < mission.sequence.photoCount ? mission.sequence.getPosition(resumeIndex) : null;
    await updateMission(transaction, mission.id, { resumeIndex, resumePoint });
  });
}
