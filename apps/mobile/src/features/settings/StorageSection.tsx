import { formatByteCount } from "@cropmap/contracts/formatting";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import Images from "lucide-react-native/icons/images";
import MapIcon from "lucide-react-native/icons/map";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../account/AccountContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { ListCard } from "../../ui/Card.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { RADIUS, useColors } from "../../ui/theme.ts";
import { ClearPhotosRow } from "./ClearPhotosRow.tsx";
import { SettingsSection } from "./SettingsSection.tsx";
import { measureStorageUse } from "./storage-use.ts";
import { WifiOnlyRow } from "./WifiOnlyRow.tsx";

const STORAGE_ROWS = [
  { key: "photoByteCount", icon: Images, title: "Flight photos" },
  { key: "otherByteCount", icon: MapIcon, title: "Saved maps and notes" },
  { key: "freeByteCount", icon: Smartphone, title: "Free on this phone" },
] as const;

export function StorageSection(): ReactElement {
  const account = useAccount();
  const { basemap } = useServices();
  // Measuring visits every file, so it runs when the tab is opened and not at each write.
  const query = useQuery({
    queryKey: ["storageUse"],
    queryFn: () => measureStorageUse(account, basemap),
    enabled: useIsFocused(),
    gcTime: 0,
    retry: false,
  });
  const storageUse = query.data;

  return (
    <SettingsSection title="Uploads and storage">
      <ListCard>
        <WifiOnlyRow subtitle="Map downloads wait for Wi-Fi too" />
        {query.isError ? (
          <ListRow
            icon={TriangleAlert}
            color="danger"
            title="Couldn't measure storage"
            subtitle="Tap to try again"
            onPress={query.refetch}
          />
        ) : (
          STORAGE_ROWS.map(({ key, icon, title }) => (
            <ListRow
              key={key}
              icon={icon}
              title={title}
              value={storageUse && formatByteCount(storageUse[key])}
              trailing={!storageUse && <ValueSkeleton />}
            />
          ))
        )}
        {storageUse && storageUse.clearableByteCount > 0 && (
          <ClearPhotosRow
            clearableByteCount={storageUse.clearableByteCount}
            onSettled={query.refetch}
          />
        )}
      </ListCard>
    </SettingsSection>
  );
}

function ValueSkeleton(): ReactElement {
  const backgroundColor = useColors().neutralFill;
  return <View accessible aria-label="Measuring" style={[styles.skeleton, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  skeleton: { width: 56, height: 14, borderRadius: RADIUS.pill },
});
