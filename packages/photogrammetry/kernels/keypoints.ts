// Blob detection, description and descriptor matching. Images are row-major f32 unless stated.

const DESCRIPTOR_BYTE_COUNT: usize = 32;
/** Just above the response to the one-level steps that quantization leaves on calm water. */
const MIN_RESPONSE: f32 = 0.25;

/** Writes (r + 2g + b) / 4 of each u8 pixel as u8. */
export function convertRgbToGray(rgb: usize, gray: usize, pixelCount: usize): void {
  for (let index: usize = 0; index < pixelCount; index++) {
    const pixel = rgb + index * 3;
    const sum = <u32>load<u8>(pixel) + 2 * <u32>load<u8>(pixel, 1) + <u32>load<u8>(pixel, 2);
    store<u8>(gray + index, (sum + 2) >> 2);
  }
}

function sumNeighbors(center: usize, byteOffset: usize): v128 {
  return f32x4.add(v128.load(center - byteOffset), v128.load(center + byteOffset));
}

/**
 * One pass of a separable 9-tap binomial filter (σ = 1.41 px). `stride` is 1 for the horizontal
 * pass and the image width for the vertical one. Values within 4 px of the border are invalid.
 */
export function blurImage(source: usize, target: usize, pixelCount: usize, stride: usize): void {
  const step = stride << 2;
  for (let offset: usize = 4 * step; offset < (pixelCount << 2) - 4 * step; offset += 16) {
    const center = source + offset;
    let sum = f32x4.mul(v128.load(center), f32x4.splat(70));
    sum = f32x4.add(sum, f32x4.mul(sumNeighbors(center, step), f32x4.splat(56)));
    sum = f32x4.add(sum, f32x4.mul(sumNeighbors(center, 2 * step), f32x4.splat(28)));
    sum = f32x4.add(sum, f32x4.mul(sumNeighbors(center, 3 * step), f32x4.splat(8)));
    sum = f32x4.add(sum, sumNeighbors(center, 4 * step));
    v128.store(target + offset, f32x4.mul(sum, f32x4.splat(1.0 / 256)));
  }
}

/** Determinant of the Hessian, by finite differences over 2 px. */
export function computeBlobResponse(
  image: usize,
  response: usize,
  width: usize,
  height: usize,
): void {
  const right: usize = 2 << 2;
  const down = right * width;
  for (let offset = down + right; offset < ((width * height) << 2) - down - right; offset += 16) {
    const center = image + offset;
    const doubled = sumNeighbors(center, 0);
    const xx = f32x4.sub(sumNeighbors(center, right), doubled);
    const yy = f32x4.sub(sumNeighbors(center, down), doubled);
    const diagonals = f32x4.sub(
      sumNeighbors(center, down + right),
      sumNeighbors(center, down - right),
    );
    const xy = f32x4.mul(diagonals, f32x4.splat(0.3));
    v128.store(response + offset, f32x4.sub(f32x4.mul(xx, yy), f32x4.mul(xy, xy)));
  }
}

function maxNeighbors(center: usize, byteOffset: usize): v128 {
  return f32x4.pmax(v128.load(center - byteOffset), v128.load(center + byteOffset));
}

/** Writes the u32 pixel index of each 3 × 3 maximum, and returns their count. */
export function findMaxima(
  response: usize,
  width: usize,
  height: usize,
  margin: usize,
  indices: usize,
): usize {
  const down = width << 2;
  let count: usize = 0;
  for (let y = margin; y + margin < height; y++) {
    for (let x = margin; x + 4 + margin <= width; x += 4) {
      const center = response + ((y * width + x) << 2);
      const straight = f32x4.pmax(maxNeighbors(center, 4), maxNeighbors(center, down));
      const diagonal = f32x4.pmax(maxNeighbors(center, down - 4), maxNeighbors(center, down + 4));
      const threshold = f32x4.pmax(f32x4.pmax(straight, diagonal), f32x4.splat(MIN_RESPONSE));
      let lanes = i32x4.bitmask(f32x4.gt(v128.load(center), threshold));
      for (; lanes !== 0; lanes &= lanes - 1) {
        store<u32>(indices + (count++ << 2), y * width + x + ctz(lanes));
      }
    }
  }
  return count;
}

/** BRIEF: one bit for each pair of i32 pixel offsets in `pattern`, relative to `center`. */
export function describeKeypoint(center: usize, pattern: usize, descriptor: usize): void {
  for (let byteIndex: usize = 0; byteIndex < DESCRIPTOR_BYTE_COUNT; byteIndex++) {
    let bits = 0;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++, pattern += 8) {
      const first = load<f32>(center + (load<i32>(pattern) << 2));
      const second = load<f32>(center + (load<i32>(pattern, 4) << 2));
      bits = (bits << 1) | i32(first < second);
    }
    store<u8>(descriptor + byteIndex, bits);
  }
}

/** Writes three i32 for each query: nearest target, its Hamming distance, the second distance. */
export function findNearestDescriptors(
  queries: usize,
  queryCount: usize,
  targets: usize,
  targetCount: usize,
  results: usize,
): void {
  const targetsEnd = targets + targetCount * DESCRIPTOR_BYTE_COUNT;
  for (let queryIndex: usize = 0; queryIndex < queryCount; queryIndex++, results += 12) {
    const query = queries + queryIndex * DESCRIPTOR_BYTE_COUNT;
    const word0 = load<u64>(query);
    const word1 = load<u64>(query, 8);
    const word2 = load<u64>(query, 16);
    const word3 = load<u64>(query, 24);
    let nearest = targets;
    let nearestDistance: u64 = 256;
    let secondDistance: u64 = 256;
    for (let target = targets; target < targetsEnd; target += DESCRIPTOR_BYTE_COUNT) {
      const distance =
        popcnt(word0 ^ load<u64>(target)) +
        popcnt(word1 ^ load<u64>(target, 8)) +
        popcnt(word2 ^ load<u64>(target, 16)) +
        popcnt(word3 ^ load<u64>(target, 24));
      if (distance >= secondDistance) continue;
      secondDistance = max(distance, nearestDistance);
      if (distance < nearestDistance) nearest = target;
      nearestDistance = min(distance, nearestDistance);
    }
    store<u32>(results, (nearest - targets) / DESCRIPTOR_BYTE_COUNT);
    store<u32>(results, <u32>nearestDistance, 4);
    store<u32>(results, <u32>secondDistance, 8);
  }
}
