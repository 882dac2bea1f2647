import { mean } from "d3-array";
import { calculateGaussianWeight } from "../numeric/profile.ts";
import { getRowLines, getRowOffsetCm, type RowField } from "../rows/row-field.ts";
import { type Blob, sampleCells } from "../vegetation/blobs.ts";
import { getCellCenter } from "../vegetation/greenness-map.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";

/** Whole plants center on the row more closely than their leaves do. */
const STEM_SIGMA_RATIO = 0.5;
const MIN_STEM_SIGMA_CM = 2.5;
/** The share of crop blobs that are detached leaves. */
const LEAF_SHARE = 0.3;
const MIN_LIKELIHOOD_RATIO = 1e-4;

/** An image with its rows found. */
export interface RowScene {
  vegetation: Vegetation;
  rows: RowField;
  /** Standard deviation of the crop's leaves about the row. */
  canopySigmaCm: number;
}

function calculateNormalDensity(offset: number, sigma: number): number {
  return calculateGaussianWeight(offset, sigma) / (sigma * Math.sqrt(2 * Math.PI));
}

/** Log likelihood ratio of crop, normal about the row, to weeds, uniform between the rows. */
export function calculatePositionLogit(
  blob: Blob,
  { vegetation, rows, canopySigmaCm }: RowScene,
): number {
  // Averaged over cells, because the center of a curved row lies off the row.
  const offsetCm =
    mean(sampleCells(blob), (cell) => getRowOffsetCm(rows, getCellCenter(vegetation, cell))) ?? 0;
  const stemSigmaCm = Math.max(MIN_STEM_SIGMA_CM, STEM_SIGMA_RATIO * canopySigmaCm);
  const cropDensity =
    (1 - LEAF_SHARE) * calculateNormalDensity(offsetCm, stemSigmaCm) +
    LEAF_SHARE * calculateNormalDensity(offsetCm, Math.hypot(MIN_STEM_SIGMA_CM, canopySigmaCm));
  const { confidence } = getRowLines(rows, blob);
  return Math.log(
    Math.max(MIN_LIKELIHOOD_RATIO, confidence * cropDensity * rows.spacingCm + 1 - confidence),
  );
}
