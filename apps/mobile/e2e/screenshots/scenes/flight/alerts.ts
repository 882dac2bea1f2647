import { flyUntil, setBatteryPct, setDroneConditions } from "../../../browser/support/flight.ts";
import { injectQueryFault } from "../../support/faults.ts";
import type { SceneContext } from "../../support/scene.ts";
import { startFlight } from "./setup.ts";

/** Each entry also ends the previous one. */
const WARNINGS = [
  ["weak-signal", { signalQualityPct: 20 }, "Face the drone"],
  ["strong-wind", { signalQualityPct: 90, windSpeedMs: 13 }, "Strong wind"],
  ["camera-stalled", { windSpeedMs: 0, isCameraFailing: true }, "No photos are being saved"],
] as const;

export async function captureFlightAlerts(context: SceneContext) {
  const phone = await startFlight(context, 632);
  await flyUntil(phone, { photoCount: 105 });
  for (const [stateName, conditions, expectedText] of WARNINGS) {
    await setDroneConditions(phone, conditions);
    await flyUntil(phone, { seconds: 30 });
    await phone.readText(expectedText);
    await phone.captureState(stateName);
  }

  await phone.page.evaluate(() =>
    window.simulation!.droneSimulator.takeManualControl({ east: 0, north: 0, up: 0 }),
  );
  await flyUntil(phone, { seconds: 6 });
  await phone.readText("You have control");
  await phone.captureState("pilot-control");

  await setBatteryPct(phone, 18);
  await flyUntil(phone, { seconds: 1 });
  await phone.readText("Low battery: return now");
  await phone.captureAllSizes("pilot-control-low-battery");

  await setDroneConditions(phone, { isSignalLost: true });
  await flyUntil(phone, { seconds: 8 });
  await phone.readText("Signal lost 8 seconds ago");
  await phone.captureAllSizes("signal-lost");

  await flyUntil(phone, { seconds: 180 });
  await phone.getButton("The drone has landed").waitFor();
  await phone.captureState("signal-lost-long");

  await phone.pressButton("The drone has landed");
  await phone.captureState("landed-confirmation");

  await phone.pressButton("Yes, it has landed");
  await phone.readText("The drone may have more photos");
  await phone.captureAllSizes("signal-loss-summary");
}

export async function captureSaveFailure(context: SceneContext) {
  const phone = await startFlight(context, 300);
  await flyUntil(phone, { photoCount: 20 });
  await injectQueryFault(phone, "confirmed_photos", "fail");
  await flyUntil(phone, { photoCount: 25 });
  await phone.readText("Couldn't save progress");
  await phone.captureState("mapping");

  await flyUntil(phone, { seconds: 900 });
  await phone.readText("Trying to save again");
  await phone.captureState("landed");
}
