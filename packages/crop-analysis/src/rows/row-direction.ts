import { toRadians } from "@cropmap/geo";
import { greatest, range } from "d3-array";
import {
  createTileGrid,
  type GroundPoint,
  type GroundSize,
  indexPoints,
  listTileCenters,
} from "../numeric/point-grid.ts";
import { addToProfile } from "../numeric/profile.ts";
import { createRowFrame, type RowFrame } from "./row-frame.ts";
import type { RowSample } from "./row-samples.ts";

export const WINDOW_STEP_CM = 250;
export const PROJECTION_BIN_CM = 4;
const WINDOW_RADIUS_CM = 240;
const COARSE_STEP_RAD = toRadians(3);
const FINE_STEP_RAD = toRadians(0.5);
const RIDGE_HALF_WIDTH_BINS = 4;

/** A disk of ground, with its vegetation projected along the rows. */
export interface RowWindow extends RowFrame {
  projection: Float64Array;
}

/** Positions are in bins from the window's center. Parallel arrays keep the projection loop fast. */
interface WindowSamples {
  xs: number[];
  ys: number[];
  weights: number[];
}

function createWindowSamples(samples: RowSample[], center: GroundPoint): WindowSamples {
  return {
    xs: samples.map(({ xCm }) => (xCm - center.xCm) / PROJECTION_BIN_CM),
    ys: samples.map(({ yCm }) => (yCm - center.yCm) / PROJECTION_BIN_CM),
    weights: samples.map(({ weight }) => weight),
  };
}

function projectSamples(
  { xs, ys, weights }: WindowSamples,
  angleRad: number,
  projection: Float64Array,
): Float64Array {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const centerBin = projection.length / 2;
  projection.fill(0);
  for (let index = 0; index < weights.length; index++) {
    addToProfile(projection, centerBin + ys[index] * cos - xs[index] * sin, weights[index]);
  }
  return projection;
}

/** Band-pass energy: high for narrow ridges, and insensitive to the outline of the window. */
function calculateRidgeEnergy(projection: Float64Array): number {
  let energy = 0;
  for (let bin = RIDGE_HALF_WIDTH_BINS + 1; bin < projection.length; bin++) {
    const other = bin - RIDGE_HALF_WIDTH_BINS;
    energy +=
      (projection[bin] + projection[bin - 1] - projection[other] - projection[other - 1]) ** 2;
  }
  return energy;
}

/** Radon transform, coarse to fine: rows run in the direction with the sharpest projection. */
function fitWindow(samples: WindowSamples, center: GroundPoint): RowWindow {
  const binCount =
    2 * (Math.ceil(WINDOW_RADIUS_CM / PROJECTION_BIN_CM) + RIDGE_HALF_WIDTH_BINS + 2);
  const projection = new Float64Array(binCount);
  const findBestAngle = (anglesRad: number[]): number =>
    greatest(anglesRad, (angleRad) =>
      calculateRidgeEnergy(projectSamples(samples, angleRad, projection)),
    ) ?? 0;
  const coarseRad = findBestAngle(range(0, Math.PI, COARSE_STEP_RAD));
  const fineRad = findBestAngle(
    range(coarseRad - COARSE_STEP_RAD, coarseRad + COARSE_STEP_RAD, FINE_STEP_RAD),
  );
  const frame = createRowFrame(center, fineRad);
  return { ...frame, projection: projectSamples(samples, fineRad, projection) };
}

export function findRowWindows(size: GroundSize, samples: RowSample[]): RowWindow[] {
  const grid = createTileGrid(size, WINDOW_STEP_CM);
  const findSamples = indexPoints(grid, samples);
  return listTileCenters(grid).map((center) =>
    fitWindow(createWindowSamples(findSamples(center, WINDOW_RADIUS_CM), center), center),
  );
}
