import type { Band } from "@cropmap/contracts/photo";
import { doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";
import { missions } from "./missions.ts";
import { ownerColumns } from "./users.ts";

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey(),
    ...ownerColumns,
    missionId: uuid()
      .notNull()
      .references(() => missions.id, { onDelete: "cascade" }),
    sessionId: uuid(),
    fileName: text().notNull(),
    band: text().$type<Band>().notNull(),
    captureId: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    altM: doublePrecision(),
    takenAt: isoTimestamp().notNull(),
    byteCount: integer().notNull(),
    sha256: text().notNull(),
    uploadState: text({ enum: ["pending", "uploaded"] })
      .notNull()
      .default("pending"),
    remoteKey: text(),
  },
  (table) => [
    index("photos_mission_index").on(table.missionId, table.uploadState),
    index("photos_user_index").on(table.userId),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;
