import { createLocalProjection, measureDistanceM } from "@cropmap/geo";
import type { Waypoint } from "../route/waypoints.ts";
import { createActionGroups } from "./action-groups.ts";
import type { Wayline } from "./wayline.ts";
import type { Elements } from "./xml.ts";

export const STOPPING_TURN_MODE = "toPointAndStopWithDiscontinuityCurvature";
const PASSING_TURN_MODE = "toPointAndPassWithContinuityCurvature";
const MAX_DAMPING_DISTANCE_M = 1;

export const HEADING_PARAMETERS = {
  waypointHeadingMode: "followWayline",
  waypointHeadingAngle: 0,
  waypointPoiPoint: "0.000000,0.000000,0.000000",
  waypointHeadingPathMode: "followBadArc",
};

/** `createHeightElements` supplies the elements in which the template and the wayline differ. */
export function createPlacemarks(
  wayline: Wayline,
  createHeightElements: (heightM: string) => Elements,
): Elements[] {
  const { waypoints, homePoint } = wayline.route;
  const points = waypoints.map(createLocalProjection(homePoint).toLocal);
  const actionGroups = createActionGroups(wayline);

  function createTurnParameters(waypoint: Waypoint, index: number): Elements {
    if (waypoint.isStop)
      return { waypointTurnMode: STOPPING_TURN_MODE, waypointTurnDampingDist: 0 };
    // A leg must be longer than the sum of the damping distances at its ends.
    const dampingDistanceM = Math.min(
      MAX_DAMPING_DISTANCE_M,
      measureDistanceM(points[index - 1], points[index]) / 3,
      measureDistanceM(points[index], points[index + 1]) / 3,
    );
    return {
      waypointTurnMode: PASSING_TURN_MODE,
      waypointTurnDampingDist: dampingDistanceM.toFixed(2),
    };
  }

  return waypoints.map((waypoint, index) => ({
    Point: { coordinates: `${waypoint.lng.toFixed(8)},${waypoint.lat.toFixed(8)}` },
    index,
    ...createHeightElements(waypoint.heightM.toFixed(2)),
    waypointSpeed: waypoint.speedMs,
    waypointHeadingParam: HEADING_PARAMETERS,
    waypointTurnParam: createTurnParameters(waypoint, index),
    useStraightLine: 1,
    actionGroup: actionGroups[index],
  }));
}
