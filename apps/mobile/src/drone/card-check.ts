// The app hears of no photo while it is closed or the signal is lost, and the SDK can lose an event.
// The positions in the card's files settle what was taken.
import { readPhotoMetadata } from "@cropmap/photo-metadata";
import { eq, isNull } from "drizzle-orm";
import { updateFlightSession } from "../database/records.ts";
import { confirmedPhotos, sessionMedia } from "../database/schema/flight-progress.ts";
import { flightSessions } from "../database/schema/flight-sessions.ts";
import type { DjiMediaFile } from "../native/NativeDjiSdk.ts";
import type { DroneContext } from "./drone-context.ts";
import { type FlightMission, readFlightMission } from "./flight-mission.ts";
import { saveConfirmedPhoto, type SessionReference } from "./flight-store.ts";
import { isRgbPhoto, isUsedFile, type MemoryCard } from "./memory-card.ts";
import { locatePhoto } from "./photo-locator.ts";
import { DroneError } from "./sdk-client.ts";

/** Covers the longest JPEG header that DJI cameras are known to write. */
const HEADER_BYTE_COUNT = 1_000_000;

/** Resolves with null for a file that is damaged, or shows no planned position. */
async function identifyFile(
  { fileSystem, directory }: DroneContext,
  card: MemoryCard,
  mission: FlightMission,
  file: DjiMediaFile,
): Promise<number | null> {
  const path = `${directory}/photo-header.tmp`;
  try {
    await card.downloadFile({ file, path, maxByteCount: HEADER_BYTE_COUNT });
    const result = await readPhotoMetadata({
      byteCount: await fileSystem.getByteCount(path),
      readRange: (offset, length) => fileSystem.readBytes(path, { offset, length }),
    });
    if (!result.isUsable) return null;
    const wholeMission = { startIndex: 0, endIndex: mission.sequence.photoCount };
    return locatePhoto(mission, [wholeMission], result.metadata.position)?.photoIndex ?? null;
  } catch (error) {
    if (error instanceof DroneError && (await card.isReachable())) return null;
    throw error;
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** Saves each of `files` that is not yet confirmed. Resolves with the photo indices of all. */
async function confirmFiles(
  context: DroneContext,
  card: MemoryCard,
  session: SessionReference,
  files: DjiMediaFile[],
): Promise<number[]> {
  const rows = await context.database
    .select()
    .from(confirmedPhotos)
    .where(eq(confirmedPhotos.sessionId, session.sessionId));
  const confirmedIndices = new Map(rows.map((row) => [row.fileIndex, row.photoIndex]));
  const photoIndices: number[] = [];
  for (const file of files) {
    const { fileIndex } = file;
    const photoIndex =
      confirmedIndices.get(fileIndex) ?? (await identifyFile(context, card, session.mission, file));
    if (photoIndex === null) continue;
    if (!confirmedIndices.has(fileIndex))
      await saveConfirmedPhoto(context, session, { fileIndex, photoIndex });
    photoIndices.push(photoIndex);
  }
  return photoIndices;
}

/** The quick check before a resume in the air. Resolves with the session's newest photo index. */
export async function confirmNewestPhoto(
  context: DroneContext,
  card: MemoryCard,
  session: SessionReference,
): Promise<number | null> {
  const [{ firstFileIndex }] = await context.database
    .select()
    .from(sessionMedia)
    .where(eq(sessionMedia.sessionId, session.sessionId));
  const photos = card.files.filter((file) => file.fileIndex >= firstFileIndex && isRgbPhoto(file));
  const [photoIndex = null] = await confirmFiles(context, card, session, photos.slice(-1));
  return photoIndex;
}

/** Completes the record of each session whose card has not been checked. The drone must have landed. */
export async function checkCard(context: DroneContext, card: MemoryCard): Promise<void> {
  const { database } = context;
  const uncheckedSessions = await database
    .select({
      sessionId: sessionMedia.sessionId,
      firstFileIndex: sessionMedia.firstFileIndex,
      missionId: flightSessions.missionId,
    })
    .from(sessionMedia)
    .innerJoin(flightSessions, eq(flightSessions.id, sessionMedia.sessionId))
    .where(isNull(sessionMedia.files));

  for (const { sessionId, firstFileIndex, missionId } of uncheckedSessions) {
    const mission = await readFlightMission(context, missionId);
    const files = card.files.filter((file) => file.fileIndex >= firstFileIndex && isUsedFile(file));
    const photos = files.filter(isRgbPhoto);
    if (mission) await confirmFiles(context, card, { sessionId, mission }, photos);
    await database.transaction(async (transaction) => {
      await transaction
        .update(sessionMedia)
        .set({ files })
        .where(eq(sessionMedia.sessionId, sessionId));
      // Without any of its files, the session was flown with another card.
      if (photos.length > 0)
        await updateFlightSession(transaction, sessionId, { photosTaken: photos.length });
    });
  }
}
