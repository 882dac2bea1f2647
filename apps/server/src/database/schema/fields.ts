import type { Field } from "@cropmap/contracts/field";
import { doublePrecision, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";
import { ownerColumns } from "./users.ts";

export const fields = pgTable(
  "fields",
  {
    id: uuid().primaryKey(),
    ...ownerColumns,
    name: text().notNull(),
    boundary: jsonb().$type<Field["boundary"]>().notNull(),
    areaHa: doublePrecision().notNull(),
    crop: text(),
    rowSpacingCm: doublePrecision(),
    seedingRatePerAcre: doublePrecision(),
    obstacleHeightM: doublePrecision(),
    refreshedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [index("fields_user_index").on(table.userId)],
);
