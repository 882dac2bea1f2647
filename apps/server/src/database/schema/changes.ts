import type { EntityType } from "@cropmap/contracts/sync";
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { ownerColumns } from "./users.ts";

/** The change feed: the latest change of each record. */
export const changes = pgTable(
  "changes",
  {
    ...ownerColumns,
    entityType: text().$type<EntityType>().notNull(),
    entityId: uuid().notNull(),
    sequence: bigint({ mode: "number" }).notNull(),
    isTombstone: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entityType, table.entityId] }),
    index("changes_sequence_index").on(table.userId, table.sequence),
  ],
);
