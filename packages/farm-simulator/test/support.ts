import { createLocalProjection } from "@cropmap/geo";
import { mean } from "es-toolkit/math";
import sharp from "sharp";
import { createCapture, FARM_CENTER, NO_CAPTURE_ERRORS } from "../src/index.ts";

export const farmProjection = createLocalProjection(FARM_CENTER);

export const AIRCRAFT_STATE = {
  position: FARM_CENTER,
  altitudeM: 50,
  takeoffElevationM: 290,
  yawDeg: 0,
  time: new Date("2026-06-04T16:00:00Z"),
};

export function createExactCapture(overrides = {}) {
  return createCapture({ ...AIRCRAFT_STATE, ...overrides }, NO_CAPTURE_ERRORS);
}

export function calculateMeanDifference(first, second) {
  return mean(Array.from(first, (value, index) => Math.abs(value - second[index])));
}

export function readRegion(image, left, top, width, height) {
  return sharp(image).extract({ left, top, width, height }).raw().toBuffer();
}
