export const MAX_RETRY_COUNT = 5;
export const DEFAULT_RETRY_DELAY_MILLIS = 4000;

/** Doubles with each failure, up to the delay of the last retry. `failureCount` starts at 1. */
export function calculateBackoffMillis(failureCount: number, retryDelayMillis: number): number {
  return retryDelayMillis * 2 ** (Math.min(failureCount, MAX_RETRY_COUNT) - 1);
}

/** Delays the next attempt after consecutive failures. */
export interface Backoff {
  recordFailure: () => void;
  reset: () => void;
  hasFailures: () => boolean;
  getRemainingMillis: () => number;
}

export function createBackoff(retryDelayMillis: number): Backoff {
  let failureCount = 0;
  let resumeAtMillis = 0;
  return {
    recordFailure() {
      failureCount++;
      resumeAtMillis = Date.now() + calculateBackoffMillis(failureCount, retryDelayMillis);
    },
    reset() {
      failureCount = 0;
      resumeAtMillis = 0;
    },
    hasFailures: () => failureCount > 0,
    getRemainingMillis: () => Math.max(0, resumeAtMillis - Date.now()),
  };
}
