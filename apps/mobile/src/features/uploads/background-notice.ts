import { formatCount, formatNumber } from "@cropmap/contracts/formatting";
import { sumBy } from "es-toolkit";
import type { BackgroundNotice } from "../../services/file-transfer.ts";
import type { UploadSummary } from "./upload-summaries.ts";

/** For example "520 of 812 photos". */
export function formatPhotoProgress(photoCount: number, totalCount: number): string {
  return `${formatNumber(photoCount)} of ${formatCount(totalCount, "photo")}`;
}

/** `summaries` must not be empty. */
export function createBackgroundNotice(summaries: UploadSummary[]): BackgroundNotice {
  const uploadedCount = sumBy(summaries, (summary) => summary.uploadedCount);
  const totalCount = sumBy(summaries, (summary) => summary.totalCount);
  const subject =
    summaries.length === 1 ? summaries[0].fieldName : formatCount(summaries.length, "flight");
  return {
    title: `Uploading ${subject}`,
    text: formatPhotoProgress(uploadedCount, totalCount),
    progressPct: Math.floor((100 * uploadedCount) / totalCount),
  };
}
