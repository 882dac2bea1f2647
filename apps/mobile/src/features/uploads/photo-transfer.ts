import {
  TUS_CONTENT_TYPE,
  UPLOAD_CHUNK_BYTE_COUNT,
  UPLOAD_CONTENT_TYPE,
  UPLOAD_STATUS_CODES,
  uploadConfirmationSchema,
  type UploadTarget,
  uploadTargetSchema,
} from "@cropmap/contracts/upload";
import { ApiError } from "../../api/api-error.ts";
import type { LocalPhoto } from "../../database/schema/photos.ts";
import type { UploadFailureCode } from "../../database/schema/uploads.ts";
import { readSettings } from "../../database/settings.ts";
import type { UploadRequest } from "../../services/file-transfer.ts";
import { readOutboxEntries } from "../../sync/outbox-entries.ts";
import type { UploadContext } from "./upload-context.ts";

export type StoredPhoto = LocalPhoto & { localUri: string };

export interface PhotoUpload {
  photo: StoredPhoto;
  signal: AbortSignal;
  /** Receives the number of bytes sent since its previous call. */
  onBytesSent: (byteCount: number) => void;
}

type TusTarget = Extract<UploadTarget, { type: "tus" }>;

/** Resolves with the photo's `remoteKey` once the server has confirmed its size and checksum. */
export async function transferPhoto(
  context: UploadContext,
  transfer: PhotoUpload,
): Promise<string> {
  const { database, sync } = context.account;
  const [unsentRecord] = await readOutboxEntries(database, [transfer.photo.id]);
  if (unsentRecord) await sync.synchronize();

  try {
    return await sendToNewUrl(context, transfer);
  } catch (error) {
    if (getStatusCode(error) !== UPLOAD_STATUS_CODES.urlExpired) throw error;
    return sendToNewUrl(context, transfer);
  }
}

/** Classifies a rejection of `transferPhoto`. A file that cannot be checked counts as intact. */
export async function diagnoseFailure(
  { account: { fileSystem } }: UploadContext,
  photo: StoredPhoto,
  error: unknown,
): Promise<UploadFailureCode> {
  const byteCount = await fileSystem.getByteCount(photo.localUri).catch(() => photo.byteCount);
  if (byteCount !== photo.byteCount) return "file_lost";
  const statusCode = getStatusCode(error);
  if (statusCode === null) return "unreachable";
  if (statusCode === UPLOAD_STATUS_CODES.contentMismatch) {
    const sha256 = await fileSystem.computeSha256(photo.localUri).catch(() => photo.sha256);
    return sha256 === photo.sha256 ? "corrupted" : "file_lost";
  }
  return statusCode >= 500 ? "server_error" : "refused";
}

function getStatusCode(error: unknown): number | null {
  return error instanceof ApiError ? error.statusCode : null;
}

async function sendToNewUrl(context: UploadContext, transfer: PhotoUpload): Promise<string> {
  const target = await context.account.api.request({
    method: "POST",
    path: `/photos/${transfer.photo.id}/upload-url`,
    responseSchema: uploadTargetSchema,
    signal: transfer.signal,
  });
  if (target.type === "uploaded") return target.remoteKey;

  const headers = { "Content-Type": UPLOAD_CONTENT_TYPE };
  const responseBody =
    target.type === "tus"
      ? await sendChunks(context, transfer, target)
      : await sendBody(context, transfer, { method: "PUT", url: target.url, headers });
  return uploadConfirmationSchema.parse(JSON.parse(responseBody)).remoteKey;
}

/** Resolves with the body of the last chunk's response. */
async function sendChunks(
  context: UploadContext,
  transfer: PhotoUpload,
  target: TusTarget,
): Promise<string> {
  const { byteCount } = transfer.photo;
  let responseBody = "";
  for (let offset = target.offset; offset < byteCount; offset += UPLOAD_CHUNK_BYTE_COUNT) {
    responseBody = await sendBody(context, transfer, {
      method: "PATCH",
      url: target.url,
      range: { offset, length: Math.min(UPLOAD_CHUNK_BYTE_COUNT, byteCount - offset) },
      headers: {
        "Content-Type": TUS_CONTENT_TYPE,
        "Tus-Resumable": "1.0.0",
        "Upload-Offset": String(offset),
      },
    });
  }
  return responseBody;
}

async function sendBody(
  { account: { api, database }, fileTransfer }: UploadContext,
  { photo, signal, onBytesSent }: PhotoUpload,
  { method, url, headers, range }: Pick<UploadRequest, "method" | "url" | "headers" | "range">,
): Promise<string> {
  const { isWifiOnly } = await readSettings(database);
  if (signal.aborted) throw new Error(`Upload of photo id=${photo.id} was aborted`);
  let reportedByteCount = 0;
  const { statusCode, body } = await fileTransfer.uploadFile({
    method,
    url: api.getUrl(url),
    headers: { ...api.getAuthHeaders(), ...headers },
    path: photo.localUri,
    range,
    isWifiOnly,
    signal,
    onProgress(transferredByteCount) {
      onBytesSent(transferredByteCount - reportedByteCount);
      reportedByteCount = transferredByteCount;
    },
  });
  if (statusCode < 300) return body;
  const message = `${method} ${url}: statusCode=${statusCode}`;
  throw new ApiError(statusCode, { code: "http_error", message });
}
