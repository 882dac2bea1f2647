import type { Mission } from "@cropmap/contracts/mission";

type MissionProgress = Pick<Mission, "status" | "flyingDeviceId" | "resumeIndex">;

/** Photo indices refer to a plan's lines, so a plan is frozen from its first take-off. */
export function isPlanEditable({ status, flyingDeviceId, resumeIndex }: MissionProgress): boolean {
  return (status === "draft" || status === "ready") && flyingDeviceId === null && resumeIndex === 0;
}

/** True if the drone has landed before the last photo, and the mission can be resumed. */
export function isInterrupted(mission: MissionProgress): boolean {
  const { status } = mission;
  return status === "paused_battery" || (status === "ready" && !isPlanEditable(mission));
}

/** True from the first take-off until the photos are uploaded. */
export function isInProgress(mission: MissionProgress): boolean {
  return ["flying", "completed", "uploading"].includes(mission.status) || isInterrupted(mission);
}
