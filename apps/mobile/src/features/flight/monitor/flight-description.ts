import { formatDuration, formatNumber } from "@cropmap/contracts/formatting";
import { BATTERY_RESERVE_PCT, estimateRemainingFlight, KINEMATICS } from "@cropmap/flight-planning";
import type { Flight, LiveFlight, LiveState } from "../../../drone/live-state.ts";
import { clipRanges, getRouteRange } from "../../../drone/mission-progress.ts";

/** "line 6 of 13", or "stop 20 of 96". */
function describePosition({ plan, sequence }: Flight["mission"], photoIndex: number): string {
  return plan.pattern === "mapping"
    ? `line ${formatNumber(sequence.getLineIndex(photoIndex) + 1)} of ${formatNumber(sequence.lineCount)}`
    : `stop ${formatNumber(photoIndex + 1)} of ${formatNumber(sequence.photoCount)}`;
}

function describeRouteProgress(
  { mission, photoIndex, state }: LiveFlight,
  climbSpeedMs: number,
): string {
  if (state.hasFinishedRoute) return "Flying home";
  if (photoIndex === null) return climbSpeedMs > 1 ? "Climbing" : "Flying to the start";
  return `${mission.plan.pattern === "mapping" ? "Mapping" : "Sampling"} ${describePosition(mission, photoIndex)}`;
}

export function describeFlightState({ flight, link, status }: LiveState): string {
  if (!flight || flight.state.phase === "landed") return "Landed";
  if (link !== "connected" || !status) return "No signal";
  if (flight.isResuming) return "Resuming";
  switch (flight.state.phase) {
    case "launching":
      return status.activity === "manual" ? "Starting the route" : "Taking off";
    case "on_route":
      return describeRouteProgress(flight, status.velocity.up);
    case "paused":
      return flight.state.endReason === "abort" ? "Aborted, hovering" : "Paused, hovering";
    case "pilot_control":
      return "Manual flight";
    case "returning":
      return status.activity === "landing" ? "Landing" : "Returning home";
  }
}

export function estimateGroundToGroundSeconds(
  { mission, route, progress }: Pick<Flight, "mission" | "route" | "progress">,
  photoIndex: number | null,
): number {
  const photoRanges = clipRanges(
    progress.unconfirmedRanges,
    photoIndex === null ? getRouteRange(route).startIndex : photoIndex + 1,
  );
  return estimateRemainingFlight({ ...mission, homePoint: route.homePoint, photoRanges })
    .flightSeconds;
}

/** Removes the climb and the outbound trip, which the drone has behind it, from a ground-to-ground estimate. */
function calculateRemainingSeconds(
  { flight, status }: LiveState,
  groundToGroundSeconds: number,
): number {
  if (!flight || !status) return groundToGroundSeconds;
  const transitSeconds = flight.homeDistanceM / flight.route.transitSpeedMs;
  return Math.max(
    groundToGroundSeconds - transitSeconds - status.altM / KINEMATICS.climbSpeedMs,
    transitSeconds + status.altM / KINEMATICS.descentSpeedMs,
  );
}

export function describeTimeLeft(live: LiveState, groundToGroundSeconds: number): string {
  const { flight, link } = live;
  if (!flight || flight.state.phase === "landed") return "Checking the photos";
  const isProgressing =
    link === "connected" && (flight.state.phase === "on_route" || flight.state.hasFinishedRoute);
  if (!isProgressing && flight.photoIndex !== null)
    return `Stopped on ${describePosition(flight.mission, flight.photoIndex)}`;
  return `${formatDuration(calculateRemainingSeconds(live, groundToGroundSeconds))} left`;
}

export function describeBatteryOutlook(live: LiveState, groundToGroundSeconds: number): string {
  const { flight, link, status } = live;
  if (
    flight?.state.phase !== "on_route" ||
    flight.state.hasFinishedRoute ||
    link !== "connected" ||
    !status?.batteryPct
  )
    return "";
  const { drainPctPerSecond, homeDistanceM, progress, route, returnThresholdPct } = flight;
  const isLastRoute =
    clipRanges(progress.unconfirmedRanges, getRouteRange(route).endIndex).length === 0;
  const plannedReturnPct = isLastRoute
    ? 0
    : BATTERY_RESERVE_PCT + (homeDistanceM / route.transitSpeedMs) * drainPctPerSecond;
  const seconds = Math.max(
    1,
    (status.batteryPct - Math.max(returnThresholdPct, plannedReturnPct)) / drainPctPerSecond,
  );
  const isEnough = isLastRoute && seconds >= calculateRemainingSeconds(live, groundToGroundSeconds);
  return isEnough ? "Enough to finish" : `Returns in ${formatDuration(seconds)}`;
}
