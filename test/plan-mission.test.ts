import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createSquare } from "../packages/geo/test/shapes.ts";

const SCRIPT_PATH = join(import.meta.dirname, "../scripts/plan-mission.ts");

function runPlanner(areasHaByName, ...extraArguments) {
  const directory = mkdtempSync(join(tmpdir(), "plan-mission-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const features = Object.entries(areasHaByName).map(([name, areaHa]) => ({
    type: "Feature",
    properties: { name },
    geometry: createSquare(areaHa),
  }));
  const boundaryPath = join(directory, "farm.geojson");
  const outputDirectory = join(directory, "output");
  writeFileSync(boundaryPath, JSON.stringify({ type: "FeatureCollection", features }));
  const options = [
    `--boundary-file=${boundaryPath}`,
    `--output-directory=${outputDirectory}`,
    "--drone-model=mavic-3e",
    "--altitude-m=100",
  ];
  return {
    outputDirectory,
    ...spawnSync(process.execPath, [SCRIPT_PATH, ...options, ...extraArguments], {
      encoding: "utf8",
    }),
  };
}

test("plans.json lists planned and rejected fields", () => {
  const { outputDirectory } = runPlanner({ North: 40, Garden: 0.05 }, "--heading-deg", "0");

  expect(JSON.parse(readFileSync(join(outputDirectory, "plans.json"), "utf8"))).toMatchObject({
    plans: [
      { fieldName: "North", areaHa: expect.closeTo(40, 1), estPhotos: 15 * 24, estBatteries: 1 },
    ],
    rejectedFields: [{ fieldName: "Garden", reason: expect.stringContaining("0.1 ha") }],
  });
});

test("a single field gets a KMZ file per battery", () => {
  const { outputDirectory } = runPlanner({ North: 80 });

  expect(readdirSync(outputDirectory)).toEqual([
    "north-flight-01.kmz",
    "north-flight-02.kmz",
    "plans.json",
  ]);
});

test("an unusable setting exits with 1 and one line", () => {
  const { status, stderr } = runPlanner({ North: 40 }, "--side-overlap-pct", "95");

  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: Invalid sideOverlapPct.*\n$/);
});
