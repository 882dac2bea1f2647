import {
  INDEX_NO_DATA_SAMPLE,
  INDEX_RASTER_VERSION,
  INDEX_TILE_BYTE_COUNT,
} from "@cropmap/contracts/index-raster";
import type { IndexSummary } from "@cropmap/contracts/index-summary";
import { RESULT_PATH } from "@cropmap/contracts/product-files";
import { createTileManifest, type TileEntry } from "@cropmap/contracts/tile-manifest";
import { calculateMetersPerPixel, getBoundsCenter } from "@cropmap/geo";
import {
  createPolygonMask,
  getTileKey,
  getTileRegion,
  MANIFEST_KEY,
} from "@cropmap/photogrammetry/pyramid";
import { type ArtifactStore, writeJson } from "@cropmap/photogrammetry/store";
import type { Polygon } from "geojson";
import type { IndexPlan } from "./index-plan.ts";
import {
  downsampleLevel,
  encodeIndexTile,
  getOrCreateSamples,
  type IndexLevel,
} from "./index-tile.ts";
import { findLowZones, getZoneRegion } from "./low-zones.ts";
import { calculateIndexStatistics } from "./statistics.ts";
import { createValueGrid } from "./value-grid.ts";

/** Copies the cells of `part` that have data, and whose centers are inside `boundary`. */
export function mergeIndexPart(
  level: IndexLevel,
  part: IndexLevel,
  boundary: Polygon | null,
): void {
  for (const { tile, samples } of part.values()) {
    const mask = boundary && createPolygonMask(boundary, getTileRegion(tile));
    let mergedSamples: Int16Array | undefined;
    for (let index = 0; index < samples.length; index++) {
      if (samples[index] === INDEX_NO_DATA_SAMPLE || mask?.[index] === 0) continue;
      mergedSamples ??= getOrCreateSamples(level, tile);
      mergedSamples[index] = samples[index];
    }
  }
}

async function writePyramid(
  baseLevel: IndexLevel,
  { minZoom, maxZoom }: IndexPlan,
  indexStore: ArtifactStore,
): Promise<void> {
  const entries: TileEntry[] = [];
  let level = baseLevel;
  for (let zoom = maxZoom; zoom >= minZoom; zoom--) {
    const tiles = [...level.values()];
    await Promise.all(
      tiles.map(({ tile, samples }) =>
        indexStore.write(getTileKey(tile), encodeIndexTile(samples)),
      ),
    );
    entries.push(...tiles.map(({ tile }) => ({ ...tile, byteCount: INDEX_TILE_BYTE_COUNT })));
    level = downsampleLevel(level);
  }
  await writeJson(indexStore, MANIFEST_KEY, createTileManifest(entries));
}

/** Stores the raster with its overviews, manifest and summary. Null if `level` has no data. */
export async function writeIndexProduct(
  level: IndexLevel,
  plan: IndexPlan,
  indexStore: ArtifactStore,
): Promise<IndexSummary | null> {
  const statistics = calculateIndexStatistics(level);
  if (!statistics) return null;
  await writePyramid(level, plan, indexStore);

  const summary: IndexSummary = {
    version: INDEX_RASTER_VERSION,
    ...plan,
    cellSizeM: calculateMetersPerPixel(getBoundsCenter(plan.bounds).lat, plan.maxZoom),
    statistics,
    ...findLowZones(createValueGrid(level, getZoneRegion(plan)), plan.vegetationIndex),
  };
  await writeJson(indexStore, RESULT_PATH, summary);
  return summary;
}
