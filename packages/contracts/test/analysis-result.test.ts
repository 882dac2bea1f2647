import { expect, test } from "vitest";
import { listWeedLocations, parseWeedMapResult } from "../src/weeds.ts";

test("reads weed points as longitude, latitude and area", () => {
  const weedMap = parseWeedMapResult('{"version":1,"points":[[-93.62,41.59,0.02]]}');

  expect(listWeedLocations(weedMap)).toEqual([{ lng: -93.62, lat: 41.59, areaM2: 0.02 }]);
});

test("refuses a result file of an unknown version", () => {
  expect(() => parseWeedMapResult('{"version":2}')).toThrow("version=2; expected 1");
});
