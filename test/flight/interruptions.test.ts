import { describe, expect, test } from "vitest";
import { ZERO_VECTOR } from "../../apps/mobile/src/drone/vector.ts";
import {
  auditPhotos,
  createHarness,
  EXACT_COVERAGE,
  startMapping,
  waitForLanding,
} from "./support.ts";

describe.each(["mavic-3m", "mini-3"] as const)("%s", (modelId) => {
  test("signal loss ends the session as signal_loss, with the mission ready", async () => {
    const harness = await startMapping(modelId);

    harness.conditions.isSignalLost = true;
    await harness.runSeconds(10);
    harness.conditions.isSignalLost = false;
    await waitForLanding(harness);

    expect(await harness.readSessions()).toMatchObject([{ endReason: "signal_loss" }]);
    expect(await harness.readMission()).toMatchObject({ status: "ready" });
  });

  test("a resume in the air after signal loss covers the plan exactly", async () => {
    const harness = await startMapping(modelId);
    harness.conditions.isSignalLost = true;
    await harness.runSeconds(4);
    harness.conditions.isSignalLost = false;
    await harness.runSeconds(1);

    await harness.runTask(harness.app.controller.resumeFlight());
    await waitForLanding(harness);

    expect(auditPhotos(harness.mission, harness.drone.captures)).toEqual(EXACT_COVERAGE);
  });

  test("after a takeover the app sends no command, even at the return threshold", async () => {
    const { drone, simulator, runSeconds } = await startMapping(modelId);
    simulator.takeManualControl(ZERO_VECTOR);
    await runSeconds(6);

    drone.batteryPct = 15;
    await runSeconds(20);

    expect(drone.flightMode).toBe("GPS_NORMAL");
  });

  test("a battery return that the pilot cancels stays canceled", async () => {
    const { drone, simulator, runSeconds } = await startMapping(modelId);
    drone.batteryPct = 16;
    await runSeconds(2);
    expect(drone.flightMode).toBe("GO_HOME");

    simulator.takeManualControl(ZERO_VECTOR);
    await runSeconds(20);

    expect(drone.flightMode).toBe("GPS_NORMAL");
  });

  test("completes the mission when every callback is lost after the start command", async () => {
    const harness = await startMapping(modelId);
    harness.conditions.lostCallbackProbability = 1;

    await harness.runUntil(() => harness.drone.flightMode === "AUTO_LANDING");
    harness.conditions.lostCallbackProbability = 0;
    await waitForLanding(harness);

    expect(await harness.readMission()).toMatchObject({ status: "completed" });
  });
});

test("moving the sticks during a pause gives the pilot control", async () => {
  const { app, drone, runSeconds } = await startMapping("mavic-3m");
  app.controller.pauseFlight();
  await runSeconds(6);

  drone.pilotVelocity = { ...ZERO_VECTOR, east: 3 };
  await runSeconds(2);

  expect(app.live.flight.state.phase).toBe("pilot_control");
});

test("a drone that never reconnects can be declared landed", async () => {
  const harness = await startMapping("mavic-3m");
  harness.conditions.isSignalLost = true;
  await harness.runSeconds(5);

  harness.app.controller.declareLanding();
  await harness.runUntil(() => !harness.app.live.flight);

  expect(await harness.readMission()).toMatchObject({ status: "ready", resumeIndex: 3 });
});

test("a second flight takes only the missed photos", async () => {
  const harness = await createHarness({ conditions: { missedPhotoProbability: 0.3 } });
  await harness.takeOff();
  await waitForLanding(harness);
  expect(await harness.readMission()).toMatchObject({ status: "ready" });

  harness.conditions.missedPhotoProbability = 0;
  await harness.takeOff();
  await waitForLanding(harness);

  expect(auditPhotos(harness.mission, harness.drone.captures)).toEqual(EXACT_COVERAGE);
});

test("a failing database does not prevent the battery return", async () => {
  const { app, drone, runSeconds } = await startMapping("mavic-3m");
  await app.storage.database.run("pragma query_only = on");

  drone.batteryPct = 16;
  await runSeconds(2);

  expect(drone.flightMode).toBe("GO_HOME");
  expect(app.live.flight.hasSaveFailed).toBe(true);
});

describe("virtual stick", () => {
  test("the watchdog releases control when the app is killed", async () => {
    const { app, drone, runSeconds } = await startMapping("mini-3");

    app.kill();
    await runSeconds(1.4);

    expect(drone).toMatchObject({ flightMode: "GPS_NORMAL", hasWatchdogExpired: true });
  });

  test("leaving the foreground releases control", async () => {
    const { app, drone, runSeconds } = await startMapping("mini-3");

    app.controller.setInForeground(false);
    await runSeconds(0.2);

    expect(drone).toMatchObject({ flightMode: "GPS_NORMAL", hasWatchdogExpired: false });
  });

  test("swapped roll and pitch axes stop the route before any photo", async () => {
    const harness = await createHarness({
      conditions: { modelId: "mini-3" },
      homeDistanceM: 300,
    });
    const { app, drone } = harness;
    await harness.takeOff();

    await harness.runUntil(() => {
      const param = drone.watchdog?.param;
      if (param && !param.isSwapped)
        Object.assign(param, { roll: param.pitch, pitch: param.roll, isSwapped: true });
      return app.live.flight.state.phase === "paused";
    });

    expect(app.live.flight.state.pauseCause).toBe("deviation");
    expect(app.live.flight.homeDistanceM).toBeLessThan(40);
  });
});

test("a resume that fails sends a returning drone home again", async () => {
  const { app, drone, conditions, runSeconds, runTask } = await startMapping("mavic-3m");
  app.controller.returnHome();
  await runSeconds(1);
  conditions.isCameraFailing = true;

  await expect(runTask(app.controller.resumeFlight())).rejects.toThrow("setCameraValue failed");

  expect(drone.flightMode).toBe("GO_HOME");
});

describe("app restart", () => {
  test("a mission that finished while the app was not running is completed from the card", async () => {
    const harness = await startMapping("mavic-3m");
    harness.app.kill();
    await harness.runUntil(() => !harness.drone.areMotorsOn);

    await harness.relaunchApp();
    await waitForLanding(harness);

    expect(await harness.readMission()).toMatchObject({ status: "completed" });
  });

  test("a restarted app resumes triggering the photos of a Mini 4 Pro", async () => {
    const harness = await startMapping("mini-4-pro");

    await harness.relaunchApp();
    await waitForLanding(harness);

    expect(auditPhotos(harness.mission, harness.drone.captures).missingPhotoIndices).toEqual([]);
  });

  test("a restarted app restores the measured drain rate", async () => {
    const harness = await createHarness({ conditions: { batteryDrainFactor: 2 } });
    await harness.takeOff();
    await harness.runSeconds(60);
    const { drainPctPerSecond } = harness.app.live.flight;

    await harness.relaunchApp();
    await harness.runSeconds(1);

    expect(harness.app.live.flight.drainPctPerSecond).toBe(drainPctPerSecond);
  });

  test("a Mini 3 whose app never restarts lands at home by its own low-battery return", async () => {
    const { app, drone, runUntil } = await startMapping("mini-3");
    app.kill();

    await runUntil(() => !drone.areMotorsOn);

    expect(Math.hypot(drone.position.east, drone.position.north)).toBeLessThan(1);
  });
});
