import { and, eq, inArray, isNotNull, type SQL, sql } from "drizzle-orm";
import { chunk, sumBy } from "es-toolkit";
import type { AccountStorage } from "../../database/account-storage.ts";
import type { Executor } from "../../database/database.ts";
import { photos } from "../../database/schema/photos.ts";

const BATCH_PHOTO_COUNT = 50;

function createClearableFilter(missionId?: string): SQL | undefined {
  return and(
    eq(photos.uploadState, "uploaded"),
    isNotNull(photos.localUri),
    missionId ? eq(photos.missionId, missionId) : undefined,
  );
}

/** The number of bytes that `clearUploadedPhotos` would free for the whole account. */
export async function readClearableByteCount(executor: Executor): Promise<number> {
  const [{ byteCount }] = await executor
    .select({ byteCount: sql<number>`total(${photos.byteCount})` })
    .from(photos)
    .where(createClearableFilter());
  return byteCount;
}

/**
 * Deletes the local files of the photos that the server has confirmed, in one mission or in all.
 * Resolves with the number of bytes freed.
 */
export async function clearUploadedPhotos(
  { database, fileSystem }: AccountStorage,
  missionId?: string,
): Promise<number> {
  const clearable = await database
    .select({ id: photos.id, localUri: photos.localUri, byteCount: photos.byteCount })
    .from(photos)
    .where(createClearableFilter(missionId));
  for (const batch of chunk(clearable, BATCH_PHOTO_COUNT)) {
    await Promise.all(batch.map(({ localUri }) => fileSystem.deletePath(localUri!)));
    const photoIds = batch.map(({ id }) => id);
    await database.update(photos).set({ localUri: null }).where(inArray(photos.id, photoIds));
  }
  return sumBy(clearable, ({ byteCount }) => byteCount);
}
