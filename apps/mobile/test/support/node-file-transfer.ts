import type { FileTransfer } from "../../src/services/file-transfer.ts";
import type { Services } from "../../src/services/services.ts";

export function createNodeFileTransfer({
  fileSystem,
  fetch,
}: Pick<Services, "fileSystem" | "fetch">): FileTransfer {
  return {
    async uploadFile({ url, method, headers, path, range, signal, onProgress }) {
      const body = Buffer.from(await fileSystem.readBytes(path, range));
      const response = await fetch(url, { method, headers, body, signal });
      onProgress?.(body.length);
      return { statusCode: response.status, body: await response.text() };
    },
    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.status === 200) await fileSystem.writeBytes(path, bytes);
      onProgress?.(bytes.length);
      return { statusCode: response.status };
    },
    startBackgroundWork() {},
    stopBackgroundWork() {},
  };
}
