import { getHalfPlaneInsetM, type HalfPlane, listValleySides } from "./creeks.ts";
import { interpolateValue } from "./interpolation.ts";
import {
  type Box,
  type Circle,
  getBoxCenter,
  getBoxInsetM,
  getCircleInsetM,
  listBoxCorners,
  type Point,
} from "./plane.ts";

/** A box, a box cut by a valley, or the circle of a center pivot. */
export interface FieldShape {
  box: Box;
  valleySide: HalfPlane | null;
  pivot: Circle | null;
}

const MIN_FIELD_DEPTH_M = 90;
const PIVOT_VERTEX_COUNT = 72;

/** The parts of `box` that a valley leaves arable. */
export function listFieldShapes(box: Box): FieldShape[] {
  const shapes: FieldShape[] = [];
  for (const side of listValleySides(box)) {
    const insetsM = listBoxCorners(box).map(({ x, y }) => getHalfPlaneInsetM(side, x, y));
    if (Math.max(...insetsM) < MIN_FIELD_DEPTH_M) continue;
    shapes.push({ box, valleySide: Math.min(...insetsM) < 0 ? side : null, pivot: null });
  }
  return shapes;
}

/** Returns `shape` unchanged if a valley cuts it. */
export function inscribePivot(shape: FieldShape): FieldShape {
  if (shape.valleySide) return shape;
  const { box } = shape;
  const { x, y } = getBoxCenter(box);
  return { box, valleySide: null, pivot: { x, y, radiusM: (box.right - box.left) / 2 } };
}

export function getShapeInsetM(
  { box, valleySide, pivot }: FieldShape,
  x: number,
  y: number,
): number {
  if (pivot) return getCircleInsetM(pivot, x, y);
  const insetM = getBoxInsetM(box, x, y);
  return valleySide ? Math.min(insetM, getHalfPlaneInsetM(valleySide, x, y)) : insetM;
}

export function listShapeVertices({ box, valleySide, pivot }: FieldShape): Point[] {
  if (pivot) {
    return Array.from({ length: PIVOT_VERTEX_COUNT }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / PIVOT_VERTEX_COUNT;
      return {
        x: pivot.x + pivot.radiusM * Math.cos(angleRad),
        y: pivot.y - pivot.radiusM * Math.sin(angleRad),
      };
    });
  }
  return valleySide ? clipRing(listBoxCorners(box), valleySide) : listBoxCorners(box);
}

/** Sutherland-Hodgman clipping. */
function clipRing(ring: Point[], halfPlane: HalfPlane): Point[] {
  return ring.flatMap((start, index) => {
    const end = ring[(index + 1) % ring.length];
    const startInsetM = getHalfPlaneInsetM(halfPlane, start.x, start.y);
    const endInsetM = getHalfPlaneInsetM(halfPlane, end.x, end.y);
    const vertices = startInsetM >= 0 ? [start] : [];
    if (startInsetM * endInsetM < 0) {
      const weight = startInsetM / (startInsetM - endInsetM);
      vertices.push({
        x: interpolateValue(start.x, end.x, weight),
        y: interpolateValue(start.y, end.y, weight),
      });
    }
    return vertices;
  });
}
