import { clamp } from "es-toolkit/math";

/** Ground position from the top left corner of an image, along its axes. */
export interface GroundPoint {
  xCm: number;
  yCm: number;
}

export interface GroundSize {
  widthCm: number;
  heightCm: number;
}

/** Equal tiles that cover an image exactly, indexed in row-major order. */
export interface TileGrid {
  columnCount: number;
  rowCount: number;
  tileWidthCm: number;
  tileHeightCm: number;
}

export function calculateDistanceCm(first: GroundPoint, second: GroundPoint): number {
  return Math.sqrt((first.xCm - second.xCm) ** 2 + (first.yCm - second.yCm) ** 2);
}

export function createTileGrid({ widthCm, heightCm }: GroundSize, targetSizeCm: number): TileGrid {
  const columnCount = Math.max(1, Math.round(widthCm / targetSizeCm));
  const rowCount = Math.max(1, Math.round(heightCm / targetSizeCm));
  return {
    columnCount,
    rowCount,
    tileWidthCm: widthCm / columnCount,
    tileHeightCm: heightCm / rowCount,
  };
}

function getTileColumn(grid: TileGrid, xCm: number): number {
  return clamp(Math.floor(xCm / grid.tileWidthCm), 0, grid.columnCount - 1);
}

function getTileRow(grid: TileGrid, yCm: number): number {
  return clamp(Math.floor(yCm / grid.tileHeightCm), 0, grid.rowCount - 1);
}

export function getTileIndex(grid: TileGrid, { xCm, yCm }: GroundPoint): number {
  return getTileRow(grid, yCm) * grid.columnCount + getTileColumn(grid, xCm);
}

export function listTileCenters(grid: TileGrid): GroundPoint[] {
  return Array.from({ length: grid.columnCount * grid.rowCount }, (_, index) => ({
    xCm: ((index % grid.columnCount) + 0.5) * grid.tileWidthCm,
    yCm: (Math.floor(index / grid.columnCount) + 0.5) * grid.tileHeightCm,
  }));
}

export function listTileCorners(grid: TileGrid, tileIndex: number): GroundPoint[] {
  const column = tileIndex % grid.columnCount;
  const row = Math.floor(tileIndex / grid.columnCount);
  const getCorner = (x: number, y: number): GroundPoint => ({
    xCm: (column + x) * grid.tileWidthCm,
    yCm: (row + y) * grid.tileHeightCm,
  });
  return [getCorner(0, 0), getCorner(1, 0), getCorner(1, 1), getCorner(0, 1)];
}

export type FindNearby<Point> = (center: GroundPoint, radiusCm: number) => Point[];

/** Radius search over `points`, bucketed by the tiles of `grid`. */
export function indexPoints<Point extends GroundPoint>(
  grid: TileGrid,
  points: Point[],
): FindNearby<Point> {
  const buckets = listTileCenters(grid).map((): Point[] => []);
  for (const point of points) buckets[getTileIndex(grid, point)].push(point);

  return ({ xCm, yCm }, radiusCm) => {
    const nearbyPoints: Point[] = [];
    const lastRow = getTileRow(grid, yCm + radiusCm);
    const lastColumn = getTileColumn(grid, xCm + radiusCm);
    for (let row = getTileRow(grid, yCm - radiusCm); row <= lastRow; row++) {
      for (let column = getTileColumn(grid, xCm - radiusCm); column <= lastColumn; column++) {
        for (const point of buckets[row * grid.columnCount + column]) {
          if ((point.xCm - xCm) ** 2 + (point.yCm - yCm) ** 2 <= radiusCm ** 2)
            nearbyPoints.push(point);
        }
      }
    }
    return nearbyPoints;
  };
}
