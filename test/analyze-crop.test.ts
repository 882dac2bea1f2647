import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import {
  createRows,
  createWeed,
  drawField,
} from "../packages/crop-analysis/test/support/drawn-field.ts";

const SCRIPT_PATH = join(import.meta.dirname, "../scripts/analyze-crop.ts");
const FIELD_JPEG = await drawField([...createRows(), createWeed(240, 328, 6)], { gsdCm: 0.8 });

function runAnalysis(filesByName, ...extraArguments) {
  const directory = mkdtempSync(join(tmpdir(), "analyze-crop-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, bytes] of Object.entries(filesByName))
    writeFileSync(join(directory, name), bytes);
  const options = [
    "--input-directory=.",
    "--output-directory=output",
    "--crop=corn",
    "--gsd-cm=0.8",
  ];
  return {
    outputDirectory: join(directory, "output"),
    ...spawnSync(process.execPath, [SCRIPT_PATH, ...options, ...extraArguments], {
      cwd: directory,
      encoding: "utf8",
    }),
  };
}

test("writes the plants and weeds in input pixels", () => {
  const { outputDirectory } = runAnalysis({ "plot.1.JPG": FIELD_JPEG });

  const { plants, weeds } = JSON.parse(readFileSync(join(outputDirectory, "plot.1.json"), "utf8"));
  expect(plants).toHaveLength(createRows().length);
  expect(weeds).toEqual([
    { x: expect.closeTo(300, 0), y: expect.closeTo(410, 0), areaM2: expect.closeTo(0.011, 2) },
  ]);
});

test("writes two files for each image, and skips other files", () => {
  const { outputDirectory } = runAnalysis({
    "a.jpeg": FIELD_JPEG,
    "._a.jpeg": "",
    "notes.txt": "",
  });

  expect(readdirSync(outputDirectory).sort()).toEqual(["a.jpg", "a.json"]);
});

test.each([
  ["a directory with no image", {}, [], "has no JPEG"],
  ["a truncated image", { "a.jpg": FIELD_JPEG.subarray(0, 5000) }, [], "Cannot decode a.jpg"],
  ["a GSD of 0", { "a.jpg": FIELD_JPEG }, ["--gsd-cm=0"], "--gsd-cm"],
  [
    "two images of one name",
    { "a.jpg": FIELD_JPEG, "a.jpeg": FIELD_JPEG },
    [],
    "both write a.json",
  ],
  [
    "output into the input directory",
    { "a.jpg": FIELD_JPEG },
    ["--output-directory=."],
    "would replace",
  ],
])("exits with 1 and one line for %s", (_, filesByName, extraArguments, message) => {
  const { status, stderr } = runAnalysis(filesByName, ...extraArguments);

  expect(status).toBe(1);
  expect(stderr.trim().split("\n")).toEqual([expect.stringContaining(message)]);
});
