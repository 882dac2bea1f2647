import { isNotNull, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit";
import type { Account } from "../../account/account.ts";
import { listAccountPacks } from "../../account/basemap-packs.ts";
import { photos } from "../../database/schema/photos.ts";
import type { Basemap } from "../../services/basemap.ts";
import { readClearableByteCount } from "../photos/clear-uploaded-photos.ts";

export interface StorageUse {
  photoByteCount: number;
  /** The part of `photoByteCount` that the server already has. */
  clearableByteCount: number;
  otherByteCount: number;
  freeByteCount: number;
}

export async function measureStorageUse(
  { database, fileSystem, directory, user }: Account,
  basemap: Basemap,
): Promise<StorageUse> {
  const [{ photoByteCount }] = await database
    .select({ photoByteCount: sql<number>`total(${photos.byteCount})` })
    .from(photos)
    .where(isNotNull(photos.localUri));
  const fileByteCount = await fileSystem.getByteCount(directory);
  const packByteCount = sumBy(await listAccountPacks(basemap, user), (pack) => pack.byteCount);
  return {
    photoByteCount,
    clearableByteCount: await readClearableByteCount(database),
    otherByteCount: Math.max(0, fileByteCount - photoByteCount) + packByteCount,
    freeByteCount: await fileSystem.getFreeByteCount(),
  };
}
