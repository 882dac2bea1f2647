import { onTestFinished } from "vitest";
import { createFlightHarness, type FlightSetup } from "../../benchmarks/flight/flight-harness.ts";

export { insertFreshBattery, waitForLanding } from "../../benchmarks/flight/estimate-cases.ts";
export { auditPhotos } from "../../benchmarks/flight/photo-audit.ts";

export const EXACT_COVERAGE = { missingPhotoIndices: [], extraCaptures: [] };

export async function createHarness(setup?: FlightSetup) {
  const harness = await createFlightHarness({ fieldWidthM: 100, fieldHeightM: 150, ...setup });
  onTestFinished(harness.close);
  return Object.assign(harness, {
    takeOff: (signal?: AbortSignal) =>
      harness.runTask(harness.app.controller.takeOff(harness.mission, signal)),
  });
}

/** A flight that has just confirmed its third photo. */
export async function startMapping(modelId: "mavic-3m" | "mini-4-pro" | "mini-3") {
  const harness = await createHarness({ conditions: { modelId } });
  await harness.takeOff();
  await harness.runUntil(() => harness.app.live.flight.progress.resumeIndex === 3);
  return harness;
}
