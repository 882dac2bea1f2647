import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { type OfflineQueue, startOfflineQueue } from "./offline-queue.ts";

const OfflineQueueContext = createContext<OfflineQueue | null>(null);

export function useOfflineQueue(): OfflineQueue {
  const queue = useContext(OfflineQueueContext);
  if (!queue) throw new Error("useOfflineQueue requires an OfflineMapsProvider ancestor");
  return queue;
}

/** Downloads the signed-in account's maps, whichever screen is open. */
export function OfflineMapsProvider({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  const services = useServices();
  const [queue, setQueue] = useState<OfflineQueue | null>(null);

  useLayoutEffect(() => {
    const startedQueue = startOfflineQueue(account, services);
    setQueue(startedQueue);
    return () => void startedQueue.stop();
  }, [account, services]);

  return queue && <OfflineQueueContext value={queue}>{children}</OfflineQueueContext>;
}
