import {
  MAX_SINGLE_REQUEST_BYTE_COUNT,
  UPLOAD_STATUS_CODES,
  type UploadTarget,
} from "@cropmap/contracts/upload";
import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../database/database.ts";
import { missions } from "../database/schema/missions.ts";
import { photoUploads } from "../database/schema/photo-uploads.ts";
import { type PhotoRow, photos } from "../database/schema/photos.ts";
import { HttpError, NotFoundError } from "../http/errors.ts";
import { runAccountTransaction } from "../sync/change-feed.ts";

export const UPLOADS_PATH = "/uploads";

const URL_LIFETIME_MILLIS = 60 * 60_000;
const STATUSES_BEFORE_UPLOAD = ["completed", "aborted"] as const;

export interface PhotoUpload {
  upload: typeof photoUploads.$inferSelect;
  photo: PhotoRow;
}

/** Issues or renews a photo's upload URL. A renewal keeps the chunks that have arrived. */
export async function issueUploadTarget(
  database: Database,
  { userId, photoId }: { userId: string; photoId: string },
): Promise<UploadTarget> {
  const [row] = await database
    .select({ photo: photos, missionStatus: missions.status })
    .from(photos)
    .innerJoin(missions, eq(missions.id, photos.missionId))
    .where(and(eq(photos.id, photoId), eq(photos.userId, userId)));
  if (!row) throw new NotFoundError(`No photo has id=${photoId}`);
  const { photo, missionStatus } = row;
  if (photo.remoteKey) return { type: "uploaded", remoteKey: photo.remoteKey };

  if (STATUSES_BEFORE_UPLOAD.some((status) => status === missionStatus)) {
    await markMissionUploading(database, photo);
  }
  const expiresAt = new Date(Date.now() + URL_LIFETIME_MILLIS).toISOString();
  const [upload] = await database
    .insert(photoUploads)
    .values({ photoId, expiresAt })
    .onConflictDoUpdate({ target: photoUploads.photoId, set: { expiresAt } })
    .returning();

  const url = `${UPLOADS_PATH}/${upload.id}`;
  return photo.byteCount > MAX_SINGLE_REQUEST_BYTE_COUNT
    ? { type: "tus", url, expiresAt, offset: upload.receivedByteCount }
    : { type: "put", url, expiresAt };
}

function markMissionUploading(database: Database, { userId, missionId }: PhotoRow): Promise<void> {
  return runAccountTransaction(database, userId, async ({ transaction, recordChanges }) => {
    const { rowCount } = await transaction
      .update(missions)
      .set({ status: "uploading" })
      .where(and(eq(missions.id, missionId), inArray(missions.status, STATUSES_BEFORE_UPLOAD)));
    if (rowCount) await recordChanges("mission", [missionId]);
  });
}

function createUnknownUploadError(uploadId: string): NotFoundError {
  return new NotFoundError(`No upload has id=${uploadId}`);
}

export async function readUpload(database: Database, uploadId: string): Promise<PhotoUpload> {
  const [row] = await database
    .select({ upload: photoUploads, photo: photos })
    .from(photoUploads)
    .innerJoin(photos, eq(photos.id, photoUploads.photoId))
    .where(eq(photoUploads.id, uploadId));
  if (!row) throw createUnknownUploadError(uploadId);
  return row;
}

/** Throws unless the upload belongs to `userId` and its URL has not expired. */
export async function authorizeUpload(
  database: Database,
  { userId, uploadId }: { userId: string; uploadId: string },
): Promise<PhotoUpload> {
  const { upload, photo } = await readUpload(database, uploadId);
  if (photo.userId !== userId) throw createUnknownUploadError(uploadId);
  if (Date.parse(upload.expiresAt) <= Date.now()) {
    const message = `The upload URL expired at ${upload.expiresAt}; request a new one`;
    throw new HttpError(UPLOAD_STATUS_CODES.urlExpired, { code: "url_expired", message });
  }
  return { upload, photo };
}
