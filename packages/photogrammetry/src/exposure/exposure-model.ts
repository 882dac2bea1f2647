import {
  allocateWorkspace,
  type LinearSystem,
  solveConjugateGradient,
} from "../numeric/conjugate-gradient.ts";
import { type PhotoObservations, SHADING_TERM_COUNT } from "./observations.ts";

/** Cost of changing a photo, relative to that of a mismatch. It keeps brightness from drifting. */
const CORRECTION_PENALTY = 0.02;
const RELATIVE_TOLERANCE = 1e-6;

/** One value per observation, photo by photo. */
type ObservedValues = Float32Array[];

/** `parameters` holds the shading coefficients, then one log gain per photo. */
function predictValues(photos: PhotoObservations[], parameters: Float64Array): ObservedValues {
  return photos.map(({ shadingTerms, sampleIndices }, photoIndex) => {
    const values = new Float32Array(sampleIndices.length);
    for (let index = 0; index < values.length; index++) {
      let value = parameters[SHADING_TERM_COUNT + photoIndex];
      for (let term = 0; term < SHADING_TERM_COUNT; term++) {
        value += parameters[term] * shadingTerms[index * SHADING_TERM_COUNT + term];
      }
      values[index] = value;
    }
    return values;
  });
}

/** The weighted mean of the photos' values at each point of the sample grid. */
export function calculateSampleMeans(
  photos: PhotoObservations[],
  sampleCount: number,
  values: ObservedValues,
  weights?: ObservedValues,
): Float32Array {
  const sums = new Float32Array(sampleCount);
  const totalWeights = new Float32Array(sampleCount);
  photos.forEach(({ sampleIndices }, photoIndex) => {
    for (let index = 0; index < sampleIndices.length; index++) {
      const weight = weights ? weights[photoIndex][index] : 1;
      sums[sampleIndices[index]] += weight * values[photoIndex][index];
      totalWeights[sampleIndices[index]] += weight;
    }
  });
  for (let index = 0; index < sampleCount; index++) sums[index] /= totalWeights[index];
  return sums;
}

/** The transpose of `predictValues`, applied to value - sample mean + `penalty` × value. */
function projectDifferences(
  photos: PhotoObservations[],
  sampleCount: number,
  values: ObservedValues,
  penalty: number,
): Float64Array {
  const means = calculateSampleMeans(photos, sampleCount, values);
  const projection = new Float64Array(SHADING_TERM_COUNT + photos.length);
  photos.forEach(({ shadingTerms, sampleIndices }, photoIndex) => {
    for (let index = 0; index < sampleIndices.length; index++) {
      const difference = (1 + penalty) * values[photoIndex][index] - means[sampleIndices[index]];
      projection[SHADING_TERM_COUNT + photoIndex] += difference;
      for (let term = 0; term < SHADING_TERM_COUNT; term++) {
        projection[term] += difference * shadingTerms[index * SHADING_TERM_COUNT + term];
      }
    }
  });
  return projection;
}

/**
 * Gain compensation by regularized least squares. Each log value is modeled as ground + photo gain +
 * shading; subtracting the mean at each sample eliminates the ground. Returns gain + shading.
 */
export function fitExposureModel(
  photos: PhotoObservations[],
  sampleCount: number,
  logValues: ObservedValues,
): ObservedValues {
  const system: LinearSystem = {
    rightHandSide: projectDifferences(photos, sampleCount, logValues, 0),
    multiplyMatrix(parameters, product) {
      const corrections = predictValues(photos, parameters);
      product.set(projectDifferences(photos, sampleCount, corrections, CORRECTION_PENALTY));
    },
    relativeTolerance: RELATIVE_TOLERANCE,
  };
  const workspace = allocateWorkspace(() => new Float64Array(system.rightHandSide.length));
  return predictValues(photos, solveConjugateGradient(system, workspace));
}
