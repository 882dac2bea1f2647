import { createDefaultSettings, getDroneModel, planMission } from "@cropmap/flight-planning";
import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import { denyPermission, expandPanel, selectOption } from "../support/actions.ts";
import { stallLocationFix } from "../support/device-faults.ts";
import { saveField } from "../support/farm-records.ts";
import { failRequests, injectQueryFault } from "../support/faults.ts";
import { saveMission } from "../support/mission-records.ts";
import { FIELD_ENTRANCE, openDronePicker, openPlanner } from "../support/planner-actions.ts";
import type { SceneContext } from "../support/scene.ts";

export async function captureHomePoint({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client);
  const phone = await openPhone(client);

  await openPlanner(phone, "North 40", { lat: 41, lng: -94 });
  await phone.readText("You're not at the field");
  await phone.readText("Follows the terrain");
  await phone.captureAllSizes("away-from-field");

  await phone.page.reload();
  await openPlanner(phone, "North 40", null);
  await phone.readText("couldn't find its location");
  await phone.captureState("no-fix");

  await phone.pressButton("Back");
  await denyPermission(phone, "location");
  await phone.pressButton("Plan mission");
  await phone.readText("The planner uses your location");
  await phone.captureAllSizes("location-denied");
  await phone.pressButton("Place home by hand");
  await phone.captureState("not-placed");
  await phone.tapMap(FIELD_ENTRANCE);
  await phone.getButton("Home point").waitFor();
  await phone.captureState("placed-by-hand");
}

export async function captureManualHome({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client);
  const phone = await openPhone(client);
  await phone.pressButton(/North 40/);
  await stallLocationFix(phone);
  await phone.pressButton("Plan mission");
  await phone.readText("Finding your location");
  await phone.readText("Follows the terrain");
  await phone.captureAllSizes("locating");

  await phone.tapMap(getFarmPosition(0, 320));
  await phone.getButton("Home point").waitFor();
  await phone.captureAllSizes("north-edge");

  await injectQueryFault(phone, "missions", "fail");
  await phone.pressButton("Preflight");
  await phone.readText("Couldn't save the plan");
  await phone.captureState("save-failure");
}

export async function captureDistantHome({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client);
  const { plan } = planMission({
    boundary: field.boundary,
    settings: createDefaultSettings(getDroneModel("mavic-3m")),
    homePoint: getFarmPosition(-950, 0),
    obstacleHeightM: null,
    elevationGrid: null,
  });
  await saveMission(system, client, field, { status: "draft", plan });
  const phone = await openPhone(client);
  await phone.pressButton(/North 40/);
  await phone.pressButton(/Mavic 3M/);
  await phone.readText("ground height at home is unknown");
  await phone.getButton(/^Wind/).waitFor();
  await phone.captureAllSizes("unknown-ground-height");
}

export async function capturePlannerWarnings({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const phone = await openPhone(client);
  await phone.readText("No fields yet");
  await failRequests(phone, /\/elevation\?/);
  const field = await saveField(client, { obstacleHeightM: 0 });
  await saveMission(system, client, field, {
    status: "draft",
    settings: { droneModelId: "air-3", altitudeM: 37, frontOverlapPct: 90 },
  });
  await phone.page.reload();

  await phone.readText("North 40");
  await phone.setConditions({ networkStatus: "offline" });
  await openPlanner(phone, "North 40");
  await phone.readText("assumes level ground");
  await phone.captureState("offline-without-terrain");

  await phone.setConditions({ networkStatus: "wifi" });
  await phone.page.unrouteAll();
  await phone.page.route(/\/weather\/wind/, async (route) => {
    const response = await route.fetch();
    const [current, ...later] = await response.json();
    await route.fulfill({
      response,
      json: [{ ...current, windSpeed80mMs: 10.7, windSpeed120mMs: 11 }, ...later],
    });
  });
  await phone.page.reload();
  await openPlanner(phone, "North 40");
  await phone.readText("Strong wind");
  await phone.readText("Follows the terrain");
  await phone.captureAllSizes("strong-wind");

  await selectOption(phone, "Weeds");
  await phone.getButton("Increase altitude").click({ clickCount: 20 });
  await phone.readText("60 m · 197 ft");
  await phone.captureState("too-high-for-purpose");

  await openDronePicker(phone);
  await phone.pressButton(/Mini 3 Pro/);
  await phone.pressButton(/DJI RC/);
  await phone.readText("can't fly a plan");
  await phone.captureState("unsupported-controller");

  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.pressButton(/North 40/);
  await phone.pressButton(/Air 3/);
  await phone.getButton("Export for DJI Fly").waitFor();
  await phone.getButton(/^Wind/).waitFor();
  await phone.captureState("export-only");
  await phone.pressButton("Decrease altitude");
  await phone.readText("The camera can't shoot this fast");
  await phone.captureAllSizes("unflyable");

  await expandPanel(phone);
  await phone.pressButton(/^Fly at/);
  // The estimates are dashes until the deferred replan has finished.
  await phone.page.getByText("–", { exact: true }).first().waitFor({ state: "detached" });
  await phone.captureState("expanded-after-footer-change");
}
