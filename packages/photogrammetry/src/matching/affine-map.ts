import type { ImagePoint } from "../camera/index.ts";
import type { Match } from "./descriptor-matching.ts";

/** The derivatives of one image's coordinates by another's. */
export interface LinearMap {
  xByX: number;
  xByY: number;
  yByX: number;
  yByY: number;
}

/** Takes the neighborhood of `from` in one image to that of `to` in another. */
export interface AffineMap extends LinearMap {
  from: ImagePoint;
  to: ImagePoint;
}

/** Across a line of matches with less spread than this, a fit falls back on a pure rotation. */
const RIDGE_SPREAD_PX = 10;
const MAX_SCALE = 1.5;
const MAX_ANISOTROPY = 0.15;

/** `angleRad` is clockwise in the image. */
export function createRotationMap(angleRad: number): LinearMap {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return { xByX: cos, xByY: -sin, yByX: sin, yByY: cos };
}

export function calculateMapAngleRad({ xByX, xByY, yByX, yByY }: LinearMap): number {
  return Math.atan2(yByX - xByY, xByX + yByY);
}

/** Whether two downward photos of one flight can be related by `map`. */
export function isPlausibleMap({ xByX, xByY, yByX, yByY }: LinearMap): boolean {
  const scale = Math.hypot(xByX + yByY, yByX - xByY) / 2;
  const anisotropy = Math.hypot(xByX - yByY, yByX + xByY) / 2 / scale;
  return scale < MAX_SCALE && scale > 1 / MAX_SCALE && anisotropy < MAX_ANISOTROPY;
}

export function applyAffineMap(map: AffineMap, x: number, y: number): ImagePoint {
  const offsetX = x - map.from.x;
  const offsetY = y - map.from.y;
  return {
    x: map.to.x + map.xByX * offsetX + map.xByY * offsetY,
    y: map.to.y + map.yByX * offsetX + map.yByY * offsetY,
  };
}

/** The affine map whose linear part is `numerator` · `denominator`⁻¹. */
export function divideMaps(
  numerator: LinearMap,
  denominator: LinearMap,
  from: ImagePoint,
  to: ImagePoint,
): AffineMap {
  const { xByX, xByY, yByX, yByY } = denominator;
  const determinant = xByX * yByY - xByY * yByX;
  return {
    xByX: (numerator.xByX * yByY - numerator.xByY * yByX) / determinant,
    xByY: (numerator.xByY * xByX - numerator.xByX * xByY) / determinant,
    yByX: (numerator.yByX * yByY - numerator.yByY * yByX) / determinant,
    yByY: (numerator.yByY * xByX - numerator.yByX * xByY) / determinant,
    from,
    to,
  };
}

function calculateCentroids(matches: Match[]): { from: ImagePoint; to: ImagePoint } {
  let [firstX, firstY, secondX, secondY] = [0, 0, 0, 0];
  for (const match of matches) {
    firstX += match.firstX;
    firstY += match.firstY;
    secondX += match.secondX;
    secondY += match.secondY;
  }
  const count = matches.length;
  return {
    from: { x: firstX / count, y: firstY / count },
    to: { x: secondX / count, y: secondY / count },
  };
}

function addOuterProduct(
  sum: LinearMap,
  leftX: number,
  leftY: number,
  rightX: number,
  rightY: number,
): void {
  sum.xByX += leftX * rightX;
  sum.xByY += leftX * rightY;
  sum.yByX += leftY * rightX;
  sum.yByY += leftY * rightY;
}

/** Ridge regression of the second image's positions on the first's. `matches` is not empty. */
export function fitAffineMap(matches: Match[]): AffineMap {
  const { from, to } = calculateCentroids(matches);
  const covariance = { xByX: 0, xByY: 0, yByX: 0, yByY: 0 };
  const crossCovariance = { xByX: 0, xByY: 0, yByX: 0, yByY: 0 };
  function addSample(firstX: number, firstY: number, secondX: number, secondY: number): void {
    addOuterProduct(covariance, firstX, firstY, firstX, firstY);
    addOuterProduct(crossCovariance, secondX, secondY, firstX, firstY);
  }

  for (const match of matches)
    addSample(
      match.firstX - from.x,
      match.firstY - from.y,
      match.secondX - to.x,
      match.secondY - to.y,
    );
  const { xByX, xByY, yByX, yByY } = createRotationMap(calculateMapAngleRad(crossCovariance));
  addSample(RIDGE_SPREAD_PX, 0, RIDGE_SPREAD_PX * xByX, RIDGE_SPREAD_PX * yByX);
  addSample(0, RIDGE_SPREAD_PX, RIDGE_SPREAD_PX * xByY, RIDGE_SPREAD_PX * yByY);
  return divideMaps(crossCovariance, covariance, from, to);
}
