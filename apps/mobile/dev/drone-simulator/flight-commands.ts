import { attempt } from "es-toolkit";
import type { Spec } from "../../src/native/NativeDjiSdk.ts";
import { releaseVirtualStick } from "./failsafes.ts";
import { sendCommand } from "./radio-link.ts";
import { parseKmz, type Wayline } from "./wayline.ts";
import {
  type SimulatedDrone,
  createSdkError,
  getProfile,
  isReturning,
  setFlightMode,
  type World,
} from "./world.ts";

export type ReadFile = (absolutePath: string) => Promise<Uint8Array>;

type SettingCommands = Pick<
  Spec,
  | "getFirmwareVersion"
  | "getFlightSettings"
  | "setGoHomeHeight"
  | "setFailsafeAction"
  | "setLowBatteryRthEnabled"
>;
type ActionCommands = Pick<
  Spec,
  "startTakeoff" | "startGoHome" | "confirmGoHome" | "stopGoHome" | "confirmLanding"
>;
type MissionCommands = Pick<Spec, "pushKmzFile" | "startMission" | "pauseMission" | "stopMission">;
type VirtualStickCommands = Pick<
  Spec,
  "enableVirtualStick" | "setVirtualStickParam" | "disableVirtualStick"
>;

const WRONG_STATE = "COMMAND_NOT_SUPPORT_NOW";

export function createSettingCommands(world: World): SettingCommands {
  const { drone, conditions } = world;
  const writeSettings = (settings: Partial<SimulatedDrone>): Promise<void> =>
    sendCommand(world, () => void Object.assign(drone, settings));
  return {
    getFirmwareVersion: () => sendCommand(world, () => getProfile(world).firmwareVersion),
    getFlightSettings: () =>
      sendCommand(world, () => ({
        goHomeHeight: drone.goHomeHeightM,
        failsafeAction: drone.failsafeAction,
        isLowBatteryRthEnabled: drone.isLowBatteryReturnEnabled,
        heightLimit: conditions.heightLimitM,
        distanceLimit: conditions.distanceLimitM ?? 0,
        isDistanceLimitEnabled: conditions.distanceLimitM !== null,
      })),
    setGoHomeHeight: (heightM) =>
      writeSettings({ goHomeHeightM: Math.min(heightM, conditions.heightLimitM) }),
    setFailsafeAction: (failsafeAction) => writeSettings({ failsafeAction }),
    setLowBatteryRthEnabled: (isLowBatteryReturnEnabled) =>
      writeSettings({ isLowBatteryReturnEnabled }),
  };
}

function startMotors({ drone, conditions }: World): void {
  if (conditions.isTakeoffRefused) throw createSdkError("CANNOT_TURN_ON_MOTORS");
  drone.areMotorsOn = true;
}

export function createActionCommands(world: World): ActionCommands {
  const { drone } = world;
  return {
    startTakeoff: () =>
      sendCommand(world, () => {
        if (drone.areMotorsOn) throw createSdkError(WRONG_STATE);
        startMotors(world);
        setFlightMode(drone, "AUTO_TAKE_OFF");
      }),
    startGoHome: () =>
      sendCommand(world, () => {
        if (!drone.areMotorsOn || drone.mission?.state === "ENTER_WAYLINE")
          throw createSdkError(WRONG_STATE);
        if (!isReturning(drone)) setFlightMode(drone, "GO_HOME");
      }),
    // Only the Matrice 4 series has this key.
    confirmGoHome: () => Promise.reject(createSdkError("REQUEST_HANDLER_NOT_FOUND")),
    stopGoHome: () =>
      sendCommand(world, () => {
        if (drone.flightMode !== "GO_HOME") throw createSdkError(WRONG_STATE);
        setFlightMode(drone, "GPS_NORMAL");
      }),
    confirmLanding: () =>
      sendCommand(world, () => {
        drone.isLandingConfirmed = true;
      }),
  };
}

function exceedsFlightLimits({ conditions, projection }: World, wayline: Wayline): boolean {
  return wayline.Folder.Placemark.some(({ Point, executeHeight }) => {
    const { eastM, northM } = projection.toLocal(Point.coordinates);
    return (
      executeHeight > conditions.heightLimitM ||
      Math.hypot(eastM, northM) > (conditions.distanceLimitM ?? Infinity)
    );
  });
}

export function createMissionCommands(world: World, readFile: ReadFile): MissionCommands {
  const { drone } = world;
  return {
    pushKmzFile: (absolutePath) =>
      sendCommand(world, async () => {
        if (!getProfile(world).hasWaypointMissions)
          throw createSdkError("REQUEST_HANDLER_NOT_FOUND");
        const name = /\/(\w+)\.kmz$/.exec(absolutePath)?.[1];
        const kmz = await readFile(absolutePath);
        const [, wayline] = attempt(() => parseKmz(kmz));
        if (!name || !wayline) throw createSdkError("WPMZ_FILE_LOAD_ERROR");
        drone.uploadedMission = { name, wayline };
      }),
    startMission: (missionName) =>
      sendCommand(world, () => {
        const { uploadedMission, mission } = drone;
        if (uploadedMission?.name !== missionName) throw createSdkError("WPMZ_FILE_LOAD_ERROR");
        if (isReturning(drone) || (mission && mission.state !== "FINISHED"))
          throw createSdkError(WRONG_STATE);
        if (exceedsFlightLimits(world, uploadedMission.wayline))
          throw createSdkError("WAYLINE_EXCEEDS_LIMIT");
        startMotors(world);
        setFlightMode(drone, "WAYPOINT");
        drone.mission = {
          ...uploadedMission,
          state: "ENTER_WAYLINE",
          targetIndex: 0,
          actionIndex: 0,
          waitUntilMillis: 0,
          distanceTrigger: null,
        };
      }),
    pauseMission: () =>
      sendCommand(world, () => {
        if (drone.mission?.state !== "EXECUTING") throw createSdkError(WRONG_STATE);
        setFlightMode(drone, "GPS_NORMAL");
      }),
    stopMission: () =>
      sendCommand(world, () => {
        if (!drone.mission || drone.mission.state === "FINISHED") throw createSdkError(WRONG_STATE);
        if (drone.flightMode === "WAYPOINT") setFlightMode(drone, "GPS_NORMAL");
        // `FINISHED` follows a stop as well as a completed mission.
        drone.mission.state = "FINISHED";
      }),
  };
}

export function createVirtualStickCommands(world: World): VirtualStickCommands {
  const { drone } = world;
  return {
    enableVirtualStick: (timeoutMillis) =>
      sendCommand(world, () => {
        if (drone.flightMode !== "GPS_NORMAL") throw createSdkError(WRONG_STATE);
        setFlightMode(drone, "VIRTUAL_STICK");
        drone.watchdog = {
          param: null,
          timeoutMillis,
          expiresAtMillis: drone.elapsedMillis + timeoutMillis,
        };
        drone.hasWatchdogExpired = false;
      }),
    setVirtualStickParam(param) {
      if (!drone.watchdog) return;
      drone.watchdog.param = param;
      drone.watchdog.expiresAtMillis = drone.elapsedMillis + drone.watchdog.timeoutMillis;
    },
    disableVirtualStick() {
      drone.watchdog = null;
      return sendCommand(world, () => releaseVirtualStick(drone));
    },
  };
}
