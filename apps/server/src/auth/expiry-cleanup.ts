import { lt, sql } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import type { Database } from "../database/database.ts";
import {
  authTokens,
  emailCodes,
  rateLimits,
  ssoAttempts,
  ssoCodes,
} from "../database/schema/auth.ts";

const QUEUE_NAME = "delete-expired-credentials";
const HOURLY_CRON = "0 * * * *";

export async function startExpiryCleanup({ queue, database }: ServerContext): Promise<void> {
  await queue.createQueue(QUEUE_NAME);
  await queue.schedule(QUEUE_NAME, HOURLY_CRON);
  await queue.work(QUEUE_NAME, { pollingIntervalSeconds: 60 }, () =>
    deleteExpiredCredentials(database),
  );
}

export async function deleteExpiredCredentials(database: Database): Promise<void> {
  for (const table of [authTokens, emailCodes, rateLimits, ssoAttempts, ssoCodes]) {
    await database.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
}
