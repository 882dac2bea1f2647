import { LONG_FIELD_NAME } from "../support/farm-records.ts";
import { failRequests } from "../support/faults.ts";
import { tapFarmPosition } from "../support/map-viewer.ts";
import { createColorCameraClient } from "../support/processed-flights.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

/** Holds the matching requests until the returned function fails them with status 503. */
async function holdRequests({ page }: ScenePhone, urlPattern: RegExp) {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(urlPattern, (route) => promise.then(() => route.fulfill({ status: 503 })));
  return resolve;
}

async function removeSavedMaps(phone: ScenePhone) {
  await phone.pressButton("Remove from this phone");
  await phone.pressButton("Remove");
  await phone.readText(/^Download \(/);
}

async function openOfflineSheet({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createColorCameraClient(system));
  await phone.getText(LONG_FIELD_NAME).click();
  await phone.pressButton("Saved for offline");
  await phone.readText("Satellite map");
  return phone;
}

export async function captureOfflineDownload(context: SceneContext) {
  const phone = await openOfflineSheet(context);
  await phone.captureAllSizes("saved");
  await phone.pressButton("Remove from this phone");
  await phone.readText("They stay in your account");
  await phone.captureState("remove-confirmation");
  await phone.pressButton("Cancel");
  await removeSavedMaps(phone);
  await phone.captureState("not-saved");

  const failHeldRequests = await holdRequests(phone, /\/tiles\/19\//);
  await phone.pressButton(/^Download/);
  await phone.readText(/^Saving [1-9]\d%/);
  await phone.captureState("downloading");
  failHeldRequests();
  await phone.readText("Try again");
  await phone.captureState("interrupted");

  await phone.setConditions({ networkStatus: "cellular" });
  await phone.readText(/^Use mobile data/);
  await phone.captureState("wifi-required");

  await phone.page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1e6, usage: 0 });
  });
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.readText("Phone is full");
  await phone.captureState("storage-full");
}

export async function captureUnsavedMaps(context: SceneContext) {
  const phone = await openOfflineSheet(context);
  await removeSavedMaps(phone);
  await phone.pressButton("Close");

  const failHeldRequests = await holdRequests(phone, /\/products\/.*\.json/);
  await phone.pressButton(/^Greenness/);
  await phone.page.getByLabel("Loading").waitFor();
  await phone.captureState("loading");
  failHeldRequests();
  await phone.readText("Couldn't load this map");
  await phone.captureState("load-failed");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.readText("Not saved on this phone");
  await phone.captureState("offline");

  await phone.page.unrouteAll();
  await failRequests(phone, /\/values\//);
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.pressButton("Back");
  await phone.pressButton("Save for offline");
  await phone.pressButton(/^Download/);
  await phone.readText("Saving interrupted");
  await phone.pressButton("Close");
  await phone.setConditions({ networkStatus: "offline" });
  await phone.pressButton(/^Greenness/);
  await phone.readText("Mean VARI");
  await tapFarmPosition(phone, -60, -70);
  await phone.readText("This value needs a signal");
  await phone.captureState("partly-saved");
}
