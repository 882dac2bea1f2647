import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { type LatLng, type LocalPoint, measureDistanceM } from "@cropmap/geo";
import { getPhotoPoint } from "../lines/flight-line.ts";
import type { TerrainFollower } from "../terrain/terrain-following.ts";
import { getRunEntry, getRunExit, type LineRun, type Sortie } from "./battery-split.ts";
import type { FlightProfile } from "./flight-profile.ts";
import type { PhotoRange, PhotoSequence } from "./photo-sequence.ts";

type RoutePhase = "outbound" | "survey" | "inbound";

/** `speedMs` and `phase` describe the leg that starts at the waypoint. */
export interface Waypoint extends LatLng {
  /** Above the home point. */
  heightM: number;
  speedMs: number;
  phase: RoutePhase;
  /** False if the drone passes the waypoint without slowing. */
  isStop: boolean;
}

/**
 * The first photo is taken at the start waypoint, and another after every photo interval until the
 * end waypoint. A sampling stop is a run of one photo and one waypoint.
 */
export interface PhotoRun extends PhotoRange {
  lineIndex: number;
  startWaypointIndex: number;
  endWaypointIndex: number;
}

export interface WaypointPath {
  waypoints: Waypoint[];
  photoRuns: PhotoRun[];
  /** Horizontal length. */
  distanceM: number;
}

export interface RouteContext {
  plan: MissionPlan;
  sequence: PhotoSequence;
  profile: FlightProfile;
  terrain: TerrainFollower;
}

/** DJI rejects a route whose consecutive waypoints nearly coincide. */
const MIN_WAYPOINT_DISTANCE_M = 0.6;

/** The path starts and ends above the home point, so both trips follow the terrain too. */
export function buildWaypointPath(sortie: Sortie, context: RouteContext): WaypointPath {
  const { plan, sequence, profile, terrain } = context;
  const waypoints: Waypoint[] = [];
  const photoRuns: PhotoRun[] = [];
  let leg: Pick<Waypoint, "phase" | "speedMs"> = {
    phase: "outbound",
    speedMs: profile.transitSpeedMs,
  };
  let position = sortie.start;
  let distanceM = 0;

  function addWaypoint(point: LocalPoint, { isStop }: Pick<Waypoint, "isStop">): void {
    const heightM = terrain.getHeightM(point);
    waypoints.push({ ...sequence.projection.toLatLng(point), heightM, isStop, ...leg });
  }

  /** Returns the index of the waypoint at `target`. */
  function flyTo(target: LocalPoint, arrival = { isStop: true }): number {
    const legDistanceM = measureDistanceM(position, target);
    if (legDistanceM >= MIN_WAYPOINT_DISTANCE_M) {
      for (const point of terrain.listSlopeChanges(position, target)) {
        addWaypoint(point, { isStop: false });
      }
      addWaypoint(target, arrival);
      position = target;
      distanceM += legDistanceM;
    }
    return waypoints.length - 1;
  }

  function startPhase(phase: RoutePhase, speedMs: number): void {
    leg = { phase, speedMs };
    Object.assign(waypoints[waypoints.length - 1], leg);
  }

  function addPhotoRun(run: LineRun, startWaypointIndex: number, endWaypointIndex: number): void {
    const firstIndex = sequence.getFirstPhotoIndex(run.lineIndex);
    photoRuns.push({
      lineIndex: run.lineIndex,
      startIndex: firstIndex + run.startOffset,
      endIndex: firstIndex + run.endOffset,
      startWaypointIndex,
      endWaypointIndex,
    });
  }

  function flyMappingRun(run: LineRun): void {
    flyTo(getRunEntry(run, profile));
    const startWaypointIndex = flyTo(getPhotoPoint(run.line, run.startOffset), { isStop: false });
    addPhotoRun(run, startWaypointIndex, flyTo(getRunExit(run, profile)));
  }

  function flySamplingRun(run: LineRun): void {
    for (let offset = run.startOffset; offset < run.endOffset; offset++) {
      const waypointIndex = flyTo(getPhotoPoint(run.line, offset));
      const stop = { ...run, startOffset: offset, endOffset: offset + 1 };
      addPhotoRun(stop, waypointIndex, waypointIndex);
    }
  }

  addWaypoint(sortie.start, { isStop: true });
  flyTo(getRunEntry(sortie.runs[0], profile));
  startPhase("survey", profile.speedMs);
  sortie.runs.forEach(plan.pattern === "mapping" ? flyMappingRun : flySamplingRun);
  startPhase("inbound", profile.transitSpeedMs);
  flyTo(sortie.home);
  return { waypoints, photoRuns, distanceM };
}
