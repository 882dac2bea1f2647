import type { Services } from "../../src/services/services.ts";
import {
  createSimulatedDevice,
  type SimulatedDevice,
} from "../simulated-device/simulated-device.ts";

export interface Simulation {
  serverUrl: string;
  device: SimulatedDevice;
  /** Called at each launch of the app. */
  connectDjiSdk: () => Services["djiSdk"];
}

declare global {
  interface Window {
    simulation?: Simulation;
  }
}

function createSimulation(): Simulation {
  const serverUrl =
    new URLSearchParams(location.search).get("serverUrl") ?? import.meta.env.VITE_SERVER_URL;
  return { serverUrl, device: createSimulatedDevice(), connectDjiSdk: () => null };
}

/** The simulation lives in the top window, so the drone keeps flying while the app's frame reloads. */
export function getSimulation(): Simulation {
  window.parent.simulation ??= createSimulation();
  return window.parent.simulation;
}
