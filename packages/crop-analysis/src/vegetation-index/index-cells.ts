import { encodeIndexSample, type VegetationIndex } from "@cropmap/contracts/index-raster";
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

function calculateSamples(
  vegetationIndex: VegetationIndex,
  sums: Float32Array,
  cellCount: number,
): Int16Array {
  const isNdvi = vegetationIndex === "ndvi";
  const samples = new Int16Array(cellCount);
  for (let cell = 0; cell < cellCount; cell++) {
    const offset = cell * BAND_SUM_STRIDE;
    const value = isNdvi
      ? calculateNdvi(sums[offset], sums[offset + 1])
      : calculateVari(sums[offset], sums[offset + 1], sums[offset + 2]);
    samples[cell] = encodeIndexSample(value);
  }
  return samples;
}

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
  const scale = 1 << (tile.z - maxZoom);
  const cellsPerSide = TILE_SIZE_PX / scale;
  const indexTile = { z: maxZoom, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale) };
  const firstIndex = ((tile.y % scale) * TILE_SIZE_PX + (tile.x % scale)) * cellsPerSide;
  const samples = getOrCreateSamples(level, indexTile);
  const cells = calculateSamples(vegetationIndex, sumBands(scale), cellsPerSide * cellsPerSide);
  for (let row = 0; row < cellsPerSide; row++) {
    const rowSamples = cells.subarray(row * cellsPerSide, (row + 1) * cellsPerSide);
    samples.set(rowSamples, firstIndex + row * TILE_SIZE_PX);
  }
}
