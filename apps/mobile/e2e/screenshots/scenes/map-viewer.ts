import { DEMO_AREA } from "@cropmap/farm-simulator/landscape";
import { getPolygonBounds } from "@cropmap/geo";
import { createMission, createProduct } from "../../../../server/test/support/records.ts";
import { denyPermission, expandPanel, selectOption } from "../support/actions.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
  writeMissionState,
} from "../support/farm-records.ts";
import { createSenecaClient, createSimulatedFlightClient } from "../support/processed-flights.ts";
import type { SceneContext } from "../support/scene.ts";

/** The position at the given fractions of `DEMO_AREA`, from its southwest corner. */
function getDemoPosition(eastFraction: number, northFraction: number) {
  const [west, south, east, north] = getPolygonBounds(DEMO_AREA);
  return { lng: west + (east - west) * eastFraction, lat: south + (north - south) * northFraction };
}

export async function captureMapViewer({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createSimulatedFlightClient(system));
  await phone.pressButton(/North 40/);
  await phone.setConditions({
    locationFix: { ...getDemoPosition(0.6, 0.2), accuracyM: 3 },
    headingDeg: 330,
  });
  await phone.readText("Saved for offline");
  await phone.captureAllSizes("field-detail");

  await phone.pressButton("Saved for offline");
  await phone.captureState("saved-for-offline");
  await phone.pressButton("Close");

  await phone.pressButton(/^Orthomosaic/);
  await phone.readText("Opacity");
  await phone.captureState("photo");

  await selectOption(phone, "Plants");
  await phone.captureAllSizes("plants");
  await phone.pressButton("See the plants");
  await phone.readText("Mark counted plants");
  await phone.captureState("counted-plants");
  await phone.pressButton("Close");

  await selectOption(phone, "NDVI");
  await phone.tapMap(getDemoPosition(0.3, 0.55));
  await phone.readText("NDVI ·");
  await phone.captureAllSizes("ndvi");
  await phone.pressButton("Clear selection");

  await selectOption(phone, "Weeds");
  await phone.captureState("weeds");
  await phone.pressButton("Nearest patch");
  await phone.captureAllSizes("guidance");
  await phone.pressButton("Stop navigating");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.captureState("offline");
  await expandPanel(phone);
  await phone.captureState("weed-patches");
}

export async function captureUnfinishedMaps({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client, { name: LONG_FIELD_NAME });
  const mission = await client.saveRecord("mission", createMission(field));
  await writeMissionState(system, client, { ...mission, status: "processing" }, [
    createProduct(mission, { status: "processing", progress: RENDERING_PROGRESS }),
    createProduct(mission, { type: "ndvi", status: "queued" }),
    createProduct(mission, {
      type: "plant_count",
      status: "ready",
      stats: { noResultReason: "closed_canopy" },
    }),
    createProduct(mission, { type: "weeds", status: "failed", failureReason: FAILURE_REASON }),
  ]);
  const phone = await openPhone(client);
  await phone.getText(LONG_FIELD_NAME).click();
  await phone.waitForMap();
  await phone.captureAllSizes("field-detail");

  await phone.pressButton("More actions");
  await phone.pressButton("Open map");
  await selectOption(phone, "Photo");
  await phone.captureState("processing");
  await selectOption(phone, "NDVI");
  await phone.captureState("queued");
  await selectOption(phone, "Plants");
  await phone.captureState("no-result");
  await selectOption(phone, "Weeds");
  await phone.captureState("failed");

  await denyPermission(phone, "location");
  await phone.captureState("location-denied");
}

export async function captureSenecaMosaic({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await createSenecaClient(system));
  await phone.pressButton(/Seneca/);
  await phone.readText("Saved for offline");
  await phone.captureState("field-detail");

  await phone.pressButton(/^Orthomosaic/);
  await phone.readText("Opacity");
  await phone.captureAllSizes("photo");
}
