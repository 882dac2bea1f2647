import { setImmediate } from "node:timers/promises";
import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { createRandom, createRectangle, FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { createDefaultSettings, getDroneModel, planMission } from "@cropmap/flight-planning";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createField, createMission } from "../../../server/test/support/records.ts";
import type { PhotoSource } from "../../dev/drone-simulator/camera.ts";
import { type Conditions, DEFAULT_CONDITIONS } from "../../dev/drone-simulator/conditions.ts";
import { createFileAccess } from "../../dev/drone-simulator/demo-drone.ts";
import { startDroneSimulator } from "../../dev/drone-simulator/drone-simulator.ts";
import { HEADER_ONLY_PHOTO_SOURCE } from "../../dev/drone-simulator/jpeg-header.ts";
import { createManualClock } from "../../dev/drone-simulator/manual-clock.ts";
import { createDrone } from "../../dev/drone-simulator/world.ts";
import { saveField, saveMission } from "../../src/database/records.ts";
import { createTestApp, pressButton } from "../support/test-app.tsx";

const TIMEOUT_MILLIS = 600_000;

interface FlightAppOptions {
  conditions?: Partial<Conditions>;
  settings?: Partial<MissionSettings>;
  photoSource?: PhotoSource;
}

/** The app with one planned mission, and a simulated drone whose time advances only on request. */
export async function createFlightApp({
  settings = {},
  photoSource = HEADER_ONLY_PHOTO_SOURCE,
  ...options
}: FlightAppOptions = {}) {
  const app = await createTestApp();
  const clock = createManualClock(Date.now());
  const drone = createDrone(FARM_CENTER);
  const conditions = { ...DEFAULT_CONDITIONS, ...options.conditions };
  const droneSimulator = startDroneSimulator({
    drone,
    conditions,
    clock,
    photoSource,
    getRandom: createRandom(1),
    ...createFileAccess(app.services.fileSystem),
  });
  const djiSdk = droneSimulator.connectSdk();
  app.services.djiSdk = djiSdk;

  const field = createField({ boundary: createRectangle(FARM_CENTER, 35, 35) });
  const { plan } = planMission({
    ...field,
    settings: {
      ...createDefaultSettings(getDroneModel(settings.droneModelId ?? "mavic-3m")),
      altitudeM: 60,
      ...settings,
    },
    homePoint: FARM_CENTER,
    elevationGrid: null,
  });
  const mission = createMission(field, { status: "ready", flownAt: null, plan });
  await saveField(app.database, field);
  await saveMission(app.database, mission);

  /** The screens render once, after the last tick. */
  async function runUntil(isMet: () => boolean) {
    const deadlineMillis = drone.elapsedMillis + TIMEOUT_MILLIS;
    await act(async () => {
      while (!isMet()) {
        if (drone.elapsedMillis > deadlineMillis)
          throw new Error(`Still false after ${TIMEOUT_MILLIS} simulated milliseconds: ${isMet}`);
        clock.runNextTimer();
        await setImmediate();
      }
    });
  }

  function runSeconds(seconds: number) {
    const endMillis = drone.elapsedMillis + seconds * 1000;
    return runUntil(() => drone.elapsedMillis >= endMillis);
  }

  async function runUntilLanded(expectedText: string | RegExp) {
    await runUntil(() => !drone.areMotorsOn);
    return screen.findByText(expectedText);
  }

  async function openPreflight() {
    await app.openScreen("Preflight", { missionId: mission.id });
    await screen.findByText("Drone");
    await runSeconds(3);
  }

  async function confirmTakeoff() {
    await pressButton("Take off now");
    await screen.findByText("Starting the motors");
    await runSeconds(1);
    await screen.findByRole("button", { name: "Return home" });
  }

  /** Confirms a take-off whose route upload stays pending. The returned function completes it. */
  async function startRouteUpload() {
    const { pushKmzFile } = djiSdk;
    const upload = Promise.withResolvers<void>();
    djiSdk.pushKmzFile = (path) => pushKmzFile(path).then(() => upload.promise);
    await openPreflight();
    await pressButton("Take off");
    await pressButton("Take off now");
    await waitFor(() => expect(drone.uploadedMission).not.toBeNull());
    return upload.resolve;
  }

  async function takeOff() {
    await openPreflight();
    await pressButton("Take off");
    await confirmTakeoff();
  }

  return {
    ...app,
    drone,
    conditions,
    droneSimulator,
    mission,
    plan,
    runSeconds,
    runUntil,
    runUntilLanded,
    openPreflight,
    confirmTakeoff,
    startRouteUpload,
    takeOff,
  };
}

/** A flight that has confirmed its second photo. */
export async function startMapping(options?: FlightAppOptions) {
  const app = await createFlightApp(options);
  await app.takeOff();
  await app.runUntil(() => app.drone.captures.length === 2);
  await app.runSeconds(1);
  return app;
}

export const MINI_3 = {
  conditions: { modelId: "mini-3" },
  settings: { droneModelId: "mini-3" },
} as const;
