import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { createSquare } from "../../../../packages/geo/test/shapes.ts";
import { pressButton } from "../support/test-app.tsx";
import { createPlannerApp, moveSlider, saveForLater } from "./planner-app.ts";

describe("mission list", () => {
  async function openFieldWith(missionValues) {
    const app = await createPlannerApp();
    const mission = await app.addMission(missionValues, { altitudeM: 80 });
    await app.openScreen("FieldDetail", { fieldId: app.field.id });
    return { ...app, mission };
  }

  test("a reopened plan is edited in place", async () => {
    const app = await openFieldWith({ status: "draft" });
    await pressButton(/Plan saved/);

    await moveSlider("Side overlap", 80);
    await saveForLater();

    expect(await app.readMissions()).toMatchObject([
      { id: app.mission.id, plan: { altitudeM: 80, sideOverlapPct: 80 } },
    ]);
  });

  test("a ready plan that is lowered without an obstacle height becomes a draft", async () => {
    const app = await openFieldWith({ status: "ready" });
    await pressButton(/Ready to fly/);

    await moveSlider("Altitude", 35);
    await saveForLater();

    expect(await app.readMissions()).toMatchObject([{ status: "draft" }]);
  });

  test("flying again copies the plan and leaves the flown mission unchanged", async () => {
    const app = await openFieldWith({ status: "done" });

    await pressButton("Mission actions");
    await pressButton("Fly again");
    await screen.findByText("Flight time");
    await saveForLater();

    expect(await app.readMissions()).toMatchObject([
      app.mission,
      { status: "draft", plan: app.mission.plan },
    ]);
  });

  test("an interrupted mission shows how far it got", async () => {
    await openFieldWith({ resumeIndex: 100 });

    expect(await screen.findByText(/^Stopped at 1\d%$/)).toBeVisible();
  });

  test("a mission whose landing was never sent opens its summary", async () => {
    const app = await createPlannerApp();
    await app.addMission({
      status: "flying",
      flyingDeviceId: app.account.deviceId,
      resumeIndex: 100,
    });
    await app.openScreen("FieldDetail", { fieldId: app.field.id });

    await pressButton(/Flying/);

    expect(await screen.findByRole("button", { name: "End here" })).toBeEnabled();
  });

  test("a device that cannot fly can end another device's interrupted mission", async () => {
    await openFieldWith({
      status: "paused_battery",
      flyingDeviceId: randomUUID(),
      resumeIndex: 100,
    });

    await pressButton(/Needs a battery/);

    expect(await screen.findByRole("button", { name: "End here" })).toBeEnabled();
  });

  test("a mission is deleted after a confirmation", async () => {
    const app = await openFieldWith({});

    await pressButton("Mission actions");
    await pressButton("Delete mission");
    await pressButton("Delete");

    await waitFor(() => expect(screen.queryByText("Missions")).toBeNull());
    expect(await app.readMissions()).toEqual([]);
  });
});

describe("export", () => {
  async function openExport(settings, fieldValues = {}) {
    const app = await createPlannerApp({ fieldValues });
    await app.openScreen("MissionExport", { missionId: (await app.addMission({}, settings)).id });
    return app;
  }

  async function shareTwoFlights() {
    const { services } = await openExport({ altitudeM: 60 });
    await pressButton("Share 2 files");
    await waitFor(() => expect(services.sharing.shareFiles).toHaveBeenCalled());
    const [paths] = services.sharing.shareFiles.mock.lastCall;
    return { paths, fileSystem: services.fileSystem };
  }

  test("sharing writes a numbered file for each battery", async () => {
    const { paths } = await shareTwoFlights();

    expect(paths.map((path) => path.split("/").pop())).toEqual([
      "north-40-flight-01.kmz",
      "north-40-flight-02.kmz",
    ]);
  });

  test("a shared file contains waylines", async () => {
    const { paths, fileSystem } = await shareTwoFlights();

    expect(Buffer.from(await fileSystem.readBytes(paths[1])).includes("wpmz/waylines.wpml")).toBe(
      true,
    );
  });

  test("a failed share is shown", async () => {
    const { services } = await openExport({});
    services.sharing.shareFiles.mockRejectedValue(new Error("No activity found"));

    await pressButton("Share 1 file");

    expect(await screen.findByText("Couldn't share the files")).toBeVisible();
  });

  test("the take-off point is stated", async () => {
    await openExport({});

    expect(await screen.findByText("Take off at 41.59000, -93.62000")).toBeVisible();
  });

  test("the DJI Fly guide gives the timer interval for the planned speed", async () => {
    await openExport({ droneModelId: "air-3", speedMs: 8 });

    expect(await screen.findByText(/Timed Shot every 3 s, JPEG, 12 MP, 4:3/)).toBeVisible();
  });

  test("a mission with many flights says that more remain", async () => {
    await openExport({ altitudeM: 60 }, { boundary: createSquare(2000) });

    expect(await screen.findByText("These 30 flights cover only part of the field")).toBeVisible();
  });

  test("a plan below the field's tallest obstacle cannot be shared", async () => {
    await openExport({ altitudeM: 50 }, { obstacleHeightM: 55 });

    expect(await screen.findByText(/doesn't clear/)).toBeVisible();
    expect(screen.queryByText(/^Share/)).toBeNull();
  });
});
