import { collapsePanel, expandPanel, selectOption } from "../support/actions.ts";
import { LONG_FIELD_NAME } from "../support/farm-records.ts";
import { moveScout, openField, tapFarmPosition } from "../support/map-viewer.ts";
import {
  createClosedCanopyClient,
  createColorCameraClient,
  createSamplePointClient,
  createSenecaClient,
  createUnmatchedPhotoClient,
  createYoungCornClient,
} from "../support/processed-flights.ts";
import type { SceneContext } from "../support/scene.ts";

export async function captureCropHealth({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createClosedCanopyClient(system));
  await phone.pressButton(/North 40/);
  await moveScout(phone, -90, -210);
  await phone.readText("Saved for offline");
  await phone.captureState("field-detail");

  await phone.pressButton(/^NDVI/);
  await phone.readText("Opacity");
  await phone.captureState("ndvi");
  await tapFarmPosition(phone, 20, -60);
  await phone.readText("NDVI ·");
  await phone.captureAllSizes("reading");

  await phone.pressButton("Clear selection");
  await expandPanel(phone);
  await phone.captureState("low-zones");

  await selectOption(phone, "Fixed scale");
  await collapsePanel(phone);
  await phone.captureState("fixed-scale");

  await phone.pressButton(/^North 40/);
  await phone.readText("Flight date");
  await phone.captureState("flight-dates");

  await phone.page.reload();
  await phone.pressTab("Settings");
  await phone.page.getByRole("switch", { name: /color-blind/i }).click();
  await phone.pressTab("Fields");
  await phone.pressButton(/North 40/);
  await phone.pressButton(/^NDVI/);
  await phone.readText("Opacity");
  await phone.captureState("color-blind");
}

export async function captureMapViewer(context: SceneContext) {
  const phone = await openField(context, await createYoungCornClient(context.system), "Seed Trial");
  await moveScout(phone, -22, -4);
  await phone.readText("Will save on Wi-Fi");
  await phone.captureAllSizes("field-detail");

  await phone.pressButton(/^Orthomosaic/);
  await phone.readText("Opacity");
  await phone.captureState("photo");

  await selectOption(phone, "Weeds");
  await phone.readText("Weed patch 1");
  await phone.captureAllSizes("weeds");
  await expandPanel(phone);
  await phone.captureState("weed-patches");
  await phone.pressButton(/^Show all/);
  await phone.readText("Weed patch 8");
  await phone.captureState("all-weed-patches");
  await phone.pressButton("Close");

  await selectOption(phone, "Plants");
  await phone.readText("emerged");
  await phone.captureAllSizes("plants");
  await tapFarmPosition(phone, 20, 10);
  await phone.readText(/^plants\/ac$/);
  await phone.captureState("plant-reading");
  await phone.pressButton("See the plants");
  await phone.readText("in this photo");
  await phone.captureAllSizes("counted-plants");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.pressButton("Thicker stand");
  await phone.readText("Not saved on this phone");
  await phone.captureState("counted-plants-offline");
}

export async function captureColorCameraMaps(context: SceneContext) {
  const client = await createColorCameraClient(context.system);
  const phone = await openField(context, client, LONG_FIELD_NAME);
  await phone.pressButton(/^Greenness/);
  await phone.readText("Mean VARI");
  await tapFarmPosition(phone, -60, -70);
  await phone.readText("Greenness (VARI) ·");
  await phone.captureAllSizes("greenness");
  await phone.pressButton("Clear selection");
  await expandPanel(phone);
  await phone.captureState("greenness-details");

  await selectOption(phone, "Photo");
  await phone.readText("Outlined areas are approximate");
  await phone.captureState("approximate-areas");

  await selectOption(phone, "Plants");
  await phone.readText("not from this flight");
  await phone.captureState("missing-product");
}

export async function captureSamplePointMaps(context: SceneContext) {
  const client = await createSamplePointClient(context.system);
  const phone = await openField(context, client, LONG_FIELD_NAME);
  await phone.pressButton(/^Plant count/);
  await phone.readText("emerged");
  await phone.captureState("plants");
  await expandPanel(phone);
  await phone.captureState("plant-details");

  await selectOption(phone, "Weeds");
  await phone.readText("No weeds found");
  await phone.captureState("no-weeds");
}

export async function captureApproximateMaps(context: SceneContext) {
  const client = await createUnmatchedPhotoClient(context.system);
  const phone = await openField(context, client, LONG_FIELD_NAME);
  await phone.pressButton(/^Weeds/);
  await phone.readText("Positions are approximate");
  await phone.captureState("weeds");
  await tapFarmPosition(phone, 0, 0);
  await phone.readText("No usable photo");
  await phone.captureState("not-checked");
}

export async function captureSenecaMosaic(context: SceneContext) {
  const phone = await openField(context, await createSenecaClient(context.system), "Seneca");
  await phone.readText("Will save on Wi-Fi");
  await phone.captureState("field-detail");

  await phone.pressButton(/^Orthomosaic/);
  await phone.readText("Opacity");
  await phone.captureAllSizes("photo");

  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await phone.waitForMap();
    await phone.pressButton("Zoom in");
  }
  await phone.captureState("zoomed-in");
}
