import { PARENT_REFERENCES, type EntityReference, type EntityType } from "@cropmap/contracts/sync";
import { eq } from "drizzle-orm";
import type { Executor } from "../database/database.ts";
import { ENTITY_TABLES, getEntityColumn } from "../database/entity-tables.ts";

const ENTITY_NAMES: Record<EntityType, string> = {
  settings: "Your settings",
  field: "A field",
  mission: "A mission",
  session: "A flight",
  photo: "A photo",
  product: "A map",
  note: "A note",
};

/** For example "North 40" or "A note in North 40". */
export async function readRecordName(
  executor: Executor,
  reference: EntityReference,
): Promise<string> {
  const entityName = ENTITY_NAMES[reference.entityType];
  const fieldName = await readFieldName(executor, reference);
  if (!fieldName) return entityName;
  return reference.entityType === "field" ? fieldName : `${entityName} in ${fieldName}`;
}

async function readFieldName(
  executor: Executor,
  { entityType, entityId }: EntityReference,
): Promise<string | null> {
  if (entityType === "settings") return null;
  const table = ENTITY_TABLES[entityType];
  const parent = PARENT_REFERENCES[entityType];
  const [row] = await executor
    .select({ value: getEntityColumn(entityType, parent?.key ?? "name") })
    .from(table)
    .where(eq(table.id, entityId));
  if (!row) return null;
  const value = String(row.value);
  return parent
    ? readFieldName(executor, { entityType: parent.entityType, entityId: value })
    : value;
}
