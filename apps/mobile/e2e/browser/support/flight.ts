import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { createRectangle, FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { createDefaultSettings, getDroneModel, planMission } from "@cropmap/flight-planning";
import { calculateAreaHa, type LatLng } from "@cropmap/geo";
import { createField, createMission } from "../../../../server/test/support/records.ts";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { Conditions } from "../../../dev/drone-simulator/conditions.ts";
import type { FlightMode } from "../../../dev/drone-simulator/world.ts";
import type { Phone } from "./phone.ts";

export interface PlannedMissionOptions {
  settings?: Partial<MissionSettings>;
  fieldName?: string;
  homePoint?: LatLng;
}

/** Stores a square field in the middle of the simulated farm, with a planned mission. */
export async function savePlannedMission(
  client: TestClient,
  sideM: number,
  { settings = {}, fieldName = "North 40", homePoint = FARM_CENTER }: PlannedMissionOptions = {},
) {
  const boundary = createRectangle(FARM_CENTER, sideM, sideM);
  const field = createField({
    name: fieldName,
    boundary,
    areaHa: calculateAreaHa(boundary),
    obstacleHeightM: 0,
  });
  const { plan } = planMission({
    boundary,
    settings: {
      ...createDefaultSettings(getDroneModel(settings.droneModelId ?? "mavic-3m")),
      ...settings,
    },
    homePoint,
    obstacleHeightM: 0,
    elevationGrid: null,
  });
  const mission = createMission(field, { status: "ready", flownAt: null, plan });
  await client.saveRecord("field", field);
  await client.saveRecord("mission", mission);
  return mission;
}

export async function openPreflight(phone: Phone, fieldName = "North 40") {
  await phone.getText(fieldName).click();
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

export function setBatteryPct(phone: Phone, batteryPct: number) {
  return phone.page.evaluate((value) => {
    window.simulation!.droneSimulator.world.drone.batteryPct = value;
  }, batteryPct);
}

export function swapBattery(phone: Phone, batteryPct: number) {
  return phone.page.evaluate(
    (value) => window.simulation!.droneSimulator.swapBattery(value),
    batteryPct,
  );
}

const MAX_FLIGHT_SECONDS = 3600;

interface FlightLimits {
  seconds?: number;
  photoCount?: number;
  flightMode?: FlightMode;
}

/** Advances the simulator until it reaches one of `limits`. Use it with a `timeScale` of 0. */
export function flyUntil(
  phone: Phone,
  { seconds = MAX_FLIGHT_SECONDS, photoCount = Infinity, flightMode }: FlightLimits,
) {
  return phone.page.evaluate(
    async (limits) => {
      const { world, runTick } = window.simulation!.droneSimulator;
      const endMillis = world.drone.elapsedMillis + limits.seconds * 1000;
      for (let tickIndex = 0; world.drone.elapsedMillis < endMillis; tickIndex++) {
        if (
          world.drone.captures.length >= limits.photoCount ||
          world.drone.flightMode === limits.flightMode
        )
          return;
        runTick();
        // Lets the app's pending commands and saves settle.
        if (tickIndex % 250 === 0) await new Promise((resolve) => setTimeout(resolve));
      }
    },
    { seconds, photoCount, flightMode },
  );
}

/** Confirms a requested take-off. From then on, the flight advances only by `flyUntil`. */
export async function confirmTakeoff(phone: Phone) {
  await setDroneConditions(phone, { timeScale: 0 });
  await phone.pressButton("Take off now");
  await phone.page.waitForFunction(() => window.simulation!.droneSimulator.world.drone.areMotorsOn);
  await flyUntil(phone, { seconds: 1 });
  await phone.getButton("Return home").waitFor();
}
