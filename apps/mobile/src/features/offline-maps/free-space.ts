import type { FileSystem } from "../../services/file-system.ts";

/** Left free for notes, flight progress and the operating system. */
const RESERVED_BYTE_COUNT = 200e6;

export class StorageFullError extends Error {
  readonly missingByteCount: number;

  constructor(missingByteCount: number) {
    super(`The download exceeds the free space by missingByteCount=${missingByteCount}`);
    this.missingByteCount = missingByteCount;
  }
}

export async function requireFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
  reservedByteCount = RESERVED_BYTE_COUNT,
): Promise<void> {
  const missingByteCount = byteCount + reservedByteCount - (await fileSystem.getFreeByteCount());
  if (missingByteCount > 0) throw new StorageFullError(missingByteCount);
}
