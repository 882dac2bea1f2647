import { decodeIndexSample } from "@cropmap/contracts/index-raster";
import { TILE_SIZE_PX } from "@cropmap/geo";
import { getTileRegion, type PixelRegion } from "@cropmap/photogrammetry/pyramid";
import type { IndexLevel } from "./index-tile.ts";

/** The cells of `region` in row-major order. */
export interface ValueGrid {
  region: PixelRegion;
  /** The sum of the index values in each cell. */
  valueSums: Float32Array;
  /** Lower where the boundary cuts a cell, and 0 without data. */
  valueCounts: Float32Array;
}

/** Adds each value of `level` to the cell of the coarser `region` that contains it. */
export function createValueGrid(level: IndexLevel, region: PixelRegion): ValueGrid {
  const valueSums = new Float32Array(region.width * region.height);
  const valueCounts = new Float32Array(region.width * region.height);
  for (const { tile, samples } of level.values()) {
    const { left, top } = getTileRegion(tile);
    const scale = 2 ** (region.z - tile.z);
    for (let y = 0; y < TILE_SIZE_PX; y++) {
      const row = Math.floor((top + y) * scale) - region.top;
      if (row < 0 || row >= region.height) continue;
      for (let x = 0; x < TILE_SIZE_PX; x++) {
        const column = Math.floor((left + x) * scale) - region.left;
        const value = decodeIndexSample(samples[y * TILE_SIZE_PX + x]);
        if (value === null || column < 0 || column >= region.width) continue;
        valueSums[row * region.width + column] += value;
        valueCounts[row * region.width + column]++;
      }
    }
  }
  return { region, valueSums, valueCounts };
}
