import type { CodegenTypes, EventSubscription } from "react-native";

export interface EventChannel<Payload> {
  subscribe: CodegenTypes.EventEmitter<Payload>;
  emit: (payload: Payload) => void;
}

export function createEventChannel<Payload>(): EventChannel<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      // A TurboModule's subscription has only `remove`, although its declared type has more.
      return { remove: (): void => void listeners.delete(listener) } as EventSubscription;
    },
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  };
}
