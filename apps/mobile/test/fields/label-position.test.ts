import { createSquareRing, IOWA } from "../../../../packages/geo/test/shapes.ts";
import { findLabelPosition } from "../../src/features/fields/editor/label-position.ts";

const ZOOM = 15;

test("the area label is centered in a large boundary", () => {
  expect(findLabelPosition(createSquareRing(40), ZOOM).lat).toBeCloseTo(IOWA.lat, 5);
});

test("the area label is above a boundary whose corners it would cover", () => {
  const corners = createSquareRing(0.2);

  expect(findLabelPosition(corners, ZOOM).lat).toBeGreaterThan(corners[2].lat);
});
