import type { Job } from "pg-boss";
import type { ServerContext } from "../context.ts";
import { failPreparationJob, runPreparationJob } from "./photo-preparation.ts";
import {
  DEAD_LETTER_QUEUE,
  type JobReport,
  PROCESSING_QUEUE,
  type ProcessingJob,
  promoteOldestJob,
} from "./queues.ts";
import { failTaskJob, runTaskJob } from "./task-job.ts";
import { createTaskProcessPool } from "./task-process-pool.ts";

/** One job in this many is chosen by age, so that small missions cannot starve a large one. */
const JOBS_PER_PROMOTION = 4;
/** pg-boss sends no notification when it requeues the jobs of a dead worker. Its default is 30. */
const IDLE_POLLING_INTERVAL_SECONDS = 5;

export async function startProcessingWorker(context: ServerContext): Promise<void> {
  const { config, queue, logger } = context;
  const { runTaskProcess, killIdleProcesses } = createTaskProcessPool(config.storage);
  // By then each job has ended or been aborted, which kills its process.
  queue.once("stopped", killIdleProcesses);
  let startedJobCount = 0;

  async function runJob([job]: Job<ProcessingJob>[]): Promise<JobReport | null> {
    const { data, signal, retryCount } = job;
    try {
      startedJobCount += 1;
      if (startedJobCount % JOBS_PER_PROMOTION === 0) await promoteOldestJob(queue);
      const report =
        "photoId" in data
          ? await runPreparationJob(context, data.photoId, runTaskProcess, signal)
          : await runTaskJob(context, data.taskId, runTaskProcess, signal);
      logger.info({ ...data, ...report }, "Processing job ended");
      return report;
    } catch (error) {
      logger.warn({ err: error, ...data, retryCount }, "Processing job failed");
      throw error;
    }
  }

  async function failJob([{ data }]: Job<ProcessingJob>[]): Promise<void> {
    logger.error(data, "Processing job used up its retries");
    if ("photoId" in data) await failPreparationJob(context, data.photoId);
    else await failTaskJob(context, data.taskId);
  }

  const workOptions = {
    localConcurrency: config.processingConcurrency,
    notifyPollingIntervalSeconds: IDLE_POLLING_INTERVAL_SECONDS,
  };
  await queue.work(PROCESSING_QUEUE, workOptions, runJob);
  await queue.work(DEAD_LETTER_QUEUE, failJob);
}
