import { ENTITY_TYPES, type EntityReference } from "@cropmap/contracts/sync";
import { and, eq, inArray, ne } from "drizzle-orm";
import { sortBy } from "es-toolkit";
import type { AccountStorage } from "../database/account-storage.ts";
import type { Executor } from "../database/database.ts";
import { deleteQueuedFiles, deleteSubtree } from "../database/deletion.ts";
import { createSubtreeFilter } from "../database/descendants.ts";
import { ENTITY_TABLES } from "../database/entity-tables.ts";
import { missions } from "../database/schema/missions.ts";
import { remoteDeletions } from "../database/schema/remote-deletions.ts";
import type { SyncContext } from "./sync-context.ts";
import { countUnsentWork, hasUnsentWork } from "./unsent-work.ts";

/**
 * Applies other devices' deletions. One that covers a mission in flight waits, and one that would
 * discard unsent work is marked for the user's confirmation.
 */
export async function applyRemoteDeletions(context: SyncContext): Promise<void> {
  const { database, directory, deviceId } = context;
  const deletions = await database.select().from(remoteDeletions);
  for (const root of sortBy(deletions, [({ entityType }) => ENTITY_TYPES.indexOf(entityType)])) {
    await database.transaction(async (transaction) => {
      if (await hasMissionInFlight(transaction, root, deviceId)) return;
      if (!hasUnsentWork(await countUnsentWork(transaction, root))) {
        await completeRemoteDeletion(transaction, directory, root);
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
    completeRemoteDeletion(transaction, storage.directory, root),
  );
  await deleteQueuedFiles(storage);
}

export async function completeRemoteDeletion(
  transaction: Executor,
  directory: string,
  root: EntityReference,
): Promise<void> {
  await deleteSubtree(transaction, directory, root);
  await transaction.delete(remoteDeletions).where(eq(remoteDeletions.entityId, root.entityId));
}

async function hasMissionInFlight(
  transaction: Executor,
  root: EntityReference,
  deviceId: string,
): Promise<boolean> {
  const isInFlight = and(eq(missions.status, "flying"), eq(missions.flyingDeviceId, deviceId));
  return (
    (await transaction.$count(missions, and(createSubtreeFilter(root, "mission"), isInFlight))) > 0
  );
}

/** The user answers once for `root`, so the deletions of its descendants are dropped. */
async function requestConfirmation(transaction: Executor, root: EntityReference): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const table = ENTITY_TABLES[entityType];
    const descendantIds = transaction
      .select({ id: table.id })
      .from(table)
      .where(and(createSubtreeFilter(root, entityType), ne(table.id, root.entityId)));
    await transaction
      .delete(remoteDeletions)
      .where(inArray(remoteDeletions.entityId, descendantIds));
  }
  await transaction
    .update(remoteDeletions)
    .set({ needsConfirmation: true })
    .where(eq(remoteDeletions.entityId, root.entityId));
}
