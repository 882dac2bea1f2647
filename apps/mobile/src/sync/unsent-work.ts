import { formatCount } from "@cropmap/contracts/formatting";
import type { EntityReference } from "@cropmap/contracts/sync";
import { and, countDistinct, eq, inArray, isNotNull, ne, notInArray, or } from "drizzle-orm";
import type { Executor } from "../database/database.ts";
import { createSubtreeFilter, createSubtreeIdFilter } from "../database/descendants.ts";
import { outbox } from "../database/schema/outbox.ts";
import { CAPTURE_KEY, photos } from "../database/schema/photos.ts";
import { scoutNotes } from "../database/schema/scout-notes.ts";
import { notePhotoUploads } from "../database/schema/uploads.ts";

export const UNSENT_WORK_TABLES = [outbox, photos, notePhotoUploads];

/** What exists only on this device. */
export interface UnsentWork {
  /** The files of a multispectral capture count once. */
  photoCount: number;
  noteCount: number;
  /** Deletions, and changed fields, missions, flight sessions and settings. */
  changeCount: number;
}

/** Counts within `root` and its descendants, or within the whole account. */
export async function countUnsentWork(
  executor: Executor,
  root?: EntityReference,
): Promise<UnsentWork> {
  const outboxScope = root && createSubtreeIdFilter(root, outbox.entityId);
  const photoScope = root && createSubtreeFilter(root, "photo");
  const isUnsentPhoto = and(isNotNull(photos.localUri), ne(photos.uploadState, "uploaded"));
  const noteScope = root && createSubtreeFilter(root, "note");
  const isUnsentNote = or(
    inArray(scoutNotes.id, executor.select({ id: outbox.entityId }).from(outbox)),
    inArray(scoutNotes.id, executor.select({ id: notePhotoUploads.noteId }).from(notePhotoUploads)),
  );
  const isOtherChange = or(
    notInArray(outbox.entityType, ["note", "photo"]),
    eq(outbox.operation, "delete"),
  );
  const [{ photoCount }] = await executor
    .select({ photoCount: countDistinct(CAPTURE_KEY) })
    .from(photos)
    .where(and(isUnsentPhoto, photoScope));
  return {
    photoCount,
    noteCount: await executor.$count(scoutNotes, and(isUnsentNote, noteScope)),
    changeCount: await executor.$count(outbox, and(isOtherChange, outboxScope)),
  };
}

export function hasUnsentWork({ photoCount, noteCount, changeCount }: UnsentWork): boolean {
  return photoCount + noteCount + changeCount > 0;
}

/** For example "12 photos, 1 note and 2 changes". */
export function formatUnsentWork({ photoCount, noteCount, changeCount }: UnsentWork): string {
  const countsByNoun = { photo: photoCount, note: noteCount, change: changeCount };
  const parts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const lastPart = parts.pop() ?? "";
  return parts.length > 0 ? `${parts.join(", ")} and ${lastPart}` : lastPart;
}
