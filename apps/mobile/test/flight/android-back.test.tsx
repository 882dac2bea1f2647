import { screen } from "@testing-library/react-native";
import { simulateAndroidBack } from "../support/android-back.ts";
import { pressButton } from "../support/test-app.tsx";
import { createFlightApp, startMapping } from "./flight-app.ts";

// The navigation container subscribes to `BackHandler` when it mounts.
const pressBack = simulateAndroidBack();

describe("on Flight monitor", () => {
  test("leaves the monitor and shows the flight bar", async () => {
    await startMapping();

    await pressBack();

    expect(await screen.findByRole("button", { name: /^Back to the flight/ })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Return home" })).toBeNull();
  });

  test("keeps the drone on its route", async () => {
    const app = await startMapping();

    await pressBack();
    await app.runSeconds(2);

    expect(app.drone.flightMode).toBe("WAYPOINT");
    expect(screen.getByRole("button", { name: /^Back to the flight: Mapping/ })).toBeVisible();
  });
});

describe("during take-off", () => {
  test("cancels it while the route is being sent", async () => {
    const app = await createFlightApp();
    const completeUpload = await app.startRouteUpload();

    await pressBack();
    completeUpload();
    await app.runSeconds(10);

    expect(app.drone.areMotorsOn).toBe(false);
  });

  test("keeps the flight controls reachable once the motors are starting", async () => {
    const app = await createFlightApp();
    await app.openPreflight();
    await pressButton("Take off");
    await pressButton("Take off now");
    await screen.findByText("Starting the motors");

    await pressBack();
    await app.runSeconds(2);
    await pressButton(/^Back to the flight/);

    expect(await screen.findByRole("button", { name: "Return home" })).toBeEnabled();
  });
});
