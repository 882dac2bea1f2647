import type { LocalPoint } from "@cropmap/geo";
import { cross, range } from "d3-array";
import { clamp } from "es-toolkit/math";
import { calculateAreaM2, createBoxRegion, getBox, type Region } from "./region.ts";

const TARGET_CELL_COUNT = 600;
const MIN_CELL_SIZE_M = 10;
const MAX_CELL_SIZE_M = 100;

/** North-up squares from the south-west corner of the field. */
export interface PopulationGrid {
  westM: number;
  southM: number;
  cellSizeM: number;
}

export interface GridCell {
  key: string;
  square: Region;
}

export function createPopulationGrid(field: Region, rowSpacingCm: number): PopulationGrid {
  const { westM, southM } = getBox(field);
  const targetSizeM = clamp(
    Math.sqrt(calculateAreaM2(field) / TARGET_CELL_COUNT),
    MIN_CELL_SIZE_M,
    MAX_CELL_SIZE_M,
  );
  // With a whole number of rows, `plantCount` of most cells agrees with `weightedPlantCount`.
  const rowSpacingM = rowSpacingCm / 100;
  return { westM, southM, cellSizeM: Math.ceil(targetSizeM / rowSpacingM) * rowSpacingM };
}

function createCell(grid: PopulationGrid, column: number, row: number): GridCell {
  const westM = grid.westM + column * grid.cellSizeM;
  const southM = grid.southM + row * grid.cellSizeM;
  const square = createBoxRegion({
    westM,
    southM,
    eastM: westM + grid.cellSizeM,
    northM: southM + grid.cellSizeM,
  });
  return { key: `${column}_${row}`, square };
}

function getColumn(grid: PopulationGrid, eastM: number): number {
  return Math.floor((eastM - grid.westM) / grid.cellSizeM);
}

function getRow(grid: PopulationGrid, northM: number): number {
  return Math.floor((northM - grid.southM) / grid.cellSizeM);
}

export function getGridCell(grid: PopulationGrid, { eastM, northM }: LocalPoint): GridCell {
  return createCell(grid, getColumn(grid, eastM), getRow(grid, northM));
}

/** The cells that the bounding box of `region` touches. */
export function listGridCells(grid: PopulationGrid, region: Region): GridCell[] {
  const { westM, southM, eastM, northM } = getBox(region);
  const columns = range(getColumn(grid, westM), getColumn(grid, eastM) + 1);
  const rows = range(getRow(grid, southM), getRow(grid, northM) + 1);
  return cross(columns, rows, (column, row) => createCell(grid, column, row));
}
