import { type ScoutNote, scoutNoteSchema } from "@cropmap/contracts/scout-note";
import { MAX_NOTE_PHOTO_BYTE_COUNT } from "@cropmap/contracts/upload";
import { v4 as createUuid } from "uuid";
import { z } from "zod";
import type { AccountStorage } from "../../database/account-storage.ts";
import { deleteNote, saveNote, updateNoteText } from "../../database/records.ts";
import type { ExternalFile } from "../../services/file-system.ts";
import { type NotePhoto, setNotePhoto } from "../photos/note-photos.ts";

type PhotoChoice =
  { source: "saved"; photo: NotePhoto } | { source: "picked"; file: ExternalFile } | null;

export const noteFormSchema = z
  .object({
    text: scoutNoteSchema.shape.text,
    photo: z
      .custom<PhotoChoice>()
      .refine(
        (photo) => photo?.source !== "picked" || photo.file.byteCount <= MAX_NOTE_PHOTO_BYTE_COUNT,
        "This photo is too large. Choose another.",
      ),
  })
  .refine(({ text, photo }) => text !== "" || photo !== null, {
    path: ["text"],
    message: "Write what you see, or add a photo.",
  });
export type NoteFormValues = z.infer<typeof noteFormSchema>;

/** What is fixed when the editor opens. */
export type NoteLocation = Pick<ScoutNote, "fieldId" | "productId" | "lat" | "lng">;

export const EMPTY_NOTE_VALUES: NoteFormValues = { text: "", photo: null };

export function getNoteFormValues({ id, text, photoId }: ScoutNote): NoteFormValues {
  return { text, photo: photoId ? { source: "saved", photo: { noteId: id, photoId } } : null };
}

/** A note may have a photo and no text. */
export function getNoteTitle({ text }: ScoutNote): string {
  return text || "Photo";
}

/** Leaves no note if the photo cannot be stored, so it may be repeated after a failure. */
export async function saveNewNote(
  storage: AccountStorage,
  { fieldId, productId, lat, lng }: NoteLocation,
  { text, photo }: NoteFormValues,
): Promise<void> {
  const id = createUuid();
  const createdAt = new Date().toISOString();
  await saveNote(storage.database, {
    id,
    fieldId,
    productId,
    lat,
    lng,
    text,
    photoId: null,
    isConflictCopy: false,
    createdAt,
    updatedAt: createdAt,
  });
  if (photo?.source !== "picked") return;
  try {
    await setNotePhoto(storage, id, photo.file);
  } catch (error) {
    await deleteNote(storage, id);
    throw error;
  }
}

/** Writes only what differs from `initialValues`, which keeps another device's other changes. */
export async function saveNoteChanges(
  storage: AccountStorage,
  noteId: string,
  initialValues: NoteFormValues,
  { text, photo }: NoteFormValues,
): Promise<void> {
  if (photo?.source === "picked") await setNotePhoto(storage, noteId, photo.file);
  if (!photo && initialValues.photo) await setNotePhoto(storage, noteId, null);
  await updateNoteText(storage.database, noteId, { baseText: initialValues.text, text });
}
