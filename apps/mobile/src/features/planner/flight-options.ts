import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { findDroneModel, getFlightMethod, type WpmlDialect } from "@cropmap/flight-planning";
import type { Services } from "../../services/services.ts";

export type DroneSelection = Pick<MissionSettings, "droneModelId" | "controllerId">;

const DJI_APP_NAMES: Record<WpmlDialect, string> = {
  pilot_2: "DJI Pilot 2",
  dji_fly: "DJI Fly",
};

export interface FlightOptions {
  canFlyLive: boolean;
  /** The DJI app that flies an exported plan, or null if there is none. */
  exportAppName: string | null;
}

/** What this device can do with the drone and its controller. */
export function getFlightOptions(
  { droneModelId, controllerId }: DroneSelection,
  { djiSdk }: Pick<Services, "djiSdk">,
): FlightOptions {
  const model = findDroneModel(droneModelId);
  const method = model && getFlightMethod(model, controllerId);
  return {
    canFlyLive: djiSdk !== null && (method === "waypoint" || method === "virtual_stick"),
    exportAppName: model?.wpml ? DJI_APP_NAMES[model.wpml.dialect] : null,
  };
}
