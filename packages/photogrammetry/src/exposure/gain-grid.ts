import { clamp } from "es-toolkit/math";

/** Nodes span the photo from edge to edge. */
const COLUMN_COUNT = 17;
const ROW_COUNT = 13;
/** Standard deviation of the smoothing kernel, in node spacings. */
const SMOOTHING_SIGMA = 0.9;
const SMOOTHING_PASS_COUNT = 3;

/** For red, green and blue, a row-major grid of factors on the photo's 8-bit values. */
export type GainGrid = Float32Array[];

/** `u` and `v` are fractions of the photo's width and height. */
export interface GainSamples {
  us: Float32Array;
  vs: Float32Array;
  logGainsByChannel: Float32Array[];
}

/** For each of `nodeCount` nodes along one axis, the Gaussian weight of every sample. */
function calculateAxisWeights(fractions: Float32Array, nodeCount: number): Float64Array[] {
  const positions = Float64Array.from(fractions).map((fraction) => fraction * (nodeCount - 1));
  return Array.from({ length: nodeCount }, (_, node) =>
    positions.map((position) => Math.exp(-0.5 * ((position - node) / SMOOTHING_SIGMA) ** 2)),
  );
}

/** Returns a Nadaraya-Watson kernel regression from the samples' values to the nodes. */
function createSmoother({ us, vs }: GainSamples): (values: Float32Array) => Float32Array {
  const columnWeights = calculateAxisWeights(us, COLUMN_COUNT);
  const rowWeights = calculateAxisWeights(vs, ROW_COUNT);
  return (values) =>
    new Float32Array(COLUMN_COUNT * ROW_COUNT).map((_, node) => {
      const row = rowWeights[Math.floor(node / COLUMN_COUNT)];
      const column = columnWeights[node % COLUMN_COUNT];
      let weightedSum = 0;
      let totalWeight = 0;
      for (let index = 0; index < values.length; index++) {
        weightedSum += row[index] * column[index] * values[index];
        totalWeight += row[index] * column[index];
      }
      return weightedSum / totalWeight;
    });
}

/** Smoothing the residuals again ("twicing") removes the smoother's bias at the photo's edges. */
export function fitGainGrid(samples: GainSamples): GainGrid {
  const { us, vs, logGainsByChannel } = samples;
  const smoothValues = createSmoother(samples);
  return logGainsByChannel.map((logGains) => {
    const nodes = smoothValues(logGains);
    for (let pass = 1; pass < SMOOTHING_PASS_COUNT; pass++) {
      const residuals = logGains.map(
        (gain, index) => gain - interpolateGain(nodes, us[index], vs[index]),
      );
      smoothValues(residuals).forEach((residual, node) => (nodes[node] += residual));
    }
    return nodes.map(Math.exp);
  });
}

/** Bilinear interpolation in one channel of a gain grid. Outside the photo its edge continues. */
export function interpolateGain(gains: Float32Array, u: number, v: number): number {
  const x = clamp(u, 0, 1) * (COLUMN_COUNT - 1);
  const y = clamp(v, 0, 1) * (ROW_COUNT - 1);
  const column = Math.min(Math.floor(x), COLUMN_COUNT - 2);
  const row = Math.min(Math.floor(y), ROW_COUNT - 2);
  const interpolateRow = (node: number): number =>
    gains[node] + (gains[node + 1] - gains[node]) * (x - column);
  const top = interpolateRow(row * COLUMN_COUNT + column);
  return top + (interpolateRow((row + 1) * COLUMN_COUNT + column) - top) * (y - row);
}
