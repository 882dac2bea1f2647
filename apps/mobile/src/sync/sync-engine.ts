import { proxy } from "valtio/vanilla";
import { getUserMessage } from "../api/api-error.ts";
import { pullChanges } from "./pull.ts";
import { pushOutbox } from "./push.ts";
import { applyRemoteDeletions } from "./remote-deletions.ts";
import type { SyncContext } from "./sync-context.ts";

interface SyncState {
  /** True from the start of the first run. */
  hasStarted: boolean;
  /** Why the latest attempt failed, in the user's words. */
  failureMessage: string | null;
  /** While true, deletions from other devices are not applied. */
  isDroneAirborne: boolean;
}

export interface SyncEngine {
  /** A valtio proxy. */
  state: SyncState;
  /**
   * Sends the outbox, then reads the change feed. Resolves once the server has answered every
   * change made before the call. Rejects with `ApiError` when the server is unreachable.
   */
  synchronize: () => Promise<void>;
  setDroneAirborne: (isAirborne: boolean) => void;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const state = proxy<SyncState>({
    hasStarted: false,
    failureMessage: null,
    isDroneAirborne: false,
  });
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  async function runSync(): Promise<void> {
    queuedRun = null;
    state.hasStarted = true;
    try {
      await pushOutbox(context);
      await pullChanges(context);
      if (!state.isDroneAirborne) await applyRemoteDeletions(context);
      state.failureMessage = null;
    } catch (error) {
      state.failureMessage = getUserMessage(error);
      throw error;
    }
  }

  return {
    state,
    // Runs never overlap, and all callers that arrive during one run share the next.
    synchronize() {
      queuedRun ??= latestRun.then(runSync);
      latestRun = queuedRun.catch(() => {});
      return queuedRun;
    },
    setDroneAirborne(isAirborne) {
      state.isDroneAirborne = isAirborne;
    },
  };
}
