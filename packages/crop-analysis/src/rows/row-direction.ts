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
import { createRowFrame, getAcrossCm, type RowFrame } from "./row-frame.ts";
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

function projectSamples(
  samples: RowSample[],
  frame: RowFrame,
  projection: Float64Array,
): Float64Array {
  projection.fill(0);
  for (const sample of samples) {
    addToProfile(
      projection,
      projection.length / 2 + getAcrossCm(frame, sample) / PROJECTION_BIN_CM,
      sample.weight,
    );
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
function fitWindow(samples: RowSample[], center: GroundPoint): RowWindow {
  const binCount =
    2 * (Math.ceil(WINDOW_RADIUS_CM / PROJECTION_BIN_CM) + RIDGE_HALF_WIDTH_BINS + 2);
  const projection = new Float64Array(binCount);
  const findBestAngle = (anglesRad: number[]): number =>
    greatest(anglesRad, (angleRad) =>
      calculateRidgeEnergy(projectSamples(samples, createRowFrame(center, angleRad), projection)),
    ) ?? 0;
  const coarseRad = findBestAngle(range(0, Math.PI, COARSE_STEP_RAD));
  const fineRad = findBestAngle(
    range(coarseRad - COARSE_STEP_RAD, coarseRad + COARSE_STEP_RAD, FINE_STEP_RAD),
  );
  const frame = createRowFrame(center, fineRad);
  return { ...frame, projection: projectSamples(samples, frame, projection) };
}

export function findRowWindows(size: GroundSize, samples: RowSample[]): RowWindow[] {
  const grid = createTileGrid(size, WINDOW_STEP_CM);
  const findSamples = indexPoints(grid, samples);
  return listTileCenters(grid).map((center) =>
    fitWindow(findSamples(center, WINDOW_RADIUS_CM), center),
  );
}
