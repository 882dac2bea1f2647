import { expect, test } from "vitest";
import { createPolygon, findBoundaryError } from "../src/index.ts";
import { createRing, createSquare } from "./shapes.ts";

test("accepts a 2,000 ha square", () => {
  expect(findBoundaryError(createSquare(2000))).toBeNull();
});

test("rejects two vertices", () => {
  expect(
    findBoundaryError(
      createPolygon(
        createRing([
          [0, 0],
          [100, 0],
        ]),
      ),
    ),
  ).toBe("too_few_vertices");
});

test("rejects crossing edges", () => {
  const ring = createRing([
    [0, 0],
    [200, 200],
    [200, 0],
    [0, 300],
  ]);

  expect(findBoundaryError(createPolygon(ring))).toBe("self_intersection");
});

test("rejects an area under 0.1 ha", () => {
  expect(findBoundaryError(createSquare(0.09))).toBe("area_too_small");
});
