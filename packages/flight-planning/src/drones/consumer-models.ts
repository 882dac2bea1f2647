import {
  createUnbinnedMode,
  FOUR_THIRDS_20MP,
  MAVIC_4_PRO_25MP,
  MINI_12MP,
  ONE_INCH_12MP,
} from "./camera-specifications.ts";
import type { DroneModel, WpmlProfile } from "./drone-model.ts";

/** The RC 2 resets a mission's speed to 2.5 m/s when it exceeds 12 m/s. */
const MAX_SPEED_MS = 11.5;

const DJI_FLY: WpmlProfile = { dialect: "dji_fly", droneType: 68, droneSubtype: 0 };

const MINI_CAMERAS = { rgb: MINI_12MP, fullResolution: createUnbinnedMode(MINI_12MP) };
const ONE_INCH_CAMERAS = { rgb: ONE_INCH_12MP, fullResolution: createUnbinnedMode(ONE_INCH_12MP) };
const MAVIC_3_CAMERAS = {
  rgb: { ...FOUR_THIRDS_20MP, minIntervalSeconds: 2, bytesPerCapture: 11e6 },
};

export const CONSUMER_MODELS: DroneModel[] = [
  {
    id: "mini-5-pro",
    name: "Mini 5 Pro",
    sdk: null,
    controllerIds: ["rc-2", "rc-n3"],
    wpml: DJI_FLY,
    cameras: ONE_INCH_CAMERAS,
    ratedFlightMinutes: 36,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 12,
  },
  {
    id: "mini-4-pro",
    name: "Mini 4 Pro",
    sdk: { productType: "DJI_MINI_4_PRO", cameraType: "DJI_MINI_4_PRO", flightMethod: "waypoint" },
    controllerIds: ["rc-n2", "rc-n3", "rc-2"],
    wpml: DJI_FLY,
    cameras: MINI_CAMERAS,
    ratedFlightMinutes: 34,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 10.7,
  },
  {
    id: "mini-3-pro",
    name: "Mini 3 Pro",
    sdk: {
      productType: "DJI_MINI_3_PRO",
      cameraType: "DJI_MINI_3_PRO",
      flightMethod: "virtual_stick",
    },
    controllerIds: ["rc-n1", "rc-pro", "rc"],
    wpml: null,
    cameras: MINI_CAMERAS,
    ratedFlightMinutes: 34,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 10.7,
  },
  {
    id: "mini-3",
    name: "Mini 3",
    sdk: { productType: "DJI_MINI_3", cameraType: "DJI_MINI_3", flightMethod: "virtual_stick" },
    controllerIds: ["rc-n1", "rc"],
    wpml: null,
    cameras: { rgb: { ...MINI_12MP, widthPx: 4000, heightPx: 3000 } },
    ratedFlightMinutes: 38,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 10.7,
  },
  {
    id: "air-3s",
    name: "Air 3S",
    sdk: null,
    controllerIds: ["rc-2", "rc-n3"],
    wpml: DJI_FLY,
    cameras: ONE_INCH_CAMERAS,
    ratedFlightMinutes: 45,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 12,
  },
  {
    id: "air-3",
    name: "Air 3",
    sdk: null,
    controllerIds: ["rc-2", "rc-n2"],
    wpml: DJI_FLY,
    cameras: MINI_CAMERAS,
    ratedFlightMinutes: 46,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 12,
  },
  {
    id: "mavic-4-pro",
    name: "Mavic 4 Pro",
    sdk: null,
    controllerIds: ["rc-2", "rc-pro-2"],
    wpml: DJI_FLY,
    cameras: { rgb: MAVIC_4_PRO_25MP },
    ratedFlightMinutes: 51,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 12,
  },
  {
    id: "mavic-3-pro",
    name: "Mavic 3 Pro",
    sdk: null,
    controllerIds: ["rc", "rc-pro", "rc-n1"],
    wpml: DJI_FLY,
    cameras: MAVIC_3_CAMERAS,
    ratedFlightMinutes: 43,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 12,
  },
  {
    id: "mavic-3-classic",
    name: "Mavic 3 Classic",
    sdk: null,
    controllerIds: ["rc", "rc-pro", "rc-n1"],
    wpml: DJI_FLY,
    cameras: MAVIC_3_CAMERAS,
    ratedFlightMinutes: 46,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 12,
  },
  {
    id: "mavic-3",
    name: "Mavic 3",
    sdk: null,
    controllerIds: ["rc", "rc-pro", "rc-n1"],
    wpml: DJI_FLY,
    cameras: MAVIC_3_CAMERAS,
    ratedFlightMinutes: 46,
    maxSpeedMs: MAX_SPEED_MS,
    maxWindMs: 12,
  },
];
