import { median } from "d3-array";
import {
  createTileGrid,
  type GroundPoint,
  listTileCenters,
  type TileGrid,
} from "../numeric/point-grid.ts";
import { clamp } from "../numeric/statistics.ts";
import type { GreennessMap } from "./greenness-map.ts";

const SOIL_TILE_SIZE_CM = 30;
const SAMPLES_PER_TILE_SIDE = 9;
/** In 8-bit levels. Greener cells are leaves under any usual white balance. */
const MAX_SOIL_GREENNESS = 12;
/** Below the median, because leaf edges raise the upper half of a tile's values. */
const SOIL_QUANTILE = 0.4;
/** One standard deviation below `SOIL_QUANTILE` in a normal distribution. */
const LOWER_QUANTILE = 0.105;
const MIN_SOIL_FRACTION = 0.5;

interface SoilSample {
  level: number;
  noise: number;
}

/** Null where leaves hide the soil. */
function sampleSoil(map: GreennessMap, grid: TileGrid, center: GroundPoint): SoilSample | null {
  const values = new Float32Array(SAMPLES_PER_TILE_SIDE ** 2);
  const toCell = (centerCm: number, sizeCm: number, step: number): number =>
    Math.floor((centerCm + ((step + 0.5) / SAMPLES_PER_TILE_SIDE - 0.5) * sizeCm) / map.cellSizeCm);
  let count = 0;
  for (let yStep = 0; yStep < SAMPLES_PER_TILE_SIDE; yStep++) {
    const rowStart = toCell(center.yCm, grid.tileHeightCm, yStep) * map.width;
    for (let xStep = 0; xStep < SAMPLES_PER_TILE_SIDE; xStep++) {
      const index = rowStart + toCell(center.xCm, grid.tileWidthCm, xStep);
      if (map.greenness[index] < MAX_SOIL_GREENNESS) values[count++] = map.greenness[index];
    }
  }
  if (count < MIN_SOIL_FRACTION * values.length) return null;
  const sorted = values.subarray(0, count).sort();
  const level = sorted[Math.floor(count * SOIL_QUANTILE)];
  return { level, noise: level - sorted[Math.floor(count * LOWER_QUANTILE)] };
}

/** Linear interpolation between tile centers; `position` is in tiles. */
function interpolateLevel(levels: number[], position: number): number {
  const clamped = clamp(position - 0.5, 0, levels.length - 1);
  const first = Math.floor(clamped);
  const second = Math.min(first + 1, levels.length - 1);
  return levels[first] + (levels[second] - levels[first]) * (clamped - first);
}

function subtractLevels(
  { width, height, greenness }: GreennessMap,
  grid: TileGrid,
  levels: number[],
): void {
  const columns = Array.from({ length: grid.columnCount }, (): number[] => []);
  levels.forEach((level, index) => columns[index % grid.columnCount].push(level));
  const tilesPerCell = grid.columnCount / width;
  for (let y = 0; y < height; y++) {
    const rowLevels = columns.map((column) =>
      interpolateLevel(column, ((y + 0.5) / height) * grid.rowCount),
    );
    for (let x = 0; x < width; x++) {
      greenness[y * width + x] -= interpolateLevel(rowLevels, (x + 0.5) * tilesPerCell);
    }
  }
}

/**
 * Subtracts the local greenness of the soil from `map.greenness` in place, which cancels white
 * balance, soil type and lens color shading. Returns the soil's remaining standard deviation.
 */
export function subtractSoilLevel(map: GreennessMap): number {
  const grid = createTileGrid(map, SOIL_TILE_SIZE_CM);
  const samples = listTileCenters(grid).map((center) => sampleSoil(map, grid, center));
  const typicalLevel = median(samples, (sample) => sample?.level) ?? 0;
  subtractLevels(
    map,
    grid,
    samples.map((sample) => sample?.level ?? typicalLevel),
  );
  return median(samples, (sample) => sample?.noise) ?? 0;
}
