import type { EndReason } from "@cropmap/contracts/flight-session";
import type { FlightStatus } from "@cropmap/contracts/mission-status";
import type { BatteryRoute, PhotoRange } from "@cropmap/flight-planning";
import { sumBy } from "es-toolkit";
import type { FlightState } from "./flight-state.ts";

export interface MissionProgress {
  plannedPhotoCount: number;
  /** The planned photos that are not known to be on a card, in flight order. */
  unconfirmedRanges: PhotoRange[];
  /** One past the highest confirmed photo index. */
  resumeIndex: number;
  /** The drone has flown to the end of the plan, so every unconfirmed photo is a missed one. */
  hasReachedEnd: boolean;
}

export function countPhotos(ranges: readonly PhotoRange[]): number {
  return sumBy(ranges, ({ startIndex, endIndex }) => endIndex - startIndex);
}

export function countConfirmedPhotos(progress: MissionProgress): number {
  return progress.plannedPhotoCount - countPhotos(progress.unconfirmedRanges);
}

export function clipRanges(
  ranges: readonly PhotoRange[],
  startIndex: number,
  endIndex = Infinity,
): PhotoRange[] {
  return ranges
    .map((range) => ({
      startIndex: Math.max(range.startIndex, startIndex),
      endIndex: Math.min(range.endIndex, endIndex),
    }))
    .filter((range) => range.startIndex < range.endIndex);
}

export function excludeRange(
  ranges: readonly PhotoRange[],
  { startIndex, endIndex }: PhotoRange,
): PhotoRange[] {
  return [...clipRanges(ranges, 0, startIndex), ...clipRanges(ranges, endIndex)];
}

export function confirmPhoto(progress: MissionProgress, photoIndex: number): MissionProgress {
  const { unconfirmedRanges, plannedPhotoCount } = progress;
  const resumeIndex = Math.max(progress.resumeIndex, photoIndex + 1);
  return {
    plannedPhotoCount,
    unconfirmedRanges: excludeRange(unconfirmedRanges, {
      startIndex: photoIndex,
      endIndex: photoIndex + 1,
    }),
    resumeIndex,
    hasReachedEnd: progress.hasReachedEnd || resumeIndex === plannedPhotoCount,
  };
}

/** The gaps in `sortedIndices` within `range`. */
export function listUnconfirmedRanges(range: PhotoRange, sortedIndices: number[]): PhotoRange[] {
  const gaps: PhotoRange[] = [];
  let { startIndex } = range;
  for (const endIndex of [...sortedIndices, range.endIndex]) {
    if (endIndex > startIndex) gaps.push({ startIndex, endIndex });
    startIndex = Math.max(startIndex, endIndex + 1);
  }
  return gaps;
}

export function listConfirmedRanges({
  unconfirmedRanges,
  plannedPhotoCount,
}: MissionProgress): PhotoRange[] {
  const startIndices = [0, ...unconfirmedRanges.map((range) => range.endIndex)];
  return clipRanges(
    startIndices.map((startIndex, index) => ({
      startIndex,
      endIndex: unconfirmedRanges[index]?.startIndex ?? plannedPhotoCount,
    })),
    0,
  );
}

/** What the next take-off flies: the rest of the plan, or after its end the missed positions. */
export function listPendingRanges(progress: MissionProgress): PhotoRange[] {
  return clipRanges(progress.unconfirmedRanges, progress.hasReachedEnd ? 0 : progress.resumeIndex);
}

/** The positions that the drone passed without a confirmed photo. */
export function listMissedRanges(progress: MissionProgress): PhotoRange[] {
  return clipRanges(
    progress.unconfirmedRanges,
    0,
    progress.hasReachedEnd ? Infinity : progress.resumeIndex,
  );
}

export function getRouteRange({ photoRuns }: BatteryRoute): PhotoRange {
  return {
    startIndex: photoRuns[0].startIndex,
    endIndex: photoRuns[photoRuns.length - 1].endIndex,
  };
}

export interface SessionOutcome {
  endReason: EndReason;
  status: FlightStatus;
}

export function resolveSessionOutcome(
  state: FlightState,
  route: BatteryRoute,
  progress: MissionProgress,
): SessionOutcome {
  const { unconfirmedRanges } = progress;
  if (state.endReason === "abort") return { endReason: "abort", status: "aborted" };
  if (unconfirmedRanges.length === 0) return { endReason: "complete", status: "completed" };

  const { endIndex } = getRouteRange(route);
  const hasLastPhoto = clipRanges(unconfirmedRanges, endIndex - 1, endIndex).length === 0;
  const hasFinishedRoute = state.hasFinishedRoute || hasLastPhoto;
  // With missed positions the mission stays open, until the pilot flies or skips them.
  if (hasFinishedRoute && clipRanges(unconfirmedRanges, endIndex).length === 0)
    return { endReason: "complete", status: "ready" };
  if (hasFinishedRoute || state.endReason === "battery")
    return { endReason: "battery", status: "paused_battery" };
  return { endReason: state.endReason ?? "user_return", status: "ready" };
}
