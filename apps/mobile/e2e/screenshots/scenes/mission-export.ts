import type { Field } from "@cropmap/contracts/field";
import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { createSquare } from "../../../../../packages/geo/test/shapes.ts";
import { scrollToElement } from "../support/actions.ts";
import { failSharing } from "../support/device-faults.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import { saveMission } from "../support/mission-records.ts";
import { captureRecordStates } from "../support/record-states.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

const PLANS: [Partial<Field>, Partial<MissionSettings>][] = [
  [{ name: LONG_FIELD_NAME }, { altitudeM: 60 }],
  [{ name: "Big Ranch", boundary: createSquare(2000) }, { droneModelId: "mini-4-pro" }],
  [{ name: "Tower Field", obstacleHeightM: 55 }, { altitudeM: 50 }],
];

async function openMissionActions(phone: ScenePhone, fieldName: string) {
  await phone.getText(fieldName).click();
  await phone.pressButton("Mission actions");
}

async function openExport(phone: ScenePhone, fieldName: string) {
  await phone.page.reload();
  await openMissionActions(phone, fieldName);
  await phone.pressButton(/^Export/);
}

export async function captureMissionExport({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  for (const [fieldValues, settings] of PLANS) {
    await saveMission(system, client, await saveField(client, fieldValues), {
      status: "ready",
      settings,
    });
  }
  const phone = await openPhone(client);
  await captureRecordStates(phone, {
    tableName: "elevation_grids",
    openParent: () => openMissionActions(phone, LONG_FIELD_NAME),
    openScreen: () => phone.pressButton(/^Export/),
  });

  await openExport(phone, LONG_FIELD_NAME);
  await phone.readText("How to fly");
  await phone.captureAllSizes("pilot-2");

  await failSharing(phone);
  await phone.pressButton(/^Share \d+ file/);
  await phone.readText("Couldn't share");
  await phone.captureState("share-failure");

  await openExport(phone, "Big Ranch");
  await phone.readText("only part of the field");
  await phone.captureState("many-flights");
  await scrollToElement(phone.getText("After the last flight"));
  await phone.captureState("dji-fly-guide");

  await openExport(phone, "Tower Field");
  await phone.readText("This plan is too low");
  await phone.captureState("too-low");
}
