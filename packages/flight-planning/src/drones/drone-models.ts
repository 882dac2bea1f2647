import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import type { Camera } from "./camera.ts";
import { CONSUMER_MODELS } from "./consumer-models.ts";
import type { DroneModel, SdkTypes } from "./drone-model.ts";
import { ENTERPRISE_MODELS } from "./enterprise-models.ts";

export const DRONE_MODELS: DroneModel[] = [...ENTERPRISE_MODELS, ...CONSUMER_MODELS];

export function findDroneModel(droneModelId: string): DroneModel | undefined {
  return DRONE_MODELS.find((model) => model.id === droneModelId);
}

export function getDroneModel(droneModelId: string): DroneModel {
  const model = findDroneModel(droneModelId);
  if (!model) throw new RangeError(`Unknown droneModelId "${droneModelId}"`);
  return model;
}

export function findDroneModelBySdkTypes(types: SdkTypes): DroneModel | undefined {
  return DRONE_MODELS.find(
    ({ sdk }) => sdk?.productType === types.productType && sdk.cameraType === types.cameraType,
  );
}

export type CameraSelection = Pick<MissionSettings, "droneModelId" | "captureType" | "pattern">;

/** The capture mode that determines the footprint, resolution and photo rate of a mission. */
export function getPlanCamera({ droneModelId, captureType, pattern }: CameraSelection): Camera {
  const { rgb, fullResolution = rgb, multispectral } = getDroneModel(droneModelId).cameras;
  if (captureType === "rgb") return pattern === "point_sampling" ? fullResolution : rgb;
  if (!multispectral) throw new RangeError(`"${droneModelId}" has no multispectral camera`);
  return multispectral;
}
