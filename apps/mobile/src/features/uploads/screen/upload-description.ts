import { formatByteCount, formatCount, formatNumber } from "@cropmap/contracts/formatting";
import type { Product } from "@cropmap/contracts/product";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Loader from "lucide-react-native/icons/loader";
import Pause from "lucide-react-native/icons/pause";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { UploadFailureCode } from "../../../database/schema/uploads.ts";
import type { BadgeProps } from "../../../ui/Badge.tsx";
import type { BannerProps } from "../../../ui/Banner.tsx";
import { listLatestProducts } from "../../fields/latest-products.ts";
import { type ImportStatus, isImportRunning } from "../../photos/import-status.ts";
import { formatPhotoProgress, getCaptureCounts } from "../capture-counts.ts";
import { describeProcessingProgress } from "../processing-progress.ts";
import { formatTimeLeft } from "../remaining-time.ts";
import type { UploadBlocker } from "../upload-blocker.ts";
import { getUploadPhase, type UploadPhase } from "../upload-phase.ts";
import type { UploadSummary } from "../upload-summaries.ts";

export interface UploadStatus {
  summary: UploadSummary;
  importStatus: ImportStatus | undefined;
  blocker: UploadBlocker | null;
  /** Until the mission's last photo is uploaded. */
  remainingSeconds: number | null;
}

export interface UploadDescription {
  badge: BadgeProps;
  /** Null hides the progress bar. */
  progressPct: number | null;
  headline: string;
  detail?: string;
  explanation?: string;
  importNotice?: BannerProps;
}

type DescribePhase = (
  status: UploadStatus,
  products: Product[],
) => Pick<UploadDescription, "badge"> & Partial<UploadDescription>;

const BLOCKER_TEXTS: Record<UploadBlocker, string> = {
  offline: "Waiting for a connection",
  wifi_required: "Waiting for Wi-Fi",
  sign_in_expired: "Your sign-in has expired",
};

const FAILURE_TEXTS: Record<UploadFailureCode, string> = {
  unreachable: "Server did not answer",
  server_error: "Server had a problem",
  corrupted: "Damaged on the way",
  refused: "Server refused a photo",
  file_lost: "A photo file is damaged",
};

function formatUploadedCount(summary: UploadSummary): string {
  return formatCount(getCaptureCounts(summary).uploadedCount, "photo");
}

function describeImport({ summary, importStatus }: UploadStatus): BannerProps | undefined {
  if (!importStatus || summary.missingCount === 0 || summary.isIncompleteAccepted) return undefined;
  const photoCount = formatCount(getCaptureCounts(summary).missingCount, "photo");
  const notices: Record<ImportStatus, BannerProps> = {
    copying: {
      tone: "info",
      title: "Keep the card connected",
      message: `${photoCount} left to copy.`,
    },
    downloading: {
      tone: "info",
      title: "Keep the drone switched on",
      message: `${photoCount} left to download.`,
    },
    waiting_for_space: {
      tone: "info",
      title: "Keep the card connected",
      message: `${photoCount} left to copy. This phone is full, so photos are cleared as they upload.`,
    },
    storage_full: {
      tone: "warning",
      title: `This phone has no room for ${photoCount}`,
      message: "Free some space, then import the rest.",
    },
    unreadable: {
      tone: "warning",
      title: `${photoCount} couldn't be read`,
      message: "Reconnect the card, then import the rest.",
    },
  };
  return notices[importStatus];
}

const describeUploading: DescribePhase = ({ summary, blocker, remainingSeconds }) => {
  if (blocker) {
    const label = `${formatNumber(getCaptureCounts(summary).queuedCount)} pending`;
    return { badge: { label, icon: Clock, tone: "neutral" }, detail: BLOCKER_TEXTS[blocker] };
  }
  if (summary.failureCode && remainingSeconds === null) {
    const detail = FAILURE_TEXTS[summary.failureCode];
    return { badge: { label: "Retrying", icon: Clock, tone: "warning" }, detail };
  }
  const detail = formatTimeLeft(remainingSeconds);
  return { badge: { label: "Uploading", icon: ArrowUp, tone: "info" }, detail };
};

const describeMissingPhotos: DescribePhase = (status) => {
  if (isImportRunning(status.importStatus)) {
    return { badge: { label: "Copying", icon: HardDriveDownload, tone: "info" } };
  }
  const { missingCount } = getCaptureCounts(status.summary);
  return {
    badge: { label: `${formatNumber(missingCount)} missing`, icon: TriangleAlert, tone: "warning" },
    explanation: describeImport(status)
      ? undefined
      : `The maps are waiting for ${formatCount(missingCount, "photo")} from the drone's memory card.`,
  };
};

const describeProcessing: DescribePhase = ({ summary }, products) => ({
  badge: { label: "Processing", icon: Loader, tone: "info" },
  ...describeProcessingProgress(products),
  explanation: `${formatUploadedCount(summary)} uploaded. You can close the app.`,
});

const describeProcessingFailure: DescribePhase = ({ summary }, products) => {
  const failedProducts = products.filter(({ status }) => status === "failed");
  const isPartial = failedProducts.length > 0 && failedProducts.length < products.length;
  const subject = isPartial ? `${failedProducts.length} of ${products.length} maps` : "The maps";
  return {
    badge: { label: "Failed", icon: TriangleAlert, tone: "danger" },
    progressPct: null,
    headline: `${subject} couldn't be made`,
    explanation: summary.refusalReason ?? failedProducts[0]?.failureReason ?? undefined,
  };
};

const PHASE_DESCRIBERS: Record<UploadPhase, DescribePhase> = {
  uploading: describeUploading,
  paused: ({ summary }) => ({
    badge: { label: "Paused", icon: Pause, tone: "neutral" },
    detail: `${formatByteCount(summary.queuedByteCount)} to go`,
  }),
  photos_failed: ({ summary }) => ({
    badge: {
      label: `${formatNumber(getCaptureCounts(summary).failedCount)} failed`,
      icon: TriangleAlert,
      tone: "danger",
    },
    detail: FAILURE_TEXTS[summary.failureCode ?? "unreachable"],
  }),
  flight_unfinished: () => ({
    badge: { label: "Waiting", icon: Clock, tone: "neutral" },
    explanation: "The maps are made once the mission is finished.",
  }),
  photos_missing: describeMissingPhotos,
  request_pending: ({ blocker }) => ({
    badge: { label: "Uploaded", icon: Check, tone: "neutral" },
    detail:
      blocker && blocker !== "wifi_required" ? BLOCKER_TEXTS[blocker] : "Waiting for the server",
  }),
  processing: describeProcessing,
  processing_failed: describeProcessingFailure,
  done: ({ summary }, products) => ({
    badge: { label: "Ready", icon: Check, tone: "success" },
    progressPct: null,
    headline: `${formatCount(products.length, "map")} from ${formatUploadedCount(summary)}`,
  }),
};

export function describeUpload(status: UploadStatus, products: Product[]): UploadDescription {
  const { uploadedCount, totalCount } = getCaptureCounts(status.summary);
  return {
    progressPct: (100 * uploadedCount) / Math.max(1, totalCount),
    headline: formatPhotoProgress(uploadedCount, totalCount),
    importNotice: describeImport(status),
    ...PHASE_DESCRIBERS[getUploadPhase(status.summary)](status, listLatestProducts(products)),
  };
}
