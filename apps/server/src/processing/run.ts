import { eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { processingRuns } from "../database/schema/processing.ts";
import { NotFoundError } from "../http/errors.ts";
import { type AccountTransaction, runAccountTransaction } from "../sync/change-feed.ts";
import type { ProductIds } from "./task.ts";

export interface Run {
  id: string;
  userId: string;
  missionId: string;
  productIds: ProductIds;
}

export const RUN_COLUMNS = {
  id: processingRuns.id,
  userId: processingRuns.userId,
  missionId: processingRuns.missionId,
  productIds: processingRuns.productIds,
};

/** The account's write lock serializes every change to the state of its runs. */
export interface RunTransaction extends AccountTransaction {
  context: ServerContext;
  run: Run;
}

/** A job has nothing to record for an account that was deleted while it ran. */
export function ignoreDeletedAccount(error: unknown): void {
  if (!(error instanceof NotFoundError)) throw error;
}

/** Calls `callback` with the run's current state, unless the run has been deleted. */
export function updateRun(
  context: ServerContext,
  { id, userId }: Run,
  callback: (runTransaction: RunTransaction) => Promise<void>,
): Promise<void> {
  return runAccountTransaction(context.database, userId, async (account) => {
    const [run] = await account.transaction
      .select(RUN_COLUMNS)
      .from(processingRuns)
      .where(eq(processingRuns.id, id));
    if (run) await callback({ ...account, context, run });
  }).catch(ignoreDeletedAccount);
}
