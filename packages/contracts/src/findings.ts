/** Findings and legends, as both the Map viewer and the report state them. */
import { SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import { type ColorRamp, formatHexColor } from "./color-ramps.ts";
import { CENTIMETERS_PER_INCH, formatNumber, getPopulationQuantity } from "./formatting.ts";
import { type IndexStyle, listIndexClasses } from "./index-legend.ts";
import type { IndexStatistics } from "./index-summary.ts";
import type { PlantCount } from "./plant-count.ts";
import { getPopulationClassColor } from "./product-colors.ts";
import type { Units } from "./settings.ts";

/** A row of a legend. The lowest class has no `min`, and the highest no `max`. */
export interface ClassArea {
  min: string | null;
  max: string | null;
  color: string;
  areaHa: number;
}

export function formatClassRange({ min, max }: ClassArea): string {
  if (min === null) return `Under ${max}`;
  return max === null ? `Over ${min}` : `${min}${min.startsWith("-") ? " to " : "–"}${max}`;
}

/** Lowest class first. */
export function listIndexClassAreas(statistics: IndexStatistics, style: IndexStyle): ClassArea[] {
  return listIndexClasses(statistics, style).map(({ min, max, areaM2, color }, index, classes) => ({
    min: index === 0 ? null : min.toFixed(2),
    max: index === classes.length - 1 ? null : max.toFixed(2),
    color: formatHexColor(color),
    areaHa: areaM2 / SQUARE_METERS_PER_HECTARE,
  }));
}

/** Lowest class first. */
export function listPopulationClassAreas(
  { classes }: PlantCount,
  ramp: ColorRamp,
  units: Units,
): ClassArea[] {
  const formatLimit = (plantsPerAcre: number | null): string | null =>
    plantsPerAcre === null ? null : getPopulationQuantity(plantsPerAcre, units).value;
  return classes.map(({ minPlantsPerAcre, maxPlantsPerAcre, areaHa }, index) => ({
    min: formatLimit(minPlantsPerAcre),
    max: formatLimit(maxPlantsPerAcre),
    color: getPopulationClassColor(index, ramp),
    areaHa,
  }));
}

/** The field's seeding rate is the fallback if the flight was made before it was entered. */
export function getEmergencePct(
  plantCount: PlantCount,
  seedingRatePerAcre: number | null,
): number | null {
  if (plantCount.emergencePct !== null || !seedingRatePerAcre) return plantCount.emergencePct;
  return (100 * plantCount.plantsPerAcre) / seedingRatePerAcre;
}

/** Rounded down, so that a field with a gap never reads 100 %. */
export function formatCoverage(coveragePct: number): string {
  return `${coveragePct < 10 ? formatNumber(coveragePct, 1) : Math.floor(coveragePct)}%`;
}

export function formatShortLength(lengthCm: number, units: Units): string {
  return units === "metric"
    ? `${formatNumber(lengthCm)} cm`
    : `${formatNumber(lengthCm / CENTIMETERS_PER_INCH, 1)} in`;
}
