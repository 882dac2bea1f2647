import { createDefaultSettings, getDroneModel, planMission } from "@cropmap/flight-planning";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createSquare, IOWA } from "../../../../packages/geo/test/shapes.ts";
import { createField, createMission } from "../../../server/test/support/records.ts";
import { DEFAULT_CONDITIONS } from "../../dev/drone-simulator/conditions.ts";
import { startDroneSimulator } from "../../dev/drone-simulator/drone-simulator.ts";
import { createManualClock } from "../../dev/drone-simulator/manual-clock.ts";
import { createDrone } from "../../dev/drone-simulator/world.ts";
import { saveField, saveMission } from "../../src/database/records.ts";
import { missions } from "../../src/database/schema/missions.ts";
import type { WindForecast } from "../../src/features/planner/wind/wind-forecast.ts";
import { createTestApp, pressButton } from "../support/test-app.tsx";

const HOUR_MILLIS = 3_600_000;

/** One record per speed, from the current hour. The wind at 10 m is always light. */
export function createFakeWindForecast(...upperSpeedsMs: number[]): WindForecast {
  const records = upperSpeedsMs.map((speedMs, index) => ({
    time: new Date(Date.now() + index * HOUR_MILLIS).toISOString(),
    windSpeedMs: 4,
    windSpeed80mMs: speedMs,
    windSpeed120mMs: speedMs,
    gustMs: 7,
    directionDeg: 315,
  }));
  return { fetchRecords: async () => records };
}

/** Serves `windForecast`, and ground that rises 100 m from west to east across any box. */
export function createFakeServer(windForecast = createFakeWindForecast(5)) {
  return async (url: string) => {
    const { pathname, searchParams } = new URL(url);
    if (pathname === "/weather/wind") return Response.json(await windForecast.fetchRecords(IOWA));
    if (pathname !== "/elevation") throw new TypeError("Network request failed");
    const bounds = ["west", "south", "east", "north"].map((name) => Number(searchParams.get(name)));
    return Response.json({
      version: 1,
      bounds,
      columnCount: 2,
      rowCount: 2,
      elevationsM: [300, 400, 300, 400],
    });
  };
}

/** The SDK of a simulator whose clock never advances. */
export function createIdleDjiSdk() {
  const options = {
    drone: createDrone(IOWA),
    conditions: { ...DEFAULT_CONDITIONS },
    clock: createManualClock(0),
    getRandom: () => 0.5,
  };
  return startDroneSimulator(options).connectSdk();
}

/** An account with one 40 ha field around the phone's location. */
export async function createPlannerApp({ services = {}, fieldValues = {} } = {}) {
  const app = await createTestApp(services);
  const field = createField({ boundary: createSquare(40), areaHa: 40, ...fieldValues });
  await saveField(app.database, field);

  async function addMission(missionValues = {}, { droneModelId = "mavic-3e", ...changes } = {}) {
    const settings = { ...createDefaultSettings(getDroneModel(droneModelId)), ...changes };
    const { plan } = planMission({
      boundary: field.boundary,
      settings,
      homePoint: IOWA,
      obstacleHeightM: null,
      elevationGrid: null,
    });
    const mission = createMission(field, {
      plan,
      status: "ready",
      flownAt: null,
      ...missionValues,
    });
    await saveMission(app.database, mission);
    return mission;
  }

  return {
    ...app,
    field,
    addMission,
    readMissions: () => app.database.select().from(missions),
    openPlanner: (missionId?: string) =>
      app.openScreen("MissionPlanner", { fieldId: field.id, missionId }),
  };
}

export async function moveSlider(label: string, value: number) {
  await fireEvent(await screen.findByLabelText(label), "valueChange", value);
}

export async function selectOption(name: string) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

/** Resolves once the planner has closed. */
export async function saveForLater() {
  await pressButton("More actions");
  await pressButton("Save for later");
  await waitFor(() => expect(screen.queryByText("Flight time")).toBeNull());
}

export async function openNewPlan(options?: Parameters<typeof createPlannerApp>[0]) {
  const app = await createPlannerApp(options);
  await app.openPlanner();
  await screen.findByText("Flight time");
  return app;
}
