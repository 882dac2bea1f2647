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
import { fields } from "../database/schema/fields.ts";
import { confirmedPhotos, sessionMedia } from "../database/schema/flight-progress.ts";
import { flightSessions } from "../database/schema/flight-sessions.ts";
import { missions } from "../database/schema/missions.ts";
import type { FlightStorage } from "./drone-context.ts";
import { listUnconfirmedRanges, type MissionProgress } from "./mission-progress.ts";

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

/** Photos before this device's first session were flown by another device, and count as taken. */
export async function readMissionProgress(
  { database }: FlightStorage,
  { id, sequence }: FlightMission,
): Promise<MissionProgress> {
  const isOfMission = eq(flightSessions.missionId, id);
  const [{ resumeIndex }] = await database
    .select({ resumeIndex: missions.resumeIndex })
    .from(missions)
    .where(eq(missions.id, id));
  const sessions = await database
    .select({ endReason: flightSessions.endReason, firstPhotoIndex: sessionMedia.firstPhotoIndex })
    .from(flightSessions)
    .leftJoin(sessionMedia, eq(sessionMedia.sessionId, flightSessions.id))
    .where(isOfMission);
  const photos = await database
    .selectDistinct({ photoIndex: confirmedPhotos.photoIndex })
    .from(confirmedPhotos)
    .innerJoin(flightSessions, eq(flightSessions.id, confirmedPhotos.sessionId))
    .where(isOfMission)
    .orderBy(confirmedPhotos.photoIndex);

  const startIndex = Math.min(
    resumeIndex,
    ...sessions.map((session) => session.firstPhotoIndex ?? resumeIndex),
  );
  return {
    plannedPhotoCount: sequence.photoCount,
    unconfirmedRanges: listUnconfirmedRanges(
      { startIndex, endIndex: sequence.photoCount },
      photos.map((photo) => photo.photoIndex),
    ),
    resumeIndex,
    hasReachedEnd:
      resumeIndex === sequence.photoCount ||
      sessions.some((session) => session.endReason === "complete"),
  };
}
