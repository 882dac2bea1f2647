import { getPhotoExtension, type Photo } from "@cropmap/contracts/photo";
import { type PhotoMetadata, type PhotoRejection } from "@cropmap/photo-metadata";
import { startOfHour } from "date-fns/startOfHour";
import { eq } from "drizzle-orm";
import { v5 as createNameUuid } from "uuid";
import { type AccountStorage, getRecordDirectory } from "../../database/account-storage.ts";
import { insertPhotos } from "../../database/records.ts";
import { missions } from "../../database/schema/missions.ts";
import { type LocalPhoto, photos } from "../../database/schema/photos.ts";
import { uploadFailures } from "../../database/schema/uploads.ts";
import { readStoredPhotoMetadata } from "../../services/stored-photo-metadata.ts";
import { saveMissionUpload } from "../uploads/upload-actions.ts";

export interface PhotoFile extends Pick<Photo, "missionId" | "sessionId" | "fileName"> {
  /** The `FileSystem` path of a temporary file, which is moved or deleted. */
  path: string;
}

export type StoreResult =
  | { status: "stored" | "duplicate"; photoId: string }
  | { status: "rejected"; rejection: PhotoRejection };

/** False if neither this device nor the server has the photo's file. */
export function isPhotoAvailable(photo: Pick<LocalPhoto, "uploadState" | "localUri">): boolean {
  return photo.uploadState === "uploaded" || photo.localUri !== null;
}

/**
 * A copy that ends after its mission was deleted recreates the mission's directory. Deletes that
 * directory, and resolves with true, if the mission no longer exists.
 */
export async function deleteOrphanedDirectory(
  storage: AccountStorage,
  missionId: string,
): Promise<boolean> {
  if ((await storage.database.$count(missions, eq(missions.id, missionId))) > 0) return false;
  await storage.fileSystem.deletePath(getRecordDirectory(storage, "mission", missionId));
  return true;
}

/** Adds a file to its mission and to the upload queue. Repeating the call adds nothing. */
export async function storeDownloadedPhoto(
  storage: AccountStorage,
  file: PhotoFile,
): Promise<StoreResult> {
  const { fileSystem } = storage;
  const byteCount = await fileSystem.getByteCount(file.path);
  const result = await readStoredPhotoMetadata(fileSystem, file.path);
  if (!result.isUsable) {
    await fileSystem.deletePath(file.path);
    return { status: "rejected", rejection: result.rejection };
  }
  try {
    return await storePhoto(storage, { ...file, byteCount }, result.metadata);
  } catch (error) {
    await deleteOrphanedDirectory(storage, file.missionId);
    throw error;
  }
}

/** Like `storeDownloadedPhoto`, for a file whose metadata has been read. */
export async function storePhoto(
  storage: AccountStorage,
  { path, ...file }: PhotoFile & Pick<Photo, "byteCount">,
  metadata: PhotoMetadata,
): Promise<StoreResult> {
  const { database, fileSystem } = storage;
  const sha256 = await fileSystem.computeSha256(path);
  // The ID derives from the content, so every device gives a photo the same one.
  const photoId = createNameUuid(sha256, file.missionId);
  const isThisPhoto = eq(photos.id, photoId);
  const [existing] = await database.select().from(photos).where(isThisPhoto);
  if (existing && isPhotoAvailable(existing)) {
    await fileSystem.deletePath(path);
    return { status: "duplicate", photoId };
  }

  const directory = getRecordDirectory(storage, "mission", file.missionId);
  const localUri = `${directory}/${photoId}.${getPhotoExtension(file.fileName)}`;
  await fileSystem.moveFile(path, localUri);

  await database.transaction(async (transaction) => {
    await saveMissionUpload(transaction, file.missionId, { isIncompleteAccepted: false });
    const [current] = await transaction.select().from(photos).where(isThisPhoto);
    if (current) {
      const uploadState = current.uploadState === "failed" ? "pending" : current.uploadState;
      await transaction.update(photos).set({ localUri, uploadState }).where(isThisPhoto);
      await transaction.delete(uploadFailures).where(eq(uploadFailures.photoId, photoId));
    } else {
      const photo = { id: photoId, ...file, ...getCaptureValues(metadata), sha256, localUri };
      await insertPhotos(transaction, [photo]);
    }
  });
  return { status: "stored", photoId };
}

export type CaptureValues = Pick<Photo, "band" | "captureId" | "lat" | "lng" | "altM" | "takenAt">;

export function getCaptureValues(metadata: PhotoMetadata): CaptureValues {
  return {
    band: metadata.band,
    captureId: metadata.captureId,
    ...metadata.position,
    altM: metadata.relativeAltitudeM,
    // A whole hour gives an undated photo the same fingerprint at every import.
    takenAt: metadata.takenAt ?? startOfHour(Date.now()).toISOString(),
  };
}
