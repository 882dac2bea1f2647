import { unprojectWorldPixel } from "@cropmap/geo";
import { expect, test } from "vitest";
import {
  decodeIndexSample,
  encodeIndexSample,
  INDEX_TILE_BYTE_COUNT,
  readIndexValue,
} from "../src/index-raster.ts";

const TILE = { z: 18, x: 62_900, y: 97_700 };
const POSITION = unprojectWorldPixel({ x: TILE.x * 512 + 7.9, y: TILE.y * 512 + 300.1 }, TILE.z);

test.each([
  [0.71774, 0.7177],
  [-1, -1],
  [3, 1],
  [NaN, null],
])("stores %d as %s", (value, expected) => {
  expect(decodeIndexSample(encodeIndexSample(value))).toBe(expected);
});

test("reads the little-endian sample of the cell that contains a position", async () => {
  const file = Buffer.alloc(INDEX_TILE_BYTE_COUNT);
  file.writeInt16LE(-1234, 2 * (300 * 512 + 7));
  const readRange = async ({ x, y }, { offset, length }) =>
    x === TILE.x && y === TILE.y ? file.subarray(offset, offset + length) : null;

  expect(await readIndexValue(POSITION, TILE.z, readRange)).toBe(-0.1234);
});

test("has no value where the raster has no tile", async () => {
  expect(await readIndexValue(POSITION, TILE.z, async () => null)).toBeNull();
});
