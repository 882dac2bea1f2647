import { confirmTakeoff, flyUntil, setDroneConditions } from "../../../browser/support/flight.ts";
import type { SceneContext } from "../../support/scene.ts";
import { openChecklist } from "./setup.ts";

/** A Mini 3 samples points, misses some, and waits for the landing confirmation. */
export async function captureVirtualStickFlight(context: SceneContext) {
  const phone = await openChecklist(context, 300, {
    settings: { droneModelId: "mini-3", pattern: "point_sampling", altitudeM: 20 },
  });
  await setDroneConditions(phone, { modelId: "mini-3" });
  await phone.readText("Ready to fly");
  await phone.captureAllSizes("preflight");

  await phone.pressButton("Take off");
  await confirmTakeoff(phone);
  await flyUntil(phone, { photoCount: 6 });
  await phone.readText(/Sampling stop/);
  await phone.captureState("sampling");

  await setDroneConditions(phone, { missedPhotoProbability: 1 });
  await flyUntil(phone, { seconds: 50 });
  await setDroneConditions(phone, { missedPhotoProbability: 0 });
  await flyUntil(phone, { flightMode: "AUTO_LANDING" });
  await flyUntil(phone, { seconds: 40 });
  await phone.readText("Waiting to land");
  await phone.captureState("waiting-to-land");

  await phone.pressButton("Land now");
  await flyUntil(phone, { seconds: 5 });
  await phone.getButton("Download from drone").waitFor();
  await phone.captureAllSizes("missed-photos");

  await phone.pressButton("Skip");
  await phone.captureState("skip-confirmation");
}
