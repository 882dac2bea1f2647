import type { EntityType } from "@cropmap/contracts/sync";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { fields } from "../database/schema/fields.ts";
import { flightSessions, missions } from "../database/schema/missions.ts";
import { photos } from "../database/schema/photos.ts";
import { products } from "../database/schema/products.ts";
import { scoutNotes } from "../database/schema/scout-notes.ts";
import { settings } from "../database/schema/settings.ts";

type EntityTable = PgTable & { id: PgColumn; userId: PgColumn };

export const ENTITY_TABLES: Record<EntityType, EntityTable> = {
  settings,
  field: fields,
  mission: missions,
  session: flightSessions,
  photo: photos,
  product: products,
  note: scoutNotes,
};

/** Matches those of `ids` that belong to the user. */
export function createOwnedFilter(
  entityType: EntityType,
  userId: string,
  ids: unknown[],
): SQL | undefined {
  const table = ENTITY_TABLES[entityType];
  return and(eq(table.userId, userId), inArray(table.id, ids));
}
