import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import type { WpmlProfile } from "../drones/drone-model.ts";
import { getDroneModel } from "../drones/drone-models.ts";
import type { BatteryRoute } from "../route/battery-route.ts";

/** The content of one KMZ. */
export interface Wayline {
  plan: MissionPlan;
  route: BatteryRoute;
  wpml: WpmlProfile;
}

/** `payloadEnumValue` of the Matrice 30 and 30T, which name their visible-light lenses separately. */
const WIDE_LENS_PAYLOAD_TYPES = [52, 53];

/** The lenses that store a file at each capture. DJI's parser requires the spelling "visable". */
export function getLensTokens({ plan, wpml }: Wayline): string {
  if (plan.captureType === "multispectral") return "visable,narrow_band";
  const hasWideLens =
    wpml.dialect === "pilot_2" && WIDE_LENS_PAYLOAD_TYPES.includes(wpml.payloadType);
  return hasWideLens ? "wide" : "visable";
}

export function getWpmlProfile({ droneModelId }: MissionPlan): WpmlProfile {
  const { wpml } = getDroneModel(droneModelId);
  if (!wpml) throw new RangeError(`"${droneModelId}" cannot execute a KMZ`);
  return wpml;
}
