// Flight progress that stays on the flying device.
import type { BatteryRoute } from "@cropmap/flight-planning";
import { integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { FlightState } from "../../drone/flight-state.ts";
import type { DjiMediaFile } from "../../native/NativeDjiSdk.ts";
import { flightSessions } from "./flight-sessions.ts";

/** Has one row from take-off until the session has ended. */
export const activeFlights = sqliteTable("active_flights", {
  sessionId: text()
    .primaryKey()
    .references(() => flightSessions.id, { onDelete: "cascade" }),
  state: text({ mode: "json" }).$type<FlightState>().notNull(),
  route: text({ mode: "json" }).$type<BatteryRoute>().notNull(),
  drainPctPerSecond: real().notNull().default(0),
});

/** What a session wrote to the drone's memory card. */
export const sessionMedia = sqliteTable("session_media", {
  sessionId: text()
    .primaryKey()
    .references(() => flightSessions.id, { onDelete: "cascade" }),
  firstPhotoIndex: integer().notNull(),
  firstFileIndex: integer().notNull(),
  /** Null until the card has been checked after landing. */
  files: text({ mode: "json" }).$type<DjiMediaFile[]>(),
});

/** A file on the card, and the planned photo that it shows. */
export const confirmedPhotos = sqliteTable(
  "confirmed_photos",
  {
    sessionId: text()
      .notNull()
      .references(() => flightSessions.id, { onDelete: "cascade" }),
    fileIndex: integer().notNull(),
    photoIndex: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.fileIndex] })],
);
