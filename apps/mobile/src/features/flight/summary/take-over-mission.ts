import type { Account } from "../../../account/account.ts";
import { updateMission } from "../../../database/records.ts";
import { isFlyingOnOtherDevice, readMissionState } from "../../../drone/flight-mission.ts";

export type TakeoverResult = "taken_over" | "still_flying" | "already_landed";

interface TakeoverRequest {
  missionId: string;
  /** The mission's `resumeIndex` when the user was asked to confirm. */
  expectedResumeIndex: number;
}

/**
 * Makes a mission that another device left `flying` resumable on this one. Synchronizes first, to
 * detect that the other device still reports, so it rejects with `ApiError` without a connection.
 */
export async function takeOverMission(
  { database, deviceId, sync }: Pick<Account, "database" | "deviceId" | "sync">,
  { missionId, expectedResumeIndex }: TakeoverRequest,
): Promise<TakeoverResult> {
  await sync.synchronize();
  const result = await database.transaction(async (transaction): Promise<TakeoverResult> => {
    const state = await readMissionState(transaction, missionId);
    if (!isFlyingOnOtherDevice(state, deviceId)) return "already_landed";
    if (state.resumeIndex !== expectedResumeIndex) return "still_flying";
    await updateMission(transaction, missionId, { status: "ready", flyingDeviceId: deviceId });
    return "taken_over";
  });
  // The server accepts a takeover only with status `ready`, so no later change may join this one.
  await sync.synchronize();
  return result;
}
