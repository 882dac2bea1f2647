import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

export type Transfer = {
  id: string;
  url: string;
  headers: { [name: string]: string };
  absolutePath: string;
  /** Unused on Android, where the queue keeps running and cancels the transfer itself. */
  isWifiOnly: boolean;
};

export type TransferResult = { statusCode: number; body: string };

export type TransferProgress = { id: string; byteCount: number };

/** A transfer resolves on any HTTP status. It rejects on a network error and when cancelled. */
export interface Spec extends TurboModule {
  /** Sends `length` bytes from `offset` as the body. The range must lie within the file. */
  uploadFile(
    transfer: Transfer,
    method: string,
    offset: number,
    length: number,
  ): Promise<TransferResult>;
  /**
   * After a complete 200 response, creates the parent directories and replaces the file. The
   * result's `body` is empty.
   */
  downloadFile(transfer: Transfer): Promise<TransferResult>;
  cancelTransfer(transferId: string): void;
  readonly onProgress: CodegenTypes.EventEmitter<TransferProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("FileTransfer");
