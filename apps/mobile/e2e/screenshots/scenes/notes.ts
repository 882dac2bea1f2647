import { join } from "node:path";
import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import { createNote } from "../../../../server/test/support/records.ts";
import { denyPermission } from "../support/actions.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import type { SceneContext } from "../support/scene.ts";

const PHOTO_PATH = join(import.meta.dirname, "../../../src/features/auth/sign-in-hero.jpg");

export async function captureNotes({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client, { name: LONG_FIELD_NAME });
  const phone = await openPhone(client);
  await phone.pressTab("Notes");
  await phone.readText("No notes yet");
  await phone.captureState("empty");

  await client.saveRecord(
    "note",
    createNote(field, {
      ...getFarmPosition(120, 90),
      text: "Thin stand along the old fence line, probably crusting after the rain. Check again in a week before deciding on a replant.",
    }),
  );
  await phone.pressTab("Fields");
  await phone.getText(LONG_FIELD_NAME).click();
  await phone.pressButton("More actions");
  await phone.pressButton("Open map");
  await phone.readText("Satellite view");
  await phone.captureState("map-without-flights");

  await phone.pressButton("Add note");
  await phone.pressButton("Save");
  await phone.captureState("validation");

  await denyPermission(phone, "camera");
  await phone.pressButton("Take photo");
  await phone.captureState("camera-denied");
  await phone.pressButton("Continue without");

  await phone.enterText("Note", "Waterhemp, 4 inches tall");
  await phone.pickPath("Choose photo", PHOTO_PATH);
  await phone.getButton("Remove photo").waitFor();
  await phone.captureAllSizes("editor");

  await phone.pressButton("Save");
  await phone.getButton("Add note").waitFor();
  await phone.pressButton("Back");
  await phone.pressButton("Back");
  await phone.pressTab("Notes");
  await phone.captureAllSizes("list");

  await phone.pressButton("Show on map");
  await phone.captureState("on-map");

  await phone.pressButton(/^Edit note: /);
  await phone.pressButton("Delete note");
  await phone.captureState("delete-confirmation");
}
