import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import {
  type ByteRange,
  type ObjectBody,
  ObjectNotFoundError,
  type ObjectStore,
  validateKey,
  validatePrefix,
} from "./object-store.ts";

const TEMPORARY_FILE_PREFIX = ".partial-";

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

export function createDirectoryObjectStore(rootDirectory: string): ObjectStore {
  const getFilePath = (key: string): string => path.join(rootDirectory, validateKey(key));
  const getDirectory = (prefix: string): string => path.join(rootDirectory, validatePrefix(prefix));

  async function writeObject(key: string, body: ObjectBody): Promise<void> {
    const filePath = getFilePath(key);
    const directory = path.dirname(filePath);
    const temporaryPath = path.join(directory, TEMPORARY_FILE_PREFIX + randomUUID());
    await mkdir(directory, { recursive: true });
    try {
      // Without `flush`, a power loss could leave a truncated file under the final name.
      await writeFile(temporaryPath, body, { flush: true });
      await rename(temporaryPath, filePath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  async function openObject(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(getFilePath(key)).catch(ignoreMissingPath);
    if (!file) throw new ObjectNotFoundError(key);
    return file.createReadStream(
      range && { start: range.offset, end: range.offset + range.length - 1 },
    );
  }

  async function readObject(key: string, range?: ByteRange): Promise<Buffer> {
    if (range) return buffer(await openObject(key, range));
    const content = await readFile(getFilePath(key)).catch(ignoreMissingPath);
    if (!content) throw new ObjectNotFoundError(key);
    return content;
  }

  async function getByteCount(key: string): Promise<number | null> {
    const stats = await stat(getFilePath(key)).catch(ignoreMissingPath);
    return stats?.isFile() ? stats.size : null;
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const options = { recursive: true, withFileTypes: true } as const;
    const entries = (await readdir(getDirectory(prefix), options).catch(ignoreMissingPath)) ?? [];
    return entries
      .filter((entry) => entry.isFile() && !entry.name.startsWith(TEMPORARY_FILE_PREFIX))
      .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
      .map((relativePath) => relativePath.replaceAll(path.sep, "/"))
      .sort();
  }

  return {
    writeObject,
    openObject,
    readObject,
    getByteCount,
    listKeys,
    deleteObject: async (key) => rm(getFilePath(key), { force: true }),
    deletePrefix: async (prefix) => rm(getDirectory(prefix), { recursive: true, force: true }),
  };
}
