import { SHA256_HEADER, UPLOAD_CONTENT_TYPE } from "@cropmap/contracts/upload";
import { eq } from "drizzle-orm";
import { scoutNotes } from "../../database/schema/scout-notes.ts";
import { notePhotoUploads } from "../../database/schema/uploads.ts";
import { getNotePhotoPath, getNotePhotoUrl, type NotePhoto } from "../photos/note-photos.ts";
import { calculateBackoffMillis } from "./backoff.ts";
import { canSendRequests } from "./upload-blocker.ts";
import type { UploadContext } from "./upload-context.ts";

/** A `WorkerStep`. A note photo is small, so it uploads on any network, with unlimited retries. */
export async function uploadNextNotePhoto(
  context: UploadContext,
  stopSignal: AbortSignal,
): Promise<number | null> {
  const { database } = context.account;
  if (!canSendRequests(context)) return null;
  const [upload] = await database
    .select()
    .from(notePhotoUploads)
    .orderBy(notePhotoUploads.retryAtMillis)
    .limit(1);
  if (!upload) return null;
  const delayMillis = upload.retryAtMillis - Date.now();
  if (delayMillis > 0) return delayMillis;

  const isComplete = await sendNotePhoto(context, upload, stopSignal).catch(() => false);
  const isThisUpload = eq(notePhotoUploads.photoId, upload.photoId);
  if (isComplete) {
    await database.delete(notePhotoUploads).where(isThisUpload);
  } else {
    const attemptCount = upload.attemptCount + 1;
    const backoffMillis = calculateBackoffMillis(attemptCount, context.retryDelayMillis);
    await database
      .update(notePhotoUploads)
      .set({ attemptCount, retryAtMillis: Date.now() + backoffMillis })
      .where(isThisUpload);
  }
  return 0;
}

/** Resolves with true if the server has the photo, or the note no longer refers to it. */
async function sendNotePhoto(
  { account, fileTransfer }: UploadContext,
  notePhoto: NotePhoto,
  signal: AbortSignal,
): Promise<boolean> {
  const { api, database, fileSystem, sync } = account;
  await sync.synchronize();
  const [note] = await database
    .select()
    .from(scoutNotes)
    .where(eq(scoutNotes.id, notePhoto.noteId));
  if (note?.photoId !== notePhoto.photoId) return true;

  const path = getNotePhotoPath(account, notePhoto);
  const { statusCode } = await fileTransfer.uploadFile({
    method: "PUT",
    url: getNotePhotoUrl(api, notePhoto),
    headers: {
      ...api.getAuthHeaders(),
      "Content-Type": UPLOAD_CONTENT_TYPE,
      [SHA256_HEADER]: await fileSystem.computeSha256(path),
    },
    path,
    signal,
  });
  return statusCode === 204;
}
