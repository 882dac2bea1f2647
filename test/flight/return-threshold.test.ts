import { getDroneModel } from "@cropmap/flight-planning";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import {
  calculateReturnThresholdPct,
  createDrainMeter,
} from "../../apps/mobile/src/drone/return-threshold.ts";

const model = getDroneModel("mini-4-pro");
const NOMINAL_PCT_PER_SECOND = 100 / (34 * 0.8 * 60);

// 100 s of cruise, 20 s of descent and 28 s of landing.
const INPUT = {
  model,
  homeDistanceM: 1000,
  altitudeM: 60,
  returnAltitudeM: 60,
  windSpeedMs: 0,
  drainPctPerSecond: 0.1,
  reportedNeededPct: 0,
};

test("adds a margin of 10 to the charge that the return needs", () => {
  expect(calculateReturnThresholdPct(INPUT)).toBe(15 + 10);
});

test("uses the drone's figure when it is higher", () => {
  expect(calculateReturnThresholdPct({ ...INPUT, reportedNeededPct: 25 })).toBe(35);
});

test("counts the climb to the return altitude", () => {
  expect(calculateReturnThresholdPct({ ...INPUT, altitudeM: 20 })).toBe(16 + 10);
});

test("a 10 m/s wind more than doubles the charge needed", () => {
  expect(calculateReturnThresholdPct({ ...INPUT, windSpeedMs: 10 })).toBeGreaterThan(2 * 15 + 10);
});

function measureDrain(samples: [seconds: number, batteryPct: number][]) {
  const meter = createDrainMeter(model);
  for (const [seconds, batteryPct] of samples) meter.addSample(seconds * 1000, batteryPct);
  return meter.getPctPerSecond();
}

test("measures a battery that drains fast", () => {
  expect(
    measureDrain([
      [0, 80],
      [3, 79],
      [13, 78],
      [23, 77],
    ]),
  ).toBeCloseTo(0.1);
});

test("ignores a single jump of the battery gauge", () => {
  expect(
    measureDrain([
      [0, 80],
      [20, 79],
      [40, 78],
      [60, 77],
      [61, 60],
    ]),
  ).toBeCloseTo(NOMINAL_PCT_PER_SECOND);
});

test("measures a sustained drain of five times the nominal rate", () => {
  const pctPerSecond = 5 * NOMINAL_PCT_PER_SECOND;

  const samples = range(7).map((dropPct) => [dropPct / pctPerSecond, 80 - dropPct]);

  expect(measureDrain(samples)).toBeCloseTo(pctPerSecond);
});
