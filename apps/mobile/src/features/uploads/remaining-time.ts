import { formatDuration } from "@cropmap/contracts/formatting";
import { type ImportStatuses, isImportRunning } from "../photos/import-status.ts";
import type { UploadSummary } from "./upload-summaries.ts";

/** The seconds until each mission is uploaded, counting the missions ahead of it in the queue. */
export function estimateRemainingSeconds(
  summaries: UploadSummary[],
  importStatuses: ImportStatuses,
  bytesPerSecond: number,
): number[] {
  let byteCount = 0;
  return summaries.map(({ missionId, isPaused, queuedCount, queuedByteCount, missingCount }) => {
    if (!isPaused && queuedCount > 0) {
      const uncopiedCount = isImportRunning(importStatuses[missionId]) ? missingCount : 0;
      byteCount += (queuedByteCount / queuedCount) * (queuedCount + uncopiedCount);
    }
    return byteCount / bytesPerSecond;
  });
}

export function formatTimeLeft(seconds: number | null): string | undefined {
  if (seconds === null) return undefined;
  return seconds < 60 ? "Under 1 min left" : `${formatDuration(seconds)} left`;
}
