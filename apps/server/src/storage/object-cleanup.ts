import { inArray, sql } from "drizzle-orm";
import { fromDrizzle, type PgBoss } from "pg-boss";
import type { ServerContext } from "../context.ts";
import type { Transaction } from "../database/database.ts";
import { photos } from "../database/schema/photos.ts";
import { products } from "../database/schema/products.ts";
import type { AccountTransaction } from "../sync/change-feed.ts";
import type { DeletedIds } from "../sync/deletion-handlers.ts";
import {
  getChunkPrefix,
  getFeaturePrefix,
  getMissionPrefix,
  getNotePrefix,
  getPhotoKey,
  getProductPrefix,
} from "./object-keys.ts";

const QUEUE_NAME = "object-cleanup";
/** A second pass removes what requests and jobs that were running at the deletion wrote later. */
const SECOND_PASS_DELAY_SECONDS = 6 * 3600;

/** Retries for about four days, to outlast an outage of the object store. */
export const CLEANUP_QUEUE_OPTIONS = {
  notify: true,
  retryLimit: 100,
  retryDelay: 10,
  retryBackoff: true,
  retryDelayMax: 3600,
};

/** A backlog is processed without a polling delay between its jobs. */
export const CLEANUP_WORKER_OPTIONS = { burstWhenBatchFull: true };

interface CleanupJob {
  prefixes: string[];
  keys: string[];
}

export function createObjectCleanupQueue(queue: PgBoss): Promise<void> {
  return queue.createQueue(QUEUE_NAME, CLEANUP_QUEUE_OPTIONS);
}

/** A `DeletionHandler`: the jobs commit or roll back with the deletion. */
export async function enqueueObjectCleanup(
  context: ServerContext,
  { transaction }: AccountTransaction,
  deletedIds: DeletedIds,
): Promise<void> {
  const deletedPhotos = await transaction
    .select()
    .from(photos)
    .where(inArray(photos.id, deletedIds.photo));
  const deletedProducts = await transaction
    .select({ id: products.id, missionId: products.missionId })
    .from(products)
    .where(inArray(products.id, deletedIds.product));
  await enqueueObjectDeletion(context, transaction, {
    prefixes: [
      ...deletedIds.mission.map(getMissionPrefix),
      ...deletedIds.note.map(getNotePrefix),
      ...deletedPhotos.map(getChunkPrefix),
      ...deletedPhotos.map(getFeaturePrefix),
      ...deletedProducts.map(getProductPrefix),
    ],
    keys: deletedPhotos.map(getPhotoKey),
  });
}

export async function enqueueObjectDeletion(
  { queue }: ServerContext,
  transaction: Transaction,
  job: CleanupJob,
): Promise<void> {
  if (job.prefixes.length === 0 && job.keys.length === 0) return;

  const db = fromDrizzle(transaction, sql);
  await queue.send(QUEUE_NAME, job, { db });
  await queue.send(QUEUE_NAME, job, { db, startAfter: SECOND_PASS_DELAY_SECONDS });
}

export async function startObjectCleanup({ queue, objectStore }: ServerContext): Promise<void> {
  await queue.work<CleanupJob>(QUEUE_NAME, CLEANUP_WORKER_OPTIONS, async ([{ data }]) => {
    for (const prefix of data.prefixes) await objectStore.deletePrefix(prefix);
    for (const key of data.keys) await objectStore.deleteObject(key);
  });
}
