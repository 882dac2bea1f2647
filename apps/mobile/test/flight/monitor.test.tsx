import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/test-app.tsx";
import { createFlightApp, MINI_3, startMapping } from "./flight-app.ts";

test("shows the altitude in the user's units", async () => {
  await startMapping();

  expect(screen.getByLabelText("Altitude: 197 ft")).toBeVisible();
});

test("keeps the screen awake until the drone has landed", async () => {
  const app = await startMapping();
  const releaseLock = jest.mocked(app.services.wakeLock.acquireLock).mock.results[0].value;
  expect(releaseLock).not.toHaveBeenCalled();

  await app.runUntilText("Flight complete");

  expect(releaseLock).toHaveBeenCalled();
});

describe("signal loss", () => {
  async function loseSignal() {
    const app = await createFlightApp();
    await app.takeOff();
    app.conditions.isSignalLost = true;
    await app.runSeconds(8);
    return app;
  }

  test("shows a banner", async () => {
    await loseSignal();

    expect(screen.getByText("Signal lost 8 seconds ago")).toBeVisible();
  });

  test("vibrates", async () => {
    const app = await loseSignal();

    expect(app.services.haptics.playPattern).toHaveBeenLastCalledWith("error");
  });

  test("disables the controls", async () => {
    await loseSignal();

    expect(screen.getByRole("button", { name: "Return home" })).toBeDisabled();
  });
});

test("Abort takes effect only after confirmation", async () => {
  const app = await startMapping();

  await pressButton("Abort");
  expect(app.drone.flightMode).toBe("WAYPOINT");
  await pressButton("Abort mission");

  expect(await screen.findByText("Aborted, hovering")).toBeVisible();
});

test("a bar leads back to the flight from another screen", async () => {
  await startMapping();
  await pressButton("Back");

  await pressButton(/^Back to the flight: Mapping line 2/);

  expect(await screen.findByRole("button", { name: "Pause" })).toBeEnabled();
});

test("a relaunched app opens the monitor of the flight in progress", async () => {
  const app = await startMapping();
  await screen.unmount();

  await app.openScreen("Tabs");

  expect(await screen.findByRole("button", { name: "Return home" })).toBeVisible();
});

test("a drone that waits above the ground lands after Land now", async () => {
  const app = await startMapping(MINI_3);
  await app.runUntilText("Waiting to land");

  await pressButton("Land now");

  expect(await app.runUntilText("Flight complete")).toBeVisible();
});

test("Resume mission is enabled only by a fresh battery", async () => {
  const app = await startMapping();
  app.drone.batteryPct = 15;
  await app.runUntilText("Swap the battery");
  expect(screen.getByRole("button", { name: "Resume mission" })).toBeDisabled();

  app.droneSimulator.swapBattery(90);
  await app.runSeconds(3);

  expect(
    await screen.findByRole("button", { name: "Resume mission", disabled: false }),
  ).toBeVisible();
});
