import { formatCount } from "@cropmap/contracts/formatting";
import { isEqual, sumBy } from "es-toolkit";
import type { BackgroundNotice, FileTransfer } from "../../services/file-transfer.ts";
import { formatPhotoProgress, getCaptureCounts } from "./capture-counts.ts";
import type { UploadSummary } from "./upload-summaries.ts";

/** Work keeps running this long while blocked: Android cannot restart it with the screen off. */
export const OUTAGE_TIMEOUT_MILLIS = 30 * 60_000;

interface QueueActivity {
  /** The missions that have something left to send. */
  summaries: UploadSummary[];
  isBlocked: boolean;
  timeMillis: number;
}

export interface BackgroundWork {
  /** Starts, updates or stops the work, and returns whether it is running. */
  applyActivity: (activity: QueueActivity) => boolean;
  stop: () => void;
}

function createNotice({ summaries, isBlocked }: QueueActivity): BackgroundNotice {
  const missionCounts = summaries.map(getCaptureCounts);
  const uploadedCount = sumBy(missionCounts, (counts) => counts.uploadedCount);
  const totalCount = sumBy(missionCounts, (counts) => counts.totalCount);
  const subject =
    summaries.length === 1 ? summaries[0].fieldName : formatCount(summaries.length, "flight");
  return {
    title: isBlocked ? `Waiting to upload ${subject}` : `Uploading ${subject}`,
    text: formatPhotoProgress(uploadedCount, totalCount),
    progressPct: Math.floor((100 * uploadedCount) / totalCount),
  };
}

export function createBackgroundWork(fileTransfer: FileTransfer): BackgroundWork {
  let currentNotice: BackgroundNotice | null = null;
  let unblockedAtMillis = 0;

  function setNotice(notice: BackgroundNotice | null): void {
    if (isEqual(notice, currentNotice)) return;
    currentNotice = notice;
    if (notice) fileTransfer.startBackgroundWork(notice);
    else fileTransfer.stopBackgroundWork();
  }

  function applyActivity(activity: QueueActivity): boolean {
    const { summaries, isBlocked, timeMillis } = activity;
    if (!isBlocked) unblockedAtMillis = timeMillis;
    const isShortOutage =
      currentNotice !== null && timeMillis - unblockedAtMillis < OUTAGE_TIMEOUT_MILLIS;
    const isRunning = summaries.length > 0 && (!isBlocked || isShortOutage);
    setNotice(isRunning ? createNotice(activity) : null);
    return isRunning;
  }

  return { applyActivity, stop: () => setNotice(null) };
}
