import { formatCount, formatNumber } from "@cropmap/contracts/formatting";
import type { UploadSummary } from "./upload-summaries.ts";

type CaptureCounts = Pick<
  UploadSummary,
  "totalCount" | "uploadedCount" | "queuedCount" | "failedCount" | "missingCount"
>;

/**
 * Converts file counts to the captures that the user knows as photos. The files of a capture are
 * copied and sent consecutively, so a division is enough for all but the failed ones.
 */
export function getCaptureCounts(summary: UploadSummary): CaptureCounts {
  const countCaptures = (fileCount: number): number => Math.ceil(fileCount / summary.bandCount);
  const totalCount = countCaptures(summary.totalCount);
  const unsentCount = Math.max(
    countCaptures(summary.totalCount - summary.uploadedCount),
    summary.failedCaptureCount,
  );
  return {
    totalCount,
    uploadedCount: Math.max(0, totalCount - unsentCount),
    queuedCount: countCaptures(summary.queuedCount),
    failedCount: summary.failedCaptureCount,
    missingCount: countCaptures(summary.missingCount),
  };
}

/** For example "520 of 812 photos". */
export function formatPhotoProgress(uploadedCount: number, totalCount: number): string {
  return `${formatNumber(uploadedCount)} of ${formatCount(totalCount, "photo")}`;
}
