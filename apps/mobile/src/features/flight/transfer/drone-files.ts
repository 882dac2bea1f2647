import { eq } from "drizzle-orm";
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

/** A Mini reuses its file names on every card, so the size is part of a file's identity. */
export function getFileKey(fileName: string, byteCount: number): string {
  return `${fileName} ${byteCount}`;
}

/** The files that a mission's flights from this device wrote to the drone's card. */
export async function readDroneFiles(executor: Executor, missionId: string): Promise<DroneFiles> {
  const sessions = await executor
    .select({ sessionId: sessionMedia.sessionId, files: sessionMedia.files })
    .from(sessionMedia)
    .innerJoin(flightSessions, eq(flightSessions.id, sessionMedia.sessionId))
    .where(eq(flightSessions.missionId, missionId))
    .orderBy(flightSessions.batteryIndex);
  const { fileName, byteCount, uploadState, localUri } = photos;
  const storedPhotos = await executor
    .select({ fileName, byteCount, uploadState, localUri })
    .from(photos)
    .where(eq(photos.missionId, missionId));
  const storedKeys = new Set(
    storedPhotos
      .filter(isPhotoAvailable)
      .map((photo) => getFileKey(photo.fileName, photo.byteCount)),
  );
  return {
    hasUncheckedSession: sessions.some(({ files }) => files === null),
    files: sessions.flatMap(({ sessionId, files }) =>
      (files ?? []).map((file) => ({
        ...file,
        sessionId,
        isTransferred: storedKeys.has(getFileKey(file.fileName, file.fileSize)),
      })),
    ),
  };
}
