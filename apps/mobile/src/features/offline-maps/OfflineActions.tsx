import { formatByteCount } from "@cropmap/contracts/formatting";
import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import Pin from "lucide-react-native/icons/pin";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import type { OfflineRequest } from "../../database/schema/offline-maps.ts";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { Banner } from "../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import type { OfflineStatus } from "./offline-status.ts";
import { saveOfflineRequest } from "./offline-store.ts";
import { useOfflineQueue } from "./OfflineMapsProvider.tsx";

interface OfflineActionsProps {
  missionId: string;
  status: OfflineStatus;
}

function getDownloadLabel(status: OfflineStatus, isCellular: boolean): string {
  const { savedByteCount, totalByteCount } = status;
  const size = totalByteCount ? ` (${formatByteCount(totalByteCount - savedByteCount)})` : "";
  if (isCellular) return `Use mobile data${size}`;
  return savedByteCount === 0 ? `Download${size}` : `Download the rest${size}`;
}

export function OfflineActions({ missionId, status }: OfflineActionsProps): ReactElement {
  const { database } = useAccount();
  const { retryDownloads } = useOfflineQueue();
  const requestConfirmation = useConfirmation();
  const isCellular = useNetworkStatus() === "cellular";
  const request = useMutation({
    mutationFn: (extent: OfflineRequest["extent"]) =>
      saveOfflineRequest(database, { missionId, extent, isCellularAllowed: isCellular }),
  });
  const { phase, maps, isPending, savedByteCount, plannedByteCount, totalByteCount } = status;
  const isRequested = maps[0].request?.extent === "complete";
  const isMeasuring = isPending && totalByteCount === null;
  const isAllPlanned = isRequested || isMeasuring || plannedByteCount === totalByteCount;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Remove these maps from this phone?",
      message: "They stay in your account. You'll need a signal to open or download them again.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) request.mutate("none");
  }

  return (
    <>
      {request.isError && <Banner tone="danger" title="That didn't work. Try again." />}
      <ButtonRow>
        {(!isAllPlanned || phase === "wifi_required") && (
          <Button
            label={getDownloadLabel(status, isCellular)}
            icon={Download}
            onPress={() => request.mutate("complete")}
          />
        )}
        {(phase === "interrupted" || phase === "storage_full") && (
          <Button label="Try again" icon={RotateCw} onPress={retryDownloads} />
        )}
        {phase === "saved" && !isRequested && (
          <Button
            variant="secondary"
            label="Keep after the next flight"
            icon={Pin}
            onPress={() => request.mutate("complete")}
          />
        )}
        {savedByteCount > 0 && (
          <Button
            variant="danger"
            label="Remove from this phone"
            icon={Trash}
            onPress={confirmRemoval}
          />
        )}
        {savedByteCount === 0 && isPending && (
          <Button
            variant="secondary"
            label="Cancel download"
            onPress={() => request.mutate("none")}
          />
        )}
      </ButtonRow>
    </>
  );
}
