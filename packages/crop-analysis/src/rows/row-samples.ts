import { sum } from "d3-array";
import type { GroundPoint } from "../numeric/point-grid.ts";
import { type Blob, sampleCells, splitCells } from "../vegetation/blobs.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";

const MAX_UNSPLIT_RADIUS_CM = 12;
const PIECE_SIZE_CM = 14;
const SAMPLES_PER_PIECE = 24;
/** Below 1, so that one large weed does not outvote a line of seedlings. */
const MASS_EXPONENT = 0.7;
/** The pieces of a long blob count as one independent plant per this many. */
const PIECES_PER_PLANT = 2.5;

/** A weighted vote for a row through its position. */
export interface RowSample extends GroundPoint {
  weight: number;
  /** The sample's contribution to the variance of a sum of randomly placed votes. */
  variance: number;
}

function splitLongBlob(blob: Blob, vegetation: Vegetation): Blob[] {
  if (blob.radiusCm <= MAX_UNSPLIT_RADIUS_CM) return [blob];
  const cellsPerPiece = (PIECE_SIZE_CM / vegetation.cellSizeCm) ** 2;
  const sampleCount = Math.ceil((SAMPLES_PER_PIECE * blob.cells.length) / cellsPerPiece);
  return splitCells(vegetation, sampleCells(blob, sampleCount), PIECE_SIZE_CM);
}

function sampleBlob(blob: Blob, vegetation: Vegetation): RowSample[] {
  const pieces = splitLongBlob(blob, vegetation);
  const plantCount = Math.max(1, pieces.length / PIECES_PER_PLANT);
  const plantWeight = (blob.mass / plantCount) ** MASS_EXPONENT;
  const weightPerMass = (plantCount * plantWeight) / sum(pieces, ({ mass }) => mass);
  return pieces.map(({ xCm, yCm, mass }) => {
    const weight = weightPerMass * mass;
    return { xCm, yCm, weight, variance: weight * plantWeight };
  });
}

export function createRowSamples(vegetation: Vegetation): RowSample[] {
  return vegetation.blobs.flatMap((blob) => sampleBlob(blob, vegetation));
}
