import type { Units } from "@cropmap/contracts/settings";
import { boolean, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { ownerColumns } from "./users.ts";

export const settings = pgTable(
  "settings",
  {
    /** Always `SETTINGS_ID`. */
    id: uuid().notNull(),
    ...ownerColumns,
    units: text().$type<Units>().notNull(),
    defaultFrontOverlapPct: integer().notNull(),
    defaultSideOverlapPct: integer().notNull(),
    isWifiOnly: boolean().notNull(),
    hasColorBlindPalette: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
