import { eq } from "drizzle-orm";
import { range } from "es-toolkit";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { saveField, saveMission, updateMission } from "../../apps/mobile/src/database/records.ts";
import { missions } from "../../apps/mobile/src/database/schema/missions.ts";
import { outbox } from "../../apps/mobile/src/database/schema/outbox.ts";
import { photos } from "../../apps/mobile/src/database/schema/photos.ts";
import {
  discardRejectedChange,
  listRejectedChanges,
} from "../../apps/mobile/src/sync/rejected-changes.ts";
import { missions as serverMissions } from "../../apps/server/src/database/schema/missions.ts";
import { runAccountTransaction } from "../../apps/server/src/sync/change-feed.ts";
import { createField, createMission } from "../../apps/server/test/support/records.ts";
import { startTestServer } from "../../apps/server/test/support/test-server.ts";
import { openPhone } from "../support/test-phone.ts";
import {
  interceptNextResponse,
  rejectRequest,
  storeLocalPhoto,
  synchronizeInOrder,
} from "./support.ts";

const server = await startTestServer();
afterAll(() => server.stop());

let pilot, scout, mission;
const editMission = (phone, changes) => updateMission(phone.database, mission.id, changes);

beforeEach(async () => {
  pilot = await openPhone(server);
  scout = await openPhone(server, pilot.user.email);
  const field = createField();
  mission = createMission(field, { status: "ready" });
  await saveField(pilot.database, field);
  await saveMission(pilot.database, mission);
  await synchronizeInOrder(pilot, scout);
  await editMission(pilot, { status: "flying", flyingDeviceId: pilot.deviceId });
  await pilot.sync.synchronize();
});

describe("flight progress", () => {
  test("is queued once however often it is saved", async () => {
    for (const resumeIndex of range(1, 20)) await editMission(pilot, { resumeIndex });

    expect(await pilot.database.$count(outbox)).toBe(1);
  });

  test("travels without the mission's geometry", async () => {
    let traffic = "";
    pilot.connection.fetch = async (url, init) => {
      const response = await fetch(url, init);
      traffic += init.body + (await response.clone().text());
      return response;
    };
    await editMission(pilot, { resumeIndex: 7 });

    await synchronizeInOrder(pilot, scout);

    expect(traffic).not.toContain("coordinates");
    expect(await scout.readRows(missions)).toMatchObject([
      { resumeIndex: 7, boundary: mission.boundary },
    ]);
  });

  test("does not hide an earlier change of geometry", async () => {
    const boundary = {
      type: "Polygon",
      coordinates: [mission.boundary.coordinates[0].toReversed()],
    };
    await editMission(pilot, { boundary });
    await pilot.sync.synchronize();
    await editMission(pilot, { resumeIndex: 7 });

    await synchronizeInOrder(pilot, scout);

    expect(await scout.readRows(missions)).toMatchObject([{ resumeIndex: 7, boundary }]);
  });

  test("is refused from a device that is not flying", async () => {
    await editMission(scout, { status: "draft", resumeIndex: 7 });

    await synchronizeInOrder(scout, pilot);

    expect(await pilot.readRows(missions)).toMatchObject([{ status: "flying", resumeIndex: 0 }]);
  });

  test("cannot be taken over in flight", async () => {
    await editMission(scout, { status: "flying", flyingDeviceId: scout.deviceId });

    await scout.sync.synchronize();

    expect(await listRejectedChanges(scout.database)).toHaveLength(1);
  });

  test("can be taken over between batteries", async () => {
    await editMission(pilot, { status: "paused_battery" });
    await editMission(scout, { status: "flying", flyingDeviceId: scout.deviceId });

    await synchronizeInOrder(pilot, scout, pilot);

    expect(await pilot.readRows(missions)).toMatchObject([{ flyingDeviceId: scout.deviceId }]);
  });

  describe("of a lost device", () => {
    beforeEach(async () => {
      await scout.sync.synchronize();
      await editMission(scout, { status: "ready", flyingDeviceId: scout.deviceId });
      await scout.sync.synchronize();
    });

    test("is taken over by marking the mission interrupted", async () => {
      await pilot.sync.synchronize();

      expect(await pilot.readRows(missions)).toMatchObject([
        { status: "ready", flyingDeviceId: scout.deviceId },
      ]);
    });

    test("is rejected when that device reconnects", async () => {
      await editMission(pilot, { status: "ready", resumeIndex: 7 });

      await pilot.sync.synchronize();

      expect(await listRejectedChanges(pilot.database)).toMatchObject([{ entityId: mission.id }]);
    });

    test("can be discarded without losing that device's photos", async () => {
      const { localUri } = await storeLocalPhoto(pilot, mission);
      await editMission(pilot, { status: "ready", resumeIndex: 7 });
      await pilot.sync.synchronize();

      await discardRejectedChange(pilot, mission.id);

      expect(await pilot.readRows(photos)).toMatchObject([{ localUri, uploadState: "pending" }]);
      expect(await pilot.fileSystem.hasFile(localUri)).toBe(true);
    });
  });

  test("does not undo the server's status when it is sent again", async () => {
    await editMission(pilot, { status: "completed" });
    interceptNextResponse(pilot, "POST", rejectRequest);
    await expect(pilot.sync.synchronize()).rejects.toThrow();
    await runAccountTransaction(server.context.database, pilot.user.id, async (account) => {
      await account.transaction
        .update(serverMissions)
        .set({ status: "processing" })
        .where(eq(serverMissions.id, mission.id));
      await account.recordChanges("mission", [mission.id]);
    });

    await pilot.sync.synchronize();

    expect(await pilot.readRows(missions)).toMatchObject([{ status: "processing" }]);
  });
});
