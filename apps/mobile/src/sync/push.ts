import {
  pushResponseSchema,
  type Change,
  type ChangeResult,
  type RecordValues,
  type SaveChange,
} from "@cropmap/contracts/sync";
import { and, eq, gt, inArray } from "drizzle-orm";
import { isEqual, pick } from "es-toolkit";
import type { ApiClient } from "../api/api-client.ts";
import { ApiError } from "../api/api-error.ts";
import type { Executor } from "../database/database.ts";
import { createSubtreeIdFilter } from "../database/descendants.ts";
import { outbox, type OutboxEntry } from "../database/schema/outbox.ts";
import { getChangedKeys, readQueuedRecords } from "./outbox-entries.ts";
import { SYNC_REQUEST_TIMEOUT_MILLIS, type SyncContext } from "./sync-context.ts";

const BATCH_CHANGE_COUNT = 200;
/** A batch ends at this JSON length, so that a slow connection completes it within the timeout. */
const BATCH_JSON_LENGTH = 256 * 1024;

interface QueuedChange {
  sequence: number;
  change: Change;
}

/** Sends each pending outbox entry once, oldest first. */
export async function pushOutbox({ database, api }: SyncContext): Promise<void> {
  let lastSequence = 0;
  for (;;) {
    const batch = await database.transaction((transaction) => readBatch(transaction, lastSequence));
    if (batch.length === 0) return;
    const results = await sendChanges(
      api,
      batch.map(({ change }) => change),
    );
    await database.transaction((transaction) => applyResults(transaction, batch, results));
    lastSequence = batch[batch.length - 1].sequence;
  }
}

async function readBatch(transaction: Executor, lastSequence: number): Promise<QueuedChange[]> {
  const entries = await transaction
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, "pending"), gt(outbox.sequence, lastSequence)))
    .orderBy(outbox.sequence)
    .limit(BATCH_CHANGE_COUNT);
  const recordsById = await readQueuedRecords(transaction, entries);

  const batch: QueuedChange[] = [];
  let jsonLength = 0;
  for (const entry of entries) {
    const change = createChange(entry, recordsById.get(entry.entityId));
    jsonLength += JSON.stringify(change).length;
    if (jsonLength > BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push({ sequence: entry.sequence, change });
  }
  return batch;
}

function createChange(entry: OutboxEntry, record: RecordValues = {}): Change {
  const { entityType, entityId, baseText } = entry;
  if (entry.operation === "delete" && entityType !== "settings") {
    return { operation: "delete", entityType, entityId };
  }
  return { operation: "save", entityType, record, changedKeys: getChangedKeys(entry), baseText };
}

async function sendChanges(api: ApiClient, changes: Change[]): Promise<ChangeResult[]> {
  try {
    const { results } = await api.request({
      method: "POST",
      path: "/sync/changes",
      body: { changes },
      responseSchema: pushResponseSchema,
      timeoutMillis: SYNC_REQUEST_TIMEOUT_MILLIS,
    });
    return results;
  } catch (error) {
    // An oversized change is alone in its batch, and must not block the entries behind it.
    if (error instanceof ApiError && error.statusCode === 413 && changes.length === 1) {
      return [{ status: "rejected", reason: error.userMessage }];
    }
    throw error;
  }
}

/** Entries are read again, because the user may have edited or deleted during the request. */
async function applyResults(
  transaction: Executor,
  batch: QueuedChange[],
  results: ChangeResult[],
): Promise<void> {
  const sequences = batch.map(({ sequence }) => sequence);
  const entries = await transaction
    .select()
    .from(outbox)
    .where(inArray(outbox.sequence, sequences));
  const recordsById = await readQueuedRecords(transaction, entries);

  const completedSequences: number[] = [];
  for (const entry of entries) {
    const index = sequences.indexOf(entry.sequence);
    if (results[index].status === "accepted") await requeueOrphans(transaction, entry);
    const update = getEntryUpdate(
      entry,
      batch[index].change,
      results[index],
      recordsById.get(entry.entityId),
    );
    if (update)
      await transaction.update(outbox).set(update).where(eq(outbox.sequence, entry.sequence));
    else completedSequences.push(entry.sequence);
  }
  await transaction.delete(outbox).where(inArray(outbox.sequence, completedSequences));
}

/** The children of a new record that was first rejected can be sent once it is accepted. */
async function requeueOrphans(transaction: Executor, parent: OutboxEntry): Promise<void> {
  const hasChildren = parent.entityType === "field" || parent.entityType === "mission";
  if (!hasChildren || parent.operation !== "create") return;
  await transaction
    .update(outbox)
    .set({ state: "pending" })
    .where(and(eq(outbox.state, "orphaned"), createSubtreeIdFilter(parent, outbox.entityId)));
}

/** Null if the entry is complete. */
function getEntryUpdate(
  entry: OutboxEntry,
  change: Change,
  result: ChangeResult,
  currentRecord: RecordValues = {},
): Partial<OutboxEntry> | null {
  if (result.status === "orphaned") return { state: "orphaned" };
  if (result.status === "rejected") return { state: "rejected", rejectionReason: result.reason };
  return change.operation === "save" ? getRemainingEdit(entry, change, currentRecord) : null;
}

function getRemainingEdit(
  entry: OutboxEntry,
  { record: sentRecord }: SaveChange,
  currentRecord: RecordValues,
): Partial<OutboxEntry> | null {
  const keys = getChangedKeys(entry).filter((key) => !isEqual(currentRecord[key], sentRecord[key]));
  if (keys.length === 0) return null;
  // `sentRecord` lacks the properties that were first edited during the request.
  const serverValues = pick({ ...entry.serverValues, ...sentRecord }, keys);
  const baseText = "text" in sentRecord ? String(sentRecord.text) : entry.baseText;
  return { operation: "update", serverValues, baseText: keys.includes("text") ? baseText : null };
}
