import { findPopulationCell } from "@cropmap/contracts/plant-count";
import { createLocalProjection, SQUARE_METERS_PER_ACRE } from "@cropmap/geo";
import { cross, max, range, sum } from "d3-array";
import { expect, test } from "vitest";
import { summarizeCropAnalysis } from "../src/flight/index.ts";
import { countPhotoPlants } from "../src/flight/photo-results.ts";
import { createPlan, ROW_SPACING_CM } from "./support/photo-results.ts";

// One photo shows the whole field. Its x and y are meters east and north of the field's corner.

const FIELD_SIZE_M = 30;
const PHOTO_MARGIN_M = 1;
const ROW_SPACING_M = ROW_SPACING_CM / 100;
const SEED_SPACING_M = 0.2;
const FULL_POPULATION = SQUARE_METERS_PER_ACRE / (ROW_SPACING_M * SEED_SPACING_M);
/** A cell is 13.2 rows wide. */
const GRID = { westM: 0, southM: 0, cellSizeM: 10 };

function isInPhoto({ x, y }) {
  return Math.min(x, y) > -PHOTO_MARGIN_M && Math.max(x, y) < FIELD_SIZE_M + PHOTO_MARGIN_M;
}

function createStand(bearingDeg) {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  const toPixel = (acrossM, alongM) => ({
    x: acrossM * Math.cos(bearingRad) + alongM * Math.sin(bearingRad),
    y: alongM * Math.cos(bearingRad) - acrossM * Math.sin(bearingRad),
  });
  const rowOffsetsM = range(-44.8, 45, ROW_SPACING_M);
  const plants = cross(rowOffsetsM, range(-44.9, 45, SEED_SPACING_M), toPixel);
  const rowGaps = cross(rowOffsetsM, range(-45, 45), (acrossM, alongM) => [
    toPixel(acrossM, alongM),
    toPixel(acrossM + ROW_SPACING_M, alongM),
  ]);
  return {
    plants: plants.filter(isInPhoto),
    rowGaps: rowGaps.filter((gap) => gap.every(isInPhoto)),
    overgrownAreas: [],
  };
}

function removePlants(stand, isMissing) {
  return { ...stand, plants: stand.plants.filter((plant, index) => !isMissing(plant, index)) };
}

async function countStand(analysis, plan = { ...createPlan(FIELD_SIZE_M), grid: GRID }) {
  const photo = {
    task: { ground: plan.field, placement: "matched" },
    batchIndex: 0,
    indexInBatch: 0,
    window: { toGround: ({ x, y }) => ({ eastM: x, northM: y }) },
    analysis,
  };
  const photos = [{ count: countPhotoPlants(photo, plan), weeds: { reason: "too_coarse" } }];
  const { plantCount } = await summarizeCropAnalysis(plan, [{ photos }]);
  return plantCount;
}

function calculateMaxError({ cells }) {
  return max(cells, ({ plantsPerAcre }) => Math.abs(plantsPerAcre / FULL_POPULATION - 1));
}

function getCenterPopulationRatio(plantCount) {
  const { origin } = createPlan(FIELD_SIZE_M);
  const center = createLocalProjection(origin).toLatLng({ eastM: 15, northM: 15 });
  return findPopulationCell(plantCount, center).plantsPerAcre / FULL_POPULATION;
}

test.each([0, 1, 30, 89.5])(
  "every cell of a uniform stand with rows at %d° has its population",
  async (bearingDeg) => {
    expect(calculateMaxError(await countStand(createStand(bearingDeg)))).toBeLessThan(0.01);
  },
);

test("a sample that holds 14 rows in the width of 13.2 has the stand's population", async () => {
  expect(calculateMaxError(await countStand(createStand(0), createPlan(10)))).toBeLessThan(0.01);
});

test("a missing row lowers its cell by that row's share", async () => {
  const stand = removePlants(createStand(0), ({ x }) => Math.abs(x - 15) < ROW_SPACING_M / 2);

  expect(getCenterPopulationRatio(await countStand(stand))).toBeCloseTo(1 - ROW_SPACING_M / 10);
});

test("a thin stand keeps its lower population", async () => {
  const stand = removePlants(
    createStand(0),
    ({ x }, index) => Math.abs(x - 15) < 5.5 && index % 2 === 0,
  );

  expect(getCenterPopulationRatio(await countStand(stand))).toBeCloseTo(0.5);
});

test("overgrown ground takes no share of the plants beside it", async () => {
  // Four row spacings wide, with its west edge 2 cm from a visible row.
  const [westM, eastM] = [12.98, 12.98 + 4 * ROW_SPACING_M];
  const outline = [
    { x: westM, y: 0 },
    { x: eastM, y: 0 },
    { x: eastM, y: FIELD_SIZE_M },
    { x: westM, y: FIELD_SIZE_M },
  ];
  const stand = removePlants(createStand(0), ({ x }) => x > westM && x < eastM);

  const plantCount = await countStand({ ...stand, overgrownAreas: [outline] });

  expect(getCenterPopulationRatio(plantCount)).toBeCloseTo(1);
});

test("each plant in the field is counted whole, in one cell", async () => {
  const stand = createStand(0);
  const expectedCount = stand.plants.filter(
    ({ x, y }) => Math.min(x, y) > 0 && Math.max(x, y) < FIELD_SIZE_M,
  ).length;

  const { plantCount, cells } = await countStand(stand);

  expect(plantCount).toBe(expectedCount);
  expect(sum(cells, (cell) => cell.plantCount)).toBe(expectedCount);
});
