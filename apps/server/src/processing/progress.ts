import { and, eq, isNull, lt, or, sql } from "drizzle-orm";
import { isEqual } from "es-toolkit";
import type { Executor } from "../database/database.ts";
import { processingRuns, processingSteps, processingTasks } from "../database/schema/processing.ts";
import { listRunProducts, updateProduct } from "./product-rows.ts";
import { estimateProgress } from "./progress-estimate.ts";
import type { Run, RunTransaction } from "./run.ts";

/** True at most once a second for each run, however many workers share it. */
export async function claimProgressUpdate(executor: Executor, run: Run): Promise<boolean> {
  const { id, progressPublishedAt } = processingRuns;
  const isDue = or(
    isNull(progressPublishedAt),
    lt(progressPublishedAt, sql`now() - interval '1 second'`),
  );
  const { rowCount } = await executor
    .update(processingRuns)
    .set({ progressPublishedAt: sql`now()` })
    .where(and(eq(id, run.id), isDue));
  return rowCount === 1;
}

/** Writes the state of the run's steps to the products that wait for them. */
export async function publishProgress(runTransaction: RunTransaction): Promise<void> {
  const remainingTaskCount = sql`sum(1 - ${processingTasks.completedFraction})`;
  const steps = await runTransaction.transaction
    .select({
      stage: processingSteps.stage,
      productTypes: processingSteps.productTypes,
      completedFraction: sql<number>`1 - ${remainingTaskCount} / ${processingSteps.taskCount}`,
      stepSeconds: sql<number>`date_part('epoch', now() - ${processingSteps.startedAt})`,
      runSeconds: sql<number | null>`date_part('epoch', now() - ${processingRuns.startedAt})`,
    })
    .from(processingRuns)
    .innerJoin(processingSteps, eq(processingSteps.runId, processingRuns.id))
    .innerJoin(processingTasks, eq(processingTasks.stepId, processingSteps.id))
    .where(eq(processingRuns.id, runTransaction.run.id))
    .groupBy(processingRuns.id, processingSteps.id);

  for (const step of steps) {
    for (const product of await listRunProducts(runTransaction, step.productTypes)) {
      const estimate = estimateProgress(product.type, step);
      // A retried task starts again from 0.
      const progressPct = Math.max(estimate.progressPct, product.progress?.progressPct ?? 0);
      const progress = { ...estimate, progressPct };
      if (isEqual(progress, product.progress)) continue;
      await updateProduct(runTransaction, product.id, { status: "processing", progress });
    }
  }
}
