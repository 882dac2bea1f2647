import type { ProductFile, ProductManifest } from "@cropmap/contracts/product-files";
import { chunk, memoize, sumBy } from "es-toolkit";
import { getRecordDirectory } from "../../database/account-storage.ts";
import { readUploadConditions } from "../uploads/upload-blocker.ts";
import { listDownloadLevels, listLevelFiles } from "./download-levels.ts";
import {
  isLevelSaved,
  planDownloads,
  type PlannedLevel,
  selectMapsToSave,
} from "./download-plan.ts";
import { requireFreeSpace } from "./free-space.ts";
import { findDownloadBlocker, type OfflineContext } from "./offline-context.ts";
import {
  hasProduct,
  type OfflineMap,
  readOfflineMaps,
  saveDownloadLevels,
  saveProgress,
} from "./offline-store.ts";
import { getProductFileDirectory } from "./product-files.ts";

const CONCURRENT_DOWNLOAD_COUNT = 8;

/** Reads the manifests of the maps whose size is not known yet. */
export async function measureMaps(
  { account, files }: Pick<OfflineContext, "account" | "files">,
  maps: OfflineMap[],
): Promise<void> {
  for (const { product } of maps.filter(({ levels }) => levels === null)) {
    const levels = listDownloadLevels(await files.readManifest(product.id));
    await saveDownloadLevels(account.database, product.id, levels);
  }
}

function listUnsavedFiles(levelFiles: ProductFile[], { map, level }: PlannedLevel): ProductFile[] {
  let endByteCount = level.endByteCount - level.byteCount;
  return levelFiles.filter(({ byteCount }) => {
    endByteCount += byteCount;
    return endByteCount > map.savedByteCount;
  });
}

/** Every download has ended when this settles, so that no file appears after a removal. */
async function downloadBatch(
  { account, files }: OfflineContext,
  productId: string,
  batch: ProductFile[],
): Promise<void> {
  const downloads = batch.map(({ path, byteCount }) => files.loadFile(productId, path, byteCount));
  await Promise.allSettled(downloads);
  if (!(await hasProduct(account.database, productId))) {
    await account.fileSystem.deletePath(getRecordDirectory(account, "product", productId));
    throw new Error(`Product id=${productId} was deleted during its download`);
  }
  await Promise.all(downloads);
}

async function downloadLevel(
  context: OfflineContext,
  { map, level }: PlannedLevel,
  manifest: ProductManifest,
  signal: AbortSignal,
): Promise<void> {
  const { database, fileSystem } = context.account;
  const unsavedFiles = listUnsavedFiles(listLevelFiles(manifest, level), { map, level });
  let remainingByteCount = sumBy(unsavedFiles, ({ byteCount }) => byteCount);
  await requireFreeSpace(fileSystem, remainingByteCount);
  for (const batch of chunk(unsavedFiles, CONCURRENT_DOWNLOAD_COUNT)) {
    if (signal.aborted) return;
    await downloadBatch(context, map.product.id, batch);
    remainingByteCount -= sumBy(batch, ({ byteCount }) => byteCount);
    await saveProgress(database, map.product.id, level.endByteCount - remainingByteCount);
  }
}

export async function deleteSavedFiles(
  { account }: OfflineContext,
  maps: OfflineMap[],
): Promise<void> {
  for (const { product } of maps.filter(({ savedByteCount }) => savedByteCount > 0)) {
    await saveProgress(account.database, product.id, 0);
    await account.fileSystem.deletePath(getProductFileDirectory(account, product.id));
  }
}

/** The maps that a newer flight has replaced, once all of their replacements are saved. */
function listReplacedMaps(fieldMaps: OfflineMap[]): OfflineMap[] {
  const selectedMaps = selectMapsToSave(fieldMaps);
  const isFieldSaved =
    selectedMaps.every(({ levels }) => levels) && planDownloads(fieldMaps).every(isLevelSaved);
  return isFieldSaved ? fieldMaps.filter((map) => !selectedMaps.includes(map)) : [];
}

export function hasPendingWork(fieldMaps: OfflineMap[]): boolean {
  return (
    selectMapsToSave(fieldMaps).some(({ levels }) => !levels) ||
    !planDownloads(fieldMaps).every(isLevelSaved) ||
    listReplacedMaps(fieldMaps).some(({ savedByteCount }) => savedByteCount > 0)
  );
}

/** Downloads what the field's plan lacks, as far as the network allows, until `signal` aborts. */
export async function saveFieldMaps(
  context: OfflineContext,
  fieldId: string,
  signal: AbortSignal,
): Promise<void> {
  const readMaps = (): Promise<OfflineMap[]> => readOfflineMaps(context.account.database, fieldId);
  const readManifest = memoize(context.files.readManifest);
  const conditions = await readUploadConditions(context);
  const isAllowed = (map: OfflineMap): boolean => findDownloadBlocker(map, conditions) === null;

  await measureMaps(context, selectMapsToSave(await readMaps()).filter(isAllowed));
  for (const plannedLevel of planDownloads(await readMaps())) {
    if (signal.aborted) return;
    if (isLevelSaved(plannedLevel) || !isAllowed(plannedLevel.map)) continue;
    const manifest = await readManifest(plannedLevel.map.product.id);
    await downloadLevel(context, plannedLevel, manifest, signal);
  }
  await deleteSavedFiles(context, listReplacedMaps(await readMaps()));
}
