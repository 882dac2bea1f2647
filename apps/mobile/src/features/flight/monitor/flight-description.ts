import { formatDuration, formatNumber } from "@cropmap/contracts/formatting";
import { BATTERY_RESERVE_PCT, estimateRemainingFlight, KINEMATICS } from "@cropmap/flight-planning";
import type { DroneStatus } from "../../../drone/drone-status.ts";
import {
  type Flight,
  getCurrentStatus,
  type LiveFlight,
  type LiveState,
} from "../../../drone/live-state.ts";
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
  if (state.hasFinishedRoute) return "Returning home";
  if (photoIndex === null) return climbSpeedMs > 1 ? "Climbing" : "Flying to the start";
  return `${mission.plan.pattern === "mapping" ? "Mapping" : "Sampling"} ${describePosition(mission, photoIndex)}`;
}

export function describeFlightState({ flight, link, status }: LiveState): string {
  if (!flight || flight.state.phase === "landed") return "Landed";
  if (link === "connecting") return "Connecting";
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

function calculateTransitSeconds({ homeDistanceM, route }: LiveFlight): number {
  return homeDistanceM / route.transitSpeedMs;
}

function calculateReturnSeconds(flight: LiveFlight, { altM }: DroneStatus): number {
  return calculateTransitSeconds(flight) + altM / KINEMATICS.descentSpeedMs;
}

/** Subtracts the completed climb and outbound transit from a ground-to-ground estimate. */
function calculateRemainingSeconds(
  { flight, status }: LiveState,
  groundToGroundSeconds: number,
): number {
  if (!flight || !status) return groundToGroundSeconds;
  const outboundSeconds = calculateTransitSeconds(flight) + status.altM / KINEMATICS.climbSpeedMs;
  return Math.max(groundToGroundSeconds - outboundSeconds, calculateReturnSeconds(flight, status));
}

export function describeTimeLeft(live: LiveState, groundToGroundSeconds: number): string {
  const { flight } = live;
  if (!flight || flight.state.phase === "landed") return "On the ground";
  const status = getCurrentStatus(live);
  const { phase, endReason } = flight.state;
  const position =
    flight.photoIndex === null ? null : describePosition(flight.mission, flight.photoIndex);
  if (!status) return position ? `Last seen on ${position}` : "";
  if (status.activity === "landing") return "Coming down";
  if (phase === "returning")
    return `Home in ${formatDuration(calculateReturnSeconds(flight, status))}`;
  if (phase !== "on_route" && position) return `Stopped on ${position}`;
  if (endReason === "abort") return "Stopped";
  return `${formatDuration(calculateRemainingSeconds(live, groundToGroundSeconds))} left`;
}

export function describeBatteryForecast(live: LiveState, groundToGroundSeconds: number): string {
  const { flight, link, status } = live;
  if (
    flight?.state.phase !== "on_route" ||
    flight.state.hasFinishedRoute ||
    link !== "connected" ||
    !status?.batteryPct
  )
    return "";
  const { drainPctPerSecond, progress, route, returnThresholdPct } = flight;
  const isLastRoute =
    clipRanges(progress.unconfirmedRanges, getRouteRange(route).endIndex).length === 0;
  const plannedReturnPct = isLastRoute
    ? 0
    : BATTERY_RESERVE_PCT + calculateTransitSeconds(flight) * drainPctPerSecond;
  const seconds = Math.max(
    1,
    (status.batteryPct - Math.max(returnThresholdPct, plannedReturnPct)) / drainPctPerSecond,
  );
  const isEnough = isLastRoute && seconds >= calculateRemainingSeconds(live, groundToGroundSeconds);
  return isEnough ? "Enough to finish" : `Returns in ${formatDuration(seconds)}`;
}
