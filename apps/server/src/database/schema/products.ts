import type { Product } from "@cropmap/contracts/product";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";
import { missions } from "./missions.ts";
import { ownerColumns } from "./users.ts";

export const products = pgTable(
  "products",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    missionId: uuid()
      .notNull()
      .references(() => missions.id, { onDelete: "cascade" }),
    fieldId: uuid().notNull(),
    type: text().$type<Product["type"]>().notNull(),
    status: text().$type<Product["status"]>().notNull(),
    progress: jsonb().$type<Product["progress"]>(),
    failureReason: text(),
    tileUrlTemplate: text(),
    bounds: jsonb().$type<Product["bounds"]>().notNull(),
    stats: jsonb().$type<Product["stats"]>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index("products_mission_index").on(table.missionId),
    index("products_user_index").on(table.userId),
  ],
);
