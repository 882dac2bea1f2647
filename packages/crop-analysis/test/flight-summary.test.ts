import { MAX_WEED_POINT_COUNT } from "@cropmap/contracts/weeds";
import { SQUARE_METERS_PER_ACRE } from "@cropmap/geo";
import { cross, range } from "d3-array";
import { describe, expect, test } from "vitest";
import { summarizeCropAnalysis } from "../src/flight/index.ts";
import { createPhotoResult, createPlan, createWeed } from "./support/photo-results.ts";

/** Each photo shows 100 m² of a 4 ha field. */
function summarizePhotos(photoOptions, planting) {
  const plan = createPlan(200, planting);
  const photos = photoOptions.map((options, index) =>
    createPhotoResult(plan, { eastM: 100, northM: 100 + 20 * index }, options),
  );
  return summarizeCropAnalysis(plan, [{ photos }]);
}

describe("population", () => {
  const CAMERA_POPULATION = 8 * SQUARE_METERS_PER_ACRE;

  test("takes its scale from the camera where the field has no row spacing", async () => {
    const { plantCount } = await summarizePhotos([{ plantCount: 800 }]);

    expect(plantCount).toMatchObject({
      plantsPerAcre: Math.round(CAMERA_POPULATION),
      scaleSource: "camera",
    });
  });

  test("changes with the square of the scale that the row spacing gives", async () => {
    const { plantCount } = await summarizePhotos([{ plantCount: 800, rowSpacingCm: 72 }], {
      rowSpacingCm: 76,
    });

    expect(plantCount).toMatchObject({
      plantsPerAcre: Math.round(CAMERA_POPULATION * (72 / 76) ** 2),
      scaleSource: "row_spacing",
    });
  });

  test("reports a mismatch for a row spacing that matched photos contradict", async () => {
    const { plantCount } = await summarizePhotos([{ plantCount: 800, rowSpacingCm: 91 }], {
      rowSpacingCm: 76,
    });

    expect(plantCount).toMatchObject({
      plantsPerAcre: Math.round(CAMERA_POPULATION),
      scaleSource: "row_spacing_mismatch",
      measuredRowSpacingCm: 91,
    });
  });

  test("has the Student interval of its samples", async () => {
    const { plantCount } = await summarizePhotos(
      [700, 800, 900].map((count) => ({ plantCount: count })),
    );

    const standardError = SQUARE_METERS_PER_ACRE / Math.sqrt(3);
    expect(plantCount.marginPlantsPerAcre / standardError).toBeCloseTo(4.303, 2);
  });

  test("is classed by emergence against the seeding rate", async () => {
    const photos = [0, 550, 700, 760, 820].map((count) => ({ plantCount: count }));

    const { plantCount } = await summarizePhotos(photos, { seedingRatePerAcre: 34_000 });

    expect(plantCount.classes.map(({ minPlantsPerAcre }) => minPlantsPerAcre)).toEqual([
      null,
      20_000,
      26_000,
      30_000,
      32_000,
    ]);
    expect(plantCount.cells.map(({ classIndex }) => classIndex)).toEqual([0, 1, 2, 3, 4]);
  });

  test("joins a narrow strip to the neighboring cell", async () => {
    const plan = { ...createPlan(22), grid: { westM: 0, southM: 0, cellSizeM: 10 } };
    const photos = [
      createPhotoResult(plan, { eastM: 15, northM: 5 }, { plantCount: 800 }),
      createPhotoResult(plan, { eastM: 21, northM: 5 }, { plantCount: 9, sizeM: 2 }),
    ];

    const { plantCount } = await summarizeCropAnalysis(plan, [{ photos }]);

    expect(plantCount.cells).toMatchObject([{ plantCount: 809, examinedAreaM2: 104 }]);
  });

  test("has the most common reason where no photo gave a count", async () => {
    const photos = ["closed_canopy", "blurred", "blurred"].map((reason) => ({
      count: { reason },
      weeds: { reason },
    }));

    const { plantCount } = await summarizeCropAnalysis(createPlan(200), [{ photos }]);

    expect(plantCount).toEqual({ version: 1, status: "no_result", reason: "blurred" });
  });
});

describe("weed patches", () => {
  const createLattice = (startM, endM, stepM) =>
    cross(range(startM, endM, stepM), range(startM, endM, stepM), (eastM, northM) =>
      createWeed(eastM, northM),
    );

  test("are ranked by area, and single weeds by leaf area", async () => {
    const detections = [
      createWeed(20, 20, 0.01),
      createWeed(60, 20, 0.05),
      createWeed(100, 20),
      createWeed(103, 20),
      createWeed(106, 20),
    ];

    const { weeds } = await summarizePhotos([{ sizeM: 200, weeds: detections }]);

    expect(weeds.patches).toMatchObject([
      { rank: 1, weedCount: 3 },
      { rank: 2, leafAreaM2: 0.05 },
      { rank: 3, leafAreaM2: 0.01 },
    ]);
  });

  test("end at the boundary", async () => {
    const { weeds } = await summarizePhotos([{ sizeM: 200, weeds: [createWeed(0.5, 50)] }]);

    const longitudes = weeds.patches[0].outline.coordinates.flat(2).map(([lng]) => lng);
    expect(Math.min(...longitudes)).toBe(createPlan(200).origin.lng);
  });

  test("isolate the dense cluster of a field with weeds everywhere", async () => {
    const detections = [...createLattice(1, 200, 3.5), ...createLattice(50.2, 60, 0.5)];

    const { weeds } = await summarizePhotos([{ sizeM: 200, weeds: detections }]);

    expect(weeds.patches[0].areaM2).toBeGreaterThan(100);
    expect(weeds.patches[0].areaM2).toBeLessThan(250);
  });

  test("keep every weed in the totals when points are merged", async () => {
    const detections = createLattice(10, 50, 0.25);

    const { weeds } = await summarizePhotos([{ sizeM: 200, weeds: detections }]);

    expect(weeds.points.length).toBeLessThanOrEqual(MAX_WEED_POINT_COUNT);
    expect(weeds).toMatchObject({ weedCount: 25_600, leafAreaM2: 256 });
  });
});
