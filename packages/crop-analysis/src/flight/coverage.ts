import type { Coverage, NoResultReason } from "@cropmap/contracts/analysis-result";
import { createLocalProjection, SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import { greatest } from "d3-array";
import { round } from "es-toolkit/math";
import type { CropAnalysisPlan, SkippedPhoto } from "./crop-flight.ts";
import {
  calculateAreaM2,
  type Region,
  simplifyRegion,
  subtractRegions,
  toMultiPolygon,
  uniteRegions,
} from "./region.ts";

/** Rounding leaves gaps narrower than this between the grounds of adjacent photos. */
const SLIVER_WIDTH_M = 0.06;
const OUTLINE_TOLERANCE_M = 0.25;

export interface CoverageAccumulator {
  areaM2: number;
  photoCount: number;
  /** Unions of 2ⁿ photos each, largest first. */
  unions: Region[];
  skippedPhotoCounts: Map<NoResultReason, number>;
}

export function createCoverageAccumulator(): CoverageAccumulator {
  return { areaM2: 0, photoCount: 0, unions: [], skippedPhotoCounts: new Map() };
}

function mergeOutlines(regions: Region[]): Region {
  return simplifyRegion(uniteRegions(regions), SLIVER_WIDTH_M);
}

export function addCoverage(
  accumulator: CoverageAccumulator,
  photo: { ground: Region } | SkippedPhoto,
): void {
  if ("reason" in photo) {
    accumulator.skippedPhotoCounts.set(
      photo.reason,
      (accumulator.skippedPhotoCounts.get(photo.reason) ?? 0) + 1,
    );
    return;
  }
  accumulator.areaM2 += calculateAreaM2(photo.ground);
  accumulator.photoCount++;
  accumulator.unions.push(photo.ground);
  // Cascaded union, carried like a binary counter, so each outline is merged log n times.
  for (let count = accumulator.photoCount; count % 2 === 0; count /= 2) {
    accumulator.unions.push(mergeOutlines(accumulator.unions.splice(-2)));
  }
}

/** Why no ground was examined. */
export function getNoResultReason(
  { skippedPhotoCounts }: CoverageAccumulator,
  { calibration }: CropAnalysisPlan,
): NoResultReason {
  if (calibration.type === "unusable") return calibration.reason;
  // With no photo skipped, all of the ground was overgrown.
  return greatest(skippedPhotoCounts, ([, photoCount]) => photoCount)?.[0] ?? "closed_canopy";
}

export function toHectares(areaM2: number): number {
  return round(areaM2 / SQUARE_METERS_PER_HECTARE, 5);
}

export function summarizeCoverage(
  accumulator: CoverageAccumulator,
  { field, origin }: CropAnalysisPlan,
): Coverage {
  const projection = createLocalProjection(origin);
  const examinedGround = simplifyRegion(uniteRegions(accumulator.unions), OUTLINE_TOLERANCE_M);
  return {
    examinedAreaHa: toHectares(accumulator.areaM2),
    examinedPct: round((100 * accumulator.areaM2) / calculateAreaM2(field), 3),
    examinedGround: toMultiPolygon(examinedGround, projection),
    unexaminedGround: toMultiPolygon(subtractRegions(field, [examinedGround]), projection),
    photoCount: accumulator.photoCount,
    skippedPhotoCounts: Object.fromEntries(accumulator.skippedPhotoCounts),
  };
}
