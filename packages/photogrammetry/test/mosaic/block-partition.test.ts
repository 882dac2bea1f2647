import { cross, range } from "d3-array";
import { expect, test } from "vitest";
import { chooseBlockCount, partitionRegion } from "../../src/mosaic/block-partition.ts";
import { getTileKey, listRegionTiles } from "../../src/pyramid/index.ts";
import { clipTerrain } from "../../src/terrain/clip-terrain.ts";
import { getTerrainHeightM } from "../../src/terrain/index.ts";

const REGION = { z: 21, left: 0, top: 0, width: 20_480, height: 8192 };

test("assigns each tile to exactly one block", () => {
  const points = cross(range(0, 20_480, 500), range(0, 8192, 500), (x, y) => ({ x, y }));

  const tileKeys = partitionRegion(REGION, points, 5).flatMap(listRegionTiles).map(getTileKey);

  expect(tileKeys.sort()).toEqual(listRegionTiles(REGION).map(getTileKey).sort());
});

test("splits where the covered ground is halved", () => {
  const points = range(0, 8192, 64).map((x) => ({ x, y: 0 }));

  expect(partitionRegion(REGION, points, 2).map(({ left }) => left)).toEqual([0, 4096]);
});

test.each([
  [20, 1],
  [2000, 4],
  [100_000, 100],
])("divides %i tiles into %i blocks for 4 workers", (tileCount, expected) => {
  expect(chooseBlockCount({ type: "rgb" }, tileCount, 4)).toBe(expected);
});

test.each([
  ["inside", { eastM: 17, northM: 22 }],
  ["outside", { eastM: 300, northM: -50 }],
])("keeps the height of a point %s the terrain when cropping it for a block", (_, point) => {
  const heightsM = range(100).map((index) => Math.sin(index));
  const terrain = { westM: 0, southM: 0, cellSizeM: 4, columnCount: 10, rowCount: 10, heightsM };

  const croppedTerrain = clipTerrain(terrain, [point]);

  expect(getTerrainHeightM(croppedTerrain, point)).toBeCloseTo(
    getTerrainHeightM(terrain, point),
    9,
  );
});
