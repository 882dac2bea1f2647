import { expect, test } from "vitest";
import { formatHexColor } from "../src/color-ramps.ts";
import {
  calculateAreaBelowM2,
  getIndexClassLabel,
  getIndexColor,
  getScaleRange,
  listIndexClasses,
} from "../src/index-legend.ts";

const UNIT_RANGE = { min: 0, max: 1 };

/** 5 m² at -0.5, 10 m² at 0.2 and 30 m² at 1. */
const STATISTICS = {
  histogramAreasM2: Object.assign(new Array(400).fill(0), { 100: 5, 240: 10, 399: 30 }),
};

function createSummary(min, max) {
  return { vegetationIndex: "ndvi", statistics: { percentileRange: { min, max } } };
}

test("keeps the fixed scale whatever the field's values", () => {
  expect(getScaleRange(createSummary(0.42, 0.83), "fixed")).toEqual(UNIT_RANGE);
});

test("stretches the field scale to round limits around the field's values", () => {
  expect(getScaleRange(createSummary(0.42, 0.83), "field")).toEqual({ min: 0.4, max: 0.85 });
});

test("gives a uniform field a scale of nonzero width", () => {
  expect(getScaleRange(createSummary(0.5, 0.5), "field")).toEqual({ min: 0.5, max: 0.55 });
});

test.each([
  ["red-yellow-green", -0.3, "#a50026"],
  ["red-yellow-green", 1, "#006837"],
  ["viridis", 0, "#440154"],
  ["viridis", 1, "#fde725"],
])("%s shows %d as %s", (ramp, value, expected) => {
  expect(formatHexColor(getIndexColor(value, { ramp, range: UNIT_RANGE }))).toBe(expected);
});

test("puts a value on a class limit in the upper class", () => {
  expect(getIndexClassLabel(0.6, UNIT_RANGE)).toBe("high");
});

test("counts values outside the scale in the outer classes", () => {
  const classes = listIndexClasses(STATISTICS, { ramp: "viridis", range: UNIT_RANGE });

  expect(classes.map(({ areaM2 }) => areaM2)).toEqual(
    [5, 10, 0, 0, 30].map((area) => expect.closeTo(area)),
  );
});

test("measures the area below a value", () => {
  expect(calculateAreaBelowM2(STATISTICS, 0.45)).toBeCloseTo(15);
});
