/** Nodes span the photo from edge to edge. */
const COLUMN_COUNT = 17;
const ROW_COUNT = 13;
/** Standard deviation of the smoothing kernel, in node spacings. */
const SMOOTHING_SIGMA = 0.7;
const GAIN_PRECISION = 1000;

/** For red, green and blue, a row-major grid of factors on the photo's 8-bit values. */
export type GainGrid = number[][];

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

/** Nadaraya-Watson kernel regression of scattered log gains onto the grid. */
export function fitGainGrid({ us, vs, logGainsByChannel }: GainSamples): GainGrid {
  const columnWeights = calculateAxisWeights(us, COLUMN_COUNT);
  const rowWeights = calculateAxisWeights(vs, ROW_COUNT);
  return logGainsByChannel.map((logGains) =>
    rowWeights.flatMap((row) =>
      columnWeights.map((column) => {
        let weightedSum = 0;
        let totalWeight = 0;
        for (let index = 0; index < logGains.length; index++) {
          const weight = row[index] * column[index];
          weightedSum += weight * logGains[index];
          totalWeight += weight;
        }
        return Math.round(Math.exp(weightedSum / totalWeight) * GAIN_PRECISION) / GAIN_PRECISION;
      }),
    ),
  );
}

/** Bilinear interpolation in one channel of a gain grid. Outside the photo its edge continues. */
export function interpolateGain(gains: number[], u: number, v: number): number {
  const x = Math.min(Math.max(u, 0), 1) * (COLUMN_COUNT - 1);
  const y = Math.min(Math.max(v, 0), 1) * (ROW_COUNT - 1);
  const column = Math.min(Math.floor(x), COLUMN_COUNT - 2);
  const row = Math.min(Math.floor(y), ROW_COUNT - 2);
  const interpolateRow = (node: number): number =>
    gains[node] + (gains[node + 1] - gains[node]) * (x - column);
  const top = interpolateRow(row * COLUMN_COUNT + column);
  return top + (interpolateRow((row + 1) * COLUMN_COUNT + column) - top) * (y - row);
}
