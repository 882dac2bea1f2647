import { ENTITY_TYPES, type EntityReference } from "@cropmap/contracts/sync";
import { and, eq, ne, notInArray } from "drizzle-orm";
import { sortBy } from "es-toolkit";
import type { AccountStorage } from "../database/account-storage.ts";
import { hasActiveFlight } from "../database/active-flight.ts";
import type { Executor } from "../database/database.ts";
import { deleteQueuedFiles, deleteSubtree } from "../database/deletion.ts";
import { createSubtreeIdFilter } from "../database/descendants.ts";
import { ENTITY_TABLES } from "../database/entity-tables.ts";
import { remoteDeletions } from "../database/schema/remote-deletions.ts";
import type { SyncContext } from "./sync-context.ts";
import { countUnsentWork, hasUnsentWork } from "./unsent-work.ts";

/**
 * Applies other devices' deletions. One that covers a mission in flight waits, and one that would
 * discard unsent work is marked for the user's confirmation.
 */
export async function applyRemoteDeletions(context: SyncContext): Promise<void> {
  const { database, directory } = context;
  await deleteObsoleteDeletions(database);
  const deletions = await database.select().from(remoteDeletions);
  for (const root of sortBy(deletions, [({ entityType }) => ENTITY_TYPES.indexOf(entityType)])) {
    await database.transaction(async (transaction) => {
      const isResolved =
        (await transaction.$count(remoteDeletions, eq(remoteDeletions.entityId, root.entityId))) ===
        0;
      if (isResolved || (await hasActiveFlight(transaction, root))) return;
      if (!hasUnsentWork(await countUnsentWork(transaction, root))) {
        await deleteSubtree(transaction, directory, root);
      } else if (!root.needsConfirmation) {
        await requestConfirmation(transaction, root);
      }
    });
  }
  await deleteQueuedFiles(context);
}

/** Applies a deletion that the user has confirmed, discarding the unsent work. */
export async function confirmRemoteDeletion(
  storage: AccountStorage,
  root: EntityReference,
): Promise<void> {
  await storage.database.transaction((transaction) =>
    deleteSubtree(transaction, storage.directory, root),
  );
  await deleteQueuedFiles(storage);
}

/** A new device receives every tombstone of the account, nearly all for records it never had. */
async function deleteObsoleteDeletions(executor: Executor): Promise<void> {
  const isUnknown = Object.values(ENTITY_TABLES).map((table) =>
    notInArray(remoteDeletions.entityId, executor.select({ id: table.id }).from(table)),
  );
  await executor.delete(remoteDeletions).where(and(...isUnknown));
}

/** The user answers once for `root`, so the deletions of its descendants are dropped. */
async function requestConfirmation(transaction: Executor, root: EntityReference): Promise<void> {
  const { entityId } = remoteDeletions;
  await transaction
    .delete(remoteDeletions)
    .where(and(createSubtreeIdFilter(root, entityId), ne(entityId, root.entityId)));
  await transaction
    .update(remoteDeletions)
    .set({ needsConfirmation: true })
    .where(eq(remoteDeletions.entityId, root.entityId));
}
