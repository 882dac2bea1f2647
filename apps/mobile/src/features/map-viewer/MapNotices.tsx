import CloudOff from "lucide-react-native/icons/cloud-off";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSnapshot } from "valtio";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { usePermission } from "../../services/usePermission.ts";
import { Badge } from "../../ui/Badge.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useSavedMaxZooms } from "../offline-maps/useTileSources.ts";
import type { Viewer } from "./useViewer.ts";

export function MapNotices({ viewer }: { viewer: Viewer }): ReactElement {
  return (
    <Column gap={4} style={styles.notices}>
      <OfflineNotice viewer={viewer} />
      <GpsNotice viewer={viewer} />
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

function GpsNotice({ viewer: { location } }: { viewer: Viewer }): ReactElement | null {
  const { status } = usePermission("location");
  const { fix } = useSnapshot(location);
  if (status !== "granted" || fix) return null;
  return <Badge label="Waiting for GPS" icon={SatelliteDish} tone="neutral" />;
}

const styles = StyleSheet.create({ notices: { alignItems: "center", pointerEvents: "none" } });
