export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMillis: () => number;
  startTimer: (delayMillis: number, onExpire: () => void) => CancelTimer;
}

export const SYSTEM_CLOCK: Clock = {
  getTimeMillis: () => Date.now(),
  startTimer(delayMillis, onExpire) {
    const timer = setTimeout(onExpire, delayMillis);
    return () => clearTimeout(timer);
  },
};

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMillis()).toISOString();
}

export function waitMillis(clock: Clock, delayMillis: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(delayMillis, resolve));
}
