/** The job that runs one task of a step. */
import type { ProgressListener } from "@cropmap/photogrammetry/alignment";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { processingRuns, processingTasks } from "../database/schema/processing.ts";
import { products } from "../database/schema/products.ts";
import { getProductPrefix, getRunPrefix } from "../storage/object-keys.ts";
import { getServerFaultReason } from "./failure-reasons.ts";
import { STAGE_PROFILES } from "./progress-estimate.ts";
import { claimProgressUpdate, publishProgress } from "./progress.ts";
import type { JobReport } from "./queues.ts";
import { type Run, updateRun } from "./run.ts";
import { applyStepOutcome } from "./step-outcome.ts";
import { completeTask, deleteStep } from "./steps.ts";
import { loadTask } from "./task-input.ts";
import type { RunTaskProcess } from "./task-process-pool.ts";

const MONITOR_INTERVAL_MILLIS = 600;

interface TaskMonitor {
  /** Aborted once the task's row is gone. */
  cancelSignal: AbortSignal;
  onProgress: ProgressListener;
  stop: () => void;
}

/** Periodically saves the task's progress, which also reveals whether it has been canceled. */
function startTaskMonitor(context: ServerContext, run: Run, taskId: string): TaskMonitor {
  const { database, logger } = context;
  const cancellation = new AbortController();
  let completedFraction = 0;

  async function saveProgress(): Promise<void> {
    const { rowCount } = await database
      .update(processingTasks)
      .set({ completedFraction })
      .where(eq(processingTasks.id, taskId));
    if (rowCount === 0) return cancellation.abort();
    if (await claimProgressUpdate(database, run)) await updateRun(context, run, publishProgress);
  }

  // Refreshing a cleared timer has no effect.
  const timer = setTimeout(async () => {
    await saveProgress().catch((error) =>
      logger.warn({ err: error, taskId }, "Progress not saved"),
    );
    timer.refresh();
  }, MONITOR_INTERVAL_MILLIS);

  return {
    cancelSignal: cancellation.signal,
    onProgress(fraction) {
      completedFraction = fraction;
    },
    stop: () => clearTimeout(timer),
  };
}

/** The cleanup job of a deletion or rebuild may have run before a task's last write. */
async function cleanUpIfDeleted({ database, objectStore }: ServerContext, run: Run): Promise<void> {
  if ((await database.$count(processingRuns, eq(processingRuns.id, run.id))) > 0) return;
  await objectStore.deletePrefix(getRunPrefix(run));
  for (const id of Object.values(run.productIds)) {
    // A rebuild deletes the run but keeps its ready products.
    if ((await database.$count(products, eq(products.id, id))) > 0) continue;
    await objectStore.deletePrefix(getProductPrefix({ id, missionId: run.missionId }));
  }
}

export async function runTaskJob(
  context: ServerContext,
  taskId: string,
  runTaskProcess: RunTaskProcess,
  jobSignal: AbortSignal,
): Promise<JobReport | null> {
  const loadedTask = await loadTask(context, taskId);
  if (!loadedTask) return null;
  const { run, task } = loadedTask;
  const { cancelSignal, onProgress, stop } = startTaskMonitor(context, run, taskId);
  try {
    const signal = AbortSignal.any([jobSignal, cancelSignal]);
    const { outcome, cpuMillis } = await runTaskProcess(task, { signal, onProgress }).finally(stop);
    await updateRun(context, run, async (runTransaction) => {
      const hasStepEnded = await completeTask(runTransaction.transaction, taskId);
      if (hasStepEnded) await applyStepOutcome(runTransaction, outcome);
    });
    return { missionId: run.missionId, stage: task.stage, cpuMillis };
  } catch (error) {
    if (cancelSignal.aborted) return null;
    throw error;
  } finally {
    await cleanUpIfDeleted(context, run);
  }
}

/** Fails the products that wait for the task, and cancels the other tasks of its step. */
export async function failTaskJob(context: ServerContext, taskId: string): Promise<void> {
  const loadedTask = await loadTask(context, taskId);
  if (!loadedTask) return;
  const { run, stepId, task } = loadedTask;
  const reason = getServerFaultReason(STAGE_PROFILES[task.stage].displayedStage);
  const failure = { productTypes: task.productTypes, reason };
  await updateRun(context, run, async (runTransaction) => {
    const hasStepEnded = await deleteStep(runTransaction.transaction, stepId);
    if (hasStepEnded) await applyStepOutcome(runTransaction, { failure });
  });
}
