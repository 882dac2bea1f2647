import type { ProductType } from "@cropmap/contracts/product";
import type { PhotoSource } from "@cropmap/crop-analysis/map-stages";
import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, real, text, uuid } from "drizzle-orm/pg-core";
import type { ProductIds, StageName } from "../../processing/task.ts";
import { isoTimestamp } from "../columns.ts";
import { missions } from "./missions.ts";
import { photos } from "./photos.ts";
import { ownerColumns } from "./users.ts";

/** The feature extraction of an uploaded photo, which every run of its mission reuses. */
export const photoPreparations = pgTable(
  "photo_preparations",
  {
    photoId: uuid()
      .primaryKey()
      .references(() => photos.id, { onDelete: "cascade" }),
    missionId: uuid().notNull(),
    /** `failed`: the job used up its retries. An unusable file is `done`. */
    status: text({ enum: ["queued", "done", "failed"] }).notNull(),
    /** Why the products leave the photo out, in the user's words. */
    rejectionReason: text(),
  },
  (table) => [index("photo_preparations_mission_index").on(table.missionId, table.status)],
);

/** One pass through the pipeline. A retry adds a run; a rebuild replaces all of a mission's runs. */
export const processingRuns = pgTable(
  "processing_runs",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    missionId: uuid()
      .notNull()
      .references(() => missions.id, { onDelete: "cascade" }),
    photoIds: uuid().array().notNull(),
    productIds: jsonb().$type<ProductIds>().notNull(),
    /** When the last photo had its features. */
    startedAt: isoTimestamp(),
    progressPublishedAt: isoTimestamp(),
  },
  (table) => [index("processing_runs_mission_index").on(table.missionId)],
);

/** The unfinished steps of a run. */
export const processingSteps = pgTable(
  "processing_steps",
  {
    id: uuid().primaryKey().defaultRandom(),
    runId: uuid()
      .notNull()
      .references(() => processingRuns.id, { onDelete: "cascade" }),
    stage: text().$type<StageName>().notNull(),
    source: text().$type<PhotoSource>(),
    productTypes: jsonb().$type<ProductType[]>().notNull(),
    taskCount: integer().notNull(),
    startedAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index("processing_steps_run_index").on(table.runId)],
);

/** The unfinished tasks of a step. Deleting a row cancels its job. */
export const processingTasks = pgTable(
  "processing_tasks",
  {
    id: uuid().primaryKey().defaultRandom(),
    stepId: uuid()
      .notNull()
      .references(() => processingSteps.id, { onDelete: "cascade" }),
    taskIndex: integer().notNull(),
    /** Set in the `features` step, whose tasks wait for the photo's own job. */
    photoId: uuid(),
    completedFraction: real().notNull().default(0),
  },
  (table) => [
    index("processing_tasks_step_index").on(table.stepId),
    index("processing_tasks_photo_index").on(table.photoId),
  ],
);
