import type { Mission } from "@cropmap/contracts/mission";
import type { EntityReference, EntityType } from "@cropmap/contracts/sync";
import { isProcessingStatus } from "@cropmap/contracts/mission-status";
import { and, eq, inArray, isNotNull } from "drizzle-orm";
import { v4 as createUuid, v5 as createNameUuid } from "uuid";
import { getRecordDirectory, type AccountStorage } from "../../database/account-storage.ts";
import type { Executor } from "../../database/database.ts";
import { deleteQueuedFiles, deleteSubtree } from "../../database/deletion.ts";
import { createSubtreeFilter } from "../../database/descendants.ts";
import { insertPhotos, saveField, saveMission, saveNote } from "../../database/records.ts";
import { fields } from "../../database/schema/fields.ts";
import { fileDeletions } from "../../database/schema/file-deletions.ts";
import { flightSessions } from "../../database/schema/flight-sessions.ts";
import { missions } from "../../database/schema/missions.ts";
import { outbox } from "../../database/schema/outbox.ts";
import { photos } from "../../database/schema/photos.ts";
import { scoutNotes, type LocalScoutNote } from "../../database/schema/scout-notes.ts";
import { notePhotoUploads } from "../../database/schema/uploads.ts";
import { getNotePhotoPath } from "../photos/note-photos.ts";
import { saveMissionUpload } from "../uploads/upload-actions.ts";

export const COPYABLE_ENTITY_TYPES: EntityType[] = ["field", "mission", "note"];

/**
 * Applies another device's deletion of `root`, after saving what this device has of it under new
 * IDs. The deleted IDs stay deleted.
 */
export async function keepCopyOfDeletedRecord(
  storage: AccountStorage,
  root: EntityReference,
): Promise<void> {
  await storage.database.transaction(async (transaction) => {
    const parent = root.entityType === "field" && {
      fieldId: await copyField(transaction, root.entityId),
    };

    const retainedDirectories: string[] = [];
    const oldMissions = await transaction
      .select()
      .from(missions)
      .where(createSubtreeFilter(root, "mission"));
    for (const mission of oldMissions) {
      const photoCount = await copyMission(transaction, { ...mission, ...parent });
      if (photoCount > 0)
        retainedDirectories.push(getRecordDirectory(storage, "mission", mission.id));
    }

    const oldNotes = await transaction
      .select()
      .from(scoutNotes)
      .where(createSubtreeFilter(root, "note"));
    for (const note of oldNotes) await copyNote(storage, transaction, { ...note, ...parent });

    await deleteSubtree(transaction, storage.directory, root);
    // Flight photos stay at their paths, because thousands of moves could not be atomic.
    await transaction.delete(fileDeletions).where(inArray(fileDeletions.path, retainedDirectories));
  });
  await deleteQueuedFiles(storage);
}

async function copyField(transaction: Executor, fieldId: string): Promise<string> {
  const [field] = await transaction.select().from(fields).where(eq(fields.id, fieldId));
  const id = createUuid();
  await saveField(transaction, { ...field, id, refreshedAt: null });
  return id;
}

/** Returns the number of copied photos. A processed mission without local photos is not copied. */
async function copyMission(transaction: Executor, mission: Mission): Promise<number> {
  const localPhotos = await transaction
    .select()
    .from(photos)
    .where(and(eq(photos.missionId, mission.id), isNotNull(photos.localUri)));
  if (isProcessingStatus(mission.status) && localPhotos.length === 0) return 0;

  const missionId = createUuid();
  const status = isProcessingStatus(mission.status) ? "completed" : mission.status;
  await saveMission(transaction, { ...mission, id: missionId, status });
  await moveSessions(transaction, mission.id, missionId);
  await insertPhotos(
    transaction,
    localPhotos.map((photo) => ({
      ...photo,
      id: createNameUuid(photo.sha256, missionId),
      missionId,
      uploadState: "pending",
      remoteKey: null,
    })),
  );
  if (localPhotos.length > 0) await saveMissionUpload(transaction, missionId, { isPaused: false });
  return localPhotos.length;
}

/** Sessions have no tombstones, so they keep their IDs and with them their local flight progress. */
async function moveSessions(
  transaction: Executor,
  oldMissionId: string,
  missionId: string,
): Promise<void> {
  const sessions = await transaction
    .update(flightSessions)
    .set({ missionId })
    .where(eq(flightSessions.missionId, oldMissionId))
    .returning({ id: flightSessions.id });
  for (const { id } of sessions) {
    await transaction.delete(outbox).where(eq(outbox.entityId, id));
    await transaction
      .insert(outbox)
      .values({ entityType: "session", entityId: id, operation: "create" });
  }
}

async function copyNote(
  storage: AccountStorage,
  transaction: Executor,
  note: LocalScoutNote,
): Promise<void> {
  const { fileSystem } = storage;
  const { photoId } = note;
  const noteId = createUuid();
  const oldPath = photoId && getNotePhotoPath(storage, { noteId: note.id, photoId });
  if (!photoId || !oldPath || !(await fileSystem.hasFile(oldPath))) {
    return saveNote(transaction, { ...note, id: noteId, photoId: null, photoUri: null });
  }

  const photoUri = getNotePhotoPath(storage, { noteId, photoId });
  // A copy, not a move, so the original is intact if the transaction rolls back.
  await fileSystem.writeBytes(photoUri, await fileSystem.readBytes(oldPath));
  await saveNote(transaction, { ...note, id: noteId, photoUri });
  await transaction.insert(notePhotoUploads).values({ noteId, photoId });
}
