import { PARENT_REFERENCES, type SyncRecord } from "@cropmap/contracts/sync";
import { getTableColumns, inArray } from "drizzle-orm";
import { compact, groupBy, pick } from "es-toolkit";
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

/** The properties that a push sends. The server may not have a settings record to update yet. */
function getSentKeys(entry: OutboxEntry): string[] {
  if (entry.entityType === "settings") return getWritableKeys("settings");
  const parentKey = PARENT_REFERENCES[entry.entityType]?.key;
  return compact(["id", parentKey, ...getChangedKeys(entry)]);
}

/** The current values to send for each entry, by record ID. */
export async function readQueuedRecords(
  executor: Executor,
  entries: OutboxEntry[],
): Promise<Map<string, SyncRecord>> {
  const recordsById = new Map<string, SyncRecord>();
  const groups = groupBy(entries, (entry) => `${entry.entityType}:${getSentKeys(entry)}`);
  for (const group of Object.values(groups)) {
    const table = ENTITY_TABLES[group[0].entityType];
    const entityIds = group.map((entry) => entry.entityId);
    const records = await executor
      .select(pick(getTableColumns(table), getSentKeys(group[0])))
      .from(table)
      .where(inArray(table.id, entityIds));
    for (const record of records as SyncRecord[]) recordsById.set(record.id, record);
  }
  return recordsById;
}
