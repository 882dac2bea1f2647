import { sumBy } from "es-toolkit";
import { proxy } from "valtio/vanilla";
import { type AccountStorage, getRecordDirectory } from "../../../database/account-storage.ts";
import type { DroneController } from "../../../drone/drone-controller.ts";
import type { MemoryCard } from "../../../drone/memory-card.ts";
import { DroneError } from "../../../drone/sdk-client.ts";
import type { DjiMediaFile } from "../../../native/NativeDjiSdk.ts";
import type { WakeLock } from "../../../services/wake-lock.ts";
import { clearUploadedPhotos } from "../../photos/clear-uploaded-photos.ts";
import { RESERVED_BYTE_COUNT } from "../../photos/photo-importer.ts";
import { storeDownloadedPhoto } from "../../photos/store-photo.ts";
import { type DroneFile, readDroneFiles } from "./drone-files.ts";

export type DownloadProblem = "disconnected" | "other_card" | "storage_full" | "unusable_files";

export interface DownloadState {
  /** The mission of the running or latest download. */
  missionId: string | null;
  isRunning: boolean;
  remainingSeconds: number | null;
  problem: DownloadProblem | null;
}

/** Copies photos from the drone one at a time. A new download skips what the phone already has. */
export interface PhotoDownloader {
  /** A valtio proxy. */
  state: DownloadState;
  startDownload: (missionId: string) => Promise<void>;
  stopDownload: () => void;
}

interface DownloaderOptions {
  controller: DroneController | null;
  storage: AccountStorage;
  wakeLock: WakeLock;
}

/** A Mini reuses its file names on every card, so the size is part of a file's identity. */
function getFileKey({ fileName, fileSize }: DjiMediaFile): string {
  return `${fileName} ${fileSize}`;
}

export function createPhotoDownloader({
  controller,
  storage,
  wakeLock,
}: DownloaderOptions): PhotoDownloader {
  const { database, fileSystem } = storage;
  const state = proxy<DownloadState>({
    missionId: null,
    isRunning: false,
    remainingSeconds: null,
    problem: null,
  });
  let abortController = new AbortController();

  async function hasSpaceFor({ fileSize }: DroneFile): Promise<boolean> {
    return (await fileSystem.getFreeByteCount()) >= RESERVED_BYTE_COUNT + fileSize;
  }

  /** Resolves with false for a file that cannot be read or used. */
  async function transferFile(
    card: MemoryCard,
    missionId: string,
    file: DroneFile,
    signal: AbortSignal,
  ): Promise<boolean> {
    const path = `${getRecordDirectory(storage, "mission", missionId)}/download.tmp`;
    try {
      await card.downloadFile({ file, path, signal });
    } catch (error) {
      await fileSystem.deletePath(path);
      if (await card.isReachable()) return false;
      throw error;
    }
    const { status } = await storeDownloadedPhoto(storage, {
      missionId,
      sessionId: file.sessionId,
      fileName: file.fileName,
      path,
    });
    return status !== "rejected";
  }

  async function transferFiles(
    card: MemoryCard,
    missionId: string,
    signal: AbortSignal,
  ): Promise<DownloadProblem | null> {
    const cardKeys = new Set(card.files.map(getFileKey));
    const missingFiles = (await readDroneFiles(database, missionId)).files.filter(
      (file) => !file.isTransferred,
    );
    const files = missingFiles.filter((file) => cardKeys.has(getFileKey(file)));
    const totalByteCount = sumBy(files, (file) => file.fileSize);
    const startMillis = Date.now();
    let doneByteCount = 0;
    let problem: DownloadProblem | null = files.length < missingFiles.length ? "other_card" : null;

    for (const file of files) {
      if (signal.aborted) break;
      if (!(await hasSpaceFor(file))) await clearUploadedPhotos(storage);
      if (!(await hasSpaceFor(file))) return "storage_full";
      if (!(await transferFile(card, missionId, file, signal))) problem = "unusable_files";
      doneByteCount += file.fileSize;
      state.remainingSeconds =
        ((Date.now() - startMillis) / 1000) * (totalByteCount / doneByteCount - 1);
    }
    return signal.aborted ? null : problem;
  }

  return {
    state,
    async startDownload(missionId) {
      if (!controller || state.isRunning) return;
      abortController = new AbortController();
      const { signal } = abortController;
      const releaseLock = wakeLock.acquireLock();
      Object.assign(state, { missionId, isRunning: true, remainingSeconds: null, problem: null });
      try {
        state.problem = await controller.readMemoryCard((card) =>
          transferFiles(card, missionId, signal),
        );
      } catch (error) {
        state.problem = error instanceof DroneError ? "disconnected" : "storage_full";
      } finally {
        state.isRunning = false;
        releaseLock();
      }
    },
    stopDownload: () => abortController.abort(),
  };
}
