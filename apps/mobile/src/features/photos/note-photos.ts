import { MAX_NOTE_PHOTO_BYTE_COUNT } from "@cropmap/contracts/upload";
import { eq } from "drizzle-orm";
import { v4 as createUuid } from "uuid";
import type { Account } from "../../account/account.ts";
import type { ApiClient } from "../../api/api-client.ts";
import { downloadServerFile } from "../../api/download-file.ts";
import { type AccountStorage, getRecordDirectory } from "../../database/account-storage.ts";
import { updateNote } from "../../database/records.ts";
import { scoutNotes } from "../../database/schema/scout-notes.ts";
import { notePhotoUploads } from "../../database/schema/uploads.ts";
import type { ExternalFile } from "../../services/file-system.ts";
import type { FileTransfer } from "../../services/file-transfer.ts";

export interface NotePhoto {
  noteId: string;
  photoId: string;
}

export function getNotePhotoPath(storage: AccountStorage, { noteId, photoId }: NotePhoto): string {
  return `${getRecordDirectory(storage, "note", noteId)}/${photoId}.jpg`;
}

export function getNotePhotoUrl(api: ApiClient, { noteId, photoId }: NotePhoto): string {
  return api.getUrl(`/notes/${noteId}/photos/${photoId}`);
}

/** Replaces a saved note's photo with a copy of `file` and queues its upload. Null removes it. */
export async function setNotePhoto(
  storage: AccountStorage,
  noteId: string,
  file: ExternalFile | null,
): Promise<void> {
  const { photoId, photoUri } = file
    ? await copyNotePhoto(storage, noteId, file)
    : { photoId: null, photoUri: null };

  const previousUri = await storage.database.transaction(async (transaction) => {
    const [note] = await transaction.select().from(scoutNotes).where(eq(scoutNotes.id, noteId));
    await updateNote(transaction, noteId, { photoId, photoUri });
    await transaction.delete(notePhotoUploads).where(eq(notePhotoUploads.noteId, noteId));
    if (photoId) await transaction.insert(notePhotoUploads).values({ noteId, photoId });
    return note.photoUri;
  });
  if (previousUri) await storage.fileSystem.deletePath(previousUri);
}

async function copyNotePhoto(
  storage: AccountStorage,
  noteId: string,
  file: ExternalFile,
): Promise<{ photoId: string; photoUri: string }> {
  if (file.byteCount > MAX_NOTE_PHOTO_BYTE_COUNT) {
    throw new RangeError(
      `Note photo has byteCount=${file.byteCount}; expected <= ${MAX_NOTE_PHOTO_BYTE_COUNT}`,
    );
  }
  const photoId = createUuid();
  const photoUri = getNotePhotoPath(storage, { noteId, photoId });
  await storage.fileSystem.copyExternalFile(file, photoUri);
  return { photoId, photoUri };
}

/** Resolves with the photo's `FileSystem` path, after downloading it if another device took it. */
export async function loadNotePhoto(
  account: Account,
  fileTransfer: FileTransfer,
  notePhoto: NotePhoto,
): Promise<string> {
  const path = getNotePhotoPath(account, notePhoto);
  if (await account.fileSystem.hasFile(path)) return path;

  await downloadServerFile(account.api, fileTransfer, {
    url: getNotePhotoUrl(account.api, notePhoto),
    path,
    userMessages: { notFound: "The other phone hasn't sent this photo yet." },
  });
  return path;
}
