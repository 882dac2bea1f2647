import { toRadians } from "@cropmap/geo";
import { maxIndex, sort, sum } from "d3-array";
import {
  calculateDistanceCm,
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
const MIN_CROSSING_ANGLE_RAD = toRadians(15);
// These radii reach the eight neighbors on each grid.
const WINDOW_SEARCH_RADIUS_CM = 1.6 * WINDOW_STEP_CM;
const TILE_SEARCH_RADIUS_CM = 1.6 * TILE_SIZE_CM;
const CLEAR_ROW_CONFIDENCE = 0.9;

/** The rows of an image as straight lines in each tile, so that they can curve and turn. */
export interface RowField {
  grid: TileGrid;
  tiles: RowLines[];
  /** For each tile where rows meet a headland, the lines in the other direction. */
  crossings: (RowLines | null)[];
  spacingCm: number;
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

  function fitTile(center: GroundPoint, anglesRad: number[]): RowLines {
    const samples = findSamples(center, CONTEXT_RADIUS_CM);
    const candidates = anglesRad.map((angleRad) =>
      fitRowLines(samples, createRowFrame(center, angleRad), spacingCm),
    );
    if (candidates.length === 1) return candidates[0];
    return candidates[
      maxIndex(candidates, (lines) => calculateLocalFit(lines, samples, spacingCm))
    ];
  }

  const tiles = listTileCenters(grid).map((center) =>
    fitTile(center, listCandidateAngles(findWindows(center, WINDOW_SEARCH_RADIUS_CM), center)),
  );

  const clearFrames = tiles
    .filter(({ confidence }) => confidence >= CLEAR_ROW_CONFIDENCE)
    .map(({ frame }) => frame);
  const findClearFrames = indexPoints(grid, clearFrames);
  const crossings = tiles.map(({ frame }) => {
    const neighbor = findClearFrames(frame, TILE_SEARCH_RADIUS_CM).find(
      ({ angleRad }) => calculateLineAngleRad(angleRad, frame.angleRad) >= MIN_CROSSING_ANGLE_RAD,
    );
    return neighbor ? fitTile(frame, [neighbor.angleRad]) : null;
  });
  return { grid, tiles, crossings, spacingCm };
}

/** The lines that hold the row nearest to `point`. */
export function getRowLines(rows: RowField, point: GroundPoint): RowLines {
  const tileIndex = getTileIndex(rows.grid, point);
  const lines = rows.tiles[tileIndex];
  const crossing = rows.crossings[tileIndex];
  if (!crossing) return lines;
  const isCrossingNearer =
    Math.abs(getLineOffsetCm(crossing, point)) < Math.abs(getLineOffsetCm(lines, point));
  return isCrossingNearer ? crossing : lines;
}

function getLineOffsetCm({ frame, offsetsCm }: RowLines, point: GroundPoint): number {
  const acrossCm = getAcrossCm(frame, point);
  return acrossCm - offsetsCm[findNearestLineIndex(offsetsCm, acrossCm)];
}

/** Signed distance from the nearest row. */
export function getRowOffsetCm(rows: RowField, point: GroundPoint): number {
  return getLineOffsetCm(getRowLines(rows, point), point);
}

/** For each tile with clear rows, opposite points on the two rows beside its center. */
export function listRowGaps({ tiles }: RowField): GroundPoint[][] {
  return tiles.flatMap(({ frame, offsetsCm, confidence }) => {
    const index = offsetsCm.findIndex((offsetCm) => offsetCm > 0);
    if (confidence < CLEAR_ROW_CONFIDENCE || index < 1) return [];
    return [
      offsetsCm.slice(index - 1, index + 1).map((offsetCm) => toGroundPoint(frame, 0, offsetCm)),
    ];
  });
}
