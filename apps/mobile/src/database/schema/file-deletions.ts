import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Paths of deleted records. A row stays until its files are gone, so cleanup survives a crash. */
export const fileDeletions = sqliteTable("file_deletions", {
  path: text().primaryKey(),
});
