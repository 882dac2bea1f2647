import type { FlightPattern } from "@cropmap/contracts/mission-plan";
import { eq, inArray, sql } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import type { Database } from "../database/database.ts";
import { missions } from "../database/schema/missions.ts";
import { photos } from "../database/schema/photos.ts";
import {
  photoPreparations,
  processingRuns,
  processingSteps,
  processingTasks,
} from "../database/schema/processing.ts";
import { type Run, RUN_COLUMNS } from "./run.ts";
import type { GroupingTask, PhotoSetTask, RunPhoto } from "./task.ts";

export interface LoadedTask {
  run: Run;
  stepId: string;
  task: GroupingTask | PhotoSetTask;
}

/** In capture order, so that the result does not depend on the order of the uploads. */
function readRunPhotos(database: Database, run: Run): Promise<RunPhoto[]> {
  const listedIds = database
    .select({ id: sql`unnest(${processingRuns.photoIds})` })
    .from(processingRuns)
    .where(eq(processingRuns.id, run.id));
  const { id, missionId, fileName, band } = photos;
  const isPrepared = sql<boolean>`${photoPreparations.status} = 'done'`;
  return database
    .select({ id, missionId, fileName, band, isPrepared })
    .from(photos)
    .innerJoin(photoPreparations, eq(photoPreparations.photoId, photos.id))
    .where(inArray(photos.id, listedIds))
    .orderBy(photos.takenAt, photos.fileName, photos.id);
}

/** Null if the task has been completed or canceled. */
export async function loadTask(
  { database, config }: ServerContext,
  taskId: string,
): Promise<LoadedTask | null> {
  const { crop, rowSpacingCm, seedingRatePerAcre } = missions;
  const [row] = await database
    .select({
      run: RUN_COLUMNS,
      step: processingSteps,
      taskIndex: processingTasks.taskIndex,
      pattern: sql<FlightPattern>`coalesce(${missions.plan} ->> 'pattern', 'mapping')`,
      boundary: missions.boundary,
      crop,
      rowSpacingCm,
      seedingRatePerAcre,
    })
    .from(processingTasks)
    .innerJoin(processingSteps, eq(processingSteps.id, processingTasks.stepId))
    .innerJoin(processingRuns, eq(processingRuns.id, processingSteps.runId))
    .innerJoin(missions, eq(missions.id, processingRuns.missionId))
    .where(eq(processingTasks.id, taskId));
  if (!row) return null;

  const { run, step, taskIndex, pattern, boundary, ...planting } = row;
  const { id: stepId, stage, source, productTypes } = step;
  const { id: runId, missionId, productIds } = run;
  const runTask = { missionId, runId, productTypes, concurrency: config.processingConcurrency };
  if (stage === "grouping") {
    return { run, stepId, task: { ...runTask, stage, photos: await readRunPhotos(database, run) } };
  }
  if (stage === "features" || source === null) {
    throw new Error(`Task ${taskId} has stage=${stage}, source=${source}; it should have no job`);
  }
  const task = { ...runTask, stage, source, taskIndex, productIds, pattern, boundary, planting };
  return { run, stepId, task };
}
