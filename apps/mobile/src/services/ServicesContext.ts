import { createContext, useContext, useSyncExternalStore } from "react";
import type { NetworkStatus } from "./network.ts";
import type { Services } from "./services.ts";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext ancestor");
  return services;
}

export function useNetworkStatus(): NetworkStatus {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribeToStatus, network.getStatus);
}
