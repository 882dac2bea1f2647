import { getTileIndex, type GroundPoint, type TileGrid } from "../numeric/point-grid.ts";
import { getRowLines, type RowField } from "../rows/row-field.ts";
import { getAcrossCm, getAlongCm, type RowFrame, toGroundPoint } from "../rows/row-frame.ts";
import { findNearestLineIndex, type RowLines } from "../rows/row-lines.ts";
import type { RowScene } from "../rows/row-scene.ts";
import { type Blob, isCompound } from "../vegetation/blobs.ts";
import {
  getCellBox,
  GREENNESS_LEVEL_COUNT,
  type GreennessMap,
} from "../vegetation/greenness-map.ts";

/** The crop's mass along one row, through one tile and a margin around it. */
export interface RowProfile {
  tileIndex: number;
  frame: RowFrame;
  binCm: number;
  /** The middle bin is at the origin of `frame`. */
  mass: Float64Array;
  /** Mass times the across coordinate. */
  acrossMoment: Float64Array;
  /** Mass times the square of the across coordinate. */
  acrossInertia: Float64Array;
}

/** A half-open range of bins. */
export interface Segment {
  start: number;
  end: number;
}

export interface Plant extends GroundPoint {
  mass: number;
}

export interface ProfileSampling {
  binCm: number;
  marginCm: number;
  greennessExponent: number;
}

/** A copy of `map` that holds only `blobs`, with greenness raised to `exponent`. */
function createCropMap(map: GreennessMap, blobs: Blob[], exponent: number): GreennessMap {
  const powers = Float32Array.from(
    { length: GREENNESS_LEVEL_COUNT },
    (_, level) => level ** exponent,
  );
  const greenness = new Float32Array(map.greenness.length);
  for (const { cells } of blobs) {
    for (const cell of cells) greenness[cell] = powers[Math.floor(map.greenness[cell])];
  }
  return { ...map, greenness };
}

function createEmptyProfile(
  { tileIndex, frame, binCm }: Pick<RowProfile, "tileIndex" | "frame" | "binCm">,
  binCount: number,
): RowProfile {
  const bins = new Float64Array(3 * binCount);
  return {
    tileIndex,
    frame,
    binCm,
    mass: bins.subarray(0, binCount),
    acrossMoment: bins.subarray(binCount, 2 * binCount),
    acrossInertia: bins.subarray(2 * binCount),
  };
}

function addMass(profile: RowProfile, bin: number, mass: number, acrossCm: number): void {
  profile.mass[bin] += mass;
  profile.acrossMoment[bin] += mass * acrossCm;
  profile.acrossInertia[bin] += mass * acrossCm * acrossCm;
}

function createTileProfiles(
  cropMap: GreennessMap,
  grid: TileGrid,
  { frame, offsetsCm }: RowLines,
  { binCm, marginCm }: ProfileSampling,
): RowProfile[] {
  const { width, cellSizeCm, greenness } = cropMap;
  const layout = { tileIndex: getTileIndex(grid, frame), frame, binCm };
  const widthCm = grid.tileWidthCm + 2 * marginCm;
  const heightCm = grid.tileHeightCm + 2 * marginCm;
  const { left, right, top, bottom } = getCellBox(cropMap, frame, { widthCm, heightCm });
  const centerBin = Math.ceil(Math.hypot(widthCm, heightCm) / 2 / binCm) + 2;

  const profilesByLine: RowProfile[] = [];
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const mass = greenness[row * width + column];
      if (mass === 0) continue;
      const center = { xCm: (column + 0.5) * cellSizeCm, yCm: (row + 0.5) * cellSizeCm };
      const acrossCm = getAcrossCm(frame, center);
      const lineIndex = findNearestLineIndex(offsetsCm, acrossCm);
      const profile = (profilesByLine[lineIndex] ??= createEmptyProfile(layout, 2 * centerBin));
      const position = centerBin + getAlongCm(frame, center) / binCm;
      const bin = Math.floor(position);
      addMass(profile, bin, mass * (bin + 1 - position), acrossCm);
      addMass(profile, bin + 1, mass * (position - bin), acrossCm);
    }
  }
  return Object.values(profilesByLine);
}

/** Each blob enters the profiles of one direction only, also where two directions meet. */
export function createRowProfiles(
  cropBlobs: Blob[],
  { vegetation, rows }: RowScene,
  sampling: ProfileSampling,
): RowProfile[] {
  function profileBlobs(blobs: Blob[], tiles: (RowLines | null)[]): RowProfile[] {
    if (blobs.length === 0) return [];
    const cropMap = createCropMap(vegetation, blobs, sampling.greennessExponent);
    return tiles.flatMap((lines) =>
      lines ? createTileProfiles(cropMap, rows.grid, lines, sampling) : [],
    );
  }

  const crossings = new Set(rows.crossings);
  const isOnCrossing = (blob: Blob): boolean =>
    !isCompound(blob) && crossings.has(getRowLines(rows, blob));
  const mainBlobs = cropBlobs.filter((blob) => !isOnCrossing(blob));
  return [
    ...profileBlobs(mainBlobs, rows.tiles),
    ...profileBlobs(cropBlobs.filter(isOnCrossing), rows.crossings),
  ];
}

function locatePlant(profile: RowProfile, { start, end }: Segment): Plant {
  let mass = 0;
  let binMoment = 0;
  let acrossMoment = 0;
  for (let bin = start; bin < end; bin++) {
    mass += profile.mass[bin];
    binMoment += profile.mass[bin] * bin;
    acrossMoment += profile.acrossMoment[bin];
  }
  const alongCm = (binMoment / mass - profile.mass.length / 2) * profile.binCm;
  const { xCm, yCm } = toGroundPoint(profile.frame, alongCm, acrossMoment / mass);
  return { xCm, yCm, mass };
}

/** A plant in the margin of `profile` is left to the tile that contains it. */
export function locateTilePlants(
  profile: RowProfile,
  segments: Segment[],
  rows: RowField,
): Plant[] {
  return segments
    .map((segment) => locatePlant(profile, segment))
    .filter((plant) => plant.mass > 0 && getTileIndex(rows.grid, plant) === profile.tileIndex);
}
