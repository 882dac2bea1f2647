import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { missions } from "./missions.ts";
import { products } from "./products.ts";

/** Files of a product that are useful only together, such as the tiles of one zoom level. */
export interface DownloadLevel {
  content: "result" | "tiles" | "evidence";
  /** Null unless `content` is "tiles". */
  zoom: number | null;
  byteCount: number;
  /** The size of this level and all earlier ones. */
  endByteCount: number;
}

/** The user's choice for a flight on this device. A flight without a row is saved automatically. */
export const offlineRequests = sqliteTable("offline_requests", {
  missionId: text()
    .primaryKey()
    .references(() => missions.id, { onDelete: "cascade" }),
  extent: text().$type<"complete" | "none">().notNull(),
  /** Overrides the Wi-Fi only setting. */
  isCellularAllowed: integer({ mode: "boolean" }).notNull(),
});

export type OfflineRequest = typeof offlineRequests.$inferSelect;

/** A row exists once the product's manifest has been read. */
export const offlineProducts = sqliteTable("offline_products", {
  productId: text()
    .primaryKey()
    .references(() => products.id, { onDelete: "cascade" }),
  levels: text({ mode: "json" }).$type<DownloadLevel[]>().notNull(),
  /** Files are saved in a fixed order, so this is also the offset at which a download resumes. */
  savedByteCount: integer().notNull(),
});
