import { type MissionStatus, missionStatusSchema } from "@cropmap/contracts/mission-status";
import type { Product } from "@cropmap/contracts/product";
import { createPolygon } from "@cropmap/geo";
import { createRing, createSquareRing } from "../../../../../packages/geo/test/shapes.ts";
import { createMission, createProduct } from "../../../../server/test/support/records.ts";
import { savePlannedMission } from "../../browser/support/flight.ts";
import { denyPermission, scrollToElement } from "../support/actions.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
  writeMissionState,
} from "../support/farm-records.ts";
import type { SceneContext } from "../support/scene.ts";

const FIELD_NAMES: Partial<Record<MissionStatus, string>> = {
  flying: "Airstrip",
  paused_battery: "Creek Bottom",
  uploading: "East Eighty",
  processing: "Home Place",
  failed: "Miller Lease",
};
const PRODUCT_VALUES: Partial<Record<MissionStatus, Partial<Product>>> = {
  processing: { status: "processing", progress: RENDERING_PROGRESS },
  failed: { status: "failed", failureReason: FAILURE_REASON },
};
const TRIANGLE = createPolygon(
  createRing([
    [-300, -300],
    [300, 300],
    [-300, 300],
  ]),
);

export async function captureFieldEditor({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await system.createClient());
  await phone.readText("No fields yet");
  await phone.captureAllSizes("no-fields");

  await phone.pressButton("New field");
  await phone.captureState("empty");
  await phone.pressButton("Save");
  await phone.captureState("validation");

  for (const corner of createSquareRing(30)) await phone.tapMap(corner);
  await phone.enterText("Name", LONG_FIELD_NAME);
  await phone.pressButton("Corn");
  await phone.captureAllSizes("filled");

  await phone.pressButton("More");
  await phone.captureState("crop-and-planting");
  await phone.pressButton("Done");

  await denyPermission(phone, "location");
  await phone.pressButton("Go to my location");
  await phone.captureState("location-denied");
  await phone.pressButton("Not now");

  await phone.pressButton("Go to coordinates");
  await phone.enterText("Latitude, longitude", "behind the barn");
  await phone.pressButton("Go");
  await phone.captureState("coordinates-validation");
  await phone.pressButton("Close");

  await phone.pressButton("Back");
  await phone.captureState("discard-confirmation");
  await phone.pressButton("Keep editing");

  await phone.pressButton("Save");
  await phone.getButton("Plan mission").waitFor();
  await phone.captureAllSizes("saved");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.captureState("saved-offline");

  await phone.pressButton("Back");
  await phone.setConditions({ networkStatus: "wifi", isBasemapRefused: true });
  await phone.getText(LONG_FIELD_NAME).click();
  await phone.readText("Map unavailable");
  await phone.captureState("map-unavailable");
}

export async function captureFieldStatuses({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const { plan } = await savePlannedMission(client, 632);
  const longNameField = await saveField(client, { name: LONG_FIELD_NAME });
  await saveField(client, { name: "West Place", crop: "wheat" });
  for (const status of missionStatusSchema.options) {
    const name = FIELD_NAMES[status];
    const fields = name
      ? [longNameField, await saveField(client, { name, boundary: TRIANGLE })]
      : [longNameField];
    const flownAt = status === "draft" || status === "ready" ? null : new Date().toISOString();
    for (const field of fields) {
      const mission = await client.saveRecord("mission", createMission(field, { plan, flownAt }));
      const products = PRODUCT_VALUES[status] && [createProduct(mission, PRODUCT_VALUES[status])];
      await writeMissionState(system, client, { ...mission, status }, products);
    }
  }

  const phone = await openPhone(client);
  await phone.readText("Creek Bottom");
  await phone.captureAllSizes("list");
  await scrollToElement(phone.getButton(/West Place/));
  await phone.captureState("list-end");

  await phone.page.getByPlaceholder("Search fields").fill("barley");
  await phone.captureState("no-match");
  await phone.pressButton("Clear search");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.captureState("offline");
  await phone.setConditions({ networkStatus: "wifi" });

  await phone.getText(LONG_FIELD_NAME).click();

  await scrollToElement(phone.getButton("Mission actions"));
  await phone.captureState("missions");
  await phone.pressButton("Mission actions");
  await phone.captureState("mission-actions");
  await phone.pressButton("Close");

  await phone.pressButton("Back");
  await phone.pressButton(/Miller Lease/);
  await phone.captureState("failed-flight");
  await phone.pressButton("More actions");
  await phone.pressButton("Delete field");
  await phone.captureState("delete-confirmation");
}
