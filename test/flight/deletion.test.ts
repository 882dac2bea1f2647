import { expect, test } from "vitest";
import { deleteField, deleteMission } from "../../apps/mobile/src/database/records.ts";
import { outbox } from "../../apps/mobile/src/database/schema/outbox.ts";
import { discardRejectedChange } from "../../apps/mobile/src/sync/rejected-changes.ts";
import { startMapping, waitForLanding } from "./support.ts";

/** The mission has status `aborted`, and its drone is hovering. */
async function abortFlight() {
  const harness = await startMapping("mavic-3m");
  harness.app.controller.abortMission();
  await harness.runSeconds(10);
  return harness;
}

test("an aborted mission cannot be deleted while its drone is airborne", async () => {
  const { app, mission } = await abortFlight();

  await expect(deleteMission(app.storage, mission.id)).rejects.toThrow("has an active flight");
});

test("a field cannot be deleted while its drone is airborne", async () => {
  const { app, mission } = await abortFlight();

  await expect(deleteField(app.storage, mission.fieldId)).rejects.toThrow("has an active flight");
});

test("a mission's rejected change cannot be discarded while its drone is airborne", async () => {
  const { app, mission } = await abortFlight();
  await app.storage.database.update(outbox).set({ operation: "update", state: "rejected" });

  await expect(discardRejectedChange(app.storage, mission.id)).rejects.toThrow(
    "has an active flight",
  );
});

test("an aborted mission can be deleted after landing", async () => {
  const harness = await abortFlight();
  harness.app.controller.returnHome();
  await waitForLanding(harness);

  await deleteMission(harness.app.storage, harness.mission.id);

  expect(await harness.readMission()).toBeUndefined();
});
