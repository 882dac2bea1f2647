import type { ExportRequest } from "@cropmap/flight-planning";
import { eq } from "drizzle-orm";
import type { Polygon } from "geojson";
import type { Executor } from "../../../database/database.ts";
import { missions } from "../../../database/schema/missions.ts";
import { readFieldSite } from "../missions/mission-store.ts";

export interface MissionExport extends ExportRequest {
  missionId: string;
  fieldId: string;
  fieldName: string;
  boundary: Polygon;
}

export async function readMissionExport(
  executor: Executor,
  missionId: string,
): Promise<MissionExport | null> {
  const mission = await executor.select().from(missions).where(eq(missions.id, missionId)).get();
  const site = mission && (await readFieldSite(executor, mission.fieldId));
  if (!site || !mission.plan) return null;
  return {
    missionId,
    fieldId: mission.fieldId,
    fieldName: site.field.name,
    boundary: mission.boundary,
    plan: mission.plan,
    homePoint: mission.plan.homePoint,
    obstacleHeightM: site.field.obstacleHeightM,
    elevationGrid: site.elevationGrid,
  };
}
