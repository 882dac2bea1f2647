import { useNavigation } from "@react-navigation/native";
import { asyncNoop, noop, sumBy } from "es-toolkit";
import { useEffect } from "react";
import { useSnapshot } from "valtio";
import type { Database } from "../../../database/database.ts";
import { sessionMedia } from "../../../database/schema/flight-progress.ts";
import { photos } from "../../../database/schema/photos.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import type { FlightMission } from "../../../drone/flight-mission.ts";
import { getCurrentStatus, type LiveState } from "../../../drone/live-state.ts";
import { isRgbPhoto } from "../../../drone/memory-card.ts";
import { useFlightServices, useLiveState } from "../FlightContext.ts";
import { readDroneFiles } from "./drone-files.ts";
import type { DownloadState } from "./photo-downloader.ts";

interface TransferCounts {
  photoCount: number;
  transferredPhotoCount: number;
  remainingByteCount: number;
  hasUncheckedSession: boolean;
  otherDevicePhotoCount: number;
  isDownloadComplete: boolean;
}

export interface PhotoTransfer extends TransferCounts, Omit<DownloadState, "missionId"> {
  /** Why a download cannot start. */
  blocker: string | null;
  startDownload: () => void;
  stopDownload: () => void;
  openCardImport: () => void;
}

const IDLE_STATE = { isRunning: false, remainingSeconds: null, problem: null };

async function readTransferCounts(database: Database, missionId: string): Promise<TransferCounts> {
  const { files, hasUncheckedSession, otherDevicePhotoCount } = await readDroneFiles(
    database,
    missionId,
  );
  const rgbFiles = files.filter(isRgbPhoto);
  const remainingByteCount = sumBy(files, (file) => (file.isTransferred ? 0 : file.fileSize));
  return {
    photoCount: rgbFiles.length,
    transferredPhotoCount: rgbFiles.filter((file) => file.isTransferred).length,
    remainingByteCount,
    hasUncheckedSession,
    otherDevicePhotoCount,
    isDownloadComplete: !hasUncheckedSession && remainingByteCount === 0,
  };
}

function selectBlocker(live: LiveState): string | null {
  const status = getCurrentStatus(live);
  if (!status) return "Connect the drone to download";
  return status.activity === "grounded" && !live.flight ? null : "Land the drone to download";
}

/** Null while loading. */
export function usePhotoTransfer({ id: missionId, fieldId }: FlightMission): PhotoTransfer | null {
  const { navigate } = useNavigation();
  const { controller, downloader } = useFlightServices();
  const download = useSnapshot(downloader.state);
  const droneBlocker = useLiveState(selectBlocker);
  const { data: counts } = useDatabaseQuery({
    queryKey: ["photo-transfer", missionId],
    tables: [sessionMedia, photos],
    read: (database) => readTransferCounts(database, missionId),
    throwOnError: true,
  });

  const canCheckCard = counts?.hasUncheckedSession && droneBlocker === null;
  useEffect(() => {
    // Opening the card checks it. A download repeats a failed check, and reports its failure.
    if (canCheckCard) controller?.readMemoryCard(asyncNoop).catch(noop);
  }, [canCheckCard, controller]);

  if (!counts) return null;
  const isThisMission = download.missionId === missionId;
  return {
    ...counts,
    ...(isThisMission ? download : IDLE_STATE),
    blocker:
      download.isRunning && !isThisMission
        ? "Another flight's photos are downloading"
        : droneBlocker,
    startDownload: () => void downloader.startDownload(missionId),
    stopDownload: downloader.stopDownload,
    openCardImport: () => navigate("ImportPhotos", { fieldId, missionId }),
  };
}
