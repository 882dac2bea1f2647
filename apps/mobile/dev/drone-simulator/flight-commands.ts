import { attempt } from "es-toolkit";
import type { Spec } from "../../src/native/NativeDjiSdk.ts";
import { releaseVirtualStick } from "./failsafes.ts";
import { sendCommand } from "./radio-link.ts";
import { parseKmz, type Wayline } from "./wayline.ts";
import {
  type Aircraft,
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
type MissionCommands = Pick<
  Spec,
  "pushKmzFile" | "startMission" | "pauseMission" | "resumeMission" | "stopMission"
>;
type VirtualStickCommands = Pick<
  Spec,
  "enableVirtualStick" | "setVirtualStickParam" | "disableVirtualStick"
>;

const WRONG_STATE = "COMMAND_NOT_SUPPORT_NOW";

export function createSettingCommands(world: World): SettingCommands {
  const { aircraft, conditions } = world;
  const writeSettings = (settings: Partial<Aircraft>): Promise<void> =>
    sendCommand(world, () => void Object.assign(aircraft, settings));
  return {
    getFirmwareVersion: () => sendCommand(world, () => getProfile(world).firmwareVersion),
    getFlightSettings: () =>
      sendCommand(world, () => ({
        goHomeHeight: aircraft.goHomeHeightM,
        failsafeAction: aircraft.failsafeAction,
        isLowBatteryRthEnabled: aircraft.isLowBatteryReturnEnabled,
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

export function createActionCommands(world: World): ActionCommands {
  const { aircraft } = world;
  return {
    startTakeoff: () =>
      sendCommand(world, () => {
        if (aircraft.areMotorsOn) throw createSdkError(WRONG_STATE);
        aircraft.areMotorsOn = true;
        setFlightMode(aircraft, "AUTO_TAKE_OFF");
      }),
    startGoHome: () =>
      sendCommand(world, () => {
        if (!aircraft.areMotorsOn || aircraft.mission?.state === "ENTER_WAYLINE")
          throw createSdkError(WRONG_STATE);
        if (!isReturning(aircraft)) setFlightMode(aircraft, "GO_HOME");
      }),
    // Only the Matrice 4 series has this key.
    confirmGoHome: () => Promise.reject(createSdkError("REQUEST_HANDLER_NOT_FOUND")),
    stopGoHome: () =>
      sendCommand(world, () => {
        if (aircraft.flightMode !== "GO_HOME") throw createSdkError(WRONG_STATE);
        setFlightMode(aircraft, "GPS_NORMAL");
      }),
    confirmLanding: () =>
      sendCommand(world, () => {
        aircraft.isLandingConfirmed = true;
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
  const { aircraft } = world;
  return {
    pushKmzFile: (absolutePath) =>
      sendCommand(world, async () => {
        if (!getProfile(world).hasWaypointMissions)
          throw createSdkError("REQUEST_HANDLER_NOT_FOUND");
        const name = /\/(\w+)\.kmz$/.exec(absolutePath)?.[1];
        const kmz = await readFile(absolutePath);
        const [, wayline] = attempt(() => parseKmz(kmz));
        if (!name || !wayline) throw createSdkError("WPMZ_FILE_LOAD_ERROR");
        aircraft.uploadedMission = { name, wayline };
      }),
    startMission: (missionName) =>
      sendCommand(world, () => {
        const { uploadedMission, mission } = aircraft;
        if (uploadedMission?.name !== missionName) throw createSdkError("WPMZ_FILE_LOAD_ERROR");
        if (isReturning(aircraft) || (mission && mission.state !== "FINISHED"))
          throw createSdkError(WRONG_STATE);
        if (exceedsFlightLimits(world, uploadedMission.wayline))
          throw createSdkError("WAYLINE_EXCEEDS_LIMIT");
        aircraft.areMotorsOn = true;
        setFlightMode(aircraft, "WAYPOINT");
        aircraft.mission = {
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
        if (aircraft.mission?.state !== "EXECUTING") throw createSdkError(WRONG_STATE);
        setFlightMode(aircraft, "GPS_NORMAL");
      }),
    resumeMission: () =>
      sendCommand(world, () => {
        if (aircraft.mission?.state !== "INTERRUPTED")
          throw createSdkError("CANNOT_RESUME_WAYLINE_IN_CUR_STATE");
        setFlightMode(aircraft, "WAYPOINT");
        aircraft.mission.state = "EXECUTING";
      }),
    stopMission: () =>
      sendCommand(world, () => {
        if (!aircraft.mission || aircraft.mission.state === "FINISHED")
          throw createSdkError(WRONG_STATE);
        if (aircraft.flightMode === "WAYPOINT") setFlightMode(aircraft, "GPS_NORMAL");
        // `FINISHED` follows a stop as well as a completed mission.
        aircraft.mission.state = "FINISHED";
      }),
  };
}

export function createVirtualStickCommands(world: World): VirtualStickCommands {
  const { aircraft } = world;
  return {
    enableVirtualStick: (timeoutMillis) =>
      sendCommand(world, () => {
        if (aircraft.flightMode !== "GPS_NORMAL") throw createSdkError(WRONG_STATE);
        setFlightMode(aircraft, "VIRTUAL_STICK");
        aircraft.watchdog = {
          param: null,
          timeoutMillis,
          expiresAtMillis: aircraft.elapsedMillis + timeoutMillis,
        };
        aircraft.hasWatchdogExpired = false;
      }),
    setVirtualStickParam(param) {
      if (!aircraft.watchdog) return;
      aircraft.watchdog.param = param;
      aircraft.watchdog.expiresAtMillis = aircraft.elapsedMillis + aircraft.watchdog.timeoutMillis;
    },
    disableVirtualStick() {
      aircraft.watchdog = null;
      return sendCommand(world, () => releaseVirtualStick(aircraft));
    },
  };
}
