import type { SyncRecord } from "@cropmap/contracts/sync";
import { getTableColumns, inArray } from "drizzle-orm";
import { pick, uniq } from "es-toolkit";
import type { Executor } from "../database/database.ts";
import { ENTITY_TABLES } from "../database/entity-tables.ts";
import { getWritableKeys } from "../database/outbox-writes.ts";
import { outbox, type OutboxEntry } from "../database/schema/outbox.ts";

/** The properties whose local value the server has not accepted yet. */
export function getChangedKeys(entry: OutboxEntry): string[] {
  return entry.operation === "create"
    ? getWritableKeys(entry.entityType)
    : Object.keys(entry.serverValues);
}

export function readOutboxEntries(executor: Executor, entityIds: string[]): Promise<OutboxEntry[]> {
  return executor.select().from(outbox).where(inArray(outbox.entityId, entityIds));
}

/** The current writable properties of each entry's record, by ID. */
export async function readQueuedRecords(
  executor: Executor,
  entries: OutboxEntry[],
): Promise<Map<string, SyncRecord>> {
  const recordsById = new Map<string, SyncRecord>();
  const entityIds = entries.map((entry) => entry.entityId);
  for (const entityType of uniq(entries.map((entry) => entry.entityType))) {
    const table = ENTITY_TABLES[entityType];
    const records = await executor
      .select(pick(getTableColumns(table), getWritableKeys(entityType)))
      .from(table)
      .where(inArray(table.id, entityIds));
    for (const record of records as SyncRecord[]) recordsById.set(record.id, record);
  }
  return recordsById;
}
