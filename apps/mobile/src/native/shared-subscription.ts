import type { Unsubscribe } from "../services/subscription.ts";

type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

/** Serves all listeners from one subscription, which lasts while there is at least one. */
export function shareSubscription<Value>(subscribeToSource: Subscribe<Value>): Subscribe<Value> {
  const listeners = new Set<(value: Value) => void>();
  let unsubscribeFromSource: Unsubscribe | null = null;

  function notifyListeners(value: Value): void {
    for (const listener of listeners) listener(value);
  }

  return (listener) => {
    listeners.add(listener);
    unsubscribeFromSource ??= subscribeToSource(notifyListeners);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      unsubscribeFromSource?.();
      unsubscribeFromSource = null;
    };
  };
}
