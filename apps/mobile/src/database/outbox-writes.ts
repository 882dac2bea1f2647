import {
  WRITABLE_SCHEMAS,
  type RecordValues,
  type SyncRecord,
  type WritableEntityType,
} from "@cropmap/contracts/sync";
import { eq, getTableColumns } from "drizzle-orm";
import { chunk, isEqual, isUndefined, omitBy, pick } from "es-toolkit";
import type { Executor } from "./database.ts";
import { ENTITY_TABLES } from "./entity-tables.ts";
import { outbox } from "./schema/outbox.ts";

/** Keeps a multi-row statement below SQLite's limit of 32,766 parameters. */
export const MAX_ROWS_PER_STATEMENT = 200;

export function getWritableKeys(entityType: WritableEntityType): string[] {
  return Object.keys(WRITABLE_SCHEMAS[entityType].shape);
}

export function insertRecords(
  executor: Executor,
  entityType: WritableEntityType,
  records: SyncRecord[],
): Promise<void> {
  return executor.transaction(async (transaction) => {
    for (const batch of chunk(records, MAX_ROWS_PER_STATEMENT)) {
      await transaction.insert(ENTITY_TABLES[entityType]).values(batch);
      await transaction
        .insert(outbox)
        .values(
          batch.map(({ id }) => ({ entityType, entityId: id, operation: "create" as const })),
        );
    }
  });
}

/**
 * Writes the properties that `record` has, and queues those that are synchronized and differ.
 * Resolves with false if the record does not exist.
 */
export function updateRecord(
  executor: Executor,
  entityType: WritableEntityType,
  record: SyncRecord,
): Promise<boolean> {
  const table = ENTITY_TABLES[entityType];
  const values = omitBy(record, isUndefined);
  return executor.transaction(async (transaction) => {
    const [stored] = await transaction
      .select(pick(getTableColumns(table), Object.keys(values)))
      .from(table)
      .where(eq(table.id, record.id));
    if (!stored) return false;

    const changedKeys = Object.keys(values).filter((key) => !isEqual(values[key], stored[key]));
    if (changedKeys.length === 0) return true;
    await transaction.update(table).set(pick(values, changedKeys)).where(eq(table.id, record.id));

    const queuedKeys = getWritableKeys(entityType).filter((key) => changedKeys.includes(key));
    if (queuedKeys.length > 0) {
      await queueUpdate(transaction, entityType, record.id, pick(stored, queuedKeys));
    }
    return true;
  });
}

export function saveRecord(
  executor: Executor,
  entityType: WritableEntityType,
  record: SyncRecord,
): Promise<void> {
  return executor.transaction(async (transaction) => {
    const isUpdated = await updateRecord(transaction, entityType, record);
    if (!isUpdated) await insertRecords(transaction, entityType, [record]);
  });
}

async function queueUpdate(
  transaction: Executor,
  entityType: WritableEntityType,
  entityId: string,
  previousValues: RecordValues,
): Promise<void> {
  const entry = await transaction.select().from(outbox).where(eq(outbox.entityId, entityId)).get();
  const previousText = typeof previousValues.text === "string" ? previousValues.text : null;
  const queued = {
    serverValues: { ...previousValues, ...entry?.serverValues },
    baseText: entry?.baseText ?? previousText,
    state: "pending" as const,
    rejectionReason: null,
  };
  await transaction
    .insert(outbox)
    .values({ entityType, entityId, operation: "update", ...queued })
    .onConflictDoUpdate({ target: outbox.entityId, set: queued });
}
