/** A rebuild supersedes a mission's ready products. They stay usable until it replaces them. */
import type { Product } from "@cropmap/contracts/product";
import { eq } from "drizzle-orm";
import { partition } from "es-toolkit";
import { processingRuns } from "../database/schema/processing.ts";
import { deleteRecords } from "../sync/deletion.ts";
import { listMissionProducts } from "./product-rows.ts";
import type { RunTransaction } from "./run.ts";

/** A rebuild deletes the earlier runs, so a superseded product is one that no run lists. */
export async function partitionMissionProducts({
  transaction,
  run,
}: RunTransaction): Promise<{ currentProducts: Product[]; supersededProducts: Product[] }> {
  const runs = await transaction
    .select({ productIds: processingRuns.productIds })
    .from(processingRuns)
    .where(eq(processingRuns.missionId, run.missionId));
  const currentIds = runs.flatMap(({ productIds }) => Object.values(productIds));
  const [currentProducts, supersededProducts] = partition(
    await listMissionProducts(transaction, run.missionId),
    ({ id }) => currentIds.includes(id),
  );
  return { currentProducts, supersededProducts };
}

/** A superseded product of a type that the rebuild does not make is deleted when that succeeds. */
export async function deleteReplacedProducts(runTransaction: RunTransaction): Promise<void> {
  const { currentProducts, supersededProducts } = await partitionMissionProducts(runTransaction);
  const readyTypes = currentProducts
    .filter(({ status }) => status === "ready")
    .map(({ type }) => type);
  const isRebuildComplete = readyTypes.length === currentProducts.length;
  const replacedIds = supersededProducts
    .filter(({ type }) => isRebuildComplete || readyTypes.includes(type))
    .map(({ id }) => id);
  await deleteRecords(runTransaction.context, runTransaction, "product", replacedIds);
}
