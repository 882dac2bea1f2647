import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { createKmz } from "@cropmap/flight-planning";
import type { FileSystem } from "../../services/file-system.ts";
import { ignoreDroneError, type SdkClient } from "../sdk-client.ts";
import type { RouteExecutor } from "./route-executor.ts";

/** Short and ASCII, as the Mini 4 Pro requires. Each upload replaces the previous one. */
const MISSION_NAME = "cropmap";

interface WaypointExecutorOptions {
  client: SdkClient;
  fileSystem: FileSystem;
  directory: string;
  plan: MissionPlan;
}

/** The drone flies an uploaded KMZ, which ends in a return home even without the app. */
export function createWaypointExecutor({
  client,
  fileSystem,
  directory,
  plan,
}: WaypointExecutorOptions): RouteExecutor {
  return {
    isSteeredByApp: false,
    async loadRoute(route) {
      const path = `${directory}/${MISSION_NAME}.kmz`;
      await fileSystem.writeBytes(path, createKmz({ plan, route }));
      // An interrupted mission blocks the next one. The drone refuses this when there is none.
      await client.sendCommand("stopMission", MISSION_NAME).catch(ignoreDroneError);
      await client.sendCommand("pushKmzFile", fileSystem.getAbsolutePath(path));
    },
    startRoute: () => client.sendCommand("startMission", MISSION_NAME),
    followRoute: ({ isEnteringRoute, waypointIndex }) =>
      isEnteringRoute ? { type: "entering" } : { type: "following", waypointIndex },
    holdPosition: ({ isEnteringRoute }) =>
      isEnteringRoute
        ? client.sendCommand("stopMission", MISSION_NAME)
        : client.sendCommand("pauseMission"),
    isBlockingReturn: ({ isEnteringRoute }) => isEnteringRoute,
  };
}
