import type { Field } from "@cropmap/contracts/field";
import { real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const fields = sqliteTable("fields", {
  id: text().primaryKey(),
  userId: text().notNull(),
  name: text().notNull(),
  areaHa: real().notNull(),
  crop: text(),
  rowSpacingCm: real(),
  seedingRatePerAcre: real(),
  obstacleHeightM: real(),
  refreshedAt: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  boundary: text({ mode: "json" }).$type<Field["boundary"]>().notNull(),
});
