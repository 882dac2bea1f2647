import { calculateDistanceM, toRadians } from "@cropmap/geo";
import { mean } from "es-toolkit/math";
import { expect, test } from "vitest";
import { createCapture, createLandscape, FARM_CENTER, projectToGround } from "../src/index.ts";
import { AIRCRAFT_STATE, createExactCapture, farmProjection } from "./support.ts";

const plain = createLandscape({ reliefM: 0 });
const pinhole = {
  model: "Test",
  widthPx: 1000,
  heightPx: 800,
  focalLengthMm: 10,
  sensorWidthMm: 10,
  k1: 0,
  k2: 0,
  vignetting: 0,
};
const { pose } = createExactCapture({ altitudeM: 50 });

function expectOffset(position, eastM, northM) {
  expect(farmProjection.toLocal(position)).toEqual({
    eastM: expect.closeTo(eastM, 2),
    northM: expect.closeTo(northM, 2),
  });
}

test("the top right corner of a northbound photo lies to the northeast", () => {
  expectOffset(projectToGround(plain, pinhole, pose, { x: 1000, y: 0 }), 25, 20);
});

test("the top of the image points along the yaw", () => {
  expectOffset(projectToGround(plain, pinhole, { ...pose, yawDeg: 90 }, { x: 500, y: 0 }), 20, 0);
});

test("a forward tilt moves the image center ahead", () => {
  const position = projectToGround(
    plain,
    pinhole,
    { ...pose, forwardTiltDeg: 10 },
    { x: 500, y: 400 },
  );

  expectOffset(position, 0, 50 * Math.tan(toRadians(10)));
});

test("distortion follows the Brown model", () => {
  const distortedX = 500 + 400 * (1 - 0.1 * 0.4 ** 2);

  expectOffset(
    projectToGround(plain, { ...pinhole, k1: -0.1 }, pose, { x: distortedX, y: 400 }),
    20,
    0,
  );
});

test("a ray ends on sloping terrain", () => {
  const hills = createLandscape({ reliefM: 30 });

  const position = projectToGround(hills, pinhole, pose, { x: 1000, y: 400 });

  expectOffset(position, 0.5 * (pose.elevationM - hills.getElevationM(position)), 0);
});

test("gpsNoiseM is the standard deviation per axis of the true position", () => {
  const squaredErrors = Array.from({ length: 2000 }, (_, index) => {
    const capture = createCapture(
      { ...AIRCRAFT_STATE, time: new Date(index * 2000) },
      { gpsDriftM: 0, gpsNoiseM: 1 },
    );
    return calculateDistanceM(capture.pose.position, FARM_CENTER) ** 2;
  });

  expect(Math.sqrt(mean(squaredErrors) / 2)).toBeCloseTo(1, 1);
});
