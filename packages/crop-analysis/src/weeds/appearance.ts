import { deviation, mean, range } from "d3-array";
import { clamp } from "es-toolkit/math";
import { Matrix, solve } from "ml-matrix";
import { calculateSigmoid } from "../numeric/statistics.ts";
import type { Blob } from "../vegetation/blobs.ts";
import { measureLeafColor, type Vegetation } from "../vegetation/vegetation.ts";

const FEATURE_COUNT = 5;
const ITERATION_COUNT = 20;
const RIDGE_PENALTY = 2;
const MAX_STANDARD_SCORE = 3;

/** Logistic regression from a blob's size, shape and color to the log odds that it is crop. */
export interface AppearanceModel {
  means: number[];
  deviations: number[];
  /** One for each term of `expandFeatures`. */
  weights: number[];
}

export interface AppearanceExample {
  features: number[];
  /** Log likelihood ratio of crop to weed, from the distance to the row. */
  positionLogit: number;
}

/** Size, compactness, saturation, yellowness and brightness. */
export function measureAppearance(blob: Blob, vegetation: Vegetation): number[] {
  const { red, green, blue, greenness } = measureLeafColor(blob, vegetation);
  return [
    Math.log(blob.mass),
    Math.log(blob.leafAreaCm2 / blob.radiusCm ** 2),
    Math.log(greenness / green),
    (red - blue) / green,
    Math.log(green),
  ];
}

/** An intercept, the standardized features and their squares. */
function expandFeatures(
  { means, deviations }: Omit<AppearanceModel, "weights">,
  features: number[],
): number[] {
  const scores = features.map((feature, index) =>
    clamp((feature - means[index]) / deviations[index], -MAX_STANDARD_SCORE, MAX_STANDARD_SCORE),
  );
  return [1, ...scores, ...scores.map((score) => (score * score - 1) / 2)];
}

function calculateLogit(weights: number[], terms: number[]): number {
  return terms.reduce((logit, term, index) => logit + term * weights[index], 0);
}

export function calculateAppearanceLogit(model: AppearanceModel, features: number[]): number {
  return calculateLogit(model.weights, expandFeatures(model, features));
}

/** One Newton step of ridge logistic regression towards the soft `labels`. */
function applyNewtonStep(weights: number[], termRows: number[][], labels: number[]): number[] {
  const gradient = weights.map((weight) => -RIDGE_PENALTY * weight);
  const hessian = Matrix.eye(weights.length, weights.length, RIDGE_PENALTY).to2DArray();
  termRows.forEach((terms, index) => {
    const probability = calculateSigmoid(calculateLogit(weights, terms));
    for (let row = 0; row < terms.length; row++) {
      gradient[row] += (labels[index] - probability) * terms[row];
      for (let column = 0; column < terms.length; column++) {
        hessian[row][column] += probability * (1 - probability) * terms[row] * terms[column];
      }
    }
  });
  const step = solve(hessian, Matrix.columnVector(gradient));
  return weights.map((weight, index) => weight + step.get(index, 0));
}

/**
 * Expectation-maximization with labels that the rows supply: crop stands on the rows, and weeds
 * stand anywhere.
 */
export function trainAppearanceModel(examples: AppearanceExample[]): AppearanceModel {
  const columns = range(FEATURE_COUNT).map((index) =>
    examples.map(({ features }) => features[index]),
  );
  const scaling = {
    means: columns.map((column) => mean(column) ?? 0),
    deviations: columns.map((column) => deviation(column) || 1),
  };
  const termRows = examples.map(({ features }) => expandFeatures(scaling, features));
  let weights = expandFeatures(scaling, scaling.means).fill(0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const labels = termRows.map((terms, index) =>
      calculateSigmoid(calculateLogit(weights, terms) + examples[index].positionLogit),
    );
    weights = applyNewtonStep(weights, termRows, labels);
  }
  return { ...scaling, weights };
}
