import type { FlightSession } from "@cropmap/contracts/flight-session";
import { hasFlightEnded, type MissionStatus } from "@cropmap/contracts/mission-status";
import type { UseQueryResult } from "@tanstack/react-query";
import { eq } from "drizzle-orm";
import { useId } from "react";
import { hasActiveFlight } from "../../database/active-flight.ts";
import { activeFlights, confirmedPhotos } from "../../database/schema/flight-progress.ts";
import { flightSessions } from "../../database/schema/flight-sessions.ts";
import { missions } from "../../database/schema/missions.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import {
  type FlightMission,
  isFlyingOnOtherDevice,
  readFlightMission,
  readMissionState,
} from "../../drone/flight-mission.ts";
import type { MissionProgress } from "../../drone/mission-progress.ts";
import { readMissionProgress } from "../../drone/progress-store.ts";
import { FIELD_SITE_TABLES } from "../planner/missions/mission-store.ts";
import { useFlightServices } from "./FlightContext.ts";

/** A mission's stored state, for the screens that are used on the ground. */
export interface MissionRecord {
  mission: FlightMission;
  missionStatus: MissionStatus;
  updatedAt: string;
  /** This device is supervising a flight of the mission. */
  hasActiveFlight: boolean;
  isFlyingOnOtherDevice: boolean;
  progress: MissionProgress;
  sessions: FlightSession[];
}

export function canFlyMission({ missionStatus, progress }: MissionRecord): boolean {
  return !hasFlightEnded(missionStatus) && progress.unconfirmedRanges.length > 0;
}

/** The latest session's device never saved its landing, so the card may have unreported photos. */
export function isLandingUnreported(record: MissionRecord): boolean {
  return !record.hasActiveFlight && record.sessions.at(-1)?.endedAt === null;
}

export function useMissionRecord(missionId: string): UseQueryResult<MissionRecord | null> {
  const { storage } = useFlightServices();
  return useDatabaseQuery({
    // These screens replace each other, and none may start from its predecessor's cached status.
    queryKey: ["mission-record", missionId, useId()],
    tables: [missions, flightSessions, activeFlights, confirmedPhotos, ...FIELD_SITE_TABLES],
    structuralSharing: false,
    async read(database) {
      const mission = await readFlightMission(storage, missionId);
      if (!mission) return null;
      const state = await readMissionState(database, missionId);
      return {
        mission,
        missionStatus: state.status,
        updatedAt: state.updatedAt,
        hasActiveFlight: await hasActiveFlight(database, {
          entityType: "mission",
          entityId: missionId,
        }),
        isFlyingOnOtherDevice: isFlyingOnOtherDevice(state, storage.deviceId),
        progress: await readMissionProgress(storage, mission),
        sessions: await database
          .select()
          .from(flightSessions)
          .where(eq(flightSessions.missionId, missionId))
          .orderBy(flightSessions.batteryIndex),
      };
    },
  });
}
