import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { type BatteryRoute, getPlanCamera, KINEMATICS } from "@cropmap/flight-planning";
import { createLocalProjection } from "@cropmap/geo";
import type { SdkClient } from "../sdk-client.ts";
import {
  getDistance,
  getHeadingDeg,
  getHorizontalLength,
  getRotationDeg,
  subtractVectors,
  toVector,
  type Vector,
  ZERO_VECTOR,
} from "../vector.ts";
import type { RouteExecutor, RouteStep } from "./route-executor.ts";
import {
  calculateLegVelocity,
  calculateRemainingM,
  departsFromCommand,
  type Leg,
} from "./virtual-stick-guidance.ts";

const WATCHDOG_TIMEOUT_MILLIS = 1000;
/** Longer than the drone takes to brake from its top speed. */
const MAX_DEPARTURE_MILLIS = 4000;
const ARRIVAL_DISTANCE_M = 0.8;
const MIN_HEADING_LEG_M = 1;
const MAX_HEADING_ERROR_DEG = 20;
/** To the first waypoint: one vertical leg, then one level leg. */
const ENTRY_LEG_COUNT = 2;

interface RouteLeg extends Leg {
  hoverMillisAtEnd: number;
}

function createLegs(route: BatteryRoute, plan: MissionPlan, startPosition: Vector): RouteLeg[] {
  const { waypoints, photoRuns, homePoint, transitSpeedMs } = route;
  const projection = createLocalProjection(homePoint);
  const points = waypoints.map((waypoint) =>
    toVector(projection.toLocal(waypoint), waypoint.heightM),
  );
  const sampleIndices = new Set(
    plan.pattern === "point_sampling" ? photoRuns.map((run) => run.startWaypointIndex) : [],
  );
  const sampleMillis =
    (KINEMATICS.sampleHoverSeconds + getPlanCamera(plan).minIntervalSeconds) * 1000;
  const entryPoint = { ...startPosition, up: points[0].up };

  const legs = points.map((end, index): RouteLeg => {
    let stopIndex = index;
    while (!waypoints[stopIndex].isStop) stopIndex++;
    return {
      start: points[index - 1] ?? entryPoint,
      end,
      speedMs: waypoints[index - 1]?.speedMs ?? transitSpeedMs,
      distanceToStopM: getDistance(end, points[stopIndex]),
      hoverMillisAtEnd: sampleIndices.has(index) ? sampleMillis : 0,
    };
  });
  return [{ ...legs[0], start: startPosition, end: entryPoint, hoverMillisAtEnd: 0 }, ...legs];
}

function getLegHeadingDeg({ start, end }: Leg): number | null {
  const course = subtractVectors(end, start);
  return getHorizontalLength(course) < MIN_HEADING_LEG_M ? null : getHeadingDeg(course);
}

function createRouteFollower(
  client: SdkClient,
  route: BatteryRoute,
  plan: MissionPlan,
): RouteExecutor["followRoute"] {
  const projection = createLocalProjection(route.homePoint);
  let legs: RouteLeg[] | null = null;
  let legIndex = 0;
  let hoverUntilMillis = 0;
  let departedAtMillis: number | null = null;

  return (status): RouteStep => {
    const { timeMillis } = status;
    if (!status.position) return { type: "failed", cause: "deviation" };
    const position = toVector(projection.toLocal(status.position), status.altM);
    legs ??= createLegs(route, plan, position);

    const isAtLegEnd =
      legIndex < legs.length && calculateRemainingM(legs[legIndex], position) <= ARRIVAL_DISTANCE_M;
    if (isAtLegEnd && timeMillis >= hoverUntilMillis)
      hoverUntilMillis = timeMillis + legs[legIndex++].hoverMillisAtEnd;
    const isHovering = timeMillis < hoverUntilMillis;
    if (legIndex === legs.length && !isHovering) return { type: "finished" };

    const leg = legs[Math.min(legIndex, legs.length - 1)];
    const yaw = isHovering ? status.headingDeg : (getLegHeadingDeg(leg) ?? status.headingDeg);
    const isTurning = Math.abs(getRotationDeg(status.headingDeg, yaw)) > MAX_HEADING_ERROR_DEG;
    const velocity = isHovering || isTurning ? ZERO_VECTOR : calculateLegVelocity(leg, position);

    departedAtMillis = departsFromCommand(velocity, status.velocity)
      ? (departedAtMillis ?? timeMillis)
      : null;
    if (timeMillis - (departedAtMillis ?? timeMillis) > MAX_DEPARTURE_MILLIS)
      return { type: "failed", cause: "deviation" };

    // In DJI's ground frame, `roll` is the north velocity and `pitch` is the east velocity.
    client.module.setVirtualStickParam({
      roll: velocity.north,
      pitch: velocity.east,
      verticalThrottle: velocity.up,
      yaw,
    });
    return legIndex < ENTRY_LEG_COUNT
      ? { type: "entering" }
      : { type: "following", waypointIndex: legIndex - ENTRY_LEG_COUNT };
  };
}

/** The app steers the drone at each telemetry sample. The native watchdog stops it if the app stalls. */
export function createVirtualStickExecutor(client: SdkClient, plan: MissionPlan): RouteExecutor {
  let followLoadedRoute: RouteExecutor["followRoute"] | null = null;
  return {
    isSteeredByApp: true,
    async loadRoute(route) {
      followLoadedRoute = createRouteFollower(client, route, plan);
    },
    startRoute: ({ activity }) =>
      activity === "grounded"
        ? client.sendCommand("startTakeoff")
        : client.sendCommand("enableVirtualStick", WATCHDOG_TIMEOUT_MILLIS),
    // After an app restart virtual stick can still be enabled, with no route loaded.
    followRoute: (status) => followLoadedRoute?.(status) ?? { type: "failed", cause: "watchdog" },
    holdPosition: () => client.sendCommand("disableVirtualStick"),
    isBlockingReturn: ({ activity }) => activity === "route",
  };
}
