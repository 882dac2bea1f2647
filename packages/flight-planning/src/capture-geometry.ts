import { MISSION_LIMITS, type MissionSettings } from "@cropmap/contracts/mission-plan";
import { calculateFootprint, calculateGsdCm, type Footprint } from "./drones/camera.ts";
import { isPhotoTriggeredByApp } from "./drones/drone-model.ts";
import { getDroneModel, getPlanCamera } from "./drones/drone-models.ts";

/** The shutter speed that the motion blur limit assumes. */
export const EXPOSURE_SECONDS = 1 / 1000;
const MAX_MOTION_BLUR_PX = 1;

/** Two telemetry samples: the app can trigger a photo only when a sample arrives. */
const APP_TRIGGER_DELAY_SECONDS = 0.4;

export interface CaptureGeometry {
  footprint: Footprint;
  lineSpacingM: number;
  photoIntervalM: number;
  gsdCm: number;
}

export interface SpeedLimit {
  speedMs: number;
  cause: "drone" | "photo_interval" | "motion_blur";
}

export function calculateCaptureGeometry(settings: MissionSettings): CaptureGeometry {
  const camera = getPlanCamera(settings);
  const footprint = calculateFootprint(camera, settings.altitudeM);
  const gsdCm = calculateGsdCm(camera, settings.altitudeM);
  if (settings.pattern === "point_sampling") {
    // Overlapping samples would count plants twice.
    const spacingM = Math.max(settings.sampleSpacingM, footprint.widthM);
    return { footprint, gsdCm, lineSpacingM: spacingM, photoIntervalM: spacingM };
  }
  return {
    footprint,
    gsdCm,
    lineSpacingM: footprint.widthM * (1 - settings.sideOverlapPct / 100),
    photoIntervalM: footprint.heightM * (1 - settings.frontOverlapPct / 100),
  };
}

/** The lowest applicable limit, rounded down to 0.1 m/s. */
export function calculateSpeedLimit(settings: MissionSettings): SpeedLimit {
  const model = getDroneModel(settings.droneModelId);
  const limits: SpeedLimit[] = [{ cause: "drone", speedMs: model.maxSpeedMs }];
  if (settings.pattern === "mapping") {
    const { photoIntervalM, gsdCm } = calculateCaptureGeometry(settings);
    const triggerDelaySeconds = isPhotoTriggeredByApp(model) ? APP_TRIGGER_DELAY_SECONDS : 0;
    const minIntervalSeconds = getPlanCamera(settings).minIntervalSeconds + triggerDelaySeconds;
    limits.push(
      { cause: "photo_interval", speedMs: photoIntervalM / minIntervalSeconds },
      { cause: "motion_blur", speedMs: (MAX_MOTION_BLUR_PX * gsdCm) / 100 / EXPOSURE_SECONDS },
    );
  }
  const [{ cause, speedMs }] = limits.sort((a, b) => a.speedMs - b.speedMs);
  return { cause, speedMs: Math.floor(speedMs * 10) / 10 };
}

/** False if the camera requires a speed below the mission minimum. */
export function isFlyable(settings: MissionSettings): boolean {
  return calculateSpeedLimit(settings).speedMs >= MISSION_LIMITS.speedMs.min;
}
