// No media event arrives while the app is closed or the signal is lost, and the SDK can drop one.
// The GPS tags of the card's files determine which planned photos were taken.
import { eq, isNull } from "drizzle-orm";
import { updateFlightSession, updateMission } from "../database/records.ts";
import { confirmedPhotos, sessionMedia } from "../database/schema/flight-progress.ts";
import { flightSessions } from "../database/schema/flight-sessions.ts";
import type { DjiMediaFile } from "../native/NativeDjiSdk.ts";
import { readStoredPhotoMetadata } from "../services/stored-photo-metadata.ts";
import type { DroneContext } from "./drone-context.ts";
import { type FlightMission, readFlightMission, readMissionState } from "./flight-mission.ts";
import { isRgbPhoto, isUsedFile, type MemoryCard } from "./memory-card.ts";
import { locatePhoto } from "./photo-locator.ts";
import {
  readMissionProgress,
  saveConfirmedPhotos,
  type SessionReference,
} from "./progress-store.ts";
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
    const result = await readStoredPhotoMetadata(fileSystem, path);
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

/** Resolves with the photo index of each file that shows a planned position, by file index. */
async function confirmFiles(
  context: DroneContext,
  card: MemoryCard,
  session: SessionReference,
  files: DjiMediaFile[],
): Promise<Map<number, number>> {
  const rows = await context.database
    .select()
    .from(confirmedPhotos)
    .where(eq(confirmedPhotos.sessionId, session.sessionId));
  const photoIndices = new Map(rows.map((row) => [row.fileIndex, row.photoIndex]));
  for (const file of files.filter(({ fileIndex }) => !photoIndices.has(fileIndex))) {
    const photoIndex = await identifyFile(context, card, session.mission, file);
    if (photoIndex === null) continue;
    await saveConfirmedPhotos(context, session, [{ fileIndex: file.fileIndex, photoIndex }]);
    photoIndices.set(file.fileIndex, photoIndex);
  }
  return photoIndices;
}

/** Checks one file, for a resume in the air. Resolves with the session's highest photo index. */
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
  const photoIndices = await confirmFiles(context, card, session, photos.slice(-1));
  return photoIndices.size === 0 ? null : Math.max(...photoIndices.values());
}

/** The counter in a file's name, which the files of one multispectral capture share. */
function getCaptureNumber({ fileName }: DjiMediaFile): string {
  return /_(\d{4})[_.]/.exec(fileName)?.[1] ?? fileName;
}

/** Records the session's files, without any photos that the pilot took elsewhere. */
async function checkSession(
  context: DroneContext,
  card: MemoryCard,
  session: SessionReference,
  firstFileIndex: number,
): Promise<void> {
  const { sessionId, mission } = session;
  const newFiles = card.files.filter(
    (file) => file.fileIndex >= firstFileIndex && isUsedFile(file),
  );
  const newPhotos = newFiles.filter(isRgbPhoto);
  const photoIndices = await confirmFiles(context, card, session, newPhotos);
  const photos = newPhotos.filter((photo) => photoIndices.has(photo.fileIndex));
  const captureNumbers = new Set(photos.map(getCaptureNumber));
  const files = newFiles.filter((file) => captureNumbers.has(getCaptureNumber(file)));
  const { unconfirmedRanges } = await readMissionProgress(context, mission);

  await context.database.transaction(async (transaction) => {
    await transaction
      .update(sessionMedia)
      .set({ files })
      .where(eq(sessionMedia.sessionId, sessionId));
    // Without any of its files, the session was flown with another card.
    if (photos.length > 0)
      await updateFlightSession(transaction, sessionId, { photosTaken: photos.length });
    const { status } = await readMissionState(transaction, mission.id);
    const hasEndedUnchecked = status === "ready" || status === "paused_battery";
    if (hasEndedUnchecked && unconfirmedRanges.length === 0)
      await updateMission(transaction, mission.id, { status: "completed" });
  });
}

/** Completes the record of each session whose card has not been checked. The drone must have landed. */
export async function checkCard(context: DroneContext, card: MemoryCard): Promise<void> {
  const uncheckedSessions = await context.database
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
    if (mission) await checkSession(context, card, { sessionId, mission }, firstFileIndex);
  }
}
