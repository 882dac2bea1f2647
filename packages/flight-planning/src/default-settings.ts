import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { DEFAULT_SETTINGS } from "@cropmap/contracts/settings";
import type { DroneModel } from "./drones/drone-model.ts";

/** An RGB mapping mission. */
export function createDefaultSettings(model: DroneModel): MissionSettings {
  return {
    droneModelId: model.id,
    controllerId: model.controllerIds[0],
    pattern: "mapping",
    captureType: "rgb",
    altitudeM: 100,
    returnAltitudeM: 60,
    frontOverlapPct: DEFAULT_SETTINGS.defaultFrontOverlapPct,
    sideOverlapPct: DEFAULT_SETTINGS.defaultSideOverlapPct,
    sampleSpacingM: 65,
    speedMs: 10,
    headingDeg: null,
  };
}
