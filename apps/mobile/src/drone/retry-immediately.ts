interface RetryPolicy {
  attemptCount: number;
  canRetry: (error: unknown) => boolean;
}

/** Unlike es-toolkit's `retry` it uses no timer, because timers stop while the app is in the background. */
export async function retryImmediately<Result>(
  task: () => Promise<Result>,
  { attemptCount, canRetry }: RetryPolicy,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await task();
    } catch (error) {
      if (attempt === attemptCount || !canRetry(error)) throw error;
    }
  }
}
