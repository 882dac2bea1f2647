import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState } from "react-native";
import { isAwaitingLandingConfirmation } from "../../dev/drone-simulator/autopilot.ts";
import { pressButton } from "../support/test-app.tsx";
import { createFlightApp, MINI_3, startMapping } from "./flight-app.ts";

beforeEach(() => jest.clearAllMocks());

function changeAppState(appState) {
  return act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (eventName === "change") listener(appState);
  });
}

test("shows the altitude in the user's units", async () => {
  await startMapping();

  expect(screen.getByLabelText("Altitude: 197 ft")).toBeVisible();
});

test("keeps the screen awake until the drone has landed", async () => {
  const app = await startMapping();
  const releaseLock = jest.mocked(app.services.wakeLock.acquireLock).mock.results[0].value;
  expect(releaseLock).not.toHaveBeenCalled();

  await app.runUntilLanded("Download from drone");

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

  test.each(["isSignalLost", "isControllerUnplugged"])(
    "with %s, the progress text names the line on which the drone was last seen",
    async (conditionName) => {
      const app = await startMapping();

      app.conditions[conditionName] = true;
      await app.runSeconds(2);

      expect(screen.getByText(/^Last seen on line 1 of \d+$/)).toBeVisible();
    },
  );

  test("vibrates", async () => {
    const app = await loseSignal();

    expect(app.services.haptics.playPattern).toHaveBeenLastCalledWith("error");
  });

  test("is announced to a screen reader once", async () => {
    const app = await loseSignal();

    await app.runSeconds(2);

    const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
    expect(announcements.filter((text) => text.startsWith("Signal lost"))).toHaveLength(1);
  });

  test("disables the controls", async () => {
    await loseSignal();

    expect(screen.getByRole("button", { name: "Return home" })).toBeDisabled();
  });

  test("offers Resume mission after the pilot declares the landing", async () => {
    const app = await loseSignal();
    await app.runSeconds(22);

    await pressButton("The drone has landed");
    await pressButton("Yes, it has landed");

    await screen.findByText("The drone may have more photos");
    expect(screen.getByRole("button", { name: "Resume mission" })).toBeEnabled();
  });
});

describe("GPS loss during a virtual stick flight", () => {
  beforeEach(async () => {
    const app = await startMapping(MINI_3);
    app.conditions.satelliteCount = 3;
    await app.runSeconds(6);
  });

  test("shows a banner", () => {
    expect(screen.getByText("The drone lost GPS")).toBeVisible();
  });

  test("disables Resume", () => {
    expect(screen.getByRole("button", { name: "Resume" })).toBeDisabled();
  });
});

test("a returning drone shows its time to home", async () => {
  const app = await startMapping();

  await pressButton("Return home");
  await app.runSeconds(1);

  expect(screen.getByText(/^Home in /)).toBeVisible();
});

test("Abort takes effect only after confirmation", async () => {
  const app = await startMapping();

  await pressButton("Abort");
  expect(app.drone.flightMode).toBe("WAYPOINT");
  await pressButton("Abort mission");

  expect(await screen.findByText("Aborted, hovering")).toBeVisible();
});

test("the Abort confirmation does not promise a hover while the pilot has control", async () => {
  const app = await startMapping();
  app.droneSimulator.takeManualControl({ east: 3, north: 0, up: 0 });
  await app.runSeconds(1);

  await pressButton("Abort");

  expect(await screen.findByText(/^You stay in control/)).toBeVisible();
});

test("a drone that awaits the landing confirmation lands after Land now", async () => {
  const app = await startMapping(MINI_3);
  await app.runUntil(() => isAwaitingLandingConfirmation(app.droneSimulator.world));

  await pressButton("Land now");

  expect(await app.runUntilLanded("Download from drone")).toBeVisible();
});

test("after a return from the background, a virtual stick flight says why it paused", async () => {
  const app = await startMapping(MINI_3);
  await changeAppState("background");
  await app.runSeconds(5);

  await changeAppState("active");
  await app.runSeconds(1);

  expect(screen.getByText("Paused when you left the app")).toBeVisible();
});

test("Resume mission is enabled only by a fresh battery", async () => {
  const app = await startMapping();
  app.drone.batteryPct = 15;
  await app.runUntilLanded("9 of 9");
  expect(screen.getByRole("button", { name: "Resume mission" })).toBeDisabled();

  app.droneSimulator.swapBattery(90);
  await app.runSeconds(3);

  expect(
    await screen.findByRole("button", { name: "Resume mission", disabled: false }),
  ).toBeVisible();
});
