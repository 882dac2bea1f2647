import type { PgBoss } from "pg-boss";
import { startExpiryCleanup } from "./auth/expiry-cleanup.ts";
import type { ServerContext } from "./context.ts";

/** Runs in the API and in the worker, because either may start first. */
export async function createQueues(_queue: PgBoss): Promise<void> {}

export async function startJobHandlers(context: ServerContext): Promise<void> {
  await startExpiryCleanup(context);
}
