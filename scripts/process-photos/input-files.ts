import { readdir, stat } from "node:fs/promises";
import { resolve, sep } from "node:path";

/** Videos, logs and earlier results often share a directory with the photos. */
const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|tiff?|dng|png|heic)$/i;

export interface InputFile {
  photoId: string;
  /** Relative to the input directory. */
  fileName: string;
  filePath: string;
}

/** Such as the `._` files and `.Trashes` that macOS leaves on a memory card. */
function isHiddenPath(relativePath: string): boolean {
  return relativePath.split(sep).some((segment) => segment.startsWith("."));
}

/** `excludedPaths` are absolute. */
export async function listInputFiles(
  inputDirectory: string,
  excludedPaths: string[],
): Promise<InputFile[]> {
  const stats = await stat(inputDirectory).catch(() => null);
  if (!stats?.isDirectory())
    throw new Error(`--input-directory ${inputDirectory} is not a directory`);
  const fileNames = (await readdir(inputDirectory, { recursive: true }))
    .filter((fileName) => PHOTO_EXTENSION_PATTERN.test(fileName) && !isHiddenPath(fileName))
    .filter((fileName) => !excludedPaths.includes(resolve(inputDirectory, fileName)))
    .sort();
  if (fileNames.length === 0)
    throw new Error(`--input-directory ${inputDirectory} holds no JPEG or TIFF file`);
  return fileNames.map((fileName, index) => ({
    photoId: String(index),
    fileName,
    filePath: resolve(inputDirectory, fileName),
  }));
}
