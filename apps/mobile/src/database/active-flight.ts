import type { EntityReference } from "@cropmap/contracts/sync";
import { eq } from "drizzle-orm";
import type { Executor } from "./database.ts";
import { createSubtreeFilter } from "./descendants.ts";
import { activeFlights } from "./schema/flight-progress.ts";
import { flightSessions } from "./schema/flight-sessions.ts";
import { missions } from "./schema/missions.ts";

/**
 * Whether this device is supervising a mission that is `root` or descends from it. The mission's
 * status does not show this: it becomes `aborted` while the drone is still airborne.
 */
export async function hasActiveFlight(executor: Executor, root: EntityReference): Promise<boolean> {
  const rows = await executor
    .select({ sessionId: activeFlights.sessionId })
    .from(activeFlights)
    .innerJoin(flightSessions, eq(flightSessions.id, activeFlights.sessionId))
    .innerJoin(missions, eq(missions.id, flightSessions.missionId))
    .where(createSubtreeFilter(root, "mission"));
  return rows.length > 0;
}

export async function assertNoActiveFlight(
  executor: Executor,
  root: EntityReference,
): Promise<void> {
  if (await hasActiveFlight(executor, root)) {
    throw new Error(`${root.entityType} id=${root.entityId} has an active flight`);
  }
}
