import { createLocalProjection } from "@cropmap/geo";
import { expect, test } from "vitest";
import { updateMission } from "../../apps/mobile/src/database/records.ts";
import { createHarness, startMapping, waitForLanding } from "./support.ts";

test.each([
  ["few_satellites", { satelliteCount: 9 }],
  ["camera_failed", { isCameraFailing: true }],
  ["card_full", { cardCapacityMb: 20 }],
  ["height_limit", { heightLimitM: 90 }],
  ["distance_limit", { distanceLimitM: 100 }],
  ["return_settings_failed", { heightLimitM: 50 }],
])("refuses to take off with the problem %s", async (problem, conditions) => {
  const { takeOff, drone } = await createHarness({ conditions });

  await expect(takeOff()).rejects.toThrow(problem);

  expect(drone.areMotorsOn).toBe(false);
});

test("changes no setting of an unsupported model", async () => {
  const { takeOff, drone, conditions, runSeconds } = await createHarness();
  conditions.modelId = "unsupported";
  await runSeconds(1);

  await expect(takeOff()).rejects.toMatchObject({ code: "NOT_READY" });

  expect(drone.failsafeAction).toBe("HOVER");
});

test("refuses a battery that cannot map for two minutes and return", async () => {
  const { takeOff, drone, runSeconds } = await createHarness();
  drone.batteryPct = 24;
  await runSeconds(1);

  await expect(takeOff()).rejects.toThrow("battery_low");
});

test("refuses to resume after a swap with 89%", async () => {
  const harness = await startMapping("mavic-3m");
  harness.drone.batteryPct = 17;
  await waitForLanding(harness);

  harness.simulator.swapBattery(89);
  await harness.runSeconds(3);

  await expect(harness.takeOff()).rejects.toThrow("battery_low");
});

test("refuses a home point 3 km from the field", async () => {
  const { takeOff, simulator, drone, runSeconds } = await createHarness();

  simulator.moveDrone(createLocalProjection(drone.homePoint).toLatLng({ eastM: 3000, northM: 0 }));
  await runSeconds(1);

  await expect(takeOff()).rejects.toMatchObject({ code: "PREFLIGHT_FAILED" });
});

test("the drone's home point replaces the planned one", async () => {
  const { takeOff, simulator, drone, runSeconds, readMission } = await createHarness();
  const homePoint = createLocalProjection(drone.homePoint).toLatLng({ eastM: 200, northM: 0 });
  simulator.moveDrone(homePoint);
  await runSeconds(1);

  await takeOff();

  expect((await readMission()).plan.homePoint).toEqual(homePoint);
});

test("sets the signal-loss action, the return height and the low-battery return", async () => {
  const { takeOff, drone } = await createHarness({ settings: { returnAltitudeM: 75 } });

  await takeOff();

  expect(drone).toMatchObject({
    failsafeAction: "GOHOME",
    goHomeHeightM: 75,
    isLowBatteryReturnEnabled: true,
  });
});

test("a canceled take-off starts no motor and saves no session", async () => {
  const { takeOff, drone, readSessions } = await createHarness();

  await expect(takeOff(AbortSignal.abort())).rejects.toMatchObject({ code: "CANCELED" });

  expect(drone.areMotorsOn).toBe(false);
  expect(await readSessions()).toEqual([]);
});

test("a mission that the drone refuses to start is unchanged", async () => {
  const harness = await createHarness();
  harness.onMotionCommand = () => (harness.drone.uploadedMission = null);

  await expect(harness.takeOff()).rejects.toMatchObject({ code: "WPMZ_FILE_LOAD_ERROR" });

  expect(await harness.readMission()).toMatchObject({ status: "ready", flownAt: null });
  expect(await harness.readSessions()).toEqual([]);
});

test("refuses a plan below an obstacle that was entered after planning", async () => {
  const { takeOff, mission } = await createHarness();

  mission.obstacleHeightM = 95;

  await expect(takeOff()).rejects.toThrow("obstacle_clearance");
});

test("refuses a mission that another device is flying", async () => {
  const harness = await createHarness();
  await updateMission(harness.app.storage.database, harness.mission.id, {
    status: "flying",
    flyingDeviceId: crypto.randomUUID(),
  });

  await expect(harness.takeOff()).rejects.toMatchObject({ code: "FLIGHT_IN_PROGRESS" });
});

test("stopping the controller rejects a take-off that awaits telemetry", async () => {
  const { app, mission, runUntil } = await createHarness({
    conditions: { isTakeoffRefused: true },
  });
  const takeoff = app.controller.takeOff(mission);
  await runUntil(() => app.live.flight);

  app.controller.stop();

  await expect(takeoff).rejects.toMatchObject({ code: "CANCELED" });
});
