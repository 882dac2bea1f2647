// Products of row-major f64 matrices that have 8 columns: the inner loops of bundle adjustment.

const ROW_BYTE_COUNT: usize = 64;

function multiplyAdd(sum: v128, left: v128, right: v128): v128 {
  return f64x2.add(sum, f64x2.mul(left, right));
}

function addToRow(row: usize, scale: v128, sum0: v128, sum1: v128, sum2: v128, sum3: v128): void {
  v128.store(row, multiplyAdd(v128.load(row), scale, sum0));
  v128.store(row, multiplyAdd(v128.load(row, 16), scale, sum1), 16);
  v128.store(row, multiplyAdd(v128.load(row, 32), scale, sum2), 32);
  v128.store(row, multiplyAdd(v128.load(row, 48), scale, sum3), 48);
}

function addWeightedRows(
  target: usize,
  matrix: usize,
  weights: usize,
  weightStride: usize,
  rowCount: usize,
  scale: f64,
): void {
  let sum0 = f64x2.splat(0);
  let sum1 = sum0;
  let sum2 = sum0;
  let sum3 = sum0;
  const end = matrix + rowCount * ROW_BYTE_COUNT;
  for (let row = matrix; row < end; row += ROW_BYTE_COUNT, weights += weightStride) {
    const weight = v128.load64_splat(weights);
    sum0 = multiplyAdd(sum0, weight, v128.load(row));
    sum1 = multiplyAdd(sum1, weight, v128.load(row, 16));
    sum2 = multiplyAdd(sum2, weight, v128.load(row, 32));
    sum3 = multiplyAdd(sum3, weight, v128.load(row, 48));
  }
  inline.always(addToRow(target, f64x2.splat(scale), sum0, sum1, sum2, sum3));
}

/** target (8) += scale · matrixᵀ · vector (rowCount) */
export function addTransposedVectorProduct(
  target: usize,
  matrix: usize,
  vector: usize,
  rowCount: usize,
  scale: f64,
): void {
  inline.always(addWeightedRows(target, matrix, vector, 8, rowCount, scale));
}

/** target (8 × 8) += scale · leftᵀ · right, where both factors have `rowCount` rows. */
export function addTransposedProduct(
  target: usize,
  left: usize,
  right: usize,
  rowCount: usize,
  scale: f64,
): void {
  for (let column: usize = 0; column < 8; column++) {
    const targetRow = target + column * ROW_BYTE_COUNT;
    inline.always(
      addWeightedRows(targetRow, right, left + column * 8, ROW_BYTE_COUNT, rowCount, scale),
    );
  }
}

/** target (rowCount) += scale · matrix · vector (8) */
export function addVectorProduct(
  target: usize,
  matrix: usize,
  vector: usize,
  rowCount: usize,
  scale: f64,
): void {
  const end = matrix + rowCount * ROW_BYTE_COUNT;
  for (let row = matrix; row < end; row += ROW_BYTE_COUNT, target += 8) {
    let sum = f64x2.mul(v128.load(row), v128.load(vector));
    sum = multiplyAdd(sum, v128.load(row, 16), v128.load(vector, 16));
    sum = multiplyAdd(sum, v128.load(row, 32), v128.load(vector, 32));
    sum = multiplyAdd(sum, v128.load(row, 48), v128.load(vector, 48));
    const product = f64x2.extract_lane(sum, 0) + f64x2.extract_lane(sum, 1);
    store<f64>(target, load<f64>(target) + scale * product);
  }
}
