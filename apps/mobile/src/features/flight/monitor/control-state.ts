import { canResumeInAir, hasChargeToResume } from "../../../drone/airborne-resume.ts";
import type { DroneStatus } from "../../../drone/drone-status.ts";
import {
  canAbort,
  canPause,
  canResume,
  canReturnHome,
  type FlightPhase,
} from "../../../drone/flight-state.ts";
import { getCurrentStatus, type LiveFlight, type LiveState } from "../../../drone/live-state.ts";

/** After this long without a signal, the drone may have landed and been switched off. */
const PRESUMED_LANDING_SECONDS = 30;

interface ControlState {
  phase: FlightPhase;
  isResuming: boolean;
  hasSaveFailed: boolean;
  isPositionLost: boolean;
  canPause: boolean;
  canResume: boolean;
  canReturnHome: boolean;
  canAbort: boolean;
  canDeclareLanding: boolean;
  /** Why a control is disabled, where no alert says so. */
  hint: string | null;
  needsLandingConfirmation: boolean;
}

function getHint(flight: LiveFlight, status: DroneStatus): string | null {
  if (canResumeInAir(flight, status)) return null;
  if (canResume(flight.state) && !hasChargeToResume(flight, status))
    return "Too little battery to resume";
  return flight.state.phase === "returning" ? "To take over, press Pause on the controller" : null;
}

export function selectControlState(live: LiveState): ControlState | null {
  const { flight } = live;
  if (!flight) return null;
  const { state, isResuming, hasSaveFailed } = flight;
  const status = getCurrentStatus(live);
  const isConnected = status !== null;
  const isPositionLost = isConnected && status.position === null;
  return {
    phase: state.phase,
    isResuming,
    hasSaveFailed,
    isPositionLost,
    canPause: isConnected && canPause(state),
    canResume: isConnected && !isPositionLost && canResumeInAir(flight, status),
    canReturnHome: isConnected && canReturnHome(state),
    canAbort: isConnected && canAbort(state),
    canDeclareLanding: !isConnected && live.statusAgeSeconds >= PRESUMED_LANDING_SECONDS,
    hint: status && getHint(flight, status),
    needsLandingConfirmation: isConnected && status.needsLandingConfirmation,
  };
}
