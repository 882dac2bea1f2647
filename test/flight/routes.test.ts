import { describe, expect, test } from "vitest";
import { getLength } from "../../apps/mobile/src/drone/vector.ts";
import {
  auditPhotos,
  createHarness,
  EXACT_COVERAGE,
  insertFreshBattery,
  startMapping,
  waitForLanding,
} from "./support.ts";

describe.each(["mavic-3m", "mini-4-pro", "mini-3"] as const)("%s", (modelId) => {
  test.each(["mapping", "point_sampling"] as const)(
    "takes each photo of a %s mission once",
    async (pattern) => {
      const harness = await createHarness({
        conditions: { modelId },
        settings: { pattern, altitudeM: pattern === "mapping" ? 100 : 20 },
      });

      await harness.takeOff();
      await waitForLanding(harness);

      expect(auditPhotos(harness.mission, harness.drone.captures)).toEqual(EXACT_COVERAGE);
      expect(await harness.readMission()).toMatchObject({ status: "completed" });
      expect(await harness.readSessions()).toMatchObject([
        { endReason: "complete", photosTaken: harness.mission.plan.estPhotos },
      ]);
    },
  );

  test("covers the plan exactly across a mid-line battery swap", async () => {
    const harness = await startMapping(modelId);
    harness.drone.batteryPct = 17;
    await waitForLanding(harness);

    await insertFreshBattery(harness);
    await harness.takeOff();
    await waitForLanding(harness);

    expect(auditPhotos(harness.mission, harness.drone.captures)).toEqual(EXACT_COVERAGE);
  });
});

describe.each(["mavic-3m", "mini-3"] as const)("controls of %s", (modelId) => {
  test("a low battery pauses the mission at the next photo", async () => {
    const harness = await startMapping(modelId);

    harness.drone.batteryPct = 17;
    await waitForLanding(harness);

    expect(await harness.readMission()).toMatchObject({
      status: "paused_battery",
      resumeIndex: 3,
      resumePoint: harness.mission.sequence.getPosition(3),
    });
  });

  test("Pause hovers and releases control", async () => {
    const { app, drone, runSeconds } = await startMapping(modelId);

    app.controller.pauseFlight();
    await runSeconds(6);

    expect(drone.flightMode).toBe("GPS_NORMAL");
    expect(getLength(drone.velocity)).toBe(0);
  });

  test("Resume after Pause neither skips nor repeats a photo", async () => {
    const harness = await startMapping(modelId);
    harness.app.controller.pauseFlight();
    await harness.runSeconds(6);

    await harness.runTask(harness.app.controller.resumeFlight());
    await waitForLanding(harness);

    expect(auditPhotos(harness.mission, harness.drone.captures)).toEqual(EXACT_COVERAGE);
  });

  test("a paused drone still returns at the threshold", async () => {
    const harness = await startMapping(modelId);
    harness.drone.batteryPct = 23;

    harness.app.controller.pauseFlight();
    await waitForLanding(harness);

    expect(harness.drone.batteryPct).toBeGreaterThan(10);
  });

  test("Return home leaves the mission ready to resume", async () => {
    const harness = await startMapping(modelId);

    harness.app.controller.returnHome();
    await waitForLanding(harness);

    expect(await harness.readMission()).toMatchObject({ status: "ready", resumeIndex: 3 });
    expect(await harness.readSessions()).toMatchObject([{ endReason: "user_return" }]);
  });

  test("Return home works during the first climb", async () => {
    const harness = await createHarness({ conditions: { modelId } });
    await harness.takeOff();
    await harness.runUntil(() => harness.drone.position.up > 10);

    harness.app.controller.returnHome();
    await waitForLanding(harness);

    expect(harness.drone.captures).toEqual([]);
  });

  test("Abort hovers, releases control and aborts the mission", async () => {
    const harness = await startMapping(modelId);

    harness.app.controller.abortMission();
    await harness.runSeconds(6);

    expect(harness.drone).toMatchObject({ flightMode: "GPS_NORMAL", areMotorsOn: true });
    expect(await harness.readMission()).toMatchObject({ status: "aborted" });
  });
});
