import type { FileTransfer } from "../../../src/services/file-transfer.ts";
import { sliceBlob } from "./file-system.ts";
import { readStoredFile, writeStoredFile } from "./origin-storage.ts";

const pageDocument = window.parent.document;
const pageTitle = pageDocument.title;

/** The page title stands in for the notification of background work. */
export const previewFileTransfer: FileTransfer = {
  async uploadFile({ url, method, headers, path, range, signal, onProgress }) {
    const body = sliceBlob(await readStoredFile(path), range);
    const response = await fetch(url, { method, headers, body, signal });
    onProgress?.(body.size);
    return { statusCode: response.status, body: await response.text() };
  },
  async downloadFile({ url, headers, path, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (response.status === 200) {
      const content = await response.blob();
      await writeStoredFile(path, content);
      onProgress?.(content.size);
    }
    return { statusCode: response.status };
  },
  startBackgroundWork({ title, progressPct }) {
    pageDocument.title = `${title}: ${Math.round(progressPct)}%`;
  },
  stopBackgroundWork() {
    pageDocument.title = pageTitle;
  },
};
