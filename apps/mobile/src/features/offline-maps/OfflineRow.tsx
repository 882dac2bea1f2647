import type { ReactElement } from "react";
import { ListRow } from "../../ui/ListRow.tsx";
import type { Flight } from "../fields/useFlights.ts";
import { describeOfflineStatus } from "./offline-description.ts";
import { useOfflineStatus } from "./useOfflineStatus.ts";

interface OfflineRowProps {
  flight: Flight;
  onPress: () => void;
}

/** The status of `OfflineBadge`, as a row of a list. */
export function OfflineRow({ flight, onPress }: OfflineRowProps): ReactElement | null {
  const status = useOfflineStatus(flight);
  if (!status) return null;
  const { icon, label } = describeOfflineStatus(status);
  return <ListRow icon={icon} title={label} onPress={onPress} />;
}
