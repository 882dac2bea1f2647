import { useSnapshot } from "valtio";
import { useFlightServices } from "../../flight/FlightContext.ts";
import type { ImportStatuses } from "../../photos/import-status.ts";
import { estimateRemainingSeconds } from "../remaining-time.ts";
import { findUploadBlocker } from "../upload-blocker.ts";
import type { UploadSummary } from "../upload-summaries.ts";
import { useUploads } from "../UploadsProvider.tsx";
import { useUploadConditions } from "../useUploadConditions.ts";
import type { UploadStatus } from "./upload-description.ts";

/** Of card imports and of the download from the drone. */
function useImportStatuses(): ImportStatuses {
  const cardStatuses = useSnapshot(useUploads().importer.statuses);
  const { missionId, isRunning } = useSnapshot(useFlightServices().downloader.state);
  return missionId && isRunning ? { ...cardStatuses, [missionId]: "downloading" } : cardStatuses;
}

/** Adds the state that is not stored in the database to each of `summaries`. */
export function useUploadStatuses(summaries: UploadSummary[]): UploadStatus[] {
  const importStatuses = useImportStatuses();
  const { bytesPerSecond } = useSnapshot(useUploads().queue.state);
  const blocker = findUploadBlocker(useUploadConditions());
  const remainingSeconds = bytesPerSecond
    ? estimateRemainingSeconds(summaries, importStatuses, bytesPerSecond)
    : [];
  return summaries.map((summary, index) => ({
    summary,
    blocker,
    importStatus: importStatuses[summary.missionId],
    remainingSeconds: remainingSeconds[index] ?? null,
  }));
}
