/** The transitions of a photo's `uploadState`. */
import { and, eq, inArray, isNotNull, type SQL } from "drizzle-orm";
import type { Executor } from "../../database/database.ts";
import { photos } from "../../database/schema/photos.ts";
import {
  missionUploads,
  type UploadFailureCode,
  uploadFailures,
} from "../../database/schema/uploads.ts";
import { calculateBackoffMillis, MAX_RETRY_COUNT } from "./backoff.ts";
import type { StoredPhoto } from "./photo-transfer.ts";
import type { UploadContext } from "./upload-context.ts";

/** `delayMillis` is the time until the next retry is due, or null if none is scheduled. */
export type PhotoClaim = { photo: StoredPhoto } | { photo: null; delayMillis: number | null };

const isEligible = and(eq(missionUploads.isPaused, false), isNotNull(photos.localUri));

/** Sync may have marked the photo `uploaded` during its transfer; that state is final. */
function createUploadingFilter(photoId?: string): SQL | undefined {
  return and(eq(photos.uploadState, "uploading"), photoId ? eq(photos.id, photoId) : undefined);
}

interface Candidate {
  photoId: string;
  retryAtMillis?: number | null;
}

/** Untried photos go first, so that an outage does not use up any one photo's retries. */
async function findCandidate(executor: Executor): Promise<Candidate | undefined> {
  const [pending] = await executor
    .select({ photoId: photos.id })
    .from(missionUploads)
    .innerJoin(photos, eq(photos.missionId, missionUploads.missionId))
    .where(and(isEligible, eq(photos.uploadState, "pending")))
    .orderBy(missionUploads.sequence)
    .limit(1);
  if (pending) return pending;

  const [failed] = await executor
    .select({ photoId: photos.id, retryAtMillis: uploadFailures.retryAtMillis })
    .from(missionUploads)
    .innerJoin(photos, eq(photos.missionId, missionUploads.missionId))
    .innerJoin(uploadFailures, eq(uploadFailures.photoId, photos.id))
    .where(
      and(isEligible, eq(photos.uploadState, "failed"), isNotNull(uploadFailures.retryAtMillis)),
    )
    .orderBy(uploadFailures.retryAtMillis)
    .limit(1);
  return failed;
}

/** Marks the next photo `uploading` and returns it. */
export async function claimNextPhoto(executor: Executor): Promise<PhotoClaim> {
  const candidate = await findCandidate(executor);
  if (!candidate) return { photo: null, delayMillis: null };
  const delayMillis = (candidate.retryAtMillis ?? 0) - Date.now();
  if (delayMillis > 0) return { photo: null, delayMillis };

  // Matches no row if another worker has claimed the candidate in the meantime.
  const isUnclaimed = inArray(photos.uploadState, ["pending", "failed"]);
  const [photo] = await executor
    .update(photos)
    .set({ uploadState: "uploading" })
    .where(and(eq(photos.id, candidate.photoId), isUnclaimed))
    .returning();
  return photo ? { photo: photo as StoredPhoto } : { photo: null, delayMillis: 0 };
}

/** Returns one interrupted photo, or all of them, to `pending` without counting an attempt. */
export async function releasePhotos(executor: Executor, photoId?: string): Promise<void> {
  await executor
    .update(photos)
    .set({ uploadState: "pending" })
    .where(createUploadingFilter(photoId));
}

export function markPhotoUploaded(
  executor: Executor,
  photoId: string,
  remoteKey: string,
): Promise<void> {
  return executor.transaction(async (transaction) => {
    await transaction
      .update(photos)
      .set({ uploadState: "uploaded", remoteKey })
      .where(eq(photos.id, photoId));
    await transaction.delete(uploadFailures).where(eq(uploadFailures.photoId, photoId));
  });
}

export function markPhotoFailed(
  { account, retryDelayMillis }: UploadContext,
  photoId: string,
  code: UploadFailureCode,
): Promise<void> {
  const isFileLost = code === "file_lost";
  return account.database.transaction(async (transaction) => {
    const [updated] = await transaction
      .update(photos)
      .set({ uploadState: "failed", ...(isFileLost && { localUri: null }) })
      .where(createUploadingFilter(photoId))
      .returning({ id: photos.id });
    if (!updated) return;

    const [previous] = await transaction
      .select()
      .from(uploadFailures)
      .where(eq(uploadFailures.photoId, photoId));
    const attemptCount = (previous?.attemptCount ?? 0) + 1;
    const canRetry = !isFileLost && attemptCount <= MAX_RETRY_COUNT;
    const backoffMillis = calculateBackoffMillis(attemptCount, retryDelayMillis);
    const set = { attemptCount, code, retryAtMillis: canRetry ? Date.now() + backoffMillis : null };
    await transaction
      .insert(uploadFailures)
      .values({ photoId, ...set })
      .onConflictDoUpdate({ target: uploadFailures.photoId, set });
  });
}
