import { createPolygon, toRadians } from "@cropmap/geo";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { createRing, createSquare } from "../../geo/test/shapes.ts";
import { calculateHeadingExcessPct, planTestMission, U_SHAPE } from "./support.ts";

test.each([
  [4, { altitudeM: 100 }],
  [40, { altitudeM: 120 }],
  [100, { altitudeM: 60 }],
  [40, { altitudeM: 20, pattern: "point_sampling", sampleSpacingM: 30 }],
])("the lines of a %d ha square are parallel to its sides with %o", (areaHa, settings) => {
  const { plan } = planTestMission({ boundary: createSquare(areaHa), ...settings });

  expect(plan.headingDeg).toBeOneOf([0, 90]);
});

test("a square gets no slight skew even where that saves a battery", () => {
  const { plan } = planTestMission({
    boundary: createSquare(500),
    droneModelId: "mini-4-pro",
    altitudeM: 120,
  });

  const skewDeg = Math.min(plan.headingDeg % 90, 90 - (plan.headingDeg % 90));
  expect(skewDeg).not.toBeOneOf(range(1, 10));
});

test("a small field with many vertices gets the shortest of all headings", () => {
  const offsetsM = Array.from({ length: 360 }, (_, angleDeg) => {
    const angleRad = toRadians(angleDeg);
    const radiusM = 66 + 6 * Math.cos(3 * angleRad + 1) + 3 * Math.sin(2 * angleRad);
    return [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)];
  });

  expect(calculateHeadingExcessPct(createPolygon(createRing(offsetsM)))).toBeLessThan(0.1);
});

test("the automatic heading is the shortest of all headings on a long field", () => {
  const boundary = createPolygon(
    createRing([
      [0, 0],
      [600, 800],
      [696, 728],
      [96, -72],
    ]),
  );

  const minutes = Array.from(
    { length: 180 },
    (_, headingDeg) => planTestMission({ boundary, headingDeg }).plan.estFlightMin,
  );

  expect(planTestMission({ boundary }).plan.estFlightMin).toBe(Math.min(...minutes));
});

test("the applied automatic heading reproduces the lines", () => {
  const { plan } = planTestMission({ boundary: U_SHAPE });

  expect(planTestMission({ boundary: U_SHAPE, headingDeg: plan.headingDeg }).plan.lines).toEqual(
    plan.lines,
  );
});

test("heading 0 is not mistaken for automatic", () => {
  const boundary = createPolygon(
    createRing([
      [0, 0],
      [900, 0],
      [900, 100],
      [0, 100],
    ]),
  );

  expect(planTestMission({ boundary, headingDeg: 0 }).plan).toMatchObject({
    headingDeg: 0,
    isHeadingAutomatic: false,
  });
});
