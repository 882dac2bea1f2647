import type { ElevationGrid } from "@cropmap/contracts/elevation";
import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { LOW_FLIGHT_ALTITUDE_M } from "@cropmap/flight-planning";
import { desc, eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import { omit, pick } from "es-toolkit";
import type { Executor } from "../../../database/database.ts";
import { saveMission, updateMission } from "../../../database/records.ts";
import { elevationGrids } from "../../../database/schema/elevation-grids.ts";
import { fields } from "../../../database/schema/fields.ts";
import { missions } from "../../../database/schema/missions.ts";
import { readField } from "../../fields/read-field.ts";
import { readElevationGrid } from "../elevation/elevation-store.ts";
import { COPIED_FIELD_KEYS, createMission } from "./create-mission.ts";
import { isPlanEditable } from "./mission-state.ts";

export type PlanSummary = Omit<MissionPlan, "lines">;

/** A mission without its geometry, which can be large. */
export interface MissionSummary extends Omit<Mission, "plan" | "boundary"> {
  plan: PlanSummary | null;
}

export interface FieldSite {
  field: Field;
  elevationGrid: ElevationGrid | null;
}

export const FIELD_SITE_TABLES = [fields, elevationGrids];

const summaryColumns = {
  ...omit(getTableColumns(missions), ["boundary"]),
  plan: sql`json_remove(${missions.plan}, '$.lines')`.mapWith((json): PlanSummary | null =>
    JSON.parse(json),
  ),
};

export async function readFieldSite(
  executor: Executor,
  fieldId: string,
): Promise<FieldSite | null> {
  const field = await readField(executor, fieldId);
  return field ? { field, elevationGrid: await readElevationGrid(executor, fieldId) } : null;
}

/** Newest first. */
export function listMissionSummaries(
  executor: Executor,
  fieldId: string,
): Promise<MissionSummary[]> {
  return executor
    .select(summaryColumns)
    .from(missions)
    .where(eq(missions.fieldId, fieldId))
    .orderBy(desc(missions.createdAt));
}

export function readMissionSummary(
  executor: Executor,
  missionId: string,
): Promise<MissionSummary | undefined> {
  return executor.select(summaryColumns).from(missions).where(eq(missions.id, missionId)).get();
}

/** Of any field. */
export async function readNewestPlan(executor: Executor): Promise<PlanSummary | null> {
  const [newest] = await executor
    .select(summaryColumns)
    .from(missions)
    .where(isNotNull(missions.plan))
    .orderBy(desc(missions.createdAt))
    .limit(1);
  return newest?.plan ?? null;
}

export function needsObstacleHeight({ obstacleHeightM }: Field, altitudeM: number): boolean {
  return obstacleHeightM === null && altitudeM < LOW_FLIGHT_ALTITUDE_M;
}

interface PlanChanges {
  /** The mission that the planner opened or last saved. */
  missionId: string | undefined;
  field: Field;
  plan: MissionPlan;
  status: "draft" | "ready";
}

/** Updates the mission if its plan is editable, and otherwise creates one. Resolves with its ID. */
export async function savePlan(
  executor: Executor,
  { missionId, field, plan, status }: PlanChanges,
): Promise<string> {
  const existing = missionId ? await readMissionSummary(executor, missionId) : undefined;
  if (existing && isPlanEditable(existing)) {
    // An exported plan stays ready, so that card import matches it. A ready plan can be exported
    // without opening the planner, so it must not lack a required obstacle height.
    const staysReady = existing.status === "ready" && !needsObstacleHeight(field, plan.altitudeM);
    await updateMission(executor, existing.id, {
      ...pick(field, COPIED_FIELD_KEYS),
      plan,
      status: staysReady ? "ready" : status,
    });
    return existing.id;
  }
  const mission = createMission(field, { status, plan, flownAt: null });
  await saveMission(executor, mission);
  return mission.id;
}
