import {
  ENTITY_TYPES,
  MISSION_GEOMETRY_KEYS,
  PARENT_REFERENCES,
  RECORD_SCHEMAS,
  type ChangePage,
  type EntityType,
  type SyncRecord,
} from "@cropmap/contracts/sync";
import { and, eq, getTableColumns, gt } from "drizzle-orm";
import { omit, partition, pick, takeWhile, uniq } from "es-toolkit";
import type { Database } from "../database/database.ts";
import { changes } from "../database/schema/changes.ts";
import { createOwnedFilter, ENTITY_TABLES } from "./entity-tables.ts";

export const PAGE_CHANGE_COUNT = 500;
/** The plan of a large mission is hundreds of kilobytes. */
const PAGE_MISSION_COUNT = 20;

export interface FeedPosition {
  cursor: number;
  /** `cursor` came from a page without `hasMore`, so the device has every record as of `cursor`. */
  isComplete: boolean;
}

type ChangeRow = typeof changes.$inferSelect;

/**
 * Records have their current values, which may be newer than the page's cursor. Such a record
 * appears again on a later page, so the reads need no common snapshot.
 */
export async function readChangePage(
  database: Database,
  userId: string,
  { cursor, isComplete }: FeedPosition,
): Promise<ChangePage> {
  const rows = await database
    .select()
    .from(changes)
    .where(and(eq(changes.userId, userId), gt(changes.sequence, cursor)))
    .orderBy(changes.sequence)
    .limit(PAGE_CHANGE_COUNT + 1);
  const pageRows = takePageRows(rows);
  const hasMore = pageRows.length < rows.length;
  const [deletedRows, savedRows] = partition(pageRows, (row) => row.isTombstone);

  const records: ChangePage["records"] = {};
  for (const entityType of ENTITY_TYPES.toReversed()) {
    const changedIds = savedRows
      .filter((row) => row.entityType === entityType)
      .map((row) => row.entityId);
    // A parent that changed after its child is on a later page, but the device needs it now.
    const ids = uniq([...changedIds, ...(hasMore ? listParentIds(records, entityType) : [])]);
    if (ids.length > 0) records[entityType] = await readRecords(database, userId, entityType, ids);
  }
  records.mission &&= records.mission.map((mission) =>
    omitKnownGeometry(mission, { cursor, isComplete }),
  );

  return {
    records,
    tombstones: deletedRows.map(({ entityType, entityId }) => ({ entityType, entityId })),
    cursor: pageRows.at(-1)?.sequence ?? cursor,
    hasMore,
  };
}

/** A flight changes its mission at every photo, and the plan must not travel each time. */
function omitKnownGeometry(
  { geometryCursor, ...mission }: SyncRecord,
  { cursor, isComplete }: FeedPosition,
): SyncRecord {
  const isKnown = isComplete && typeof geometryCursor === "number" && geometryCursor < cursor;
  return isKnown ? { ...omit(mission, MISSION_GEOMETRY_KEYS), id: mission.id } : mission;
}

function takePageRows(rows: ChangeRow[]): ChangeRow[] {
  let missionCount = 0;
  return takeWhile(rows.slice(0, PAGE_CHANGE_COUNT), (row) => {
    if (row.entityType === "mission" && !row.isTombstone) missionCount += 1;
    return missionCount <= PAGE_MISSION_COUNT;
  });
}

function listParentIds(records: ChangePage["records"], parentType: EntityType): unknown[] {
  return ENTITY_TYPES.flatMap((childType) => {
    const parent = PARENT_REFERENCES[childType];
    if (parent?.entityType !== parentType) return [];
    return (records[childType] ?? []).map((record) => record[parent.key]);
  });
}

async function readRecords(
  database: Database,
  userId: string,
  entityType: EntityType,
  ids: unknown[],
): Promise<SyncRecord[]> {
  const table = ENTITY_TABLES[entityType];
  const keys = Object.keys(RECORD_SCHEMAS[entityType].shape);
  if (entityType === "mission") keys.push("geometryCursor");
  const columns = pick(getTableColumns(table), keys);
  const records = await database
    .select(columns)
    .from(table)
    .where(createOwnedFilter(entityType, userId, ids));
  return records as SyncRecord[];
}
