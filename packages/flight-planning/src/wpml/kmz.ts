import { strToU8, zipSync } from "fflate";
import { createPlacemarks, HEADING_PARAMETERS, STOPPING_TURN_MODE } from "./placemarks.ts";
import { getLensTokens, getWpmlProfile, type Wayline } from "./wayline.ts";
import { type Elements, serializeDocument } from "./xml.ts";

function createMissionConfig({ route, wpml }: Wayline): Elements {
  return {
    flyToWaylineMode: "safely",
    finishAction: "goHome",
    exitOnRCLost: "executeLostAction",
    executeRCLostAction: "goBack",
    ...(wpml.dialect === "pilot_2" && {
      takeOffSecurityHeight: Math.floor(route.waypoints[0].heightM),
    }),
    globalTransitionalSpeed: route.transitSpeedMs,
    globalRTHHeight: route.returnAltitudeM,
    droneInfo: { droneEnumValue: wpml.droneType, droneSubEnumValue: wpml.droneSubtype },
    ...(wpml.dialect === "pilot_2" && {
      payloadInfo: { payloadEnumValue: wpml.payloadType, payloadPositionIndex: 0 },
    }),
  };
}

/** The editable plan. Type "waypoint" stops Pilot 2 from generating lines of its own. */
function createTemplate(wayline: Wayline): Elements {
  const { plan, route, wpml } = wayline;
  const nowMillis = Date.now();
  const header = {
    author: "Drone Crop Mapping",
    createTime: nowMillis,
    updateTime: nowMillis,
    missionConfig: createMissionConfig(wayline),
  };
  if (wpml.dialect === "dji_fly") return header;
  return {
    ...header,
    Folder: {
      templateType: "waypoint",
      templateId: 0,
      waylineCoordinateSysParam: { coordinateMode: "WGS84", heightMode: "relativeToStartPoint" },
      autoFlightSpeed: plan.speedMs,
      globalHeight: route.waypoints[0].heightM.toFixed(2),
      gimbalPitchMode: "manual",
      globalWaypointHeadingParam: HEADING_PARAMETERS,
      globalWaypointTurnMode: STOPPING_TURN_MODE,
      globalUseStraightLine: 1,
      Placemark: createPlacemarks(wayline, (height) => ({
        ellipsoidHeight: height,
        height,
        useGlobalHeight: 0,
        useGlobalSpeed: 0,
        useGlobalHeadingParam: 1,
        useGlobalTurnParam: 0,
      })),
      payloadParam: { payloadPositionIndex: 0, imageFormat: getLensTokens(wayline) },
    },
  };
}

/** The route that the drone executes. */
function createWaylines(wayline: Wayline): Elements {
  const { plan, route } = wayline;
  return {
    missionConfig: createMissionConfig(wayline),
    Folder: {
      templateId: 0,
      executeHeightMode: "relativeToStartPoint",
      waylineId: 0,
      distance: route.distanceM.toFixed(1),
      duration: route.flightSeconds.toFixed(1),
      autoFlightSpeed: plan.speedMs,
      Placemark: createPlacemarks(wayline, (executeHeight) => ({ executeHeight })),
    },
  };
}

/** Writes `route` in the WPML dialect of the plan's drone. */
export function createKmz({ plan, route }: Omit<Wayline, "wpml">): Uint8Array {
  const wpml = getWpmlProfile(plan);
  const wayline = { plan, route, wpml };
  return zipSync(
    {
      "wpmz/template.kml": strToU8(serializeDocument(createTemplate(wayline), wpml.dialect)),
      "wpmz/waylines.wpml": strToU8(serializeDocument(createWaylines(wayline), wpml.dialect)),
    },
    { level: 1 },
  );
}
