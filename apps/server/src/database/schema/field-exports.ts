import type { ExportRequest, ExportState } from "@cropmap/contracts/export";
import { bigint, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { fields } from "./fields.ts";
import { ownerColumns } from "./users.ts";

/** A file that is being prepared or waits for its download. Not synchronized. */
export const fieldExports = pgTable(
  "field_exports",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    fieldId: uuid()
      .notNull()
      .references(() => fields.id, { onDelete: "cascade" }),
    request: jsonb().$type<ExportRequest>().notNull(),
    status: text().$type<ExportState["status"]>().notNull().default("preparing"),
    progressPct: integer().notNull().default(0),
    fileName: text().notNull(),
    byteCount: bigint({ mode: "number" }).notNull(),
  },
  (table) => [index("field_exports_user_index").on(table.userId)],
);

export type FieldExport = typeof fieldExports.$inferSelect;
