import Wifi from "lucide-react-native/icons/wifi";
import type { ReactElement } from "react";
import { SwitchRow } from "../../ui/SwitchRow.tsx";
import { useSettingsForm } from "./useSettingsForm.ts";

export function WifiOnlyRow({ subtitle }: { subtitle?: string }): ReactElement {
  const { settings, changeSettings } = useSettingsForm();
  return (
    <SwitchRow
      icon={Wifi}
      title="Upload on Wi-Fi only"
      subtitle={subtitle}
      isOn={settings.isWifiOnly}
      onChange={(isWifiOnly) => changeSettings({ isWifiOnly })}
    />
  );
}
