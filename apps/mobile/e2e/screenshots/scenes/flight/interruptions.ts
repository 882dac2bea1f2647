import { confirmTakeoff, flyUntil, setDroneConditions } from "../../../browser/support/flight.ts";
import type { Phone } from "../../../browser/support/phone.ts";
import type { SceneContext } from "../../support/scene.ts";
import { openChecklist } from "./setup.ts";

/** The preview derives `AppState` from the page's visibility. */
function setVisibility({ page }: Phone, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

function expireWatchdog({ page }: Phone) {
  return page.evaluate(() => {
    window.simulation!.droneSimulator.world.drone.watchdog!.expiresAtMillis = 0;
  });
}

/** Overrides the drone's velocity at each tick, whatever the app commands. */
function driftEast({ page }: Phone, seconds: number) {
  return page.evaluate((durationMillis) => {
    const { world, runTick } = window.simulation!.droneSimulator;
    const endMillis = world.drone.elapsedMillis + durationMillis;
    while (world.drone.elapsedMillis < endMillis) {
      world.drone.velocity = { east: 4, north: 0, up: 0 };
      runTick();
    }
  }, seconds * 1000);
}

async function resumeRoute(phone: Phone) {
  await phone.pressButton("Resume");
  await phone.readText("Starting the route");
  await flyUntil(phone, { seconds: 30 });
}

/** The alerts of a Mini 3 whose route stops without a tap. */
export async function captureFlightInterruptions(context: SceneContext) {
  const phone = await openChecklist(context, 400, { settings: { droneModelId: "mini-3" } });
  await setDroneConditions(phone, { modelId: "mini-3" });
  await phone.pressButton("Take off");
  await confirmTakeoff(phone);
  await flyUntil(phone, { photoCount: 25 });

  await setVisibility(phone, "hidden");
  await flyUntil(phone, { seconds: 6 });
  await setVisibility(phone, "visible");
  await flyUntil(phone, { seconds: 1 });
  await phone.readText("Paused when you left the app");
  await phone.captureAllSizes("background");

  await resumeRoute(phone);
  await expireWatchdog(phone);
  await flyUntil(phone, { seconds: 6 });
  await phone.readText("Paused for safety");
  await phone.captureState("watchdog");

  await resumeRoute(phone);
  await driftEast(phone, 5);
  await flyUntil(phone, { seconds: 6 });
  await phone.readText("Paused: off course");
  await phone.captureState("deviation");

  await setDroneConditions(phone, { satelliteCount: 3 });
  await flyUntil(phone, { seconds: 6 });
  await phone.readText("The drone lost GPS");
  await phone.captureState("gps-lost");

  await setDroneConditions(phone, { satelliteCount: 21, refusedCommand: "startGoHome" });
  await phone.pressButton("Return home");
  await flyUntil(phone, { seconds: 17 });
  await phone.readText("The drone didn't respond");
  await phone.captureAllSizes("no-response");

  await setDroneConditions(phone, { refusedCommand: null });
  await resumeRoute(phone);
  await setDroneConditions(phone, { isSignalLost: true });
  await flyUntil(phone, { seconds: 8 });
  await setDroneConditions(phone, { isSignalLost: false });
  await flyUntil(phone, { seconds: 2 });
  await phone.readText("The signal is back");
  await phone.captureState("signal-returned");
}
