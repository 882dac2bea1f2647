import { type LatLng, roundLatLng, toPosition } from "@cropmap/geo";
import { contours } from "d3-contour";
import type { Polygon } from "geojson";

export interface ContourGrid {
  /** Row-major. NaN counts as below any threshold. */
  values: ArrayLike<number>;
  columnCount: number;
  rowCount: number;
  /** The center of the first cell is at `x` = `y` = 0.5. */
  toLatLng: (x: number, y: number) => LatLng;
}

/** Outlines the areas where the grid is at least `threshold`, by marching squares. */
export function traceContours(grid: ContourGrid, threshold: number): Polygon[] {
  const { coordinates } = contours()
    .size([grid.columnCount, grid.rowCount])
    .contour(Array.from(grid.values), threshold);
  const convertPoint = ([x, y]: number[]): number[] => toPosition(roundLatLng(grid.toLatLng(x, y)));
  return coordinates.map((rings) => ({
    type: "Polygon",
    coordinates: rings.map((ring) => ring.map(convertPoint)),
  }));
}
