// Pixel loops of orthomosaic rendering. A tile is 512 x 512 RGBA bytes, premultiplied by alpha.

const TILE_SIZE: i32 = 512;
const TILE_STRIDE: i32 = TILE_SIZE * 4;
const TILE_BYTE_COUNT: i32 = TILE_SIZE * TILE_STRIDE;
/** Must equal MESH_CELL_SIZE_PX of src/mosaic/tile-mesh.ts. */
const CELL_SIZE: i32 = 32;
const CELLS_PER_SIDE: i32 = TILE_SIZE / CELL_SIZE;
/** A mesh node is two f32x4: (x, y, unused, unused) and the gains of red, green, blue and alpha. */
const NODE_BYTE_COUNT: i32 = 32;
const GAIN_OFFSET: i32 = 16;
const MESH_STRIDE: i32 = (CELLS_PER_SIDE + 1) * NODE_BYTE_COUNT;
/** Bilinear weights have 7 bits on each axis. */
const WEIGHT_ONE: i32 = 128;

function scaleVector(vector: v128, factor: f32): v128 {
  return f32x4.mul(vector, f32x4.splat(factor));
}

/** Interpolates between the f32x4 at `pointer` and that of the node below. */
function interpolateDown(pointer: usize, fraction: f32): v128 {
  const top = v128.load(pointer);
  return f32x4.add(top, scaleVector(f32x4.sub(v128.load(pointer + MESH_STRIDE), top), fraction));
}

/** Samples RGB at the 16.16 fixed-point position. Returns opaque RGBA times WEIGHT_ONE². */
function sampleBilinear(photo: usize, stride: i32, x: i32, y: i32): v128 {
  const pointer = photo + (y >> 16) * stride + (x >> 16) * 3;
  const weightX = (x >> 9) & (WEIGHT_ONE - 1);
  const weightY = (y >> 9) & (WEIGHT_ONE - 1);
  const top = v128.load8x8_u(pointer);
  const rise = i16x8.sub(v128.load8x8_u(pointer + stride), top);
  const row = i16x8.add(i16x8.shl(top, 7), i16x8.mul(rise, i16x8.splat(<i16>weightY)));
  const pairs = i16x8.shuffle(row, i16x8.splat(<i16>(255 * WEIGHT_ONE)), 0, 3, 1, 4, 2, 5, 8, 8);
  return i32x4.dot_i16x8_s(pairs, i32x4.splat((weightX << 16) | (WEIGHT_ONE - weightX)));
}

/** Rounds an f32x4 to four saturated bytes. Adding 2^23 leaves the integer in the mantissa. */
function roundToBytes(color: v128): v128 {
  const bias = f32x4.splat(8388608);
  const integers = i32x4.sub(f32x4.add(color, bias), bias);
  const words = i16x8.narrow_i32x4_s(integers, integers);
  return i8x16.narrow_i16x8_u(words, words);
}

function warpCell(photo: usize, width: i32, height: i32, node: usize, output: usize): void {
  const pixelFraction: f32 = 1 / <f32>CELL_SIZE;
  for (let row = 0; row < CELL_SIZE; row++) {
    const fraction = <f32>row * pixelFraction;
    const start = interpolateDown(node, fraction);
    const end = interpolateDown(node + NODE_BYTE_COUNT, fraction);
    const fixedStart = i32x4.trunc_sat_f32x4_s(scaleVector(start, 65536));
    const step = i32x4.trunc_sat_f32x4_s(scaleVector(f32x4.sub(end, start), 65536 * pixelFraction));
    const stepX = i32x4.extract_lane(step, 0);
    const stepY = i32x4.extract_lane(step, 1);
    let x = i32x4.extract_lane(fixedStart, 0);
    let y = i32x4.extract_lane(fixedStart, 1);

    const unitGain: f32 = 1 / <f32>(WEIGHT_ONE * WEIGHT_ONE);
    const startGain = interpolateDown(node + GAIN_OFFSET, fraction);
    const endGain = interpolateDown(node + GAIN_OFFSET + NODE_BYTE_COUNT, fraction);
    const gainStep = scaleVector(f32x4.sub(endGain, startGain), unitGain * pixelFraction);
    let gain = scaleVector(startGain, unitGain);

    const rowStart = output + row * TILE_STRIDE;
    for (let pixel = rowStart; pixel < rowStart + CELL_SIZE * 4; pixel += 4) {
      if (<u32>x < <u32>((width - 1) << 16) && <u32>y < <u32>((height - 1) << 16)) {
        const sample = f32x4.convert_i32x4_s(inline.always(sampleBilinear(photo, width * 3, x, y)));
        const color = inline.always(roundToBytes(f32x4.mul(sample, gain)));
        v128.store32_lane(pixel, i8x16.add_sat_u(v128.load32_zero(pixel), color), 0);
      }
      x += stepX;
      y += stepY;
      gain = f32x4.add(gain, gainStep);
    }
  }
}

function sumCorners(pointer: usize): v128 {
  const top = f32x4.add(v128.load(pointer), v128.load(pointer + NODE_BYTE_COUNT));
  const below = pointer + MESH_STRIDE;
  return f32x4.add(top, f32x4.add(v128.load(below), v128.load(below + NODE_BYTE_COUNT)));
}

/** True if a corner has a gain, and no corner's position is NaN. */
function isCellVisible(node: usize): bool {
  const hasPosition = !isNaN(f32x4.extract_lane(sumCorners(node), 0));
  return hasPosition && v128.any_true(sumCorners(node + GAIN_OFFSET));
}

/** Adds the RGB `photo` to `tile`, by inverse mapping through a piecewise bilinear mesh. */
export function warpPhoto(photo: usize, width: i32, height: i32, mesh: usize, tile: usize): void {
  for (let row = 0; row < CELLS_PER_SIDE; row++) {
    for (let column = 0; column < CELLS_PER_SIDE; column++) {
      const node = mesh + row * MESH_STRIDE + column * NODE_BYTE_COUNT;
      const output = tile + (row * TILE_STRIDE + column * 4) * CELL_SIZE;
      if (isCellVisible(node)) warpCell(photo, width, height, node, output);
    }
  }
}

/** Makes each partly covered pixel opaque. Returns the number of transparent pixels. */
export function normalizeAlpha(tile: usize): i32 {
  let transparentCount = 0;
  for (let pixel = tile; pixel < tile + TILE_BYTE_COUNT; pixel += 4) {
    const alpha = load<u8>(pixel, 3);
    if (alpha === 255) continue;
    if (alpha === 0) {
      store<u32>(pixel, 0);
      transparentCount++;
      continue;
    }
    const color = f32x4.convert_i32x4_s(i32x4.extend_low_i16x8_u(v128.load8x8_u(pixel)));
    v128.store32_lane(pixel, roundToBytes(scaleVector(color, 255 / <f32>alpha)), 0);
  }
  return transparentCount;
}

export function removeAlpha(tile: usize, rgb: usize): void {
  for (let offset = 0; offset < TILE_BYTE_COUNT; offset += 16) {
    const pixels = v128.load(tile + offset);
    const packed = i8x16.swizzle(pixels, i8x16(0, 1, 2, 4, 5, 6, 8, 9, 10, 12, 13, 14, 0, 0, 0, 0));
    v128.store(rgb + (offset >> 2) * 3, packed);
  }
}

/** Sums two horizontally adjacent pixels with the two below them, column by column. */
function sumRowPair(pointer: usize): v128 {
  return i16x8.add(v128.load8x8_u(pointer), v128.load8x8_u(pointer + TILE_STRIDE));
}

/** Writes the 2 x 2 box average of `tile` to the quadrant of its parent that starts at `output`. */
export function downsampleTile(tile: usize, output: usize): void {
  for (let row = 0; row < TILE_SIZE / 2; row++) {
    // Ties round up and down on alternate rows, so that overviews do not brighten.
    const roundingTerm = i16x8.splat(<i16>(1 + (row & 1)));
    for (let offset = 0; offset < TILE_STRIDE; offset += 16) {
      const first = inline.always(sumRowPair(tile + 2 * row * TILE_STRIDE + offset));
      const second = inline.always(sumRowPair(tile + 2 * row * TILE_STRIDE + offset + 8));
      const sum = i16x8.add(i64x2.shuffle(first, second, 0, 2), i64x2.shuffle(first, second, 1, 3));
      const mean = i16x8.shr_u(i16x8.add(sum, roundingTerm), 2);
      const pointer = output + row * TILE_STRIDE + (offset >> 1);
      v128.store64_lane(pointer, i8x16.narrow_i16x8_u(mean, mean), 0);
    }
  }
}

/** Writes the RGBA sum of each square of `cellSize` pixels to `sums`, as f32x4 in row-major order. */
export function sumCells(tile: usize, cellSize: i32, sums: usize): void {
  for (let top = 0; top < TILE_SIZE; top += cellSize) {
    for (let left = 0; left < TILE_SIZE; left += cellSize) {
      let sum = i32x4.splat(0);
      for (let row = top; row < top + cellSize; row++) {
        const rowStart = tile + row * TILE_STRIDE + left * 4;
        for (let pixel = rowStart; pixel < rowStart + cellSize * 4; pixel += 4) {
          sum = i32x4.add(sum, i32x4.extend_low_i16x8_u(v128.load8x8_u(pixel)));
        }
      }
      v128.store(sums, f32x4.convert_i32x4_s(sum));
      sums += 16;
    }
  }
}
