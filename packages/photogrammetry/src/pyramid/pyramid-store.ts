import {
  formatTilePath,
  listTileEntries,
  type TileManifest,
  tileManifestSchema,
} from "@cropmap/contracts/tile-manifest";
import type { TileCoordinate } from "@cropmap/geo";
import { type ArtifactStore, readJson } from "../store/index.ts";

export const MANIFEST_KEY = "manifest.json";

/** Resolves to null where the pyramid has no tile. */
export type TileReader = (tile: TileCoordinate) => Promise<Uint8Array | null>;

export function getTileKey(tile: TileCoordinate): string {
  return `tiles/${formatTilePath(tile)}`;
}

export async function readTileManifest(store: ArtifactStore): Promise<TileManifest> {
  return tileManifestSchema.parse(await readJson(store, MANIFEST_KEY));
}

/** Reads the stored bytes of the tiles in the store's manifest. */
export async function openPyramid(store: ArtifactStore): Promise<TileReader> {
  const keys = new Set(listTileEntries(await readTileManifest(store)).map(getTileKey));
  return async (tile) => (keys.has(getTileKey(tile)) ? store.read(getTileKey(tile)) : null);
}

export function mapTileReader(
  readTile: TileReader,
  transformTile: (bytes: Uint8Array) => Uint8Array | Promise<Uint8Array>,
): TileReader {
  return async (tile) => {
    const bytes = await readTile(tile);
    return bytes && transformTile(bytes);
  };
}
