import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { measureDistanceM } from "@cropmap/geo";
import type { WpmlDialect } from "../drones/drone-model.ts";
import {
  type BatteryRoute,
  createRoutePlanner,
  type RoutePlanner,
} from "../route/battery-route.ts";
import { findLastMatch } from "../route/binary-search.ts";
import { createFlightProfile, isWithinRange } from "../route/flight-profile.ts";
import { createPhotoSequence, type PhotoRange } from "../route/photo-sequence.ts";
import type { FlightSite } from "../terrain/clearance.ts";
import { getWpmlProfile } from "./wayline.ts";

/** DJI Fly accepts 200 waypoints, but the RC 2 becomes unresponsive from about 100. */
const MAX_WAYPOINT_COUNTS: Record<WpmlDialect, number> = { pilot_2: 65_535, dji_fly: 90 };

/** The intervals of DJI Fly's Timed Shot mode, descending. */
const TIMED_SHOT_INTERVALS_SECONDS = [10, 7, 5, 3];
const MIN_TIMED_SHOT_INTERVAL_SECONDS = 2;

export interface ExportRequest extends FlightSite {
  plan: MissionPlan;
}

/** The longest Timed Shot interval that gives at least the planned front overlap. */
export function getTimedShotIntervalSeconds({ photoIntervalM, speedMs }: MissionPlan): number {
  const seconds = TIMED_SHOT_INTERVALS_SECONDS.find(
    (interval) => interval * speedMs <= photoIntervalM,
  );
  return seconds ?? MIN_TIMED_SHOT_INTERVAL_SECONDS;
}

function planLimitedRoute(
  planRoute: RoutePlanner,
  { startIndex, endIndex }: PhotoRange,
  maxWaypointCount: number,
): BatteryRoute {
  function planUntil(photoIndex: number): BatteryRoute {
    const route = planRoute([{ startIndex, endIndex: photoIndex }]);
    if (!route) throw new RangeError(`photoIndex=${startIndex} is out of range of its home point`);
    return route;
  }

  const isLoadable = (route: BatteryRoute): boolean => route.waypoints.length <= maxWaypointCount;
  const fullRoute = planUntil(endIndex);
  if (isLoadable(fullRoute)) return fullRoute;
  const maxIndex = startIndex + fullRoute.photoCount;
  return planUntil(
    findLastMatch(startIndex + 1, maxIndex, (index) => isLoadable(planUntil(index))),
  );
}

/**
 * Yields the route of each KMZ file: at most one battery, and no more waypoints than the controller
 * can load. A route that is out of range of the home point has its first photo as its `homePoint`.
 */
export function* generateExportRoutes(
  request: ExportRequest,
  firstPhotoIndex = 0,
): Generator<BatteryRoute> {
  const { plan, homePoint } = request;
  const maxWaypointCount = MAX_WAYPOINT_COUNTS[getWpmlProfile(plan).dialect];
  const sequence = createPhotoSequence(plan);
  const profile = createFlightProfile(plan);
  const { toLocal } = sequence.projection;
  const planFromHome = createRoutePlanner(request, sequence);
  let startIndex = firstPhotoIndex;
  while (startIndex < sequence.photoCount) {
    const firstPosition = sequence.getPosition(startIndex);
    const distanceM = measureDistanceM(toLocal(homePoint), toLocal(firstPosition));
    const planRoute = isWithinRange(profile, distanceM)
      ? planFromHome
      : createRoutePlanner({ ...request, homePoint: firstPosition }, sequence);
    const route = planLimitedRoute(
      planRoute,
      { startIndex, endIndex: sequence.photoCount },
      maxWaypointCount,
    );
    yield route;
    startIndex += route.photoCount;
  }
}

/** "north-40-flight-02.kmz". ASCII without punctuation, which any memory card and controller accept. */
export function formatKmzFileName(fieldName: string, fileIndex: number): string {
  const words = fieldName
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  const fileNumber = String(fileIndex + 1).padStart(2, "0");
  return `${words?.join("-") ?? "field"}-flight-${fileNumber}.kmz`;
}
