import { eq, getTableColumns } from "drizzle-orm";
import { groupBy, partition, pick, sumBy } from "es-toolkit";
import type { Executor } from "../../../database/database.ts";
import { sessionMedia } from "../../../database/schema/flight-progress.ts";
import { flightSessions } from "../../../database/schema/flight-sessions.ts";
import { photos } from "../../../database/schema/photos.ts";
import { isRgbPhoto } from "../../../drone/memory-card.ts";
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
  /** Photos that other devices flew, and that are neither uploaded nor on this device. */
  otherDevicePhotoCount: number;
}

/** The files that a mission's flights from this device wrote to the drone's card. */
export async function readDroneFiles(executor: Executor, missionId: string): Promise<DroneFiles> {
  const sessions = await executor
    .select({
      sessionId: flightSessions.id,
      photosTaken: flightSessions.photosTaken,
      firstFileIndex: sessionMedia.firstFileIndex,
      files: sessionMedia.files,
    })
    .from(flightSessions)
    .leftJoin(sessionMedia, eq(flightSessions.id, sessionMedia.sessionId))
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
  const availablePhotos = storedPhotos.filter(isPhotoAvailable);
  const photosByName = groupBy(availablePhotos, (photo) => photo.fileName);

  function toDroneFile(file: DjiMediaFile, sessionId: string): DroneFile {
    const isTransferred = (photosByName[file.fileName] ?? []).some(
      (photo) => photo.sessionId === sessionId || photo.byteCount === file.fileSize,
    );
    return { ...file, sessionId, isTransferred };
  }

  const [ownSessions, otherSessions] = partition(
    sessions,
    ({ firstFileIndex }) => firstFileIndex !== null,
  );
  const files = ownSessions.flatMap((session) =>
    (session.files ?? []).map((file) => toDroneFile(file, session.sessionId)),
  );
  const ownAvailableCount = files.filter((file) => file.isTransferred && isRgbPhoto(file)).length;
  const otherAvailableCount = availablePhotos.filter(isRgbPhoto).length - ownAvailableCount;
  return {
    files,
    hasUncheckedSession: ownSessions.some((session) => session.files === null),
    otherDevicePhotoCount: Math.max(
      0,
      sumBy(otherSessions, (session) => session.photosTaken) - otherAvailableCount,
    ),
  };
}
