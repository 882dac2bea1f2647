import { type PhotoMetadataResult, readPhotoMetadata } from "@cropmap/photo-metadata";
import type { FileSystem } from "./file-system.ts";

/** Reads only the header of the file at the `FileSystem` path `path`. */
export async function readStoredPhotoMetadata(
  fileSystem: FileSystem,
  path: string,
): Promise<PhotoMetadataResult> {
  return readPhotoMetadata({
    byteCount: await fileSystem.getByteCount(path),
    readRange: (offset, length) => fileSystem.readBytes(path, { offset, length }),
  });
}
