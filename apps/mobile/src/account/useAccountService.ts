import { useLayoutEffect, useState } from "react";
import type { Services } from "../services/services.ts";
import { useServices } from "../services/ServicesContext.ts";
import type { Account } from "./account.ts";
import { useAccount } from "./AccountContext.ts";

/**
 * Runs a background service of the signed-in account while the caller is mounted. Returns null in
 * the first render. `startService` must have a stable identity, or the service restarts.
 */
export function useAccountService<Service extends { stop: () => unknown }>(
  startService: (account: Account, services: Services) => Service,
): Service | null {
  const account = useAccount();
  const services = useServices();
  const [service, setService] = useState<Service | null>(null);

  useLayoutEffect(() => {
    const startedService = startService(account, services);
    setService(startedService);
    return () => void startedService.stop();
  }, [account, services, startService]);

  return service;
}
