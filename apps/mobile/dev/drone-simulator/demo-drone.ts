import { FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { SYSTEM_CLOCK } from "../../src/drone/clock.ts";
import type { FileSystem } from "../../src/services/file-system.ts";
import type { SimulatedDevice } from "../simulated-device/simulated-device.ts";
import { DEFAULT_CONDITIONS } from "./conditions.ts";
import {
  type DroneSimulator,
  type DroneSimulatorOptions,
  startDroneSimulator,
} from "./drone-simulator.ts";
import { createFarmPhotoSource } from "./farm-photo-source.ts";
import { createDrone } from "./world.ts";

const DEMO_TIME_SCALE = 10;

export type SavedDrone = Pick<DroneSimulatorOptions, "drone" | "conditions">;

interface DemoDroneOptions {
  serverUrl: string;
  device: SimulatedDevice;
  fileSystem: FileSystem;
  savedDrone?: SavedDrone | null;
}

/** The native module takes absolute paths, and `FileSystem` relative ones. */
export function createFileAccess(
  fileSystem: FileSystem,
): Pick<DroneSimulatorOptions, "readFile" | "writeFile"> {
  const toRelativePath = (absolutePath: string): string =>
    absolutePath.slice(fileSystem.getAbsolutePath("").length);
  return {
    readFile: (absolutePath) => fileSystem.readBytes(toRelativePath(absolutePath)),
    writeFile: (absolutePath, bytes) => fileSystem.writeBytes(toRelativePath(absolutePath), bytes),
  };
}

/** A drone over the simulated farm, in real time. On the ground it stays with the phone. */
export function startDemoDrone({
  serverUrl,
  device,
  fileSystem,
  savedDrone,
}: DemoDroneOptions): DroneSimulator {
  let { locationFix } = device.getConditions();
  const droneSimulator = startDroneSimulator({
    drone: createDrone(locationFix ?? FARM_CENTER),
    conditions: { ...DEFAULT_CONDITIONS, timeScale: DEMO_TIME_SCALE },
    ...savedDrone,
    ...createFileAccess(fileSystem),
    clock: SYSTEM_CLOCK,
    photoSource: createFarmPhotoSource(serverUrl),
    getRandom: Math.random,
  });
  device.subscribeToConditions(() => {
    const previousFix = locationFix;
    ({ locationFix } = device.getConditions());
    if (locationFix && locationFix !== previousFix) droneSimulator.moveDrone(locationFix);
  });
  return droneSimulator;
}
