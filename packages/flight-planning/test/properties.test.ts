import {
  calculateDistanceM,
  createLocalProjection,
  createPolygon,
  findBoundaryError,
  getOpenRings,
  getPolygonBounds,
  isInPolygon,
  toLatLng,
  toRadians,
} from "@cropmap/geo";
import * as fc from "fast-check";
import { memoize, sum } from "es-toolkit";
import { expect, test } from "vitest";
import { createRing } from "../../geo/test/shapes.ts";
import {
  DRONE_MODELS,
  getDroneModel,
  isFlyable,
  KINEMATICS,
  planBatteryRoute,
} from "../src/index.ts";
import {
  createSettings,
  listPhotoPositions,
  measureLineLengthM,
  planTestMission,
} from "./support.ts";

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 150 };
const TOLERANCE_M = 0.1;

/** A star-shaped, usually concave polygon, with or without a hole. */
const boundaries = fc
  .record({
    center: fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lng: fc.integer({ min: -179, max: 179 }),
    }),
    sizeM: fc.integer({ min: 40, max: 700 }),
    radiiPct: fc.array(fc.integer({ min: 30, max: 100 }), {
      minLength: 3,
      maxLength: 30,
      size: "max",
    }),
    hasHole: fc.boolean(),
  })
  .map(({ center, sizeM, radiiPct, hasHole }) => {
    const createStar = (scaleM) =>
      createRing(
        radiiPct.map((radiusPct, index) => {
          const angleRad = (2 * Math.PI * index) / radiiPct.length;
          return [Math.cos(angleRad), Math.sin(angleRad)].map(
            (value) => (value * scaleM * radiusPct) / 100,
          );
        }),
        center,
      );
    return createPolygon(createStar(sizeM), hasHole ? [createStar(sizeM / 2)] : []);
  })
  .filter((boundary) => findBoundaryError(boundary) === null);

const missions = fc
  .record({
    boundary: boundaries,
    droneModelId: fc.constantFrom(...DRONE_MODELS.map((model) => model.id)),
    altitudeM: fc.integer({ min: 30, max: 120 }),
    frontOverlapPct: fc.integer({ min: 60, max: 90 }),
    sideOverlapPct: fc.integer({ min: 60, max: 90 }),
    speedMs: fc.integer({ min: 2, max: 15 }),
    headingDeg: fc.option(fc.integer({ min: 0, max: 359 })),
  })
  .filter((options) => isFlyable(createSettings(options)));

/** Every test generates the same missions from the seed, so each is planned once. */
const planCachedMission = memoize(planTestMission, { getCacheKey: JSON.stringify });

function checkMissions(check, overrides = {}) {
  return fc.assert(
    fc.property(missions, (options) =>
      check({ ...planCachedMission({ ...options, ...overrides }), boundary: options.boundary }),
    ),
    RUN_OPTIONS,
  );
}

function getExpectedGeometry(plan) {
  const camera = getDroneModel(plan.droneModelId).cameras.rgb;
  const widthM = (camera.sensorWidthMm * plan.altitudeM) / camera.focalLengthMm;
  const heightM = (camera.sensorHeightMm * plan.altitudeM) / camera.focalLengthMm;
  return {
    spacingM: widthM * (1 - plan.sideOverlapPct / 100),
    intervalM: heightM * (1 - plan.frontOverlapPct / 100),
  };
}

/** Every vertex, every edge's midpoint, and a grid over the interior. */
function listProbePoints(boundary) {
  const [west, south, east, north] = getPolygonBounds(boundary);
  const grid = Array.from({ length: 121 }, (_, index) => ({
    lat: south + ((north - south) * (Math.floor(index / 11) + 0.5)) / 11,
    lng: west + ((east - west) * ((index % 11) + 0.5)) / 11,
  }));
  const outline = getOpenRings(boundary).flatMap((ring) =>
    ring.flatMap((vertex, index) => {
      const previous = ring.at(index - 1);
      return [
        vertex,
        { lat: (vertex.lat + previous.lat) / 2, lng: (vertex.lng + previous.lng) / 2 },
      ];
    }),
  );
  return [...outline, ...grid.filter((point) => isInPolygon(point, boundary))];
}

/** Projects to meters along and across the heading. */
function createFrame(boundary, headingDeg) {
  const [west, south, east, north] = getPolygonBounds(boundary);
  const { toLocal } = createLocalProjection({ lat: (south + north) / 2, lng: (west + east) / 2 });
  const [sin, cos] = [Math.sin(toRadians(headingDeg)), Math.cos(toRadians(headingDeg))];
  return (position) => {
    const { eastM, northM } = toLocal(position);
    return { alongM: eastM * sin + northM * cos, acrossM: eastM * cos - northM * sin };
  };
}

/** Times the waypoints with a trapezoidal speed profile between stops. */
function calculateRouteSeconds({ waypoints }) {
  const {
    accelerationMs2,
    turnSeconds,
    climbSpeedMs,
    descentSpeedMs,
    takeoffSeconds,
    landingSeconds,
  } = KINEMATICS;
  const stops = waypoints.filter((waypoint) => waypoint.isStop);
  const legsSeconds = stops.slice(1).map((stop, index) => {
    const distanceM = calculateDistanceM(stops[index], stop);
    const peakSpeedMs = Math.min(stops[index].speedMs, Math.sqrt(distanceM * accelerationMs2));
    return distanceM / peakSpeedMs + peakSpeedMs / accelerationMs2 + turnSeconds;
  });
  const { heightM } = waypoints[0];
  return (
    takeoffSeconds +
    heightM / climbSpeedMs +
    sum(legsSeconds) +
    heightM / descentSpeedMs +
    landingSeconds
  );
}

test("every point of the field is within half a line spacing and half an interval of a photo", async () => {
  await checkMissions(({ plan, boundary }) => {
    const { spacingM, intervalM } = getExpectedGeometry(plan);
    const toFrame = createFrame(boundary, plan.headingDeg);
    const photos = listPhotoPositions(plan).map(toFrame);
    const isCovered = (point) =>
      photos.some(
        (photo) =>
          Math.abs(photo.acrossM - point.acrossM) <= spacingM / 2 + TOLERANCE_M &&
          Math.abs(photo.alongM - point.alongM) <= intervalM / 2 + TOLERANCE_M,
      );

    expect(
      listProbePoints(boundary)
        .map(toFrame)
        .filter((point) => !isCovered(point)),
    ).toEqual([]);
  });
});

test("lines follow the heading, footprint width × (1 − side overlap) apart", async () => {
  await checkMissions(({ plan, boundary }) => {
    const toFrame = createFrame(boundary, plan.headingDeg);
    const offsetsM = plan.lines
      .flatMap((line) => line.coordinates.map((position) => toFrame(toLatLng(position)).acrossM))
      .sort((a, b) => a - b);
    const gapsM = offsetsM
      .slice(1)
      .map((offsetM, index) => offsetM - offsetsM[index])
      .filter((gapM) => gapM > TOLERANCE_M);

    expect(Math.min(...gapsM)).toBeCloseTo(getExpectedGeometry(plan).spacingM, 2);
    expect(Math.max(...gapsM)).toBeCloseTo(getExpectedGeometry(plan).spacingM, 2);
  });
});

test("estPhotos is the total line length divided by the photo interval", async () => {
  await checkMissions(({ plan }) => {
    expect(plan.estPhotos).toBe(
      Math.round(measureLineLengthM(plan) / getExpectedGeometry(plan).intervalM),
    );
  });
});

test("estFlightMin is the line length plus the transits of every battery, divided by the speed", async () => {
  await checkMissions(({ plan, routeRequest }) => {
    let flownSeconds = 0;
    for (let startIndex = 0; startIndex < plan.estPhotos;) {
      const route = planBatteryRoute({
        ...routeRequest,
        photoRanges: [{ startIndex, endIndex: plan.estPhotos }],
      });
      flownSeconds += calculateRouteSeconds(route);
      startIndex += route.photoCount;
    }
    const lineLengthM = measureLineLengthM(plan);
    const transitM = flownSeconds * plan.speedMs - lineLengthM;
    const ratio = plan.estFlightMin / ((lineLengthM + transitM) / plan.speedMs / 60);

    expect(transitM).toBeGreaterThan(0);
    expect(ratio).toBeGreaterThan(0.999);
    expect(ratio).toBeLessThan(1.03);
  });
});

test("estBatteries is estFlightMin over 80 % of the model's flight minutes, rounded up", async () => {
  await checkMissions(({ plan }) => {
    const modelFlightMinutes = getDroneModel(plan.droneModelId).ratedFlightMinutes * 0.8;

    expect(plan.estBatteries).toBe(Math.ceil(plan.estFlightMin / (modelFlightMinutes * 0.8)));
  });
});

test("the batteries together take every photo", async () => {
  await checkMissions(({ plan, segments }) => {
    expect(sum(segments.flatMap(({ runs }) => runs.map((run) => run.photoCount)))).toBe(
      plan.estPhotos,
    );
  });
});

test("every sample lies inside the field", async () => {
  await checkMissions(
    ({ plan, boundary }) => {
      expect(plan.estPhotos).toBeGreaterThan(0);
      expect(
        listPhotoPositions(plan).filter((position) => !isInPolygon(position, boundary)),
      ).toEqual([]);
    },
    { pattern: "point_sampling" },
  );
});
