import { act, screen } from "@testing-library/react-native";
import { updateField } from "../../src/database/records.ts";
import { pressButton } from "../support/test-app.tsx";
import { createFlightApp, MINI_3 } from "./flight-app.ts";

test("a camera failure disables Take off and says how to fix it", async () => {
  const app = await createFlightApp({ conditions: { isCameraFailing: true } });

  await app.openPreflight();

  expect(await screen.findByLabelText(/^Camera, failing.*gimbal cover/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Take off" })).toBeDisabled();
});

test("an unsupported drone is named as such, and its settings stay untouched", async () => {
  const app = await createFlightApp({ conditions: { modelId: "unsupported" } });

  await app.openPreflight();

  expect(await screen.findByText(/^This model isn't supported\./)).toBeVisible();
  expect(app.drone.failsafeAction).toBe("HOVER");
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

test("the motors stay off until take-off is confirmed", async () => {
  const app = await createFlightApp();
  await app.openPreflight();

  await pressButton("Take off");
  await pressButton("Not yet");
  await app.runSeconds(5);

  expect(app.drone.areMotorsOn).toBe(false);
});

test("a device without DJI's SDK offers export", async () => {
  const app = await createFlightApp();
  app.services.djiSdk = null;

  await app.openScreen("Preflight", { missionId: app.mission.id });

  expect(await screen.findByRole("button", { name: "Export the mission" })).toBeEnabled();
});
