import { copyFileSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import {
  CAMERAS,
  createRectangle,
  FARM_CENTER,
  resizeCamera,
  writeFlight,
} from "@cropmap/farm-simulator";
import { expect, test } from "vitest";
import { createDirectory, runProcessPhotos } from "./run-command.ts";

const cardDirectory = createDirectory();
const { photos } = await writeFlight({
  outputDirectory: join(cardDirectory, "DCIM", "DJI 001"),
  camera: resizeCamera(CAMERAS["mini-4-pro"], 480),
  area: createRectangle(FARM_CENTER, 26, 32),
});
writeFileSync(join(cardDirectory, "notes.jpg"), "Check the north edge.");
writeFileSync(join(cardDirectory, "._DJI_0001.JPG"), "AppleDouble");

const { report, outputDirectory } = runProcessPhotos(cardDirectory);

test("registers the photos in the subdirectories of a memory card", () => {
  expect(report.registeredPhotoCount).toBe(photos.length);
});

test("names each rejected file with its reason", () => {
  expect(report.rejectedPhotos).toEqual([
    { fileName: "notes.jpg", reason: "This file isn't a JPEG or TIFF photo." },
  ]);
});

test("does not count hidden files", () => {
  expect(report.photoCount).toBe(photos.length + 1);
});

test("reports no NDVI for color photos", () => {
  expect([report.meanNdvi, report.meanVari]).toEqual([undefined, expect.any(Number)]);
});

test("writes the products and leaves no temporary file", () => {
  expect(readdirSync(outputDirectory)).toEqual([
    "manifest.json",
    "ndvi",
    "ndvi.tif",
    "orthomosaic.tif",
    "report.json",
    "summary.json",
    "tiles",
  ]);
});

test("keeps the earlier output when no photo is usable", () => {
  const inputDirectory = createDirectory();
  writeFileSync(join(inputDirectory, "empty.jpg"), "");

  const result = runProcessPhotos(inputDirectory, outputDirectory);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: No usable photo. empty.jpg: .+\n$/),
    report,
  });
});

test.each([
  ["a missing", join(cardDirectory, "missing"), "is not a directory"],
  ["an empty", createDirectory(), "holds no JPEG or TIFF file"],
])("exits with one line for %s input directory", (_, inputDirectory, cause) => {
  expect(runProcessPhotos(inputDirectory)).toMatchObject({
    status: 1,
    stderr: `error: --input-directory ${inputDirectory} ${cause}\n`,
  });
});

test("refuses to replace a tiles directory that it did not write", () => {
  const occupiedDirectory = createDirectory();
  mkdirSync(join(occupiedDirectory, "tiles"));

  expect(runProcessPhotos(cardDirectory, occupiedDirectory).stderr).toContain("holds tiles");
});

test("does not read its own GeoTIFF as a photo", () => {
  const directory = createDirectory();
  for (const name of ["report.json", "orthomosaic.tif"]) {
    copyFileSync(join(outputDirectory, name), join(directory, name));
  }

  expect(runProcessPhotos(directory, directory).stderr).toContain("holds no JPEG or TIFF file");
});
