import { sql } from "drizzle-orm";
import { fromDrizzle, type PgBoss } from "pg-boss";
import type { Transaction } from "../database/database.ts";
import type { StageName } from "./task.ts";

export const PROCESSING_QUEUE = "processing";
/** Receives each job that has used up its retries. */
export const DEAD_LETTER_QUEUE = "processing-dead-letter";

/** Shared by all jobs, because `queue.update` selects the oldest job by its key. */
const JOB_KEY = "processing";
const PROMOTED_PRIORITY = 1;

export type ProcessingJob = { photoId: string } | { taskId: string };

/** The output of a job that ran its task. */
export interface JobReport {
  missionId: string;
  stage: StageName;
  cpuMillis: number;
}

export async function createProcessingQueues(queue: PgBoss): Promise<void> {
  await queue.createQueue(DEAD_LETTER_QUEUE, { notify: true, retryLimit: 100, retryDelay: 30 });
  await queue.createQueue(PROCESSING_QUEUE, {
    notify: true,
    deadLetter: DEAD_LETTER_QUEUE,
    heartbeatSeconds: 30,
    expireInSeconds: 2 * 3600,
    retryLimit: 4,
    retryDelay: 2,
    retryBackoff: true,
    deleteAfterSeconds: 24 * 3600,
  });
}

/**
 * A job's priority falls with the number of jobs that its step or upload already has in the queue.
 * A small mission's jobs therefore run before the backlog of a large one.
 */
export async function enqueueJobs(
  queue: PgBoss,
  transaction: Transaction,
  jobs: ProcessingJob[],
  backlogCount = 0,
): Promise<void> {
  await queue.insert(
    PROCESSING_QUEUE,
    jobs.map((data, index) => ({ data, singletonKey: JOB_KEY, priority: -(backlogCount + index) })),
    { db: fromDrizzle(transaction, sql) },
  );
}

/** Makes the job that has waited longest the next one to run. */
export async function promoteOldestJob(queue: PgBoss): Promise<void> {
  await queue.update(PROCESSING_QUEUE, undefined, {
    singletonKey: JOB_KEY,
    match: "oldest",
    priority: PROMOTED_PRIORITY,
  });
}
