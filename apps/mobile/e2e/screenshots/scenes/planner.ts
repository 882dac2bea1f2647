import { toLatLng } from "@cropmap/geo";
import { createSquare } from "../../../../../packages/geo/test/shapes.ts";
import { expandPanel, scrollToElement, selectOption } from "../support/actions.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import { FIELD_SHAPES } from "../support/field-shapes.ts";
import { openDronePicker, openPlanner } from "../support/planner-actions.ts";
import { captureRecordStates } from "../support/record-states.ts";
import type { SceneContext } from "../support/scene.ts";

export async function capturePlanner({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client);
  const phone = await openPhone(client);
  await openPlanner(phone, "North 40");
  await phone.getButton(/^Wind/).waitFor();
  await phone.readText("Follows the terrain");
  await phone.captureAllSizes("crop-health");

  await phone.pressButton(/^Wind/);
  await phone.readText("Wind at");
  await phone.captureState("wind");
  await phone.pressButton("Close");

  await phone.pressButton("More actions");
  await phone.readText("Save for later");
  await phone.captureState("actions");
  await phone.pressButton("Close");

  await expandPanel(phone);
  await phone.captureState("settings");
  await scrollToElement(phone.page.getByRole("radio", { name: "RGB" }));
  await phone.captureState("settings-middle");
  await scrollToElement(phone.getText("Maps from this flight"));
  await phone.captureState("details");
  await scrollToElement(phone.getText("to add a weed map"));
  await phone.captureState("products");

  await phone.pressButton("More actions");
  await phone.pressButton("Save for later");
  await phone.readText("Saved under Missions");
  await phone.captureState("saved");

  await phone.page.reload();
  await captureRecordStates(phone, {
    tableName: "elevation_grids",
    async openParent() {
      await phone.pressButton(/North 40/);
      await phone.readText("Maps appear here");
    },
    openScreen: () => phone.pressButton("Plan mission"),
  });
}

export async function captureSamplingPlan({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client, { name: "Pond Field", crop: null, boundary: FIELD_SHAPES.withHoles });
  const phone = await openPhone(client);
  await openPlanner(phone, "Pond Field");
  await phone.readText("Follows the terrain");
  await selectOption(phone, "Stand");
  await phone.readText("Sample spacing");
  await phone.captureState("sample-points");

  await phone.pressButton("What's growing here?");
  await phone.getButton("Corn").waitFor();
  await phone.captureState("crop-question");
  await phone.pressButton("Corn");

  await phone.pressButton("Preflight");
  await phone.readText("is too low");
  await phone.captureAllSizes("obstacle-question");
  await phone.pressButton("Pivot");
  await phone.readText("clears it");
  await phone.captureState("obstacle-cleared");
  await phone.pressButton("Close");

  await phone.pressButton("Back");
  await phone.readText("Discard your changes?");
  await phone.captureState("discard-confirmation");
}

export async function captureLargePlan({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const boundary = createSquare(2000);
  await saveField(client, { name: LONG_FIELD_NAME, boundary });
  const phone = await openPhone(client);
  await openPlanner(phone, LONG_FIELD_NAME, toLatLng(boundary.coordinates[0][0]));
  await phone.readText("Follows the terrain");
  await phone.captureAllSizes("2000-ha");

  await openDronePicker(phone);
  await phone.readText("Your drone");
  await phone.captureState("drones");
  await phone.pressButton(/Mini 4 Pro/);
  await phone.readText("Mini 4 Pro controller");
  await phone.captureState("controllers");
  await phone.pressButton(/RC-N2/);

  await phone.readText("too far from home");
  await phone.captureAllSizes("out-of-range");
}
