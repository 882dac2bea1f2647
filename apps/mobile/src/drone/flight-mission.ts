import type { Mission } from "@cropmap/contracts/mission";
import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import {
  createPhotoSequence,
  type DroneModel,
  type FlightSite,
  getDroneModel,
  type LiveFlightMethod,
  type PhotoSequence,
} from "@cropmap/flight-planning";
import { eq } from "drizzle-orm";
import type { Executor } from "../database/database.ts";
import { fields } from "../database/schema/fields.ts";
import { missions } from "../database/schema/missions.ts";
import type { FlightStorage } from "./drone-context.ts";

/** A planned mission, with everything that stays constant during its flight. */
export interface FlightMission
  extends Pick<Mission, "id" | "fieldId" | "boundary">, Omit<FlightSite, "homePoint"> {
  fieldName: string;
  plan: MissionPlan;
  model: DroneModel;
  /** Null if the SDK cannot fly the model. */
  method: LiveFlightMethod | null;
  sequence: PhotoSequence;
}

/** Resolves with null if the mission does not exist, or has no plan. */
export async function readFlightMission(
  { database, readElevationGrid }: FlightStorage,
  missionId: string,
): Promise<FlightMission | null> {
  const [row] = await database
    .select({
      id: missions.id,
      fieldId: missions.fieldId,
      boundary: missions.boundary,
      plan: missions.plan,
      fieldName: fields.name,
      obstacleHeightM: fields.obstacleHeightM,
    })
    .from(missions)
    .innerJoin(fields, eq(fields.id, missions.fieldId))
    .where(eq(missions.id, missionId));
  if (!row?.plan) return null;
  const model = getDroneModel(row.plan.droneModelId);
  return {
    ...row,
    plan: row.plan,
    model,
    method: model.sdk?.flightMethod ?? null,
    sequence: createPhotoSequence(row.plan),
    elevationGrid: await readElevationGrid(row.fieldId),
  };
}

/** The values of a mission that change during its flights. */
export type MissionState = Pick<
  Mission,
  "status" | "resumeIndex" | "flownAt" | "flyingDeviceId" | "updatedAt"
>;

export async function readMissionState(
  executor: Executor,
  missionId: string,
): Promise<MissionState> {
  const { status, resumeIndex, flownAt, flyingDeviceId, updatedAt } = missions;
  const [row] = await executor
    .select({ status, resumeIndex, flownAt, flyingDeviceId, updatedAt })
    .from(missions)
    .where(eq(missions.id, missionId));
  if (!row) throw new Error(`No mission has id=${missionId}`);
  return row;
}

export function isFlyingOnOtherDevice(
  { status, flyingDeviceId }: MissionState,
  deviceId: string,
): boolean {
  return status === "flying" && flyingDeviceId !== deviceId;
}
