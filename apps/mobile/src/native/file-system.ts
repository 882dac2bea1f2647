import * as fs from "@dr.pogodin/react-native-fs";
import { fromByteArray, toByteArray } from "base64-js";
import { sumBy } from "es-toolkit";
import type { ByteRange, FileSystem } from "../services/file-system.ts";
import { DATA_DIRECTORY, decodeFileUri, encodeFileUri, getAbsolutePath } from "./paths.ts";

/** Skips names that start with a dot: a card's `.Trashes` is unreadable or holds deleted photos. */
export async function listFilesRecursively(absolutePath: string): Promise<fs.ReadDirResItemT[]> {
  const entries = await fs.readDir(absolutePath);
  const fileLists = await Promise.all(
    entries
      .filter((entry) => !entry.name.startsWith("."))
      .map((entry) => (entry.isDirectory() ? listFilesRecursively(entry.path) : [entry])),
  );
  return fileLists.flat();
}

async function getByteCount(path: string): Promise<number> {
  const absolutePath = getAbsolutePath(path);
  if (!(await fs.exists(absolutePath))) return 0;
  const stats = await fs.stat(absolutePath);
  if (!stats.isDirectory()) return stats.size;
  return sumBy(await listFilesRecursively(absolutePath), (file) => file.size);
}

async function readWholeFile(pathOrUri: string): Promise<Uint8Array> {
  return toByteArray(await fs.readFile(pathOrUri, "base64"));
}

async function readRange(
  pathOrUri: string,
  fileByteCount: number,
  range: ByteRange,
): Promise<Uint8Array> {
  const length = Math.min(range.length, fileByteCount - range.offset);
  // At the end of the file Android throws, and for length 0 iOS reads the rest of the file.
  if (length <= 0) return new Uint8Array();
  return toByteArray(await fs.read(pathOrUri, length, range.offset, "base64"));
}

/** `fetch` decodes UTF-8 in native code. react-native-fs would block JavaScript to do it. */
async function readText(path: string): Promise<string> {
  const response = await fetch(encodeFileUri(getAbsolutePath(path)));
  return response.text();
}

async function deletePath(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

/** Returns the absolute path. iOS neither moves nor copies onto an existing file. */
async function prepareDestination(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf("/")));
  await deletePath(path);
  return absolutePath;
}

export function createFileSystem(): FileSystem {
  // A flight's photos would fill the user's iCloud storage.
  fs.mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true }).catch(console.error);

  return {
    getAbsolutePath,
    getByteCount,
    deletePath,
    readText,
    hasFile: (path) => fs.exists(getAbsolutePath(path)),
    getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
    computeSha256: (path) => fs.hash(getAbsolutePath(path), "sha256"),
    getImageUri: async (path) => encodeFileUri(getAbsolutePath(path)),
    getTileUrlTemplate: (pathTemplate) => `${encodeFileUri(DATA_DIRECTORY)}/${pathTemplate}`,
    async readBytes(path, range) {
      const absolutePath = getAbsolutePath(path);
      if (!range) return readWholeFile(absolutePath);
      return readRange(absolutePath, (await fs.stat(absolutePath)).size, range);
    },
    readExternalBytes(file, range) {
      const pathOrUri = decodeFileUri(file.uri);
      return range ? readRange(pathOrUri, file.byteCount, range) : readWholeFile(pathOrUri);
    },
    async writeBytes(path, bytes) {
      await fs.writeFile(await prepareDestination(path), fromByteArray(bytes), "base64");
    },
    async moveFile(sourcePath, destinationPath) {
      await fs.moveFile(getAbsolutePath(sourcePath), await prepareDestination(destinationPath));
    },
    async copyExternalFile(file, destinationPath) {
      await fs.copyFile(decodeFileUri(file.uri), await prepareDestination(destinationPath));
    },
  };
}
