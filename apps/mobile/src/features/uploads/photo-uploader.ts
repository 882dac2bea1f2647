import { eq } from "drizzle-orm";
import { missionUploads } from "../../database/schema/uploads.ts";
import { createBackoff } from "./backoff.ts";
import { diagnoseFailure, type StoredPhoto, transferPhoto } from "./photo-transfer.ts";
import {
  claimNextPhoto,
  markPhotoFailed,
  markPhotoUploaded,
  releasePhotos,
} from "./photo-upload-state.ts";
import type { WorkerStep } from "./queue-worker.ts";
import { readUploadBlocker } from "./upload-blocker.ts";
import type { UploadContext } from "./upload-context.ts";
import { waitUnlessAborted } from "./wait-unless-aborted.ts";

export interface PhotoUploader {
  /** Several workers may run this step concurrently. */
  uploadNextPhoto: WorkerStep;
  /** Aborts the transfers that a pause, a deletion or an `UploadBlocker` no longer allows. */
  abortDisallowedTransfers: () => Promise<void>;
  resetBackoff: () => void;
  /** True from a failed transfer until the next successful one. */
  isFailing: () => boolean;
  getSentByteCount: () => number;
}

export function createPhotoUploader(context: UploadContext): PhotoUploader {
  const { database } = context.account;
  const missionIdsByTransfer = new Map<AbortController, string>();
  // Shared by all photos, so that an outage does not fail thousands of them within seconds.
  const backoff = createBackoff(context.retryDelayMillis / 2);
  let sentByteCount = 0;

  async function abortDisallowedTransfers(): Promise<void> {
    if (missionIdsByTransfer.size === 0) return;
    const blocker = await readUploadBlocker(context);
    const unpaused = await database
      .select({ missionId: missionUploads.missionId })
      .from(missionUploads)
      .where(eq(missionUploads.isPaused, false));
    for (const [controller, missionId] of missionIdsByTransfer) {
      if (blocker || !unpaused.some((row) => row.missionId === missionId)) controller.abort();
    }
  }

  /** Resolves with true once the photo is `uploaded` or `failed`, and with false if aborted. */
  async function uploadPhoto(photo: StoredPhoto, signal: AbortSignal): Promise<boolean> {
    const onBytesSent = (byteCount: number): void => void (sentByteCount += byteCount);
    try {
      const remoteKey = await transferPhoto(context, { photo, signal, onBytesSent });
      await markPhotoUploaded(database, photo.id, remoteKey);
      backoff.reset();
    } catch (error) {
      const code = await diagnoseFailure(context, photo, error);
      // The system reports a lost network shortly after its requests have begun to fail.
      if (code === "unreachable") await waitUnlessAborted(context.retryDelayMillis / 2, signal);
      await abortDisallowedTransfers();
      if (signal.aborted) return false;
      if (code !== "file_lost") backoff.recordFailure();
      await markPhotoFailed(context, photo.id, code);
    }
    return true;
  }

  const uploadNextPhoto: WorkerStep = async (stopSignal) => {
    if (await readUploadBlocker(context)) return null;
    if (backoff.getRemainingMillis() > 0) return backoff.getRemainingMillis();
    const claim = await claimNextPhoto(database);
    if (!claim.photo) return claim.delayMillis;

    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    stopSignal.addEventListener("abort", abortTransfer);
    missionIdsByTransfer.set(controller, claim.photo.missionId);
    let hasFinalState = false;
    try {
      // Conditions may have changed while the photo was being claimed.
      await abortDisallowedTransfers();
      if (!stopSignal.aborted) hasFinalState = await uploadPhoto(claim.photo, controller.signal);
    } finally {
      stopSignal.removeEventListener("abort", abortTransfer);
      missionIdsByTransfer.delete(controller);
      if (!hasFinalState) await releasePhotos(database, claim.photo.id);
    }
    return 0;
  };

  return {
    uploadNextPhoto,
    abortDisallowedTransfers,
    resetBackoff: backoff.reset,
    isFailing: backoff.hasFailures,
    getSentByteCount: () => sentByteCount,
  };
}
