import {
  openPreflight,
  savePlannedMission,
  setDroneConditions,
} from "../../browser/support/flight.ts";
import type { Phone } from "../../browser/support/phone.ts";
import type { SceneContext } from "../support/scene.ts";

const FAST_TIME_SCALE = 30;
const FLIGHT_TIMEOUT_MILLIS = 300_000;

/** Flies fast until the card has `photoCount` photos, then continues in real time. */
async function flyUntilPhotoCount(phone: Phone, photoCount: number) {
  await setDroneConditions(phone, { timeScale: FAST_TIME_SCALE });
  await phone.page.waitForFunction(
    (expectedCount) => {
      const { drone, conditions } = window.simulation!.droneSimulator.world;
      if (drone.captures.length < expectedCount) return false;
      conditions.timeScale = 1;
      return true;
    },
    photoCount,
    { timeout: FLIGHT_TIMEOUT_MILLIS },
  );
}

export async function captureWaypointFlight({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await savePlannedMission(client, 632);
  const phone = await openPhone(client);
  await openPreflight(phone);
  await setDroneConditions(phone, { satelliteCount: 5 });
  await phone.readText("9 of 10 pass");
  await phone.captureAllSizes("preflight-failing");

  await setDroneConditions(phone, { satelliteCount: 21 });
  await phone.pressButton("Take off");
  await phone.captureState("takeoff-confirmation");

  await phone.pressButton("Take off now");
  await flyUntilPhotoCount(phone, 130);
  await phone.captureAllSizes("mapping");

  await phone.pressButton("Abort");
  await phone.captureState("abort-confirmation");
  await phone.pressButton("Keep flying");

  await phone.pressButton("Back");
  await phone.captureState("flight-bar");
  await phone.pressButton(/Back to the flight/);

  await phone.page.evaluate(() => {
    window.simulation!.droneSimulator.world.drone.batteryPct = 20;
  });
  await phone.readText("Low battery");
  await phone.captureState("low-battery");

  await setDroneConditions(phone, { isSignalLost: true });
  await phone.readText(/Signal lost/);
  await phone.captureAllSizes("signal-lost");

  await setDroneConditions(phone, { isSignalLost: false, timeScale: FAST_TIME_SCALE });
  await phone.readText("Swap the battery");
  await phone.captureAllSizes("battery-swap");

  await phone.pressButton("Finish later");
  await phone.readText("Mission paused");
  await phone.captureState("unfinished-summary");
}

export async function captureAbortedFlight({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await savePlannedMission(client, 300);
  const phone = await openPhone(client);
  await openPreflight(phone);
  await phone.pressButton("Take off");
  await phone.pressButton("Take off now");
  await flyUntilPhotoCount(phone, 8);
  await phone.pressButton("Pause");
  await phone.readText("Paused");
  await phone.captureAllSizes("paused");

  await phone.pressButton("Abort");
  await phone.pressButton("Abort mission");
  await phone.readText("Aborted, hovering");
  await phone.captureState("hovering");

  await phone.pressButton("Return home");
  await setDroneConditions(phone, { timeScale: FAST_TIME_SCALE });
  await phone.readText("Mission aborted");
  await phone.captureState("summary");
}

export async function captureSteeredFlight({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await savePlannedMission(client, 130, { droneModelId: "mini-3" });
  const phone = await openPhone(client);
  await openPreflight(phone);
  await phone.readText("item to fix");
  await phone.captureState("wrong-drone");

  await setDroneConditions(phone, { modelId: "mini-3" });
  await phone.readText("10 of 10 pass");
  await phone.captureState("preflight-passing");

  await phone.pressButton("Take off");
  await phone.pressButton("Take off now");
  await flyUntilPhotoCount(phone, 6);

  await setDroneConditions(phone, { missedPhotoProbability: 0.5, timeScale: 10 });
  await phone.readText("Waiting to land");
  await setDroneConditions(phone, { timeScale: 1 });
  await phone.captureState("waiting-to-land");

  await phone.pressButton("Land now");
  await phone.getButton("Fly missed spots").waitFor();
  await phone.captureState("missed-photos");

  await phone.pressButton("Skip");
  await phone.pressButton("Finish mission");
  await phone.getButton("Download from drone").waitFor();
  await phone.captureAllSizes("summary");

  await phone.pressButton("Download from drone");
  await phone.captureState("downloading");
}
