export const STALL_TIMEOUT_SECONDS = 60;

export interface StallTimer {
  reportProgress: () => void;
  stop: () => void;
}

/**
 * Calls `onStall` once, after `STALL_TIMEOUT_SECONDS` without progress. It counts ticks instead of
 * reading the clock, because native transfers continue while iOS suspends JavaScript.
 */
export function startStallTimer(onStall: () => void): StallTimer {
  let idleSeconds = 0;
  const interval = setInterval(() => {
    idleSeconds++;
    if (idleSeconds < STALL_TIMEOUT_SECONDS) return;
    clearInterval(interval);
    onStall();
  }, 1000);

  return {
    reportProgress() {
      idleSeconds = 0;
    },
    stop: () => clearInterval(interval),
  };
}
