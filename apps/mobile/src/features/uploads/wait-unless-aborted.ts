/** Resolves after `delayMillis`, or as soon as `signal` aborts. */
export function waitUnlessAborted(delayMillis: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, delayMillis);
    signal.addEventListener("abort", endWait);
    if (signal.aborted) endWait();

    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", endWait);
      resolve();
    }
  });
}
