import {
  type ProductFile,
  type ProductManifest,
  type TileSet,
} from "@cropmap/contracts/product-files";
import { formatTilePath, listTileEntries } from "@cropmap/contracts/tile-manifest";
import { sum, sumBy, uniq } from "es-toolkit";
import type { DownloadLevel } from "../../database/schema/offline-maps.ts";

type LevelSize = Omit<DownloadLevel, "endByteCount">;

function listTileLevels({ tileSets }: ProductManifest): LevelSize[] {
  const runs = tileSets.flatMap(({ tiles }) => tiles.runs);
  const zooms = uniq(runs.map(({ z }) => z)).sort((a, b) => a - b);
  return zooms.map((zoom) => ({
    content: "tiles",
    zoom,
    byteCount: sumBy(runs, ({ z, byteCounts }) => (z === zoom ? sum(byteCounts) : 0)),
  }));
}

/**
 * In download order: the result, tiles by rising zoom, evidence. A level holds every color ramp
 * and scale, so that both can be changed offline.
 */
export function listDownloadLevels(manifest: ProductManifest): DownloadLevel[] {
  const evidenceByteCount = sumBy(manifest.evidence, ({ byteCount }) => byteCount);
  const levels: LevelSize[] = [
    { content: "result", zoom: null, byteCount: manifest.result?.byteCount ?? 0 },
    ...listTileLevels(manifest),
    { content: "evidence", zoom: null, byteCount: evidenceByteCount },
  ];
  let endByteCount = 0;
  return levels
    .filter(({ byteCount }) => byteCount > 0)
    .map((level) => {
      endByteCount += level.byteCount;
      return { ...level, endByteCount };
    });
}

export function listTileFiles({ directory, tiles }: TileSet, zoom: number | null): ProductFile[] {
  const runs = tiles.runs.filter(({ z }) => z === zoom);
  return listTileEntries({ ...tiles, runs }).map((tile) => ({
    path: `${directory}/${formatTilePath(tile)}`,
    byteCount: tile.byteCount,
  }));
}

export function listLevelFiles(manifest: ProductManifest, level: DownloadLevel): ProductFile[] {
  switch (level.content) {
    case "result":
      return manifest.result ? [manifest.result] : [];
    case "tiles":
      return manifest.tileSets.flatMap((tileSet) => listTileFiles(tileSet, level.zoom));
    case "evidence":
      return manifest.evidence;
  }
}
