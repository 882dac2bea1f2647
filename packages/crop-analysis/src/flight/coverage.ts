import type { Coverage, NoResultReason } from "@cropmap/contracts/analysis-result";
import { createLocalProjection, SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import { greatest } from "d3-array";
import { roundTo } from "../numeric/statistics.ts";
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

export interface CoverageTally {
  areaM2: number;
  photoCount: number;
  /** Unions of 2ⁿ photos each, largest first. */
  unions: Region[];
  skippedPhotoCounts: Map<NoResultReason, number>;
}

export function createCoverageTally(): CoverageTally {
  return { areaM2: 0, photoCount: 0, unions: [], skippedPhotoCounts: new Map() };
}

function mergeOutlines(regions: Region[]): Region {
  return simplifyRegion(uniteRegions(regions), SLIVER_WIDTH_M);
}

export function addCoverage(tally: CoverageTally, photo: { ground: Region } | SkippedPhoto): void {
  if ("reason" in photo) {
    tally.skippedPhotoCounts.set(
      photo.reason,
      (tally.skippedPhotoCounts.get(photo.reason) ?? 0) + 1,
    );
    return;
  }
  tally.areaM2 += calculateAreaM2(photo.ground);
  tally.photoCount++;
  tally.unions.push(photo.ground);
  // Cascaded union, carried like a binary counter, so each outline is merged log n times.
  for (let count = tally.photoCount; count % 2 === 0; count /= 2) {
    tally.unions.push(mergeOutlines(tally.unions.splice(-2)));
  }
}

/** Why no ground was examined. */
export function getNoResultReason(
  { skippedPhotoCounts }: CoverageTally,
  { calibration }: CropAnalysisPlan,
): NoResultReason {
  if (calibration.type === "unusable") return calibration.reason;
  // With no photo skipped, all of the ground was overgrown.
  return greatest(skippedPhotoCounts, ([, photoCount]) => photoCount)?.[0] ?? "closed_canopy";
}

export function toHectares(areaM2: number): number {
  return roundTo(areaM2 / SQUARE_METERS_PER_HECTARE, 5);
}

export function summarizeCoverage(
  tally: CoverageTally,
  { field, origin }: CropAnalysisPlan,
): Coverage {
  const projection = createLocalProjection(origin);
  const examinedGround = simplifyRegion(uniteRegions(tally.unions), OUTLINE_TOLERANCE_M);
  return {
    examinedAreaHa: toHectares(tally.areaM2),
    examinedPct: roundTo((100 * tally.areaM2) / calculateAreaM2(field), 3),
    examinedGround: toMultiPolygon(examinedGround, projection),
    unexaminedGround: toMultiPolygon(subtractRegions(field, [examinedGround]), projection),
    photoCount: tally.photoCount,
    skippedPhotoCounts: Object.fromEntries(tally.skippedPhotoCounts),
  };
}
