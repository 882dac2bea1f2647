import type { Unsubscribe } from "./subscription.ts";

export type NetworkStatus = "offline" | "cellular" | "wifi";

export interface Network {
  getStatus: () => NetworkStatus;
  subscribeToStatus: (listener: () => void) => Unsubscribe;
}
