import { groupBy } from "es-toolkit";
import { proxy, subscribe } from "valtio/vanilla";
import type { Account } from "../../account/account.ts";
import { fields } from "../../database/schema/fields.ts";
import { offlineRequests } from "../../database/schema/offline-maps.ts";
import { products } from "../../database/schema/products.ts";
import { scoutNotes } from "../../database/schema/scout-notes.ts";
import { settings } from "../../database/schema/settings.ts";
import type { Services } from "../../services/services.ts";
import { createQueueWorker } from "../uploads/queue-worker.ts";
import { synchronizePacks } from "./basemap-downloader.ts";
import { deleteSavedFiles, hasPendingWork, saveFieldMaps } from "./map-downloader.ts";
import { StorageFullError } from "./free-space.ts";
import { createNotePhotoStep } from "./note-photo-downloader.ts";
import { readOfflineMaps } from "./offline-store.ts";
import { createProductFiles, type ProductFiles } from "./product-files.ts";

const RETRY_DELAY_MILLIS = 15_000;

export type DownloadFailure = "storage_full" | "interrupted";

export interface OfflineQueue {
  files: ProductFiles;
  /** A valtio proxy. An entry lasts until the next attempt starts. */
  failuresByFieldId: Partial<Record<string, DownloadFailure>>;
  /** Repeats the failed downloads without the retry delay. */
  retryDownloads: () => void;
  /** Aborts the map downloads, which resume at the next start. */
  stop: () => Promise<void>;
}

/** Downloads the maps, basemap packs and note photos that the account's records refer to. */
export function startOfflineQueue(
  account: Account,
  { basemap, fileTransfer, network }: Pick<Services, "basemap" | "fileTransfer" | "network">,
): OfflineQueue {
  const transferController = new AbortController();
  const files = createProductFiles(account, fileTransfer, transferController.signal);
  const context = { account, basemap, fileTransfer, network, files };
  const failuresByFieldId = proxy<OfflineQueue["failuresByFieldId"]>({});
  const mapWorker = createQueueWorker(saveMaps);
  const packWorker = createQueueWorker(async (signal) =>
    (await synchronizePacks(context, signal)) > 0 ? RETRY_DELAY_MILLIS : null,
  );
  const notePhotoWorker = createQueueWorker(createNotePhotoStep(context));
  const workers = [mapWorker, packWorker, notePhotoWorker];
  let passController = new AbortController();

  async function saveMaps(): Promise<number | null> {
    passController = new AbortController();
    const { signal } = passController;
    const maps = await readOfflineMaps(account.database);
    const removedMaps = maps.filter(({ request }) => request?.extent === "none");
    await deleteSavedFiles(context, removedMaps);

    let hasFailure = false;
    const mapsByFieldId = groupBy(maps, ({ product }) => product.fieldId);
    for (const [fieldId, fieldMaps] of Object.entries(mapsByFieldId)) {
      if (signal.aborted || !hasPendingWork(fieldMaps)) continue;
      delete failuresByFieldId[fieldId];
      try {
        await saveFieldMaps(context, fieldId, signal);
      } catch (error) {
        const isStorageFull = error instanceof StorageFullError;
        failuresByFieldId[fieldId] = isStorageFull ? "storage_full" : "interrupted";
        hasFailure = true;
      }
    }
    return hasFailure ? RETRY_DELAY_MILLIS : null;
  }

  /** Ends the current pass after its batch of files, and plans again. */
  function restartWorkers(): void {
    passController.abort();
    for (const worker of workers) worker.wake();
  }

  const unsubscribers = [
    network.subscribeToStatus(restartWorkers),
    subscribe(account.credentials, restartWorkers),
    account.database.subscribeToWrites((isTableWritten) => {
      // A field is also written when one of its products becomes ready.
      if ([settings, offlineRequests, fields].some(isTableWritten)) restartWorkers();
      else if (isTableWritten(products)) mapWorker.wake();
      if (isTableWritten(scoutNotes)) notePhotoWorker.wake();
    }),
  ];
  restartWorkers();

  async function stop(): Promise<void> {
    for (const unsubscribe of unsubscribers) unsubscribe();
    passController.abort();
    transferController.abort();
    await Promise.all(workers.map((worker) => worker.stop()));
  }

  return { files, failuresByFieldId, retryDownloads: restartWorkers, stop };
}
