import { ACRES_PER_HECTARE, type LatLng, SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import type { Units } from "./settings.ts";

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const CENTIMETERS_PER_INCH = 2.54;

/** A formatted number and its unit, separate so that each can have its own text style. */
export interface Quantity {
  value: string;
  unit: string;
}

const NUMBER_FORMATS = [0, 1, 2].map(
  (maximumFractionDigits) => new Intl.NumberFormat("en-US", { maximumFractionDigits }),
);

export function formatNumber(value: number, maxFractionDigits: 0 | 1 | 2 = 0): string {
  return NUMBER_FORMATS[maxFractionDigits].format(value);
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function getAreaQuantity(areaHa: number, units: Units): Quantity {
  const value = units === "metric" ? areaHa : areaHa * ACRES_PER_HECTARE;
  return { value: formatNumber(value, value < 1 ? 2 : 1), unit: units === "metric" ? "ha" : "ac" };
}

export function formatArea(areaHa: number, units: Units): string {
  return formatQuantity(getAreaQuantity(areaHa, units));
}

/** A field's area is always shown in both systems: "40 ha (98.8 ac)". */
export function formatFieldArea(areaHa: number): string {
  return `${formatArea(areaHa, "metric")} (${formatArea(areaHa, "imperial")})`;
}

/** Uses square meters or square feet below 400 m², and hectares or acres above. */
export function formatPatchArea(areaM2: number, units: Units): string {
  if (areaM2 >= 400) return formatArea(areaM2 / SQUARE_METERS_PER_HECTARE, units);
  const value = units === "metric" ? areaM2 : areaM2 / METERS_PER_FOOT ** 2;
  return `${formatNumber(value, value < 10 ? 2 : 0)} ${units === "metric" ? "m²" : "ft²"}`;
}

export function getHeightQuantity(heightM: number, units: Units): Quantity {
  return units === "metric"
    ? { value: formatNumber(heightM), unit: "m" }
    : { value: formatNumber(heightM / METERS_PER_FOOT), unit: "ft" };
}

export function formatHeight(heightM: number, units: Units): string {
  return formatQuantity(getHeightQuantity(heightM, units));
}

export function getDistanceQuantity(distanceM: number, units: Units): Quantity {
  const [largeUnitM, unit] = units === "metric" ? [1000, "km"] : [METERS_PER_MILE, "mi"];
  if (distanceM < largeUnitM) return getHeightQuantity(distanceM, units);
  const distance = distanceM / largeUnitM;
  return { value: formatNumber(distance, distance < 10 ? 1 : 0), unit };
}

export function formatDistance(distanceM: number, units: Units): string {
  return formatQuantity(getDistanceQuantity(distanceM, units));
}

export function getSpeedQuantity(speedMs: number, units: Units): Quantity {
  return units === "metric"
    ? { value: formatNumber(speedMs, 1), unit: "m/s" }
    : { value: formatNumber((speedMs * 3600) / METERS_PER_MILE), unit: "mph" };
}

export function formatSpeed(speedMs: number, units: Units): string {
  return formatQuantity(getSpeedQuantity(speedMs, units));
}

/** Rounded to 100 plants, which is finer than the accuracy of a count. */
export function getPopulationQuantity(plantsPerAcre: number, units: Units): Quantity {
  const population = units === "metric" ? plantsPerAcre * ACRES_PER_HECTARE : plantsPerAcre;
  return {
    value: formatNumber(Math.round(population / 100) * 100),
    unit: units === "metric" ? "plants/ha" : "plants/ac",
  };
}

export function formatPopulation(plantsPerAcre: number, units: Units): string {
  return formatQuantity(getPopulationQuantity(plantsPerAcre, units));
}

export function getGsdQuantity(gsdCm: number): Quantity {
  return { value: formatNumber(gsdCm, gsdCm < 1 ? 2 : 1), unit: "cm/px" };
}

export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e12) return `${formatNumber(byteCount / 1e12, 1)} TB`;
  if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6)} MB`;
  return `${formatNumber(Math.ceil(byteCount / 1e3))} kB`;
}

/** Rounded up to whole minutes: "9 min", "2 h 5 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.ceil(seconds / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hours = `${formatNumber(Math.floor(totalMinutes / 60))} h`;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${totalMinutes % 60} min`;
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** `bearingDeg` must not be negative. */
export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}
