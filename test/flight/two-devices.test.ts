import { afterAll, describe, expect, test } from "vitest";
import {
  saveField,
  saveFlightSession,
  saveMission,
  updateMission,
} from "../../apps/mobile/src/database/records.ts";
import { missions } from "../../apps/mobile/src/database/schema/missions.ts";
import { takeOverMission } from "../../apps/mobile/src/features/flight/summary/take-over-mission.ts";
import { readDroneFiles } from "../../apps/mobile/src/features/flight/transfer/drone-files.ts";
import {
  createField,
  createFlightSession,
  createMission,
} from "../../apps/server/test/support/records.ts";
import { startTestServer } from "../../apps/server/test/support/test-server.ts";
import { openPhone } from "../support/test-phone.ts";
import { synchronizeInOrder } from "../sync/support.ts";
import { startMapping, waitForLanding } from "./support.ts";

const server = await startTestServer();
afterAll(() => server.stop());

describe("takeOverMission", () => {
  async function startSharedFlight() {
    const pilot = await openPhone(server);
    const scout = await openPhone(server, pilot.user.email);
    const field = createField({ userId: pilot.user.id });
    const mission = createMission(field, {
      status: "flying",
      flyingDeviceId: pilot.deviceId,
      resumeIndex: 7,
    });
    await saveField(pilot.database, field);
    await saveMission(pilot.database, mission);
    await synchronizeInOrder(pilot, scout);
    return { pilot, scout, request: { missionId: mission.id, expectedResumeIndex: 7 } };
  }

  test("makes the mission resumable, with its resume point, on every device", async () => {
    const { pilot, scout, request } = await startSharedFlight();

    await takeOverMission(scout, request);

    await synchronizeInOrder(scout, pilot);
    expect(await pilot.readRows(missions)).toMatchObject([
      { status: "ready", flyingDeviceId: scout.deviceId, resumeIndex: 7 },
    ]);
  });

  test.each([
    ["still_flying", { resumeIndex: 8 }],
    ["already_landed", { status: "completed" }],
  ])(
    "returns %s, and changes nothing, after the flying device saves %j",
    async (expectedResult, changes) => {
      const { pilot, scout, request } = await startSharedFlight();
      await updateMission(pilot.database, request.missionId, changes);
      await pilot.sync.synchronize();

      const result = await takeOverMission(scout, request);

      expect(result).toBe(expectedResult);
      expect(await scout.readRows(missions)).toMatchObject([{ flyingDeviceId: pilot.deviceId }]);
    },
  );
});

describe("when another device flew the second of three sessions", () => {
  async function flyFirstAndLastSession() {
    const harness = await startMapping("mavic-3m");
    const { app, mission } = harness;
    app.controller.returnHome();
    await waitForLanding(harness);
    await saveFlightSession(
      app.storage.database,
      createFlightSession(mission, { batteryIndex: 1, photosTaken: 5 }),
    );
    await updateMission(app.storage.database, mission.id, { resumeIndex: 8 });
    await harness.takeOff();
    await waitForLanding(harness);
    return harness;
  }

  test("its photos do not count as missed", async () => {
    const { readMission } = await flyFirstAndLastSession();

    expect(await readMission()).toMatchObject({ status: "completed" });
  });

  test("its photos count as not transferred", async () => {
    const { app, mission } = await flyFirstAndLastSession();

    expect(await readDroneFiles(app.storage.database, mission.id)).toMatchObject({
      otherDevicePhotoCount: 5,
    });
  });
});
