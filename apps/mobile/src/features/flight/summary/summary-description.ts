import { formatCount, formatNumber } from "@cropmap/contracts/formatting";
import { countConfirmedPhotos, countPhotos } from "../../../drone/mission-progress.ts";
import { formatShortDate, formatTime } from "../../../ui/dates.ts";
import { canFlyMission, isLandingUnreported, type MissionRecord } from "../useMissionRecord.ts";

const NO_BREAK_SPACE = "\u00A0";

interface Description {
  title: string;
  message: string;
}

function describeResumePosition({ mission: { plan, sequence }, progress }: MissionRecord): string {
  return plan.pattern === "mapping"
    ? `line${NO_BREAK_SPACE}${formatNumber(sequence.getLineIndex(progress.resumeIndex) + 1)}`
    : `stop${NO_BREAK_SPACE}${formatNumber(progress.resumeIndex + 1)}`;
}

export function describeResumePoint(record: MissionRecord): string {
  if (record.progress.hasReachedEnd) return "It will go on with the spots that it missed.";
  if (record.progress.resumeIndex === 0) return "It will start from the beginning.";
  return `It will pick up at ${describeResumePosition(record)}, right where it stopped.`;
}

function describeEndedMission(record: MissionRecord): Description {
  const { progress, sessions } = record;
  const finishedTitle = progress.hasReachedEnd ? "Flight complete" : "Mission ended early";
  const title = sessions.at(-1)?.endReason === "abort" ? "Mission aborted" : finishedTitle;
  if (progress.unconfirmedRanges.length === 0)
    return { title, message: "Every planned photo was taken." };
  if (isLandingUnreported(record))
    return { title, message: "The map will be made from the photos on the drone's card." };
  if (countConfirmedPhotos(progress) === 0) return { title, message: "No photos were taken." };
  return { title, message: "The map will cover the part marked in blue." };
}

function describeOpenMission(record: MissionRecord): Description {
  const { progress, sessions } = record;
  if (progress.hasReachedEnd)
    return {
      title: `${formatCount(countPhotos(progress.unconfirmedRanges), "photo")} missed`,
      message: "The red dots show the gaps. Fly just those spots, or skip them.",
    };
  if (isLandingUnreported(record))
    return {
      title: "Flight interrupted",
      message: `Resume from ${describeResumePosition(record)}, or end here if the drone's card has enough photos.`,
    };
  return {
    title: sessions.at(-1)?.endReason === "signal_loss" ? "The signal was lost" : "Mission paused",
    message: `The drone has landed. ${describeResumePoint(record)}`,
  };
}

export function describeOutcome(record: MissionRecord): Description {
  if (record.isFlyingOnOtherDevice)
    return {
      title: "Another device is flying",
      message: `It last reported ${formatShortDate(record.updatedAt)} at ${formatTime(record.updatedAt)}. If it was lost or broke, take over to finish the mission here.`,
    };
  return canFlyMission(record) ? describeOpenMission(record) : describeEndedMission(record);
}

/** The question before a mission is completed without all of its photos. */
export function describeEarlyCompletion(record: MissionRecord): Description {
  const missingPhotoCount = countPhotos(record.progress.unconfirmedRanges);
  return {
    title: isLandingUnreported(record)
      ? "Finish with the photos on the card?"
      : `Finish without ${formatCount(missingPhotoCount, "photo")}?`,
    message:
      "The map will be made from the photos you have, and may have gaps. You can't resume this mission afterward.",
  };
}
