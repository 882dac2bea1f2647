// Area-based matching of 16 × 16 patches. Patches are row-major f32; images are row-major u8.

const PATCH_SIZE: usize = 16;
const PATCH_AREA: f32 = 256;
/** A template has a 1 px border around its patch, for central differences. */
const TEMPLATE_ROW_BYTE_COUNT: usize = 20 * 4;
const WINDOW_SIZE: usize = 32;
const WINDOW_ROW_BYTE_COUNT: usize = WINDOW_SIZE * 4;
const OFFSET_COUNT: usize = 16;

const COLUMN_SUMS = memory.data(128, 16);
const COLUMN_SQUARE_SUMS = memory.data(128, 16);

function multiplyAdd(sum: v128, left: v128, right: v128): v128 {
  return f32x4.add(sum, f32x4.mul(left, right));
}

function interpolateValue(from: v128, to: v128, fraction: v128): v128 {
  return multiplyAdd(from, f32x4.sub(to, from), fraction);
}

function sumLanes(vector: v128): f32 {
  const low = f32x4.extract_lane(vector, 0) + f32x4.extract_lane(vector, 1);
  return low + f32x4.extract_lane(vector, 2) + f32x4.extract_lane(vector, 3);
}

/** Interpolates between the pixel at each of four `indices` and its right neighbor. */
function sampleRow(image: usize, indices: v128, fraction: v128): v128 {
  let pairs = i32x4.splat(0);
  pairs = v128.load16_lane(image + i32x4.extract_lane(indices, 0), pairs, 0);
  pairs = v128.load16_lane(image + i32x4.extract_lane(indices, 1), pairs, 2);
  pairs = v128.load16_lane(image + i32x4.extract_lane(indices, 2), pairs, 4);
  pairs = v128.load16_lane(image + i32x4.extract_lane(indices, 3), pairs, 6);
  const left = f32x4.convert_i32x4_s(v128.and(pairs, i32x4.splat(0xff)));
  return interpolateValue(left, f32x4.convert_i32x4_s(i32x4.shr_u(pairs, 8)), fraction);
}

/**
 * Samples `size` × `size` values bilinearly, from pixel index (`x`, `y`) in affine steps.
 * `size` is a multiple of 4. Positions outside the image take the nearest edge's value.
 */
export function samplePatch(
  image: usize,
  width: i32,
  height: i32,
  patch: usize,
  size: i32,
  x: f32,
  y: f32,
  columnStepX: f32,
  columnStepY: f32,
  rowStepX: f32,
  rowStepY: f32,
): void {
  const zero = f32x4.splat(0);
  const maxX = f32x4.splat(<f32>width - 1.001);
  const maxY = f32x4.splat(<f32>height - 1.001);
  for (let row = 0; row < size; row++) {
    const rowX = f32x4.splat(x + <f32>row * rowStepX);
    const rowY = f32x4.splat(y + <f32>row * rowStepY);
    for (let column = 0; column < size; column += 4, patch += 16) {
      const columns = f32x4.add(f32x4.splat(<f32>column), f32x4(0, 1, 2, 3));
      const xs = f32x4.pmin(
        maxX,
        f32x4.pmax(zero, multiplyAdd(rowX, columns, f32x4.splat(columnStepX))),
      );
      const ys = f32x4.pmin(
        maxY,
        f32x4.pmax(zero, multiplyAdd(rowY, columns, f32x4.splat(columnStepY))),
      );
      const lefts = f32x4.floor(xs);
      const tops = f32x4.floor(ys);
      const indices = i32x4.trunc_sat_f32x4_s(multiplyAdd(lefts, tops, f32x4.splat(<f32>width)));
      const upper = inline.always(sampleRow(image, indices, f32x4.sub(xs, lefts)));
      const lower = inline.always(sampleRow(image + width, indices, f32x4.sub(xs, lefts)));
      v128.store(patch, interpolateValue(upper, lower, f32x4.sub(ys, tops)));
    }
  }
}

/** Converts `size` × `size` pixels to f32. `size` is a multiple of 4. */
export function copyPatch(firstPixel: usize, width: usize, patch: usize, size: usize): void {
  for (let row: usize = 0; row < size; row++) {
    for (let column: usize = 0; column < size; column += 4, patch += 16) {
      const pixels = v128.load8x8_u(firstPixel + row * width + column);
      v128.store(patch, f32x4.convert_i32x4_s(i32x4.extend_low_i16x8_u(pixels)));
    }
  }
}

function getTemplateAddress(template: usize, row: usize, column: usize): usize {
  return template + (row + 1) * TEMPLATE_ROW_BYTE_COUNT + ((column + 1) << 2);
}

/** Shifts and scales a template so that its patch has mean 0 and norm 1. */
export function normalizeTemplate(template: usize): void {
  let sums = f32x4.splat(0);
  let squareSums = sums;
  for (let index: usize = 0; index < PATCH_SIZE * PATCH_SIZE; index += 4) {
    const values = v128.load(getTemplateAddress(template, index / PATCH_SIZE, index % PATCH_SIZE));
    sums = f32x4.add(sums, values);
    squareSums = multiplyAdd(squareSums, values, values);
  }
  const sum = sumLanes(sums);
  const mean = f32x4.splat(sum / PATCH_AREA);
  const scale = f32x4.splat(1 / sqrt(max(sumLanes(squareSums) - (sum * sum) / PATCH_AREA, 1)));
  const end = template + (PATCH_SIZE + 2) * TEMPLATE_ROW_BYTE_COUNT;
  for (let address = template; address < end; address += 16) {
    v128.store(address, f32x4.mul(f32x4.sub(v128.load(address), mean), scale));
  }
}

/** Writes the 16 products of the template with the patches that start in `windowRow`. */
function correlateRow(template: usize, windowRow: usize, scores: usize): void {
  let sum0 = f32x4.splat(0);
  let sum1 = sum0;
  let sum2 = sum0;
  let sum3 = sum0;
  for (let row: usize = 0; row < PATCH_SIZE; row++) {
    let weights = getTemplateAddress(template, row, 0);
    const start = windowRow + row * WINDOW_ROW_BYTE_COUNT;
    for (let values = start; values < start + PATCH_SIZE * 4; values += 4, weights += 4) {
      const weight = v128.load32_splat(weights);
      sum0 = multiplyAdd(sum0, weight, v128.load(values));
      sum1 = multiplyAdd(sum1, weight, v128.load(values, 16));
      sum2 = multiplyAdd(sum2, weight, v128.load(values, 32));
      sum3 = multiplyAdd(sum3, weight, v128.load(values, 48));
    }
  }
  v128.store(scores, sum0);
  v128.store(scores, sum1, 16);
  v128.store(scores, sum2, 32);
  v128.store(scores, sum3, 48);
}

/** Adds a window row to the running column sums, or removes it when `sign` is -1. */
function updateColumnSums(windowRow: usize, sign: f32): void {
  for (let offset: usize = 0; offset < WINDOW_ROW_BYTE_COUNT; offset += 16) {
    const values = v128.load(windowRow + offset);
    const signed = f32x4.mul(values, f32x4.splat(sign));
    const squareSums = multiplyAdd(v128.load(COLUMN_SQUARE_SUMS + offset), signed, values);
    v128.store(COLUMN_SUMS + offset, f32x4.add(v128.load(COLUMN_SUMS + offset), signed));
    v128.store(COLUMN_SQUARE_SUMS + offset, squareSums);
  }
}

/** Divides 16 `scores` by the zero-mean norms of the patches that the column sums cover. */
function normalizeScores(scores: usize): void {
  for (let offset: usize = 0; offset < OFFSET_COUNT * 4; offset += 16) {
    let sum = f32x4.splat(0);
    let squareSum = sum;
    for (let column: usize = 0; column < PATCH_SIZE; column++) {
      sum = f32x4.add(sum, v128.load(COLUMN_SUMS + offset + (column << 2)));
      squareSum = f32x4.add(squareSum, v128.load(COLUMN_SQUARE_SUMS + offset + (column << 2)));
    }
    const energy = multiplyAdd(squareSum, f32x4.mul(sum, sum), f32x4.splat(-1 / PATCH_AREA));
    // The floor, half a gray level of noise, keeps a featureless patch from scoring high.
    const norm = f32x4.sqrt(f32x4.pmax(energy, f32x4.splat(PATCH_AREA / 4)));
    v128.store(scores + offset, f32x4.div(v128.load(scores + offset), norm));
  }
}

/** Zero-mean normalized cross-correlation of a template at 16 × 16 offsets in a 32 × 32 window. */
export function correlateTemplate(template: usize, window: usize, scores: usize): void {
  memory.fill(COLUMN_SUMS, 0, WINDOW_ROW_BYTE_COUNT);
  memory.fill(COLUMN_SQUARE_SUMS, 0, WINDOW_ROW_BYTE_COUNT);
  for (let row: usize = 0; row < PATCH_SIZE; row++)
    updateColumnSums(window + row * WINDOW_ROW_BYTE_COUNT, 1);
  for (let row: usize = 0; row < OFFSET_COUNT; row++, scores += OFFSET_COUNT * 4) {
    const windowRow = window + row * WINDOW_ROW_BYTE_COUNT;
    correlateRow(template, windowRow, scores);
    normalizeScores(scores);
    updateColumnSums(windowRow, -1);
    updateColumnSums(windowRow + PATCH_SIZE * WINDOW_ROW_BYTE_COUNT, 1);
  }
}

function computeDerivative(center: usize, byteOffset: usize): v128 {
  return f32x4.sub(v128.load(center + byteOffset), v128.load(center - byteOffset));
}

/**
 * One Lucas-Kanade step between two normalized templates. Writes the column and row shift (two
 * f32) that moves `moving` toward `fixed`. The Hessian multiplies the gradients of both images, so
 * that noise and blur in either one do not shorten the step.
 */
export function computeTemplateShift(fixed: usize, moving: usize, shift: usize): void {
  let xx = f32x4.splat(0);
  let xy = xx;
  let yy = xx;
  let xError = xx;
  let yError = xx;
  for (let index: usize = 0; index < PATCH_SIZE * PATCH_SIZE; index += 4) {
    const offset = getTemplateAddress(0, index / PATCH_SIZE, index % PATCH_SIZE);
    const error = f32x4.sub(v128.load(fixed + offset), v128.load(moving + offset));
    const fixedX = computeDerivative(fixed + offset, 4);
    const fixedY = computeDerivative(fixed + offset, TEMPLATE_ROW_BYTE_COUNT);
    const movingX = computeDerivative(moving + offset, 4);
    const movingY = computeDerivative(moving + offset, TEMPLATE_ROW_BYTE_COUNT);
    xx = multiplyAdd(xx, fixedX, movingX);
    xy = multiplyAdd(multiplyAdd(xy, fixedX, movingY), fixedY, movingX);
    yy = multiplyAdd(yy, fixedY, movingY);
    xError = multiplyAdd(xError, f32x4.add(fixedX, movingX), error);
    yError = multiplyAdd(yError, f32x4.add(fixedY, movingY), error);
  }
  const mixed = sumLanes(xy) / 2;
  const determinant = sumLanes(xx) * sumLanes(yy) - mixed * mixed;
  store<f32>(shift, (sumLanes(yy) * sumLanes(xError) - mixed * sumLanes(yError)) / determinant);
  store<f32>(shift, (sumLanes(xx) * sumLanes(yError) - mixed * sumLanes(xError)) / determinant, 4);
}
