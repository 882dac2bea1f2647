import { randomUUID } from "node:crypto";
import type { ScoutNote } from "@cropmap/contracts/scout-note";
import { range } from "es-toolkit";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createField, createNote } from "../../../server/test/support/records.ts";
import { deleteNote, saveField, saveNote } from "../../src/database/records.ts";
import { scoutNotes } from "../../src/database/schema/scout-notes.ts";
import { getExternalFile } from "../support/node-file-system.ts";
import {
  createTestApp,
  enterText,
  getMapProps,
  pressButton,
  pressMap,
} from "../support/test-app.tsx";

const POSITION = { lat: 41.592, lng: -93.618 };

async function createNotesApp(noteValues: Partial<ScoutNote>[] = []) {
  const app = await createTestApp();
  const field = createField();
  const notes = noteValues.map((values) => createNote(field, values));
  await saveField(app.database, field);
  for (const note of notes) await saveNote(app.database, note);
  return {
    ...app,
    fieldId: field.id,
    notes,
    openNewNote: () =>
      app.openScreen("NoteEditor", { fieldId: field.id, productId: null, position: POSITION }),
    waitForNotes: (expected: object[]) =>
      waitFor(async () =>
        expect(await app.database.select().from(scoutNotes)).toMatchObject(expected),
      ),
  };
}

test("without a fix or a map, a note is placed by a tap", async () => {
  const app = await createNotesApp();
  app.device.setConditions({ locationFix: null });
  await app.openScreen("MapViewer", { fieldId: app.fieldId });

  await pressButton("Add note");
  await pressMap(POSITION);
  await enterText("Note", "Wet spot");
  await pressButton("Save");

  await app.waitForNotes([{ text: "Wet spot", ...POSITION }]);
});

test.each([
  ["   ", "Write what you see, or add a photo."],
  ["x".repeat(501), "Use 500 characters or fewer."],
])("invalid text %# is refused", async (text, expectedError) => {
  const app = await createNotesApp();
  await app.openNewNote();

  await enterText("Note", text);
  await pressButton("Save");

  expect(await screen.findByText(expectedError)).toBeVisible();
});

test("a photo alone makes a note", async () => {
  const app = await createNotesApp();
  app.services.pickers.pickPhoto = () => getExternalFile(__filename);
  await app.openNewNote();

  await pressButton("Take photo");
  await screen.findByLabelText("Note photo");
  await pressButton("Save");

  await app.waitForNotes([{ text: "", photoUri: expect.stringMatching(/\.jpg$/) }]);
});

test("denied photo access is explained", async () => {
  const app = await createNotesApp();
  app.device.setPermission("photos", "denied");
  await app.openNewNote();

  await pressButton("Choose photo");

  expect(await screen.findByText("Photo access is off")).toBeVisible();
});

describe("a save whose photo cannot be copied", () => {
  async function failToSave() {
    const app = await createNotesApp();
    app.services.pickers.pickPhoto = async () => ({ uri: "/missing", name: "a.jpg", byteCount: 1 });
    await app.openNewNote();
    await enterText("Note", "Hail damage");
    await pressButton("Take photo");
    await screen.findByLabelText("Note photo");
    await pressButton("Save");
    await screen.findByText("Couldn't save the note");
    return app;
  }

  test("keeps the text in the form", async () => {
    await failToSave();

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Hail damage");
  });

  test("stores no partial note", async () => {
    const app = await failToSave();

    await app.waitForNotes([]);
  });
});

test("leaving typed text asks first", async () => {
  const app = await createNotesApp();
  await app.openNewNote();
  await enterText("Note", "Hail damage");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("text typed into a note that another device deletes is saved as a new note", async () => {
  const app = await createNotesApp([{}]);
  await app.openScreen("NoteEditor", { noteId: app.notes[0].id });
  await enterText("Note", "Spray on Friday");

  await act(() => deleteNote(app.account, app.notes[0].id));
  await screen.findByText("This note was deleted");
  await pressButton("Save");

  await app.waitForNotes([{ text: "Spray on Friday" }]);
});

test("a photo-only note that another device deletes is not saved empty", async () => {
  const app = await createNotesApp([{ text: "", photoId: randomUUID() }]);
  await app.openScreen("NoteEditor", { noteId: app.notes[0].id });
  await screen.findByLabelText("Note");
  await act(() => deleteNote(app.account, app.notes[0].id));
  await screen.findByText("This note was deleted");

  await pressButton("Save");

  expect(await screen.findByText("Write what you see, or add a photo.")).toBeVisible();
});

test("a list of 2,000 notes mounts only its first rows", async () => {
  const app = await createNotesApp();
  await app.database
    .insert(scoutNotes)
    .values(range(2000).map(() => createNote({ id: app.fieldId })));

  await app.openScreen("Tabs", { screen: "Notes" });

  await screen.findByText("2,000 notes");
  expect(screen.getAllByText("Waterhemp patch").length).toBeLessThan(50);
});

test("a field's list leaves out the notes of other fields", async () => {
  const app = await createNotesApp([{}]);
  const otherField = createField({ name: "Creek Bottom" });
  await saveField(app.database, otherField);
  await saveNote(app.database, createNote(otherField));

  await app.openScreen("FieldNotes", { fieldId: app.fieldId });

  expect(await screen.findByText("1 note · North 40")).toBeVisible();
});

test("a conflict copy is marked in the Notes tab", async () => {
  const app = await createNotesApp([{}, { isConflictCopy: true }]);

  await app.openScreen("Tabs", { screen: "Notes" });

  expect(await screen.findAllByText("Edited on two devices")).toHaveLength(1);
});

test("a note opened from a list is selected on the map", async () => {
  const app = await createNotesApp([{}]);
  await app.openScreen("Tabs", { screen: "Notes" });

  await pressButton("Show on map: Waterhemp patch");
  await getMapProps();
  const callout = await screen.findByLabelText("Edit note: Waterhemp patch");
  await fireEvent(callout, "layout", { nativeEvent: { layout: { width: 200, height: 100 } } });

  expect(callout).toBeVisible();
});

test("a note opened from the viewer's list replaces that viewer", async () => {
  const app = await createNotesApp([{}]);
  await app.openScreen("MapViewer", { fieldId: app.fieldId });
  await pressButton(/^Scout notes/);

  await pressButton("Show on map: Waterhemp patch");

  await getMapProps();
  await screen.findByLabelText("Edit note: Waterhemp patch");
  expect(screen.getAllByTestId("map", { includeHiddenElements: true })).toHaveLength(1);
});
