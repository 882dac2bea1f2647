import type { Band, UploadState } from "@cropmap/contracts/photo";
import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { missions } from "./missions.ts";

export const photos = sqliteTable(
  "photos",
  {
    id: text().primaryKey(),
    missionId: text()
      .notNull()
      .references(() => missions.id, { onDelete: "cascade" }),
    sessionId: text(),
    fileName: text().notNull(),
    band: text().$type<Band>().notNull(),
    captureId: text(),
    lat: real().notNull(),
    lng: real().notNull(),
    altM: real(),
    takenAt: text().notNull(),
    byteCount: integer().notNull(),
    sha256: text().notNull(),
    uploadState: text().$type<UploadState>().notNull().default("pending"),
    remoteKey: text(),
    /** The file's `FileSystem` path, or null if this device does not have it. Not synchronized. */
    localUri: text(),
  },
  (table) => [index("photos_mission_index").on(table.missionId, table.uploadState)],
);

export type LocalPhoto = typeof photos.$inferSelect;

/** Equal for the files of one capture. */
export const CAPTURE_KEY = sql`coalesce(${photos.captureId}, ${photos.id})`;
