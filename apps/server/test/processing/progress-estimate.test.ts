import { expect, test } from "vitest";
import { estimateProgress } from "../../src/processing/progress-estimate.ts";

function estimateOrthomosaic(stage, completedFraction, stepSeconds, runSeconds) {
  return estimateProgress("orthomosaic", { stage, completedFraction, stepSeconds, runSeconds });
}

test("gives no time left while photos are still arriving", () => {
  expect(estimateOrthomosaic("features", 0.9, 600, null).remainingSeconds).toBeNull();
});

test("a run that is ten times slower has ten times as long left", () => {
  const fast = estimateOrthomosaic("map-rendering", 0, 0, 100);
  const slow = estimateOrthomosaic("map-rendering", 0, 0, 1000);

  expect(slow.remainingSeconds / fast.remainingSeconds).toBeCloseTo(10, 1);
});

test("the second half of the last step takes as long as its first half", () => {
  expect(estimateOrthomosaic("orthomosaic-packaging", 0.5, 30, 1000).remainingSeconds).toBe(30);
});

test("ends at 100 % with no time left", () => {
  expect(estimateOrthomosaic("orthomosaic-packaging", 1, 5, 60)).toEqual({
    stage: "rendering",
    progressPct: 100,
    remainingSeconds: 0,
  });
});
