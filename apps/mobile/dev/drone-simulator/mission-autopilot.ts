import {
  getDistance,
  getDotProduct,
  getHeadingDeg,
  getHorizontalLength,
  getRotationDeg,
  subtractVectors,
  toVector,
  type Vector,
  ZERO_VECTOR,
} from "../../src/drone/vector.ts";
import { triggerCamera } from "./camera.ts";
import { calculateApproachVelocity, type Setpoint } from "./dynamics.ts";
import type { Placemark, WaylineAction } from "./wayline.ts";
import { getProfile, type MissionRun, setFlightMode, type World } from "./world.ts";

const ARRIVAL_DISTANCE_M = 0.15;
const HEADING_TOLERANCE_DEG = 5;
const HOVER: Setpoint = { velocity: ZERO_VECTOR };

function getPlacemarkPosition({ projection }: World, placemark: Placemark): Vector {
  return toVector(projection.toLocal(placemark.Point.coordinates), placemark.executeHeight);
}

function isStop(placemark: Placemark): boolean {
  return placemark.waypointTurnParam.waypointTurnMode.startsWith("toPointAndStop");
}

/** `flyToWaylineMode` `safely`: climbs first, then flies level to the first waypoint. */
function enterWayline(world: World, { wayline }: MissionRun): Setpoint {
  const { position } = world.drone;
  const waypoint = getPlacemarkPosition(world, wayline.Folder.Placemark[0]);
  const target =
    waypoint.up - position.up > ARRIVAL_DISTANCE_M ? { ...position, up: waypoint.up } : waypoint;
  const speedMs = wayline.missionConfig.globalTransitionalSpeed;
  return {
    velocity: calculateApproachVelocity(position, {
      target,
      speedMs,
      stopDistanceM: getDistance(position, target),
    }),
  };
}

function flyLeg(world: World, mission: MissionRun): Setpoint {
  const { position, headingDeg: currentHeadingDeg } = world.drone;
  const placemarks = mission.wayline.Folder.Placemark;
  const previous = placemarks[mission.targetIndex - 1];
  const target = getPlacemarkPosition(world, placemarks[mission.targetIndex]);
  const headingDeg = getHeadingDeg(subtractVectors(target, getPlacemarkPosition(world, previous)));
  const isTurning = Math.abs(getRotationDeg(currentHeadingDeg, headingDeg)) > HEADING_TOLERANCE_DEG;
  if (isStop(previous) && isTurning) return { ...HOVER, headingDeg };

  let stopIndex = mission.targetIndex;
  while (stopIndex < placemarks.length - 1 && !isStop(placemarks[stopIndex])) stopIndex++;
  const stopDistanceM = getDistance(position, getPlacemarkPosition(world, placemarks[stopIndex]));
  const approach = { target, speedMs: previous.waypointSpeed, stopDistanceM };
  return { velocity: calculateApproachVelocity(position, approach), headingDeg };
}

function hasReachedTarget(world: World, { wayline, targetIndex }: MissionRun): boolean {
  const { position } = world.drone;
  const placemarks = wayline.Folder.Placemark;
  const target = getPlacemarkPosition(world, placemarks[targetIndex]);
  if (targetIndex === 0 || isStop(placemarks[targetIndex]))
    return getDistance(position, target) <= ARRIVAL_DISTANCE_M;
  const leg = subtractVectors(target, getPlacemarkPosition(world, placemarks[targetIndex - 1]));
  return getDotProduct(subtractVectors(position, target), leg) >= 0;
}

function advanceTarget(world: World, mission: MissionRun): void {
  const placemark = mission.wayline.Folder.Placemark[mission.targetIndex];
  if (mission.distanceTrigger?.endIndex === mission.targetIndex) mission.distanceTrigger = null;
  for (const { actionTrigger, actionGroupEndIndex } of placemark.actionGroup) {
    if (actionTrigger.actionTriggerType !== "multipleDistance") continue;
    mission.distanceTrigger = {
      start: getPlacemarkPosition(world, placemark),
      endIndex: actionGroupEndIndex,
      intervalM: actionTrigger.actionTriggerParam,
      photoCount: 0,
    };
  }
  mission.state = "EXECUTING";
  mission.targetIndex++;
  mission.actionIndex = 0;
}

function runDistanceTrigger(world: World, mission: MissionRun): void {
  const trigger = mission.distanceTrigger;
  if (!trigger) return;
  const distanceM = getHorizontalLength(subtractVectors(world.drone.position, trigger.start));
  if (distanceM < trigger.photoCount * trigger.intervalM) return;
  trigger.photoCount++;
  triggerCamera(world);
  if (!getProfile(world).hasDistanceTrigger) mission.distanceTrigger = null;
}

/** Returns the time at which the action is complete. */
function startAction(world: World, action: WaylineAction): number {
  const { camera, elapsedMillis } = world.drone;
  const parameters = action.actionActuatorFuncParam;
  switch (action.actionActuatorFunc) {
    case "gimbalRotate":
      camera.gimbalPitchDeg = parameters.gimbalPitchRotateAngle;
      return elapsedMillis;
    case "hover":
      return elapsedMillis + parameters.hoverTime * 1000;
    case "takePhoto":
      triggerCamera(world);
      return camera.readyAtMillis;
  }
}

/** Returns true once every `reachPoint` action of the previous waypoint is complete. */
function runArrivalActions(world: World, mission: MissionRun): boolean {
  const actions = mission.wayline.Folder.Placemark[mission.targetIndex - 1].actionGroup
    .filter((group) => group.actionTrigger.actionTriggerType === "reachPoint")
    .flatMap((group) => group.action);
  while (world.drone.elapsedMillis >= mission.waitUntilMillis) {
    if (mission.actionIndex === actions.length) return true;
    mission.waitUntilMillis = startAction(world, actions[mission.actionIndex++]);
  }
  return false;
}

/** Runs one tick of a waypoint mission. */
export function flyMission(world: World, mission: MissionRun): Setpoint {
  const placemarkCount = mission.wayline.Folder.Placemark.length;
  if (mission.targetIndex < placemarkCount && hasReachedTarget(world, mission))
    advanceTarget(world, mission);
  if (mission.targetIndex === 0) return enterWayline(world, mission);

  runDistanceTrigger(world, mission);
  if (!runArrivalActions(world, mission)) return HOVER;
  if (mission.targetIndex < placemarkCount) return flyLeg(world, mission);

  const returnsHome = mission.wayline.missionConfig.finishAction === "goHome";
  setFlightMode(world.drone, returnsHome ? "GO_HOME" : "GPS_NORMAL");
  mission.state = "FINISHED";
  return HOVER;
}
