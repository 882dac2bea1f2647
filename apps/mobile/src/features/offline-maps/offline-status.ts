import { sumBy } from "es-toolkit";
import type { UploadBlocker, UploadConditions } from "../uploads/upload-blocker.ts";
import { isLevelSaved, planDownloads, selectMapsToSave } from "./download-plan.ts";
import { findDownloadBlocker } from "./offline-context.ts";
import type { DownloadFailure } from "./offline-queue.ts";
import { getTotalByteCount, type OfflineMap } from "./offline-store.ts";

export type OfflinePhase =
  UploadBlocker | DownloadFailure | "downloading" | "saved" | "partly_saved" | "not_saved";

export interface OfflineStatus {
  phase: OfflinePhase;
  maps: OfflineMap[];
  /** Whether the queue has files of this flight left to download. */
  isPending: boolean;
  /** Of the planned files. */
  progressPct: number;
  savedByteCount: number;
  plannedByteCount: number;
  /** Null until every manifest has been read. */
  totalByteCount: number | null;
}

function getIdlePhase(savedByteCount: number, totalByteCount: number | null): OfflinePhase {
  if (savedByteCount === totalByteCount) return "saved";
  return savedByteCount === 0 ? "not_saved" : "partly_saved";
}

/** Null for a flight without maps. */
export function getOfflineStatus(
  fieldMaps: OfflineMap[],
  missionId: string,
  conditions: UploadConditions & { failure: DownloadFailure | undefined },
): OfflineStatus | null {
  const maps = fieldMaps.filter(({ product }) => product.missionId === missionId);
  if (maps.length === 0) return null;

  const plan = planDownloads(fieldMaps).filter(({ map }) => maps.includes(map));
  const isPending =
    selectMapsToSave(fieldMaps).some((map) => maps.includes(map) && !map.levels) ||
    !plan.every(isLevelSaved);
  const savedByteCount = sumBy(maps, (map) => map.savedByteCount);
  const plannedByteCount = Math.max(
    savedByteCount,
    sumBy(plan, ({ level }) => level.byteCount),
  );
  const totalByteCount = maps.every(({ levels }) => levels)
    ? sumBy(maps, (map) => getTotalByteCount(map) ?? 0)
    : null;
  const phase = isPending
    ? (findDownloadBlocker(maps[0], conditions) ?? conditions.failure ?? "downloading")
    : getIdlePhase(savedByteCount, totalByteCount);
  const progressPct = Math.floor((100 * savedByteCount) / Math.max(1, plannedByteCount));
  return { phase, maps, isPending, progressPct, savedByteCount, plannedByteCount, totalByteCount };
}
