import type { Feature } from "../../app/feature.ts";
import { SyncNotices } from "../sync/SyncNotices.tsx";
import { SettingsScreen } from "./SettingsScreen.tsx";

export const settingsFeature: Feature = {
  tabs: { Settings: SettingsScreen },
  Provider: SyncNotices,
};
