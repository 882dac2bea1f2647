import type { Product } from "@cropmap/contracts/product";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { processingRuns } from "../database/schema/processing.ts";
import { enqueueObjectDeletion } from "../storage/object-cleanup.ts";
import { getRunPrefix } from "../storage/object-keys.ts";
import type { AccountTransaction } from "../sync/change-feed.ts";
import { deleteRecords } from "../sync/deletion.ts";
import { startFeaturesStep } from "./features-step.ts";
import { retryFailedPreparations } from "./photo-preparation.ts";
import { insertQueuedProducts, listMissionProducts, type ProductDraft } from "./product-rows.ts";
import { clearRejectedPhotos } from "./rejected-photos.ts";
import { RUN_COLUMNS } from "./run.ts";

interface RunRequest {
  missionId: string;
  photoIds: string[];
  drafts: ProductDraft[];
}

/** Products get new IDs, so that no file of an earlier attempt can end up in them or in a cache. */
async function startRun(
  context: ServerContext,
  account: AccountTransaction,
  { missionId, photoIds, drafts }: RunRequest,
  replacedProducts: Product[],
): Promise<void> {
  const { transaction, userId } = account;
  const replacedIds = replacedProducts.map(({ id }) => id);
  await deleteRecords(context, account, "product", replacedIds);
  const productIds = await insertQueuedProducts(account, missionId, drafts);
  const [run] = await transaction
    .insert(processingRuns)
    .values({ userId, missionId, photoIds, productIds })
    .returning(RUN_COLUMNS);

  await retryFailedPreparations(context, transaction, missionId);
  const productTypes = drafts.map(({ type }) => type);
  await startFeaturesStep({ ...account, context, run }, productTypes, photoIds);
}

/** Leaves the mission's other products, and the runs that make them, as they are. */
export async function retryFailedProducts(
  context: ServerContext,
  account: AccountTransaction,
  missionId: string,
  photoIds: string[],
): Promise<void> {
  const products = await listMissionProducts(account.transaction, missionId);
  const failedProducts = products.filter(({ status }) => status === "failed");
  if (failedProducts.length === 0) return;
  await startRun(context, account, { missionId, photoIds, drafts: failedProducts }, failedProducts);
}

/** Cancels the mission's runs, if it has any, and makes all of its products again. */
export async function rebuildProducts(
  context: ServerContext,
  account: AccountTransaction,
  request: RunRequest,
): Promise<void> {
  const { transaction } = account;
  const { missionId } = request;
  const runs = await transaction
    .delete(processingRuns)
    .where(eq(processingRuns.missionId, missionId))
    .returning(RUN_COLUMNS);
  await enqueueObjectDeletion(context, transaction, { prefixes: runs.map(getRunPrefix), keys: [] });
  await clearRejectedPhotos(transaction, missionId);
  const products = await listMissionProducts(transaction, missionId);
  const unfinishedProducts = products.filter(({ status }) => status !== "ready");
  await startRun(context, account, request, unfinishedProducts);
}
