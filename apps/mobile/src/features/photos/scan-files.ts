import type { Photo } from "@cropmap/contracts/photo";
import {
  createRejection,
  type PhotoMetadata,
  type PhotoMetadataResult,
  type RejectionCode,
  readPhotoMetadata,
} from "@cropmap/photo-metadata";
import { chunk, sortBy } from "es-toolkit";
import type { ExternalFile, FileSystem } from "../../services/file-system.ts";
import { type CaptureValues, getCaptureValues } from "./store-photo.ts";

const CONCURRENT_READ_COUNT = 4;
/** Every time zone's offset is a multiple of this. */
const TIME_ZONE_STEP_MILLIS = 15 * 60_000;

export interface ScannedPhoto extends CaptureValues {
  file: ExternalFile;
  metadata: PhotoMetadata;
  fingerprint: string;
}

export interface RejectedFile {
  fileName: string;
  code: RejectionCode | "snapshot";
  /** In the user's words. */
  reason: string;
}

export interface ScanResult {
  photos: ScannedPhoto[];
  rejectedFiles: RejectedFile[];
}

export interface ScanProgress {
  scannedCount: number;
  fileCount: number;
  /** Null until the first files have been read. */
  remainingSeconds: number | null;
}

export interface ScanOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
}

/** Identifies a photo by its header, whatever its file name and the phone's time zone are. */
export function getFingerprint(
  photo: Pick<Photo, "band" | "captureId" | "lat" | "lng" | "takenAt" | "byteCount">,
): string {
  const position = [photo.lat.toFixed(8), photo.lng.toFixed(8)];
  const timeMillis = Date.parse(photo.takenAt) % TIME_ZONE_STEP_MILLIS;
  return [photo.band, photo.captureId, ...position, timeMillis, photo.byteCount].join();
}

function readFileMetadata(
  fileSystem: FileSystem,
  file: ExternalFile,
): Promise<PhotoMetadataResult> {
  return readPhotoMetadata({
    byteCount: file.byteCount,
    readRange: (offset, length) => fileSystem.readExternalBytes(file, { offset, length }),
  }).catch(() => ({ isUsable: false, rejection: createRejection("damaged") }));
}

/** Reads only the headers of `files`. Hidden files, which operating systems add, are ignored. */
export async function scanFiles(
  fileSystem: FileSystem,
  files: ExternalFile[],
  { signal, onProgress }: ScanOptions = {},
): Promise<ScanResult> {
  // Of two equal files, the one with the shorter name is kept: "DJI_1.JPG", not "DJI_1 (2).JPG".
  const visibleFiles = sortBy(
    files.filter(({ name }) => !name.startsWith(".")),
    [({ name }) => name.length, "name"],
  );
  const photosByKey = new Map<string, ScannedPhoto>();
  const rejectedFiles: RejectedFile[] = [];

  function addPhoto(file: ExternalFile, metadata: PhotoMetadata): void {
    const values = getCaptureValues(metadata);
    const fingerprint = getFingerprint({ ...values, byteCount: file.byteCount });
    const key = `${fingerprint},${values.takenAt}`;
    if (photosByKey.has(key)) {
      rejectedFiles.push({ fileName: file.name, ...createRejection("duplicate") });
    } else {
      photosByKey.set(key, { ...values, file, metadata, fingerprint });
    }
  }

  const fileCount = visibleFiles.length;
  const startMillis = Date.now();
  for (const batch of chunk(visibleFiles, CONCURRENT_READ_COUNT)) {
    if (signal?.aborted) throw new Error("The file scan was aborted");
    const results = await Promise.all(batch.map((file) => readFileMetadata(fileSystem, file)));
    results.forEach((result, index) => {
      if (result.isUsable) addPhoto(batch[index], result.metadata);
      else rejectedFiles.push({ fileName: batch[index].name, ...result.rejection });
    });
    const scannedCount = photosByKey.size + rejectedFiles.length;
    const secondsPerFile = (Date.now() - startMillis) / 1000 / scannedCount;
    const remainingSeconds = secondsPerFile * (fileCount - scannedCount);
    onProgress?.({ scannedCount, fileCount, remainingSeconds });
  }
  return { photos: [...photosByKey.values()], rejectedFiles };
}
