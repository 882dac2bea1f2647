import { flyUntil, setDroneConditions } from "../../../browser/support/flight.ts";
import type { SceneContext } from "../../support/scene.ts";
import { startFlight } from "./setup.ts";

export async function captureFlightMonitor(context: SceneContext) {
  const phone = await startFlight(context, 632);
  await flyUntil(phone, { seconds: 15 });
  await phone.readText("Climbing");
  await phone.captureState("climbing");

  await flyUntil(phone, { seconds: 28 });
  await phone.readText("Flying to the start");
  await phone.captureState("transit");

  await flyUntil(phone, { photoCount: 138 });
  await phone.readText(/Mapping line/);
  await phone.captureAllSizes("mapping");

  await phone.pressButton("Back");
  await phone.captureAllSizes("flight-bar");
  await setDroneConditions(phone, { isControllerUnplugged: true });
  await flyUntil(phone, { seconds: 2 });
  await phone.readText("Controller not connected");
  await phone.captureState("flight-bar-alert");

  await phone.pressButton(/Back to the flight/);
  await phone.captureState("no-controller");

  await setDroneConditions(phone, { isControllerUnplugged: false });
  await flyUntil(phone, { seconds: 2 });
  await phone.pressButton("Pause");
  await flyUntil(phone, { seconds: 6 });
  await phone.readText("Paused, hovering");
  await phone.captureState("paused");

  await phone.page.reload();
  await phone.readText("Connecting");
  await phone.captureState("restart-connecting");
  await flyUntil(phone, { seconds: 1 });
  await phone.readText("Paused after an app restart");
  await phone.captureState("restart-hovering");

  await phone.pressButton("Abort");
  await phone.captureState("abort-confirmation");
  await phone.pressButton("Abort mission");
  await phone.readText("Fly the drone back");
  await phone.captureState("aborted");

  await phone.pressButton("Return home");
  await flyUntil(phone, { seconds: 12 });
  await phone.readText("Returning home");
  await phone.captureState("returning");

  await flyUntil(phone, { flightMode: "AUTO_LANDING" });
  await flyUntil(phone, { seconds: 20 });
  await phone.readText("Landing");
  await phone.captureState("landing");

  await setDroneConditions(phone, { lostCallbackProbability: 1 });
  await flyUntil(phone, { seconds: 60 });
  await phone.readText("Checking the photos");
  await phone.captureAllSizes("checking-photos");

  await setDroneConditions(phone, { lostCallbackProbability: 0 });
  await phone.readText("Mission aborted");
  await phone.captureState("aborted-summary");
}
