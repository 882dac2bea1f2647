import type { User } from "@cropmap/contracts/auth";
import type { Field } from "@cropmap/contracts/field";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { type Bounds, expandBounds, getPolygonBounds, listTilesInBounds } from "@cropmap/geo";
import { orderBy, partition } from "es-toolkit";
import { getPackNamePrefix } from "../../account/basemap-packs.ts";
import { fields } from "../../database/schema/fields.ts";
import { readUploadConditions } from "../uploads/upload-blocker.ts";
import type { OfflineContext } from "./offline-context.ts";

/** Mapbox refuses a download that would store more unique tile packs on one device. */
const MAX_TILE_PACK_COUNT = 750;
/** A tile pack holds one tile of these zoom levels, and its descendants up to the next. */
const TILE_PACK_ZOOMS = [0, 6, 11, 15];
const FIELD_MARGIN_M = 50;
/** A field that was saved this recently may be flown before the phone is on Wi-Fi again. */
const RECENT_SAVE_MILLIS = 24 * 60 * 60_000;

function getPackBounds({ boundary }: Field): Bounds {
  return expandBounds(getPolygonBounds(boundary), FIELD_MARGIN_M);
}

/** The name changes with the bounds, so an edited boundary gets a new pack. */
export function getPackName(user: User, field: Field): string {
  const coordinates = getPackBounds(field).map((degrees) => degrees.toFixed(4));
  return getPackNamePrefix(user) + [field.id, ...coordinates].join("_");
}

function listTilePackIds(bounds: Bounds): string[] {
  return TILE_PACK_ZOOMS.flatMap((zoom) => listTilesInBounds(bounds, zoom).map(formatTilePath));
}

function getLastUseMillis({ updatedAt, refreshedAt }: Field): number {
  return Math.max(Date.parse(updatedAt), Date.parse(refreshedAt ?? updatedAt));
}

/** The most recently used fields that fit into the limit beside the packs of `reservedBounds`. */
export function selectPackFields(allFields: Field[], reservedBounds: Bounds[]): Field[] {
  const tilePackIds = new Set(reservedBounds.flatMap(listTilePackIds));
  const selectedFields: Field[] = [];
  for (const field of orderBy(allFields, [getLastUseMillis], ["desc"])) {
    const newIds = listTilePackIds(getPackBounds(field)).filter((id) => !tilePackIds.has(id));
    if (tilePackIds.size + newIds.length > MAX_TILE_PACK_COUNT) continue;
    for (const id of newIds) tilePackIds.add(id);
    selectedFields.push(field);
  }
  return selectedFields;
}

async function canDownloadPack(context: OfflineContext, field: Field): Promise<boolean> {
  const { networkStatus, isWifiOnly } = await readUploadConditions(context);
  if (networkStatus !== "cellular") return networkStatus === "wifi";
  return !isWifiOnly || Date.now() - Date.parse(field.updatedAt) < RECENT_SAVE_MILLIS;
}

/** Deletes obsolete packs and downloads missing ones. Resolves with the number that failed. */
export async function synchronizePacks(
  context: OfflineContext,
  signal: AbortSignal,
): Promise<number> {
  const { basemap } = context;
  const { database, user } = context.account;
  const [ownPacks, otherPacks] = partition(await basemap.listPacks(), ({ name }) =>
    name.startsWith(getPackNamePrefix(user)),
  );
  const packFields = selectPackFields(
    await database.select().from(fields),
    otherPacks.map(({ bounds }) => bounds),
  );
  const pendingFields = new Map(packFields.map((field) => [getPackName(user, field), field]));

  for (const { name, progressPct } of ownPacks) {
    if (!pendingFields.has(name)) await basemap.deletePack(name);
    if (progressPct === 100) pendingFields.delete(name);
  }
  let failureCount = 0;
  for (const [name, field] of pendingFields) {
    if (signal.aborted || !(await canDownloadPack(context, field))) continue;
    await basemap.downloadPack(name, getPackBounds(field)).catch(() => failureCount++);
  }
  return failureCount;
}
