import { PARENT_REFERENCES, type EntityReference, type EntityType } from "@cropmap/contracts/sync";
import { eq, inArray, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/sqlite-core";
import { ENTITY_TABLES, getEntityColumn } from "./entity-tables.ts";
import { outbox } from "./schema/outbox.ts";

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

/** Matches the outbox entries of `root` and of its descendants. */
export function createSubtreeOutboxFilter(root: EntityReference): SQL | undefined {
  const entityTypes: EntityType[] = ["field", "mission", "session", "photo", "note"];
  return or(...entityTypes.map((type) => inArray(outbox.entityId, selectSubtreeIds(root, type))));
}

function selectSubtreeIds(root: EntityReference, entityType: EntityType): SQLWrapper {
  const table = ENTITY_TABLES[entityType];
  return new QueryBuilder()
    .select({ id: table.id })
    .from(table)
    .where(createSubtreeFilter(root, entityType));
}
