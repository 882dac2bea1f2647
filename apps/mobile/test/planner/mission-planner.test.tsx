import { screen, waitFor } from "@testing-library/react-native";
import { createSquare, IOWA } from "../../../../packages/geo/test/shapes.ts";
import { updateField, updateSettings } from "../../src/database/records.ts";
import { readElevationGrid } from "../../src/features/planner/elevation/elevation-store.ts";
import { getMapProps, pressButton, pressMap } from "../support/test-app.tsx";
import {
  createFakeServer,
  createFakeWindForecast,
  createIdleDjiSdk,
  createPlannerApp,
  moveSlider,
  saveForLater,
  selectOption,
} from "./planner-app.ts";

async function openNewPlan(options?: Parameters<typeof createPlannerApp>[0]) {
  const app = await createPlannerApp(options);
  await app.openPlanner();
  await screen.findByText("Flight time");
  return app;
}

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

    await pressButton("Save height");

    expect(await screen.findByText("35 m · 115 ft")).toBeOnTheScreen();
    expect(await app.readMissions()).toEqual([]);
  });
});

describe("home point", () => {
  test("the trips from and to the phone's location are drawn", async () => {
    await openNewPlan();
    await screen.findByRole("button", { name: /^Export/, disabled: false });

    const transits = (await getMapProps()).sources.find((source) => source.id === "plan-transits");

    const origins = transits.shape.features[0].geometry.coordinates.map(([origin]) => origin);
    expect(origins).toEqual(Array(2).fill([IOWA.lng, IOWA.lat]));
  });

  test("without a GPS fix, a tap on the map places home", async () => {
    const app = await createPlannerApp();
    app.device.setConditions({ locationFix: null });
    await app.openPlanner();
    const homePoint = { lat: 41.588, lng: -93.621 };

    await pressMap(homePoint);

    await saveForLater();
    expect(await app.readMissions()).toMatchObject([{ status: "draft", plan: { homePoint } }]);
  });

  test("far from the field, home is its nearest corner", async () => {
    const app = await createPlannerApp();
    app.device.setConditions({ locationFix: { lat: 41, lng: -94, accuracyM: 5 } });

    await app.openPlanner();

    await screen.findByText(/You're not at the field/);
    const home = (await getMapProps()).sources.find((source) => source.id === "home");
    expect(home.shape.features[0].geometry.coordinates).toEqual(
      app.field.boundary.coordinates[0][0],
    );
  });

  test("lines that are out of range suggest moving home and block nothing", async () => {
    await openNewPlan({ fieldValues: { boundary: createSquare(15_000) } });

    expect(await screen.findByText("The red lines are too far from home")).toBeVisible();
    expect(screen.getByRole("button", { name: /^Export/ })).toBeEnabled();
  });
});

describe("wind", () => {
  function openInWind(...speedsMs: number[]) {
    return openNewPlan({
      services: { fetch: createFakeServer(createFakeWindForecast(...speedsMs)) },
    });
  }

  test("more than 10 m/s at flight height warns but does not block", async () => {
    await openInWind(10.7, 11, 6);

    expect(await screen.findByText(/^Strong wind, 24 mph NW\. Calmer after/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: /^Export/, disabled: false })).toBeVisible();
  });

  test("flying lower ends the warning", async () => {
    await openInWind(10.7);

    await moveSlider("Altitude", 40);

    expect(await screen.findByText("Wind 19 mph NW.")).toBeOnTheScreen();
  });

  test("the panel opens the next hours", async () => {
    await openInWind(5, 12);

    await pressButton(/^Wind/);

    expect(await screen.findByText("Strong, 27 mph")).toBeVisible();
  });

  test("the panel is hidden when the request fails", async () => {
    await openNewPlan();

    await screen.findByRole("button", { name: /^Export/, disabled: false });
    expect(screen.queryByText(/wind/i)).toBeNull();
  });
});

describe("terrain", () => {
  test("without elevation the plan says that it assumes level ground", async () => {
    await openNewPlan();

    expect(screen.getByText("This plan assumes level ground")).toBeOnTheScreen();
  });

  test("downloaded elevation raises the return altitude over high ground", async () => {
    await openNewPlan({ services: { fetch: createFakeServer() } });

    expect(await screen.findByText(/^Raised to 29\d ft/)).toBeOnTheScreen();
  });

  test("a boundary that moves off its grid gets a new one", async () => {
    const app = await openNewPlan({ services: { fetch: createFakeServer() } });
    await screen.findByText("Follows the terrain");

    await updateField(app.database, app.field.id, {
      boundary: createSquare(40, { lat: 42, lng: -93 }),
    });

    await waitFor(async () =>
      expect((await readElevationGrid(app.database, app.field.id))?.bounds[1]).toBeCloseTo(42, 1),
    );
  });
});
