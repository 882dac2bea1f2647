import type { DeletableEntityType, EntityReference } from "@cropmap/contracts/sync";
import { and, eq, sql } from "drizzle-orm";
import { getRecordDirectory, type AccountStorage, type FileOwnerType } from "./account-storage.ts";
import { assertNoActiveFlight } from "./active-flight.ts";
import type { Executor } from "./database.ts";
import { createSubtreeFilter, createSubtreeIdFilter } from "./descendants.ts";
import { ENTITY_TABLES } from "./entity-tables.ts";
import { fileDeletions } from "./schema/file-deletions.ts";
import { outbox } from "./schema/outbox.ts";
import { photos } from "./schema/photos.ts";
import { remoteDeletions } from "./schema/remote-deletions.ts";

const FILE_OWNER_TYPES: FileOwnerType[] = ["field", "mission", "product", "note"];

/** Deletes a record, its descendants and their files here, and queues the deletion. */
export async function deleteRecord(
  storage: AccountStorage,
  entityType: DeletableEntityType,
  entityId: string,
): Promise<void> {
  await storage.database.transaction(async (transaction) => {
    await deleteSubtree(transaction, storage.directory, { entityType, entityId });
    await transaction
      .insert(outbox)
      .values({ entityType, entityId, operation: "delete" })
      .onConflictDoNothing();
  });
  await deleteQueuedFiles(storage);
}

/**
 * Deletes rows and their sync state, and queues their files for `deleteQueuedFiles`. Rejects if
 * they include a mission in flight.
 */
export async function deleteSubtree(
  transaction: Executor,
  directory: string,
  root: EntityReference,
): Promise<void> {
  await assertNoActiveFlight(transaction, root);
  for (const path of await listSubtreePaths(transaction, directory, root)) {
    await transaction.insert(fileDeletions).values({ path }).onConflictDoNothing();
  }
  await transaction.delete(outbox).where(createSubtreeIdFilter(root, outbox.entityId));
  await transaction
    .delete(remoteDeletions)
    .where(createSubtreeIdFilter(root, remoteDeletions.entityId));
  const table = ENTITY_TABLES[root.entityType];
  await transaction.delete(table).where(eq(table.id, root.entityId));
}

/** A path that cannot be deleted now stays queued for the next call. */
export async function deleteQueuedFiles({ database, fileSystem }: AccountStorage): Promise<void> {
  const queued = await database.select().from(fileDeletions);
  await Promise.allSettled(
    queued.map(async ({ path }) => {
      await fileSystem.deletePath(path);
      await database.delete(fileDeletions).where(eq(fileDeletions.path, path));
    }),
  );
}

async function listSubtreePaths(
  transaction: Executor,
  directory: string,
  root: EntityReference,
): Promise<string[]> {
  // The photos of a mission that was kept as a copy are outside its directory.
  const isOutsideDirectory = sql`instr(${photos.localUri}, ${photos.missionId}) = 0`;
  const separatePhotos = await transaction
    .select({ localUri: photos.localUri })
    .from(photos)
    .where(
      and(
        createSubtreeFilter(root, "photo"),
        root.entityType === "photo" ? undefined : isOutsideDirectory,
      ),
    );

  const paths = separatePhotos.flatMap(({ localUri }) => localUri ?? []);
  for (const entityType of FILE_OWNER_TYPES) {
    const table = ENTITY_TABLES[entityType];
    const rows = await transaction
      .select({ id: table.id })
      .from(table)
      .where(createSubtreeFilter(root, entityType));
    paths.push(...rows.map(({ id }) => getRecordDirectory({ directory }, entityType, String(id))));
  }
  return paths;
}
