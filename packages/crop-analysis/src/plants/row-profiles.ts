import { getTileIndex, type GroundPoint } from "../numeric/point-grid.ts";
import { addToProfile } from "../numeric/profile.ts";
import type { RowField } from "../rows/row-field.ts";
import { getAcrossCm, getAlongCm, toGroundPoint } from "../rows/row-frame.ts";
import { findNearestLineIndex } from "../rows/row-lines.ts";
import type { Blob } from "../vegetation/blobs.ts";
import { getCellBox, type GreennessMap } from "../vegetation/greenness-map.ts";

/** The crop's mass along one row, through one tile and a margin around it. */
export interface RowProfile {
  tileIndex: number;
  binCm: number;
  /** The middle bin is at the origin of the tile's frame. */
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
}

/** A copy of `map` that holds only `blobs`, with greenness raised to `exponent`. */
export function createCropMap(map: GreennessMap, blobs: Blob[], exponent: number): GreennessMap {
  const powers = Float32Array.from({ length: 512 }, (_, level) => level ** exponent);
  const greenness = new Float32Array(map.greenness.length);
  for (const { cells } of blobs) {
    for (const cell of cells) greenness[cell] = powers[Math.round(map.greenness[cell])];
  }
  return { ...map, greenness };
}

function createEmptyProfile(tileIndex: number, binCm: number, binCount: number): RowProfile {
  const bins = new Float64Array(3 * binCount);
  return {
    tileIndex,
    binCm,
    mass: bins.subarray(0, binCount),
    acrossMoment: bins.subarray(binCount, 2 * binCount),
    acrossInertia: bins.subarray(2 * binCount),
  };
}

function createTileProfiles(
  cropMap: GreennessMap,
  rows: RowField,
  tileIndex: number,
  { binCm, marginCm }: ProfileSampling,
): RowProfile[] {
  const { width, cellSizeCm, greenness } = cropMap;
  const { frame, offsetsCm } = rows.tiles[tileIndex];
  const widthCm = rows.grid.tileWidthCm + 2 * marginCm;
  const heightCm = rows.grid.tileHeightCm + 2 * marginCm;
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
      const profile = (profilesByLine[lineIndex] ??= createEmptyProfile(
        tileIndex,
        binCm,
        2 * centerBin,
      ));
      const position = centerBin + getAlongCm(frame, center) / binCm;
      addToProfile(profile.mass, position, mass);
      addToProfile(profile.acrossMoment, position, mass * acrossCm);
      addToProfile(profile.acrossInertia, position, mass * acrossCm * acrossCm);
    }
  }
  return Object.values(profilesByLine);
}

export function createRowProfiles(
  cropMap: GreennessMap,
  rows: RowField,
  sampling: ProfileSampling,
): RowProfile[] {
  return rows.tiles.flatMap((_, tileIndex) =>
    createTileProfiles(cropMap, rows, tileIndex, sampling),
  );
}

function locatePlant(profile: RowProfile, { start, end }: Segment, rows: RowField): Plant {
  let mass = 0;
  let binMoment = 0;
  let acrossMoment = 0;
  for (let bin = start; bin < end; bin++) {
    mass += profile.mass[bin];
    binMoment += profile.mass[bin] * bin;
    acrossMoment += profile.acrossMoment[bin];
  }
  const alongCm = (binMoment / mass - profile.mass.length / 2) * profile.binCm;
  const { xCm, yCm } = toGroundPoint(
    rows.tiles[profile.tileIndex].frame,
    alongCm,
    acrossMoment / mass,
  );
  return { xCm, yCm, mass };
}

/** A plant in the margin of `profile` is left to the tile that contains it. */
export function locateTilePlants(
  profile: RowProfile,
  segments: Segment[],
  rows: RowField,
): Plant[] {
  return segments
    .map((segment) => locatePlant(profile, segment, rows))
    .filter((plant) => plant.mass > 0 && getTileIndex(rows.grid, plant) === profile.tileIndex);
}
