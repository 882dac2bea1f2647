import type { Product } from "@cropmap/contracts/product";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { missions } from "./missions.ts";

export const products = sqliteTable(
  "products",
  {
    id: text().primaryKey(),
    missionId: text()
      .notNull()
      .references(() => missions.id, { onDelete: "cascade" }),
    fieldId: text().notNull(),
    type: text().$type<Product["type"]>().notNull(),
    status: text().$type<Product["status"]>().notNull(),
    progress: text({ mode: "json" }).$type<Product["progress"]>(),
    failureReason: text(),
    tileUrlTemplate: text(),
    bounds: text({ mode: "json" }).$type<Product["bounds"]>().notNull(),
    stats: text({ mode: "json" }).$type<Product["stats"]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index("products_mission_index").on(table.missionId),
    index("products_field_index").on(table.fieldId),
  ],
);
