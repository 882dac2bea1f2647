import {
  calculateDistanceM,
  createLocalProjection,
  createPolygon,
  expandBounds,
  getPolygonBounds,
  toLatLng,
} from "@cropmap/geo";
import { range, sum } from "es-toolkit";
import { XMLParser } from "fast-xml-parser";
import { strFromU8, unzipSync } from "fflate";
import { createRing, createSquare, IOWA } from "../../geo/test/shapes.ts";
import {
  createDefaultSettings,
  createPhotoSequence,
  getDroneModel,
  planBatteryRoute,
  planMission,
} from "../src/index.ts";

export const { toLocal, toLatLng: fromLocal } = createLocalProjection(IOWA);

/** 900 × 900 m, with a notch 300 m wide and 600 m deep. */
export const U_SHAPE = createPolygon(
  createRing([
    [0, 0],
    [900, 0],
    [900, 900],
    [600, 900],
    [600, 300],
    [300, 300],
    [300, 900],
    [0, 900],
  ]),
);

export function createSettings(overrides = {}) {
  return { ...createDefaultSettings(getDroneModel("mavic-3e")), ...overrides };
}

/** A Mavic 3E over a level 40 ha square, from its first corner. Other properties are settings. */
export function planTestMission({
  boundary = createSquare(40),
  homePoint = toLatLng(boundary.coordinates[0][0]),
  obstacleHeightM = null,
  elevationGrid = null,
  ...settings
} = {}) {
  const site = { homePoint, obstacleHeightM, elevationGrid };
  const mission = planMission({ ...site, boundary, settings: createSettings(settings) });
  const photoRanges = [{ startIndex: 0, endIndex: mission.plan.estPhotos }];
  return { ...mission, routeRequest: { ...site, plan: mission.plan, photoRanges } };
}

/** How much longer the automatic heading's flight is than the best of all 180 headings. */
export function calculateHeadingExcessPct(boundary) {
  const estimateMinutes = (headingDeg) =>
    planTestMission({ boundary, headingDeg }).plan.estFlightMin;
  return (estimateMinutes(null) / Math.min(...range(180).map(estimateMinutes)) - 1) * 100;
}

export function planFirstRoute(options = {}) {
  const { plan, routeRequest } = planTestMission(options);
  return { plan, route: planBatteryRoute(routeRequest) };
}

export function listPhotoPositions(plan) {
  const sequence = createPhotoSequence(plan);
  return Array.from({ length: sequence.photoCount }, (_, index) => sequence.getPosition(index));
}

/** Measured with Vincenty's formula, independently of the planner's projection. */
export function measureLineLengthM(plan) {
  return sum(plan.lines.map((line) => calculateDistanceM(...line.coordinates.map(toLatLng))));
}

/** Samples `getElevationM({ eastM, northM })` around `boundary`. */
export function createGrid(boundary, getElevationM) {
  const size = 80;
  const bounds = expandBounds(getPolygonBounds(boundary), 200);
  const [west, south, east, north] = bounds;
  const elevationsM = Array.from({ length: size ** 2 }, (_, index) => {
    const lat = north - ((north - south) * Math.floor(index / size)) / (size - 1);
    const lng = west + ((east - west) * (index % size)) / (size - 1);
    return getElevationM(toLocal({ lat, lng }));
  });
  return { version: 1, bounds, columnCount: size, rowCount: size, elevationsM };
}

export function parseKmz(bytes) {
  const parser = new XMLParser({
    removeNSPrefix: true,
    isArray: (name) => ["Placemark", "actionGroup", "action"].includes(name),
  });
  const entries = unzipSync(bytes);
  const parseEntry = (name) => parser.parse(strFromU8(entries[name]), true).kml.Document;
  return { template: parseEntry("wpmz/template.kml"), waylines: parseEntry("wpmz/waylines.wpml") };
}
