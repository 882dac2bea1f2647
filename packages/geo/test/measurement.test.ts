import { expect, test } from "vitest";
import {
  calculateAreaHa,
  calculateDistanceM,
  createLocalProjection,
  createPolygon,
  isInPolygon,
} from "../src/index.ts";
import { createSquare, createSquareRing, IOWA } from "./shapes.ts";

test.each([0, 41.6, -35, 70])(
  "a projected 5 km offset matches the geodesic at latitude %d",
  (lat) => {
    const projection = createLocalProjection({ lat, lng: 10 });

    const position = projection.toLatLng({ eastM: 3000, northM: 4000 });

    expect(Math.abs(calculateDistanceM(projection.origin, position) - 5000)).toBeLessThan(0.02);
  },
);

test("toLocal inverts toLatLng", () => {
  const projection = createLocalProjection(IOWA);

  const point = projection.toLocal(projection.toLatLng({ eastM: -4000, northM: 2500 }));

  expect(point).toEqual({ eastM: expect.closeTo(-4000, 5), northM: expect.closeTo(2500, 5) });
});

test.each([0, 41.6, -35, 60])("a 40 ha square measures 40 ha at latitude %d", (lat) => {
  expect(calculateAreaHa(createSquare(40, { lat, lng: 10 }))).toBeCloseTo(40, 3);
});

test("holes are subtracted from the area", () => {
  expect(calculateAreaHa(createPolygon(createSquareRing(40), [createSquareRing(5)]))).toBeCloseTo(
    35,
    3,
  );
});

test("a position inside a hole is outside the polygon", () => {
  expect(isInPolygon(IOWA, createPolygon(createSquareRing(40), [createSquareRing(5)]))).toBe(false);
});
