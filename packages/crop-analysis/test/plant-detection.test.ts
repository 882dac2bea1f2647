import { range } from "d3-array";
import { beforeAll, describe, expect, test } from "vitest";
import {
  analyzeField,
  createPlant,
  createRows,
  createWeed,
  FIELD_SIZE_CM,
  hashToUnit,
  isInField,
  ROW_SPACING_CM,
  scatterWeeds,
} from "./support/drawn-field.ts";
import { matchPoints } from "./support/scoring.ts";

const MATCH_RADIUS_CM = 4;

function createCurvedRows(innerRadius) {
  return range(innerRadius, innerRadius + 2 * FIELD_SIZE_CM, ROW_SPACING_CM)
    .flatMap((radius) =>
      range(0, 1, 20 / radius).map((angleRad) =>
        createPlant(radius * Math.cos(angleRad) - innerRadius, radius * Math.sin(angleRad)),
      ),
    )
    .filter(isInField);
}

const LAYOUTS = {
  "straight rows": createRows(),
  "diagonal rows": createRows({ angleDeg: 37 }),
  "rows 30 cm apart": createRows({ angleDeg: 100, rowSpacing: 30, seedSpacing: 12, radius: 2.5 }),
  "rows that curve with a radius of 15 m": createCurvedRows(1500),
  "rows that end at a headland": [
    ...createRows().filter(({ x }) => x < 270),
    ...createRows({ angleDeg: 90 }).filter(({ x }) => x > 290),
  ].map(({ x, y }) => createPlant(x + 3, y + 3)),
  "a narrow gap between planter passes": createRows().map((plant) =>
    plant.y > 310 ? { ...plant, y: plant.y - 15 } : plant,
  ),
  "twin rows": createRows({ rowSpacing: 76, seedSpacing: 16 }).map((plant) => ({
    ...plant,
    y: plant.y + (plant.x % 32 < 16 ? 10 : -10),
  })),
  "a stand with half of its plants missing": createRows({ angleDeg: 15 }).filter(
    (_, index) => hashToUnit(index) < 0.5,
  ),
  "plants that touch": createRows({ angleDeg: 60, radius: 11 }),
};

describe.each(Object.entries(LAYOUTS))("%s", (_, plants) => {
  let analysis;
  beforeAll(async () => {
    analysis = await analyzeField(plants);
  });

  test("has at most 1 % false positives and false negatives", () => {
    const matchCount = matchPoints(plants, analysis.plants, MATCH_RADIUS_CM).size;

    const errorCount = plants.length + analysis.plants.length - 2 * matchCount;
    expect(errorCount).toBeLessThanOrEqual(0.01 * plants.length);
  });

  test("reports no crop plant as a weed", () => {
    expect(analysis).toMatchObject({ weeds: [], noWeedMapReason: null });
  });
});

test("counts no plant in a 2 m skip", async () => {
  const isInSkip = ({ x, y }) => Math.abs(y - 300) < 30 && x > 190 && x < 390;

  const { plants } = await analyzeField(createRows().filter((plant) => !isInSkip(plant)));

  expect(plants.length).toBeGreaterThan(200);
  expect(plants.filter(isInSkip)).toEqual([]);
});

test("counts two corn seedlings that touch as two", async () => {
  const plants = [...createRows(), createPlant(327, 301)];

  const analysis = await analyzeField(plants, { crop: "corn" });

  expect(analysis.plants).toHaveLength(plants.length);
});

test("counts every row when the stated row spacing is twice the real one", async () => {
  const analysis = await analyzeField(createRows(), { rowSpacingCm: 2 * ROW_SPACING_CM });

  expect(analysis.plants).toHaveLength(createRows().length);
});

test.each([
  ["red", [150, 84, 62]],
  ["gray", [120, 122, 118]],
  ["black", [42, 38, 36]],
])("counts the same on %s soil", async (_, soilColor) => {
  const analysis = await analyzeField(createRows(), { soilColor });

  expect(analysis.plants).toHaveLength(createRows().length);
});

test("counts no plant under a solid mat of weeds", async () => {
  const { plants } = await analyzeField([...createRows(), createWeed(300, 300, 110)]);

  expect(plants.length).toBeGreaterThan(150);
  expect(plants.filter(({ x, y }) => Math.hypot(x - 300, y - 300) < 90)).toEqual([]);
});

describe("a reason and no plants", () => {
  const mergedPlants = createRows({ seedSpacing: 3 }).map((plant, index) => ({
    ...plant,
    radius: 5 + 4 * hashToUnit(index),
  }));

  test.each([
    ["bare_soil", "bare soil", [], {}],
    ["closed_canopy", "rows that have closed", createRows({ radius: 29 }), {}],
    ["closed_canopy", "plants that have merged along the row", mergedPlants, {}],
    ["no_rows", "scattered plants", scatterWeeds(300), {}],
    ["blurred", "a defocused photo", createRows(), { blurCm: 3 }],
    ["too_coarse", "1.2 cm/px", createRows(), { gsdCm: 1.2 }],
    ["drilled_crop", "wheat", createRows(), { crop: "wheat" }],
    ["fallow", "a fallow field", scatterWeeds(20), { crop: "fallow" }],
  ])("%s for %s", async (noCountReason, _, plants, options) => {
    expect(await analyzeField(plants, options)).toMatchObject({ noCountReason, plants: [] });
  });
});
