/** The user's commands to the queue. Each is a database write, so it survives a restart. */
import { and, eq, inArray, isNotNull } from "drizzle-orm";
import type { AccountStorage } from "../../database/account-storage.ts";
import type { Executor } from "../../database/database.ts";
import { photos } from "../../database/schema/photos.ts";
import { missionUploads, uploadFailures } from "../../database/schema/uploads.ts";
import { clearUploadedPhotos } from "../photos/clear-uploaded-photos.ts";

type MissionUploadChanges = Partial<Omit<typeof missionUploads.$inferInsert, "missionId">>;

/** Also adds the mission to the queue. */
export async function saveMissionUpload(
  executor: Executor,
  missionId: string,
  changes: MissionUploadChanges,
): Promise<void> {
  await executor
    .insert(missionUploads)
    .values({ missionId, ...changes })
    .onConflictDoUpdate({ target: missionUploads.missionId, set: changes });
}

export function pauseUpload(executor: Executor, missionId: string): Promise<void> {
  return saveMissionUpload(executor, missionId, { isPaused: true });
}

export function resumeUpload(executor: Executor, missionId: string): Promise<void> {
  return saveMissionUpload(executor, missionId, { isPaused: false });
}

/** Gives each failed photo a new set of retries. */
export function retryFailedPhotos(executor: Executor, missionId: string): Promise<void> {
  const isRetryable = and(
    eq(photos.missionId, missionId),
    eq(photos.uploadState, "failed"),
    isNotNull(photos.localUri),
  );
  return executor.transaction(async (transaction) => {
    const photoIds = transaction.select({ id: photos.id }).from(photos).where(isRetryable);
    await transaction.delete(uploadFailures).where(inArray(uploadFailures.photoId, photoIds));
    await transaction.update(photos).set({ uploadState: "pending" }).where(isRetryable);
    await resumeUpload(transaction, missionId);
  });
}

/** Lets processing start with the uploaded photos only. */
export function acceptIncompleteUpload(executor: Executor, missionId: string): Promise<void> {
  return saveMissionUpload(executor, missionId, { isIncompleteAccepted: true });
}

/** Queues the process request again, which makes the server retry the failed products only. */
export function retryFailedProducts(executor: Executor, missionId: string): Promise<void> {
  return saveMissionUpload(executor, missionId, {
    isIncompleteAccepted: true,
    requestedPhotoCount: 0,
    refusalReason: null,
  });
}

/** Deletes a finished mission's local photos, and removes it from the Uploads list. */
export async function dismissUpload(storage: AccountStorage, missionId: string): Promise<void> {
  await clearUploadedPhotos(storage, missionId);
  await storage.database.transaction(async (transaction) => {
    const isStored = and(eq(photos.missionId, missionId), isNotNull(photos.localUri));
    if ((await transaction.$count(photos, isStored)) > 0) return;
    await transaction.delete(missionUploads).where(eq(missionUploads.missionId, missionId));
  });
}
