import type { ProductStats } from "@cropmap/contracts/product";
import {
  type FlightDescription,
  listAvailableProducts,
  listMissingProducts,
} from "@cropmap/contracts/product-availability";
import { eq } from "drizzle-orm";
import { isEqual, omit } from "es-toolkit";
import { processingRuns, processingSteps } from "../database/schema/processing.ts";
import { enqueueObjectDeletion } from "../storage/object-cleanup.ts";
import { getRunPrefix } from "../storage/object-keys.ts";
import { deleteRecords } from "../sync/deletion.ts";
import { updateMissionStatus } from "./mission-status.ts";
import { insertQueuedProducts, listRunProducts, updateProduct } from "./product-rows.ts";
import { publishProgress } from "./progress.ts";
import { publishProduct } from "./publish-product.ts";
import { listRejectedPhotoGroups, saveRejectedPhotos } from "./rejected-photos.ts";
import type { RunTransaction } from "./run.ts";
import { startStep } from "./steps.ts";
import { deleteReplacedProducts, partitionMissionProducts } from "./superseded-products.ts";
import type { StepOutcome } from "./task.ts";

async function updateMissionStats(
  runTransaction: RunTransaction,
  values: Pick<ProductStats, "rejectedPhotos" | "missingProducts">,
): Promise<void> {
  const { currentProducts } = await partitionMissionProducts(runTransaction);
  for (const product of currentProducts) {
    const stats = { ...product.stats, ...values };
    if (!isEqual(stats, product.stats)) await updateProduct(runTransaction, product.id, { stats });
  }
}

/** Adds the products that the photos turn out to support to the run, and removes the others. */
async function reviseProducts(
  runTransaction: RunTransaction,
  flight: FlightDescription,
): Promise<void> {
  const { context, transaction, run } = runTransaction;
  const availableTypes = listAvailableProducts(flight);
  // A mission is never left without products: those that it has will state why they are empty.
  if (availableTypes.length === 0) return;

  const { currentProducts } = await partitionMissionProducts(runTransaction);
  const drafts = availableTypes
    .filter((type) => !currentProducts.some((product) => product.type === type))
    .map((type) => ({ type, stats: {} }));
  const addedIds = await insertQueuedProducts(runTransaction, run.missionId, drafts);

  const missingProducts = listMissingProducts(flight);
  const missingTypes = missingProducts.map(({ type }) => type);
  const removedIds = missingTypes.flatMap((type) => run.productIds[type] ?? []);
  await deleteRecords(context, runTransaction, "product", removedIds);

  run.productIds = { ...omit(run.productIds, missingTypes), ...addedIds };
  await transaction
    .update(processingRuns)
    .set({ productIds: run.productIds })
    .where(eq(processingRuns.id, run.id));
  await updateMissionStats(runTransaction, { missingProducts });
}

async function failProducts(
  runTransaction: RunTransaction,
  { productTypes, reason }: NonNullable<StepOutcome["failure"]>,
): Promise<void> {
  const values = { status: "failed", progress: null, failureReason: reason } as const;
  for (const { id } of await listRunProducts(runTransaction, productTypes)) {
    await updateProduct(runTransaction, id, values);
  }
}

async function cleanUpIfFinished({ context, transaction, run }: RunTransaction): Promise<void> {
  const stepCount = await transaction.$count(processingSteps, eq(processingSteps.runId, run.id));
  if (stepCount > 0) return;
  await enqueueObjectDeletion(context, transaction, { prefixes: [getRunPrefix(run)], keys: [] });
}

/** Runs once for each step, in the transaction that ends it. */
export async function applyStepOutcome(
  runTransaction: RunTransaction,
  { measuredFlight, rejectedPhotos, failure, finishedProducts = [], nextSteps = [] }: StepOutcome,
): Promise<void> {
  const { transaction, run } = runTransaction;
  if (measuredFlight) await reviseProducts(runTransaction, measuredFlight);
  if (rejectedPhotos) {
    await saveRejectedPhotos(transaction, rejectedPhotos);
    const groups = await listRejectedPhotoGroups(transaction, run.missionId);
    await updateMissionStats(runTransaction, { rejectedPhotos: groups });
  }
  if (failure) await failProducts(runTransaction, failure);
  for (const product of finishedProducts) await publishProduct(runTransaction, product);
  if (finishedProducts.length > 0) await deleteReplacedProducts(runTransaction);
  for (const step of nextSteps) await startStep(runTransaction, step);

  await publishProgress(runTransaction);
  await updateMissionStatus(runTransaction, run.missionId);
  await cleanUpIfFinished(runTransaction);
}
