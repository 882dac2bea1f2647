import {
  getProductFileUrl,
  PRODUCT_MANIFEST_PATH,
  type ProductManifest,
  productManifestSchema,
} from "@cropmap/contracts/product-files";
import type { Account } from "../../account/account.ts";
import { ApiError } from "../../api/api-error.ts";
import { downloadServerFile } from "../../api/download-file.ts";
import { getRecordDirectory } from "../../database/account-storage.ts";
import type { FileTransfer } from "../../services/file-transfer.ts";

/** The files of ready products: read from this device, and downloaded first where missing. */
export interface ProductFiles {
  /**
   * Resolves with the file's `FileSystem` path. A stored file that does not have `byteCount` is
   * downloaded again. Rejects with `ApiError`.
   */
  loadFile: (productId: string, path: string, byteCount?: number) => Promise<string>;
  /** Deletes a file on which `parse` throws, so that the next call downloads it again. */
  readFile: <Result>(
    productId: string,
    path: string,
    parse: (text: string) => Result,
  ) => Promise<Result>;
  readManifest: (productId: string) => Promise<ProductManifest>;
}

export function getProductFileDirectory(
  account: Pick<Account, "directory">,
  productId: string,
): string {
  return `${getRecordDirectory(account, "product", productId)}/files`;
}

export function createProductFiles(
  account: Pick<Account, "api" | "directory" | "fileSystem">,
  fileTransfer: Pick<FileTransfer, "downloadFile">,
  signal?: AbortSignal,
): ProductFiles {
  const { api, fileSystem } = account;
  const pendingLoads = new Map<string, Promise<string>>();

  async function isStored(localPath: string, byteCount?: number): Promise<boolean> {
    const storedByteCount = await fileSystem.getByteCount(localPath);
    return byteCount === undefined ? storedByteCount > 0 : storedByteCount === byteCount;
  }

  async function downloadIfMissing(url: string, path: string, byteCount?: number): Promise<string> {
    if (await isStored(path, byteCount)) return path;
    await downloadServerFile(api, fileTransfer, { url, path, signal });
    if (!(await isStored(path, byteCount))) {
      const message = `GET ${url}: the response does not have byteCount=${byteCount}`;
      throw new ApiError(null, { code: "invalid_response", message });
    }
    return path;
  }

  const loadFile: ProductFiles["loadFile"] = (productId, path, byteCount) => {
    const url = api.getUrl(getProductFileUrl(productId, path));
    const localPath = `${getProductFileDirectory(account, productId)}/${path}`;
    const load =
      pendingLoads.get(url) ??
      downloadIfMissing(url, localPath, byteCount).finally(() => pendingLoads.delete(url));
    pendingLoads.set(url, load);
    return load;
  };

  const readFile: ProductFiles["readFile"] = async (productId, path, parse) => {
    const localPath = await loadFile(productId, path);
    const text = await fileSystem.readText(localPath);
    try {
      return parse(text);
    } catch (error) {
      await fileSystem.deletePath(localPath);
      throw error;
    }
  };

  return {
    loadFile,
    readFile,
    readManifest: (productId) =>
      readFile(productId, PRODUCT_MANIFEST_PATH, (text) =>
        productManifestSchema.parse(JSON.parse(text)),
      ),
  };
}
