import { getCellCenter } from "../vegetation/greenness-map.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";
import { getRowOffsetCm, type RowField } from "./row-field.ts";

const CANOPY_HALF_WIDTH_SIGMAS = 2.5;
const MIN_CANOPY_SIGMA_CM = 2;
const MAX_CANOPY_HALF_WIDTH_SPACINGS = 0.47;

/** An image with its rows found. */
export interface RowScene {
  vegetation: Vegetation;
  rows: RowField;
  /** Standard deviation of the crop's leaves about the row. */
  canopySigmaCm: number;
  /** No crop leaf lies farther from its row. */
  canopyHalfWidthCm: number;
}

export function createRowScene(
  vegetation: Vegetation,
  rows: RowField,
  canopyRatio: number,
): RowScene {
  const canopySigmaCm = Math.max(MIN_CANOPY_SIGMA_CM, canopyRatio * rows.spacingCm);
  const canopyHalfWidthCm = Math.min(
    CANOPY_HALF_WIDTH_SIGMAS * canopySigmaCm,
    MAX_CANOPY_HALF_WIDTH_SPACINGS * rows.spacingCm,
  );
  return { vegetation, rows, canopySigmaCm, canopyHalfWidthCm };
}

/** Signed distance from the nearest row. */
export function getCellOffsetCm({ vegetation, rows }: RowScene, cell: number): number {
  return getRowOffsetCm(rows, getCellCenter(vegetation, cell));
}
