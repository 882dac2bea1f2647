import type { DjiMediaFile } from "../native/NativeDjiSdk.ts";
import type { CancelTimer } from "./clock.ts";
import { type DroneContext, runWithCamera } from "./drone-context.ts";
import { retryImmediately } from "./retry-immediately.ts";
import { DroneError, ignoreDroneError, type SdkClient, TIMEOUT_CODE } from "./sdk-client.ts";

const STALL_TIMEOUT_MILLIS = 30_000;
const DOWNLOAD_ATTEMPT_COUNT = 3;

interface DownloadRequest {
  file: DjiMediaFile;
  /** A `FileSystem` path. */
  path: string;
  /** Downloads only the start of the file. */
  maxByteCount?: number;
  signal?: AbortSignal;
}

export interface MemoryCard {
  files: DjiMediaFile[];
  /** Retries a failed, stalled or truncated transfer. */
  downloadFile: (request: DownloadRequest) => Promise<void>;
  /** After a failed download, distinguishes an unreadable file from a lost connection. */
  isReachable: () => Promise<boolean>;
}

/** The one ordinary photo of a capture. `_F.JPG` is the Mavic 3M's NDVI rendering. */
export function isRgbPhoto({ fileName }: Pick<DjiMediaFile, "fileName">): boolean {
  return /\.JPE?G$/i.test(fileName) && !/_F\.JPG$/i.test(fileName);
}

/** The photos and bands that a product uses. */
export function isUsedFile(file: DjiMediaFile): boolean {
  return isRgbPhoto(file) || /_MS_(R|NIR)(_\w+)?\.TIF$/i.test(file.fileName);
}

function failOnStall({ module, clock }: SdkClient, download: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const startStallTimer = (): CancelTimer =>
      clock.startTimer(STALL_TIMEOUT_MILLIS, () => {
        stopStallDetection();
        module.cancelMediaDownload();
        reject(
          new DroneError(
            TIMEOUT_CODE,
            `No download progress for timeoutMillis=${STALL_TIMEOUT_MILLIS}`,
          ),
        );
      });
    let cancelTimer = startStallTimer();
    const subscription = module.onDownloadProgress(() => {
      cancelTimer();
      cancelTimer = startStallTimer();
    });
    function stopStallDetection(): void {
      cancelTimer();
      subscription.remove();
    }
    download.finally(stopStallDetection).then(resolve, reject);
  });
}

async function downloadOnce(
  { client, fileSystem }: DroneContext,
  { file, path, maxByteCount }: DownloadRequest,
): Promise<void> {
  const { fileIndex, fileName, fileSize } = file;
  await failOnStall(
    client,
    client.sendCommand(
      "downloadMediaFile",
      fileIndex,
      fileName,
      fileSystem.getAbsolutePath(path),
      maxByteCount ?? fileSize,
    ),
  );
  const byteCount = await fileSystem.getByteCount(path);
  if (maxByteCount === undefined && byteCount < fileSize) {
    throw new DroneError(
      "TRUNCATED",
      `${fileName} has byteCount=${byteCount}; expected ${fileSize}`,
    );
  }
}

async function downloadFile(context: DroneContext, request: DownloadRequest): Promise<void> {
  const cancelDownload = (): void => context.client.module.cancelMediaDownload();
  request.signal?.addEventListener("abort", cancelDownload);
  try {
    await retryImmediately(() => downloadOnce(context, request), {
      attemptCount: DOWNLOAD_ATTEMPT_COUNT,
      canRetry: () => !request.signal?.aborted,
    });
  } finally {
    request.signal?.removeEventListener("abort", cancelDownload);
  }
}

/** Runs `task` with the camera in media mode, in which it takes no photos. Never writes to the card. */
export function readMemoryCard<Result>(
  context: DroneContext,
  task: (card: MemoryCard) => Promise<Result>,
): Promise<Result> {
  const { client } = context;
  return runWithCamera(context, async () => {
    try {
      await client.sendCommand("enableMediaMode");
      const files = await client.sendCommand("listMediaFiles");
      files.sort((a, b) => a.fileIndex - b.fileIndex);
      return await task({
        files,
        downloadFile: (request) => downloadFile(context, request),
        isReachable: () =>
          client.sendCommand("getFirmwareVersion").then(
            () => true,
            () => false,
          ),
      });
    } finally {
      await client.sendCommand("disableMediaMode").catch(ignoreDroneError);
    }
  });
}
