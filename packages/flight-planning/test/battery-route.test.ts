import { calculateDistanceM } from "@cropmap/geo";
import { sum } from "es-toolkit";
import { expect, test } from "vitest";
import { createSquare, IOWA } from "../../geo/test/shapes.ts";
import {
  calculateTakeoffBatteryPct,
  createPhotoSequence,
  estimateRemainingFlight,
  groupPhotoIndices,
  planBatteryRoute,
} from "../src/index.ts";
import { fromLocal, planFirstRoute, planTestMission } from "./support.ts";

const { plan, segments, routeRequest } = planTestMission({ boundary: createSquare(150) });
const sequence = createPhotoSequence(plan);

test("the first route is the plan's first battery segment", () => {
  expect(planBatteryRoute(routeRequest).photoCount).toBe(
    sum(segments[0].runs.map((run) => run.photoCount)),
  );
});

test("a resumed route takes its first photo at the resume index", () => {
  const { waypoints, photoRuns } = planBatteryRoute({
    ...routeRequest,
    photoRanges: [{ startIndex: 333, endIndex: plan.estPhotos }],
  });

  expect(photoRuns[0].startIndex).toBe(333);
  expect(
    calculateDistanceM(waypoints[photoRuns[0].startWaypointIndex], sequence.getPosition(333)),
  ).toBeLessThan(0.01);
});

test("a route from a new home starts and ends above that home", () => {
  const { waypoints } = planBatteryRoute({ ...routeRequest, homePoint: IOWA });

  expect(calculateDistanceM(waypoints[0], IOWA)).toBeLessThan(0.01);
  expect(calculateDistanceM(waypoints.at(-1), IOWA)).toBeLessThan(0.01);
});

test("a resume in the air starts at the drone and ends at home", () => {
  const { waypoints } = planBatteryRoute({ ...routeRequest, startPoint: IOWA });

  expect(calculateDistanceM(waypoints[0], IOWA)).toBeLessThan(0.01);
  expect(calculateDistanceM(waypoints.at(-1), plan.homePoint)).toBeLessThan(0.01);
});

test("a route for missed photos takes exactly those", () => {
  const { photoRuns } = planBatteryRoute({
    ...routeRequest,
    photoRanges: groupPhotoIndices([700, 5, 6, 5]),
  });

  expect(photoRuns).toMatchObject([
    { startIndex: 5, endIndex: 7 },
    { startIndex: 700, endIndex: 701 },
  ]);
});

test("a half-charged battery keeps the 20 % reserve", () => {
  const { flightSeconds } = planBatteryRoute({ ...routeRequest, batteryPct: 50 });

  expect(flightSeconds / (36 * 60)).toBeGreaterThan(0.29);
  expect(flightSeconds / (36 * 60)).toBeLessThanOrEqual(0.3);
});

test("there is no route from a home that is out of range", () => {
  expect(
    planBatteryRoute({ ...routeRequest, homePoint: fromLocal({ eastM: 20_000, northM: 0 }) }),
  ).toBeNull();
});

test("the take-off charge suffices for a route", () => {
  const batteryPct = calculateTakeoffBatteryPct(routeRequest);

  expect(batteryPct).toBeLessThan(35);
  expect(planBatteryRoute({ ...routeRequest, batteryPct }).photoCount).toBeGreaterThan(20);
});

test("an unflown mission has all of its batteries remaining", () => {
  expect(estimateRemainingFlight(routeRequest).batteryCount).toBe(plan.estBatteries);
});

test("a sampling route stops at every photo", () => {
  const sampling = planFirstRoute({ pattern: "point_sampling", altitudeM: 20 });

  const stops = sampling.route.photoRuns.filter(
    (run) => sampling.route.waypoints[run.startWaypointIndex].isStop,
  );
  expect(stops).toHaveLength(sampling.plan.estPhotos);
});

test("a photo index past the end is refused", () => {
  expect(() => sequence.getPosition(plan.estPhotos)).toThrow(RangeError);
});
