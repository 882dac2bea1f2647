import { isNotNull, sql } from "drizzle-orm";
import type { AccountStorage } from "../../database/account-storage.ts";
import { photos } from "../../database/schema/photos.ts";
import { readClearableByteCount } from "../photos/clear-uploaded-photos.ts";

export interface StorageUse {
  photoByteCount: number;
  /** The part of `photoByteCount` that the server already has. */
  clearableByteCount: number;
  otherByteCount: number;
  freeByteCount: number;
}

export async function measureStorageUse({
  database,
  fileSystem,
  directory,
}: AccountStorage): Promise<StorageUse> {
  const [{ photoByteCount }] = await database
    .select({ photoByteCount: sql<number>`total(${photos.byteCount})` })
    .from(photos)
    .where(isNotNull(photos.localUri));
  return {
    photoByteCount,
    clearableByteCount: await readClearableByteCount(database),
    otherByteCount: Math.max(0, (await fileSystem.getByteCount(directory)) - photoByteCount),
    freeByteCount: await fileSystem.getFreeByteCount(),
  };
}
