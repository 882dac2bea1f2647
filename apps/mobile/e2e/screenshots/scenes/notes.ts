import { randomUUID } from "node:crypto";
import {
  CAMERAS,
  createLandscape,
  createPhotoRenderer,
  createRectangle,
  FARM_CENTER,
  planCaptures,
  resizeCamera,
} from "@cropmap/farm-simulator";
import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import { getNotePhotoKey } from "../../../../server/src/storage/object-keys.ts";
import { createNote } from "../../../../server/test/support/records.ts";
import { denyPermission } from "../support/actions.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import { openMap } from "../support/map-viewer.ts";
import type { SceneContext } from "../support/scene.ts";

/** A JPEG of the simulated corn from a few meters. */
async function renderCropPhoto() {
  const landscape = createLandscape();
  const camera = resizeCamera(CAMERAS["mavic-3m"], 800);
  const area = createRectangle(FARM_CENTER, 1, 1);
  const [capture] = planCaptures({ landscape, camera, area, altitudeM: 3 });
  const photo = await createPhotoRenderer(landscape).renderPhoto({ camera, capture, band: "rgb" });
  return Buffer.from(photo);
}

export async function captureNoteEditor({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client, { name: LONG_FIELD_NAME });
  const phone = await openPhone(client);
  await phone.getText(LONG_FIELD_NAME).click();
  await openMap(phone);
  await phone.readText("Satellite view");
  await phone.captureState("map-without-flights");

  await phone.pressButton("Add note");
  await phone.readText("New note");
  await phone.captureWithKeyboard("empty");
  await phone.pressButton("Save");
  await phone.readText("Write what you see");
  await phone.captureAllSizes("validation");

  await phone.enterText("Note", "Waterhemp, 4 inches tall");
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.pressButton("Take photo"),
  ]);
  await chooser.setFiles({
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: await renderCropPhoto(),
  });
  await phone.getButton("Remove photo").waitFor();
  await phone.captureAllSizes("filled");

  await phone.pressButton("Back");
  await phone.readText("Discard your changes?");
  await phone.captureState("discard-confirmation");
  await phone.pressButton("Keep editing");

  await phone.pressButton("Remove photo");
  for (const [permission, buttonName] of [
    ["camera", "Take photo"],
    ["photos", "Choose photo"],
  ] as const) {
    await denyPermission(phone, permission);
    await phone.pressButton(buttonName);
    await phone.readText("Open settings");
    await phone.captureState(`${permission}-denied`);
    await phone.pressButton("Continue without");
  }

  await phone.pressButton("Save");
  await phone.readText("Note saved");
  await phone.captureState("saved");
}

export async function captureNotes({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client, { name: LONG_FIELD_NAME });
  const phone = await openPhone(client);
  await phone.pressTab("Notes");
  await phone.readText("No notes yet");
  await phone.captureState("empty");

  const notes = [
    { ...getFarmPosition(-60, -120), text: "Waterhemp, 4 inches tall", photoId: randomUUID() },
    {
      ...getFarmPosition(120, 90),
      text: "Thin stand along the old fence line, probably crusting after the rain. Check again in a week before deciding on a replant.",
    },
    { ...getFarmPosition(-200, 180), text: "Tile outlet is blocked" },
    { ...getFarmPosition(200, -100), text: "Hail damage", photoId: randomUUID() },
  ].map((values, index) =>
    createNote(field, {
      ...values,
      createdAt: new Date(Date.now() - index * 86_400_000).toISOString(),
    }),
  );
  const photoKey = getNotePhotoKey(notes[0].id, notes[0].photoId!);
  await system.server.context.objectStore.writeObject(photoKey, await renderCropPhoto());
  for (const note of notes) await client.saveRecord("note", note);
  const otherDevice = await system.createClient(client.user.email);
  await otherDevice.saveRecord("note", { ...notes[2], text: "Outlet cleared" });
  await phone.readText("5 notes");
  await phone.page.getByLabel("Note photo").first().waitFor();
  await phone.captureAllSizes("list");

  await phone.enterText("Search notes", "aphids");
  await phone.readText("No note matches");
  await phone.captureState("no-match");
  await phone.pressButton("Clear search");

  await phone.getText("Hail damage").click();
  await phone.readText("hasn't sent this photo yet");
  await phone.captureState("missing-photo");
  await client.deleteRecord("note", notes[3].id);
  await phone.readText("This note was deleted");
  await phone.captureState("deleted-elsewhere");
  await phone.pressButton("Back");

  await phone.getText("Tile outlet").click();
  await phone.readText("Keep both notes");
  await phone.captureState("conflict");
  await phone.pressButton("Delete note");
  await phone.readText("Delete this note?");
  await phone.captureState("delete-confirmation");
  await phone.pressButton("Cancel");
  await phone.pressButton("Back");

  await phone.pressButton(/^Show on map: Thin stand/);
  await phone.readText("Edit note");
  await phone.captureAllSizes("on-map");

  await phone.pressButton(/^Scout notes/);
  await phone.readText("4 notes ·");
  await phone.captureState("field-notes");
}
