import { access, constants, mkdir } from "node:fs/promises";
import type { Config } from "../config.ts";
import { StartupError } from "../lifecycle.ts";
import { createDirectoryObjectStore } from "./directory-object-store.ts";
import type { ObjectStore } from "./object-store.ts";

export async function openObjectStore(storage: Config["storage"]): Promise<ObjectStore> {
  if ("directory" in storage) {
    await prepareDirectory(storage.directory);
    return createDirectoryObjectStore(storage.directory);
  }
  // The AWS SDK is slow to load, and every task process of a worker opens the store.
  const { createS3ObjectStore } = await import("./s3-object-store.ts");
  return createS3ObjectStore(storage);
}

async function prepareDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new StartupError(`Cannot write to STORAGE_DIRECTORY=${directory} (${code}).`, { cause });
  }
}
