import { expect, test } from "vitest";
import { estimateProgress } from "../../src/processing/progress-estimate.ts";

const HALF_RENDERED = { stage: "map-rendering", completedFraction: 0.5 } as const;

test("gives no time left while photos are still arriving", () => {
  const step = { stage: "features", completedFraction: 0.9, elapsedSeconds: null } as const;

  expect(estimateProgress("orthomosaic", step).remainingSeconds).toBeNull();
});

test("a run that is ten times slower has ten times as long left", () => {
  const fast = estimateProgress("orthomosaic", { ...HALF_RENDERED, elapsedSeconds: 1000 });
  const slow = estimateProgress("orthomosaic", { ...HALF_RENDERED, elapsedSeconds: 10_000 });

  expect(slow.remainingSeconds / fast.remainingSeconds).toBeCloseTo(10, 1);
});

test("ends at 100 % with no time left", () => {
  const step = { stage: "crop-packaging", completedFraction: 1, elapsedSeconds: 60 } as const;

  expect(estimateProgress("weeds", step)).toEqual({
    stage: "analysis",
    progressPct: 100,
    remainingSeconds: 0,
  });
});
