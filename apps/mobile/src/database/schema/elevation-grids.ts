import type { ElevationGrid } from "@cropmap/contracts/elevation";
import type { Bounds } from "@cropmap/geo";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import { fields } from "./fields.ts";

/** Each device downloads its own grids; they are not synchronized. */
export const elevationGrids = sqliteTable("elevation_grids", {
  fieldId: text()
    .primaryKey()
    .references(() => fields.id, { onDelete: "cascade" }),
  /** Repeats `grid.bounds`, so that coverage is checked without parsing the grid. */
  bounds: text({ mode: "json" }).$type<Bounds>().notNull(),
  grid: text({ mode: "json" }).$type<ElevationGrid>().notNull(),
});
