import { CHANGE_WAIT_TIMEOUT_MILLIS, changeWaitResponseSchema } from "@cropmap/contracts/sync";
import { eq } from "drizzle-orm";
import { delay } from "es-toolkit";
import { subscribeKey } from "valtio/vanilla/utils";
import type { Account } from "../account/account.ts";
import { outbox } from "../database/schema/outbox.ts";
import type { Network } from "../services/network.ts";
import { readFeedPosition } from "./pull.ts";

/** A burst of changes on either side shares one run for each interval. */
const MIN_RUN_INTERVAL_MILLIS = 400;
const MIN_BACKOFF_MILLIS = 1000;
const MAX_BACKOFF_MILLIS = 30_000;
const LONG_POLL_TIMEOUT_MILLIS = CHANGE_WAIT_TIMEOUT_MILLIS + 15_000;

export interface AutoSync {
  /** Ends the current wait or backoff. */
  requestRun: () => void;
  stop: () => void;
}

/** Synchronizes at once, then after each local change, server change, reconnection and landing. */
export function startAutoSync(account: Account, network: Network): AutoSync {
  const { database, sync, credentials } = account;
  let isStopped = false;
  let failureCount = 0;
  let interruption = new AbortController();
  const requestRun = (): void => interruption.abort();

  async function synchronizeAndWait(signal: AbortSignal): Promise<void> {
    if (network.getStatus() === "offline" || credentials.isExpired) {
      return delay(MAX_BACKOFF_MILLIS, { signal });
    }
    try {
      await sync.synchronize();
      failureCount = 0;
      await waitForServerChange(account, signal);
    } catch {
      if (signal.aborted) return;
      await delay(calculateBackoffMillis(failureCount++), { signal });
    }
  }

  async function runLoop(): Promise<void> {
    while (!isStopped) {
      interruption = new AbortController();
      // Only an interrupted delay rejects.
      await synchronizeAndWait(interruption.signal).catch(() => {});
      if (!isStopped) await delay(MIN_RUN_INTERVAL_MILLIS);
    }
  }

  async function requestRunIfPending(): Promise<void> {
    const pending = await database
      .select()
      .from(outbox)
      .where(eq(outbox.state, "pending"))
      .limit(1);
    if (pending.length > 0) requestRun();
  }

  const subscriptions = [
    network.subscribeToStatus(requestRun),
    subscribeKey(sync.state, "isDroneAirborne", requestRun),
    subscribeKey(sync.state, "failureMessage", (message) => message === null && requestRun()),
    database.subscribeToWrites((isTableWritten) => {
      // A flight writes at every photo, which must not shorten the backoff.
      if (isTableWritten(outbox) && !sync.state.failureMessage)
        requestRunIfPending().catch(requestRun);
    }),
  ];
  void runLoop();

  return {
    requestRun,
    stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      requestRun();
    },
  };
}

async function waitForServerChange({ api, database }: Account, signal: AbortSignal): Promise<void> {
  const { cursor } = await readFeedPosition(database);
  await api.request({
    path: "/sync/wait",
    query: { cursor },
    responseSchema: changeWaitResponseSchema,
    timeoutMillis: LONG_POLL_TIMEOUT_MILLIS,
    signal,
  });
}

/** Exponential, with jitter so that devices do not all return at once after an outage. */
function calculateBackoffMillis(failureCount: number): number {
  return (
    Math.min(MAX_BACKOFF_MILLIS, MIN_BACKOFF_MILLIS * 2 ** failureCount) * (0.5 + Math.random() / 2)
  );
}
