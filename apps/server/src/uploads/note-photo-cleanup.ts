import type { SaveChange } from "@cropmap/contracts/sync";
import { eq, sql } from "drizzle-orm";
import { fromDrizzle, type PgBoss } from "pg-boss";
import type { ServerContext } from "../context.ts";
import type { Transaction } from "../database/database.ts";
import { scoutNotes } from "../database/schema/scout-notes.ts";
import { CLEANUP_QUEUE_OPTIONS, CLEANUP_WORKER_OPTIONS } from "../storage/object-cleanup.ts";
import { getNotePhotoKey, getNotePrefix } from "../storage/object-keys.ts";

const QUEUE_NAME = "note-photo-cleanup";

interface CleanupJob {
  noteId: string;
}

export function createNotePhotoCleanupQueue(queue: PgBoss): Promise<void> {
  return queue.createQueue(QUEUE_NAME, CLEANUP_QUEUE_OPTIONS);
}

/** Enqueues a job for each of `noteSaves` that may have replaced or removed a photo. */
export async function enqueueNotePhotoCleanup(
  { queue }: ServerContext,
  transaction: Transaction,
  noteSaves: SaveChange[],
): Promise<void> {
  const jobs = noteSaves
    .filter(({ changedKeys }) => changedKeys.includes("photoId"))
    .map(({ record }) => ({ data: { noteId: String(record.id) } satisfies CleanupJob }));
  if (jobs.length > 0) await queue.insert(QUEUE_NAME, jobs, { db: fromDrizzle(transaction, sql) });
}

async function deleteReplacedPhotos(
  { database, objectStore }: ServerContext,
  noteId: string,
): Promise<void> {
  // Listing precedes the query, so a photo that is set and uploaded in between is not deleted.
  const keys = await objectStore.listKeys(getNotePrefix(noteId));
  const [note] = await database.select().from(scoutNotes).where(eq(scoutNotes.id, noteId));
  const currentKey = note?.photoId && getNotePhotoKey(noteId, note.photoId);
  for (const key of keys) {
    if (key !== currentKey) await objectStore.deleteObject(key);
  }
}

export async function startNotePhotoCleanup(context: ServerContext): Promise<void> {
  await context.queue.work<CleanupJob>(QUEUE_NAME, CLEANUP_WORKER_OPTIONS, ([{ data }]) =>
    deleteReplacedPhotos(context, data.noteId),
  );
}
