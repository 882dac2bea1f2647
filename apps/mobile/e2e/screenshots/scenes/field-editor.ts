import { createSquareRing } from "../../../../../packages/geo/test/shapes.ts";
import { denyPermission } from "../support/actions.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import { injectQueryFault } from "../support/faults.ts";
import { FIELD_SHAPES } from "../support/field-shapes.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

async function drawCorners(phone: ScenePhone, corners: ReturnType<typeof createSquareRing>) {
  for (const corner of corners) await phone.tapMap(corner);
}

async function undoAllChanges(phone: ScenePhone) {
  while (await phone.getButton("Undo").isEnabled()) await phone.pressButton("Undo");
}

async function captureInvalidBoundaries(phone: ScenePhone) {
  const [southWest, southEast, northEast, northWest] = createSquareRing(30);
  await drawCorners(phone, [southWest, northEast, southEast, northWest]);
  await phone.readText("crosses itself");
  await phone.captureAllSizes("self-intersection");
  await undoAllChanges(phone);

  await drawCorners(phone, [southWest, southEast]);
  await phone.pressButton("Save");
  await phone.readText("at least 3 corners");
  await phone.captureState("too-few-corners");

  // The third corner is in line with the first two.
  await phone.tapMap({ ...southWest, lng: (southWest.lng + southEast.lng) / 2 });
  await phone.readText("larger than 0.1 ha");
  await phone.captureState("too-small");
  await undoAllChanges(phone);
}

async function captureEditorSheets(phone: ScenePhone) {
  await phone.pressButton("More");
  await phone.readText("Crop and planting");
  await phone.captureAllSizes("crop-and-planting");
  await phone.enterText("Seeding rate (optional)", "34");
  await phone.pressButton("Done");
  await phone.readText("Enter the full number");
  await phone.captureState("planting-validation");
  await phone.captureWithKeyboard("planting-validation");
  await phone.enterText("Seeding rate (optional)", "34000");
  await phone.pressButton("Done");

  await phone.pressButton("Go to coordinates");
  await phone.enterText("Latitude, longitude", "behind the barn");
  await phone.captureWithKeyboard("coordinates");
  await phone.pressButton("Go");
  await phone.readText("Enter latitude");
  await phone.captureState("coordinates-validation");
  await phone.pressButton("Close");

  await denyPermission(phone, "location");
  await phone.pressButton("Go to my location");
  await phone.getButton("Not now").waitFor();
  await phone.captureState("location-denied");
  await phone.pressButton("Not now");
}

export async function captureNewField({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await system.createClient());
  await phone.pressButton("New field");
  await phone.readText("500 ft");
  await phone.captureState("empty");

  await captureInvalidBoundaries(phone);

  await drawCorners(phone, createSquareRing(30));
  await phone.pressButton("Corn");
  await phone.enterText("Name", LONG_FIELD_NAME);
  await phone.captureWithKeyboard("filled");
  await phone.captureAllSizes("filled");

  await captureEditorSheets(phone);

  await phone.pressButton("Back");
  await phone.readText("Discard your changes?");
  await phone.captureState("discard-confirmation");
}

export async function captureFieldEditor({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client, {
    name: LONG_FIELD_NAME,
    crop: "sunflower",
    boundary: FIELD_SHAPES.withHoles,
  });
  await saveField(client, { name: "Home Pivot", boundary: FIELD_SHAPES.pivot });
  const phone = await openPhone(client);

  async function openField(name: string) {
    await phone.getText(name).click();
    await phone.readText("Maps appear here");
  }

  await openField("Home Pivot");
  await phone.pressButton("Edit boundary");
  await phone.setConditions({ networkStatus: "offline" });
  await phone.readText("read-only");
  await phone.captureState("offline");
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.page.reload();

  await openField(LONG_FIELD_NAME);
  await phone.pressButton("Edit boundary");
  await phone.getButton("Delete field").waitFor();
  await phone.captureAllSizes("holes");

  await phone.pressButton("Delete field");
  await phone.readText("Delete this field?");
  await phone.captureState("delete-confirmation");
  await phone.pressButton("Cancel");

  await phone.pressButton("Corn");
  await injectQueryFault(phone, "fields", "fail");
  await phone.pressButton("Save");
  await phone.readText("Couldn't save");
  await phone.captureState("save-failure");
}
