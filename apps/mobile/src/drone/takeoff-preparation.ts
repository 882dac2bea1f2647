import {
  calculateReturnAltitudeM,
  findDroneModelBySdkTypes,
  measureRelief,
} from "@cropmap/flight-planning";
import type { LatLng } from "@cropmap/geo";
import type { DjiFlightSettings } from "../native/NativeDjiSdk.ts";
import { configureCamera } from "./camera-setup.ts";
import { checkCard } from "./card-check.ts";
import { type DroneContext, runWithCamera } from "./drone-context.ts";
import type { DroneStatus } from "./drone-status.ts";
import type { FlightMission } from "./flight-mission.ts";
import { getCurrentStatus } from "./live-state.ts";
import { readMemoryCard } from "./memory-card.ts";
import { DroneError, ignoreDroneError, type SdkClient } from "./sdk-client.ts";

export const SIGNAL_LOSS_ACTION = "GOHOME";

/** The results of configuring the drone. A part that failed is null or false. */
export interface DroneSetup {
  firmwareVersion: string | null;
  /** As read back from the drone. */
  settings: DjiFlightSettings | null;
  nextFileIndex: number | null;
  isCameraConfigured: boolean;
}

function getReturnAltitudeM(mission: FlightMission, homePoint: LatLng | null): number {
  const relief = measureRelief(mission.plan, {
    ...mission,
    homePoint: homePoint ?? mission.plan.homePoint,
  });
  return calculateReturnAltitudeM(mission.plan, relief, mission.obstacleHeightM);
}

/** The app changes no setting of a drone that is flying, or is not the mission's model. */
export function canPrepareDrone(mission: FlightMission, status: DroneStatus | null): boolean {
  return (
    status?.activity === "grounded" &&
    status.model !== null &&
    findDroneModelBySdkTypes(status.model)?.id === mission.model.id
  );
}

async function applySafetySettings(
  client: SdkClient,
  returnAltitudeM: number,
): Promise<DjiFlightSettings> {
  await client.sendCommand("setGoHomeHeight", returnAltitudeM).catch(ignoreDroneError);
  await client.sendCommand("setFailsafeAction", SIGNAL_LOSS_ACTION).catch(ignoreDroneError);
  await client.sendCommand("setLowBatteryRthEnabled", true).catch(ignoreDroneError);
  return client.sendCommand("getFlightSettings");
}

function readNextFileIndex(context: DroneContext): Promise<number> {
  return readMemoryCard(context, async (card) => {
    await checkCard(context, card);
    return (card.files.at(-1)?.fileIndex ?? -1) + 1;
  });
}

async function tryConfigureCamera(context: DroneContext, mission: FlightMission): Promise<boolean> {
  try {
    await runWithCamera(context, () => configureCamera(context.client, mission));
    return true;
  } catch (error) {
    ignoreDroneError(error);
    return false;
  }
}

async function resolveOrNull<Result>(step: Promise<Result>): Promise<Result | null> {
  return (await step.catch(ignoreDroneError)) ?? null;
}

export async function prepareDrone(
  context: DroneContext,
  mission: FlightMission,
): Promise<DroneSetup> {
  const { client, live } = context;
  const status = getCurrentStatus(live);
  if (!status || live.flight || !canPrepareDrone(mission, status)) {
    throw new DroneError(
      "NOT_READY",
      `No idle ${mission.model.id} is connected; link=${live.link}`,
    );
  }
  return {
    firmwareVersion: await resolveOrNull(client.sendCommand("getFirmwareVersion")),
    settings: await resolveOrNull(
      applySafetySettings(client, getReturnAltitudeM(mission, status.homePoint)),
    ),
    nextFileIndex: await resolveOrNull(readNextFileIndex(context)),
    isCameraConfigured: await tryConfigureCamera(context, mission),
  };
}
