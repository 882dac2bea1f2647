import { act, screen } from "@testing-library/react-native";
import { updateField } from "../../src/database/records.ts";
import { pressButton } from "../support/test-app.tsx";
import { createFlightApp, MINI_3 } from "./flight-app.ts";

test.each([
  ["a camera failure", { isCameraFailing: true }, /^Camera, failing.*gimbal cover/],
  [
    "an unsupported model",
    { modelId: "unsupported" },
    /^Model, failing.*This model isn't supported\./,
  ],
  ["a missing memory card", { cardCapacityMb: null }, /^Storage free, failing.*memory card/],
  ["an unplugged controller", { isControllerUnplugged: true }, /^Drone, failing.*plug it in/],
  ["a refused app key", { isRegistrationRefused: true }, /^Drone, failing.*invalid app key/],
])("%s blocks take-off with advice", async (_name, conditions, expectedLabel) => {
  const app = await createFlightApp({ conditions });

  await app.openPreflight();

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
  expect(screen.getByRole("button", { name: "Take off" })).toBeDisabled();
});

test("an unregistered app that is offline asks for a connection", async () => {
  const app = await createFlightApp({ conditions: { isRegistrationRefused: true } });
  app.device.setConditions({ networkStatus: "offline" });

  await app.openPreflight();

  expect(await screen.findByText(/^Connect to the internet once/)).toBeVisible();
});

test("a virtual stick flight names the buttons that override it", async () => {
  const app = await createFlightApp(MINI_3);

  await app.openPreflight();

  await screen.findByText("Ready to fly");
  expect(screen.getByText(/Pause\/RTH button/)).toBeVisible();
});

test("an obstacle height that is synchronized during the checklist disables Take off", async () => {
  const app = await createFlightApp();
  await app.openPreflight();
  await screen.findByText("Ready to fly");

  await act(() => updateField(app.database, app.mission.fieldId, { obstacleHeightM: 55 }));

  expect(await screen.findByText("Flight too low")).toBeVisible();
  expect(screen.getByRole("button", { name: "Take off" })).toBeDisabled();
});

test("shows the drone's return height as a minimum, in the user's units", async () => {
  const app = await createFlightApp({ settings: { returnAltitudeM: 80 } });

  await app.openPreflight();

  expect(await screen.findByText("At least 262 ft")).toBeVisible();
});

test("the motors stay off until take-off is confirmed", async () => {
  const app = await createFlightApp();
  await app.openPreflight();

  await pressButton("Take off");
  await pressButton("Not yet");
  await app.runSeconds(5);

  expect(app.drone.areMotorsOn).toBe(false);
});

test("going back during the route upload cancels the take-off", async () => {
  const app = await createFlightApp();
  const completeUpload = await app.startRouteUpload();

  await pressButton("Back");
  completeUpload();
  await app.runSeconds(10);

  expect(app.drone.areMotorsOn).toBe(false);
});

test("Cancel is acknowledged while the route upload is still pending", async () => {
  const app = await createFlightApp();
  const completeUpload = await app.startRouteUpload();

  await pressButton("Cancel");

  expect(screen.getByText("Canceling the take-off")).toBeVisible();
  completeUpload();
  expect(await screen.findByRole("button", { name: "Take off" })).toBeVisible();
});

test("the battery count stays the same while the motors start", async () => {
  const app = await createFlightApp();
  await app.openPreflight();

  await pressButton("Take off");
  await pressButton("Take off now");
  await screen.findByText("Starting the motors");

  expect(await screen.findByText(/^1 battery/)).toBeVisible();
});

test("a refused take-off says what to do", async () => {
  const app = await createFlightApp({ conditions: { isTakeoffRefused: true } });
  await app.openPreflight();
  await pressButton("Take off");
  await pressButton("Take off now");
  await screen.findByText("Starting the motors");

  await app.runSeconds(17);

  expect(await screen.findByText(/^Check the controller for a warning/)).toBeVisible();
});

test.each(["Preflight", "BatterySwap"])(
  "%s offers export on a device without DJI's SDK",
  async (screenName) => {
    const app = await createFlightApp();
    app.services.djiSdk = null;

    await app.openScreen(screenName, { missionId: app.mission.id });

    expect(await screen.findByRole("button", { name: "Export the mission" })).toBeEnabled();
  },
);
