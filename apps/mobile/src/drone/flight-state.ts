import type { EndReason } from "@cropmap/contracts/flight-session";
import type { DroneActivity } from "./drone-status.ts";

export type FlightPhase =
  "launching" | "on_route" | "paused" | "pilot_control" | "returning" | "landed";

export type PauseCause =
  "user" | "background" | "watchdog" | "deviation" | "restart" | "no_response";

export interface FlightState {
  /** What the drone should be doing. */
  phase: FlightPhase;
  /** Telemetry has shown the drone doing it. Any later departure is the pilot's or the drone's decision. */
  isAcknowledged: boolean;
  pauseCause: PauseCause | null;
  /** The session's end reason, should the drone land without resuming. */
  endReason: EndReason | null;
  hasTakenOff: boolean;
  /** The drone has passed the route's last photo. */
  hasFinishedRoute: boolean;
}

interface Observation {
  activity: DroneActivity;
  isStationary: boolean;
  /** In manual flight, only the pilot's sticks make the drone speed up. */
  isAccelerating: boolean;
  /** The charge is at or below the return threshold. */
  isBatteryLow: boolean;
  hasWatchdogExpired: boolean;
}

export type FlightEvent =
  | { type: "observe"; observation: Observation }
  | { type: "pause"; cause: PauseCause }
  | { type: "resume" }
  | { type: "return_home" }
  | { type: "abort" }
  | { type: "route_finished" }
  | { type: "signal_lost" }
  | { type: "command_timed_out" }
  | { type: "app_restarted" }
  | { type: "landing_declared" };

export type FlightCommand = "start_route" | "hold_position" | "return_home";

export const INITIAL_FLIGHT_STATE: FlightState = {
  phase: "launching",
  isAcknowledged: false,
  pauseCause: null,
  endReason: null,
  hasTakenOff: false,
  hasFinishedRoute: false,
};

/** Enters a phase that the app must command. */
function requestPhase(
  state: FlightState,
  phase: FlightPhase,
  pauseCause: PauseCause | null = null,
): FlightState {
  return { ...state, phase, pauseCause, isAcknowledged: false };
}

/** Enters a phase that needs no command. */
function adoptPhase(
  state: FlightState,
  phase: FlightPhase,
  pauseCause: PauseCause | null = null,
): FlightState {
  return { ...state, phase, pauseCause, isAcknowledged: true };
}

/** An abort is final. */
function setEndReason(state: FlightState, endReason: EndReason | null): FlightState {
  return state.endReason === "abort" ? state : { ...state, endReason };
}

function requestBatteryReturn(state: FlightState): FlightState {
  return requestPhase(setEndReason(state, "battery"), "returning");
}

function observeRoute(state: FlightState, { isBatteryLow }: Observation): FlightState {
  if (state.phase === "returning" && !state.isAcknowledged) return state;
  if (isBatteryLow) return requestBatteryReturn(state);
  if (state.phase === "paused" && !state.isAcknowledged) return state;
  if (state.endReason === "abort") return requestPhase(state, "paused", "user");
  return adoptPhase(setEndReason(state, null), "on_route");
}

function observeReturn(state: FlightState, { isBatteryLow }: Observation): FlightState {
  // After a resume, telemetry can still show the return that the resume canceled.
  if (state.phase === "launching" && !isBatteryLow) return state;
  const endReason = state.endReason ?? (isBatteryLow ? "battery" : "user_return");
  return adoptPhase({ ...state, endReason }, "returning");
}

function observeManualFlight(state: FlightState, observation: Observation): FlightState {
  const { isBatteryLow, isStationary, isAccelerating, hasWatchdogExpired } = observation;
  if (isAccelerating) return adoptPhase(state, "pilot_control");
  switch (state.phase) {
    case "launching":
      return isBatteryLow ? requestBatteryReturn(state) : state;
    case "on_route":
      return hasWatchdogExpired
        ? requestPhase(state, "paused", "watchdog")
        : adoptPhase(state, "pilot_control");
    case "paused":
      if (!isStationary) return state;
      return isBatteryLow ? requestBatteryReturn(state) : { ...state, isAcknowledged: true };
    case "returning":
      return state.isAcknowledged ? adoptPhase(state, "pilot_control") : state;
    default:
      return state;
  }
}

function observeDrone(state: FlightState, observation: Observation): FlightState {
  const airborneState = { ...state, hasTakenOff: true };
  switch (observation.activity) {
    case "grounded":
      return state.phase === "launching" && !state.hasTakenOff
        ? state
        : adoptPhase(state, "landed");
    case "taking_off":
      return airborneState;
    case "route":
      return observeRoute(airborneState, observation);
    case "manual":
      return observeManualFlight(airborneState, observation);
    case "returning":
    case "landing":
      return observeReturn(airborneState, observation);
  }
}

export function canPause({ phase, hasTakenOff }: FlightState): boolean {
  return hasTakenOff && (phase === "launching" || phase === "on_route");
}

export function canResume({ phase, endReason, hasFinishedRoute }: FlightState): boolean {
  const isInterrupted = phase === "paused" || phase === "pilot_control" || phase === "returning";
  return isInterrupted && !hasFinishedRoute && endReason !== "abort" && endReason !== "battery";
}

export function canReturnHome({ phase, hasTakenOff }: FlightState): boolean {
  return hasTakenOff && phase !== "returning" && phase !== "landed";
}

export function canAbort({ phase, hasTakenOff, endReason }: FlightState): boolean {
  return hasTakenOff && phase !== "landed" && endReason !== "abort";
}

export function reduceFlightState(state: FlightState, event: FlightEvent): FlightState {
  if (state.phase === "landed") return state;
  switch (event.type) {
    case "observe":
      return observeDrone(state, event.observation);
    case "pause":
      return canPause(state) ? requestPhase(state, "paused", event.cause) : state;
    case "resume":
      return canResume(state) ? requestPhase(setEndReason(state, null), "launching") : state;
    case "return_home":
      return canReturnHome(state)
        ? requestPhase(setEndReason(state, "user_return"), "returning")
        : state;
    case "abort": {
      if (!canAbort(state)) return state;
      const abortedState = setEndReason(state, "abort");
      return canPause(state) ? requestPhase(abortedState, "paused", "user") : abortedState;
    }
    case "route_finished":
      return { ...state, hasFinishedRoute: true };
    case "signal_lost":
      return { ...state, endReason: state.endReason ?? "signal_loss" };
    case "command_timed_out":
      return adoptPhase(state, "pilot_control", "no_response");
    case "app_restarted":
      // The pilot may have taken over meanwhile. The next observation shows if the route still runs.
      return adoptPhase(state, "pilot_control", "restart");
    case "landing_declared":
      return adoptPhase(state, "landed");
  }
}

/** The command that brings the drone into the state's phase. It is repeated until it has. */
export function getRequiredCommand(
  state: FlightState,
  activity: DroneActivity,
): FlightCommand | null {
  if (state.isAcknowledged) return null;
  if (state.phase === "returning") return "return_home";
  if (state.phase === "paused") return activity === "route" ? "hold_position" : null;
  return activity === "grounded" || activity === "manual" ? "start_route" : null;
}
