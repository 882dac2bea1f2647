import type { TileCoordinate } from "@cropmap/geo";
import { LRUCache } from "lru-cache";
import sharp from "sharp";

export const ELEVATION_TILE_SIZE_PX = 256;

export interface ElevationSource {
  /** Meters above sea level of a Web Mercator tile, in row-major order. */
  fetchTile: (tile: TileCoordinate) => Promise<Float32Array>;
}

const MAX_CACHED_TILE_COUNT = 128;
const REQUEST_TIMEOUT_MILLIS = 15_000;
const TERRARIUM_OFFSET_M = 32_768;

async function downloadTile(url: string): Promise<Float32Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MILLIS) });
  if (!response.ok) throw new Error(`Elevation tile request failed with status ${response.status}`);
  const { data, info } = await sharp(await response.bytes(), { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  if (info.width !== ELEVATION_TILE_SIZE_PX || info.height !== ELEVATION_TILE_SIZE_PX) {
    throw new Error(
      `Elevation tile is ${info.width}×${info.height} px; expected ${ELEVATION_TILE_SIZE_PX}`,
    );
  }
  return new Float32Array(ELEVATION_TILE_SIZE_PX ** 2).map((_, pixelIndex) => {
    const offset = pixelIndex * info.channels;
    return data[offset] * 256 + data[offset + 1] + data[offset + 2] / 256 - TERRARIUM_OFFSET_M;
  });
}

/** `tileUrlTemplate` has `{z}`, `{x}` and `{y}` placeholders. */
export function createTerrariumSource(options: { tileUrlTemplate: string }): ElevationSource {
  const cache = new LRUCache<string, Float32Array>({
    max: MAX_CACHED_TILE_COUNT,
    fetchMethod: downloadTile,
  });
  return {
    fetchTile: ({ z, x, y }) =>
      cache.forceFetch(
        options.tileUrlTemplate
          .replace("{z}", `${z}`)
          .replace("{x}", `${x}`)
          .replace("{y}", `${y}`),
      ),
  };
}
