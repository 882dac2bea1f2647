import { eq, getTableColumns } from "drizzle-orm";
import { groupBy, pick } from "es-toolkit";
import type { Executor } from "../../../database/database.ts";
import { sessionMedia } from "../../../database/schema/flight-progress.ts";
import { flightSessions } from "../../../database/schema/flight-sessions.ts";
import { photos } from "../../../database/schema/photos.ts";
import type { DjiMediaFile } from "../../../native/NativeDjiSdk.ts";
import { isPhotoAvailable } from "../../photos/store-photo.ts";

export interface DroneFile extends DjiMediaFile {
  sessionId: string;
  /** By download or by card import. */
  isTransferred: boolean;
}

export interface DroneFiles {
  files: DroneFile[];
  /** A session's files are unknown until its card has been checked. */
  hasUncheckedSession: boolean;
}

/** The files that a mission's flights from this device wrote to the drone's card. */
export async function readDroneFiles(executor: Executor, missionId: string): Promise<DroneFiles> {
  const sessions = await executor
    .select({ sessionId: sessionMedia.sessionId, files: sessionMedia.files })
    .from(sessionMedia)
    .innerJoin(flightSessions, eq(flightSessions.id, sessionMedia.sessionId))
    .where(eq(flightSessions.missionId, missionId))
    .orderBy(flightSessions.batteryIndex);
  const storedPhotos = await executor
    .select(
      pick(getTableColumns(photos), [
        "sessionId",
        "fileName",
        "byteCount",
        "uploadState",
        "localUri",
      ]),
    )
    .from(photos)
    .where(eq(photos.missionId, missionId));
  const photosByName = groupBy(storedPhotos.filter(isPhotoAvailable), (photo) => photo.fileName);

  function toDroneFile(file: DjiMediaFile, sessionId: string): DroneFile {
    const isTransferred = (photosByName[file.fileName] ?? []).some(
      (photo) => photo.sessionId === sessionId || photo.byteCount === file.fileSize,
    );
    return { ...file, sessionId, isTransferred };
  }

  return {
    hasUncheckedSession: sessions.some(({ files }) => files === null),
    files: sessions.flatMap(({ sessionId, files }) =>
      (files ?? []).map((file) => toDroneFile(file, sessionId)),
    ),
  };
}
