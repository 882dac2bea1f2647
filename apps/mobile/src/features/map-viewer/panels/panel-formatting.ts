import { CENTIMETERS_PER_INCH, formatNumber } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";

/** Rounded down, so that a field with a gap never reads 100 %. */
export function formatCoverage(coveragePct: number): string {
  return `${coveragePct < 10 ? formatNumber(coveragePct, 1) : Math.floor(coveragePct)}%`;
}

export function formatShortLength(lengthCm: number, units: Units): string {
  return units === "metric"
    ? `${formatNumber(lengthCm)} cm`
    : `${formatNumber(lengthCm / CENTIMETERS_PER_INCH, 1)} in`;
}
