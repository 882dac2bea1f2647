import { expect, test } from "vitest";
import { calculateNdvi, calculateVari } from "../../src/vegetation-index/index.ts";

test("computes NDVI", () => {
  expect(calculateNdvi(0.00703345, 0.0427961)).toBeCloseTo(0.7177, 4);
});

test("has no NDVI where both bands are black", () => {
  expect(calculateNdvi(0, 0)).toBeNaN();
});

test("computes VARI", () => {
  expect(calculateVari(80, 120, 40)).toBe(0.25);
});

test("has no VARI where blue cancels the denominator", () => {
  expect(calculateVari(60, 90, 149)).toBeNaN();
});
