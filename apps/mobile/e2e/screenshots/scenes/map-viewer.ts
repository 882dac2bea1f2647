import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import { createMission, createProduct } from "../../../../server/test/support/records.ts";
import { collapsePanel, denyPermission, expandPanel, selectOption } from "../support/actions.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
  writeMissionState,
} from "../support/farm-records.ts";
import {
  createClosedCanopyClient,
  createSenecaClient,
  createYoungCornClient,
} from "../support/processed-flights.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

const DOWNLOAD_TIMEOUT_MILLIS = 300_000;

function waitForOfflineMaps(phone: ScenePhone) {
  return phone.getText("Saved for offline").waitFor({ timeout: DOWNLOAD_TIMEOUT_MILLIS });
}

export async function captureCropHealth({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createClosedCanopyClient(system));
  await phone.pressButton(/North 40/);
  await phone.setConditions({
    locationFix: { ...getFarmPosition(-90, -210), accuracyM: 3 },
    headingDeg: 330,
  });
  await waitForOfflineMaps(phone);
  await phone.captureState("field-detail");

  await phone.pressButton(/^NDVI/);
  await phone.readText("Opacity");
  await phone.captureState("ndvi");
  await phone.tapMap(getFarmPosition(20, -60));
  await phone.readText("NDVI ·");
  await phone.captureAllSizes("reading");

  await phone.pressButton("Clear selection");
  await expandPanel(phone);
  await phone.captureState("low-zones");

  await selectOption(phone, "Stretch to field");
  await collapsePanel(phone);
  await phone.captureState("stretched-scale");

  await phone.pressButton(/^North 40/);
  await phone.captureState("flight-dates");
}

export async function captureMapViewer({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createYoungCornClient(system));
  await phone.pressButton(/Seed Trial/);
  await phone.setConditions({
    locationFix: { ...getFarmPosition(-22, -4), accuracyM: 3 },
    headingDeg: 330,
  });
  await phone.pressButton(/^(Saving|Saved for offline)/);
  await phone.captureState("offline-download");
  await phone.pressButton("Close");

  await waitForOfflineMaps(phone);
  await phone.captureAllSizes("field-detail");

  await phone.pressButton(/^Orthomosaic/);
  await phone.readText("Opacity");
  await phone.captureState("photo");

  await selectOption(phone, "Plants");
  await phone.captureAllSizes("plants");
  await phone.pressButton("See the plants");
  await phone.readText("Mark counted plants");
  await phone.captureState("counted-plants");
  await phone.pressButton("Close");

  await selectOption(phone, "Weeds");
  await phone.captureState("weeds");
  await phone.pressButton("Nearest patch");
  await phone.captureAllSizes("guidance");
  await phone.pressButton("Stop navigating");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.captureState("offline");
  await expandPanel(phone);
  await phone.captureState("weed-patches");
}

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

  await phone.pressButton("More actions");
  await phone.pressButton("Open map");
  await selectOption(phone, "Photo");
  await phone.captureState("processing");
  await selectOption(phone, "NDVI");
  await phone.captureState("queued");
  await selectOption(phone, "Plants");
  await phone.captureState("no-result");
  await selectOption(phone, "Weeds");
  await phone.captureState("failed");

  await denyPermission(phone, "location");
  await phone.captureState("location-denied");

  await client.deleteRecord("field", field.id);
  await phone.readText("This field was deleted");
  await phone.captureState("field-deleted");
}

export async function captureSenecaMosaic({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createSenecaClient(system));
  await phone.pressButton(/Seneca/);
  await waitForOfflineMaps(phone);
  await phone.captureState("field-detail");

  await phone.pressButton(/^Orthomosaic/);
  await phone.readText("Opacity");
  await phone.captureAllSizes("photo");
}
