import type { RgbImage } from "./rgb-image.ts";

const SAMPLES_PER_SIDE = 100;
const FINE_LAG_CM = 1;
const COARSE_LAG_CM = 12;
const MAX_EDGE_WIDTH_CM = 4.5;
const MAX_EDGE_WIDTH_PX = 5;

type Direction = [xStep: number, yStep: number];
const DIRECTIONS: Direction[] = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
];

/** The 4-norm of differences in the green channel, which edges dominate and noise does not. */
function measureContrast(
  { width, height, data }: RgbImage,
  [xStep, yStep]: Direction,
  lagPx: number,
): number {
  const offset = 3 * lagPx * (yStep * width + xStep);
  let total = 0;
  let count = 0;
  // Odd strides, so that the samples do not keep one position in JPEG's 8 × 8 blocks.
  for (let y = lagPx; y < height - lagPx; y += (height / SAMPLES_PER_SIDE) | 1) {
    for (let x = 0; x < width - lagPx; x += (width / SAMPLES_PER_SIDE) | 1) {
      const index = 3 * (y * width + x) + 1;
      const squaredDifference = (data[index + offset] - data[index]) ** 2;
      total += squaredDifference * squaredDifference;
      count++;
    }
  }
  return (total / count) ** (1 / 4);
}

/**
 * The height of the image's edges over their slope, in the worst direction. Defocus widens edges
 * in every direction, and motion in one.
 */
function measureEdgeWidthPx(image: RgbImage, gsdCm: number): number {
  const fineLagPx = Math.max(1, Math.round(FINE_LAG_CM / gsdCm));
  const coarseLagPx = Math.ceil(COARSE_LAG_CM / gsdCm);
  const heights = DIRECTIONS.map((direction) => measureContrast(image, direction, coarseLagPx));
  const slopes = DIRECTIONS.map(
    (direction) => measureContrast(image, direction, fineLagPx) / fineLagPx,
  );
  return Math.max(...heights) / Math.min(...slopes);
}

export function isBlurred(image: RgbImage, gsdCm: number): boolean {
  return measureEdgeWidthPx(image, gsdCm) > Math.max(MAX_EDGE_WIDTH_PX, MAX_EDGE_WIDTH_CM / gsdCm);
}
