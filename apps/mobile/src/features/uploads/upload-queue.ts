import { throttle } from "es-toolkit";
import { proxy, subscribe } from "valtio/vanilla";
import { settings } from "../../database/schema/settings.ts";
import { missionUploads, notePhotoUploads } from "../../database/schema/uploads.ts";
import { type ImportStatuses, isImportRunning } from "../photos/import-status.ts";
import { createBackgroundWork } from "./background-work.ts";
import { uploadNextNotePhoto } from "./note-photo-uploader.ts";
import { releasePhotos } from "./photo-upload-state.ts";
import { createPhotoUploader } from "./photo-uploader.ts";
import { createProcessRequester } from "./process-requester.ts";
import { createQueueWorker } from "./queue-worker.ts";
import { createThroughputMeter } from "./throughput-meter.ts";
import { readUploadBlocker } from "./upload-blocker.ts";
import type { UploadContext } from "./upload-context.ts";
import { getUploadPhase } from "./upload-phase.ts";
import { readUploadSummaries, UPLOAD_SUMMARY_TABLES } from "./upload-summaries.ts";

const CONCURRENT_TRANSFER_COUNT = 3;
const MONITOR_INTERVAL_MILLIS = 1000;

export interface UploadQueue {
  /** A valtio proxy. The rate is null while transfers are idle or failing. */
  state: { bytesPerSecond: number | null };
  /** Ends the queue-wide delay that failures have caused. */
  resetBackoff: () => void;
  /** Aborts the transfers, which resume at the next start. */
  stop: () => Promise<void>;
}

/** Works on the queue in the account's database, and wakes whenever that or the network changes. */
export function startUploadQueue(
  context: UploadContext,
  importStatuses: ImportStatuses = {},
): UploadQueue {
  const { account, fileTransfer, network } = context;
  const state = proxy<UploadQueue["state"]>({ bytesPerSecond: null });
  const uploader = createPhotoUploader(context);
  const requester = createProcessRequester(context);
  const meter = createThroughputMeter();
  const backgroundWork = createBackgroundWork(fileTransfer);

  // Photos that are `uploading` now were interrupted when the app last stopped.
  releasePhotos(account.database).catch((error) => console.error("releasePhotos failed", error));

  const photoWorkers = Array.from({ length: CONCURRENT_TRANSFER_COUNT }, () =>
    createQueueWorker(uploader.uploadNextPhoto),
  );
  const abortWorker = createQueueWorker(() => uploader.abortDisallowedTransfers().then(() => null));
  const noteWorker = createQueueWorker((signal) => uploadNextNotePhoto(context, signal));
  const requestWorker = createQueueWorker(requester.sendPendingRequests);
  const monitorWorker = createQueueWorker(monitorProgress);
  const workers = [abortWorker, ...photoWorkers, noteWorker, requestWorker, monitorWorker];
  const wakeMonitor = throttle(monitorWorker.wake, MONITOR_INTERVAL_MILLIS / 4);

  async function monitorProgress(): Promise<number | null> {
    const summaries = await readUploadSummaries(account.database);
    if (summaries.map(getUploadPhase).includes("request_pending")) requestWorker.wake();

    const activeSummaries = summaries.filter(
      (summary) =>
        ["uploading", "request_pending"].includes(getUploadPhase(summary)) ||
        (isImportRunning(importStatuses[summary.missionId]) && !summary.isPaused),
    );
    const isBlocked = (await readUploadBlocker(context)) !== null;
    const timeMillis = Date.now();

    if (isBlocked || activeSummaries.length === 0) meter.reset();
    const rate = meter.addSample({ timeMillis, totalByteCount: uploader.getSentByteCount() });
    state.bytesPerSecond = uploader.isFailing() ? null : rate;

    const activity = { summaries: activeSummaries, isBlocked, timeMillis };
    return backgroundWork.applyActivity(activity) ? MONITOR_INTERVAL_MILLIS : null;
  }

  function resetBackoff(): void {
    uploader.resetBackoff();
    requester.resetBackoff();
    for (const worker of workers) worker.wake();
  }

  const unsubscribers = [
    network.subscribeToStatus(resetBackoff),
    subscribe(account.credentials, resetBackoff),
    account.database.subscribeToWrites((isTableWritten) => {
      // Every command, and every stored photo, writes `missionUploads`.
      if ([settings, missionUploads].some(isTableWritten)) {
        for (const worker of [abortWorker, ...photoWorkers]) worker.wake();
      }
      if (isTableWritten(notePhotoUploads)) noteWorker.wake();
      if ([settings, ...UPLOAD_SUMMARY_TABLES].some(isTableWritten)) wakeMonitor();
    }),
  ];
  for (const worker of workers) worker.wake();

  async function stop(): Promise<void> {
    for (const unsubscribe of unsubscribers) unsubscribe();
    wakeMonitor.cancel();
    await Promise.all([
      ...workers.map((worker) => worker.stop()),
      monitorWorker.stop().then(backgroundWork.stop),
    ]);
  }

  return { state, resetBackoff, stop };
}
