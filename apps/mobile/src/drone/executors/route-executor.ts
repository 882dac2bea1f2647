import type { BatteryRoute } from "@cropmap/flight-planning";
import type { DroneStatus } from "../drone-status.ts";
import type { PauseCause } from "../flight-state.ts";

export type RouteStep =
  /** On the way to the route's first waypoint. */
  | { type: "entering" }
  | { type: "following"; waypointIndex: number | null }
  | { type: "finished" }
  | { type: "failed"; cause: PauseCause };

/** The commands take one step toward their goal, and are repeated until telemetry shows it. */
export interface RouteExecutor {
  /** Whether the route needs the app in the foreground. */
  isSteeredByApp: boolean;
  /** Replaces the previous route. The drone does not move yet. */
  loadRoute: (route: BatteryRoute) => Promise<void>;
  startRoute: (status: DroneStatus) => Promise<void>;
  /** Call at each telemetry sample while the route runs. */
  followRoute: (status: DroneStatus) => RouteStep;
  /** Stops the route, so that the drone hovers and the pilot's sticks work. */
  holdPosition: (status: DroneStatus) => Promise<void>;
  /** Whether the route must be stopped before the drone accepts a return command. */
  isBlockingReturn: (status: DroneStatus) => boolean;
}
