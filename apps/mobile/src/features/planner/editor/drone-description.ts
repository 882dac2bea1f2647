import { type ControllerId, type DroneModel, getFlightMethod } from "@cropmap/flight-planning";
import { uniq } from "es-toolkit";
import type { Services } from "../../../services/services.ts";
import { getFlightOptions } from "../flight-options.ts";

/** How this device flies a plan with `model` and the controller, in the user's words. */
export function describeFlightMethod(
  model: DroneModel,
  controllerId: ControllerId,
  services: Pick<Services, "djiSdk">,
): string {
  const { canFlyLive, exportAppName } = getFlightOptions(
    { droneModelId: model.id, controllerId },
    services,
  );
  const method = getFlightMethod(model, controllerId);
  if (canFlyLive) {
    return method === "virtual_stick"
      ? "Steered by this app, which must stay open"
      : "Flies from this app";
  }
  if (exportAppName) return `Flies an exported plan in ${exportAppName}`;
  return method
    ? "Needs this app on Android"
    : "Can't fly a plan. Fly by hand and import the photos";
}

/** One description if the choice of controller makes no difference on this device. */
export function listFlightMethodDescriptions(
  model: DroneModel,
  services: Pick<Services, "djiSdk">,
): string[] {
  return uniq(
    model.controllerIds.map((controllerId) => describeFlightMethod(model, controllerId, services)),
  );
}
