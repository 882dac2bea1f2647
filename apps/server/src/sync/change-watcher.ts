import { setTimeout as delay } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { uniq } from "es-toolkit";
import type { ServerContext } from "../context.ts";
import { changes } from "../database/schema/changes.ts";

const POLL_INTERVAL_MILLIS = 200;

export interface ChangeWatcher {
  /** Resolves with true once the user has a change after `cursor`, or false when `signal` aborts. */
  waitForChange: (userId: string, cursor: number, signal: AbortSignal) => Promise<boolean>;
  /** Ends all current and future waits. */
  close: () => void;
}

interface Waiter {
  userId: string;
  cursor: number;
  resolve: (hasChanges: boolean) => void;
}

/** One query for each interval serves all waiting devices, and sees the writes of any process. */
export function createChangeWatcher({ database, logger }: ServerContext): ChangeWatcher {
  const waiters = new Set<Waiter>();
  let isPolling = false;
  let isClosed = false;

  async function notifyWaiters(): Promise<void> {
    const userIds = uniq([...waiters].map((waiter) => waiter.userId));
    const { rows } = await database.execute<{ id: string; cursor: string | null }>(sql`
      select id, (select max(sequence) from ${changes} where user_id = id) as cursor
      from unnest(${sql.param(userIds)}::uuid[]) as id`);
    const cursorsByUserId = new Map(rows.map(({ id, cursor }) => [id, Number(cursor)]));
    for (const waiter of waiters) {
      if ((cursorsByUserId.get(waiter.userId) ?? 0) > waiter.cursor) waiter.resolve(true);
    }
  }

  async function pollChanges(): Promise<void> {
    isPolling = true;
    while (waiters.size > 0) {
      await notifyWaiters().catch((error) => logger.warn({ err: error }, "Change poll failed"));
      await delay(POLL_INTERVAL_MILLIS);
    }
    isPolling = false;
  }

  return {
    async waitForChange(userId, cursor, signal) {
      if (isClosed || signal.aborted) return false;
      const { promise, resolve } = Promise.withResolvers<boolean>();
      const waiter = { userId, cursor, resolve };
      signal.addEventListener("abort", () => resolve(false));
      waiters.add(waiter);
      if (!isPolling) void pollChanges();
      return promise.finally(() => waiters.delete(waiter));
    },
    close() {
      isClosed = true;
      for (const waiter of waiters) waiter.resolve(false);
    },
  };
}
