/** Kept apart from the planner's model table, so that a simulated flight tests that table. */
export interface DroneProfile {
  name: string;
  productType: string;
  cameraType: string;
  firmwareVersion: string;
  /** From a full battery to an empty one, at or below `cruiseSpeedMs`. */
  enduranceMinutes: number;
  cruiseSpeedMs: number;
  maxAirspeedMs: number;
  minPhotoIntervalMillis: number;
  fullResolutionIntervalMillis: number;
  hasWaypointMissions: boolean;
  /** Without it, a `multipleDistance` trigger takes one photo. */
  hasDistanceTrigger: boolean;
  hasBandCameras: boolean;
  requiresLandingConfirmation: boolean;
}

const MINI = {
  cruiseSpeedMs: 11.5,
  maxAirspeedMs: 16,
  minPhotoIntervalMillis: 2000,
  fullResolutionIntervalMillis: 2000,
  hasDistanceTrigger: false,
  hasBandCameras: false,
};

export const DRONE_PROFILES = {
  "mavic-3m": {
    name: "Mavic 3M",
    productType: "DJI_MAVIC_3_ENTERPRISE_SERIES",
    cameraType: "M3M",
    firmwareVersion: "10.01.00",
    enduranceMinutes: 34,
    cruiseSpeedMs: 15,
    maxAirspeedMs: 21,
    minPhotoIntervalMillis: 700,
    fullResolutionIntervalMillis: 700,
    hasWaypointMissions: true,
    hasDistanceTrigger: true,
    hasBandCameras: true,
    requiresLandingConfirmation: false,
  },
  "mini-4-pro": {
    ...MINI,
    name: "Mini 4 Pro",
    productType: "DJI_MINI_4_PRO",
    cameraType: "DJI_MINI_4_PRO",
    firmwareVersion: "01.00.09",
    enduranceMinutes: 27,
    fullResolutionIntervalMillis: 5000,
    hasWaypointMissions: true,
    requiresLandingConfirmation: false,
  },
  "mini-3": {
    ...MINI,
    name: "Mini 3",
    productType: "DJI_MINI_3",
    cameraType: "DJI_MINI_3",
    firmwareVersion: "01.00.05",
    enduranceMinutes: 30,
    hasWaypointMissions: false,
    requiresLandingConfirmation: true,
  },
  unsupported: {
    ...MINI,
    name: "Unsupported",
    productType: "DJI_MATRICE_4D_SERIES",
    cameraType: "M4TD",
    firmwareVersion: "13.00.00",
    enduranceMinutes: 40,
    hasWaypointMissions: false,
    requiresLandingConfirmation: false,
  },
} satisfies Record<string, DroneProfile>;

export type SimulatedModelId = keyof typeof DRONE_PROFILES;

export const SIMULATED_MODEL_IDS = Object.keys(DRONE_PROFILES) as SimulatedModelId[];
