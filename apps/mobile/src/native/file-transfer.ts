import { stat } from "@dr.pogodin/react-native-fs";
import { AppRegistry } from "react-native";
import { v4 as createUuid } from "uuid";
import type { FileTransfer, TransferRequest, UploadRequest } from "../services/file-transfer.ts";
import NativeFileTransfer, { type Transfer, type TransferResult } from "./NativeFileTransfer.ts";
import NativeUploadService from "./NativeUploadService.ts";
import { getAbsolutePath } from "./paths.ts";
import { startStallTimer } from "./stall-timer.ts";

/** Equals `TASK_KEY` in UploadService.kt. */
const HEADLESS_TASK_KEY = "UploadService";

async function runTransfer(
  { url, headers, path, isWifiOnly = false, signal, onProgress }: TransferRequest,
  startTransfer: (transfer: Transfer) => Promise<TransferResult>,
): Promise<TransferResult> {
  if (signal?.aborted) throw new Error(`Transfer of path=${path} was aborted`);
  const id = createUuid();
  const cancelTransfer = (): void => NativeFileTransfer.cancelTransfer(id);
  const stallTimer = startStallTimer(cancelTransfer);
  const subscription = NativeFileTransfer.onProgress((progress) => {
    if (progress.id !== id) return;
    stallTimer.reportProgress();
    onProgress?.(progress.byteCount);
  });
  signal?.addEventListener("abort", cancelTransfer);
  try {
    return await startTransfer({
      id,
      url,
      headers,
      isWifiOnly,
      absolutePath: getAbsolutePath(path),
    });
  } finally {
    stallTimer.stop();
    subscription.remove();
    signal?.removeEventListener("abort", cancelTransfer);
  }
}

async function uploadFile(request: UploadRequest): Promise<TransferResult> {
  const { size } = await stat(getAbsolutePath(request.path));
  const { offset, length } = request.range ?? { offset: 0, length: size };
  return runTransfer(request, (transfer) =>
    NativeFileTransfer.uploadFile(
      transfer,
      request.method,
      offset,
      Math.min(length, size - offset),
    ),
  );
}

export function createFileTransfer(): FileTransfer {
  // Android runs timers in the background only during a headless task. The service ends this one.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));

  return {
    uploadFile,
    downloadFile: (request) =>
      runTransfer(request, (transfer) => NativeFileTransfer.downloadFile(transfer)),
    // iOS has no such service: all of its uploads use a background session.
    startBackgroundWork: ({ title, text, progressPct }) =>
      NativeUploadService?.startService(title, text, progressPct),
    stopBackgroundWork: () => NativeUploadService?.stopService(),
  };
}
