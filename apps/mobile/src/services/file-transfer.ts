import type { ByteRange } from "./file-system.ts";

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A `FileSystem` path. */
  path: string;
  /** Lets iOS refuse metered networks for an upload that continues while the app is suspended. */
  isWifiOnly?: boolean;
  signal?: AbortSignal;
  onProgress?: (transferredByteCount: number) => void;
}

export interface UploadRequest extends TransferRequest {
  method: "PUT" | "PATCH";
  /** The part of the file to send as the body. Defaults to the whole file. */
  range?: ByteRange;
}

export interface TransferResponse {
  statusCode: number;
}

export interface BackgroundNotice {
  title: string;
  text: string;
  progressPct: number;
}

/** Transfers stream in native code. They resolve on any HTTP status and reject on network errors. */
export interface FileTransfer {
  uploadFile: (request: UploadRequest) => Promise<TransferResponse & { body: string }>;
  /** Creates `path` only after a complete 200 response. */
  downloadFile: (request: TransferRequest) => Promise<TransferResponse>;
  /** Keeps transfers running with the screen off. A repeated call updates the notice. */
  startBackgroundWork: (notice: BackgroundNotice) => void;
  stopBackgroundWork: () => void;
}
