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

/** A ring of 19,998 vertices, whose odd vertices lie at `innerRadiusDeg`. */
function createStar(innerRadiusDeg) {
  const vertexCount = 19_998;
  return createPolygon(
    Array.from({ length: vertexCount }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / vertexCount;
      const radiusDeg = index % 2 === 0 ? 0.02 : innerRadiusDeg;
      return {
        lat: 41 + radiusDeg * Math.sin(angleRad),
        lng: -93 + radiusDeg * Math.cos(angleRad),
      };
    }),
  );
}

test("accepts a dense boundary with 2 m of noise", () => {
  expect(findBoundaryError(createStar(0.01998))).toBeNull();
});

test("refuses a boundary with too many overlapping edges to compare", () => {
  expect(findBoundaryError(createStar(0.001))).toBe("too_complex");
});
