import type { Camera } from "./camera.ts";

export type LiveFlightMethod = "waypoint" | "virtual_stick";
export type FlightMethod = LiveFlightMethod | "kmz_export";

export const CONTROLLERS = {
  "rc-n1": { name: "RC-N1", supportsSdk: true },
  "rc-n2": { name: "RC-N2", supportsSdk: true },
  "rc-n3": { name: "RC-N3", supportsSdk: true },
  "rc-pro": { name: "RC Pro", supportsSdk: true },
  "rc-pro-enterprise": { name: "RC Pro Enterprise", supportsSdk: true },
  "rc-plus": { name: "RC Plus", supportsSdk: true },
  "rc-plus-2": { name: "RC Plus 2", supportsSdk: true },
  rc: { name: "DJI RC", supportsSdk: false },
  "rc-2": { name: "RC 2", supportsSdk: false },
  "rc-pro-2": { name: "RC Pro 2", supportsSdk: false },
} as const;
export type ControllerId = keyof typeof CONTROLLERS;

/** Names of the Mobile SDK's `ProductType` and `CameraType` constants. */
export interface SdkTypes {
  productType: string;
  cameraType: string;
}

/** The numbers are WPML's `droneEnumValue`, `droneSubEnumValue` and `payloadEnumValue`. */
export type WpmlProfile =
  | { dialect: "pilot_2"; droneType: number; droneSubtype: number; payloadType: number }
  | { dialect: "dji_fly"; droneType: number; droneSubtype: number };
export type WpmlDialect = WpmlProfile["dialect"];

export interface DroneModel {
  id: string;
  name: string;
  /** Null if the Mobile SDK does not support the drone. */
  sdk: (SdkTypes & { flightMethod: LiveFlightMethod }) | null;
  /** The first is the default. */
  controllerIds: ControllerId[];
  /** Null if the firmware cannot execute a KMZ. */
  wpml: WpmlProfile | null;
  cameras: { rgb: Camera; fullResolution?: Camera; multispectral?: Camera };
  ratedFlightMinutes: number;
  /** The limit for missions, which is below the sport-mode speed. */
  maxSpeedMs: number;
  maxWindMs: number;
}

const PRACTICAL_ENDURANCE_FRACTION = 0.8;

/** Endurance at mapping speed, from a full battery to an empty one. */
export function getModelFlightMinutes(model: DroneModel): number {
  return model.ratedFlightMinutes * PRACTICAL_ENDURANCE_FRACTION;
}

/** The preferred method of the combination, or null if it cannot fly a mission. */
export function getFlightMethod(model: DroneModel, controllerId: string): FlightMethod | null {
  const supportsSdk = model.controllerIds.some(
    (id) => id === controllerId && CONTROLLERS[id].supportsSdk,
  );
  if (model.sdk && supportsSdk) return model.sdk.flightMethod;
  return model.wpml ? "kmz_export" : null;
}

/** True if the drone has no distance trigger, so that a live flight shoots through the SDK. */
export function isPhotoTriggeredByApp(model: DroneModel): boolean {
  return model.sdk !== null && model.wpml?.dialect !== "pilot_2";
}
