import type { EndReason } from "@cropmap/contracts/flight-session";
import type { Mission } from "@cropmap/contracts/mission";
import {
  bigint,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";
import { fields } from "./fields.ts";
import { ownerColumns } from "./users.ts";

export const missions = pgTable(
  "missions",
  {
    id: uuid().primaryKey(),
    ...ownerColumns,
    fieldId: uuid()
      .notNull()
      .references(() => fields.id, { onDelete: "cascade" }),
    status: text().$type<Mission["status"]>().notNull(),
    plan: jsonb().$type<Mission["plan"]>(),
    boundary: jsonb().$type<Mission["boundary"]>().notNull(),
    /** The account's change cursor just before `plan` or `boundary` was last written. */
    geometryCursor: bigint({ mode: "number" }),
    crop: text(),
    rowSpacingCm: doublePrecision(),
    seedingRatePerAcre: doublePrecision(),
    flyingDeviceId: uuid(),
    resumeIndex: integer().notNull(),
    resumePoint: jsonb().$type<Mission["resumePoint"]>(),
    flownAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    index("missions_field_index").on(table.fieldId),
    index("missions_user_index").on(table.userId),
  ],
);

export type MissionRow = typeof missions.$inferSelect;

export const flightSessions = pgTable(
  "flight_sessions",
  {
    id: uuid().primaryKey(),
    ...ownerColumns,
    missionId: uuid()
      .notNull()
      .references(() => missions.id, { onDelete: "cascade" }),
    batteryIndex: integer().notNull(),
    startedAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp(),
    photosTaken: integer().notNull(),
    endReason: text().$type<EndReason>(),
    /** The device that flew the session. */
    deviceId: uuid(),
  },
  (table) => [
    index("flight_sessions_mission_index").on(table.missionId),
    index("flight_sessions_user_index").on(table.userId),
  ],
);
