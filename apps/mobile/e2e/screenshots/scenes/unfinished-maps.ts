import { createMission, createProduct } from "../../../../server/test/support/records.ts";
import { denyPermission, selectOption } from "../support/actions.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
  writeMissionState,
} from "../support/farm-records.ts";
import { moveScout, openMap } from "../support/map-viewer.ts";
import type { SceneContext } from "../support/scene.ts";

export async function captureUnfinishedMaps({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client, { name: LONG_FIELD_NAME });
  const mission = await client.saveRecord("mission", createMission(field));
  await writeMissionState(system, client, { ...mission, status: "processing" }, [
    createProduct(mission, { status: "processing", progress: RENDERING_PROGRESS }),
    createProduct(mission, { type: "ndvi", status: "queued" }),
    createProduct(mission, {
      type: "plant_count",
      status: "ready",
      stats: { noResultReason: "closed_canopy" },
    }),
    createProduct(mission, { type: "weeds", status: "failed", failureReason: FAILURE_REASON }),
  ]);
  const phone = await openPhone(client);
  await phone.getText(LONG_FIELD_NAME).click();
  await phone.waitForMap();
  await phone.captureAllSizes("field-detail");

  await openMap(phone);
  await selectOption(phone, "Photo");
  await phone.readText("Orthomosaic: processing");
  await phone.captureState("processing");
  await selectOption(phone, "NDVI");
  await phone.readText("NDVI: queued");
  await phone.captureState("queued");
  await selectOption(phone, "Weeds");
  await phone.readText("This map couldn't be made");
  await phone.captureAllSizes("failed");
  await selectOption(phone, "Plants");
  await phone.readText("Crop too large");
  await phone.captureState("no-result");

  await moveScout(phone, 0, 5000);
  await phone.readText("mi away");
  await phone.captureState("far-from-field");

  await denyPermission(phone, "location");
  await phone.readText("Location is off");
  await phone.captureState("location-denied");
  await phone.pressButton(/^Location is off/);
  await phone.readText("Open settings");
  await phone.captureState("location-explanation");
  await phone.pressButton("Not now");

  await phone.pressButton("Add note");
  await phone.readText("Tap the map");
  await phone.captureState("note-placement");

  await client.deleteRecord("field", field.id);
  await phone.readText("This field was deleted");
  await phone.captureState("field-deleted");
}
