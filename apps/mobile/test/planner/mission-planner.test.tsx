import { screen } from "@testing-library/react-native";
import { IOWA } from "../../../../packages/geo/test/shapes.ts";
import { updateSettings } from "../../src/database/records.ts";
import { createFlightApp } from "../flight/flight-app.ts";
import { pressButton } from "../support/test-app.tsx";
import {
  createIdleDjiSdk,
  createPlannerApp,
  moveSlider,
  openNewPlan,
  selectOption,
} from "./planner-app.ts";

describe("settings", () => {
  test("a new plan has the default overlaps", async () => {
    const app = await createPlannerApp();
    await updateSettings(app.database, { defaultSideOverlapPct: 82 });

    await app.openPlanner();

    expect(await screen.findByText("82%")).toBeOnTheScreen();
  });

  test("a new plan has the drone of the last plan", async () => {
    const app = await createPlannerApp();
    await app.addMission({}, { droneModelId: "air-3" });

    await app.openPlanner();

    expect(await screen.findByText("Air 3 · RGB")).toBeVisible();
  });

  test("a connected drone replaces the drone of the last plan", async () => {
    const app = await createFlightApp({ conditions: { modelId: "mini-3" } });
    await app.openScreen("FieldDetail", { fieldId: app.mission.fieldId });
    await screen.findByText(/^Mavic 3M/);
    await app.runSeconds(3);

    await pressButton("Plan mission");

    expect(await screen.findByText("Mini 3 · RGB")).toBeVisible();
  });

  test("a stand count asks for a missing crop, and applies the answer", async () => {
    await openNewPlan({ fieldValues: { crop: null } });
    await selectOption("Stand");

    await pressButton("What's growing here?");
    await pressButton("Wheat");

    expect(await screen.findAllByText(/^A drilled crop grows too close/)).toHaveLength(2);
  });

  test("each step of the sample spacing changes it, however wide the photos are", async () => {
    await openNewPlan();
    await selectOption("Stand");
    await moveSlider("Altitude", 100);

    await pressButton("Increase sample spacing");

    expect(await screen.findByText("145 m · 476 ft")).toBeOnTheScreen();
  });

  test("the stand count preset says which products it delivers", async () => {
    await openNewPlan();

    await selectOption("Stand");

    expect(await screen.findByText("You get: Plant count, Weeds")).toBeOnTheScreen();
  });

  test("an altitude that is too high for the purpose says how to fix it", async () => {
    await openNewPlan();
    await selectOption("Stand");

    await moveSlider("Altitude", 100);

    expect(await screen.findAllByText(/Fly lower.*plant count/)).toHaveLength(2);
  });

  test("settings that the camera cannot follow offer the nearest that work", async () => {
    await openNewPlan();
    await moveSlider("Front overlap", 90);
    await moveSlider("Altitude", 30);

    await pressButton("Front overlap 82%");

    expect(await screen.findByText("2 m/s · 4 mph")).toBeOnTheScreen();
  });

  test("leaving with edits asks first", async () => {
    await openNewPlan();
    await moveSlider("Altitude", 60);

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });

  test("a failed save is shown and keeps the settings", async () => {
    const app = await openNewPlan();
    await moveSlider("Altitude", 70);
    await app.database.run(
      "create trigger full before insert on missions begin select raise(fail, 'disk full'); end",
    );

    await pressButton(/^Export/);

    expect(await screen.findByText("Couldn't save the plan")).toBeVisible();
    expect(screen.getByText("70 m · 230 ft")).toBeOnTheScreen();
  });
});

describe("flight method", () => {
  test("Preflight saves the mission as ready", async () => {
    const app = await openNewPlan({ services: { djiSdk: createIdleDjiSdk() } });

    await pressButton("Preflight");

    await screen.findByRole("heading", { name: "Preflight" });
    expect(await app.readMissions()).toMatchObject([
      { status: "ready", crop: "corn", plan: { homePoint: IOWA } },
    ]);
  });

  test("a controller without SDK support replaces Preflight with export", async () => {
    await openNewPlan({ services: { djiSdk: createIdleDjiSdk() } });

    await pressButton(/North 40/);
    await pressButton(/Mini 4 Pro/);
    await pressButton(/RC 2/);

    expect(await screen.findByRole("button", { name: "Export for DJI Fly" })).toBeVisible();
    expect(screen.queryByText("Preflight")).toBeNull();
  });

  test("a drone that this phone can neither fly nor export for says so", async () => {
    const app = await createPlannerApp();

    await app.openPlanner((await app.addMission({}, { droneModelId: "mini-3" })).id);

    expect(await screen.findByText(/can't fly a plan from this phone/)).toBeVisible();
  });

  test("a plan that this phone can neither fly nor export can be saved", async () => {
    const app = await createPlannerApp();

    await app.openPlanner((await app.addMission({}, { droneModelId: "mini-3" })).id);

    expect(await screen.findByLabelText("Save for later")).toBeEnabled();
  });
});

describe("obstacles", () => {
  async function exportLowFlight(obstacleName: string) {
    const app = await openNewPlan();
    await selectOption("Stand");
    await pressButton(/^Export/);
    await pressButton(obstacleName);
    return app;
  }

  test("a first low flight continues once it is known to clear the obstacle", async () => {
    await exportLowFlight("Pivot");

    await pressButton("Save and continue");

    expect(await screen.findByText("Fly with DJI Pilot 2")).toBeVisible();
  });

  test("a taller obstacle raises the flight for review", async () => {
    const app = await exportLowFlight("Trees");

    await pressButton("Save and fly at 115 ft");

    expect(await screen.findByText("35 m · 115 ft")).toBeOnTheScreen();
    expect(await app.readMissions()).toEqual([]);
  });
});
