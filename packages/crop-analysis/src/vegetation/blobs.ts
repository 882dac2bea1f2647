import { createTileGrid, getTileIndex, type GroundPoint } from "../numeric/point-grid.ts";
import { selectEvenly } from "../numeric/statistics.ts";
import { getCellCenter, type GreennessMap } from "./greenness-map.ts";

/** Blur spreads a leaf's color over the soil; cells below this fraction of the peak are soil. */
const LEAF_PEAK_FRACTION = 0.35;
const MAX_SAMPLE_COUNT = 128;

/** Connected vegetation, at its center of mass: a leaf, a plant or several touching plants. */
export interface Blob extends GroundPoint {
  /** Indices into the greenness map. */
  cells: number[];
  /** Greenness integrated over area (cm²). Unlike the area, it does not change with blur. */
  mass: number;
  peakGreenness: number;
  leafAreaCm2: number;
  /** Radius of gyration. */
  radiusCm: number;
}

export function createBlob(map: GreennessMap, cells: number[]): Blob {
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

function countCellsAbove({ greenness }: GreennessMap, cells: number[], threshold: number): number {
  let count = 0;
  for (const cell of cells) if (greenness[cell] >= threshold) count++;
  return count;
}

/** Cuts `cells` into blobs along a square grid. */
export function splitCells(map: GreennessMap, cells: number[], pieceSizeCm: number): Blob[] {
  const grid = createTileGrid(map, pieceSizeCm);
  const pieces = Map.groupBy(cells, (cell) => getTileIndex(grid, getCellCenter(map, cell)));
  return Array.from(pieces.values(), (pieceCells) => createBlob(map, pieceCells));
}

/** An even subsample, for statistics that do not need every cell of a large blob. */
export function sampleCells({ cells }: Blob): number[] {
  return selectEvenly(cells, MAX_SAMPLE_COUNT);
}

export function touchesBorder({ cells }: Blob, { width, height }: GreennessMap): boolean {
  return cells.some((cell) => {
    const column = cell % width;
    return cell < width || cell >= (height - 1) * width || column === 0 || column === width - 1;
  });
}
