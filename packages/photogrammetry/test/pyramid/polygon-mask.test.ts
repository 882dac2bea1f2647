import { createPolygon, isInPolygon, unprojectWorldPixel } from "@cropmap/geo";
import { expect, test } from "vitest";
import { createPolygonMask } from "../../src/pyramid/index.ts";

const REGION = { z: 10, left: 5000, top: 90_000, width: 40, height: 30 };

function getPosition([x, y]) {
  return unprojectWorldPixel({ x: REGION.left + x, y: REGION.top + y }, REGION.z);
}

test("agrees with ray casting for a concave polygon with a hole that leaves the region", () => {
  const outerRing = [
    [-10.2, 3.3],
    [20.1, 9.7],
    [55.3, -8.1],
    [30.7, 41.2],
  ];
  const hole = [
    [22.2, 14.1],
    [31.9, 13.3],
    [26.1, 22.8],
  ];
  const polygon = createPolygon(outerRing.map(getPosition), [hole.map(getPosition)]);

  const mask = createPolygonMask(polygon, REGION);

  const getCenter = (index) => getPosition([(index % 40) + 0.5, Math.floor(index / 40) + 0.5]);
  expect(mask).toEqual(mask.map((_, index) => Number(isInPolygon(getCenter(index), polygon))));
});
