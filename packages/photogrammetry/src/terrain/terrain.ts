import type { LocalPoint } from "@cropmap/geo";
import { clamp } from "es-toolkit/math";

/** Ground heights at the nodes of a square grid, at least 2 × 2. They are not survey data. */
export interface Terrain {
  /** Position of the south-west node. */
  westM: number;
  southM: number;
  cellSizeM: number;
  columnCount: number;
  rowCount: number;
  /** Row by row, from south to north. */
  heightsM: number[];
}

export function createFlatTerrain(heightM: number): Terrain {
  const heightsM = [heightM, heightM, heightM, heightM];
  return { westM: 0, southM: 0, cellSizeM: 1, columnCount: 2, rowCount: 2, heightsM };
}

/** Bilinear interpolation. Outside the grid the nearest edge's height continues. */
export function getTerrainHeightM(terrain: Terrain, { eastM, northM }: LocalPoint): number {
  const { columnCount, rowCount, cellSizeM, heightsM } = terrain;
  const x = clamp((eastM - terrain.westM) / cellSizeM, 0, columnCount - 1);
  const y = clamp((northM - terrain.southM) / cellSizeM, 0, rowCount - 1);
  const column = Math.min(Math.floor(x), columnCount - 2);
  const row = Math.min(Math.floor(y), rowCount - 2);
  const south = row * columnCount + column;
  const north = south + columnCount;
  const southHeightM = heightsM[south] + (heightsM[south + 1] - heightsM[south]) * (x - column);
  const northHeightM = heightsM[north] + (heightsM[north + 1] - heightsM[north]) * (x - column);
  return southHeightM + (northHeightM - southHeightM) * (y - row);
}
