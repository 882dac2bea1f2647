import { and, eq, gt, lt } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { photoUploads } from "../database/schema/photo-uploads.ts";
import { type PhotoRow, photos } from "../database/schema/photos.ts";
import { getChunkPrefix } from "../storage/object-keys.ts";

const QUEUE_NAME = "chunk-cleanup";
const DAILY_SCHEDULE = "30 3 * * *";
const CHUNK_RETENTION_MILLIS = 7 * 24 * 3_600_000;

export async function discardChunks(context: ServerContext, photo: PhotoRow): Promise<void> {
  await context.objectStore.deletePrefix(getChunkPrefix(photo));
  await context.database
    .update(photoUploads)
    .set({ chunkKeys: [], receivedByteCount: 0 })
    .where(eq(photoUploads.photoId, photo.id));
}

/** Deletes the chunks of uploads that were abandoned, or whose process died while completing. */
export async function discardStaleChunks(context: ServerContext): Promise<void> {
  const cutoff = new Date(Date.now() - CHUNK_RETENTION_MILLIS).toISOString();
  const staleUploads = await context.database
    .select({ photo: photos })
    .from(photoUploads)
    .innerJoin(photos, eq(photos.id, photoUploads.photoId))
    .where(and(gt(photoUploads.receivedByteCount, 0), lt(photoUploads.expiresAt, cutoff)));
  for (const { photo } of staleUploads) await discardChunks(context, photo);
}

export async function startChunkCleanup(context: ServerContext): Promise<void> {
  await context.queue.createQueue(QUEUE_NAME);
  await context.queue.schedule(QUEUE_NAME, DAILY_SCHEDULE);
  await context.queue.work(QUEUE_NAME, { pollingIntervalSeconds: 60 }, () =>
    discardStaleChunks(context),
  );
}
