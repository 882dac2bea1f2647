import { createRectangle, FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { createLocalProjection } from "@cropmap/geo";
import { createField } from "../../../../../server/test/support/records.ts";
import { DEFAULT_CONDITIONS } from "../../../../dev/drone-simulator/conditions.ts";
import {
  openPreflight,
  savePlannedMission,
  setDroneConditions,
  swapBattery,
} from "../../../browser/support/flight.ts";
import type { SceneContext } from "../../support/scene.ts";
import { openChecklist } from "./setup.ts";

const FIELD_SIDE_M = 400;

const PROBLEMS = [
  ["firmware-unreadable", { refusedCommand: "getFirmwareVersion" }, "update its firmware"],
  ["card-unreadable", { refusedCommand: "listMediaFiles" }, "Take the memory card out"],
  ["card-full", { cardCapacityMb: 300 }, "Put in a card with more room"],
  ["home-not-set", { satelliteCount: 3 }, "until it records its home point"],
  ["return-height-refused", { heightLimitM: 40 }, "didn't accept its return settings"],
  ["distance-limit", { distanceLimitM: 200 }, "Raise the max distance"],
] as const;

/** The checklist's problems with a connected drone's settings, card and position. */
export async function captureSetupProblems(context: SceneContext) {
  const phone = await openChecklist(context, FIELD_SIDE_M);
  await phone.readText("Ready to fly");
  for (const [stateName, conditions, expectedText] of PROBLEMS) {
    await setDroneConditions(phone, { ...DEFAULT_CONDITIONS, ...conditions });
    // The checklist configures the drone again after a power cycle.
    await swapBattery(phone, 100);
    await phone.readText(expectedText);
    await phone.captureState(stateName);
  }

  await setDroneConditions(phone, DEFAULT_CONDITIONS);
  const distantPoint = createLocalProjection(FARM_CENTER).toLatLng({ eastM: 0, northM: -8000 });
  await phone.setConditions({ locationFix: { ...distantPoint, accuracyM: 3 } });
  await phone.readText("Carry the drone closer");
  await phone.captureState("home-far");

  await phone.setConditions({ locationFix: { ...FARM_CENTER, accuracyM: 3 } });
  await phone.readText("Ready to fly");
  await phone.page.evaluate(() => {
    const { drone } = window.simulation!.droneSimulator.world;
    drone.areMotorsOn = true;
    drone.flightMode = "AUTO_TAKE_OFF";
  });
  await phone.readText("Land the drone first");
  await phone.captureState("airborne");
}

/** Another device records a tall obstacle while the checklist is open. */
export async function captureObstacleProblem({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const { fieldId } = await savePlannedMission(client, FIELD_SIDE_M, {
    settings: { altitudeM: 60 },
  });
  const phone = await openPhone(await system.createClient(client.user.email));
  await openPreflight(phone);
  await phone.readText("Ready to fly");

  await phone.setConditions({ networkStatus: "offline" });
  await client.saveRecord(
    "field",
    createField({
      id: fieldId,
      name: "North 40",
      boundary: createRectangle(FARM_CENTER, FIELD_SIDE_M, FIELD_SIDE_M),
      obstacleHeightM: 55,
      updatedAt: new Date().toISOString(),
    }),
  );
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.readText("Flight too low");
  await phone.captureAllSizes("flight-too-low");
}
