import { expect, test } from "vitest";
import { createHarness, waitForLanding } from "./support.ts";

test("a Mavic 3M whose battery drains at five times the nominal rate lands with at least 10 %", async () => {
  const harness = await createHarness({
    fieldWidthM: 300,
    fieldHeightM: 300,
    conditions: { modelId: "mavic-3m", batteryDrainFactor: 5 },
  });

  await harness.takeOff();
  await waitForLanding(harness);

  expect(await harness.readSessions()).toMatchObject([{ endReason: "battery" }]);
  expect(harness.drone.batteryPct).toBeGreaterThanOrEqual(10);
});
