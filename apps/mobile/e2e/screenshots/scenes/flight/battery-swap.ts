import {
  confirmTakeoff,
  flyUntil,
  setBatteryPct,
  setDroneConditions,
  swapBattery,
} from "../../../browser/support/flight.ts";
import { LONG_FIELD_NAME } from "../../support/farm-records.ts";
import type { SceneContext } from "../../support/scene.ts";
import { startFlight } from "./setup.ts";

export async function captureBatterySwap(context: SceneContext) {
  const phone = await startFlight(context, 632, {
    fieldName: LONG_FIELD_NAME,
    settings: { altitudeM: 65 },
  });
  await flyUntil(phone, { photoCount: 330 });
  await phone.readText(/Returns in/);
  await phone.captureState("first-battery");

  await setBatteryPct(phone, 20);
  await flyUntil(phone, { seconds: 12 });
  await phone.readText("Low battery");
  await phone.captureState("low-battery");

  await flyUntil(phone, { seconds: 180 });
  await phone.readText("9 of 9");
  await phone.captureAllSizes("used-battery");

  await phone.pressButton("Finish later");
  await phone.getButton("Download from drone").waitFor();
  await phone.captureAllSizes("unfinished-summary");

  await phone.pressButton("Resume mission");
  await setDroneConditions(phone, { isSignalLost: true });
  await phone.readText("Not connected");
  await phone.captureState("drone-off");

  await swapBattery(phone, 97);
  await setDroneConditions(phone, { isSignalLost: false });
  await phone.readText("9 of 9");
  await phone.captureAllSizes("fresh-battery");

  await phone.pressButton("Resume mission");
  await confirmTakeoff(phone);
  await flyUntil(phone, { photoCount: 470 });
  await phone.readText(/Mapping line/);
  await phone.captureState("resumed");
}
