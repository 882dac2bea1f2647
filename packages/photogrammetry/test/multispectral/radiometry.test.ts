import { expect, test } from "vitest";
import {
  calculateReflectance,
  calculateReflectanceGain,
  calculateVignettingFactor,
} from "../../src/multispectral/index.ts";

const OPTICS = {
  blackLevel: 3200,
  opticalCenterPx: { x: 1296, y: 972 },
  vignettingCoefficients: [
    -1.27722e-4, 1.740339e-6, -5.084979e-9, 8.132045e-12, -5.833179e-15, 1.587779e-18,
  ],
};
const RED = {
  ...OPTICS,
  sensorGain: 1,
  exposureSeconds: 518e-6,
  sensorGainAdjustment: 0.539128,
  irradiance: 13096.1,
};
const NIR = {
  ...OPTICS,
  sensorGain: 1.005,
  exposureSeconds: 976e-6,
  sensorGainAdjustment: 1,
  irradiance: 9741.7,
};

function calculateCenterReflectance(rawValue, radiometry) {
  const gain = calculateReflectanceGain(radiometry, radiometry.opticalCenterPx);
  return calculateReflectance(rawValue, radiometry.blackLevel, gain);
}

test.each([
  [9000, 0.00703345, RED],
  [30_000, 0.0427961, NIR],
  [3000, 0, RED],
])("converts raw value %i to reflectance %d", (rawValue, expected, radiometry) => {
  expect(calculateCenterReflectance(rawValue, radiometry)).toBeCloseTo(expected, 8);
});

test.each([
  [500, 1.086376],
  [1000, 1.414283],
])("corrects vignetting at a radius of %i px by %d", (radiusPx, expected) => {
  const pixel = { x: 1296 + 0.6 * radiusPx, y: 972 - 0.8 * radiusPx };

  expect(calculateVignettingFactor(RED, pixel)).toBeCloseTo(expected, 6);
});
