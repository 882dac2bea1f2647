import { createPolygon, toRadians } from "@cropmap/geo";
import { chunk, range } from "es-toolkit";
import { createRing } from "../../../../../packages/geo/test/shapes.ts";

/** Each ring lists meters east and north of the simulated farm's center, in alternation. */
function createShape(...rings: number[][]) {
  const [outerRing, ...holes] = rings.map((offsetsM) => createRing(chunk(offsetsM, 2)));
  return createPolygon(outerRing, holes);
}

export const FIELD_SHAPES = {
  triangle: createShape([-1100, -300, -400, 300, -1100, 300]),
  ell: createShape([-300, 400, 50, 400, 50, 700, 300, 700, 300, 1000, -300, 1000]),
  strip: createShape([420, 400, 720, 400, 720, 1000, 420, 1000]),
  pivot: createShape(
    range(0, 360, 6)
      .map(toRadians)
      .flatMap((angleRad) => [-760 + 380 * Math.cos(angleRad), 760 + 380 * Math.sin(angleRad)]),
  ),
  withHoles: createShape(
    [-310, -310, 160, -310, 320, -150, 320, 320, -310, 320],
    [-220, 60, -70, 50, -60, 200, -210, 210],
    [60, -200, 190, -130, 70, -70],
  ),
};
