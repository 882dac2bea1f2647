import { formatByteCount } from "@cropmap/contracts/formatting";
import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import Eraser from "lucide-react-native/icons/eraser";
import Images from "lucide-react-native/icons/images";
import MapIcon from "lucide-react-native/icons/map";
import Smartphone from "lucide-react-native/icons/smartphone";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { Banner } from "../../ui/Banner.tsx";
import { ListCard } from "../../ui/Card.tsx";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { SwitchRow } from "../../ui/SwitchRow.tsx";
import { clearUploadedPhotos } from "../photos/clear-uploaded-photos.ts";
import { createClearingConfirmation } from "../photos/clearing-confirmation.ts";
import { SettingsSection } from "./SettingsSection.tsx";
import { measureStorageUse } from "./storage-use.ts";
import { useSettingsForm } from "./useSettingsForm.ts";

function formatMeasurement(byteCount: number | undefined): string {
  return byteCount === undefined ? "…" : formatByteCount(byteCount);
}

export function StorageSection(): ReactElement {
  const account = useAccount();
  const { basemap } = useServices();
  const requestConfirmation = useConfirmation();
  const { settings, changeSettings } = useSettingsForm();
  // Measuring visits every file, so it runs when the tab is opened and not at each write.
  const {
    data: storageUse,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["storageUse"],
    queryFn: () => measureStorageUse(account, basemap),
    enabled: useIsFocused(),
    gcTime: 0,
    retry: false,
  });
  const clearing = useMutation({
    mutationFn: () => clearUploadedPhotos(account),
    onSettled: () => refetch(),
  });
  const clearableByteCount = storageUse?.clearableByteCount ?? 0;

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation(createClearingConfirmation(clearableByteCount));
    if (isConfirmed) clearing.mutate();
  }

  return (
    <SettingsSection title="Uploads and storage">
      <ListCard>
        <SwitchRow
          icon={Wifi}
          title="Upload on Wi-Fi only"
          subtitle="Map downloads wait for Wi-Fi too"
          isOn={settings.isWifiOnly}
          onChange={(isWifiOnly) => changeSettings({ isWifiOnly })}
        />
        <ListRow
          icon={Images}
          title="Flight photos"
          value={formatMeasurement(storageUse?.photoByteCount)}
        />
        <ListRow
          icon={MapIcon}
          title="Saved maps and notes"
          value={formatMeasurement(storageUse?.otherByteCount)}
        />
        <ListRow
          icon={Smartphone}
          title="Free on this phone"
          value={formatMeasurement(storageUse?.freeByteCount)}
        />
        {clearableByteCount > 0 && (
          <ListRow
            icon={Eraser}
            title={clearing.isPending ? "Clearing…" : "Clear uploaded photos"}
            subtitle={`Frees ${formatByteCount(clearableByteCount)}`}
            onPress={clearing.isPending ? undefined : () => void confirmClearing()}
          />
        )}
      </ListCard>
      {isError && (
        <Banner
          tone="danger"
          title="Couldn't measure storage. Tap to try again."
          onPress={refetch}
        />
      )}
      {clearing.isError && (
        <Banner tone="danger" title="Some photos couldn't be cleared. Try again." />
      )}
    </SettingsSection>
  );
}
