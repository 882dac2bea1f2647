import type { Scene } from "../../support/scene.ts";
import { captureFlightAlerts } from "./alerts.ts";
import { captureBatterySwap } from "./battery-swap.ts";
import { captureFlightMonitor } from "./monitor.ts";
import { captureFlightTakeover } from "./other-device.ts";
import { capturePreflight, capturePreflightProblems } from "./preflight.ts";
import { capturePhotoTransfer } from "./transfer.ts";
import { captureVirtualStickFlight } from "./virtual-stick.ts";

export const FLIGHT_SCENES: Record<string, Scene> = {
  preflight: capturePreflight,
  "preflight-problems": capturePreflightProblems,
  "flight-monitor": captureFlightMonitor,
  "flight-alerts": captureFlightAlerts,
  "battery-swap": captureBatterySwap,
  "virtual-stick": captureVirtualStickFlight,
  "photo-transfer": capturePhotoTransfer,
  "flight-takeover": captureFlightTakeover,
};
