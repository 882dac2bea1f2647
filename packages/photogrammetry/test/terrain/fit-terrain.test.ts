import { cross, range } from "d3-array";
import { expect, test } from "vitest";
import { fitTerrain } from "../../src/terrain/fit-terrain.ts";
import { getTerrainHeightM } from "../../src/terrain/index.ts";

const CENTER = { eastM: 0, northM: 0 };

/** Samples `getHeightM` every 2 m; a null height leaves a gap. */
function fitSurface(getHeightM) {
  const points = cross(range(-80, 81, 2), range(-80, 81, 2), (eastM, northM) => [
    eastM,
    northM,
    getHeightM(eastM, northM),
  ]);
  return fitTerrain(new Float64Array(points.filter(([, , upM]) => upM !== null).flat()), 2);
}

test("follows a hill of 30 m to within 5 cm", () => {
  const terrain = fitSurface(
    (eastM, northM) => 30 * Math.exp(-(eastM ** 2 + northM ** 2) / 60 ** 2),
  );

  expect(getTerrainHeightM(terrain, CENTER)).toBeCloseTo(30, 1);
});

test("stays on the ground under a single tree", () => {
  const terrain = fitSurface((eastM, northM) => (Math.hypot(eastM, northM) < 4 ? 12 : 0));

  expect(getTerrainHeightM(terrain, CENTER)).toBeLessThan(0.5);
});

test("carries a slope across a gap", () => {
  const terrain = fitSurface((eastM, northM) =>
    Math.hypot(eastM, northM) < 25 ? null : eastM / 20,
  );

  expect(getTerrainHeightM(terrain, { eastM: 10, northM: 0 })).toBeCloseTo(0.5, 1);
});
