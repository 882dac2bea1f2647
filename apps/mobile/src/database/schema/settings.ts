import type { Units } from "@cropmap/contracts/settings";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const settings = sqliteTable("settings", {
  id: text().primaryKey(),
  units: text().$type<Units>().notNull(),
  defaultFrontOverlapPct: integer().notNull(),
  defaultSideOverlapPct: integer().notNull(),
  isWifiOnly: integer({ mode: "boolean" }).notNull(),
  hasColorBlindPalette: integer({ mode: "boolean" }).notNull(),
});
