import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../ui/Badge.tsx";
import { TOUCH_TARGET } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import type { Flight } from "../fields/useFlights.ts";
import { describeOfflineStatus } from "./offline-description.ts";
import { OfflineSheet } from "./OfflineSheet.tsx";
import { useOfflineStatus } from "./useOfflineStatus.ts";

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
      {isOpen && <OfflineSheet flight={flight} onClose={() => setIsOpen(false)} />}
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
