import { INDEX_NO_DATA_SAMPLE, INDEX_SAMPLES_PER_UNIT } from "@cropmap/contracts/index-raster";
import {
  HISTOGRAM_BIN_COUNT,
  HISTOGRAM_BINS_PER_UNIT,
  type IndexStatistics,
} from "@cropmap/contracts/index-summary";
import {
  createLocalProjection,
  getBoundsCenter,
  getTileBounds,
  type TileCoordinate,
} from "@cropmap/geo";
import { TILE_PIXEL_COUNT } from "@cropmap/photogrammetry/pyramid";
import { bisectLeft, cumsum, sum } from "d3-array";
import type { IndexLevel } from "./index-tile.ts";

const SAMPLES_PER_BIN = INDEX_SAMPLES_PER_UNIT / HISTOGRAM_BINS_PER_UNIT;

/** The ellipsoidal area of one of the tile's cells. */
function calculateCellAreaM2(tile: TileCoordinate): number {
  const bounds = getTileBounds(tile);
  const [west, south, east, north] = bounds;
  const projection = createLocalProjection(getBoundsCenter(bounds));
  const southWest = projection.toLocal({ lat: south, lng: west });
  const northEast = projection.toLocal({ lat: north, lng: east });
  const areaM2 = (northEast.eastM - southWest.eastM) * (northEast.northM - southWest.northM);
  return areaM2 / TILE_PIXEL_COUNT;
}

/** The area of each possible sample, from that of -1 to that of 1. */
function measureSampleAreasM2(level: IndexLevel): Float64Array {
  const areasM2 = new Float64Array(2 * INDEX_SAMPLES_PER_UNIT + 1);
  for (const { tile, samples } of level.values()) {
    const cellAreaM2 = calculateCellAreaM2(tile);
    for (let index = 0; index < samples.length; index++) {
      if (samples[index] === INDEX_NO_DATA_SAMPLE) continue;
      areasM2[samples[index] + INDEX_SAMPLES_PER_UNIT] += cellAreaM2;
    }
  }
  return areasM2;
}

/** Area-weighted statistics. Null if `level` has no data. */
export function calculateIndexStatistics(level: IndexLevel): IndexStatistics | null {
  const areasM2 = measureSampleAreasM2(level);
  const areaM2 = sum(areasM2);
  if (areaM2 === 0) return null;

  const getValue = (index: number): number =>
    (index - INDEX_SAMPLES_PER_UNIT) / INDEX_SAMPLES_PER_UNIT;
  const cumulativeAreasM2 = cumsum(areasM2);
  const findQuantile = (fraction: number): number =>
    getValue(bisectLeft(cumulativeAreasM2, fraction * areaM2));
  const mean = sum(areasM2, (area, index) => area * getValue(index)) / areaM2;
  const variance = sum(areasM2, (area, index) => area * (getValue(index) - mean) ** 2) / areaM2;
  const histogramAreasM2 = new Array<number>(HISTOGRAM_BIN_COUNT).fill(0);
  areasM2.forEach((area, index) => {
    histogramAreasM2[Math.min(Math.floor(index / SAMPLES_PER_BIN), HISTOGRAM_BIN_COUNT - 1)] +=
      area;
  });
  return {
    areaM2,
    mean,
    median: findQuantile(0.5),
    standardDeviation: Math.sqrt(variance),
    percentileRange: { min: findQuantile(0.02), max: findQuantile(0.98) },
    histogramAreasM2,
  };
}
