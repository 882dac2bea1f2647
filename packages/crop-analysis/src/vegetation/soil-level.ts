import { median, range } from "d3-array";
import { clamp } from "es-toolkit/math";
import {
  createTileGrid,
  type GroundPoint,
  listTileCenters,
  type TileGrid,
} from "../numeric/point-grid.ts";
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

interface Interpolation {
  first: number;
  second: number;
  fraction: number;
}

/** The two tile centers around a cell, along one axis. */
function locateBetweenTiles(cell: number, cellCount: number, tileCount: number): Interpolation {
  const position = clamp(((cell + 0.5) / cellCount) * tileCount - 0.5, 0, tileCount - 1);
  const first = Math.floor(position);
  return { first, second: Math.ceil(position), fraction: position - first };
}

function subtractBlend(
  values: Float32Array,
  first: Float32Array,
  second: Float32Array,
  fraction: number,
): void {
  for (let x = 0; x < values.length; x++) values[x] -= first[x] + (second[x] - first[x]) * fraction;
}

/** Bilinear interpolation of `levels`, which has one value for each tile. */
function subtractLevels(
  { width, height, greenness }: GreennessMap,
  grid: TileGrid,
  levels: number[],
): void {
  const { columnCount, rowCount } = grid;
  const levelRows = range(rowCount).map((row) =>
    new Float32Array(width).map((_, x) => {
      const { first, second, fraction } = locateBetweenTiles(x, width, columnCount);
      return (
        (1 - fraction) * levels[row * columnCount + first] +
        fraction * levels[row * columnCount + second]
      );
    }),
  );
  for (let y = 0; y < height; y++) {
    const { first, second, fraction } = locateBetweenTiles(y, height, rowCount);
    subtractBlend(
      greenness.subarray(y * width, (y + 1) * width),
      levelRows[first],
      levelRows[second],
      fraction,
    );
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
