import { expect, test } from "vitest";
import { createTileManifest, listTileEntries, sumTileByteCounts } from "../src/tile-manifest.ts";

const ENTRIES = [
  { z: 1, x: 0, y: 0, byteCount: 1 },
  { z: 3, x: 1, y: 2, byteCount: 10 },
  { z: 3, x: 2, y: 2, byteCount: 20 },
  { z: 3, x: 4, y: 2, byteCount: 40 },
];

test("lists the tiles that it was given, overviews first", () => {
  expect(listTileEntries(createTileManifest(ENTRIES.toReversed()))).toEqual(ENTRIES);
});

test("stores adjacent tiles in one run", () => {
  const byteCountsByRun = createTileManifest(ENTRIES).runs.map((run) => run.byteCounts);

  expect(byteCountsByRun).toEqual([[1], [10, 20], [40]]);
});

test("sums the bytes of all tiles", () => {
  expect(sumTileByteCounts(createTileManifest(ENTRIES))).toBe(71);
});
