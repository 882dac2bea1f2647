const ERROR_DELAY_MILLIS = 5000;

/** Resolves with the delay until the next step in milliseconds, or with null to wait for `wake`. */
export type WorkerStep = (stopSignal: AbortSignal) => Promise<number | null>;

export interface QueueWorker {
  /** Runs a step now, or once the running step has ended. */
  wake: () => void;
  /** Aborts the running step, and resolves once it has ended. */
  stop: () => Promise<void>;
}

/** Runs one step at a time. The worker is idle until its first `wake`. */
export function createQueueWorker(runStep: WorkerStep): QueueWorker {
  const stopController = new AbortController();
  let currentRun: Promise<void> | null = null;
  let isWakePending = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleStepError(error: unknown): number {
    if (!stopController.signal.aborted) console.error("A queue step failed", error);
    return ERROR_DELAY_MILLIS;
  }

  async function runSteps(): Promise<void> {
    let delayMillis: number | null = 0;
    while ((delayMillis === 0 || isWakePending) && !stopController.signal.aborted) {
      isWakePending = false;
      delayMillis = await runStep(stopController.signal).catch(handleStepError);
    }
    currentRun = null;
    if (delayMillis && !stopController.signal.aborted) timer = setTimeout(wake, delayMillis);
  }

  function wake(): void {
    clearTimeout(timer);
    isWakePending = true;
    currentRun ??= Promise.resolve().then(runSteps);
  }

  async function stop(): Promise<void> {
    stopController.abort();
    clearTimeout(timer);
    await currentRun;
  }

  return { wake, stop };
}
