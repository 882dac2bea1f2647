import { DEFAULT_SETTINGS } from "@cropmap/contracts/settings";
import { range } from "es-toolkit";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import * as records from "../../apps/mobile/src/database/records.ts";
import { fields } from "../../apps/mobile/src/database/schema/fields.ts";
import { flightSessions } from "../../apps/mobile/src/database/schema/flight-sessions.ts";
import { missions } from "../../apps/mobile/src/database/schema/missions.ts";
import { photos } from "../../apps/mobile/src/database/schema/photos.ts";
import { scoutNotes } from "../../apps/mobile/src/database/schema/scout-notes.ts";
import { readSettings } from "../../apps/mobile/src/database/settings.ts";
import {
  discardRejectedChange,
  listRejectedChanges,
} from "../../apps/mobile/src/sync/rejected-changes.ts";
import { PAGE_CHANGE_COUNT } from "../../apps/server/src/sync/pull.ts";
import {
  createField,
  createFlightSession,
  createMission,
  createNote,
  createPhoto,
} from "../../apps/server/test/support/records.ts";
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

let pilot, scout, field, mission, note;
beforeEach(async () => {
  pilot = await openPhone(server);
  scout = await openPhone(server, pilot.user.email);
  field = createField({ userId: pilot.user.id });
  mission = createMission(field, { status: "ready" });
  note = createNote(field);
  await records.saveField(pilot.database, field);
  await records.saveMission(pilot.database, mission);
  await records.saveNote(pilot.database, note);
  await synchronizeInOrder(pilot, scout);
});

const editNote = (phone, text) => records.updateNote(phone.database, note.id, { text });
const readNoteTexts = async (phone) =>
  (await phone.readRows(scoutNotes)).map(({ text }) => text).toSorted();
const editMission = (phone, changes) => records.updateMission(phone.database, mission.id, changes);

describe("records", () => {
  test.each([
    ["field", fields, () => field],
    ["mission", missions, () => mission],
    ["note", scoutNotes, () => ({ ...note, photoUri: null })],
  ])("of type %s arrive unchanged on the other device", async (_entityType, table, getExpected) => {
    expect(await scout.readRows(table)).toEqual([getExpected()]);
  });

  test("of type session arrive unchanged on the other device", async () => {
    const session = createFlightSession(mission);
    await records.saveFlightSession(pilot.database, session);

    await synchronizeInOrder(pilot, scout);

    expect(await scout.readRows(flightSessions)).toEqual([session]);
  });

  test("of type photo arrive without localUri", async () => {
    const photo = await storeLocalPhoto(pilot, mission);

    await synchronizeInOrder(pilot, scout);

    expect(await scout.readRows(photos)).toEqual([{ ...photo, localUri: null }]);
  });

  test("merge concurrent edits of different properties", async () => {
    await records.saveField(pilot.database, { ...field, name: "Home Pivot" });
    await records.saveField(scout.database, { ...field, crop: "soybean" });

    await synchronizeInOrder(pilot, scout, pilot);

    expect(await pilot.readRows(fields)).toMatchObject([{ name: "Home Pivot", crop: "soybean" }]);
  });

  test.each(["POST", "GET"])("keep an edit that is made during a %s request", async (method) => {
    await editNote(pilot, "First");
    interceptNextResponse(pilot, method, () => editNote(pilot, "Second"));

    await synchronizeInOrder(pilot, pilot, scout);

    expect(await readNoteTexts(scout)).toEqual(["Second"]);
  });

  test.each(["POST", "GET"])(
    "keep an edit of another property during a %s request",
    async (method) => {
      await records.updateField(pilot.database, field.id, { name: "Home Pivot" });
      interceptNextResponse(pilot, method, () =>
        records.updateField(pilot.database, field.id, { crop: "soybean" }),
      );

      await synchronizeInOrder(pilot, pilot, scout);

      expect(await scout.readRows(fields)).toMatchObject([{ name: "Home Pivot", crop: "soybean" }]);
    },
  );

  test("keep a note's text that is edited while its position is sent", async () => {
    await records.updateNote(pilot.database, note.id, { lat: 41.6 });
    interceptNextResponse(pilot, "POST", () => editNote(pilot, "Sprayed"));

    await synchronizeInOrder(pilot, pilot, scout);

    expect(await readNoteTexts(scout)).toEqual(["Sprayed"]);
  });

  test("reach a new device when parents changed a page after their children", async () => {
    await records.insertPhotos(
      pilot.database,
      range(PAGE_CHANGE_COUNT + 1).map(() => createPhoto(mission)),
    );
    await pilot.sync.synchronize();
    await editMission(pilot, { status: "completed" });
    await records.updateField(pilot.database, field.id, { name: "Renamed" });
    const newPhone = await openPhone(server, pilot.user.email);

    await synchronizeInOrder(pilot, newPhone);

    expect(await newPhone.database.$count(photos)).toBe(PAGE_CHANGE_COUNT + 1);
  });

  test("keep their local file and upload state through a pull", async () => {
    const { localUri } = await storeLocalPhoto(pilot, mission);
    await pilot.database.update(photos).set({ uploadState: "failed" });

    await pilot.sync.synchronize();

    expect(await pilot.readRows(photos)).toMatchObject([{ localUri, uploadState: "failed" }]);
  });

  test("include settings, which a new device's defaults do not overwrite", async () => {
    await records.updateSettings(pilot.database, { units: "metric" });
    await records.updateSettings(scout.database, { isWifiOnly: false });

    await synchronizeInOrder(pilot, scout);

    expect(await readSettings(scout.database)).toEqual({
      ...DEFAULT_SETTINGS,
      units: "metric",
      isWifiOnly: false,
    });
  });
});

describe("note edits", () => {
  test("keep both texts when concurrent", async () => {
    await editNote(pilot, "Sprayed");
    await editNote(scout, "Still alive");

    await synchronizeInOrder(pilot, scout, pilot);

    expect(await pilot.readRows(scoutNotes)).toMatchObject([
      { text: "Still alive", isConflictCopy: false },
      { text: "Sprayed", isConflictCopy: true },
    ]);
  });

  test("keep both texts when the other edit is pulled before this one is pushed", async () => {
    await editNote(pilot, "Sprayed");
    interceptNextResponse(scout, "GET", () => editNote(scout, "Still alive"));

    await synchronizeInOrder(pilot, scout, scout);

    expect(await readNoteTexts(scout)).toEqual(["Sprayed", "Still alive"]);
  });

  test("keep both texts when the other edit arrives while the editor is open", async () => {
    await editNote(pilot, "Sprayed");
    await synchronizeInOrder(pilot, scout);

    await records.updateNoteText(scout.database, note.id, {
      baseText: note.text,
      text: "Still alive",
    });
    await synchronizeInOrder(scout, pilot);

    expect(await readNoteTexts(pilot)).toEqual(["Sprayed", "Still alive"]);
  });

  test("make no copy when sequential", async () => {
    await editNote(pilot, "Sprayed");
    await synchronizeInOrder(pilot, scout);
    await editNote(scout, "Sprayed twice");

    await scout.sync.synchronize();

    expect(await readNoteTexts(scout)).toEqual(["Sprayed twice"]);
  });

  test("make no copy after a lost response", async () => {
    await editNote(scout, "First");
    interceptNextResponse(scout, "POST", rejectRequest);
    await expect(scout.sync.synchronize()).rejects.toThrow("Network request failed");
    await editNote(scout, "Second");

    await scout.sync.synchronize();

    expect(await readNoteTexts(scout)).toEqual(["Second"]);
  });
});

describe("a rejected change", () => {
  test("does not block later changes", async () => {
    await records.updateField(pilot.database, field.id, { name: "x".repeat(61) });
    await editNote(pilot, "Sprayed");

    await synchronizeInOrder(pilot, scout);

    expect(await readNoteTexts(scout)).toEqual(["Sprayed"]);
  });

  test("is listed with its record's name and the reason", async () => {
    await editNote(pilot, "x".repeat(501));

    await pilot.sync.synchronize();

    expect(await listRejectedChanges(pilot.database)).toMatchObject([
      { name: "A note in North 40", reason: expect.stringContaining("500 characters or fewer") },
    ]);
  });

  test("returns to the server's newest value when discarded", async () => {
    await records.updateField(pilot.database, field.id, { name: "x".repeat(61) });
    await records.updateField(scout.database, field.id, { name: "Home Pivot" });
    await synchronizeInOrder(scout, pilot);

    await discardRejectedChange(pilot, field.id);

    expect(await pilot.readRows(fields)).toMatchObject([{ name: "Home Pivot" }]);
  });

  test("releases its children once corrected", async () => {
    const invalidField = createField({ name: "" });
    await records.saveField(pilot.database, invalidField);
    await records.saveNote(pilot.database, createNote(invalidField, { text: "Child" }));
    await pilot.sync.synchronize();

    await records.updateField(pilot.database, invalidField.id, { name: "Creek Bottom" });
    await synchronizeInOrder(pilot, scout);

    expect(await readNoteTexts(scout)).toContain("Child");
  });
});
