import { expect, test } from "vitest";
import { openDatabase } from "../../apps/mobile/src/database/database.ts";
import { planImport } from "../../apps/mobile/src/features/photos/import-plan.ts";
import { scanFiles } from "../../apps/mobile/src/features/photos/scan-files.ts";
import {
  createNodeFileSystem,
  listExternalFiles,
} from "../../apps/mobile/test/support/node-file-system.ts";
import { createNodeSqlite } from "../../apps/mobile/test/support/node-sqlite.ts";
import { getDatasetPath } from "../dataset-directory.ts";

async function planDatasets(...names: string[]) {
  const files = await Promise.all(names.map((name) => listExternalFiles(getDatasetPath(name))));
  const scan = await scanFiles(createNodeFileSystem(""), files.flat());
  return planImport(await openDatabase(createNodeSqlite(""), ":memory:"), scan);
}

test("finds each of three flights on one card", async () => {
  const { flights } = await planDatasets("flight-seneca", "flight-brighton-beach", "weeds-sorghum");

  expect(flights.map(({ photos }) => photos.length)).toEqual([12, 18, 60]);
});

test("pairs the red and near-infrared files of each Mavic 3M capture", async () => {
  const [{ photos }] = (await planDatasets("multispectral-mavic-3m")).flights;

  const captures = Object.values(Object.groupBy(photos, ({ captureId }) => captureId));

  expect(captures.map((files) => files.map(({ band }) => band).sort())).toEqual(
    Array(3).fill(["nir", "red"]),
  );
});

test("keeps the Mini 3 flight among faulty photos", async () => {
  const { flights } = await planDatasets("photo-faults");

  expect(flights.map(({ photos }) => photos.map(({ file }) => file.name))).toEqual([
    ["DJI_0013.JPG", "DJI_0014.JPG", "DJI_0015.JPG"],
  ]);
});
