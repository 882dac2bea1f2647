import type { ElevationGrid } from "@cropmap/contracts/elevation";
import type { Mutex } from "es-toolkit";
import type { AccountStorage } from "../database/account-storage.ts";
import type { LiveState } from "./live-state.ts";
import type { SdkClient } from "./sdk-client.ts";

export interface FlightStorage extends AccountStorage {
  deviceId: string;
  readElevationGrid: (fieldId: string) => Promise<ElevationGrid | null>;
}

/** What the parts of the drone controller share. */
export interface DroneContext extends FlightStorage {
  client: SdkClient;
  live: LiveState;
  /** Held while configuring the camera or reading its card, which exclude each other. */
  cameraMutex: Mutex;
}

export async function runWithCamera<Result>(
  { cameraMutex }: DroneContext,
  task: () => Promise<Result>,
): Promise<Result> {
  await cameraMutex.acquire();
  try {
    return await task();
  } finally {
    cameraMutex.release();
  }
}
