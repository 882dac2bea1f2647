import { calculateSigmoid } from "../numeric/statistics.ts";
import { getRowLines, getRowOffsetCm } from "../rows/row-field.ts";
import type { RowScene } from "../rows/row-scene.ts";
import type { Blob } from "../vegetation/blobs.ts";

/** The centers of crop plants and of their detached leaves lie in a band this wide on each side. */
const BAND_HALF_WIDTH_SIGMAS = 1.5;
/** The row is located, and seeds fall on it, to about this distance. */
const ROW_ERROR_CM = 2;
const BAND_EDGE_SOFTNESS = 0.12;
const MIN_LIKELIHOOD_RATIO = 1e-4;

/** Log likelihood ratio of crop, uniform in a band along the row, to weeds, uniform everywhere. */
export function calculatePositionLogit(blob: Blob, scene: RowScene): number {
  const { rows, canopySigmaCm } = scene;
  const halfWidthCm = BAND_HALF_WIDTH_SIGMAS * canopySigmaCm + ROW_ERROR_CM;
  const relativeOffset = Math.abs(getRowOffsetCm(rows, blob)) / halfWidthCm;
  const ratio =
    (calculateSigmoid((1 - relativeOffset) / BAND_EDGE_SOFTNESS) * rows.spacingCm) /
    (2 * halfWidthCm);
  const { confidence } = getRowLines(rows, blob);
  return Math.log(Math.max(MIN_LIKELIHOOD_RATIO, confidence * ratio + 1 - confidence));
}
