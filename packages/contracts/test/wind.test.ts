import { expect, test } from "vitest";
import { getWindSpeedAtHeightMs } from "../src/wind.ts";

const record = { windSpeedMs: 6, windSpeed80mMs: 9, windSpeed120mMs: 11 };

test.each([
  [10, 6],
  [40, 8],
  [80, 9],
  [120, 11],
])("the wind at %d m is %d m/s", (heightM, expectedSpeedMs) => {
  expect(getWindSpeedAtHeightMs(record, heightM)).toBeCloseTo(expectedSpeedMs);
});
