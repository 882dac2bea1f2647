import { createContext, type PropsWithChildren, type ReactNode, useContext } from "react";
import { useAccountService } from "../../account/useAccountService.ts";
import { type OfflineQueue, startOfflineQueue } from "./offline-queue.ts";

const OfflineQueueContext = createContext<OfflineQueue | null>(null);

export function useOfflineQueue(): OfflineQueue {
  const queue = useContext(OfflineQueueContext);
  if (!queue) throw new Error("useOfflineQueue requires an OfflineMapsProvider ancestor");
  return queue;
}

/** Downloads the signed-in account's maps, whichever screen is open. */
export function OfflineMapsProvider({ children }: PropsWithChildren): ReactNode {
  const queue = useAccountService(startOfflineQueue);
  return queue && <OfflineQueueContext value={queue}>{children}</OfflineQueueContext>;
}
