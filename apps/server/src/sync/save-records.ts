import {
  MISSION_GEOMETRY_KEYS,
  PARENT_REFERENCES,
  WRITABLE_SCHEMAS,
  type ChangeResult,
  type SaveChange,
  type SyncRecord,
  type WritableEntityType,
} from "@cropmap/contracts/sync";
import { and, eq, inArray } from "drizzle-orm";
import { isEqual, mapValues, pickBy, uniq } from "es-toolkit";
import type { z } from "zod";
import { changes } from "../database/schema/changes.ts";
import type { AccountTransaction } from "./change-feed.ts";
import { createOwnedFilter, ENTITY_TABLES } from "./entity-tables.ts";
import { applyWriteRule } from "./write-rules.ts";

const IMMUTABLE_KEYS = ["id", "fieldId", "missionId", "createdAt"];

const PARTIAL_SCHEMAS = mapValues(
  WRITABLE_SCHEMAS,
  (schema: z.ZodObject<{ id: z.ZodType<string> }>): z.ZodType<SyncRecord> =>
    schema.partial().required({ id: true }),
);

/** Creates or updates records of one type. Returns one result for each of `saves`. */
export async function saveRecords(
  account: AccountTransaction,
  deviceId: string,
  entityType: WritableEntityType,
  saves: SaveChange[],
): Promise<ChangeResult[]> {
  if (saves.length === 0) return [];
  const validations = saves.map((save) => PARTIAL_SCHEMAS[entityType].safeParse(save.record));
  const records = validations.flatMap(({ data }) => data ?? []);
  const storedById = await readStoredRecords(account, entityType, records);
  const newRecords = records.filter(({ id }) => !storedById.has(id));
  const orphanIds = await findOrphanIds(account, entityType, newRecords);

  const writes: Writes = { inserts: [], updates: [] };
  const results = saves.map((save, index): ChangeResult => {
    const { data: record, error } = validations[index];
    if (error) return { status: "rejected", reason: describeValidationError(error) };
    if (orphanIds.has(record.id)) return { status: "orphaned" };

    const stored = storedById.get(record.id);
    if (!stored && !isWholeRecord(entityType, record)) {
      return { status: "rejected", reason: "The server no longer has it." };
    }
    const values = stored ? pickChangedValues(record, stored, save.changedKeys) : record;
    const decision = applyWriteRule(entityType, {
      stored,
      values,
      deviceId,
      baseText: save.baseText,
    });
    if ("rejectionReason" in decision)
      return { status: "rejected", reason: decision.rejectionReason };

    const row: SyncRecord = { ...decision.values, id: record.id };
    if (entityType === "mission" && MISSION_GEOMETRY_KEYS.some((key) => key in row)) {
      row.geometryCursor = account.initialCursor;
    }
    (stored ? writes.updates : writes.inserts).push(row);
    if (decision.conflictCopy) writes.inserts.push(decision.conflictCopy);
    return { status: "accepted" };
  });

  await executeWrites(account, entityType, writes);
  return results;
}

interface Writes {
  inserts: SyncRecord[];
  updates: SyncRecord[];
}

/** An update without values is published too, so the device receives the value that prevailed. */
async function executeWrites(
  account: AccountTransaction,
  entityType: WritableEntityType,
  { inserts, updates }: Writes,
): Promise<void> {
  const { transaction, userId } = account;
  const table = ENTITY_TABLES[entityType];
  if (inserts.length > 0) {
    await transaction.insert(table).values(inserts.map((record) => ({ ...record, userId })));
  }
  for (const update of updates) {
    await transaction
      .update(table)
      .set(update)
      .where(createOwnedFilter(entityType, userId, [update.id]));
  }
  await account.recordChanges(
    entityType,
    [...inserts, ...updates].map(({ id }) => id),
  );
}

function isWholeRecord(entityType: WritableEntityType, record: SyncRecord): boolean {
  return Object.keys(WRITABLE_SCHEMAS[entityType].shape).every((key) => key in record);
}

function pickChangedValues(
  record: SyncRecord,
  stored: SyncRecord,
  changedKeys: string[],
): Partial<SyncRecord> {
  const mutableKeys = changedKeys.filter((key) => !IMMUTABLE_KEYS.includes(key));
  return pickBy(record, (value, key) => mutableKeys.includes(key) && !isEqual(value, stored[key]));
}

function describeValidationError({ issues: [issue] }: z.ZodError): string {
  return `The server didn't accept its ${String(issue.path[0])}. ${issue.message}`;
}

async function readStoredRecords(
  { transaction, userId }: AccountTransaction,
  entityType: WritableEntityType,
  records: SyncRecord[],
): Promise<Map<string, SyncRecord>> {
  const ids = records.map(({ id }) => id);
  const rows = await transaction
    .select()
    .from(ENTITY_TABLES[entityType])
    .where(createOwnedFilter(entityType, userId, ids));
  return new Map((rows as SyncRecord[]).map((row) => [row.id, row]));
}

/** The records that have a tombstone, or whose parent this account does not have. */
async function findOrphanIds(
  { transaction, userId }: AccountTransaction,
  entityType: WritableEntityType,
  records: SyncRecord[],
): Promise<Set<string>> {
  if (records.length === 0) return new Set();
  const ids = records.map(({ id }) => id);
  const tombstones = await transaction
    .select({ id: changes.entityId })
    .from(changes)
    .where(
      and(
        eq(changes.userId, userId),
        eq(changes.entityType, entityType),
        inArray(changes.entityId, ids),
        changes.isTombstone,
      ),
    );
  const orphanIds = new Set(tombstones.map(({ id }) => id));

  const parent = PARENT_REFERENCES[entityType];
  if (!parent) return orphanIds;
  const parentTable = ENTITY_TABLES[parent.entityType];
  const referencedIds = uniq(records.map((record) => record[parent.key]));
  const parents = await transaction
    .select({ id: parentTable.id })
    .from(parentTable)
    .where(createOwnedFilter(parent.entityType, userId, referencedIds));
  const parentIds = new Set(parents.map(({ id }) => id));
  for (const record of records) {
    if (!parentIds.has(record[parent.key])) orphanIds.add(record.id);
  }
  return orphanIds;
}
