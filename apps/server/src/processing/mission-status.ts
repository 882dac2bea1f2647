import { hasFlightEnded, type ProcessingStatus } from "@cropmap/contracts/mission-status";
import { and, eq } from "drizzle-orm";
import type { Transaction } from "../database/database.ts";
import { missions } from "../database/schema/missions.ts";
import { photos } from "../database/schema/photos.ts";
import { processingTasks } from "../database/schema/processing.ts";
import type { AccountTransaction } from "../sync/change-feed.ts";
import { listMissionProducts } from "./product-rows.ts";

async function deriveStatus(
  transaction: Transaction,
  missionId: string,
): Promise<ProcessingStatus> {
  const products = await listMissionProducts(transaction, missionId);
  if (products.some(({ status }) => status === "failed")) return "failed";
  if (products.every(({ status }) => status === "ready")) return "done";

  const [awaitedUpload] = await transaction
    .select({ id: photos.id })
    .from(photos)
    .innerJoin(processingTasks, eq(processingTasks.photoId, photos.id))
    .where(and(eq(photos.missionId, missionId), eq(photos.uploadState, "pending")))
    .limit(1);
  return awaitedUpload ? "uploading" : "processing";
}

/** Sets the status of a mission that has products, unless its flight has been resumed. */
export async function updateMissionStatus(
  { transaction, recordChanges }: AccountTransaction,
  missionId: string,
): Promise<void> {
  const isMission = eq(missions.id, missionId);
  const [mission] = await transaction
    .select({ status: missions.status })
    .from(missions)
    .where(isMission);
  const status = await deriveStatus(transaction, missionId);
  if (status === mission.status || !hasFlightEnded(mission.status)) return;
  await transaction.update(missions).set({ status }).where(isMission);
  await recordChanges("mission", [missionId]);
}
