import type { GroundPoint } from "../numeric/point-grid.ts";
import { type Blob, splitCells } from "../vegetation/blobs.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";

const MAX_UNSPLIT_RADIUS_CM = 12;
const PIECE_SIZE_CM = 12;
/** Below 1, so that one large weed does not outvote a line of seedlings. */
const MASS_EXPONENT = 0.7;
/** The pieces of a long blob count as one independent plant per this many. */
const PIECES_PER_PLANT = 3;

/** A weighted vote for a row through its position. */
export interface RowSample extends GroundPoint {
  weight: number;
  /** The sample's contribution to the variance of a sum of randomly placed votes. */
  variance: number;
}

function sampleBlob(blob: Blob, vegetation: Vegetation): RowSample[] {
  const pieces =
    blob.radiusCm > MAX_UNSPLIT_RADIUS_CM
      ? splitCells(vegetation, blob.cells, PIECE_SIZE_CM)
      : [blob];
  const plantMass = blob.mass / Math.max(1, pieces.length / PIECES_PER_PLANT);
  const plantWeight = plantMass ** MASS_EXPONENT;
  return pieces.map(({ xCm, yCm, mass }) => {
    const weight = (plantWeight * mass) / plantMass;
    return { xCm, yCm, weight, variance: weight * plantWeight };
  });
}

export function createRowSamples(vegetation: Vegetation): RowSample[] {
  return vegetation.blobs.flatMap((blob) => sampleBlob(blob, vegetation));
}
