import { maxIndex } from "d3-array";
import { addToProfile, calculateGaussianWeight, smoothProfile } from "../numeric/profile.ts";
import { calculateSigmoid } from "../numeric/statistics.ts";
import { getAcrossCm, getAlongCm, type RowFrame } from "./row-frame.ts";
import type { RowSample } from "./row-samples.ts";

export const CONTEXT_RADIUS_CM = 200;
const ALONG_SIGMA_CM = 70;
const ACROSS_SIGMA_CM = 120;
const BINS_PER_SPACING = 24;
const LINE_SIGMA_BINS = 1.3;
const MEAN_SHIFT_SIGMA_BINS = 4;
const MEAN_SHIFT_ITERATION_COUNT = 3;
/** The gap between two planter passes may differ from the spacing by this many bins. */
const MAX_GAP_ERROR_BINS = 8;
/** Cost of the largest gap error, as a fraction of the strongest line's score. */
const GAP_ERROR_COST = 0.6;
/** Each line fitted to randomly placed plants adds about this much to the squared significance. */
const CHANCE_FIT_PER_LINE = 1.35;
const CONFIDENCE_SLOPE = 3;

/** Parallel lines fitted around the origin of `frame`. */
export interface RowLines {
  frame: RowFrame;
  /** The across coordinate of each line, ascending. */
  offsetsCm: number[];
  /** The probability that the lines are crop rows. */
  confidence: number;
}

/** Viterbi search for the chain of bins, about one spacing apart, that holds most vegetation. */
function findLineBins(profile: Float64Array): number[] {
  const costPerSquareBin = (GAP_ERROR_COST * profile[maxIndex(profile)]) / MAX_GAP_ERROR_BINS ** 2;
  const scores = profile.slice();
  const previousBins = new Int32Array(profile.length).fill(-1);
  for (let bin = BINS_PER_SPACING; bin < profile.length; bin++) {
    let bestScore = -Infinity;
    for (let error = -MAX_GAP_ERROR_BINS; error <= MAX_GAP_ERROR_BINS; error++) {
      const previous = bin - BINS_PER_SPACING + error;
      if (previous < 0) continue;
      const score = scores[previous] - costPerSquareBin * error * error;
      if (score <= bestScore) continue;
      bestScore = score;
      previousBins[bin] = previous;
    }
    scores[bin] += bestScore;
  }

  const tailStart = profile.length - BINS_PER_SPACING;
  const bins: number[] = [];
  const lastBin = tailStart + maxIndex(scores.subarray(tailStart));
  for (let bin = lastBin; bin >= 0; bin = previousBins[bin]) bins.push(bin);
  return bins.reverse();
}

/** Mean shift from `startBin` to the middle of the row's vegetation. */
function centerLineBin(histogram: Float64Array, startBin: number): number {
  const firstBin = Math.max(0, startBin - MAX_GAP_ERROR_BINS);
  const lastBin = Math.min(histogram.length - 1, startBin + MAX_GAP_ERROR_BINS);
  let position = startBin;
  for (let iteration = 0; iteration < MEAN_SHIFT_ITERATION_COUNT; iteration++) {
    let total = 0;
    let moment = 0;
    for (let bin = firstBin; bin <= lastBin; bin++) {
      const weight =
        histogram[bin] * calculateGaussianWeight(bin - position, MEAN_SHIFT_SIGMA_BINS);
      total += weight;
      moment += weight * bin;
    }
    if (total > 0) position = moment / total;
  }
  return position;
}

export function findNearestLineIndex(offsetsCm: number[], acrossCm: number): number {
  let index = 0;
  while (index + 1 < offsetsCm.length && 2 * acrossCm > offsetsCm[index] + offsetsCm[index + 1])
    index++;
  return index;
}

/** 1 on a line, -1 midway between two, and 0 on average at a random position. */
export function calculateLineAgreement(
  offsetsCm: number[],
  acrossCm: number,
  spacingCm: number,
): number {
  const distanceCm = Math.abs(acrossCm - offsetsCm[findNearestLineIndex(offsetsCm, acrossCm)]);
  return Math.cos(2 * Math.PI * Math.min(0.5, distanceCm / spacingCm));
}

export function fitRowLines(samples: RowSample[], frame: RowFrame, spacingCm: number): RowLines {
  const binCm = spacingCm / BINS_PER_SPACING;
  const centerBin = Math.max(BINS_PER_SPACING, Math.ceil(CONTEXT_RADIUS_CM / binCm));
  const votes = samples.map((sample) => ({
    sample,
    acrossCm: getAcrossCm(frame, sample),
    proximity: calculateGaussianWeight(getAlongCm(frame, sample), ALONG_SIGMA_CM),
  }));
  const histogram = new Float64Array(2 * centerBin + 1);
  for (const { sample, acrossCm, proximity } of votes) {
    addToProfile(histogram, centerBin + acrossCm / binCm, sample.weight * proximity);
  }
  const profile = smoothProfile(histogram, LINE_SIGMA_BINS);
  const offsetsCm = findLineBins(profile).map(
    (bin) => (centerLineBin(histogram, bin) - centerBin) * binCm,
  );

  // Weighted Rayleigh test of the samples' phase between the lines.
  let agreement = 0;
  let variance = 0;
  for (const { sample, acrossCm, proximity } of votes) {
    const taper = proximity * calculateGaussianWeight(acrossCm, ACROSS_SIGMA_CM);
    agreement += taper * sample.weight * calculateLineAgreement(offsetsCm, acrossCm, spacingCm);
    variance += (taper ** 2 * sample.variance) / 2;
  }
  const significance = variance > 0 ? agreement / Math.sqrt(variance) : 0;
  const chanceSignificance = Math.sqrt((CHANCE_FIT_PER_LINE * 2 * centerBin) / BINS_PER_SPACING);
  const confidence = calculateSigmoid(CONFIDENCE_SLOPE * (significance - chanceSignificance));
  return { frame, offsetsCm, confidence };
}
