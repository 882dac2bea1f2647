import { formatDistance } from "@cropmap/contracts/formatting";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useSnapshot } from "valtio";
import { useSettings } from "../../account/AccountContext.ts";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { usePermission } from "../../services/usePermission.ts";
import { Badge } from "../../ui/Badge.tsx";
import { Banner } from "../../ui/Banner.tsx";
import { PermissionExplanation } from "../../ui/PermissionExplanation.tsx";
import { Column } from "../../ui/Stack.tsx";
import { TOUCH_TARGET } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import { useSavedMaxZooms } from "../offline-maps/useTileSources.ts";
import { calculateDistanceToBoundsM, isNearField } from "./location/guidance.ts";
import type { Viewer } from "./useViewer.ts";

export const LOCATION_PURPOSE =
  "Allow location to see yourself on the map and walk to weeds. Without it, tap the map to place a note.";

export function MapNotices({ viewer }: { viewer: Viewer }): ReactElement {
  if (viewer.state.isPlacingNote) {
    return <Banner tone="info" icon={MapPinPlus} title="Tap the map where the note belongs" />;
  }
  return (
    <Column gap={4} style={styles.notices}>
      <OfflineNotice viewer={viewer} />
      <LocationNotice viewer={viewer} />
    </Column>
  );
}

function OfflineNotice({ viewer: { field, product } }: { viewer: Viewer }): ReactElement | null {
  const isOffline = useNetworkStatus() === "offline";
  const savedMaxZooms = useSavedMaxZooms(field.id);
  if (!isOffline || !savedMaxZooms || product?.stats.maxZoom === undefined) return null;
  const savedMaxZoom = savedMaxZooms[product.id];
  if (savedMaxZoom === product.stats.maxZoom) return null;
  const label = savedMaxZoom ? "Offline: only the overview is saved" : "Offline: map not saved";
  return <Badge label={label} icon={CloudOff} tone="warning" />;
}

function LocationNotice({ viewer: { location, bounds } }: { viewer: Viewer }): ReactElement | null {
  const { units } = useSettings();
  const { status } = usePermission("location");
  const { fix } = useSnapshot(location);
  if (status === undefined) return null;
  if (status !== "granted") return <PermissionNotice />;
  if (!fix) return <Badge label="Waiting for GPS" icon={SatelliteDish} tone="neutral" />;
  if (isNearField(fix, bounds)) return null;
  const distance = formatDistance(calculateDistanceToBoundsM(fix, bounds), units);
  return <Badge label={`You're ${distance} from this field`} icon={MapPin} tone="neutral" />;
}

function PermissionNotice(): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsExplained(true)}>
        <Badge label="Location is off. Turn it on" icon={MapPinOff} tone="warning" />
      </Touchable>
      {isExplained && (
        <PermissionExplanation
          permission="location"
          message={LOCATION_PURPOSE}
          dismissLabel="Not now"
          onDismiss={() => setIsExplained(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { alignItems: "center", pointerEvents: "box-none" },
  button: { minHeight: TOUCH_TARGET.minimum, maxWidth: "100%" },
});
