import { useSnapshot } from "valtio";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import type { Flight } from "../fields/useFlights.ts";
import { useUploadConditions } from "../uploads/useUploadConditions.ts";
import { getOfflineStatus, type OfflineStatus } from "./offline-status.ts";
import { OFFLINE_MAP_TABLES, readOfflineMaps } from "./offline-store.ts";
import { useOfflineQueue } from "./OfflineMapsProvider.tsx";

/** Null while it is being read, and for a flight without maps. */
export function useOfflineStatus({ missionId, products }: Flight): OfflineStatus | null {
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
