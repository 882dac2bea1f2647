import type { EntityReference } from "@cropmap/contracts/sync";
import { hasActiveFlight } from "./active-flight.ts";
import { activeFlights } from "./schema/flight-progress.ts";
import { useDatabaseQuery } from "./useDatabaseQuery.ts";

/** False until it has been read. */
export function useHasActiveFlight(root: EntityReference): boolean {
  const { data = false } = useDatabaseQuery({
    queryKey: ["has-active-flight", root.entityId],
    tables: [activeFlights],
    read: (database) => hasActiveFlight(database, root),
  });
  return data;
}
