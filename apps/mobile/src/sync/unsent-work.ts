import { formatCount } from "@cropmap/contracts/formatting";
import type { EntityReference } from "@cropmap/contracts/sync";
import { and, eq, isNotNull, ne, notInArray } from "drizzle-orm";
import type { Executor } from "../database/database.ts";
import { createSubtreeFilter, createSubtreeOutboxFilter } from "../database/descendants.ts";
import { outbox } from "../database/schema/outbox.ts";
import { photos } from "../database/schema/photos.ts";

/** What exists only on this device. */
export interface UnsentWork {
  photoCount: number;
  noteCount: number;
  /** Changed fields, missions, flight sessions and settings. */
  changeCount: number;
}

/** Counts within `root` and its descendants, or within the whole account. */
export async function countUnsentWork(
  executor: Executor,
  root?: EntityReference,
): Promise<UnsentWork> {
  const outboxScope = root && createSubtreeOutboxFilter(root);
  const photoScope = root && createSubtreeFilter(root, "photo");
  const isUnsentPhoto = and(isNotNull(photos.localUri), ne(photos.uploadState, "uploaded"));
  const isOtherChange = notInArray(outbox.entityType, ["note", "photo"]);
  return {
    photoCount: await executor.$count(photos, and(isUnsentPhoto, photoScope)),
    noteCount: await executor.$count(outbox, and(eq(outbox.entityType, "note"), outboxScope)),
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
