import type { VegetationIndex } from "@cropmap/contracts/index-raster";
import type { IndexSummary, LowIndexZone } from "@cropmap/contracts/index-summary";
import {
  calculateAreaHa,
  calculateMetersPerPixel,
  getBoundsCenter,
  getPolygonBounds,
  type LatLng,
  SQUARE_METERS_PER_HECTARE,
  unprojectWorldPixel,
} from "@cropmap/geo";
import { SIGMA_PER_MEDIAN_DEVIATION } from "@cropmap/photogrammetry/numeric";
import {
  createPolygonMask,
  findFittingZoom,
  getBoundsRegion,
  type PixelRegion,
  traceContours,
} from "@cropmap/photogrammetry/pyramid";
import { blur2, least, median, sum } from "d3-array";
import type { Polygon } from "geojson";
import type { IndexPlan } from "./index-plan.ts";
import type { ValueGrid } from "./value-grid.ts";

/** Cells of at least this size span the gap between crop rows. */
const MIN_CELL_SIZE_M = 1;
const MAX_GRID_SIZE_PX = 1024;
const BLUR_RADIUS_PX = 1;
/** `blur2` repeats the edge cells in each of its three passes, so these must have no data. */
const PADDING_PX = 3 * BLUR_RADIUS_PX;
/** A zone lies this many robust standard deviations below the field's median… */
const THRESHOLD_DEVIATION_COUNT = 1.5;
/** …and at least this far, so that a uniform field has none. */
const MIN_DEFICITS: Record<VegetationIndex, number> = { ndvi: 0.05, vari: 0.03 };
const MIN_ZONE_AREA_M2 = 50;
const MAX_ZONE_COUNT = 100;

/** The grid on which zones are traced. */
export function getZoneRegion({ bounds, minZoom, maxZoom }: IndexPlan): PixelRegion {
  const worldPixelM = calculateMetersPerPixel(getBoundsCenter(bounds).lat, 0);
  const finestZoom = Math.min(Math.floor(Math.log2(worldPixelM / MIN_CELL_SIZE_M)), maxZoom);
  const zoom = Math.max(findFittingZoom(bounds, MAX_GRID_SIZE_PX, finestZoom), minZoom);
  const { left, top, width, height } = getBoundsRegion(bounds, zoom);
  return {
    z: zoom,
    left: left - PADDING_PX,
    top: top - PADDING_PX,
    width: width + 2 * PADDING_PX,
    height: height + 2 * PADDING_PX,
  };
}

/**
 * Normalized convolution; NaN without data. Cells are weighted by `valueCounts`, because one that
 * the boundary cuts may hold only the soil beside the outer row.
 */
function smoothValues({ region: { width }, valueSums, valueCounts }: ValueGrid): Float32Array {
  const sums = valueSums.slice();
  const weights = valueCounts.slice();
  blur2({ data: sums, width }, BLUR_RADIUS_PX);
  blur2({ data: weights, width }, BLUR_RADIUS_PX);
  return valueCounts.map((count, index) => (count === 0 ? NaN : sums[index] / weights[index]));
}

function calculateThreshold(values: Float32Array, vegetationIndex: VegetationIndex): number {
  const typicalValue = median(values)!;
  const deviation =
    SIGMA_PER_MEDIAN_DEVIATION * median(values.map((value) => Math.abs(value - typicalValue)))!;
  return (
    typicalValue - Math.max(THRESHOLD_DEVIATION_COUNT * deviation, MIN_DEFICITS[vegetationIndex])
  );
}

/** The indices, in `region`, of the cells whose centers are inside `polygon`. */
function listCellIndices(polygon: Polygon, region: PixelRegion): number[] {
  const window = getBoundsRegion(getPolygonBounds(polygon), region.z);
  const indices: number[] = [];
  createPolygonMask(polygon, window).forEach((isInside, index) => {
    const row = window.top - region.top + Math.floor(index / window.width);
    if (isInside)
      indices.push(row * region.width + window.left - region.left + (index % window.width));
  });
  return indices;
}

function getGridPosition({ z, left, top }: PixelRegion, x: number, y: number): LatLng {
  return unprojectWorldPixel({ x: left + x, y: top + y }, z);
}

/** `position` is the minimum of `smoothed` inside `polygon`. */
function measureZone(
  polygon: Polygon,
  { region, valueSums, valueCounts }: ValueGrid,
  smoothed: Float32Array,
): Pick<LowIndexZone, "position" | "meanValue"> {
  const indices = listCellIndices(polygon, region);
  const lowestIndex = least(indices, (index) => smoothed[index])!;
  const column = lowestIndex % region.width;
  const row = Math.floor(lowestIndex / region.width);
  return {
    position: getGridPosition(region, column + 0.5, row + 0.5),
    meanValue:
      sum(indices, (index) => valueSums[index]) / sum(indices, (index) => valueCounts[index]),
  };
}

/** Outlines the areas where the smoothed index is clearly below the rest of the field. */
export function findLowZones(
  grid: ValueGrid,
  vegetationIndex: VegetationIndex,
): Pick<IndexSummary, "lowZoneThreshold" | "lowZones"> {
  const smoothed = smoothValues(grid);
  const lowZoneThreshold = calculateThreshold(smoothed, vegetationIndex);
  // Beside NaN, an outline would run through the centers of the zone's outer cells and omit them.
  const deficits = smoothed.map((value) =>
    Number.isNaN(value) ? -MIN_DEFICITS[vegetationIndex] : lowZoneThreshold - value,
  );
  const contourGrid = {
    values: deficits,
    columnCount: grid.region.width,
    rowCount: grid.region.height,
    toLatLng: (x: number, y: number) => getGridPosition(grid.region, x, y),
  };
  const lowZones = traceContours(contourGrid, 0)
    .map((polygon) => ({ polygon, areaM2: calculateAreaHa(polygon) * SQUARE_METERS_PER_HECTARE }))
    .filter(({ areaM2 }) => areaM2 >= MIN_ZONE_AREA_M2)
    .sort((a, b) => b.areaM2 - a.areaM2)
    .slice(0, MAX_ZONE_COUNT)
    .map((zone) => ({ ...zone, ...measureZone(zone.polygon, grid, smoothed) }));
  return { lowZoneThreshold, lowZones };
}
