import type { BatteryRoute } from "@cropmap/flight-planning";
import type { LatLng } from "@cropmap/geo";
import { proxy, ref } from "valtio/vanilla";
import type { DroneStatus, LinkState } from "./drone-status.ts";
import type { FlightMission } from "./flight-mission.ts";
import type { FlightState } from "./flight-state.ts";
import type { MissionProgress } from "./mission-progress.ts";

/** One session, from the take-off command until its outcome is saved. */
export interface Flight {
  sessionId: string;
  mission: FlightMission;
  route: BatteryRoute;
  state: FlightState;
  progress: MissionProgress;
  /** As measured on this battery; 0 before the first sample. */
  drainPctPerSecond: number;
}

export interface LiveFlight extends Flight {
  /** The planned photo that the drone reached last on this route. */
  photoIndex: number | null;
  /** The path flown since this launch of the app. */
  track: LatLng[];
  homeDistanceM: number;
  returnThresholdPct: number;
  /** The drone has passed several photo positions without announcing a file. */
  hasCameraStalled: boolean;
  isResuming: boolean;
  hasSaveFailed: boolean;
}

/** A valtio proxy. `status` and `flight` are immutable, and replaced on each change. */
export interface LiveState {
  link: LinkState;
  /** DJI's reason for the link state `unregistered`. Null until an attempt has failed. */
  registrationErrorCode: string | null;
  /** Whole seconds since `status` was current, or else since launch; 0 while connected. */
  statusAgeSeconds: number;
  /** Increases at each connection. A reconnected drone may have lost its settings. */
  connectionCount: number;
  /** The last known status. */
  status: DroneStatus | null;
  flight: LiveFlight | null;
  isInForeground: boolean;
}

export function createLiveState(): LiveState {
  return proxy<LiveState>({
    link: "connecting",
    registrationErrorCode: null,
    statusAgeSeconds: 0,
    connectionCount: 0,
    status: null,
    flight: null,
    isInForeground: true,
  });
}

export function publishStatus(live: LiveState, status: DroneStatus): void {
  if (live.link !== "connected") live.connectionCount++;
  live.link = "connected";
  live.statusAgeSeconds = 0;
  live.status = ref(status);
}

export function publishFlight(live: LiveState, flight: LiveFlight | null): void {
  live.flight = flight && ref(flight);
}

export function getCurrentStatus({
  link,
  status,
}: Pick<LiveState, "link" | "status">): DroneStatus | null {
  return link === "connected" ? status : null;
}
