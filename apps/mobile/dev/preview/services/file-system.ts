import type { ByteRange, FileSystem } from "../../../src/services/file-system.ts";
import {
  deleteStoredEntry,
  findStoredEntry,
  measureStoredEntry,
  readStoredFile,
  writeStoredFile,
} from "./origin-storage.ts";
import { getPickedFile } from "./pickers.ts";

export const STORED_FILE_PROTOCOL = "stored-file";

export function sliceBlob(blob: Blob, range?: ByteRange): Blob {
  return range ? blob.slice(range.offset, range.offset + range.length) : blob;
}

export const previewFileSystem: FileSystem = {
  hasFile: async (path) => (await findStoredEntry(path)) !== null,
  async getByteCount(path) {
    const entry = await findStoredEntry(path);
    return entry ? measureStoredEntry(entry) : 0;
  },
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  readBytes: async (path, range) => sliceBlob(await readStoredFile(path), range).bytes(),
  readText: async (path) => (await readStoredFile(path)).text(),
  writeBytes: (path, bytes) => writeStoredFile(path, new Blob([bytes.slice()])),
  async moveFile(sourcePath, destinationPath) {
    await writeStoredFile(destinationPath, await readStoredFile(sourcePath));
    await deleteStoredEntry(sourcePath);
  },
  deletePath: deleteStoredEntry,
  async computeSha256(path) {
    const content = await (await readStoredFile(path)).arrayBuffer();
    return new Uint8Array(await crypto.subtle.digest("SHA-256", content)).toHex();
  },
  readExternalBytes: async (file, range) => sliceBlob(getPickedFile(file), range).bytes(),
  copyExternalFile: async (file, destinationPath) =>
    writeStoredFile(destinationPath, getPickedFile(file)),
  getAbsolutePath: (path) => `/${path}`,
  getImageUri: async (path) => URL.createObjectURL(await readStoredFile(path)),
  getTileUrlTemplate: (pathTemplate) => `${STORED_FILE_PROTOCOL}:///${pathTemplate}`,
};
