import { ENTITY_TYPES, PARENT_REFERENCES, type EntityType } from "@cropmap/contracts/sync";
import { and, eq, getTableColumns, inArray, type SQL } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { changes } from "../database/schema/changes.ts";
import { flightSessions } from "../database/schema/missions.ts";
import { photos } from "../database/schema/photos.ts";
import type { AccountTransaction } from "./change-feed.ts";
import { DELETION_HANDLERS, type DeletedIds } from "./deletion-handlers.ts";
import { createOwnedFilter, ENTITY_TABLES } from "./entity-tables.ts";

const TOMBSTONED_DESCENDANT_TYPES: EntityType[] = ["mission", "product", "note"];

/** Deletes records and their descendants, leaving tombstones. Other users' rows are unaffected. */
export async function deleteRecords(
  context: ServerContext,
  account: AccountTransaction,
  entityType: EntityType,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const deletedIds = await listDeletedIds(account, entityType, ids);
  for (const handleDeletion of DELETION_HANDLERS)
    await handleDeletion(context, account, deletedIds);

  await deleteMissionContentChanges(account, deletedIds.mission);
  await account.transaction
    .delete(ENTITY_TABLES[entityType])
    .where(createOwnedFilter(entityType, account.userId, ids));

  // An unknown ID gets a tombstone too, because a delayed request may still try to create it.
  const tombstoneIds = { ...deletedIds, [entityType]: ids };
  for (const type of ENTITY_TYPES) await account.recordTombstones(type, tombstoneIds[type]);
}

async function listDeletedIds(
  account: AccountTransaction,
  entityType: EntityType,
  ids: string[],
): Promise<DeletedIds> {
  const deletedIds: DeletedIds = {
    settings: [],
    field: [],
    mission: [],
    session: [],
    photo: [],
    product: [],
    note: [],
  };
  deletedIds[entityType] = await selectIds(
    account,
    entityType,
    createOwnedFilter(entityType, account.userId, ids),
  );

  for (const type of TOMBSTONED_DESCENDANT_TYPES) {
    const parent = PARENT_REFERENCES[type];
    if (!parent || deletedIds[parent.entityType].length === 0) continue;
    const parentColumn = getTableColumns(ENTITY_TABLES[type])[parent.key];
    deletedIds[type] = await selectIds(
      account,
      type,
      inArray(parentColumn, deletedIds[parent.entityType]),
    );
  }
  return deletedIds;
}

async function selectIds(
  { transaction }: AccountTransaction,
  entityType: EntityType,
  filter: SQL | undefined,
): Promise<string[]> {
  const table = ENTITY_TABLES[entityType];
  const rows = await transaction.select({ id: table.id }).from(table).where(filter);
  return rows.map(({ id }) => String(id));
}

/** A mission's tombstone stands for its sessions and its thousands of photos. */
async function deleteMissionContentChanges(
  { transaction, userId }: AccountTransaction,
  missionIds: string[],
): Promise<void> {
  if (missionIds.length === 0) return;
  for (const table of [flightSessions, photos]) {
    const ids = transaction
      .select({ id: table.id })
      .from(table)
      .where(inArray(table.missionId, missionIds));
    await transaction
      .delete(changes)
      .where(and(eq(changes.userId, userId), inArray(changes.entityId, ids)));
  }
}
