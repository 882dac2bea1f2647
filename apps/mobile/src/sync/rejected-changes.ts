import type { EntityReference } from "@cropmap/contracts/sync";
import { and, eq, ne } from "drizzle-orm";
import type { AccountStorage } from "../database/account-storage.ts";
import { assertNoActiveFlight } from "../database/active-flight.ts";
import type { Executor } from "../database/database.ts";
import { deleteQueuedFiles, deleteSubtree } from "../database/deletion.ts";
import { ENTITY_TABLES } from "../database/entity-tables.ts";
import { outbox } from "../database/schema/outbox.ts";
import { readRecordName } from "./record-names.ts";

const MAX_LISTED_CHANGE_COUNT = 20;

export interface RejectedChange extends EntityReference {
  name: string;
  reason: string;
  /** The server has no version of the record, so discarding the change deletes it. */
  isNewRecord: boolean;
}

/** The oldest ones. */
export async function listRejectedChanges(executor: Executor): Promise<RejectedChange[]> {
  const entries = await executor
    .select()
    .from(outbox)
    .where(eq(outbox.state, "rejected"))
    .orderBy(outbox.sequence)
    .limit(MAX_LISTED_CHANGE_COUNT);
  return Promise.all(
    entries.map(async ({ entityType, entityId, operation, rejectionReason }) => ({
      entityType,
      entityId,
      name: await readRecordName(executor, { entityType, entityId }),
      reason: rejectionReason ?? "",
      isNewRecord: operation === "create",
    })),
  );
}

export async function retryRejectedChanges(executor: Executor): Promise<void> {
  await executor
    .update(outbox)
    .set({ state: "pending", rejectionReason: null })
    .where(ne(outbox.state, "pending"));
}

/** Restores the server's values, or deletes a record that the server never accepted. */
export async function discardRejectedChange(
  storage: AccountStorage,
  entityId: string,
): Promise<void> {
  await storage.database.transaction(async (transaction) => {
    const [entry] = await transaction
      .delete(outbox)
      .where(and(eq(outbox.entityId, entityId), eq(outbox.state, "rejected")))
      .returning();
    if (!entry) return;
    if (entry.operation === "create") return deleteSubtree(transaction, storage.directory, entry);
    if (entry.entityType === "mission") await assertNoActiveFlight(transaction, entry);
    const table = ENTITY_TABLES[entry.entityType];
    await transaction.update(table).set(entry.serverValues).where(eq(table.id, entityId));
  });
  await deleteQueuedFiles(storage);
}
