import { readFileSync } from "node:fs";
import { createLocalProjection, createPolygon, toLatLng, toRadians } from "@cropmap/geo";
import { describe, expect, test } from "vitest";
import { getDatasetPath } from "../../../test/dataset-directory.ts";
import { calculateFootprint, createKmz } from "../src/index.ts";
import { parseKmz, planFirstRoute, planTestMission } from "./support.ts";

const MAX_RELATIVE_ERROR = 0.05;

function readDjiMission(name) {
  return parseKmz(readFileSync(getDatasetPath(`wpml/${name}.kmz`)));
}

function parsePositions(text) {
  return text
    .trim()
    .split(/\s+/)
    .map((position) => toLatLng(position.split(",").map(Number)));
}

/** The median step across the template's direction, between consecutive waypoints of different lines. */
function measureLineSpacingM({ template, waylines }) {
  const directionRad = toRadians(template.Folder.Placemark[0].direction);
  const positions = waylines.Folder.Placemark.flatMap((placemark) =>
    parsePositions(placemark.Point.coordinates),
  );
  const offsetsM = positions
    .map(createLocalProjection(positions[0]).toLocal)
    .map(({ eastM, northM }) => eastM * Math.cos(directionRad) - northM * Math.sin(directionRad));
  const stepsM = offsetsM
    .slice(1)
    .map((offsetM, index) => Math.abs(offsetM - offsetsM[index]))
    .filter((stepM) => stepM > 1);
  return stepsM.sort((a, b) => a - b)[Math.floor(stepsM.length / 2)];
}

function listElementNames(element) {
  if (typeof element !== "object") return [];
  if (Array.isArray(element)) return element.flatMap(listElementNames);
  return Object.entries(element).flatMap(([name, child]) => [name, ...listElementNames(child)]);
}

describe.each([
  ["m4e-test-area-alt100m-gsd2.76cm-ogsd3.89cm", 2.76],
  ["m4e-test-area-alt50m-gsd1.41cm-ogsd1.99cm", 1.41],
])("%s", (name, expectedGsdCm) => {
  const djiMission = readDjiMission(name);
  const { Placemark, waylineCoordinateSysParam } = djiMission.template.Folder;
  const { plan, lineSpacingM } = planTestMission({
    boundary: createPolygon(
      parsePositions(Placemark[0].Polygon.outerBoundaryIs.LinearRing.coordinates),
    ),
    droneModelId: "matrice-4e",
    altitudeM: waylineCoordinateSysParam.globalShootHeight,
    sideOverlapPct: Placemark[0].overlap.orthoCameraOverlapW,
  });

  test("GSD is within 5 % of Pilot 2's", () => {
    expect(Math.abs(plan.gsdCm / expectedGsdCm - 1)).toBeLessThan(MAX_RELATIVE_ERROR);
  });

  test("line spacing is within 5 % of Pilot 2's", () => {
    expect(Math.abs(lineSpacingM / measureLineSpacingM(djiMission) - 1)).toBeLessThan(
      MAX_RELATIVE_ERROR,
    );
  });
});

test.each(["TestAreaKMZ-30", "TestAreaKMZ-60", "TestAreaKMZ-100"])(
  "%s, which records infrared, is spaced for the thermal camera's footprint",
  (name) => {
    const djiMission = readDjiMission(name);
    const { Placemark, waylineCoordinateSysParam } = djiMission.template.Folder;
    const thermalCamera = {
      sensorWidthMm: 640 * 0.012,
      sensorHeightMm: 512 * 0.012,
      focalLengthMm: 12,
    };

    const { widthM } = calculateFootprint(
      thermalCamera,
      waylineCoordinateSysParam.globalShootHeight,
    );

    const spacingM = widthM * (1 - Placemark[0].overlap.orthoCameraOverlapW / 100);
    expect(Math.abs(spacingM / measureLineSpacingM(djiMission) - 1)).toBeLessThan(
      MAX_RELATIVE_ERROR,
    );
  },
);

test("our KMZ uses only element names that DJI's own files use", () => {
  const djiNames = new Set(
    ["m4e-test-waypoint", "mavic-3t-waypoint", "TestAreaKMZ-30"]
      .map(readDjiMission)
      .flatMap(listElementNames),
  );

  const ourNames = new Set(listElementNames(parseKmz(createKmz(planFirstRoute()))));

  // The WPML reference requires fileSuffix, although none of these files has one.
  expect([...ourNames.difference(djiNames)]).toEqual(["fileSuffix"]);
});
