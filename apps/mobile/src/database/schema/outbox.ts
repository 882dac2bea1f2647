import type { RecordValues, WritableEntityType } from "@cropmap/contracts/sync";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One entry for each record that has changes the server has not accepted yet. */
export const outbox = sqliteTable("outbox", {
  /** Order of the first change, so that a parent is sent before its children. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  entityType: text().$type<WritableEntityType>().notNull(),
  entityId: text().notNull().unique(),
  operation: text({ enum: ["create", "update", "delete"] }).notNull(),
  /** For an update: the server's last known value of each changed property. */
  serverValues: text({ mode: "json" }).$type<RecordValues>().notNull().default({}),
  /** For a note: the text that the edit started from. */
  baseText: text(),
  /** An entry is `orphaned` when the server has deleted its record, or lacks its parent. */
  state: text({ enum: ["pending", "rejected", "orphaned"] })
    .notNull()
    .default("pending"),
  rejectionReason: text(),
});

export type OutboxEntry = typeof outbox.$inferSelect;
