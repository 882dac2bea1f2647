import type { Services } from "../../src/services/services.ts";
import { type SavedDrone, startDemoDrone } from "../drone-simulator/demo-drone.ts";
import type { DroneSimulator } from "../drone-simulator/drone-simulator.ts";
import {
  createSimulatedDevice,
  type SimulatedDevice,
} from "../simulated-device/simulated-device.ts";
import { previewFileSystem } from "./services/file-system.ts";

export interface Simulation {
  serverUrl: string;
  device: SimulatedDevice;
  droneSimulator: DroneSimulator;
  /** Called at each launch of the app. */
  connectDjiSdk: () => Services["djiSdk"];
}

declare global {
  interface Window {
    simulation?: Simulation;
  }
}

const DRONE_STORAGE_KEY = "simulated-drone";

function createSimulation(): Simulation {
  const serverUrl =
    new URLSearchParams(location.search).get("serverUrl") ?? import.meta.env.VITE_SERVER_URL;
  const device = createSimulatedDevice();
  const savedDrone: SavedDrone | null = JSON.parse(
    sessionStorage.getItem(DRONE_STORAGE_KEY) ?? "null",
  );
  const droneSimulator = startDemoDrone({
    serverUrl,
    device,
    savedDrone,
    fileSystem: previewFileSystem,
  });
  // The drone and its memory card survive a reload of the whole page.
  addEventListener("pagehide", () => {
    const { drone, conditions } = droneSimulator.world;
    sessionStorage.setItem(DRONE_STORAGE_KEY, JSON.stringify({ drone, conditions }));
  });
  return {
    serverUrl,
    device,
    droneSimulator,
    connectDjiSdk: () =>
      droneSimulator.world.conditions.isSdkMissing ? null : droneSimulator.connectSdk(),
  };
}

/** The simulation runs in the top window, so the drone keeps flying while the app's frame reloads. */
export function getSimulation(): Simulation {
  window.parent.simulation ??= createSimulation();
  return window.parent.simulation;
}
