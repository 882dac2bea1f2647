import type { Config } from "../config.ts";
import { createDirectoryObjectStore } from "./directory-object-store.ts";
import type { ObjectStore } from "./object-store.ts";

export async function openObjectStore(storage: Config["storage"]): Promise<ObjectStore> {
  if ("directory" in storage) return createDirectoryObjectStore(storage.directory);
  // The AWS SDK is slow to load, and every task process of a worker opens the store.
  const { createS3ObjectStore } = await import("./s3-object-store.ts");
  return createS3ObjectStore(storage);
}
