import { createReadStream } from "node:fs";
import { mkdtemp, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { eq, sql } from "drizzle-orm";
import { fromDrizzle, type Job, type PgBoss } from "pg-boss";
import type { ServerContext } from "../context.ts";
import type { Transaction } from "../database/database.ts";
import { type FieldExport, fieldExports } from "../database/schema/field-exports.ts";
import { getExportKey } from "../storage/object-keys.ts";
import { readExportSource } from "./export-source.ts";
import { deleteExport, updateExport } from "./export-store.ts";
import { writeExportFile } from "./write-export-file.ts";

/** An orthomosaic can take minutes, so it has a queue in which no other export waits. */
const ORTHOMOSAIC_QUEUE = "export-orthomosaic";
const EXPORT_QUEUE = "export";
const DEAD_LETTER_QUEUE = "export-dead-letter";
const EXPIRY_QUEUE = "export-expiry";
const JOB_TIMEOUT_SECONDS = 2 * 3600;
const RETENTION_SECONDS = 6 * 3600;
const CONCURRENT_JOB_COUNT = 2;

interface ExportJob {
  exportId: string;
}

class ExportDeletedError extends Error {}

export async function createExportQueues(queue: PgBoss): Promise<void> {
  await queue.createQueue(EXPIRY_QUEUE, { retryLimit: 100, retryDelay: 600 });
  await queue.createQueue(DEAD_LETTER_QUEUE, { notify: true });
  for (const name of [ORTHOMOSAIC_QUEUE, EXPORT_QUEUE]) {
    await queue.createQueue(name, {
      notify: true,
      deadLetter: DEAD_LETTER_QUEUE,
      heartbeatSeconds: 60,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      retryLimit: 1,
    });
  }
}

export async function enqueueExport(
  queue: PgBoss,
  transaction: Transaction,
  { id, request }: FieldExport,
): Promise<void> {
  const db = fromDrizzle(transaction, sql);
  const job: ExportJob = { exportId: id };
  await queue.send(request.content === "orthomosaic" ? ORTHOMOSAIC_QUEUE : EXPORT_QUEUE, job, {
    db,
  });
  await queue.send(EXPIRY_QUEUE, job, { db, startAfter: RETENTION_SECONDS });
}

async function prepareExport(
  context: ServerContext,
  fieldExport: FieldExport,
  signal: AbortSignal,
): Promise<void> {
  async function saveChanges(changes: Parameters<typeof updateExport>[2]): Promise<void> {
    signal.throwIfAborted();
    const isSaved = await updateExport(context.database, fieldExport.id, changes);
    if (!isSaved) throw new ExportDeletedError(`Export id=${fieldExport.id} is deleted`);
  }

  const source = await readExportSource(context, fieldExport);
  const outputDirectory = await mkdtemp(join(tmpdir(), "cropmap-export-"));
  try {
    const filePath = join(outputDirectory, "export");
    await writeExportFile(source, filePath, (progressPct) => saveChanges({ progressPct }));
    await context.objectStore.writeObject(getExportKey(fieldExport.id), createReadStream(filePath));
    const { size: byteCount } = await stat(filePath);
    await saveChanges({ status: "ready", progressPct: 100, byteCount });
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

async function runExportJob(
  context: ServerContext,
  { data, signal }: Job<ExportJob>,
): Promise<void> {
  const [fieldExport] = await context.database
    .select()
    .from(fieldExports)
    .where(eq(fieldExports.id, data.exportId));
  if (!fieldExport) return;
  try {
    await prepareExport(context, fieldExport, signal);
  } catch (error) {
    // The job may have stored the file after the deletion.
    if (error instanceof ExportDeletedError) return deleteExport(context, data.exportId);
    context.logger.error({ err: error, ...data }, "Export job failed");
    throw error;
  }
}

export async function startExportWorker(context: ServerContext): Promise<void> {
  const { database, queue } = context;
  for (const name of [ORTHOMOSAIC_QUEUE, EXPORT_QUEUE]) {
    await queue.work<ExportJob>(name, { localConcurrency: CONCURRENT_JOB_COUNT }, ([job]) =>
      runExportJob(context, job),
    );
  }
  await queue.work<ExportJob>(DEAD_LETTER_QUEUE, ([{ data }]) =>
    updateExport(database, data.exportId, { status: "failed" }),
  );
  await queue.work<ExportJob>(EXPIRY_QUEUE, ([{ data }]) => deleteExport(context, data.exportId));
}
