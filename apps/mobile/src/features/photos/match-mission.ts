import type { Mission } from "@cropmap/contracts/mission";
import { and, avg, count, eq, max, min, ne } from "drizzle-orm";
import { orderBy } from "es-toolkit";
import type { Executor } from "../../database/database.ts";
import { flightSessions } from "../../database/schema/flight-sessions.ts";
import { missions } from "../../database/schema/missions.ts";
import { photos } from "../../database/schema/photos.ts";
import {
  areAltitudesSimilar,
  getMedianAltitudeM,
  MAX_FLIGHT_BREAK_MILLIS,
} from "./group-flights.ts";
import type { ScannedPhoto } from "./scan-files.ts";

const DAY_MILLIS = 24 * 3_600_000;
/** A plan with fewer of its photos than this may still be continued on another day. */
const UNFINISHED_PHOTO_RATIO = 0.9;
const MAX_PLAN_BREAK_MILLIS = 2 * DAY_MILLIS;

/** True for a saved plan that this app has not flown: DJI's app flies its exported KMZ. */
export function isAwaitingExportedFlight(mission: Mission): boolean {
  return mission.status === "ready" && mission.flyingDeviceId === null;
}

interface FlightHistory {
  /** The first and last instants of the mission's sessions and photos. Empty if it has none. */
  timesMillis: number[];
  altitudeM: number | null;
  captureCount: number;
}

async function readFlightHistory(executor: Executor, mission: Mission): Promise<FlightHistory> {
  const band = mission.plan?.captureType === "multispectral" ? eq(photos.band, "nir") : undefined;
  const [taken] = await executor
    .select({
      start: min(photos.takenAt),
      end: max(photos.takenAt),
      altitudeM: avg(photos.altM).mapWith(Number),
      captureCount: count(),
    })
    .from(photos)
    .where(and(eq(photos.missionId, mission.id), band));
  const [flown] = await executor
    .select({ start: min(flightSessions.startedAt), end: max(flightSessions.endedAt) })
    .from(flightSessions)
    .where(eq(flightSessions.missionId, mission.id));
  return {
    timesMillis: [taken.start, taken.end, flown.start, flown.end].flatMap((timestamp) =>
      timestamp ? [Date.parse(timestamp)] : [],
    ),
    altitudeM: taken.altitudeM ?? mission.plan?.altitudeM ?? null,
    captureCount: taken.captureCount,
  };
}

/** The time between a mission and a flight, or null if the flight cannot belong to the mission. */
function calculateGapMillis(
  mission: Mission,
  history: FlightHistory,
  flight: ScannedPhoto[],
): number | null {
  if (!areAltitudesSimilar(history.altitudeM, getMedianAltitudeM(flight))) return null;
  const startMillis = Date.parse(flight[0].takenAt);
  const endMillis = Date.parse(flight.at(-1)!.takenAt);

  if (history.timesMillis.length === 0) {
    // The tolerance covers a camera clock that is set to another time zone.
    const isPlannedEarlier = Date.parse(mission.createdAt) - DAY_MILLIS / 2 <= startMillis;
    if (!isAwaitingExportedFlight(mission) || !isPlannedEarlier) return null;
    return Math.abs(startMillis - Date.parse(mission.updatedAt));
  }

  const gapMillis = Math.max(
    0,
    startMillis - Math.max(...history.timesMillis),
    Math.min(...history.timesMillis) - endMillis,
  );
  const isUnfinished =
    history.captureCount < UNFINISHED_PHOTO_RATIO * (mission.plan?.estPhotos ?? 0);
  const maxGapMillis = isUnfinished ? MAX_PLAN_BREAK_MILLIS : MAX_FLIGHT_BREAK_MILLIS;
  return gapMillis <= maxGapMillis ? gapMillis : null;
}

/** Finds the mission of a field that `flight`, which is sorted by time, continues or completes. */
export async function matchMission(
  executor: Executor,
  fieldId: string,
  flight: ScannedPhoto[],
): Promise<Mission | null> {
  const fieldMissions = await executor
    .select()
    .from(missions)
    .where(and(eq(missions.fieldId, fieldId), ne(missions.status, "draft")));

  const matches: { mission: Mission; gapMillis: number }[] = [];
  for (const mission of fieldMissions) {
    const history = await readFlightHistory(executor, mission);
    const gapMillis = calculateGapMillis(mission, history, flight);
    if (gapMillis !== null) matches.push({ mission, gapMillis });
  }
  return orderBy(matches, ["gapMillis"], ["asc"])[0]?.mission ?? null;
}
