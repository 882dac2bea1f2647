import { KINEMATICS } from "../kinematics.ts";
import type { PhotoRun } from "../route/waypoints.ts";
import { getLensTokens, type Wayline } from "./wayline.ts";
import type { Elements } from "./xml.ts";

interface Action {
  name: string;
  parameters: Elements;
}

interface ActionGroup extends Pick<PhotoRun, "startWaypointIndex" | "endWaypointIndex"> {
  trigger: Elements;
  actions: Action[];
}

const ON_ARRIVAL = { actionTriggerType: "reachPoint" };

function createNadirAction({ wpml }: Wayline): Action {
  return {
    name: "gimbalRotate",
    parameters: {
      gimbalHeadingYawBase: wpml.dialect === "pilot_2" ? "north" : "aircraft",
      gimbalRotateMode: "absoluteAngle",
      gimbalPitchRotateEnable: 1,
      gimbalPitchRotateAngle: -90,
      gimbalRollRotateEnable: 0,
      gimbalRollRotateAngle: 0,
      gimbalYawRotateEnable: 0,
      gimbalYawRotateAngle: 0,
      gimbalRotateTimeEnable: 0,
      gimbalRotateTime: 0,
      payloadPositionIndex: 0,
    },
  };
}

function createPhotoAction(wayline: Wayline): Action {
  const lensParameters = wayline.wpml.dialect === "pilot_2" && {
    fileSuffix: "",
    useGlobalPayloadLensIndex: 0,
    payloadLensIndex: getLensTokens(wayline),
  };
  return { name: "takePhoto", parameters: { payloadPositionIndex: 0, ...lensParameters } };
}

function listPhotoGroups(wayline: Wayline): ActionGroup[] {
  const { plan, route, wpml } = wayline;
  const takePhoto = createPhotoAction(wayline);
  if (plan.pattern === "point_sampling") {
    const hover = { name: "hover", parameters: { hoverTime: KINEMATICS.sampleHoverSeconds } };
    return route.photoRuns.map((run) => ({
      ...run,
      trigger: ON_ARRIVAL,
      actions: [hover, takePhoto],
    }));
  }
  // DJI Fly drones ignore interval triggers, so the app or the camera's timer takes the photos.
  if (wpml.dialect === "dji_fly") return [];
  const trigger = {
    actionTriggerType: "multipleDistance",
    actionTriggerParam: plan.photoIntervalM.toFixed(4),
  };
  return route.photoRuns.map((run) => ({ ...run, trigger, actions: [takePhoto] }));
}

/** Returns the `actionGroup` elements of each waypoint. */
export function createActionGroups(wayline: Wayline): Elements[][] {
  const nadirGroup = {
    startWaypointIndex: 0,
    endWaypointIndex: 0,
    trigger: ON_ARRIVAL,
    actions: [createNadirAction(wayline)],
  };
  const groupsByWaypoint = wayline.route.waypoints.map((): Elements[] => []);
  [nadirGroup, ...listPhotoGroups(wayline)].forEach((group, actionGroupId) => {
    groupsByWaypoint[group.startWaypointIndex].push({
      actionGroupId,
      actionGroupStartIndex: group.startWaypointIndex,
      actionGroupEndIndex: group.endWaypointIndex,
      actionGroupMode: wayline.wpml.dialect === "pilot_2" ? "sequence" : "parallel",
      actionTrigger: group.trigger,
      action: group.actions.map(({ name, parameters }, actionId) => ({
        actionId,
        actionActuatorFunc: name,
        actionActuatorFuncParam: parameters,
      })),
    });
  });
  return groupsByWaypoint;
}
