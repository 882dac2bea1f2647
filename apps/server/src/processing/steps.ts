import { eq, sql } from "drizzle-orm";
import type { Transaction } from "../database/database.ts";
import { processingSteps, processingTasks } from "../database/schema/processing.ts";
import { enqueueJobs } from "./queues.ts";
import type { RunTransaction } from "./run.ts";
import type { Step } from "./task.ts";

/** Returns the step's ID. */
export async function insertStep(
  { transaction, run }: RunTransaction,
  step: Step,
): Promise<string> {
  const [{ id }] = await transaction
    .insert(processingSteps)
    .values({ ...step, runId: run.id })
    .returning({ id: processingSteps.id });
  return id;
}

/** Enqueues the step's tasks, unless none of its products belongs to the run. */
export async function startStep(runTransaction: RunTransaction, step: Step): Promise<void> {
  const { context, transaction, run } = runTransaction;
  const productTypes = step.productTypes.filter((type) => type in run.productIds);
  if (productTypes.length === 0) return;
  if (step.taskCount < 1) {
    throw new RangeError(
      `Stage ${step.stage} has taskCount=${step.taskCount}; expected at least 1`,
    );
  }

  const stepId = await insertStep(runTransaction, { ...step, productTypes });
  const { rows: jobs } = await transaction.execute<{ taskId: string }>(sql`
    insert into ${processingTasks} (step_id, task_index)
    select ${stepId}, generate_series(0, ${step.taskCount - 1}::integer)
    returning id as "taskId"`);
  await enqueueJobs(context.queue, transaction, jobs);
}

/**
 * Deletes the task, and its step if no other task remains. Returns true exactly once for each step,
 * however often its jobs are repeated.
 */
export async function completeTask(transaction: Transaction, taskId: string): Promise<boolean> {
  const [task] = await transaction
    .delete(processingTasks)
    .where(eq(processingTasks.id, taskId))
    .returning();
  if (!task) return false;

  const [remainingTask] = await transaction
    .select({ id: processingTasks.id })
    .from(processingTasks)
    .where(eq(processingTasks.stepId, task.stepId))
    .limit(1);
  return !remainingTask && deleteStep(transaction, task.stepId);
}

/** Cancels the step's remaining tasks. Returns false if the step had already ended. */
export async function deleteStep(transaction: Transaction, stepId: string): Promise<boolean> {
  const { rowCount } = await transaction
    .delete(processingSteps)
    .where(eq(processingSteps.id, stepId));
  return rowCount === 1;
}
