import { useSettings } from "../../account/AccountContext.ts";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { useIsSessionExpired } from "../sync/useSyncStatus.ts";
import type { UploadConditions } from "./upload-blocker.ts";

export function useUploadConditions(): UploadConditions {
  return {
    networkStatus: useNetworkStatus(),
    isWifiOnly: useSettings().isWifiOnly,
    isSignInExpired: useIsSessionExpired(),
  };
}
