import { formatByteCount, formatCount } from "@cropmap/contracts/formatting";
import { hasFlightEnded } from "@cropmap/contracts/mission-status";
import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import MapIcon from "lucide-react-native/icons/map";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useAccount } from "../../../account/AccountContext.ts";
import { deleteMission } from "../../../database/records.ts";
import { useHasActiveFlight } from "../../../database/useHasActiveFlight.ts";
import { Button, type ButtonProps, ButtonRow } from "../../../ui/Button.tsx";
import { useConfirmation } from "../../../ui/Confirmation.tsx";
import { isImportRunning } from "../../photos/import-status.ts";
import { useReauthentication } from "../../sync/useSyncStatus.ts";
import { getCaptureCounts } from "../capture-counts.ts";
import {
  acceptIncompleteUpload,
  dismissUpload,
  pauseUpload,
  resumeUpload,
  retryFailedPhotos,
  retryFailedProducts,
} from "../upload-actions.ts";
import { getUploadPhase, type UploadPhase } from "../upload-phase.ts";
import type { UploadSummary } from "../upload-summaries.ts";
import { useUploads } from "../UploadsProvider.tsx";
import { useUploadAction } from "../useUploadAction.ts";
import type { UploadStatus } from "./upload-description.ts";

type ActionName =
  | "signIn"
  | "pause"
  | "resume"
  | "deleteFlight"
  | "retryPhotos"
  | "importPhotos"
  | "processIncomplete"
  | "retryProducts"
  | "openField"
  | "viewMap"
  | "dismiss";

interface UploadCardActionsProps extends UploadStatus {
  hasReadyProduct: boolean;
}

export function UploadCardActions(props: UploadCardActionsProps): ReactNode {
  const buttons = useActionButtons(props.summary);
  const actionNames = listActionNames(props);
  if (actionNames.length === 0) return null;
  return (
    <ButtonRow>
      {actionNames.map((name, index) => (
        <Button key={name} variant={index === 0 ? "primary" : "secondary"} {...buttons[name]} />
      ))}
    </ButtonRow>
  );
}

/** The main action is first. */
function listActionNames(props: UploadCardActionsProps): ActionName[] {
  const { summary, importStatus, blocker, hasReadyProduct } = props;
  const isFlown = hasFlightEnded(summary.missionStatus);
  const isImporting = isImportRunning(importStatus);
  const hasImportFailed = Boolean(importStatus) && !isImporting && summary.missingCount > 0;
  const isSignInExpired = blocker === "sign_in_expired";
  const fallback = isFlown && (summary.uploadedCount > 0 ? "processIncomplete" : "deleteFlight");
  const namesByPhase: Record<UploadPhase, (ActionName | false)[]> = {
    uploading: [hasImportFailed && "importPhotos", isSignInExpired ? "signIn" : "pause"],
    paused: ["resume", isFlown && "deleteFlight"],
    photos_failed: ["retryPhotos", !isImporting && fallback],
    photos_missing: isImporting ? [] : ["importPhotos", fallback],
    flight_unfinished: ["openField"],
    request_pending: [isSignInExpired && "signIn"],
    processing: [hasReadyProduct && "viewMap"],
    processing_failed: ["retryProducts", hasReadyProduct && "viewMap", "dismiss"],
    done: ["viewMap", "dismiss"],
  };
  return compact(namesByPhase[getUploadPhase(summary)]);
}

function useActionButtons(summary: UploadSummary): Record<ActionName, ButtonProps> {
  const { missionId, fieldId, clearableByteCount } = summary;
  const { totalCount, uploadedCount, failedCount } = getCaptureCounts(summary);
  const account = useAccount();
  const { database } = account;
  const { queue } = useUploads();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { runAction, isRunning } = useUploadAction();
  const isAirborne = useHasActiveFlight({ entityType: "mission", entityId: missionId });
  const openSignIn = useReauthentication();
  const absentPhotos = formatCount(totalCount - uploadedCount, "photo");

  async function confirmIncompleteProcessing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Process without ${absentPhotos}?`,
      message: "The maps may have gaps. If you add photos later, the maps are made again.",
      confirmLabel: "Process now",
    });
    if (isConfirmed) runAction(() => acceptIncompleteUpload(database, missionId));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this flight?",
      message:
        "Its photos and maps are removed from this phone and from the server. The memory card is not changed.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) runAction(() => deleteMission(account, missionId));
  }

  return {
    signIn: {
      label: "Sign in again",
      disabledReason: openSignIn ? null : "Land the drone first.",
      onPress: () => openSignIn?.(),
    },
    pause: {
      label: "Pause",
      icon: Pause,
      variant: "secondary",
      onPress: () => runAction(() => pauseUpload(database, missionId)),
    },
    resume: {
      label: "Resume",
      icon: Play,
      onPress: () => runAction(() => resumeUpload(database, missionId).then(queue.resetBackoff)),
    },
    deleteFlight: {
      label: "Delete flight",
      variant: "danger",
      disabledReason: isAirborne ? "Land the drone first." : null,
      onPress: confirmDeletion,
    },
    retryPhotos: {
      label: `Retry ${formatCount(failedCount, "photo")}`,
      icon: RotateCw,
      onPress: () =>
        runAction(() => retryFailedPhotos(database, missionId).then(queue.resetBackoff)),
    },
    importPhotos: {
      label: "Import the rest",
      icon: HardDriveDownload,
      onPress: () => navigation.navigate("ImportPhotos", { missionId }),
    },
    processIncomplete: {
      label: `Process without ${absentPhotos}`,
      onPress: confirmIncompleteProcessing,
    },
    retryProducts: {
      label: "Retry",
      icon: RotateCw,
      onPress: () => runAction(() => retryFailedProducts(database, missionId)),
    },
    openField: {
      label: "Open field",
      variant: "secondary",
      onPress: () => navigation.navigate("FieldDetail", { fieldId }),
    },
    viewMap: {
      label: "View map",
      icon: MapIcon,
      onPress: () => navigation.navigate("MapViewer", { fieldId, missionId }),
    },
    dismiss: {
      label: clearableByteCount > 0 ? `Free up ${formatByteCount(clearableByteCount)}` : "Dismiss",
      isLoading: isRunning,
      onPress: () => runAction(() => dismissUpload(account, missionId)),
    },
  };
}
