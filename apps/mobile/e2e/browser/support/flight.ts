import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { createRectangle, FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { createDefaultSettings, getDroneModel, planMission } from "@cropmap/flight-planning";
import { calculateAreaHa } from "@cropmap/geo";
import { createField, createMission } from "../../../../server/test/support/records.ts";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { Conditions } from "../../../dev/drone-simulator/conditions.ts";
import type { Phone } from "./phone.ts";

/** Stores the field "North 40" around the simulated drone, with a planned mission. */
export async function savePlannedMission(
  client: TestClient,
  sideM: number,
  settings: Partial<MissionSettings> = {},
) {
  const boundary = createRectangle(FARM_CENTER, sideM, sideM);
  const field = createField({ boundary, areaHa: calculateAreaHa(boundary), obstacleHeightM: 0 });
  const { plan } = planMission({
    boundary,
    settings: {
      ...createDefaultSettings(getDroneModel(settings.droneModelId ?? "mavic-3m")),
      ...settings,
    },
    homePoint: FARM_CENTER,
    obstacleHeightM: 0,
    elevationGrid: null,
  });
  const mission = createMission(field, { status: "ready", flownAt: null, plan });
  await client.saveRecord("field", field);
  await client.saveRecord("mission", mission);
  return mission;
}

export async function openPreflight(phone: Phone) {
  await phone.getText("North 40").click();
  await phone.pressButton(/ ft · /);
  await phone.pressButton("Preflight");
}

export function setDroneConditions(phone: Phone, changes: Partial<Conditions>) {
  return phone.page.evaluate(
    (conditions) =>
      void Object.assign(window.simulation!.droneSimulator.world.conditions, conditions),
    changes,
  );
}

export function readCaptures(phone: Phone) {
  return phone.page.evaluate(() => window.simulation!.droneSimulator.world.drone.captures);
}
