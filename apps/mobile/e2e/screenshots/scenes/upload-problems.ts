import { createRectangle } from "@cropmap/farm-simulator/landscape";
import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import { revokeAllTokens } from "../../../../server/src/auth/tokens.ts";
import {
  createMemoryCard,
  exhaustStorage,
  injectFileFault,
  injectUploadFault,
  pickMemoryCard,
  writeFlightGrid,
} from "../support/card-import.ts";
import { saveField, writeMissionState } from "../support/farm-records.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

const NEIGHBOR_EAST_M = 800;

/** Advances the page's clock, but not its timers, and wakes the queue with a network event. */
async function skipRetryDelays(phone: ScenePhone) {
  while (!(await phone.getText(/^\d+ failed$/).isVisible())) {
    await phone.page.clock.setSystemTime((await phone.page.evaluate(() => Date.now())) + 70_000);
    await phone.setConditions({ networkStatus: "wifi" });
  }
}

export async function captureUploadQueue({ system, openPhone }: SceneContext) {
  await using card = await createMemoryCard();
  await writeFlightGrid(card.path, { eastM: NEIGHBOR_EAST_M });
  const client = await system.createClient();
  await saveField(client);
  const boundary = createRectangle(getFarmPosition(NEIGHBOR_EAST_M), 450, 600);
  await saveField(client, { name: "Creek Bottom", boundary });
  const phone = await openPhone(client);
  await phone.readText("Creek Bottom");

  await injectUploadFault(phone, { fault: "fail", successCount: 22 });
  await pickMemoryCard(phone, card.path);
  await phone.pressButton("Import 25 photos");
  await phone.readText("22 of 25 photos");
  await phone.readText("Retrying");
  await phone.captureState("retrying");

  await skipRetryDelays(phone);
  await phone.captureState("photos-failed");

  await writeFlightGrid(card.path, { startMinute: 1400 });
  await injectUploadFault(phone, { fault: "stall", successCount: 16 });
  await pickMemoryCard(phone, card.path);
  await phone.pressButton("Import 25 photos");
  await phone.readText("16 of 25 photos");
  await phone.readText(/min left$/);
  // A fixed clock keeps the measured rate, although the transfers have stalled.
  await phone.page.clock.setFixedTime(await phone.page.evaluate(() => Date.now()));
  await phone.getText("Keep the card connected").waitFor({ state: "hidden" });
  await phone.captureAllSizes("uploading");

  await revokeAllTokens(system.server.context.database, client.user.id);
  await phone.page.reload();
  await phone.pressTab("Uploads");
  await phone.readText("Your sign-in has expired");
  await phone.captureState("sign-in-expired");
}

export async function captureIncompleteImport({ system, openPhone }: SceneContext) {
  await using card = await createMemoryCard();
  await writeFlightGrid(card.path);
  const client = await system.createClient();
  await saveField(client);
  const phone = await openPhone(client);
  await phone.readText("North 40");

  async function importRemainingPhotos() {
    await pickMemoryCard(phone, card.path);
    await phone.pressButton(/^Import \d+ photos$/);
  }

  await injectUploadFault(phone, { fault: "stall", successCount: 6 });
  await injectFileFault(phone, { operation: "write", fault: "stall", successCount: 2 * 18 });
  await importRemainingPhotos();
  await phone.readText(/^7 photos left to copy/);
  await phone.readText("6 of 25 photos");
  await phone.captureState("copying");

  await phone.page.reload();
  await exhaustStorage(phone);
  await importRemainingPhotos();
  await phone.readText("This phone is full");
  await phone.captureState("waiting-for-space");

  await phone.page.unrouteAll({ behavior: "ignoreErrors" });
  await phone.page.reload();
  await phone.pressTab("Uploads");
  await phone.readText("7 missing");
  await phone.captureAllSizes("photos-missing");
  await phone.pressButton("Process without 7 photos");
  await phone.readText("The maps may have gaps");
  await phone.captureState("process-confirmation");
  await phone.pressButton("Cancel");

  await injectFileFault(phone, { operation: "write", fault: "fail", successCount: 0 });
  await importRemainingPhotos();
  await phone.readText("couldn't be read");
  await phone.captureState("card-removed");

  await exhaustStorage(phone);
  await importRemainingPhotos();
  await phone.readText("has no room");
  await phone.captureState("phone-full");

  const [mission] = (await client.pullChanges()).records.mission;
  await writeMissionState(system, client, { ...mission, status: "paused_battery" });
  await phone.readText("once the mission is finished");
  await phone.captureState("flight-unfinished");
}
