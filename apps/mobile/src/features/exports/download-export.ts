import {
  EXPORT_FILE_TYPES,
  type ExportRequest,
  type ExportState,
  exportStateSchema,
} from "@cropmap/contracts/export";
import { formatByteCount } from "@cropmap/contracts/formatting";
import { retry } from "es-toolkit";
import type { Account } from "../../account/account.ts";
import { ApiError } from "../../api/api-error.ts";
import { downloadServerFile } from "../../api/download-file.ts";
import type { Services } from "../../services/services.ts";
import { countUnsentWork } from "../../sync/unsent-work.ts";
import type { ConfirmationRequest } from "../../ui/Confirmation.tsx";
import { requireFreeSpace } from "../offline-maps/free-space.ts";
import { waitUnlessAborted } from "../uploads/wait-unless-aborted.ts";
import { deleteExportFiles, getExportDirectory } from "./export-files.ts";

const POLL_INTERVAL_MILLIS = 300;
const POLL_RETRY_COUNT = 5;
const POLL_RETRY_DELAY_MILLIS = 2000;
const NOTE_UPLOAD_TIMEOUT_MILLIS = 30_000;
/** Left free for the database and for note photos. */
const RESERVED_BYTE_COUNT = 20_000_000;
const MAX_UNCONFIRMED_CELLULAR_BYTE_COUNT = 25_000_000;

export type ExportProgress =
  | { stage: "syncing" }
  | { stage: "preparing"; progressPct: number }
  | { stage: "downloading"; progressPct: number; byteCount: number };

export interface ExportedFile extends Pick<ExportState, "fileName" | "byteCount"> {
  /** A `FileSystem` path. */
  path: string;
  mimeType: string;
}

export interface ExportContext extends Pick<Services, "fileTransfer" | "network"> {
  account: Account;
  isWifiOnly: boolean;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
  /** Aborts `signal` and rejects if the user declines. */
  requireConfirmation: (request: ConfirmationRequest) => Promise<void>;
}

/** The upload queue sends the photos; this only waits for it. */
async function waitForNotePhotos(context: ExportContext, fieldId: string): Promise<void> {
  const { account, signal } = context;
  const deadlineMillis = Date.now() + NOTE_UPLOAD_TIMEOUT_MILLIS;
  const root = { entityType: "field", entityId: fieldId } as const;
  while ((await countUnsentWork(account.database, root)).noteCount > 0 && !signal.aborted) {
    if (Date.now() > deadlineMillis) {
      return context.requireConfirmation({
        title: "Some notes are still being sent",
        message: "The report will lack the notes and photos that haven't reached the server.",
        confirmLabel: "Export anyway",
      });
    }
    await waitUnlessAborted(POLL_INTERVAL_MILLIS, signal);
  }
}

/** Retries, so that a short loss of signal does not discard a long preparation. */
function fetchExportState(
  { account, signal }: ExportContext,
  exportId: string,
): Promise<ExportState> {
  const request = { path: `/exports/${exportId}`, responseSchema: exportStateSchema, signal };
  return retry(() => account.api.request(request), {
    retries: POLL_RETRY_COUNT,
    delay: POLL_RETRY_DELAY_MILLIS,
    shouldRetry: (error) => !signal.aborted && error instanceof ApiError && error.isTransient,
  });
}

async function waitUntilReady(context: ExportContext, exportId: string): Promise<ExportState> {
  const { signal, onProgress } = context;
  for (;;) {
    const state = await fetchExportState(context, exportId);
    if (state.status === "ready") return state;
    if (state.status === "failed") {
      throw new ApiError(500, {
        code: "export_failed",
        message: `Export id=${exportId} has status=failed`,
        userMessage: "The server couldn't make this file. Try again in a few minutes.",
      });
    }
    onProgress({ stage: "preparing", progressPct: state.progressPct });
    await waitUnlessAborted(POLL_INTERVAL_MILLIS, signal);
  }
}

async function confirmCellularDownload(context: ExportContext, byteCount: number): Promise<void> {
  const isCellular = context.network.getStatus() === "cellular";
  if (!context.isWifiOnly || !isCellular || byteCount <= MAX_UNCONFIRMED_CELLULAR_BYTE_COUNT)
    return;
  await context.requireConfirmation({
    title: "Use mobile data?",
    message: `This file is ${formatByteCount(byteCount)}, and you aren't on Wi-Fi.`,
    confirmLabel: "Download",
  });
}

async function downloadFile(context: ExportContext, state: ExportState): Promise<string> {
  const { account, fileTransfer, signal, onProgress } = context;
  const { id, fileName, byteCount } = state;
  const path = `${getExportDirectory(account)}/${fileName}`;
  const reportProgress = (transferredByteCount: number): void =>
    onProgress({
      stage: "downloading",
      progressPct: (100 * transferredByteCount) / byteCount,
      byteCount,
    });
  reportProgress(0);
  await downloadServerFile(account.api, fileTransfer, {
    url: account.api.getUrl(`/exports/${id}/file`),
    path,
    signal,
    onProgress: reportProgress,
    userMessages: { unreachable: "The download stopped. Check your connection and try again." },
  });
  return path;
}

/** Requests the file from the server, waits until it is prepared, and downloads it. */
export async function downloadExport(
  context: ExportContext,
  fieldId: string,
  request: ExportRequest,
): Promise<ExportedFile> {
  const { account, signal, onProgress } = context;
  onProgress({ stage: "syncing" });
  await deleteExportFiles(account);
  await account.sync.synchronize();
  if (request.content === "report") await waitForNotePhotos(context, fieldId);

  onProgress({ stage: "preparing", progressPct: 0 });
  const { id, byteCount: estimatedByteCount } = await account.api.request({
    method: "POST",
    path: `/fields/${fieldId}/exports`,
    body: request,
    responseSchema: exportStateSchema,
    signal,
  });
  try {
    await requireFreeSpace(account.fileSystem, estimatedByteCount, RESERVED_BYTE_COUNT);
    const state = await waitUntilReady(context, id);
    await requireFreeSpace(account.fileSystem, state.byteCount, RESERVED_BYTE_COUNT);
    await confirmCellularDownload(context, state.byteCount);
    const path = await downloadFile(context, state);
    const { mimeType } = EXPORT_FILE_TYPES[request.format];
    return { path, mimeType, fileName: state.fileName, byteCount: state.byteCount };
  } finally {
    // If this request fails, the export expires on the server.
    account.api.request({ method: "DELETE", path: `/exports/${id}` }).catch(() => {});
  }
}
