import { delay, noop } from "es-toolkit";

/** Resolves after `delayMillis`, or as soon as `signal` aborts. */
export function waitUnlessAborted(delayMillis: number, signal: AbortSignal): Promise<void> {
  return delay(delayMillis, { signal }).catch(noop);
}
