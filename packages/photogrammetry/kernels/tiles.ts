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
/** Fractional bits of the fixed-point formats. A gain therefore saturates at 4. */
const POSITION_BITS: i32 = 16;
const SAMPLE_BITS: i32 = 7;
const GAIN_BITS: i32 = 13;
const OPAQUE_SAMPLE: i32 = 255 << SAMPLE_BITS;

function scaleVector(vector: v128, factor: f32): v128 {
  return f32x4.mul(vector, f32x4.splat(factor));
}

/** Interpolates between the f32x4 at `pointer` and that of the node below. */
function interpolateDown(pointer: usize, fraction: f32): v128 {
  const top = v128.load(pointer);
  return f32x4.add(top, scaleVector(f32x4.sub(v128.load(pointer + MESH_STRIDE), top), fraction));
}

function convertToFixedPoint(vector: v128, bitCount: i32): v128 {
  return i32x4.trunc_sat_f32x4_s(f32x4.nearest(scaleVector(vector, <f32>(1 << bitCount))));
}

function convertToGains(vector: v128): v128 {
  const integers = convertToFixedPoint(vector, GAIN_BITS);
  return i16x8.narrow_i32x4_s(integers, integers);
}

/** The change per pixel of a value that goes from `left` to `right` across a cell. */
function calculateStep(left: v128, right: v128): v128 {
  return scaleVector(f32x4.sub(right, left), 1 / <f32>CELL_SIZE);
}

/** The pixel at `pointer` in the first four 16-bit lanes, and the pixel below it in the last four. */
function loadPixelColumn(pointer: usize, stride: i32): v128 {
  return i16x8.extend_low_i8x16_u(v128.load32_lane(pointer + stride, v128.load32_zero(pointer), 1));
}

/** Samples an RGB photo at a fixed-point position. Returns opaque RGBA in the first four lanes. */
function sampleBilinear(photo: usize, stride: i32, x: i32, y: i32): v128 {
  const pointer = photo + (y >> POSITION_BITS) * stride + (x >> POSITION_BITS) * 3;
  const weightX = i16x8.splat(<i16>((x & 0xffff) >> (POSITION_BITS - SAMPLE_BITS)));
  const weightY = i16x8.splat(<i16>((y & 0xffff) >> 1));
  const left = inline.always(loadPixelColumn(pointer, stride));
  const right = inline.always(loadPixelColumn(pointer + 3, stride));
  const top = i16x8.add(i16x8.shl(left, SAMPLE_BITS), i16x8.mul(i16x8.sub(right, left), weightX));
  const bottom = i64x2.shuffle(top, top, 1, 1);
  const color = i16x8.add(top, i16x8.q15mulr_sat_s(i16x8.sub(bottom, top), weightY));
  return i16x8.replace_lane(color, 3, <i16>OPAQUE_SAMPLE);
}

/** Adds the pixel row that lies `fraction` of the way down the cell whose top-left node is `node`. */
function warpRow(
  photo: usize,
  width: i32,
  height: i32,
  node: usize,
  fraction: f32,
  output: usize,
): void {
  const left = interpolateDown(node, fraction);
  const right = interpolateDown(node + NODE_BYTE_COUNT, fraction);
  const start = convertToFixedPoint(left, POSITION_BITS);
  const step = convertToFixedPoint(calculateStep(left, right), POSITION_BITS);
  const stepX = i32x4.extract_lane(step, 0);
  const stepY = i32x4.extract_lane(step, 1);
  const limitX = <u32>((width - 1) << POSITION_BITS);
  const limitY = <u32>((height - 1) << POSITION_BITS);
  let x = i32x4.extract_lane(start, 0);
  let y = i32x4.extract_lane(start, 1);

  const leftGains = interpolateDown(node + GAIN_OFFSET, fraction);
  const rightGains = interpolateDown(node + GAIN_OFFSET + NODE_BYTE_COUNT, fraction);
  const gainSteps = convertToGains(calculateStep(leftGains, rightGains));
  let gains = convertToGains(leftGains);

  for (let pixel = output; pixel < output + CELL_SIZE * 4; pixel += 4) {
    if (<u32>x < limitX && <u32>y < limitY) {
      const sample = inline.always(sampleBilinear(photo, width * 3, x, y));
      // The rounding multiplication drops 15 fractional bits.
      const color = i16x8.q15mulr_sat_s(sample, i16x8.shr_s(gains, GAIN_BITS + SAMPLE_BITS - 15));
      const bytes = i8x16.narrow_i16x8_u(color, color);
      v128.store32_lane(pixel, i8x16.add_sat_u(v128.load32_zero(pixel), bytes), 0);
    }
    x += stepX;
    y += stepY;
    gains = i16x8.add_sat_s(gains, gainSteps);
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
      if (!isCellVisible(node)) continue;
      for (let y = 0; y < CELL_SIZE; y++) {
        warpRow(photo, width, height, node, <f32>y / <f32>CELL_SIZE, output + y * TILE_STRIDE);
      }
    }
  }
}

/** Makes each partly covered pixel opaque. Returns the number of transparent pixels. */
export function normalizeAlpha(tile: usize): i32 {
  let transparentCount = 0;
  for (let pixel = tile; pixel < tile + TILE_BYTE_COUNT; pixel += 4) {
    const alpha = <i32>load<u8>(pixel, 3);
    if (alpha === 255) continue;
    if (alpha === 0) {
      store<u32>(pixel, 0);
      transparentCount++;
      continue;
    }
    for (let channel = pixel; channel < pixel + 4; channel++) {
      store<u8>(channel, min((<i32>load<u8>(channel) * 255 + alpha / 2) / alpha, 255));
    }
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
