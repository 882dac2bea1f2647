import { expect, test } from "vitest";
import { getTileAt, getTileBounds, isInBounds, listTilesInBounds } from "../src/index.ts";
import { IOWA } from "./shapes.ts";

test("addresses the zoom 10 tile of central Berlin as 550/335", () => {
  expect(getTileAt({ lat: 52.52, lng: 13.405 }, 10)).toEqual({ z: 10, x: 550, y: 335 });
});

test("a tile's bounds contain the position that addresses it", () => {
  expect(isInBounds(IOWA, getTileBounds(getTileAt(IOWA, 20)))).toBe(true);
});

test("bounds around the origin intersect four tiles", () => {
  expect(listTilesInBounds([-1, -1, 1, 1], 3)).toHaveLength(4);
});
