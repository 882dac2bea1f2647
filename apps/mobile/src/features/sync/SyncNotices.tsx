import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from "react";
import { useToast } from "../../ui/Toast.tsx";
import { RemoteDeletionSheet } from "./RemoteDeletionSheet.tsx";
import {
  useIsDroneAirborne,
  useRejectedChanges,
  useUnconfirmedDeletions,
} from "./useSyncStatus.ts";

/** Reports what sync cannot decide by itself, on any screen, but never during a flight. */
export function SyncNotices({ children }: PropsWithChildren): ReactElement {
  const showToast = useToast();
  const isDroneAirborne = useIsDroneAirborne();
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const deletion = useUnconfirmedDeletions().find(
    ({ entityId }) => !postponedIds.includes(entityId),
  );
  const rejectedCount = useRejectedChanges().length;
  const reportedCount = useRef(0);

  useEffect(() => {
    if (isDroneAirborne) return;
    if (rejectedCount > reportedCount.current) {
      showToast({
        tone: "warning",
        title: "A change couldn't be synced",
        message: "It's still on this phone. Settings says why.",
      });
    }
    reportedCount.current = rejectedCount;
  }, [rejectedCount, isDroneAirborne, showToast]);

  return (
    <>
      {children}
      {deletion && !isDroneAirborne && (
        <RemoteDeletionSheet
          key={deletion.entityId}
          deletion={deletion}
          onClose={() => setPostponedIds([...postponedIds, deletion.entityId])}
        />
      )}
    </>
  );
}
