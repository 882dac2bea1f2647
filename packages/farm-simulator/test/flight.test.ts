import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { calculateDistanceM, isInPolygon } from "@cropmap/geo";
import { expect, onTestFinished, test } from "vitest";
import { CAMERAS, DEMO_AREA, planCaptures, resizeCamera, writeFlight } from "../src/index.ts";

test("a Mini 4 Pro at 120 m takes a photo every 32.5 m for 75 % overlap", () => {
  const [first, second] = planCaptures({ camera: CAMERAS["mini-4-pro"], altitudeM: 120 });

  expect(calculateDistanceM(first.tags.position, second.tags.position)).toBeCloseTo(32.5, 1);
});

test("sample points lie inside the area", () => {
  const captures = planCaptures({ pattern: { type: "point_sampling", spacingM: 20 } });

  expect(captures.map(({ tags }) => isInPolygon(tags.position, DEMO_AREA))).toEqual(
    Array(20).fill(true),
  );
});

test("an overlap of 100 % is rejected", () => {
  const pattern = { type: "grid", frontOverlapPct: 100, sideOverlapPct: 70 };

  expect(() => planCaptures({ pattern })).toThrow("spacingM=0");
});

test("editCapture replaces a capture", () => {
  const captures = planCaptures({
    editCapture: (capture, index) => ({ ...capture, brightness: index }),
  });

  expect(captures[3].brightness).toBe(3);
});

test("a multispectral capture is written under DJI's file names", async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), "farm-simulator-"));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));

  await writeFlight({
    outputDirectory,
    camera: resizeCamera(CAMERAS["mavic-3m"], 64),
    bandCamera: resizeCamera(CAMERAS["mavic-3m-bands"], 64),
    pattern: { type: "point_sampling", spacingM: 100 },
  });

  expect((await readdir(outputDirectory)).sort()).toEqual([
    "DJI_20260604160000_0001_D.JPG",
    "DJI_20260604160000_0001_MS_NIR.TIF",
    "DJI_20260604160000_0001_MS_R.TIF",
  ]);
});
