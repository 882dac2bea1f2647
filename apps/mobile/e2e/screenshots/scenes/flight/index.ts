import type { Scene } from "../../support/scene.ts";
import { captureFlightAlerts, captureSaveFailure } from "./alerts.ts";
import { captureBatterySwap } from "./battery-swap.ts";
import { captureFlightInterruptions } from "./interruptions.ts";
import { captureFlightMonitor } from "./monitor.ts";
import { captureFlightTakeover } from "./other-device.ts";
import { capturePreflight, capturePreflightProblems } from "./preflight.ts";
import { captureObstacleProblem, captureSetupProblems } from "./preflight-setup.ts";
import { capturePhotoTransfer } from "./transfer.ts";
import { captureVirtualStickFlight } from "./virtual-stick.ts";

export const FLIGHT_SCENES: Record<string, Scene> = {
  preflight: capturePreflight,
  "preflight-problems": capturePreflightProblems,
  "preflight-setup": captureSetupProblems,
  "preflight-obstacle": captureObstacleProblem,
  "flight-monitor": captureFlightMonitor,
  "flight-alerts": captureFlightAlerts,
  "flight-interruptions": captureFlightInterruptions,
  "flight-save-failure": captureSaveFailure,
  "battery-swap": captureBatterySwap,
  "virtual-stick": captureVirtualStickFlight,
  "photo-transfer": capturePhotoTransfer,
  "flight-takeover": captureFlightTakeover,
};
