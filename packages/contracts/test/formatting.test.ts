import { expect, test } from "vitest";
import {
  formatCompassPoint,
  formatDistance,
  formatDuration,
  formatFieldArea,
  formatPopulation,
  formatSpeed,
} from "../src/formatting.ts";

test("formats a field area in hectares and acres", () => {
  expect(formatFieldArea(40)).toBe("40 ha (98.8 ac)");
});

test.each([
  [189, "imperial", "620 ft"],
  [3219, "imperial", "2 mi"],
  [865_200, "imperial", "538 mi"],
  [1500, "metric", "1.5 km"],
] as const)("formats %d m in %s units as %s", (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test("converts meters per second to miles per hour", () => {
  expect(formatSpeed(10, "imperial")).toBe("22 mph");
});

test("converts a population to plants per hectare", () => {
  expect(formatPopulation(31_200, "metric")).toBe("77,100 plants/ha");
});

test("formats a duration over an hour in hours and minutes", () => {
  expect(formatDuration(7500)).toBe("2 h 5 min");
});

test("wraps a bearing near 360° to north", () => {
  expect(formatCompassPoint(350)).toBe("N");
});
