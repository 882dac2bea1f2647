import type { MissionStatus } from "@cropmap/contracts/mission-status";
import { bandSchema } from "@cropmap/contracts/photo";
import { and, count, countDistinct, eq, isNotNull, ne, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../../database/database.ts";
import { fields } from "../../database/schema/fields.ts";
import { flightSessions } from "../../database/schema/flight-sessions.ts";
import { missions } from "../../database/schema/missions.ts";
import { CAPTURE_KEY, photos } from "../../database/schema/photos.ts";
import {
  missionUploads,
  type UploadFailureCode,
  uploadFailures,
} from "../../database/schema/uploads.ts";

/**
 * Counts are of files. `totalCount` is the sum of `uploadedCount`, `queuedCount`, `failedCount` and
 * `missingCount`.
 */
export interface UploadSummary {
  missionId: string;
  missionStatus: MissionStatus;
  fieldId: string;
  fieldName: string;
  flownAt: string;
  isPaused: boolean;
  isIncompleteAccepted: boolean;
  requestedPhotoCount: number;
  refusalReason: string | null;
  totalCount: number;
  uploadedCount: number;
  /** Photos that the queue will send without the user's help, including those in transfer. */
  queuedCount: number;
  /** Photos with no retry left. */
  failedCount: number;
  /** Photos that are neither uploaded nor on this device. */
  missingCount: number;
  /** The number of files in one capture. */
  bandCount: number;
  /** The captures that the files of `failedCount` belong to. */
  failedCaptureCount: number;
  /** The cause of one of the mission's current failures. */
  failureCode: UploadFailureCode | null;
  queuedByteCount: number;
  /** The size of the uploaded photos that are still on this device. */
  clearableByteCount: number;
}

export const UPLOAD_SUMMARY_TABLES = [
  missionUploads,
  missions,
  fields,
  flightSessions,
  photos,
  uploadFailures,
];

const isUploaded = eq(photos.uploadState, "uploaded");
const isUnsent = and(ne(photos.uploadState, "uploaded"), isNotNull(photos.localUri));
const hasAttemptLeft = or(
  ne(photos.uploadState, "failed"),
  isNotNull(uploadFailures.retryAtMillis),
);

function countPhotos(filter: SQL | undefined): SQL<number> {
  return sql`count(${photos.id}) filter (where ${filter})`;
}

function sumByteCounts(filter: SQL | undefined): SQL<number> {
  return sql`total(${photos.byteCount}) filter (where ${filter})`;
}

const plannedBandCount = sql<number>`
  iif(${missions.plan} ->> 'captureType' = 'multispectral', ${bandSchema.options.length}, 1)`;

const flownFileCount = sql<number>`
  (select total(${flightSessions.photosTaken}) from ${flightSessions}
    where ${flightSessions.missionId} = ${missions.id})
  * ${plannedBandCount}`;

/** The missions of this device's queue, in upload order. */
export async function readUploadSummaries(executor: Executor): Promise<UploadSummary[]> {
  // Aggregating first keeps the missions' large JSON columns out of the loop over photos.
  const totals = executor
    .select({
      sequence: missionUploads.sequence,
      photoCount: count(photos.id).as("photo_count"),
      uploadedCount: countPhotos(isUploaded).as("uploaded_count"),
      unsentCount: countPhotos(isUnsent).as("unsent_count"),
      queuedCount: countPhotos(and(isUnsent, hasAttemptLeft)).as("queued_count"),
      bandCount: countDistinct(photos.band).as("band_count"),
      failedCaptureCount: sql<number>`
        count(distinct ${CAPTURE_KEY}) filter (where ${isUnsent} and not ${hasAttemptLeft})`.as(
        "failed_capture_count",
      ),
      queuedByteCount: sumByteCounts(and(isUnsent, hasAttemptLeft)).as("queued_byte_count"),
      clearableByteCount: sumByteCounts(and(isUploaded, isNotNull(photos.localUri))).as(
        "clearable_byte_count",
      ),
      failureCode: sql<UploadFailureCode | null>`
        max(${uploadFailures.code}) filter (where ${isUnsent})`.as("failure_code"),
    })
    .from(missionUploads)
    .leftJoin(photos, eq(photos.missionId, missionUploads.missionId))
    .leftJoin(uploadFailures, eq(uploadFailures.photoId, photos.id))
    .groupBy(missionUploads.sequence)
    .as("totals");

  const rows = await executor
    .select({
      missionId: missionUploads.missionId,
      missionStatus: missions.status,
      fieldId: missions.fieldId,
      fieldName: fields.name,
      flownAt: sql<string>`coalesce(${missions.flownAt}, ${missions.createdAt})`,
      isPaused: missionUploads.isPaused,
      isIncompleteAccepted: missionUploads.isIncompleteAccepted,
      requestedPhotoCount: missionUploads.requestedPhotoCount,
      refusalReason: missionUploads.refusalReason,
      totalCount: sql<number>`
        max(${totals.photoCount}, ${missionUploads.expectedPhotoCount}, ${flownFileCount})`,
      uploadedCount: totals.uploadedCount,
      unsentCount: totals.unsentCount,
      queuedCount: totals.queuedCount,
      bandCount: sql<number>`max(${totals.bandCount}, ${plannedBandCount})`,
      failedCaptureCount: totals.failedCaptureCount,
      queuedByteCount: totals.queuedByteCount,
      clearableByteCount: totals.clearableByteCount,
      failureCode: totals.failureCode,
    })
    .from(totals)
    .innerJoin(missionUploads, eq(missionUploads.sequence, totals.sequence))
    .innerJoin(missions, eq(missions.id, missionUploads.missionId))
    .innerJoin(fields, eq(fields.id, missions.fieldId))
    .orderBy(missionUploads.sequence);

  return rows.map(({ unsentCount, ...row }) => ({
    ...row,
    failedCount: unsentCount - row.queuedCount,
    missingCount: row.totalCount - row.uploadedCount - unsentCount,
  }));
}
