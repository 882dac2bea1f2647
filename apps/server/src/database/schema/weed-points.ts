import { doublePrecision, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { products } from "./products.ts";

export const weedPoints = pgTable(
  "weed_points",
  {
    id: uuid().primaryKey().defaultRandom(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    areaM2: doublePrecision("area_m2").notNull(),
  },
  (table) => [index("weed_points_product_index").on(table.productId)],
);
