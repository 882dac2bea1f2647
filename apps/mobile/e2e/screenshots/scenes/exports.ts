import { failRequests, stallRequests } from "../support/faults.ts";
import { createYoungCornClient } from "../support/processed-flights.ts";
import type { SceneContext } from "../support/scene.ts";

const EXPORT_URL_PATTERN = /\/exports/;

export async function captureExports({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createYoungCornClient(system));
  await phone.pressButton(/Seed Trial/);
  await phone.pressButton(/^NDVI/);
  await phone.pressButton("Export");
  await phone.captureAllSizes("options");

  await stallRequests(phone, EXPORT_URL_PATTERN);
  await phone.pressButton("Export PDF");
  await phone.readText("Step 2");
  await phone.captureState("preparing");
  await phone.pressButton("Cancel");

  await failRequests(phone, EXPORT_URL_PATTERN);
  await phone.pressButton("Export PDF");
  await phone.readText("Couldn't export");
  await phone.captureState("failed");

  await phone.pressButton("Back");
  await phone.setConditions({ networkStatus: "offline" });
  await phone.captureState("offline");
}
