import type { PopulationCell, PopulationClass } from "@cropmap/contracts/plant-count";
import { median, pairs, sum } from "d3-array";
import { toHectares } from "./coverage.ts";

/** Emergence at which one class ends and the next begins. */
const EMERGENCE_BREAKS = [0.6, 0.75, 0.87, 0.94];
/** Replaces the seeding rate where the field has none. */
const TYPICAL_EMERGENCE = 0.91;
/** Breaks are rounded to a power of ten no greater than this fraction of the seeding rate. */
const MAX_ROUNDING_FRACTION = 0.05;

/** Four ascending populations, in plants per acre. */
export function calculateClassBreaks(
  populations: number[],
  seedingRatePerAcre: number | null,
): number[] {
  const reference =
    seedingRatePerAcre ??
    (median(populations.filter((population) => population > 0)) ?? 1) / TYPICAL_EMERGENCE;
  const step = 10 ** Math.floor(Math.log10(MAX_ROUNDING_FRACTION * reference));
  return EMERGENCE_BREAKS.map((emergence) => Math.round((emergence * reference) / step) * step);
}

/** `areasM2` holds the ground that each of `cells` stands for. */
export function summarizeClasses(
  breaks: number[],
  cells: PopulationCell[],
  areasM2: number[],
): PopulationClass[] {
  return pairs([null, ...breaks, null]).map(([minPlantsPerAcre, maxPlantsPerAcre], classIndex) => {
    const classAreasM2 = areasM2.filter((_, index) => cells[index].classIndex === classIndex);
    return {
      minPlantsPerAcre,
      maxPlantsPerAcre,
      cellCount: classAreasM2.length,
      areaHa: toHectares(sum(classAreasM2)),
    };
  });
}
