import { ENTITY_TYPES, type Change, type ChangeResult } from "@cropmap/contracts/sync";
import type { Authentication } from "../auth/tokens.ts";
import type { ServerContext } from "../context.ts";
import { getSqlState } from "../database/database.ts";
import { enqueueNotePhotoCleanup } from "../uploads/note-photo-cleanup.ts";
import { runAccountTransaction } from "./change-feed.ts";
import { deleteRecords } from "./deletion.ts";
import { saveRecords } from "./save-records.ts";

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_PATTERN = /^2[23]/;

/** Returns one result for each change. A change that is refused does not affect the others. */
export async function applyChanges(
  context: ServerContext,
  authentication: Authentication,
  changes: Change[],
): Promise<ChangeResult[]> {
  try {
    return await applyBatch(context, authentication, changes);
  } catch (error) {
    if (!INVALID_DATA_PATTERN.test(getSqlState(error) ?? "")) throw error;
    if (changes.length === 1) {
      context.logger.warn({ err: error }, "PostgreSQL refused a change");
      return [{ status: "rejected", reason: "It has a value that the server can't store." }];
    }
    // Bisection isolates the change that PostgreSQL refused.
    const middleIndex = Math.floor(changes.length / 2);
    return [
      ...(await applyChanges(context, authentication, changes.slice(0, middleIndex))),
      ...(await applyChanges(context, authentication, changes.slice(middleIndex))),
    ];
  }
}

function applyBatch(
  context: ServerContext,
  { userId, deviceId }: Authentication,
  changes: Change[],
): Promise<ChangeResult[]> {
  return runAccountTransaction(context.database, userId, async (account) => {
    const results = changes.map((): ChangeResult => ({ status: "accepted" }));
    for (const entityType of ENTITY_TYPES.filter((type) => type !== "product")) {
      const typeChanges = changes.filter((change) => change.entityType === entityType);

      const saves = typeChanges.filter((change) => change.operation === "save");
      const saveResults = await saveRecords(account, deviceId, entityType, saves);
      saves.forEach((save, index) => (results[changes.indexOf(save)] = saveResults[index]));
      if (entityType === "note") {
        const acceptedSaves = saves.filter((_, index) => saveResults[index].status === "accepted");
        await enqueueNotePhotoCleanup(context, account.transaction, acceptedSaves);
      }

      const deletions = typeChanges.filter((change) => change.operation === "delete");
      await deleteRecords(
        context,
        account,
        entityType,
        deletions.map(({ entityId }) => entityId),
      );
    }
    return results;
  });
}
