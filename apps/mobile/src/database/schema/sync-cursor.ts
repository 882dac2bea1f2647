import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** At most one row: this device's position in the server's change feed. */
export const syncCursor = sqliteTable("sync_cursor", {
  id: integer().primaryKey(),
  cursor: integer().notNull(),
  /** `cursor` was the end of the feed, so this device has every record as of `cursor`. */
  isComplete: integer({ mode: "boolean" }).notNull(),
  syncedAt: text().notNull(),
});
