import type { UploadConfirmation } from "@cropmap/contracts/upload";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { type PhotoRow, photos } from "../database/schema/photos.ts";
import { NotFoundError } from "../http/errors.ts";
import { enqueuePhotoPreparation } from "../processing/photo-preparation.ts";
import { getPhotoKey } from "../storage/object-keys.ts";
import { runAccountTransaction } from "../sync/change-feed.ts";
import { verifyContent } from "./verify-content.ts";

/** Stores `content` if it has the photo's size and checksum, and marks the photo `uploaded`. */
export async function receivePhoto(
  context: ServerContext,
  photo: PhotoRow,
  content: AsyncIterable<Uint8Array>,
): Promise<UploadConfirmation> {
  const remoteKey = getPhotoKey(photo);
  await context.objectStore.writeObject(remoteKey, verifyContent(content, photo));
  try {
    await confirmPhoto(context, photo, remoteKey);
  } catch (error) {
    // The photo was deleted during its transfer, so its cleanup job may already have run.
    if (error instanceof NotFoundError) await context.objectStore.deleteObject(remoteKey);
    throw error;
  }
  return { remoteKey };
}

/** Has an effect only on its first call for a photo. */
function confirmPhoto(context: ServerContext, photo: PhotoRow, remoteKey: string): Promise<void> {
  const isVerifiedPhoto = and(eq(photos.id, photo.id), eq(photos.sha256, photo.sha256));
  return runAccountTransaction(context.database, photo.userId, async (account) => {
    const { transaction } = account;
    const [current] = await transaction.select().from(photos).where(isVerifiedPhoto);
    if (!current) throw new NotFoundError(`No photo has id=${photo.id}, sha256=${photo.sha256}`);
    if (current.uploadState === "uploaded") return;

    await transaction
      .update(photos)
      .set({ uploadState: "uploaded", remoteKey })
      .where(isVerifiedPhoto);
    await account.recordChanges("photo", [photo.id]);
    await enqueuePhotoPreparation(context, account, photo);
  });
}
