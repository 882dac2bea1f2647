import { MAX_NOTE_PHOTO_BYTE_COUNT } from "@cropmap/contracts/upload";
import { desc, eq } from "drizzle-orm";
import { ApiError } from "../../api/api-error.ts";
import { getRecordDirectory } from "../../database/account-storage.ts";
import { scoutNotes } from "../../database/schema/scout-notes.ts";
import { loadNotePhoto, type NotePhoto } from "../photos/note-photos.ts";
import type { WorkerStep } from "../uploads/queue-worker.ts";
import { findUploadBlocker, readUploadConditions } from "../uploads/upload-blocker.ts";
import { requireFreeSpace } from "./free-space.ts";
import type { OfflineContext } from "./offline-context.ts";

/** A note synchronizes before its photo is uploaded, and no change announces the upload. */
const RETRY_DELAY_MILLIS = 60_000;

async function saveNotePhoto(
  { account, fileTransfer }: OfflineContext,
  photo: NotePhoto,
): Promise<void> {
  const { database, fileSystem } = account;
  await requireFreeSpace(fileSystem, MAX_NOTE_PHOTO_BYTE_COUNT);
  await loadNotePhoto(account, fileTransfer, photo);
  const isNoteDeleted = (await database.$count(scoutNotes, eq(scoutNotes.id, photo.noteId))) === 0;
  if (isNoteDeleted) await fileSystem.deletePath(getRecordDirectory(account, "note", photo.noteId));
}

/** The step downloads the photos that other devices added to notes, newest first. */
export function createNotePhotoStep(context: OfflineContext): WorkerStep {
  const savedPhotoIds = new Set<string>();

  return async function saveNotePhotos(signal) {
    const notes = await context.account.database
      .select({ noteId: scoutNotes.id, photoId: scoutNotes.photoId })
      .from(scoutNotes)
      .orderBy(desc(scoutNotes.createdAt));
    let hasFailure = false;
    for (const { noteId, photoId } of notes) {
      if (!photoId || savedPhotoIds.has(photoId)) continue;
      if (signal.aborted || findUploadBlocker(await readUploadConditions(context))) return null;
      try {
        await saveNotePhoto(context, { noteId, photoId });
        savedPhotoIds.add(photoId);
      } catch (error) {
        hasFailure = true;
        // Any failure but a missing photo would repeat for the remaining ones.
        if (!(error instanceof ApiError && error.statusCode === 404)) break;
      }
    }
    return hasFailure ? RETRY_DELAY_MILLIS : null;
  };
}
