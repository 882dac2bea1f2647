import { rollups } from "d3-array";
import { getTileIndex } from "../numeric/point-grid.ts";
import { getCellOffsetCm, type RowScene } from "../rows/row-scene.ts";
import { type Blob, createBlob, splitCells } from "../vegetation/blobs.ts";
import { getCellCenter } from "../vegetation/greenness-map.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";

const PIECE_SIZE_CM = 40;
/** A smaller piece beyond `canopyHalfWidthCm` is the tip of a long crop leaf. */
const MIN_PIECE_AREA_CM2 = 25;
/** Where this much of the ground between the rows is green, the weeds cover the rows too. */
const MIN_SOLID_COVER = 0.6;

export interface ClassifiedBlobs {
  cropBlobs: Blob[];
  weedBlobs: Blob[];
}

export function splitIntoWeeds(vegetation: Vegetation, cells: Iterable<number>): Blob[] {
  return splitCells(vegetation, cells, PIECE_SIZE_CM).filter(
    ({ leafAreaCm2 }) => leafAreaCm2 >= MIN_PIECE_AREA_CM2,
  );
}

function partitionCells(
  cells: Iterable<number>,
  predicate: (cell: number) => boolean,
): [matches: number[], others: number[]] {
  const matches: number[] = [];
  const others: number[] = [];
  for (const cell of cells) (predicate(cell) ? matches : others).push(cell);
  return [matches, others];
}

function getCellTileIndex({ vegetation, rows }: RowScene, cell: number): number {
  return getTileIndex(rows.grid, getCellCenter(vegetation, cell));
}

function findSolidTiles(offRowCells: number[], scene: RowScene): Set<number> {
  const { grid, spacingCm } = scene.rows;
  const offRowAreaCm2 =
    grid.tileWidthCm * grid.tileHeightCm * (1 - (2 * scene.canopyHalfWidthCm) / spacingCm);
  const minCellCount = (MIN_SOLID_COVER * offRowAreaCm2) / scene.vegetation.cellSizeCm ** 2;
  const cellCounts = rollups(
    offRowCells,
    (cells) => cells.length,
    (cell) => getCellTileIndex(scene, cell),
  );
  return new Set(cellCounts.filter(([, count]) => count >= minCellCount).map(([index]) => index));
}

/** Separates the weeds that have grown into a row: whatever lies beyond `canopyHalfWidthCm`. */
export function splitCompoundBlob(blob: Blob, scene: RowScene): ClassifiedBlobs {
  const isOffRow = (cell: number): boolean =>
    Math.abs(getCellOffsetCm(scene, cell)) > scene.canopyHalfWidthCm;
  if (!blob.cells.some(isOffRow)) return { cropBlobs: [blob], weedBlobs: [] };

  const [offRowCells, rowCells] = partitionCells(blob.cells, isOffRow);
  const solidTiles = findSolidTiles(offRowCells, scene);
  const [coveredCells, cropCells] = partitionCells(rowCells, (cell) =>
    solidTiles.has(getCellTileIndex(scene, cell)),
  );
  return {
    cropBlobs:
      cropCells.length > 0 ? [createBlob(scene.vegetation, new Int32Array(cropCells))] : [],
    weedBlobs: splitIntoWeeds(scene.vegetation, offRowCells.concat(coveredCells)),
  };
}
