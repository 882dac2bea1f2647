/** The first step of a run waits until each listed photo is uploaded and has its features. */
import type { ProductType } from "@cropmap/contracts/product";
import { eq, inArray, sql } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import {
  photoPreparations,
  processingRuns,
  processingSteps,
  processingTasks,
} from "../database/schema/processing.ts";
import type { AccountTransaction } from "../sync/change-feed.ts";
import type { DeletedIds } from "../sync/deletion-handlers.ts";
import { updateMissionStatus } from "./mission-status.ts";
import { claimProgressUpdate, publishProgress } from "./progress.ts";
import { RUN_COLUMNS, type RunTransaction } from "./run.ts";
import { completeTask, deleteStep, insertStep, startStep } from "./steps.ts";

async function startGroupingStep(
  runTransaction: RunTransaction,
  productTypes: ProductType[],
): Promise<void> {
  await runTransaction.transaction
    .update(processingRuns)
    .set({ startedAt: sql`now()` })
    .where(eq(processingRuns.id, runTransaction.run.id));
  await startStep(runTransaction, { stage: "grouping", source: null, productTypes, taskCount: 1 });
}

export async function startFeaturesStep(
  runTransaction: RunTransaction,
  productTypes: ProductType[],
  photoIds: string[],
): Promise<void> {
  const { transaction } = runTransaction;
  const stepId = await insertStep(runTransaction, {
    stage: "features",
    source: null,
    productTypes,
    taskCount: photoIds.length,
  });
  const { rowCount: awaitedPhotoCount } = await transaction.execute(sql`
    insert into ${processingTasks} (step_id, task_index, photo_id)
    select ${stepId}, listed.ordinal - 1, listed.id
    from unnest(${sql.param(photoIds)}::uuid[]) with ordinality as listed (id, ordinal)
    left join ${photoPreparations} on ${photoPreparations.photoId} = listed.id
    where ${photoPreparations.status} is distinct from 'done'`);
  if (awaitedPhotoCount) return;
  await deleteStep(transaction, stepId);
  await startGroupingStep(runTransaction, productTypes);
}

/** Stops every run from waiting for the photos. */
export async function releaseAwaitedPhotos(
  context: ServerContext,
  account: AccountTransaction,
  photoIds: string[],
): Promise<void> {
  const { transaction } = account;
  const tasks = await transaction
    .select({ id: processingTasks.id, step: processingSteps, run: RUN_COLUMNS })
    .from(processingTasks)
    .innerJoin(processingSteps, eq(processingSteps.id, processingTasks.stepId))
    .innerJoin(processingRuns, eq(processingRuns.id, processingSteps.runId))
    .where(inArray(processingTasks.photoId, photoIds));

  for (const { id, step, run } of tasks) {
    const runTransaction = { ...account, context, run };
    if (await completeTask(transaction, id)) {
      await startGroupingStep(runTransaction, step.productTypes);
      await updateMissionStatus(account, run.missionId);
    }
    if (await claimProgressUpdate(transaction, run)) await publishProgress(runTransaction);
  }
}

/** A `DeletionHandler`. */
export function releaseDeletedPhotos(
  context: ServerContext,
  account: AccountTransaction,
  deletedIds: DeletedIds,
): Promise<void> {
  return releaseAwaitedPhotos(context, account, deletedIds.photo);
}
