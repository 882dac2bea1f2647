import { useMutation } from "@tanstack/react-query";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useSnapshot } from "valtio";
import { useAccount } from "../../account/AccountContext.ts";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { formatUnsentWork, hasUnsentWork } from "../../sync/unsent-work.ts";
import { formatDateTime } from "../../ui/dates.ts";
import { IconButton } from "../../ui/IconButton.tsx";
import { ListRow, type ListRowProps } from "../../ui/ListRow.tsx";
import {
  useIsSessionExpired,
  useReauthentication,
  useSyncCursor,
  useUnsentWork,
} from "./useSyncStatus.ts";

export function SyncStatusRow(): ReactElement {
  const { sync } = useAccount();
  const isExpired = useIsSessionExpired();
  const isOffline = useNetworkStatus() === "offline";
  const summary = useSyncSummary();
  const manualSync = useMutation({ mutationFn: sync.synchronize });
  if (isExpired) return <ExpiredSessionRow />;
  return (
    <ListRow
      {...summary}
      trailing={
        !isOffline && (
          <IconButton
            variant="muted"
            icon={RefreshCw}
            label="Sync now"
            isLoading={manualSync.isPending}
            onPress={manualSync.mutate}
          />
        )
      }
    />
  );
}

function ExpiredSessionRow(): ReactElement {
  const openSignIn = useReauthentication();
  return (
    <ListRow
      icon={CloudAlert}
      color="warning"
      title={openSignIn ? "Sign in again" : "Sign in again after landing"}
      subtitle="Your sign-in has expired. You can keep working, but nothing syncs or uploads."
      onPress={openSignIn}
    />
  );
}

function useSyncSummary(): Pick<ListRowProps, "icon" | "title" | "subtitle" | "color"> {
  const { failureMessage } = useSnapshot(useAccount().sync.state);
  const isOffline = useNetworkStatus() === "offline";
  const unsentWork = useUnsentWork();
  const syncedAt = useSyncCursor()?.syncedAt;
  const unsentText =
    unsentWork && hasUnsentWork(unsentWork) && `${formatUnsentWork(unsentWork)} not sent yet`;

  if (isOffline) {
    return {
      icon: CloudOff,
      title: "Offline",
      subtitle: unsentText || "Sync resumes when you're connected",
    };
  }
  if (failureMessage)
    return { icon: CloudAlert, color: "warning", title: "Can't sync", subtitle: failureMessage };
  if (unsentText) return { icon: CloudUpload, title: "Waiting to send", subtitle: unsentText };
  if (!syncedAt || !unsentWork)
    return { icon: CloudUpload, title: "Syncing…", subtitle: "Checking for changes" };
  return { icon: CloudCheck, title: "Everything is synced", subtitle: formatDateTime(syncedAt) };
}
