import { calculateDistanceM } from "@cropmap/geo";
import { createRing, createSquareRing, IOWA } from "../../../../packages/geo/test/shapes.ts";
import { findLabelPlacement } from "../../src/features/fields/editor/label-position.ts";

const ZOOM = 15;

test("the area label is centered in a large boundary", () => {
  expect(findLabelPlacement(createSquareRing(40), ZOOM).position.lat).toBeCloseTo(IOWA.lat, 5);
});

test("the area label is above a boundary whose corners it would cover", () => {
  const corners = createSquareRing(0.2);

  expect(findLabelPlacement(corners, ZOOM).position.lat).toBeGreaterThan(corners[2].lat);
});

test("the area label is compact and beside a hole that fills the boundary's center line", () => {
  const hole = createRing([
    [-20, -180],
    [0, -60],
    [0, 60],
    [-20, 180],
  ]);

  const { position, isCompact } = findLabelPlacement([...createSquareRing(40), ...hole], 14);

  expect(isCompact).toBe(true);
  expect(Math.min(...hole.map((corner) => calculateDistanceM(corner, position)))).toBeGreaterThan(
    150,
  );
});
