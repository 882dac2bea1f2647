import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import { denyPermission, expandPanel, scrollToElement, selectOption } from "../support/actions.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import type { SceneContext } from "../support/scene.ts";

const FIELD_ENTRANCE = getFarmPosition(-60, -300);

export async function capturePlanner({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client);
  const phone = await openPhone(client);
  await phone.pressButton(/North 40/);
  await phone.setConditions({ locationFix: { ...FIELD_ENTRANCE, accuracyM: 3 } });
  await phone.pressButton("Plan mission");
  await selectOption(phone, "Health");
  await phone.getButton(/^Wind/).waitFor();
  await phone.captureAllSizes("crop-health");

  await phone.pressButton(/^Wind/);
  await phone.captureState("wind");
  await phone.pressButton("Close");

  await selectOption(phone, "Stand");
  await phone.captureState("sample-points");

  await phone.pressButton("Preflight");
  await phone.captureState("obstacle-question");
  await phone.pressButton("Close");

  await phone.pressButton(/North 40.*Mavic/);
  await phone.captureState("aircraft");
  await phone.pressButton("Close");

  await expandPanel(phone);
  await phone.captureState("settings");
  await scrollToElement(phone.getText("Tallest obstacle"));
  await phone.captureState("settings-end");
}

export async function captureMissionExport({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client, { name: LONG_FIELD_NAME, obstacleHeightM: 0 });
  const phone = await openPhone(client);
  await phone.getText(LONG_FIELD_NAME).click();
  await denyPermission(phone, "location");
  await phone.pressButton("Plan mission");
  await phone.readText("The planner uses your location");
  await phone.captureState("location-denied");

  await phone.pressButton("Place home by hand");
  await phone.captureState("no-home-point");

  await phone.tapMap(FIELD_ENTRANCE);
  await phone.pressButton("More actions");
  await phone.pressButton(/^Export/);
  await phone.readText("How to fly");
  await phone.captureAllSizes("guide");
}
