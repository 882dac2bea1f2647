import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createUntaggedPhoto } from "../../../../../test/uploads/memory-card.ts";
import { denyPermission, scrollToElement } from "../support/actions.ts";
import {
  createMemoryCard,
  exhaustStorage,
  injectFileFault,
  pickMemoryCard,
  writeFlightGrid,
} from "../support/card-import.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import { injectQueryFault } from "../support/faults.ts";
import type { SceneContext } from "../support/scene.ts";

async function writeUnusableFiles(directory: string) {
  await writeFile(join(directory, "IMG_2041.JPG"), await createUntaggedPhoto());
  for (const fileName of ["DJI_0901.MP4", "DJI_0902.MP4", "DJI_0903.MP4", "DJI_0904.MP4"]) {
    await writeFile(join(directory, fileName), "Video content");
  }
}

export async function captureCardScan({ system, openPhone }: SceneContext) {
  await using card = await createMemoryCard();
  await writeUnusableFiles(card.path);
  const phone = await openPhone(await system.createClient());
  await phone.pressTab("Uploads");
  await phone.pressButton("Import from memory card");
  await phone.readText("Connect the memory card");
  await phone.captureAllSizes("connect-card");

  await denyPermission(phone, "mediaLocation");
  await phone.pickPath("Choose card or folder", card.path);
  await phone.readText("Photo locations are hidden");
  await phone.captureState("media-location-denied");
  await phone.pressButton("Not now");
  await phone.readText("No drone photos here");
  await phone.captureState("no-drone-photos");

  await injectQueryFault(phone, "fields", "fail");
  await phone.pickPath("Choose another folder", card.path);
  await phone.readText("Couldn't read that folder");
  await phone.captureState("error");

  await writeFlightGrid(card.path);
  await injectFileFault(phone, { operation: "read", fault: "stall", successCount: 20 });
  await phone.pickPath("Choose card or folder", card.path);
  await phone.readText("20 of 30 files checked");
  await phone.captureAllSizes("scanning");
}

export async function captureImportReview({ system, openPhone }: SceneContext) {
  await using card = await createMemoryCard();
  await writeUnusableFiles(card.path);
  await writeFlightGrid(card.path, { startMinute: 90 });
  await writeFlightGrid(card.path, { eastM: 2000 });
  const client = await system.createClient();
  await saveField(client, { name: LONG_FIELD_NAME });
  const phone = await openPhone(client);
  await phone.readText(LONG_FIELD_NAME);
  await phone.setConditions({ networkStatus: "cellular" });

  await pickMemoryCard(phone, card.path);
  await phone.readText("2 flights found");
  await phone.captureAllSizes("flights");

  await phone.pressButton(/Added as a new flight/);
  await phone.readText("Add these photos to");
  await phone.captureState("destinations");
  await phone.pressButton("Close");

  await phone.getText("IMG_2041.JPG").evaluate((element) => element.scrollIntoView());
  await phone.captureState("rejected-files");
  await phone.pressButton(/isn't a JPEG/);
  await phone.readText("DJI_0904.MP4");
  await phone.captureState("rejected-file-names");
  await phone.pressButton("Close");

  await phone.enterText("Field name", "");
  await phone.pressButton("Import 50 photos");
  await scrollToElement(phone.getText("Give the field a name"));
  await phone.captureState("validation");
  await phone.enterText("Field name", "Creek Bottom");
  await phone.captureWithKeyboard("field-name");

  await phone.pressButton("Import 50 photos");
  await phone.page.getByText("25 pending").nth(1).waitFor();
  await pickMemoryCard(phone, card.path);
  await phone.readText("Every photo here is already imported");
  await phone.captureState("already-imported");

  await writeFlightGrid(card.path, { startMinute: 10_000 });
  await exhaustStorage(phone);
  await phone.pickPath("Choose another folder", card.path);
  await phone.readText("won't fit on this phone");
  await phone.captureState("phone-full");
}
