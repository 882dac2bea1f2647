import { minBy } from "es-toolkit";
import type { Clock } from "../../src/drone/clock.ts";

export interface ManualClock extends Clock {
  /** Advances the time to the earliest timer, and runs it. */
  runNextTimer: () => void;
}

export function createManualClock(startMillis: number): ManualClock {
  const timers = new Set<{ dueMillis: number; onExpire: () => void }>();
  let timeMillis = startMillis;
  return {
    getTimeMillis: () => timeMillis,
    startTimer(delayMillis, onExpire) {
      const timer = { dueMillis: timeMillis + delayMillis, onExpire };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    runNextTimer() {
      const timer = minBy([...timers], ({ dueMillis }) => dueMillis);
      if (!timer) throw new Error("No timer is pending");
      timers.delete(timer);
      timeMillis = timer.dueMillis;
      timer.onExpire();
    },
  };
}
