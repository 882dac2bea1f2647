import { hash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { buffer } from "node:stream/consumers";
import type { ByteRange, ExternalFile, FileSystem } from "../../src/services/file-system.ts";

const FREE_BYTE_COUNT = 64e9;

async function readRange(absolutePath: string, range?: ByteRange): Promise<Uint8Array> {
  if (range?.length === 0) return new Uint8Array();
  const options = range && { start: range.offset, end: range.offset + range.length - 1 };
  return new Uint8Array(await buffer(createReadStream(absolutePath, options)));
}

async function measurePath(absolutePath: string): Promise<number> {
  if (!existsSync(absolutePath)) return 0;
  const stats = await stat(absolutePath);
  if (stats.isFile()) return stats.size;
  const files = await listExternalFiles(absolutePath);
  return files.reduce((total, file) => total + file.byteCount, 0);
}

export async function getExternalFile(absolutePath: string): Promise<ExternalFile> {
  return {
    uri: absolutePath,
    name: basename(absolutePath),
    byteCount: (await stat(absolutePath)).size,
  };
}

export async function listExternalFiles(directory: string): Promise<ExternalFile[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => getExternalFile(join(entry.parentPath, entry.name))),
  );
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const getAbsolutePath = (path: string) => join(rootDirectory, path);

  async function prepareDestination(path: string) {
    await mkdir(dirname(getAbsolutePath(path)), { recursive: true });
    return getAbsolutePath(path);
  }

  return {
    getAbsolutePath,
    hasFile: async (path) => existsSync(getAbsolutePath(path)),
    getByteCount: (path) => measurePath(getAbsolutePath(path)),
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    readBytes: (path, range) => readRange(getAbsolutePath(path), range),
    readText: (path) => readFile(getAbsolutePath(path), "utf8"),
    writeBytes: async (path, bytes) => writeFile(await prepareDestination(path), bytes),
    moveFile: async (source, destination) =>
      rename(getAbsolutePath(source), await prepareDestination(destination)),
    deletePath: (path) => rm(getAbsolutePath(path), { recursive: true, force: true }),
    computeSha256: async (path) => hash("sha256", await readFile(getAbsolutePath(path))),
    readExternalBytes: (file, range) => readRange(file.uri, range),
    copyExternalFile: async (file, destination) =>
      copyFile(file.uri, await prepareDestination(destination)),
    getImageUri: async (path) => `file://${getAbsolutePath(path)}`,
    getTileUrlTemplate: (pathTemplate) => `file://${getAbsolutePath(pathTemplate)}`,
  };
}
