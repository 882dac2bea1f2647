import type { ElevationGrid } from "@cropmap/contracts/elevation";
import type { Bounds, LatLng } from "@cropmap/geo";

export interface ElevationRange {
  minM: number;
  maxM: number;
}

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

/** Fractional node indices, clamped to the grid. */
function locateInGrid(grid: ElevationGrid, { lat, lng }: LatLng): { column: number; row: number } {
  const [west, south, east, north] = grid.bounds;
  return {
    column: clampFraction((lng - west) / (east - west)) * (grid.columnCount - 1),
    row: clampFraction((north - lat) / (north - south)) * (grid.rowCount - 1),
  };
}

/** Bilinear interpolation. A position outside the grid takes the elevation of the nearest edge. */
export function sampleElevationM(grid: ElevationGrid, position: LatLng): number {
  const { column, row } = locateInGrid(grid, position);
  const westColumn = Math.min(Math.floor(column), grid.columnCount - 2);
  const northRow = Math.min(Math.floor(row), grid.rowCount - 2);

  function sampleRow(rowIndex: number): number {
    const index = rowIndex * grid.columnCount + westColumn;
    const westM = grid.elevationsM[index];
    return westM + (grid.elevationsM[index + 1] - westM) * (column - westColumn);
  }

  const northM = sampleRow(northRow);
  return northM + (sampleRow(northRow + 1) - northM) * (row - northRow);
}

/** The extremes of all grid cells that intersect `bounds`. */
export function findElevationRange(
  grid: ElevationGrid,
  [west, south, east, north]: Bounds,
): ElevationRange {
  const { elevationsM, columnCount } = grid;
  const first = locateInGrid(grid, { lat: north, lng: west });
  const last = locateInGrid(grid, { lat: south, lng: east });
  let minM = Infinity;
  let maxM = -Infinity;
  for (let row = Math.floor(first.row); row <= Math.ceil(last.row); row++) {
    const lastIndex = row * columnCount + Math.ceil(last.column);
    for (let index = row * columnCount + Math.floor(first.column); index <= lastIndex; index++) {
      const elevationM = elevationsM[index];
      if (elevationM < minM) minM = elevationM;
      if (elevationM > maxM) maxM = elevationM;
    }
  }
  return { minM, maxM };
}
