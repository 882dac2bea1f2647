import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";
import { photos } from "./photos.ts";

/** The upload URL of a photo, and the state of its tus upload. */
export const photoUploads = pgTable("photo_uploads", {
  id: uuid().primaryKey().defaultRandom(),
  photoId: uuid()
    .notNull()
    .unique("photo_uploads_photo_unique")
    .references(() => photos.id, { onDelete: "cascade" }),
  expiresAt: isoTimestamp().notNull(),
  /** The object keys of the received chunks, in file order. */
  chunkKeys: text().array().notNull().default([]),
  /** Their total size. It is less than the photo's, because the last chunk completes the photo. */
  receivedByteCount: integer().notNull().default(0),
});
