import type { LocalPoint } from "@cropmap/geo";
import { range } from "d3-array";
import { clamp } from "es-toolkit/math";
import type { Terrain } from "./terrain.ts";

/** The indices of the nodes around `positions`, with one to spare on each side; at least two. */
function listNodeIndices(positions: number[], nodeCount: number): number[] {
  const first = clamp(Math.floor(Math.min(...positions)) - 1, 0, nodeCount - 2);
  const last = clamp(Math.ceil(Math.max(...positions)) + 1, first + 1, nodeCount - 1);
  return range(first, last + 1);
}

/** A smaller grid that gives the same heights within the bounding box of `points`. */
export function clipTerrain(terrain: Terrain, points: LocalPoint[]): Terrain {
  const { westM, southM, cellSizeM, columnCount, rowCount, heightsM } = terrain;
  const columns = listNodeIndices(
    points.map(({ eastM }) => (eastM - westM) / cellSizeM),
    columnCount,
  );
  const rows = listNodeIndices(
    points.map(({ northM }) => (northM - southM) / cellSizeM),
    rowCount,
  );
  return {
    westM: westM + columns[0] * cellSizeM,
    southM: southM + rows[0] * cellSizeM,
    cellSizeM,
    columnCount: columns.length,
    rowCount: rows.length,
    heightsM: rows.flatMap((row) => columns.map((column) => heightsM[row * columnCount + column])),
  };
}
