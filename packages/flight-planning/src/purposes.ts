import { MISSION_LIMITS, type MissionSettings } from "@cropmap/contracts/mission-plan";
import {
  type FlightDescription,
  getMaxWeedGsdCm,
  listAvailableProducts,
} from "@cropmap/contracts/product-availability";
import { calculateGsdCm } from "./drones/camera.ts";
import { getDroneModel, getPlanCamera } from "./drones/drone-models.ts";
import { getMinAltitudeM } from "./terrain/clearance.ts";

export type MissionPurpose = "field_map" | "crop_health" | "plant_count" | "weeds";

interface FieldConditions {
  crop: string | null;
  obstacleHeightM: number | null;
}

const TARGET_GSD_CM: Record<MissionPurpose, number> = {
  field_map: 2.8,
  crop_health: 5,
  plant_count: 0.4,
  weeds: 1.2,
};

/** The weed preset stays this far within the crop's limit, to allow for altitude error. */
const WEED_LIMIT_FRACTION = 0.8;
const ALTITUDE_STEP_M = 5;

function getTargetGsdCm(purpose: MissionPurpose, crop: string | null): number {
  const weedLimitCm = purpose === "weeds" ? getMaxWeedGsdCm(crop) : null;
  return weedLimitCm === null ? TARGET_GSD_CM[purpose] : weedLimitCm * WEED_LIMIT_FRACTION;
}

/** Sets the pattern, capture type and altitude that suit `purpose` on the selected drone. */
export function applyPurpose(
  settings: MissionSettings,
  purpose: MissionPurpose,
  field: FieldConditions,
): MissionSettings {
  const { multispectral } = getDroneModel(settings.droneModelId).cameras;
  const preset: MissionSettings = {
    ...settings,
    pattern: purpose === "plant_count" ? "point_sampling" : "mapping",
    captureType: purpose === "crop_health" && multispectral ? "multispectral" : "rgb",
  };
  const idealAltitudeM =
    getTargetGsdCm(purpose, field.crop) / calculateGsdCm(getPlanCamera(preset), 1);
  const roundedAltitudeM = Math.floor(idealAltitudeM / ALTITUDE_STEP_M) * ALTITUDE_STEP_M;
  const clearAltitudeM = Math.max(roundedAltitudeM, getMinAltitudeM(field.obstacleHeightM));
  return { ...preset, altitudeM: Math.min(clearAltitudeM, MISSION_LIMITS.altitudeM.max) };
}

/** The input of the product availability rules, for a mission that is not flown yet. */
export function describeFlight(settings: MissionSettings, crop: string | null): FlightDescription {
  return {
    pattern: settings.pattern,
    gsdCm: calculateGsdCm(getPlanCamera({ ...settings, captureType: "rgb" }), settings.altitudeM),
    bands: settings.captureType === "multispectral" ? ["rgb", "red", "nir"] : ["rgb"],
    crop,
  };
}

/** The purpose that saved `settings` serve best. */
export function inferPurpose(settings: MissionSettings, crop: string | null): MissionPurpose {
  if (settings.pattern === "point_sampling") return "plant_count";
  if (settings.captureType === "multispectral") return "crop_health";
  const flight = describeFlight(settings, crop);
  if (flight.gsdCm > TARGET_GSD_CM.field_map) return "crop_health";
  return listAvailableProducts(flight).includes("weeds") ? "weeds" : "field_map";
}
