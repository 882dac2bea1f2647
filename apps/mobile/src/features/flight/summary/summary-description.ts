import { formatCount, formatNumber } from "@cropmap/contracts/formatting";
import { countConfirmedPhotos, countPhotos } from "../../../drone/mission-progress.ts";
import { canFlyMission, type MissionRecord } from "../useMissionRecord.ts";

export function describeResumePoint({
  mission: { plan, sequence },
  progress,
}: MissionRecord): string {
  if (progress.hasReachedEnd) return "It will go on with the positions that it missed.";
  const position =
    plan.pattern === "mapping"
      ? `line ${formatNumber(sequence.getLineIndex(progress.resumeIndex) + 1)}`
      : `stop ${formatNumber(progress.resumeIndex + 1)}`;
  return `It will pick up at ${position}, right where it stopped.`;
}

export function describeOutcome(record: MissionRecord): { title: string; message: string } {
  const { progress, sessions } = record;
  const endReason = sessions.at(-1)?.endReason;
  const missingCount = countPhotos(progress.unconfirmedRanges);
  const comparison = `${formatNumber(countConfirmedPhotos(progress))} of ${formatCount(progress.plannedPhotoCount, "planned photo")} taken.`;
  if (endReason === "abort") return { title: "Mission aborted", message: comparison };
  if (!canFlyMission(record)) return { title: "Flight complete", message: comparison };
  if (progress.hasReachedEnd)
    return {
      title: `${formatCount(missingCount, "photo")} missed`,
      message: `${comparison} The red dots show the gaps.`,
    };
  return {
    title: endReason === "signal_loss" ? "The signal was lost" : "Mission paused",
    message: `The drone has landed. ${describeResumePoint(record)}`,
  };
}
