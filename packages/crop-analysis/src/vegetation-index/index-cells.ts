import { encodeIndexSample } from "@cropmap/contracts/index-raster";
import { TILE_SIZE_PX } from "@cropmap/geo";
import { BAND_SUM_STRIDE, type RenderedTile } from "@cropmap/photogrammetry/mosaic";
import {
  areRegionsOverlapping,
  getBoundsRegion,
  getTileRegion,
} from "@cropmap/photogrammetry/pyramid";
import { calculateNdvi, calculateVari } from "./formulas.ts";
import type { IndexPlan } from "./index-plan.ts";
import { getOrCreateSamples, type IndexLevel } from "./index-tile.ts";

/**
 * Writes the cells under one mosaic tile into `level`. A cell holds the index of its mean band
 * values, which is what a camera with pixels of that size would measure.
 */
export function writeIndexCells(
  level: IndexLevel,
  { vegetationIndex, bounds, maxZoom }: IndexPlan,
  { tile, sumBands }: RenderedTile,
): void {
  if (!areRegionsOverlapping(getTileRegion(tile), getBoundsRegion(bounds, tile.z))) return;
  const scale = 2 ** (tile.z - maxZoom);
  const cellsPerSide = TILE_SIZE_PX / scale;
  const indexTile = { z: maxZoom, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale) };
  const firstIndex = ((tile.y % scale) * TILE_SIZE_PX + (tile.x % scale)) * cellsPerSide;
  const samples = getOrCreateSamples(level, indexTile);
  const sums = sumBands(scale);

  for (let row = 0; row < cellsPerSide; row++) {
    for (let column = 0; column < cellsPerSide; column++) {
      const cell = (row * cellsPerSide + column) * BAND_SUM_STRIDE;
      const value =
        vegetationIndex === "ndvi"
          ? calculateNdvi(sums[cell], sums[cell + 1])
          : calculateVari(sums[cell], sums[cell + 1], sums[cell + 2]);
      samples[firstIndex + row * TILE_SIZE_PX + column] = encodeIndexSample(value);
    }
  }
}
