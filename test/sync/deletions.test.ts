import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { getRecordDirectory } from "../../apps/mobile/src/database/account-storage.ts";
import * as records from "../../apps/mobile/src/database/records.ts";
import { fields } from "../../apps/mobile/src/database/schema/fields.ts";
import { activeFlights } from "../../apps/mobile/src/database/schema/flight-progress.ts";
import { flightSessions } from "../../apps/mobile/src/database/schema/flight-sessions.ts";
import { missions } from "../../apps/mobile/src/database/schema/missions.ts";
import { outbox } from "../../apps/mobile/src/database/schema/outbox.ts";
import { photos } from "../../apps/mobile/src/database/schema/photos.ts";
import { remoteDeletions } from "../../apps/mobile/src/database/schema/remote-deletions.ts";
import { scoutNotes } from "../../apps/mobile/src/database/schema/scout-notes.ts";
import { getNotePhotoPath } from "../../apps/mobile/src/features/photos/note-photos.ts";
import { keepCopyOfDeletedRecord } from "../../apps/mobile/src/features/sync/keep-copy.ts";
import { confirmRemoteDeletion } from "../../apps/mobile/src/sync/remote-deletions.ts";
import {
  createField,
  createFlightSession,
  createMission,
  createNote,
} from "../../apps/server/test/support/records.ts";
import { startTestServer } from "../../apps/server/test/support/test-server.ts";
import { openPhone } from "../support/test-phone.ts";
import { interceptNextResponse, storeLocalPhoto, synchronizeInOrder } from "./support.ts";

const server = await startTestServer();
afterAll(() => server.stop());

let pilot, scout, field, mission, note, fieldReference;
beforeEach(async () => {
  pilot = await openPhone(server);
  scout = await openPhone(server, pilot.user.email);
  field = createField();
  fieldReference = { entityType: "field", entityId: field.id };
  mission = createMission(field, { status: "ready" });
  note = createNote(field);
  await records.saveField(pilot.database, field);
  await records.saveMission(pilot.database, mission);
  await records.saveFlightSession(pilot.database, createFlightSession(mission));
  await records.saveNote(pilot.database, note);
  await synchronizeInOrder(pilot, scout);
});

async function deleteFieldRemotely() {
  await records.deleteField(scout, field.id);
  await synchronizeInOrder(scout, pilot);
}

test("a deletion removes the other device's rows and files", async () => {
  const paths = Object.entries({ field, mission, note }).map(
    ([entityType, { id }]) => `${getRecordDirectory(pilot, entityType, id)}/file`,
  );
  for (const path of paths) await pilot.fileSystem.writeBytes(path, Uint8Array.of(1));

  await deleteFieldRemotely();

  for (const table of [fields, missions, flightSessions, scoutNotes, remoteDeletions]) {
    expect(await pilot.readRows(table)).toEqual([]);
  }
  expect(await pilot.fileSystem.getByteCount(pilot.directory)).toBe(0);
});

test("a stale device's edit does not undo a deletion", async () => {
  await records.updateField(pilot.database, field.id, { name: "Stale" });

  await deleteFieldRemotely();
  await scout.sync.synchronize();

  expect(await scout.readRows(fields)).toEqual([]);
});

test("a pull does not undo an unsent deletion", async () => {
  await records.updateField(pilot.database, field.id, { name: "Renamed" });
  await records.saveNote(pilot.database, createNote(field));
  interceptNextResponse(scout, "GET", () => records.deleteField(scout, field.id));

  await synchronizeInOrder(pilot, scout);

  expect(await scout.readRows(fields)).toEqual([]);
});

test("files that could not be deleted are deleted by a later sync", async () => {
  const { localUri } = await storeLocalPhoto(pilot, mission);
  const fileSystem = { ...pilot.fileSystem, deletePath: () => Promise.reject(new Error("EBUSY")) };
  await records.deleteMission({ ...pilot, fileSystem }, mission.id);

  await pilot.sync.synchronize();

  expect(await pilot.fileSystem.hasFile(localUri)).toBe(false);
});

describe("during a flight", () => {
  test("a deletion waits while the mission is flying", async () => {
    await records.updateMission(pilot.database, mission.id, {
      status: "flying",
      flyingDeviceId: pilot.deviceId,
    });
    const [session] = await pilot.readRows(flightSessions);
    await pilot.database
      .insert(activeFlights)
      .values({ sessionId: session.id, state: {}, route: {} });
    await pilot.sync.synchronize();

    await deleteFieldRemotely();

    expect(await pilot.database.$count(missions)).toBe(1);
  });

  test("a deletion waits while the drone is airborne", async () => {
    pilot.sync.setDroneAirborne(true);

    await deleteFieldRemotely();

    expect(await pilot.database.$count(missions)).toBe(1);
  });

  test("a deletion is applied after landing", async () => {
    pilot.sync.setDroneAirborne(true);
    await deleteFieldRemotely();

    pilot.sync.setDroneAirborne(false);
    await pilot.sync.synchronize();

    expect(await pilot.database.$count(missions)).toBe(0);
  });
});

describe("with unsent work", () => {
  let photo;
  beforeEach(async () => {
    photo = await storeLocalPhoto(pilot, mission);
    await pilot.sync.synchronize();
    await deleteFieldRemotely();
  });

  test("a deletion asks once", async () => {
    expect(await pilot.readRows(remoteDeletions)).toEqual([
      { ...fieldReference, needsConfirmation: true },
    ]);
  });

  test("nothing is deleted before the answer", async () => {
    expect(await pilot.fileSystem.hasFile(photo.localUri)).toBe(true);
    expect(await pilot.database.$count(scoutNotes)).toBe(1);
  });

  test("confirming discards the work", async () => {
    await confirmRemoteDeletion(pilot, fieldReference);

    expect(await pilot.fileSystem.hasFile(photo.localUri)).toBe(false);
    expect(await pilot.readRows(fields)).toEqual([]);
  });

  test("keeping a copy sends the work under a new field ID", async () => {
    await keepCopyOfDeletedRecord(pilot, fieldReference);
    await synchronizeInOrder(pilot, scout);

    expect(await scout.readRows(fields)).toMatchObject([
      { name: field.name, id: expect.not.stringMatching(field.id) },
    ]);
    expect(await scout.readRows(photos)).toMatchObject([{ sha256: photo.sha256 }]);
    expect(await scout.database.$count(flightSessions)).toBe(1);
    expect(await pilot.readRows(outbox)).toEqual([]);
  });

  test("a copy has its photo files", async () => {
    await keepCopyOfDeletedRecord(pilot, fieldReference);

    const [{ localUri }] = await pilot.readRows(photos);
    expect(await pilot.fileSystem.hasFile(localUri)).toBe(true);
  });

  test("deleting a copy deletes its photo files", async () => {
    await keepCopyOfDeletedRecord(pilot, fieldReference);
    const [{ missionId, localUri }] = await pilot.readRows(photos);

    await records.deleteMission(pilot, missionId);

    expect(await pilot.fileSystem.hasFile(localUri)).toBe(false);
  });
});

test("an unsent edit of a deleted note can be kept with its photo", async () => {
  const photoId = randomUUID();
  await pilot.fileSystem.writeBytes(
    getNotePhotoPath(pilot, { noteId: note.id, photoId }),
    Uint8Array.of(7),
  );
  await records.updateNote(pilot.database, note.id, { text: "Edited offline", photoId });
  await records.deleteNote(scout, note.id);
  await synchronizeInOrder(scout, pilot);

  await keepCopyOfDeletedRecord(pilot, { entityType: "note", entityId: note.id });
  await synchronizeInOrder(pilot, scout);

  const [copy] = await scout.readRows(scoutNotes);
  expect(copy.text).toBe("Edited offline");
  expect(
    await pilot.fileSystem.hasFile(getNotePhotoPath(pilot, { noteId: copy.id, photoId })),
  ).toBe(true);
});
