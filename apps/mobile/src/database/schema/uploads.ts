/** The state of the upload queue. None of it is synchronized. */
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { missions } from "./missions.ts";
import { photos } from "./photos.ts";
import { scoutNotes } from "./scout-notes.ts";

/** One row for each mission that this device uploads, or requests processing for. */
export const missionUploads = sqliteTable("mission_uploads", {
  /** Missions upload in this order. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  missionId: text()
    .notNull()
    .unique()
    .references(() => missions.id, { onDelete: "cascade" }),
  isPaused: integer({ mode: "boolean" }).notNull().default(false),
  /** The mission's photo count once its card import is complete. */
  expectedPhotoCount: integer().notNull().default(0),
  /** The user chose to process without the failed and missing photos. */
  isIncompleteAccepted: integer({ mode: "boolean" }).notNull().default(false),
  /** The number of photos in the latest process request that the server answered. */
  requestedPhotoCount: integer().notNull().default(0),
  /** Why the server refused that request, in the user's words. */
  refusalReason: text(),
});

export type UploadFailureCode =
  "unreachable" | "server_error" | "corrupted" | "refused" | "file_lost";

/** One row for each unsent photo that has had a failed attempt. */
export const uploadFailures = sqliteTable("upload_failures", {
  photoId: text()
    .primaryKey()
    .references(() => photos.id, { onDelete: "cascade" }),
  attemptCount: integer().notNull(),
  code: text().$type<UploadFailureCode>().notNull(),
  /** Unix time. Null once no retry remains. */
  retryAtMillis: integer(),
});

/** One row for each note whose photo the server has not confirmed. */
export const notePhotoUploads = sqliteTable("note_photo_uploads", {
  noteId: text()
    .primaryKey()
    .references(() => scoutNotes.id, { onDelete: "cascade" }),
  photoId: text().notNull(),
  attemptCount: integer().notNull().default(0),
  retryAtMillis: integer().notNull().default(0),
});
