import { toRadians } from "@cropmap/geo";
import { greatest, sort, sum } from "d3-array";
import {
  createTileGrid,
  getTileIndex,
  type GroundPoint,
  indexPoints,
  listTileCenters,
  type TileGrid,
} from "../numeric/point-grid.ts";
import { calculateGaussianWeight } from "../numeric/profile.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";
import { findRowWindows, type RowWindow, WINDOW_STEP_CM } from "./row-direction.ts";
import { calculateLineAngleRad, createRowFrame, getAcrossCm, toGroundPoint } from "./row-frame.ts";
import {
  calculateLineAgreement,
  CONTEXT_RADIUS_CM,
  findNearestLineIndex,
  fitRowLines,
  type RowLines,
} from "./row-lines.ts";
import { createRowSamples, type RowSample } from "./row-samples.ts";
import { refineRowSpacingCm } from "./row-spacing.ts";

const TILE_SIZE_CM = 100;
const MIN_DISTINCT_ANGLE_RAD = toRadians(2);
const LOCAL_FIT_SIGMA_CM = 70;
const MIN_GAP_CONFIDENCE = 0.9;

/** The rows of an image as straight lines in each tile, so that they can curve and turn. */
export interface RowField {
  grid: TileGrid;
  tiles: RowLines[];
  spacingCm: number;
}

function calculateDistanceCm(first: GroundPoint, second: GroundPoint): number {
  return Math.sqrt((first.xCm - second.xCm) ** 2 + (first.yCm - second.yCm) ** 2);
}

/** The distinct directions of `windows`, nearest window first. A headland adds a second one. */
function listCandidateAngles(windows: RowWindow[], center: GroundPoint): number[] {
  const anglesRad: number[] = [];
  for (const { angleRad } of sort(windows, (window) => calculateDistanceCm(window, center))) {
    const isDistinct = anglesRad.every(
      (otherRad) => calculateLineAngleRad(angleRad, otherRad) >= MIN_DISTINCT_ANGLE_RAD,
    );
    if (isDistinct) anglesRad.push(angleRad);
  }
  return anglesRad;
}

function calculateLocalFit(
  { frame, offsetsCm }: RowLines,
  samples: RowSample[],
  spacingCm: number,
): number {
  return sum(samples, (sample) => {
    const proximity = calculateGaussianWeight(
      calculateDistanceCm(sample, frame),
      LOCAL_FIT_SIGMA_CM,
    );
    return (
      proximity *
      sample.weight *
      calculateLineAgreement(offsetsCm, getAcrossCm(frame, sample), spacingCm)
    );
  });
}

export function findRows(vegetation: Vegetation, expectedSpacingCm: number): RowField {
  const allSamples = createRowSamples(vegetation);
  const windows = findRowWindows(vegetation, allSamples);
  const spacingCm = refineRowSpacingCm(windows, expectedSpacingCm);
  const grid = createTileGrid(vegetation, TILE_SIZE_CM);
  const findSamples = indexPoints(grid, allSamples);
  const findWindows = indexPoints(grid, windows);

  const tiles = listTileCenters(grid).map((center) => {
    const samples = findSamples(center, CONTEXT_RADIUS_CM);
    const anglesRad = listCandidateAngles(findWindows(center, 1.6 * WINDOW_STEP_CM), center);
    const candidates = anglesRad.map((angleRad) =>
      fitRowLines(samples, createRowFrame(center, angleRad), spacingCm),
    );
    return (
      greatest(candidates, (lines) => calculateLocalFit(lines, samples, spacingCm)) ?? candidates[0]
    );
  });
  return { grid, tiles, spacingCm };
}

export function getRowLines(rows: RowField, point: GroundPoint): RowLines {
  return rows.tiles[getTileIndex(rows.grid, point)];
}

/** Signed distance from the nearest row. */
export function getRowOffsetCm(rows: RowField, point: GroundPoint): number {
  const { frame, offsetsCm } = getRowLines(rows, point);
  const acrossCm = getAcrossCm(frame, point);
  return acrossCm - offsetsCm[findNearestLineIndex(offsetsCm, acrossCm)];
}

/** For each tile with clear rows, opposite points on the two rows beside its center. */
export function listRowGaps({ tiles }: RowField): GroundPoint[][] {
  return tiles.flatMap(({ frame, offsetsCm, confidence }) => {
    const index = offsetsCm.findIndex((offsetCm) => offsetCm > 0);
    if (confidence < MIN_GAP_CONFIDENCE || index < 1) return [];
    return [
      offsetsCm.slice(index - 1, index + 1).map((offsetCm) => toGroundPoint(frame, 0, offsetCm)),
    ];
  });
}
