import { INDEX_NO_DATA_SAMPLE } from "@cropmap/contracts/index-raster";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { TILE_SIZE_PX, type TileCoordinate } from "@cropmap/geo";
import {
  getParentTile,
  getQuadrantPixelIndex,
  TILE_PIXEL_COUNT,
} from "@cropmap/photogrammetry/pyramid";

interface IndexTile {
  tile: TileCoordinate;
  samples: Int16Array;
}

/** The tiles of one zoom level, by their path. */
export type IndexLevel = Map<string, IndexTile>;

/** Adds a tile without data if `level` lacks `tile`. */
export function getOrCreateSamples(level: IndexLevel, tile: TileCoordinate): Int16Array {
  const path = formatTilePath(tile);
  const samples =
    level.get(path)?.samples ?? new Int16Array(TILE_PIXEL_COUNT).fill(INDEX_NO_DATA_SAMPLE);
  level.set(path, { tile, samples });
  return samples;
}

export function encodeIndexTile(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function decodeIndexTile(bytes: Uint8Array): Int16Array {
  // The copy aligns the samples to their size.
  return new Int16Array(new Uint8Array(bytes).buffer);
}

/** The mean of the samples with data in the 2 x 2 square whose first sample is `firstIndex`. */
function averageSquare(samples: Int16Array, firstIndex: number): number {
  let sum = 0;
  let count = 0;
  for (let corner = 0; corner < 4; corner++) {
    const sample = samples[firstIndex + (corner >> 1) * TILE_SIZE_PX + (corner & 1)];
    if (sample === INDEX_NO_DATA_SAMPLE) continue;
    sum += sample;
    count++;
  }
  return count === 0 ? INDEX_NO_DATA_SAMPLE : Math.floor(sum / count + 0.5);
}

export function downsampleLevel(level: IndexLevel): IndexLevel {
  const parentLevel: IndexLevel = new Map();
  for (const { tile, samples } of level.values()) {
    const parentSamples = getOrCreateSamples(parentLevel, getParentTile(tile));
    const quadrantIndex = getQuadrantPixelIndex(tile);
    for (let row = 0; row < TILE_SIZE_PX / 2; row++) {
      for (let column = 0; column < TILE_SIZE_PX / 2; column++) {
        const offset = row * TILE_SIZE_PX + column;
        parentSamples[quadrantIndex + offset] = averageSquare(samples, 2 * offset);
      }
    }
  }
  return parentLevel;
}
