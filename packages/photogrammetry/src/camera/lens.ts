import type { LensCalibration } from "@cropmap/photo-metadata";

/** Continuous image coordinates: x right, y down, and the top-left pixel's center at 0.5, 0.5. */
export interface ImagePoint {
  x: number;
  y: number;
}

/** Pinhole projection with Brown-Conrady distortion, in the pixels of one photo. */
export interface Lens extends LensCalibration {
  widthPx: number;
  heightPx: number;
}

const MAX_UNDISTORTION_ITERATION_COUNT = 20;
const UNDISTORTION_TOLERANCE_PX = 1e-3;

/** A centered lens without distortion. */
export function createPinholeLens(widthPx: number, heightPx: number, focalPx: number): Lens {
  return {
    widthPx,
    heightPx,
    focalXPx: focalPx,
    focalYPx: focalPx,
    skewPx: 0,
    principalXPx: widthPx / 2,
    principalYPx: heightPx / 2,
    k1: 0,
    k2: 0,
    k3: 0,
    p1: 0,
    p2: 0,
  };
}

/** The same lens for the photo resampled to `widthPx` by `heightPx`. */
export function resizeLens(lens: Lens, widthPx: number, heightPx: number): Lens {
  const scaleX = widthPx / lens.widthPx;
  const scaleY = heightPx / lens.heightPx;
  return {
    ...lens,
    widthPx,
    heightPx,
    focalXPx: lens.focalXPx * scaleX,
    focalYPx: lens.focalYPx * scaleY,
    skewPx: lens.skewPx * scaleX,
    principalXPx: lens.principalXPx * scaleX,
    principalYPx: lens.principalYPx * scaleY,
  };
}

/** Maps the ray (`x`, `y`, 1) in camera coordinates to its pixel. */
export function distortRay(lens: Lens, x: number, y: number): ImagePoint {
  const r2 = x * x + y * y;
  const radial = 1 + r2 * (lens.k1 + r2 * (lens.k2 + r2 * lens.k3));
  const distortedX = x * radial + 2 * lens.p1 * x * y + lens.p2 * (r2 + 2 * x * x);
  const distortedY = y * radial + 2 * lens.p2 * x * y + lens.p1 * (r2 + 2 * y * y);
  return {
    x: lens.principalXPx + lens.focalXPx * distortedX + lens.skewPx * distortedY,
    y: lens.principalYPx + lens.focalYPx * distortedY,
  };
}

/** Derivative of the distorted radius by the ray's radius, whose square is `r2`. */
export function calculateRadialSlope(lens: Lens, r2: number): number {
  return 1 + r2 * (3 * lens.k1 + r2 * (5 * lens.k2 + r2 * 7 * lens.k3));
}

/** The inverse of `distortRay`, by fixed-point iteration. */
export function undistortPixel(lens: Lens, pixel: ImagePoint): ImagePoint {
  let x = (pixel.x - lens.principalXPx) / lens.focalXPx;
  let y = (pixel.y - lens.principalYPx) / lens.focalYPx;
  let previousErrorPx = Infinity;
  for (let iteration = 0; iteration < MAX_UNDISTORTION_ITERATION_COUNT; iteration++) {
    const estimate = distortRay(lens, x, y);
    const errorPx = Math.abs(pixel.x - estimate.x) + Math.abs(pixel.y - estimate.y);
    if (errorPx < UNDISTORTION_TOLERANCE_PX || errorPx > previousErrorPx) break;
    x += (pixel.x - estimate.x) / lens.focalXPx;
    y += (pixel.y - estimate.y) / lens.focalYPx;
    previousErrorPx = errorPx;
  }
  return { x, y };
}

/** Distance to the nearest edge of the image; negative outside it. */
export function calculateEdgeDistancePx(lens: Lens, { x, y }: ImagePoint): number {
  return Math.min(x, y, lens.widthPx - x, lens.heightPx - y);
}

export function isInsideImage(lens: Lens, pixel: ImagePoint): boolean {
  return calculateEdgeDistancePx(lens, pixel) >= 0;
}
