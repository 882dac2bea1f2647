import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useSnapshot } from "valtio";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import { Badge } from "../../ui/Badge.tsx";
import { TOUCH_TARGET } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import type { Flight } from "../fields/useFlights.ts";
import { useUploadConditions } from "../uploads/useUploadConditions.ts";
import { describeOfflineStatus } from "./offline-description.ts";
import { getOfflineStatus, type OfflineStatus } from "./offline-status.ts";
import { OFFLINE_MAP_TABLES, readOfflineMaps } from "./offline-store.ts";
import { useOfflineQueue } from "./OfflineMapsProvider.tsx";
import { OfflineSheet } from "./OfflineSheet.tsx";

function useOfflineStatus({ missionId, products }: Flight): OfflineStatus | null {
  const [{ fieldId }] = products;
  const conditions = {
    ...useUploadConditions(),
    failure: useSnapshot(useOfflineQueue().failuresByFieldId)[fieldId],
  };
  const { data: fieldMaps = [] } = useDatabaseQuery({
    queryKey: ["offline-maps", fieldId],
    tables: OFFLINE_MAP_TABLES,
    read: (database) => readOfflineMaps(database, fieldId),
  });
  return getOfflineStatus(fieldMaps, missionId, conditions);
}

/** Says whether a flight's maps are on this device, and opens their download sheet. */
export function OfflineBadge({ flight }: { flight: Flight }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const status = useOfflineStatus(flight);
  if (!status) return null;
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsOpen(true)}>
        <Badge {...describeOfflineStatus(status)} />
      </Touchable>
      {isOpen && <OfflineSheet flight={flight} status={status} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the badge.
  button: {
    marginVertical: -10,
    minHeight: TOUCH_TARGET.minimum,
    maxWidth: "100%",
    justifyContent: "center",
  },
});
