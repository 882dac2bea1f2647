import { cross, median, range } from "d3-array";
import { Matrix, solve } from "ml-matrix";
import type { ImagePoint } from "../camera/index.ts";
import { calculateCauchyWeight } from "../numeric/robust-loss.ts";
import type { BandImage } from "./band-image.ts";
import { type BandMapping, createCalibratedMapping } from "./calibrated-mapping.ts";
import { matchPatch, type PatchMatch, type PatchSearch } from "./orientation-correlation.ts";

interface RegistrationPass extends PatchSearch {
  patchesPerSide: number;
  /** 3 fits an affine correction, 6 a quadratic one. */
  termCount: number;
}

const PASSES: RegistrationPass[] = [
  { stepPx: 2, radius: 8, patchesPerSide: 5, termCount: 3 },
  { stepPx: 1, radius: 3, patchesPerSide: 8, termCount: 6 },
];
const MIN_MATCH_COUNT = 5;
const REWEIGHTING_COUNT = 6;
/** Ridge penalty, in matches. It keeps the correction small where no patch constrains it. */
const RIDGE_WEIGHT = 0.02;

function calculateTerms(image: BandImage, pixel: ImagePoint, termCount: number): number[] {
  const u = (2 * pixel.x) / image.widthPx - 1;
  const v = (2 * pixel.y) / image.heightPx - 1;
  return [1, u, v, u * u, u * v, v * v].slice(0, termCount);
}

/** Fits a polynomial to the shifts by iteratively reweighted least squares with Cauchy weights. */
function fitShiftField(
  nir: BandImage,
  matches: PatchMatch[],
  { termCount, stepPx }: RegistrationPass,
): (pixel: ImagePoint) => ImagePoint {
  const terms = new Matrix(matches.map(({ center }) => calculateTerms(nir, center, termCount)));
  const shifts = new Matrix(matches.map(({ shift }) => [shift.x, shift.y]));
  const medianShift = [median(shifts.getColumn(0))!, median(shifts.getColumn(1))!];
  let coefficients = Matrix.zeros(termCount, 2).setRow(0, medianShift);
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    const residuals = terms.mmul(coefficients).sub(shifts).to2DArray();
    const weights = residuals.map(([x, y]) => calculateCauchyWeight(x * x + y * y, stepPx / 2));
    const weightedTerms = terms.transpose().mulRowVector(weights);
    const normalMatrix = weightedTerms.mmul(terms).add(Matrix.eye(termCount).mul(RIDGE_WEIGHT));
    coefficients = solve(normalMatrix, weightedTerms.mmul(shifts));
  }
  return (pixel) => {
    const shift = { x: 0, y: 0 };
    calculateTerms(nir, pixel, termCount).forEach((term, index) => {
      shift.x += term * coefficients.get(index, 0);
      shift.y += term * coefficients.get(index, 1);
    });
    return shift;
  };
}

/** Matches a square grid of patches that covers the image. */
export function matchPatchGrid(
  nir: BandImage,
  red: BandImage,
  mapping: BandMapping,
  search: PatchSearch & { patchesPerSide: number },
): PatchMatch[] {
  const fractions = range(search.patchesPerSide).map(
    (index) => (index + 0.5) / search.patchesPerSide,
  );
  return cross(fractions, fractions, (u, v) => ({ x: u * nir.widthPx, y: v * nir.heightPx }))
    .map((center) => matchPatch(nir, red, mapping, center, search))
    .filter((match) => match !== null);
}

/** Keeps `mapping` unless most matches agree on a correction, which they do not over water. */
function refineMapping(
  nir: BandImage,
  red: BandImage,
  mapping: BandMapping,
  pass: RegistrationPass,
): BandMapping {
  const matches = matchPatchGrid(nir, red, mapping, pass);
  if (matches.length < MIN_MATCH_COUNT) return mapping;
  const getShift = fitShiftField(nir, matches, pass);
  const medianResidualPx = median(matches, ({ center, shift }) => {
    const { x, y } = getShift(center);
    return Math.hypot(x - shift.x, y - shift.y);
  })!;
  if (medianResidualPx > pass.stepPx) return mapping;
  return (pixel) => {
    const shift = getShift(pixel);
    return mapping({ x: pixel.x + shift.x, y: pixel.y + shift.y });
  };
}

/** Refines the factory's mapping on image content, coarse to fine, by orientation correlation. */
export function registerBands(nir: BandImage, red: BandImage): BandMapping {
  let mapping = createCalibratedMapping(nir, red);
  for (const pass of PASSES) mapping = refineMapping(nir, red, mapping, pass);
  return mapping;
}
