import { partition, sortBy, uniqBy } from "es-toolkit";
import type { DownloadLevel } from "../../database/schema/offline-maps.ts";
import type { OfflineMap } from "./offline-store.ts";

export const AUTOMATIC_FIELD_BYTE_COUNT = 200e6;

export interface PlannedLevel {
  map: OfflineMap;
  level: DownloadLevel;
}

/**
 * The maps of one field that belong on the device: the newest of each type unless the user removed
 * it, and those that the user requested. `fieldMaps` must start with the newest flight.
 */
export function selectMapsToSave(fieldMaps: OfflineMap[]): OfflineMap[] {
  const newestMaps = uniqBy(fieldMaps, ({ product }) => product.type);
  return fieldMaps.filter((map) =>
    map.request ? map.request.extent === "complete" : newestMaps.includes(map),
  );
}

/** Overviews first. Evidence follows the index's values, before the orthomosaic's finer zooms. */
function sortLevels(levels: PlannedLevel[]): PlannedLevel[] {
  const indexZooms = levels
    .filter(({ map }) => map.product.type === "ndvi")
    .map(({ level }) => level.zoom ?? 0);
  const evidenceSortKey = Math.max(0, ...indexZooms) + 0.5;
  return sortBy(levels, [
    ({ level }) => (level.content === "evidence" ? evidenceSortKey : (level.zoom ?? -1)),
  ]);
}

/** A level that exceeds the limit is left out with the later levels of its map. */
function applySizeLimit(levels: PlannedLevel[]): PlannedLevel[] {
  const includedLevels: PlannedLevel[] = [];
  const truncatedMaps = new Set<OfflineMap>();
  let remainingByteCount = AUTOMATIC_FIELD_BYTE_COUNT;
  for (const { map, level } of levels) {
    if (level.byteCount > remainingByteCount) truncatedMaps.add(map);
    if (truncatedMaps.has(map)) continue;
    includedLevels.push({ map, level });
    remainingByteCount -= level.byteCount;
  }
  return includedLevels;
}

/** The levels of one field that belong on the device, saved or not, in download order. */
export function planDownloads(fieldMaps: OfflineMap[]): PlannedLevel[] {
  const levels = selectMapsToSave(fieldMaps).flatMap((map) =>
    (map.levels ?? []).map((level) => ({ map, level })),
  );
  const [requestedLevels, automaticLevels] = partition(levels, ({ map }) => map.request !== null);
  return sortLevels([...requestedLevels, ...applySizeLimit(sortLevels(automaticLevels))]);
}

export function isLevelSaved({ map, level }: PlannedLevel): boolean {
  return level.endByteCount <= map.savedByteCount;
}
