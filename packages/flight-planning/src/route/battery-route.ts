import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { type LatLng, type LocalPoint, measureDistanceM } from "@cropmap/geo";
import { calculateReturnAltitudeM, type FlightSite, measureRelief } from "../terrain/clearance.ts";
import { createTerrainFollower } from "../terrain/terrain-following.ts";
import {
  getRunEntry,
  type LineRun,
  planFirstSortie,
  splitByBattery,
  sumFlightSeconds,
} from "./battery-split.ts";
import {
  BATTERY_RESERVE_PCT,
  calculateRoundTripSeconds,
  createFlightProfile,
  type FlightProfile,
  MIN_SURVEY_SECONDS,
} from "./flight-profile.ts";
import { createPhotoSequence, type PhotoRange, type PhotoSequence } from "./photo-sequence.ts";
import { buildWaypointPath, type WaypointPath } from "./waypoints.ts";

/** `homePoint` replaces the plan's own; the lines stay. */
export interface RouteRequest extends FlightSite {
  plan: MissionPlan;
  /** The photos that remain, in flight order. */
  photoRanges: PhotoRange[];
}

export interface BatteryRouteRequest extends RouteRequest {
  /** The charge at take-off. Defaults to 100. */
  batteryPct?: number;
  /** The position of an airborne drone. Defaults to `homePoint`. */
  startPoint?: LatLng;
}

/** One flight, from take-off to landing. Heights are above `homePoint`. */
export interface BatteryRoute extends WaypointPath {
  homePoint: LatLng;
  photoCount: number;
  returnAltitudeM: number;
  transitSpeedMs: number;
  flightSeconds: number;
  /** Of the waypoints and the return altitude. */
  maxHeightM: number;
  maxDistanceFromHomeM: number;
}

export type RoutePlanner = (photoRanges: PhotoRange[]) => BatteryRoute | null;

interface RemainingFlight {
  sequence: PhotoSequence;
  profile: FlightProfile;
  home: LocalPoint;
  runs: LineRun[];
}

function resolveRequest({ plan, homePoint, photoRanges }: RouteRequest): RemainingFlight {
  const sequence = createPhotoSequence(plan);
  return {
    sequence,
    profile: createFlightProfile(plan),
    home: sequence.projection.toLocal(homePoint),
    runs: photoRanges.flatMap(sequence.listRuns),
  };
}

/** Prepares the terrain once, and returns a function that plans the route for given photos. */
export function createRoutePlanner(
  request: Omit<BatteryRouteRequest, "photoRanges">,
  sequence: PhotoSequence,
): RoutePlanner {
  const { plan, homePoint, startPoint = homePoint, obstacleHeightM, batteryPct } = request;
  const { toLocal } = sequence.projection;
  const endpoints = { start: toLocal(startPoint), home: toLocal(homePoint) };
  const profile = createFlightProfile(plan);
  const terrain = createTerrainFollower(request, sequence.projection, plan.altitudeM);
  const relief = measureRelief(plan, request);
  const returnAltitudeM = calculateReturnAltitudeM(plan, relief, obstacleHeightM);

  return (photoRanges) => {
    const runs = photoRanges.flatMap(sequence.listRuns);
    const sortie = planFirstSortie(runs, profile, endpoints, batteryPct);
    if (sortie.runs.length === 0) return null;
    const path = buildWaypointPath(sortie, { plan, sequence, profile, terrain });
    const distancesM = path.waypoints.map((waypoint) =>
      measureDistanceM(endpoints.home, toLocal(waypoint)),
    );
    return {
      ...path,
      homePoint,
      photoCount: path.photoRuns.reduce((count, run) => count + run.endIndex - run.startIndex, 0),
      returnAltitudeM,
      transitSpeedMs: profile.transitSpeedMs,
      flightSeconds: sortie.flightSeconds,
      maxHeightM: Math.max(returnAltitudeM, ...path.waypoints.map((waypoint) => waypoint.heightM)),
      maxDistanceFromHomeM: Math.max(...distancesM),
    };
  };
}

/** Covers as many of the photos as the charge allows. Returns null if it allows none. */
export function planBatteryRoute(request: BatteryRouteRequest): BatteryRoute | null {
  return createRoutePlanner(request, createPhotoSequence(request.plan))(request.photoRanges);
}

/** Assumes that every battery is full. */
export function estimateRemainingFlight(request: RouteRequest): {
  flightSeconds: number;
  batteryCount: number;
} {
  const { profile, home, runs } = resolveRequest(request);
  const sorties = splitByBattery(runs, profile, home);
  return { flightSeconds: sumFlightSeconds(sorties), batteryCount: sorties.length };
}

/**
 * The charge to reach the first photo, take photos for `MIN_SURVEY_SECONDS` or until none remain,
 * and land with the reserve. Exceeds 100 if that photo is out of range.
 */
export function calculateTakeoffBatteryPct(request: RouteRequest): number {
  const { profile, home, runs } = resolveRequest(request);
  if (runs.length === 0) return BATTERY_RESERVE_PCT;
  const entryDistanceM = measureDistanceM(home, getRunEntry(runs[0], profile));
  const requiredSeconds = Math.min(
    calculateRoundTripSeconds(profile, entryDistanceM) + MIN_SURVEY_SECONDS,
    planFirstSortie(runs, profile, { start: home, home }, Infinity).flightSeconds,
  );
  return Math.ceil(BATTERY_RESERVE_PCT + requiredSeconds / profile.secondsPerBatteryPct);
}
