import type { LatLng, LocalProjection } from "@cropmap/geo";
import type { DroneStatus } from "./drone-status.ts";
import type { LiveFlight } from "./live-state.ts";
import { calculateReturnThresholdPct } from "./return-threshold.ts";
import { getDistance, toVector } from "./vector.ts";

const TRACK_SPACING_M = 5;
const MAX_STRAIGHT_DETOUR_M = 0.05;

type Measurements = Pick<LiveFlight, "track" | "homeDistanceM" | "returnThresholdPct">;

function measureDistanceM({ toLocal }: LocalProjection, from: LatLng, to: LatLng): number {
  return getDistance(toVector(toLocal(from), 0), toVector(toLocal(to), 0));
}

/** Drops collinear points, so that the track stays small. */
function extendTrack(projection: LocalProjection, track: LatLng[], position: LatLng): LatLng[] {
  if (track.length < 2) return [...track, position];
  const [start, end] = track.slice(-2);
  const stepM = measureDistanceM(projection, end, position);
  if (stepM < TRACK_SPACING_M) return track;
  const detourM =
    measureDistanceM(projection, start, end) +
    stepM -
    measureDistanceM(projection, start, position);
  return [...(detourM > MAX_STRAIGHT_DETOUR_M ? track : track.slice(0, -1)), position];
}

/** Without a GPS fix, the last known distance applies. */
export function measureFlight(flight: LiveFlight, status: DroneStatus): Measurements {
  const { mission, route, track, drainPctPerSecond } = flight;
  const { projection } = mission.sequence;
  const { position } = status;

  const homeDistanceM = position
    ? measureDistanceM(projection, status.homePoint ?? route.homePoint, position)
    : flight.homeDistanceM;
  return {
    track: position ? extendTrack(projection, track, position) : track,
    homeDistanceM,
    returnThresholdPct: calculateReturnThresholdPct({
      model: mission.model,
      homeDistanceM,
      altitudeM: status.altM,
      returnAltitudeM: route.returnAltitudeM,
      windSpeedMs: status.windSpeedMs,
      drainPctPerSecond,
      reportedNeededPct: status.returnNeededPct,
    }),
  };
}
