import type { Capture } from "../../../../dev/drone-simulator/world.ts";
import { flyUntil, readCaptures, setDroneConditions } from "../../../browser/support/flight.ts";
import type { Phone } from "../../../browser/support/phone.ts";
import type { SceneContext } from "../../support/scene.ts";
import { startFlight } from "./setup.ts";

const PHOTO_URL = /\/dev\/photo/;
const PHOTO_COUNT_BEFORE_FAILURE = 4;

function insertCard({ page }: Phone, captures: Capture[]) {
  return page.evaluate((value) => {
    window.simulation!.droneSimulator.world.drone.captures = value;
  }, captures);
}

export async function capturePhotoTransfer(context: SceneContext) {
  const phone = await startFlight(context, 90);
  await flyUntil(phone, { seconds: 300 });
  await phone.getButton("Download from drone").waitFor();
  await phone.captureAllSizes("flight-complete");

  // Keeps the photos from being uploaded and processed.
  await phone.setConditions({ networkStatus: "offline" });
  const failure = Promise.withResolvers<void>();
  let requestCount = 0;
  await phone.page.route(PHOTO_URL, async (route) => {
    if (++requestCount !== PHOTO_COUNT_BEFORE_FAILURE + 1) return route.continue();
    await failure.promise;
    await route.abort();
  });
  await phone.pressButton("Download from drone");
  await phone.readText(new RegExp(`^${PHOTO_COUNT_BEFORE_FAILURE} of \\d+ photos copied`));
  await phone.captureState("downloading");

  await setDroneConditions(phone, { isSignalLost: true });
  failure.resolve();
  await phone.readText("Connect the drone to download");
  await phone.captureAllSizes("disconnected");

  await setDroneConditions(phone, { isSignalLost: false });
  await phone.page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
  await phone.pressButton("Download the rest");
  await phone.readText("This phone is out of space");
  await phone.captureState("phone-full");

  await phone.page.evaluate(() => Reflect.deleteProperty(navigator.storage, "estimate"));
  await setDroneConditions(phone, { refusedCommand: "downloadMediaFile" });
  await phone.pressButton("Download the rest");
  await phone.readText("Some photos couldn't be read");
  await phone.captureState("unreadable-photos");

  await setDroneConditions(phone, { refusedCommand: null });
  const captures = await readCaptures(phone);
  await insertCard(phone, []);
  await phone.pressButton("Download the rest");
  await phone.readText("Some photos aren't on this card");
  await phone.captureState("other-card");

  await insertCard(phone, captures);
  await phone.pressButton("Download the rest");
  await phone.readText("copied from the drone");
  await phone.captureAllSizes("done");
}
