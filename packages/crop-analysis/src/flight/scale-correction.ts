import type { PlantCount } from "@cropmap/contracts/plant-count";
import { isWithinRatio } from "../numeric/statistics.ts";
import { MAX_SCALE_RATIO } from "../rows/row-spacing.ts";
import type { PhotoCount } from "./crop-flight.ts";

/** Matched photos take their scale from GPS baselines, which err by less than this factor. */
const MAX_MATCHED_SCALE_RATIO = 1.08;

/**
 * Ground area before its scale is known. A photo placed by its tags alone has its own height
 * error, so its area is kept in a unit that the error cannot change.
 */
export interface UnscaledArea {
  /** From photos that share the flight's scale. */
  squareMeters: number;
  /** From photos with a scale of their own. */
  squareRowSpacings: number;
}

/** Sums over the photos that show rows, weighted by their area. */
export interface SpacingAccumulator {
  areaM2: number;
  matchedAreaM2: number;
  weightedSpacingCm: number;
}

export interface Scale extends Pick<PlantCount, "measuredRowSpacingCm" | "scaleSource"> {
  trueRowSpacingCm: number;
}

export function addArea(
  total: UnscaledArea,
  areaM2: number,
  { placement, rowSpacingCm }: PhotoCount,
): void {
  if (placement === "matched" || rowSpacingCm === null) total.squareMeters += areaM2;
  else total.squareRowSpacings += areaM2 / (rowSpacingCm / 100) ** 2;
}

export function addSpacing(
  accumulator: SpacingAccumulator,
  areaM2: number,
  { placement, rowSpacingCm }: PhotoCount,
): void {
  if (rowSpacingCm === null) return;
  accumulator.areaM2 += areaM2;
  accumulator.weightedSpacingCm += areaM2 * rowSpacingCm;
  if (placement === "matched") accumulator.matchedAreaM2 += areaM2;
}

/** `accumulator.areaM2` must be positive. */
export function chooseScale(
  accumulator: SpacingAccumulator,
  statedSpacingCm: number | null,
): Scale {
  const measuredRowSpacingCm = accumulator.weightedSpacingCm / accumulator.areaM2;
  const cameraScale = { measuredRowSpacingCm, trueRowSpacingCm: measuredRowSpacingCm };
  if (statedSpacingCm === null) return { ...cameraScale, scaleSource: "camera" };
  const maxRatio =
    accumulator.matchedAreaM2 > accumulator.areaM2 / 2 ? MAX_MATCHED_SCALE_RATIO : MAX_SCALE_RATIO;
  return isWithinRatio(measuredRowSpacingCm, statedSpacingCm, maxRatio)
    ? { measuredRowSpacingCm, trueRowSpacingCm: statedSpacingCm, scaleSource: "row_spacing" }
    : { ...cameraScale, scaleSource: "row_spacing_mismatch" };
}

export function calculateScaledAreaM2(
  area: UnscaledArea,
  { measuredRowSpacingCm, trueRowSpacingCm }: Scale,
): number {
  return (
    area.squareMeters * (trueRowSpacingCm / measuredRowSpacingCm) ** 2 +
    area.squareRowSpacings * (trueRowSpacingCm / 100) ** 2
  );
}
