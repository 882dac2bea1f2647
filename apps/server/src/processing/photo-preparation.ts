/** The job that extracts one photo's features, which starts before any run needs them. */
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import type { Transaction } from "../database/database.ts";
import { type PhotoRow, photos } from "../database/schema/photos.ts";
import { photoPreparations, processingTasks } from "../database/schema/processing.ts";
import { getFeaturePrefix } from "../storage/object-keys.ts";
import { type AccountTransaction, runAccountTransaction } from "../sync/change-feed.ts";
import { UNREADABLE_PHOTO_REASON } from "./failure-reasons.ts";
import { releaseAwaitedPhotos } from "./features-step.ts";
import { updateMissionStatus } from "./mission-status.ts";
import { enqueueJobs, type JobReport } from "./queues.ts";
import { ignoreDeletedAccount } from "./run.ts";
import type { RunTaskProcess } from "./task-process-pool.ts";

/** Runs once for each photo, in the transaction that confirms its upload. */
export async function enqueuePhotoPreparation(
  { queue }: ServerContext,
  account: AccountTransaction,
  { id: photoId, missionId }: PhotoRow,
): Promise<void> {
  const { transaction } = account;
  const backlogCount = await transaction.$count(
    photoPreparations,
    and(eq(photoPreparations.missionId, missionId), eq(photoPreparations.status, "queued")),
  );
  await transaction.insert(photoPreparations).values({ photoId, missionId, status: "queued" });
  await enqueueJobs(queue, transaction, [{ photoId }], backlogCount);

  const waitingRunCount = await transaction.$count(
    processingTasks,
    eq(processingTasks.photoId, photoId),
  );
  if (waitingRunCount > 0) await updateMissionStatus(account, missionId);
}

export async function retryFailedPreparations(
  { queue }: ServerContext,
  transaction: Transaction,
  missionId: string,
): Promise<void> {
  const jobs = await transaction
    .update(photoPreparations)
    .set({ status: "queued", rejectionReason: null })
    .where(and(eq(photoPreparations.missionId, missionId), eq(photoPreparations.status, "failed")))
    .returning({ photoId: photoPreparations.photoId });
  if (jobs.length > 0) await enqueueJobs(queue, transaction, jobs);
}

async function findPhoto({ database }: ServerContext, photoId: string): Promise<PhotoRow | null> {
  const [photo] = await database.select().from(photos).where(eq(photos.id, photoId));
  return photo ?? null;
}

function endPreparation(
  context: ServerContext,
  photo: PhotoRow,
  status: "done" | "failed",
): Promise<void> {
  return runAccountTransaction(context.database, photo.userId, async (account) => {
    await account.transaction
      .update(photoPreparations)
      .set({ status, rejectionReason: status === "failed" ? UNREADABLE_PHOTO_REASON : null })
      .where(and(eq(photoPreparations.photoId, photo.id), eq(photoPreparations.status, "queued")));
    await releaseAwaitedPhotos(context, account, [photo.id]);
  }).catch(ignoreDeletedAccount);
}

export async function runPreparationJob(
  context: ServerContext,
  photoId: string,
  runTaskProcess: RunTaskProcess,
  signal: AbortSignal,
): Promise<JobReport | null> {
  const photo = await findPhoto(context, photoId);
  if (!photo) return null;
  try {
    const { cpuMillis } = await runTaskProcess({ stage: "features", photo }, { signal });
    await endPreparation(context, photo, "done");
    return { missionId: photo.missionId, stage: "features", cpuMillis };
  } finally {
    // The cleanup job of a deletion may have run before this job's last write.
    const isDeleted = !(await findPhoto(context, photoId));
    if (isDeleted) await context.objectStore.deletePrefix(getFeaturePrefix(photo));
  }
}

/** One photo that crashes the decoder must not fail the mission's products. */
export async function failPreparationJob(context: ServerContext, photoId: string): Promise<void> {
  const photo = await findPhoto(context, photoId);
  if (photo) await endPreparation(context, photo, "failed");
}
