import { FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { createLocalProjection } from "@cropmap/geo";
import {
  confirmTakeoff,
  openPreflight,
  type PlannedMissionOptions,
  savePlannedMission,
} from "../../../browser/support/flight.ts";
import type { SceneContext } from "../../support/scene.ts";

/** Opens Preflight for a square field, with the drone just south of it. */
export async function openChecklist(
  { system, openPhone }: SceneContext,
  sideM: number,
  options: PlannedMissionOptions = {},
) {
  const homePoint = createLocalProjection(FARM_CENTER).toLatLng({
    eastM: 0,
    northM: -0.56 * sideM,
  });
  const client = await system.createClient();
  await savePlannedMission(client, sideM, {
    ...options,
    homePoint,
    settings: { headingDeg: 0, ...options.settings },
  });
  const phone = await openPhone(client);
  await phone.readText("Fields");
  await phone.setConditions({ locationFix: { ...homePoint, accuracyM: 3 } });
  await openPreflight(phone, options.fieldName);
  return phone;
}

export async function startFlight(
  context: SceneContext,
  sideM: number,
  options?: PlannedMissionOptions,
) {
  const phone = await openChecklist(context, sideM, options);
  await phone.pressButton("Take off");
  await confirmTakeoff(phone);
  return phone;
}
