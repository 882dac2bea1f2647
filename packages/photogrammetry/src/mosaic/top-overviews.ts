import { createTileManifest } from "@cropmap/contracts/tile-manifest";
import type { TileCoordinate } from "@cropmap/geo";
import { range, sort } from "d3-array";
import {
  createPyramidWriter,
  decodeTile,
  getParentTile,
  getTileKey,
  loadTileKernel,
  MANIFEST_KEY,
} from "../pyramid/index.ts";
import { type ArtifactStore, writeJson } from "../store/index.ts";
import { BLOCK_OVERVIEW_LEVEL_COUNT } from "./block-partition.ts";
import { blockTilesArtifact, readMosaicPlan } from "./mosaic-plan.ts";

function getQuadkey(tile: TileCoordinate): string {
  return tile.z === 0 ? "" : `${getQuadkey(getParentTile(tile))}${(tile.y % 2) * 2 + (tile.x % 2)}`;
}

/** Builds the zoom levels that span several blocks, and the manifest. Needs every block. */
export async function buildTopOverviews(
  store: ArtifactStore,
  orthomosaicStore: ArtifactStore,
): Promise<void> {
  const { blockCount, minZoom, maxZoom } = await readMosaicPlan(store);
  const entryLists = await Promise.all(
    range(blockCount).map((index) => blockTilesArtifact.read(store, index)),
  );
  const blockEntries = entryLists.flat();
  const baseTiles = blockEntries.filter(({ z }) => z === maxZoom - BLOCK_OVERVIEW_LEVEL_COUNT);

  const kernel = loadTileKernel();
  const rgba = kernel.tilePool.acquire();
  const writer = createPyramidWriter({ kernel, store: orthomosaicStore, baseTiles, minZoom });
  // In quadkey order, only one tile per zoom level is unfinished at a time.
  for (const tile of sort(baseTiles, getQuadkey)) {
    rgba.set(await decodeTile(await orthomosaicStore.read(getTileKey(tile))));
    await writer.addStoredTile(tile, rgba);
  }
  const entries = blockEntries.concat(await writer.close());
  await writeJson(orthomosaicStore, MANIFEST_KEY, createTileManifest(entries));
}
