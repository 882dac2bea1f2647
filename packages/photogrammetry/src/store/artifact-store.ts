import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Concurrent reads of small artifacts hide the latency of an object store. */
export const READ_CONCURRENCY = 32;

/** Holds the values that stages exchange. Keys are relative paths such as `features/<id>`. */
export interface ArtifactStore {
  /** Fails when `key` has not been written. */
  read: (key: string) => Promise<Uint8Array>;
  /** Replaces the whole value atomically, so that a stage can be repeated. */
  write: (key: string, bytes: Uint8Array) => Promise<void>;
}

/** Returns the bytes of a photo's original file. */
export type ReadPhoto = (photoId: string) => Promise<Uint8Array>;

export function createDirectoryStore(directory: string): ArtifactStore {
  return {
    read: (key) => readFile(join(directory, key)),
    async write(key, bytes) {
      const path = join(directory, key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, path);
    },
  };
}
