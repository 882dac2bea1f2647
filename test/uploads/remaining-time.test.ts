import { expect, test } from "vitest";
import { estimateRemainingSeconds } from "../../apps/mobile/src/features/uploads/remaining-time.ts";
import { createThroughputMeter } from "../../apps/mobile/src/features/uploads/throughput-meter.ts";

const SUMMARY = {
  missionId: "first",
  isPaused: false,
  queuedCount: 10,
  queuedByteCount: 1000,
  missingCount: 30,
};

test("a mission's time includes the missions ahead of it", () => {
  expect(estimateRemainingSeconds([SUMMARY, SUMMARY], {}, 100)).toEqual([10, 20]);
});

test("a paused mission delays no other", () => {
  expect(estimateRemainingSeconds([{ ...SUMMARY, isPaused: true }, SUMMARY], {}, 100)[1]).toBe(10);
});

test("a mission's time includes the photos that are still being copied", () => {
  expect(estimateRemainingSeconds([SUMMARY], { first: "copying" }, 100)).toEqual([40]);
});

test("throughput ignores samples older than its window", () => {
  const meter = createThroughputMeter();
  meter.addSample({ timeMillis: 0, totalByteCount: 0 });
  meter.addSample({ timeMillis: 25_000, totalByteCount: 1_000_000 });

  expect(meter.addSample({ timeMillis: 35_000, totalByteCount: 1_005_000 })).toBe(500);
});
