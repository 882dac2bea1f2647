import { createTileGrid, getTileIndex, type GroundPoint } from "../numeric/point-grid.ts";
import { getCellCenter, type GreennessMap } from "./greenness-map.ts";

/** Blur spreads a leaf's color over the soil; cells below this fraction of the peak are soil. */
const LEAF_PEAK_FRACTION = 0.35;
const MAX_PLANT_RADIUS_CM = 25;
const DEFAULT_SAMPLE_COUNT = 48;

/** Connected vegetation, at its center of mass: a leaf, a plant or several touching plants. */
export interface Blob extends GroundPoint {
  /** Indices into the greenness map. */
  cells: Int32Array;
  /** Greenness integrated over area (cm²). Unlike the area, it does not change with blur. */
  mass: number;
  peakGreenness: number;
  leafAreaCm2: number;
  /** Radius of gyration. */
  radiusCm: number;
}

export function createBlob(map: GreennessMap, cells: Int32Array): Blob {
  let total = 0;
  let xMoment = 0;
  let yMoment = 0;
  let inertia = 0;
  let peakGreenness = 0;
  for (const cell of cells) {
    const greenness = map.greenness[cell];
    const center = getCellCenter(map, cell);
    total += greenness;
    xMoment += greenness * center.xCm;
    yMoment += greenness * center.yCm;
    inertia += greenness * (center.xCm * center.xCm + center.yCm * center.yCm);
    peakGreenness = Math.max(peakGreenness, greenness);
  }
  const xCm = xMoment / total;
  const yCm = yMoment / total;
  const cellAreaCm2 = map.cellSizeCm ** 2;
  return {
    xCm,
    yCm,
    cells,
    mass: total * cellAreaCm2,
    peakGreenness,
    leafAreaCm2: countCellsAbove(map, cells, LEAF_PEAK_FRACTION * peakGreenness) * cellAreaCm2,
    radiusCm: Math.sqrt(inertia / total - xCm ** 2 - yCm ** 2 + cellAreaCm2 / 6),
  };
}

function countCellsAbove(
  { greenness }: GreennessMap,
  cells: Int32Array,
  threshold: number,
): number {
  let count = 0;
  for (const cell of cells) if (greenness[cell] >= threshold) count++;
  return count;
}

/** A compound blob is several plants, and can hold both crop and weeds. */
export function isCompound({ radiusCm }: Blob): boolean {
  return radiusCm > MAX_PLANT_RADIUS_CM;
}

/** Cuts `cells` into blobs along a square grid. */
export function splitCells(
  map: GreennessMap,
  cells: Iterable<number>,
  pieceSizeCm: number,
): Blob[] {
  const grid = createTileGrid(map, pieceSizeCm);
  const pieces = Map.groupBy(cells, (cell) => getTileIndex(grid, getCellCenter(map, cell)));
  return Array.from(pieces.values(), (pieceCells) => createBlob(map, new Int32Array(pieceCells)));
}

/** An even subsample, for statistics that do not need every cell of a large blob. */
export function sampleCells({ cells }: Blob, maxCount = DEFAULT_SAMPLE_COUNT): number[] {
  const step = Math.max(1, cells.length / maxCount);
  const samples: number[] = [];
  for (let position = step / 2; position < cells.length; position += step)
    samples.push(cells[Math.floor(position)]);
  return samples;
}

export function isOnBorder({ cells }: Blob, { width, height }: GreennessMap): boolean {
  return cells.some((cell) => {
    const column = cell % width;
    return cell < width || cell >= (height - 1) * width || column === 0 || column === width - 1;
  });
}
