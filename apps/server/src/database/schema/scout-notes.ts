import { boolean, doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";
import { fields } from "./fields.ts";
import { ownerColumns } from "./users.ts";

export const scoutNotes = pgTable(
  "scout_notes",
  {
    id: uuid().primaryKey(),
    ...ownerColumns,
    fieldId: uuid()
      .notNull()
      .references(() => fields.id, { onDelete: "cascade" }),
    /** Not a foreign key: a note outlives the product on which it was written. */
    productId: uuid(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    text: text().notNull(),
    /** The device that wrote the current text. */
    textDeviceId: uuid(),
    photoId: uuid(),
    isConflictCopy: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    index("scout_notes_field_index").on(table.fieldId),
    index("scout_notes_user_index").on(table.userId),
  ],
);
