import { selectOption } from "../support/actions.ts";
import { failRequests, stallRequests } from "../support/faults.ts";
import { openField } from "../support/map-viewer.ts";
import { createYoungCornClient } from "../support/processed-flights.ts";
import type { SceneContext } from "../support/scene.ts";

export async function captureExports(context: SceneContext) {
  const phone = await openField(context, await createYoungCornClient(context.system), "Seed Trial");
  await phone.pressButton(/^NDVI/);
  await phone.readText("Opacity");
  await phone.pressButton("Export");
  await phone.captureAllSizes("options");

  // A download stands in for the share sheet.
  await Promise.all([phone.page.waitForEvent("download"), phone.pressButton("Export PDF")]);
  await phone.pressButton("Export");
  await phone.readText("scouting report.pdf");
  await phone.captureState("finished");

  await selectOption(phone, /^Weed patches/);
  await phone.captureAllSizes("formats");

  await stallRequests(phone, /\/exports$/);
  await phone.pressButton("Export Shapefile");
  await phone.readText("Step 2");
  await phone.captureState("preparing");
  await phone.pressButton("Close");
  await phone.readText("Stop this export?");
  await phone.captureState("stop-confirmation");
  await phone.pressButton("Keep exporting");
  await phone.pressButton("Cancel");

  await failRequests(phone, /\/exports$/);
  await phone.pressButton("Export Shapefile");
  await phone.readText("Couldn't export");
  await phone.captureState("failed");

  await phone.pressButton("Back");
  await phone.setConditions({ networkStatus: "offline" });
  await phone.readText("Connect to export");
  await phone.captureState("offline");
}
