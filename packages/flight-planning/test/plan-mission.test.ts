import { missionPlanSchema } from "@cropmap/contracts/mission-plan";
import { calculateDistanceM, createPolygon } from "@cropmap/geo";
import { expect, test } from "vitest";
import { createSquare, createSquareRing, IOWA } from "../../geo/test/shapes.ts";
import { fromLocal, listPhotoPositions, planTestMission, toLocal, U_SHAPE } from "./support.ts";

test("a plan satisfies the stored schema", () => {
  const { plan } = planTestMission();

  expect(missionPlanSchema.parse(plan)).toEqual(plan);
});

test("no photo is taken across the notch of a concave field", () => {
  const { plan } = planTestMission({ boundary: U_SHAPE, headingDeg: 90 });

  const inNotch = listPhotoPositions(plan)
    .map(toLocal)
    .filter(({ eastM, northM }) => eastM > 315 && eastM < 585 && northM > 325);
  expect(inNotch).toEqual([]);
});

test("one arm of a concave field is finished before the other", () => {
  const { plan } = planTestMission({ boundary: U_SHAPE, headingDeg: 90 });

  const isWest = listPhotoPositions(plan)
    .map(toLocal)
    .filter(({ northM }) => northM > 350)
    .map(({ eastM }) => eastM < 450);
  expect(isWest.filter((value, index) => index > 0 && value !== isWest[index - 1])).toHaveLength(1);
});

test("no photo is taken in the middle of a large hole", () => {
  const { plan } = planTestMission({
    boundary: createPolygon(createSquareRing(40), [createSquareRing(9)]),
  });

  expect(
    Math.min(...listPhotoPositions(plan).map((position) => calculateDistanceM(position, IOWA))),
  ).toBeGreaterThan(110);
});

test("the smallest field gets enough photos to align", () => {
  expect(planTestMission({ boundary: createSquare(0.11), altitudeM: 120 }).plan.estPhotos).toBe(6);
});

test("2,000 ha at 20 m and 90 % overlap is planned as lines, not as millions of positions", () => {
  const { plan } = planTestMission({
    boundary: createSquare(2000),
    altitudeM: 20,
    frontOverlapPct: 90,
    sideOverlapPct: 90,
  });

  expect(plan.estPhotos).toBeGreaterThan(3_000_000);
  expect(JSON.stringify(plan).length).toBeLessThan(300_000);
});

test("lines beyond one battery's reach are marked instead of refused", () => {
  const { segments } = planTestMission({
    boundary: createSquare(2000),
    droneModelId: "mini-4-pro",
  });

  const runs = segments.flatMap((segment) => segment.runs);
  expect(runs[0].isOutOfRange).toBe(false);
  expect(runs.some((run) => run.isOutOfRange)).toBe(true);
});

test("a home 50 km away is estimated as if the pilot moved to the field", () => {
  const { segments } = planTestMission({ homePoint: fromLocal({ eastM: 50_000, northM: 0 }) });

  expect(segments).toMatchObject([{ needsNewHome: true }]);
});

test("the footprint of every sample stays 10 m from the edge", () => {
  const { plan } = planTestMission({
    boundary: createSquare(36),
    pattern: "point_sampling",
    altitudeM: 20,
    sampleSpacingM: 30,
    headingDeg: 0,
  });

  const points = listPhotoPositions(plan).map(toLocal);
  expect(Math.max(...points.map(({ eastM }) => Math.abs(eastM)))).toBeLessThan(300 - 10 - 28.3 / 2);
  expect(Math.max(...points.map(({ northM }) => Math.abs(northM)))).toBeLessThan(
    300 - 10 - 21.1 / 2,
  );
});

test("samples are spread so that they never overlap", () => {
  const { plan } = planTestMission({
    pattern: "point_sampling",
    altitudeM: 100,
    sampleSpacingM: 20,
  });

  expect(plan.photoIntervalM).toBeCloseTo(141.6, 1);
});

test("samples use the camera's full resolution", () => {
  const { plan } = planTestMission({
    droneModelId: "mini-4-pro",
    pattern: "point_sampling",
    altitudeM: 20,
  });

  expect(plan.gsdCm).toBeCloseTo(0.36, 2);
});

test("a sampling estimate includes the camera's time at each stop", () => {
  const sampling = { pattern: "point_sampling", altitudeM: 20, headingDeg: 0 };
  const slower = planTestMission({ ...sampling, droneModelId: "mavic-3e" }).plan;
  const faster = planTestMission({ ...sampling, droneModelId: "matrice-4e" }).plan;

  expect((slower.estFlightMin - faster.estFlightMin) * 60).toBeCloseTo(
    slower.estPhotos * (0.7 - 0.5),
  );
});

test.each([
  [{ altitudeM: 121 }, "altitudeM"],
  [{ sideOverlapPct: 100 }, "sideOverlapPct"],
  [{ speedMs: NaN }, "speedMs"],
  [{ droneModelId: "phantom-4" }, "phantom-4"],
  [{ captureType: "multispectral" }, "no multispectral camera"],
  [{ altitudeM: 30, obstacleHeightM: 25 }, "obstacleHeightM=25"],
  [{ droneModelId: "mini-4-pro", altitudeM: 20, frontOverlapPct: 90 }, "below the minimum"],
])("%o is refused", (options, expectedMessage) => {
  expect(() => planTestMission(options)).toThrow(expectedMessage);
});
