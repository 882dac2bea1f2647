import { type Bounds, calculateBearingDeg, calculateDistanceM, type LatLng } from "@cropmap/geo";
import { clamp } from "es-toolkit";
import type { LocationFix } from "../../../services/location.ts";
import { findNearest } from "../layers/geometry.ts";
import type { Target } from "../layers/targets.ts";

/** The state of navigation between targets. It persists across layer changes. */
export interface Guidance {
  target: Target;
  targetCount: number;
  /** The targets that have not been visited or skipped. */
  remainingTargets: Target[];
}

export interface Course {
  distanceM: number;
  bearingDeg: number;
  hasArrived: boolean;
}

/** The arrival radius follows the GPS accuracy between these limits. */
const MIN_ARRIVAL_RADIUS_M = 3;
const MAX_ARRIVAL_RADIUS_M = 10;
const MAX_NEAR_FIELD_DISTANCE_M = 500;

export function calculateCourse(fix: LocationFix, target: LatLng): Course {
  const distanceM = calculateDistanceM(fix, target);
  return {
    distanceM,
    bearingDeg: calculateBearingDeg(fix, target),
    hasArrived: distanceM <= clamp(fix.accuracyM, MIN_ARRIVAL_RADIUS_M, MAX_ARRIVAL_RADIUS_M),
  };
}

/** The nearest target, or the largest without a position. */
export function chooseTarget(targets: Target[], position: LatLng | null): Target | null {
  return position ? findNearest(targets, position) : (targets.at(0) ?? null);
}

export function startGuidance(target: Target, targets: Target[]): Guidance {
  const remainingTargets = targets.filter((other) => other !== target);
  return { target, targetCount: targets.length, remainingTargets };
}

/** Null when no target remains. */
export function advanceGuidance(guidance: Guidance, position: LatLng | null): Guidance | null {
  const { remainingTargets, targetCount } = guidance;
  const target = chooseTarget(remainingTargets, position);
  return target && { ...startGuidance(target, remainingTargets), targetCount };
}

/** 0 inside `bounds`. */
export function calculateDistanceToBoundsM(position: LatLng, bounds: Bounds): number {
  const [west, south, east, north] = bounds;
  const lat = clamp(position.lat, south, north);
  const lng = clamp(position.lng, west, east);
  return calculateDistanceM(position, { lat, lng });
}

export function isNearField(position: LatLng, fieldBounds: Bounds): boolean {
  return calculateDistanceToBoundsM(position, fieldBounds) <= MAX_NEAR_FIELD_DISTANCE_M;
}
