import { expect, test } from "vitest";
import { createSquare } from "../../geo/test/shapes.ts";
import { planBatteryRoute, sampleElevationM } from "../src/index.ts";
import { createGrid, fromLocal, planFirstRoute, planTestMission } from "./support.ts";

const boundary = createSquare(40);
const hills = createGrid(
  boundary,
  ({ eastM, northM }) => 300 + 15 * Math.sin(eastM / 90) * Math.cos(northM / 70),
);
const eastwardSlope = createGrid(boundary, ({ eastM }) => 300 + eastM / 10);
const WEST_EDGE = fromLocal({ eastM: -300, northM: 0 });
const EAST_EDGE = fromLocal({ eastM: 300, northM: 0 });

/** Samples every leg, including the trips from and to home. */
function listHeightsAboveGroundM({ waypoints, homePoint }, grid) {
  return waypoints.slice(1).flatMap((end, index) =>
    Array.from({ length: 21 }, (_, step) => {
      const [lat, lng, heightM] = ["lat", "lng", "heightM"].map(
        (key) => waypoints[index][key] + ((end[key] - waypoints[index][key]) * step) / 20,
      );
      return heightM + sampleElevationM(grid, homePoint) - sampleElevationM(grid, { lat, lng });
    }),
  );
}

test("the grid's columns run eastward", () => {
  expect(sampleElevationM(eastwardSlope, fromLocal({ eastM: 123, northM: -200 }))).toBeCloseTo(
    312.3,
    1,
  );
});

test("a route holds its altitude within 1 m over 30 m hills", () => {
  const heightsM = listHeightsAboveGroundM(
    planFirstRoute({ altitudeM: 20, elevationGrid: hills }).route,
    hills,
  );

  expect(Math.min(...heightsM)).toBeGreaterThan(19);
  expect(Math.max(...heightsM)).toBeLessThan(21);
});

test("a route at 120 m never exceeds 120 m above the ground", () => {
  const heightsM = listHeightsAboveGroundM(
    planFirstRoute({ altitudeM: 120, elevationGrid: hills }).route,
    hills,
  );

  expect(Math.max(...heightsM)).toBeLessThanOrEqual(120);
  expect(Math.min(...heightsM)).toBeGreaterThan(116);
});

test("a route without a grid is level", () => {
  const { waypoints } = planFirstRoute({ altitudeM: 80 }).route;

  expect(new Set(waypoints.map((waypoint) => waypoint.heightM))).toEqual(new Set([80]));
});

test("the return altitude clears the tallest obstacle on the highest ground by 10 m", () => {
  const { route } = planFirstRoute({
    elevationGrid: eastwardSlope,
    homePoint: WEST_EDGE,
    obstacleHeightM: 25,
    returnAltitudeM: 40,
  });

  expect(route.returnAltitudeM).toBeGreaterThanOrEqual(61.6 + 25 + 10);
  expect(route.returnAltitudeM).toBeLessThan(105);
});

test("a new home 60 m higher lowers the heights of the same lines by 60 m", () => {
  const { routeRequest } = planTestMission({ elevationGrid: eastwardSlope, homePoint: WEST_EDGE });

  const [fromWestM, fromEastM] = [WEST_EDGE, EAST_EDGE].map((homePoint) => {
    const { waypoints, photoRuns } = planBatteryRoute({ ...routeRequest, homePoint });
    return waypoints[photoRuns[0].startWaypointIndex].heightM;
  });

  expect(fromWestM - fromEastM).toBeCloseTo(60, 1);
});
