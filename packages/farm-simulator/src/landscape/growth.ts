/** Continuous growing conditions, from which both the plants and their mean cover are derived. */
import type { Field } from "./fields.ts";
import { smoothStep } from "./interpolation.ts";
import { type Circle, getCircleInsetM } from "./plane.ts";
import { sampleNoise1d, sampleNoise2d } from "./random.ts";

const NORMAL_EMERGENCE = 0.96;
const THIN_STAND_LOSS = 0.45;
const BACKGROUND_WEEDS_PER_M2 = 0.002;
const PATCH_WEEDS_PER_M2 = 2.5;
const PLANTER_WIDTH_M = 9.1;

/** 1 in the core of a zone, falling to 0 at an irregular outline inside its circle. */
function getZoneWeight(seed: number, zones: Circle[], x: number, y: number): number {
  for (const zone of zones) {
    if (Math.abs(x - zone.x) > zone.radiusM) continue;
    const depth = getCircleInsetM(zone, x, y) / zone.radiusM;
    if (depth <= 0) continue;
    const erosion =
      0.2 +
      0.14 * sampleNoise2d(seed, x, y, zone.radiusM / 2) +
      0.06 * sampleNoise2d(seed, x, y, zone.radiusM / 6);
    return smoothStep(0, 0.5, depth - erosion);
  }
  return 0;
}

/** From about -1 on pale, eroded soil to 1 on dark, moist soil. */
export function getFertility({ seed }: Field, x: number, y: number): number {
  const broad = sampleNoise2d(seed ^ 1, x, y, 170);
  const warpM = 45 * broad;
  return 0.75 * broad + 0.45 * sampleNoise2d(seed ^ 2, y + warpM, x - warpM, 52);
}

/** From 0 for a healthy crop to 1 for a stunted, yellow one. */
export function getStress(field: Field, x: number, y: number): number {
  return getZoneWeight(field.seed ^ 3, field.stressZones, x, y);
}

/** Probability that a seed has become a plant. */
export function getEmergence(field: Field, x: number, y: number): number {
  return NORMAL_EMERGENCE - THIN_STAND_LOSS * getZoneWeight(field.seed ^ 4, field.thinStands, x, y);
}

export function getWeedsPerM2(field: Field, x: number, y: number): number {
  if (!field.hasWeeds || field.canopy === "closed") return 0;
  return (
    BACKGROUND_WEEDS_PER_M2 +
    PATCH_WEEDS_PER_M2 * getZoneWeight(field.seed ^ 5, field.weedPatches, x, y)
  );
}

/** Mean factor on the length and width of leaves. It differs slightly between planter passes. */
export function getPlantSize(field: Field, x: number, y: number): number {
  const pass = sampleNoise1d(field.seed ^ 6, (field.isNorthSouth ? x : y) / PLANTER_WIDTH_M);
  const vigor = 1 + 0.16 * getFertility(field, x, y) + 0.03 * pass;
  return field.plantScale * vigor * (1 - 0.42 * getStress(field, x, y));
}
