import type { EndReason } from "@cropmap/contracts/flight-session";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { missions } from "./missions.ts";

export const flightSessions = sqliteTable(
  "flight_sessions",
  {
    id: text().primaryKey(),
    missionId: text()
      .notNull()
      .references(() => missions.id, { onDelete: "cascade" }),
    batteryIndex: integer().notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    photosTaken: integer().notNull(),
    endReason: text().$type<EndReason>(),
  },
  (table) => [index("flight_sessions_mission_index").on(table.missionId)],
);
