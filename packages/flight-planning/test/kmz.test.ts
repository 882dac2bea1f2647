import { calculateDistanceM } from "@cropmap/geo";
import { strFromU8, unzipSync } from "fflate";
import { sum } from "es-toolkit";
import { expect, test } from "vitest";
import { createSquare } from "../../geo/test/shapes.ts";
import {
  createKmz,
  formatKmzFileName,
  generateExportRoutes,
  getTimedShotIntervalSeconds,
} from "../src/index.ts";
import { parseKmz, planFirstRoute, planTestMission } from "./support.ts";

const multispectral = planFirstRoute({ droneModelId: "mavic-3m", captureType: "multispectral" });
const { template, waylines } = parseKmz(createKmz(multispectral));
const [firstPlacemark] = waylines.Folder.Placemark;

function listActionGroups(document) {
  return document.Folder.Placemark.flatMap((placemark) => placemark.actionGroup ?? []);
}

function writeWaylines(options) {
  return parseKmz(createKmz(planFirstRoute(options))).waylines;
}

const [nadirGroup, ...photoGroups] = listActionGroups(waylines);

test.each([
  [
    "missionConfig",
    waylines.missionConfig,
    "flyToWaylineMode finishAction exitOnRCLost executeRCLostAction takeOffSecurityHeight globalTransitionalSpeed globalRTHHeight droneInfo payloadInfo",
  ],
  ["the wayline", waylines.Folder, "templateId waylineId executeHeightMode autoFlightSpeed"],
  [
    "a waypoint",
    firstPlacemark,
    "Point index executeHeight waypointSpeed waypointHeadingParam waypointTurnParam useStraightLine",
  ],
  [
    "waypointHeadingParam",
    firstPlacemark.waypointHeadingParam,
    "waypointHeadingMode waypointHeadingPathMode",
  ],
  [
    "an action group",
    nadirGroup,
    "actionGroupId actionGroupStartIndex actionGroupEndIndex actionGroupMode actionTrigger action",
  ],
  [
    "gimbalRotate",
    nadirGroup.action[0].actionActuatorFuncParam,
    "payloadPositionIndex gimbalHeadingYawBase gimbalRotateMode gimbalPitchRotateEnable gimbalPitchRotateAngle gimbalRollRotateEnable gimbalRollRotateAngle gimbalYawRotateEnable gimbalYawRotateAngle gimbalRotateTimeEnable gimbalRotateTime",
  ],
  [
    "takePhoto",
    photoGroups[0].action[0].actionActuatorFuncParam,
    "payloadPositionIndex fileSuffix useGlobalPayloadLensIndex payloadLensIndex",
  ],
  [
    "the template",
    template.Folder,
    "templateType templateId waylineCoordinateSysParam autoFlightSpeed globalHeight gimbalPitchMode globalWaypointHeadingParam globalWaypointTurnMode globalUseStraightLine payloadParam",
  ],
  [
    "a template waypoint",
    template.Folder.Placemark[0],
    "Point index ellipsoidHeight height useGlobalHeight useGlobalSpeed useGlobalHeadingParam useGlobalTurnParam",
  ],
])("%s has the elements that WPML requires", (_name, element, expectedNames) => {
  expect(Object.keys(element)).toEqual(expect.arrayContaining(expectedNames.split(" ")));
});

test("the drone goes home at the end and on signal loss", () => {
  expect(waylines.missionConfig).toMatchObject({
    finishAction: "goHome",
    exitOnRCLost: "executeLostAction",
    executeRCLostAction: "goBack",
  });
});

test("coordinates have the longitude first", () => {
  expect(firstPlacemark.Point.coordinates).toMatch(/^-93\.\d+,41\.\d+$/);
});

test("every line starts its own distance trigger", () => {
  const trigger = {
    actionTriggerType: "multipleDistance",
    actionTriggerParam: expect.closeTo(multispectral.plan.photoIntervalM, 3),
  };

  expect(photoGroups.map((group) => group.actionTrigger)).toEqual(
    multispectral.route.photoRuns.map(() => trigger),
  );
});

test("action group IDs are unique", () => {
  expect(new Set(listActionGroups(waylines).map((group) => group.actionGroupId)).size).toBe(
    photoGroups.length + 1,
  );
});

test("a multispectral mission stores the narrow bands", () => {
  expect(template.Folder.payloadParam.imageFormat).toBe("visable,narrow_band");
});

test("the shortest legs are longer than the damping distances at their ends", () => {
  const densest = planFirstRoute({ altitudeM: 20, frontOverlapPct: 90, sideOverlapPct: 90 });
  const { waypoints } = densest.route;

  const dampingM = parseKmz(createKmz(densest)).waylines.Folder.Placemark.map(
    (placemark) => placemark.waypointTurnParam.waypointTurnDampingDist,
  );

  const slackM = waypoints
    .slice(1)
    .map(
      (end, index) =>
        calculateDistanceM(waypoints[index], end) - dampingM[index] - dampingM[index + 1],
    );
  expect(Math.min(...slackM)).toBeGreaterThan(0);
});

test.each([
  ["mavic-3e", "http://www.dji.com/wpmz/1.0.6"],
  ["air-3", "http://www.uav.com/wpmz/1.0.2"],
])("%s gets the namespace %s", (droneModelId, namespace) => {
  const entries = unzipSync(createKmz(planFirstRoute({ droneModelId })));

  expect(strFromU8(entries["wpmz/waylines.wpml"])).toContain(`xmlns:wpml="${namespace}"`);
});

test("DJI Fly gets no interval trigger", () => {
  const triggers = listActionGroups(writeWaylines({ droneModelId: "air-3" })).map(
    (group) => group.actionTrigger.actionTriggerType,
  );

  expect(triggers).toEqual(["reachPoint"]);
});

test("DJI Fly takes a photo at each sampling stop", () => {
  const options = { droneModelId: "air-3", pattern: "point_sampling" };

  const actions = listActionGroups(writeWaylines(options)).flatMap((group) => group.action);

  expect(actions.filter((action) => action.actionActuatorFunc === "takePhoto")).toHaveLength(
    planTestMission(options).plan.estPhotos,
  );
});

test("a drone without waypoint firmware gets no KMZ", () => {
  expect(() => createKmz(planFirstRoute({ droneModelId: "mini-3" }))).toThrow(
    "cannot execute a KMZ",
  );
});

test("a Pilot 2 export has one file per battery", () => {
  const { plan, routeRequest } = planTestMission({ boundary: createSquare(200) });

  expect([...generateExportRoutes(routeRequest)]).toHaveLength(plan.estBatteries);
});

test("a DJI Fly export covers every photo with at most 90 waypoints per file", () => {
  const { plan, routeRequest } = planTestMission({
    droneModelId: "mavic-3",
    pattern: "point_sampling",
    altitudeM: 20,
    sampleSpacingM: 30,
  });

  const routes = [...generateExportRoutes(routeRequest)];

  expect(Math.max(...routes.map((route) => route.waypoints.length))).toBe(90);
  expect(sum(routes.map((route) => route.photoCount))).toBe(plan.estPhotos);
});

test("a file that is out of range of home states its own take-off point", () => {
  const { plan, routeRequest } = planTestMission({
    boundary: createSquare(2000),
    droneModelId: "mini-4-pro",
  });

  const routes = [...generateExportRoutes(routeRequest)];

  expect(routes[0].homePoint).toEqual(plan.homePoint);
  expect(
    Math.max(...routes.map((route) => calculateDistanceM(route.homePoint, plan.homePoint))),
  ).toBeGreaterThan(5000);
});

test.each([
  [10, 2],
  [5, 5],
  [3, 7],
])("a 27 m photo interval at %d m/s needs a %d s timer", (speedMs, expectedSeconds) => {
  expect(getTimedShotIntervalSeconds({ photoIntervalM: 27, speedMs })).toBe(expectedSeconds);
});

test.each([
  ["Prés / Château_2", "pres-chateau-2-flight-03.kmz"],
  ["Miller's lease", "millers-lease-flight-03.kmz"],
  ["北", "field-flight-03.kmz"],
])("the third file of %s is %s", (fieldName, expected) => {
  expect(formatKmzFileName(fieldName, 2)).toBe(expected);
});
