import { expect, test } from "vitest";
import {
  createPyramidWriter,
  decodeTile,
  getTileContentType,
  getTileKey,
  loadTileKernel,
} from "../../src/pyramid/index.ts";
import { createMemoryStore } from "../support/memory-store.ts";

const TILE = { z: 1, x: 1, y: 0 };

/** Writes `TILE`, white in its first `opaqueRowCount` rows and transparent below, and its parent. */
async function writeTile(opaqueRowCount) {
  const [kernel, store] = [loadTileKernel(), createMemoryStore()];
  const writer = createPyramidWriter({ kernel, store, baseTiles: [TILE], minZoom: 0 });
  await writer.addTile(TILE, kernel.tilePool.acquire().fill(255, 0, opaqueRowCount * 512 * 4));
  return { store, entries: await writer.close() };
}

test.each([
  [512, "image/jpeg"],
  [511, "image/webp"],
])("encodes a tile with %i opaque rows as %s", async (opaqueRowCount, expected) => {
  const { store } = await writeTile(opaqueRowCount);

  expect(getTileContentType(await store.read(getTileKey(TILE)))).toBe(expected);
});

test("stores nothing for a transparent tile", async () => {
  expect((await writeTile(0)).entries).toEqual([]);
});

test("puts a tile in its quadrant of the overview", async () => {
  const { store } = await writeTile(512);

  const rgba = await decodeTile(await store.read(getTileKey({ z: 0, x: 0, y: 0 })));

  const getAlpha = (x, y) => rgba[(y * 512 + x) * 4 + 3];
  expect([getAlpha(255, 255), getAlpha(256, 255), getAlpha(256, 256)]).toEqual([0, 255, 0]);
});
