import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { fields } from "./fields.ts";

export const scoutNotes = sqliteTable(
  "scout_notes",
  {
    id: text().primaryKey(),
    fieldId: text()
      .notNull()
      .references(() => fields.id, { onDelete: "cascade" }),
    /** Not a foreign key: a note outlives the product on which it was written. */
    productId: text(),
    lat: real().notNull(),
    lng: real().notNull(),
    text: text().notNull(),
    photoId: text(),
    /** The photo's `FileSystem` path. Not synchronized. */
    photoUri: text(),
    isConflictCopy: integer({ mode: "boolean" }).notNull().default(false),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index("scout_notes_field_index").on(table.fieldId)],
);

export type LocalScoutNote = typeof scoutNotes.$inferSelect;
