import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { createFlightSession } from "../../../server/test/support/records.ts";
import { saveFlightSession, updateMission } from "../../src/database/records.ts";
import { missions } from "../../src/database/schema/missions.ts";
import { pressButton } from "../support/test-app.tsx";
import { createFlightApp, startMapping } from "./flight-app.ts";

async function landWithMissedPhotos() {
  const app = await startMapping();
  app.conditions.missedPhotoProbability = 1;
  await app.runUntilLanded(/photos missed$/);
  app.conditions.missedPhotoProbability = 0;
  return app;
}

test("flying the missed positions completes the mission", async () => {
  const app = await landWithMissedPhotos();

  await pressButton("Fly missed spots");
  await pressButton("Take off");
  await app.confirmTakeoff();

  expect(await app.runUntilLanded("Every planned photo was taken.")).toBeVisible();
});

test("the pilot can finish without the missed photos", async () => {
  await landWithMissedPhotos();

  await pressButton("Skip");
  await pressButton("Finish mission");

  expect(await screen.findByText("Flight complete")).toBeVisible();
});

test("a mission that is ended before its last line is not called complete", async () => {
  const app = await startMapping();
  await pressButton("Return home");
  await app.runUntilLanded("Mission paused");

  await pressButton("End here");
  await pressButton("Finish mission");

  expect(await screen.findByText("Mission ended early")).toBeVisible();
});

describe("a mission that another device is flying", () => {
  async function openMission({ screenName = "FlightSummary", reportedFraction = 0.5 } = {}) {
    const app = await createFlightApp();
    const { database, mission } = app;
    const resumeIndex = Math.floor(app.plan.estPhotos * reportedFraction);
    await updateMission(database, mission.id, {
      status: "flying",
      flyingDeviceId: randomUUID(),
      resumeIndex,
    });
    await saveFlightSession(database, createFlightSession(mission, { photosTaken: resumeIndex }));
    jest.spyOn(app.account.sync, "synchronize").mockResolvedValue();
    await app.openScreen(screenName, { missionId: mission.id });
    return { ...app, resumeIndex };
  }

  async function confirmTakeover() {
    await pressButton("Take over on this device");
    await pressButton("Yes, take over");
  }

  test.each(["Preflight", "FlightMonitor"])(
    "offers the takeover instead of %s",
    async (screenName) => {
      await openMission({ screenName });

      expect(await screen.findByRole("button", { name: "Take over on this device" })).toBeEnabled();
    },
  );

  test("resumes at its resume point after a takeover", async () => {
    const app = await openMission();
    await confirmTakeover();

    await pressButton("Resume mission");
    await app.runSeconds(3);
    await pressButton("Take off");
    await app.confirmTakeoff();
    await app.runUntilLanded("Download from drone");

    expect(app.drone.captures).toHaveLength(app.plan.estPhotos - app.resumeIndex);
  });

  test.each([0, 0.5])(
    "asks for the memory card when it is ended with reportedFraction=%d",
    async (reportedFraction) => {
      await openMission({ reportedFraction });
      await confirmTakeover();

      await pressButton("End here");
      await pressButton("Finish mission");

      await screen.findByText("Mission ended early");
      expect(await screen.findByRole("button", { name: "Import from memory card" })).toBeEnabled();
    },
  );

  test("can be completed when every photo was reported before the takeover", async () => {
    const { database } = await openMission({ reportedFraction: 1 });
    await confirmTakeover();

    await pressButton("Finish mission");

    await waitFor(async () =>
      expect(await database.select().from(missions)).toMatchObject([{ status: "completed" }]),
    );
  });

  test("reports a takeover that cannot reach the server", async () => {
    const app = await openMission();
    jest.mocked(app.account.sync.synchronize).mockRestore();

    await confirmTakeover();

    expect(await screen.findByText("Couldn't take over")).toBeVisible();
  });
});
