import type { Mission } from "@cropmap/contracts/mission";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { fields } from "./fields.ts";

export const missions = sqliteTable(
  "missions",
  {
    id: text().primaryKey(),
    fieldId: text()
      .notNull()
      .references(() => fields.id, { onDelete: "cascade" }),
    status: text().$type<Mission["status"]>().notNull(),
    crop: text(),
    rowSpacingCm: real(),
    seedingRatePerAcre: real(),
    flyingDeviceId: text(),
    resumeIndex: integer().notNull(),
    resumePoint: text({ mode: "json" }).$type<Mission["resumePoint"]>(),
    flownAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    boundary: text({ mode: "json" }).$type<Mission["boundary"]>().notNull(),
    plan: text({ mode: "json" }).$type<Mission["plan"]>(),
  },
  (table) => [index("missions_field_index").on(table.fieldId)],
);
