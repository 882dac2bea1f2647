import { setBatteryPct, setDroneConditions } from "../../../browser/support/flight.ts";
import type { Phone } from "../../../browser/support/phone.ts";
import { LONG_FIELD_NAME } from "../../support/farm-records.ts";
import type { SceneContext } from "../../support/scene.ts";
import { openChecklist } from "./setup.ts";

const PROBLEMS = [
  ["registration-refused", { isRegistrationRefused: true }, "DJI didn't activate the app"],
  ["no-controller", { isControllerUnplugged: true }, "Switch on the controller"],
  ["no-drone", { isSignalLost: true }, "Switch on the drone"],
  ["unsupported-model", { modelId: "unsupported" }, "This model isn't supported."],
  ["other-model", { modelId: "mini-3" }, "This plan is for the Mavic 3M"],
  ["camera-failure", { isCameraFailing: true }, "Not configured"],
] as const;

/** Confirms a take-off whose commands get no callback. */
async function startStalledTakeoff(phone: Phone) {
  await phone.pressButton("Take off");
  await setDroneConditions(phone, { lostCallbackProbability: 1 });
  await phone.pressButton("Take off now");
  await phone.readText("Sending the route");
}

export async function capturePreflight(context: SceneContext) {
  const phone = await openChecklist(context, 632);
  await setDroneConditions(phone, { satelliteCount: 5 });
  await phone.readText("9 of 10 pass");
  await phone.captureAllSizes("few-satellites");

  await setDroneConditions(phone, { satelliteCount: 21, isTakeoffRefused: true });
  await phone.readText("Ready to fly");
  await phone.captureState("ready");

  await phone.pressButton("Take off");
  await phone.captureAllSizes("takeoff-confirmation");

  await phone.pressButton("Take off now");
  await phone.readText("Starting the motors");
  await phone.captureState("starting");

  await phone.readText("The drone didn't take off");
  await phone.captureAllSizes("takeoff-refused");

  await phone.pressButton("OK");
  await startStalledTakeoff(phone);
  await phone.captureAllSizes("sending-route");

  await phone.pressButton("Cancel");
  await phone.readText("Canceling the take-off");
  await phone.captureState("canceling");

  await setDroneConditions(phone, { lostCallbackProbability: 0 });
  await startStalledTakeoff(phone);
  await setDroneConditions(phone, { lostCallbackProbability: 0, satelliteCount: 5 });
  await phone.readText("A check failed at the last moment");
  await phone.captureState("final-check-failed");
}

export async function capturePreflightProblems(context: SceneContext) {
  const phone = await openChecklist(context, 900, { fieldName: LONG_FIELD_NAME });
  await phone.readText("Ready to fly");
  await phone.captureAllSizes("long-name");

  const initialConditions = await phone.page.evaluate(
    () => window.simulation!.droneSimulator.world.conditions,
  );
  for (const [stateName, conditions, expectedText] of PROBLEMS) {
    await setDroneConditions(phone, { ...initialConditions, ...conditions });
    await phone.readText(expectedText);
    await phone.captureState(stateName);
  }

  await phone.setConditions({ networkStatus: "offline" });
  await setDroneConditions(phone, { isRegistrationRefused: true });
  await phone.readText("Connect to the internet once");
  await phone.captureState("registration-offline");

  await setBatteryPct(phone, 20);
  await setDroneConditions(phone, { ...initialConditions, cardCapacityMb: null, heightLimitM: 90 });
  await phone.readText("3 items to fix");
  await phone.captureState("several-problems");
}
