import type { PgBoss } from "pg-boss";
import { startExpiryCleanup } from "./auth/expiry-cleanup.ts";
import type { ServerContext } from "./context.ts";
import { createExportQueues, startExportWorker } from "./exports/export-jobs.ts";
import { startProcessingWorker } from "./processing/processing-worker.ts";
import { createProcessingQueues } from "./processing/queues.ts";
import { createObjectCleanupQueue, startObjectCleanup } from "./storage/object-cleanup.ts";
import { startChunkCleanup } from "./uploads/chunk-cleanup.ts";
import {
  createNotePhotoCleanupQueue,
  startNotePhotoCleanup,
} from "./uploads/note-photo-cleanup.ts";

/** Runs in the API and in the worker, because either may start first. */
export async function createQueues(queue: PgBoss): Promise<void> {
  await createObjectCleanupQueue(queue);
  await createNotePhotoCleanupQueue(queue);
  await createProcessingQueues(queue);
  await createExportQueues(queue);
}

export async function startJobHandlers(context: ServerContext): Promise<void> {
  await startExpiryCleanup(context);
  await startObjectCleanup(context);
  await startChunkCleanup(context);
  await startNotePhotoCleanup(context);
  await startProcessingWorker(context);
  await startExportWorker(context);
}
