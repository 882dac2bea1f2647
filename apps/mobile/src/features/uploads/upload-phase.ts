import { hasFlightEnded } from "@cropmap/contracts/mission-status";
import type { UploadSummary } from "./upload-summaries.ts";

export type UploadPhase =
  | "paused"
  | "uploading"
  | "photos_failed"
  | "flight_unfinished"
  | "photos_missing"
  | "request_pending"
  | "processing"
  | "processing_failed"
  | "done";

export function getUploadPhase(summary: UploadSummary): UploadPhase {
  if (summary.queuedCount > 0) return summary.isPaused ? "paused" : "uploading";

  const requiresAllPhotos = !summary.isIncompleteAccepted || summary.uploadedCount === 0;
  if (requiresAllPhotos && summary.failedCount > 0) return "photos_failed";
  if (!hasFlightEnded(summary.missionStatus)) return "flight_unfinished";
  if (requiresAllPhotos && summary.missingCount > 0) return "photos_missing";

  if (summary.requestedPhotoCount !== summary.uploadedCount) return "request_pending";
  if (summary.refusalReason || summary.missionStatus === "failed") return "processing_failed";
  return summary.missionStatus === "done" ? "done" : "processing";
}
