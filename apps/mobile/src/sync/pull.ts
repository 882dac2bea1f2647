import {
  changePageSchema,
  ENTITY_TYPES,
  MISSION_GEOMETRY_KEYS,
  PARENT_REFERENCES,
  RECORD_SCHEMAS,
  type ChangePage,
  type EntityType,
  type SyncRecord,
} from "@cropmap/contracts/sync";
import { eq, inArray, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { chunk, partition, pick, uniq } from "es-toolkit";
import type { Executor } from "../database/database.ts";
import { ENTITY_TABLES } from "../database/entity-tables.ts";
import { MAX_ROWS_PER_STATEMENT } from "../database/outbox-writes.ts";
import { outbox } from "../database/schema/outbox.ts";
import { photos } from "../database/schema/photos.ts";
import { remoteDeletions } from "../database/schema/remote-deletions.ts";
import { syncCursor } from "../database/schema/sync-cursor.ts";
import { getChangedKeys, readOutboxEntries, readQueuedRecords } from "./outbox-entries.ts";
import { SYNC_REQUEST_TIMEOUT_MILLIS, type SyncContext } from "./sync-context.ts";

export async function readFeedPosition(
  executor: Executor,
): Promise<{ cursor: number; isComplete: boolean }> {
  const position = await executor.select().from(syncCursor).get();
  return position ?? { cursor: 0, isComplete: false };
}

/** Reads the change feed to its end. Each page and its cursor are stored in one transaction. */
export async function pullChanges({ database, api }: SyncContext): Promise<void> {
  for (;;) {
    const { cursor, isComplete } = await readFeedPosition(database);
    const page = await api.request({
      path: "/sync/changes",
      query: { cursor, isComplete: String(isComplete) },
      responseSchema: changePageSchema,
      timeoutMillis: SYNC_REQUEST_TIMEOUT_MILLIS,
    });
    await database.transaction((transaction) => applyPage(transaction, page));
    if (!page.hasMore) return;
  }
}

async function applyPage(transaction: Executor, page: ChangePage): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    for (const batch of chunk(page.records[entityType] ?? [], MAX_ROWS_PER_STATEMENT)) {
      const records = await omitOrphans(transaction, entityType, batch);
      await storeRecords(transaction, entityType, await mergeLocalChanges(transaction, records));
    }
  }
  for (const batch of chunk(page.tombstones, MAX_ROWS_PER_STATEMENT)) {
    await transaction.insert(remoteDeletions).values(batch).onConflictDoNothing();
  }
  const position = {
    id: 1,
    cursor: page.cursor,
    isComplete: !page.hasMore,
    syncedAt: new Date().toISOString(),
  };
  await transaction
    .insert(syncCursor)
    .values(position)
    .onConflictDoUpdate({ target: syncCursor.id, set: position });
}

/** Omits the records whose parent this device has deleted. */
async function omitOrphans(
  transaction: Executor,
  entityType: EntityType,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const parent = PARENT_REFERENCES[entityType];
  if (!parent) return records;
  const table = ENTITY_TABLES[parent.entityType];
  const parents = await transaction
    .select({ id: table.id })
    .from(table)
    .where(inArray(table.id, uniq(records.map((record) => record[parent.key]))));
  const parentIds = new Set(parents.map(({ id }) => id));
  return records.filter((record) => parentIds.has(record[parent.key]));
}

/** Unsent local values take precedence over the server's, and an unsent deletion over the record. */
async function mergeLocalChanges(
  transaction: Executor,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const entries = await readOutboxEntries(
    transaction,
    records.map(({ id }) => id),
  );
  const entriesById = new Map(entries.map((entry) => [entry.entityId, entry]));
  const localRecordsById = await readQueuedRecords(transaction, entries);

  const mergedRecords = records.filter(({ id }) => !entriesById.has(id));
  for (const record of records) {
    const entry = entriesById.get(record.id);
    const localRecord = localRecordsById.get(record.id);
    if (!entry || !localRecord) continue;
    const changedKeys = getChangedKeys(entry);
    mergedRecords.push({ ...record, ...pick(localRecord, changedKeys) });
    await transaction
      .update(outbox)
      .set({
        operation: "update",
        serverValues: { ...entry.serverValues, ...pick(record, changedKeys) },
      })
      .where(eq(outbox.sequence, entry.sequence));
  }
  return mergedRecords;
}

/** A mission arrives without its geometry when this device already has it. */
async function storeRecords(
  transaction: Executor,
  entityType: EntityType,
  records: SyncRecord[],
): Promise<void> {
  const [partialRecords, wholeRecords] = partition(
    records,
    (record) => entityType === "mission" && !MISSION_GEOMETRY_KEYS.every((key) => key in record),
  );
  const table = ENTITY_TABLES[entityType];
  for (const { id, ...values } of partialRecords) {
    await transaction.update(table).set(values).where(eq(table.id, id));
  }
  await upsertRecords(transaction, entityType, wholeRecords);
}

/** Columns that are not synchronized keep their values. */
async function upsertRecords(
  transaction: Executor,
  entityType: EntityType,
  records: SyncRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const set: Record<string, SQL> = {};
  for (const key of Object.keys(RECORD_SCHEMAS[entityType].shape)) {
    if (key !== "id") set[key] = sql`excluded.${sql.identifier(toSnakeCase(key))}`;
  }
  if (entityType === "photo") {
    // The server knows only whether a photo has arrived; "uploading" and "failed" are local.
    set.uploadState = sql`iif(excluded.upload_state = 'uploaded', 'uploaded', ${photos.uploadState})`;
  }
  const table = ENTITY_TABLES[entityType];
  await transaction.insert(table).values(records).onConflictDoUpdate({ target: table.id, set });
}
