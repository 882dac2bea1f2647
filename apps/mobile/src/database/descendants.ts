import {
  ENTITY_TYPES,
  PARENT_REFERENCES,
  type EntityReference,
  type EntityType,
} from "@cropmap/contracts/sync";
import { eq, inArray, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { QueryBuilder, type SQLiteColumn } from "drizzle-orm/sqlite-core";
import { ENTITY_TABLES, getEntityColumn } from "./entity-tables.ts";

/** Matches the rows of `entityType` that are `root` or descend from it. */
export function createSubtreeFilter(root: EntityReference, entityType: EntityType): SQL {
  if (entityType === root.entityType) return eq(ENTITY_TABLES[entityType].id, root.entityId);
  const parent = PARENT_REFERENCES[entityType];
  if (!parent) return sql`false`;
  return inArray(
    getEntityColumn(entityType, parent.key),
    selectSubtreeIds(root, parent.entityType),
  );
}

/** Matches the rows whose `idColumn` holds the ID of `root` or of a descendant. */
export function createSubtreeIdFilter(
  root: EntityReference,
  idColumn: SQLiteColumn,
): SQL | undefined {
  return or(...ENTITY_TYPES.map((type) => inArray(idColumn, selectSubtreeIds(root, type))));
}

function selectSubtreeIds(root: EntityReference, entityType: EntityType): SQLWrapper {
  const table = ENTITY_TABLES[entityType];
  return new QueryBuilder()
    .select({ id: table.id })
    .from(table)
    .where(createSubtreeFilter(root, entityType));
}
