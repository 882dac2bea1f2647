import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton } from "../support/test-app.tsx";
import { startMapping } from "./flight-app.ts";

test("Delete mission is disabled while the aborted mission's drone hovers", async () => {
  await startMapping();
  await pressButton("Abort");
  await pressButton("Abort mission");
  await pressButton("Back");

  await pressButton(/Flight aborted/);
  await pressButton("Mission actions");

  expect(await screen.findByText("Land the drone first.")).toBeVisible();
});

test("the flight bar opens the monitor from another screen", async () => {
  await startMapping();
  await pressButton("Back");

  await pressButton(/^Back to the flight: Mapping line/);

  expect(await screen.findByRole("button", { name: "Pause" })).toBeEnabled();
});

describe("a relaunched app", () => {
  async function relaunchInFlight() {
    const app = await startMapping();
    await screen.unmount();
    await app.openScreen("Tabs");
  }

  test("opens the monitor of the flight in progress", async () => {
    await relaunchInFlight();

    expect(await screen.findByRole("button", { name: "Return home" })).toBeVisible();
  });

  test("shows no alert before the first telemetry sample", async () => {
    await relaunchInFlight();

    await screen.findByText("Connecting");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("after a rendering error", () => {
  async function failMapRendering(app) {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const { MapView } = app.services;
    app.services.MapView = () => {
      throw new Error("MapView failed to render");
    };
    await fireEvent(screen.getByTestId("map"), "layout", {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
    await app.runSeconds(4);
    await screen.findByText("The app ran into a problem");
    app.services.MapView = MapView;
    jest.mocked(console.error).mockRestore();
  }

  test("the app still commands the battery return", async () => {
    const app = await startMapping();
    await failMapRendering(app);
    app.drone.isLowBatteryReturnEnabled = false;

    app.drone.batteryPct = 13;
    await app.runSeconds(1);

    expect(app.drone.flightMode).toBe("GO_HOME");
  });

  test("the monitor can be reopened", async () => {
    await failMapRendering(await startMapping());

    await pressButton("Reopen the app");

    expect(
      await screen.findByRole("button", { name: /^(Back to the flight|Pause)/ }),
    ).toBeEnabled();
  });
});
