import type { EntityType } from "@cropmap/contracts/sync";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Deletions by another device that have not been applied here yet. */
export const remoteDeletions = sqliteTable("remote_deletions", {
  entityId: text().primaryKey(),
  entityType: text().$type<EntityType>().notNull(),
  needsConfirmation: integer({ mode: "boolean" }).notNull().default(false),
});
