import { SIGMA_PER_MEDIAN_DEVIATION } from "@cropmap/photogrammetry/numeric";
import { mean, sum } from "d3-array";
import { selectEvenly } from "../numeric/statistics.ts";
import { getCellCenter } from "../vegetation/greenness-map.ts";
import { sampleCells } from "../vegetation/blobs.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";
import { getRowLines, getRowOffsetCm, type RowField } from "./row-field.ts";

const MAX_BLOB_COUNT = 2000;
const BIN_COUNT = 40;
const BACKGROUND_BIN_COUNT = 8;

/** Vegetation by distance from the row, up to half the spacing. */
function createOffsetHistogram(vegetation: Vegetation, rows: RowField): Float64Array {
  const histogram = new Float64Array(BIN_COUNT);
  for (const blob of selectEvenly(vegetation.blobs, MAX_BLOB_COUNT)) {
    const cells = sampleCells(blob);
    for (const cell of cells) {
      const center = getCellCenter(vegetation, cell);
      const bin = Math.floor(
        (2 * BIN_COUNT * Math.abs(getRowOffsetCm(rows, center))) / rows.spacingCm,
      );
      const weight = (getRowLines(rows, center).confidence * blob.cells.length) / cells.length;
      if (bin < BIN_COUNT) histogram[bin] += weight * vegetation.greenness[cell];
    }
  }
  return histogram;
}

/**
 * Standard deviation of the crop's leaves about the row, as a fraction of the row spacing. The
 * level midway between the rows is that of the weeds, and is subtracted. Undefined on bare soil.
 */
export function measureCanopyRatio(vegetation: Vegetation, rows: RowField): number | undefined {
  const histogram = createOffsetHistogram(vegetation, rows);
  const background = mean(histogram.subarray(-BACKGROUND_BIN_COUNT)) ?? 0;
  const cropMasses = histogram.map((mass) => Math.max(0, mass - background));
  let remainingMass = sum(cropMasses) / 2;
  for (const [bin, mass] of cropMasses.entries()) {
    if (mass > remainingMass)
      return (SIGMA_PER_MEDIAN_DEVIATION * (bin + remainingMass / mass)) / (2 * BIN_COUNT);
    remainingMass -= mass;
  }
  return undefined;
}
