import type { EntityType } from "@cropmap/contracts/sync";
import { getTableColumns } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { fields } from "./schema/fields.ts";
import { flightSessions } from "./schema/flight-sessions.ts";
import { missions } from "./schema/missions.ts";
import { photos } from "./schema/photos.ts";
import { products } from "./schema/products.ts";
import { scoutNotes } from "./schema/scout-notes.ts";
import { settings } from "./schema/settings.ts";

export type EntityTable = SQLiteTable & { id: SQLiteColumn };

export const ENTITY_TABLES: Record<EntityType, EntityTable> = {
  settings,
  field: fields,
  mission: missions,
  session: flightSessions,
  photo: photos,
  product: products,
  note: scoutNotes,
};

export function getEntityColumn(entityType: EntityType, key: string): SQLiteColumn {
  return getTableColumns(ENTITY_TABLES[entityType])[key];
}
