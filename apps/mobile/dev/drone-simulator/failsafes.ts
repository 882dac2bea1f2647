import {
  getDirection,
  getHorizontalLength,
  scaleVector,
  ZERO_VECTOR,
} from "../../src/drone/vector.ts";
import { RETURN_SPEED_MS } from "./autopilot.ts";
import {
  calculateDrainPctPerSecond,
  calculateMaxGroundSpeedMs,
  CLIMB_SPEED_MS,
  DESCENT_SPEED_MS,
} from "./dynamics.ts";
import {
  type Aircraft,
  type FlightMode,
  isReturning,
  setFlightMode,
  TICK_MILLIS,
  type World,
} from "./world.ts";

const SIGNAL_LOSS_DELAY_MILLIS = 3000;
/** The charge with which the aircraft's own low-battery return aims to land. */
const LANDING_RESERVE_PCT = 6;
const FORCED_LANDING_RESERVE_PCT = 1;

/** Keyed by `FailsafeAction` and by WPML's `executeRCLostAction`. */
const SIGNAL_LOSS_MODES: Record<string, FlightMode> = {
  GOHOME: "GO_HOME",
  LANDING: "AUTO_LANDING",
  HOVER: "GPS_NORMAL",
  goBack: "GO_HOME",
  landing: "AUTO_LANDING",
  hover: "GPS_NORMAL",
};

/** The charge that a healthy battery spends on returning and landing, in the present wind. */
export function calculateReturnCostPct(world: World): number {
  const { position, goHomeHeightM } = world.aircraft;
  const course = getDirection({ ...position, up: 0 }, ZERO_VECTOR);
  const speedMs = Math.min(RETURN_SPEED_MS, calculateMaxGroundSpeedMs(world, course));
  const heightM = Math.max(position.up, goHomeHeightM);
  const verticalSeconds = (heightM - position.up) / CLIMB_SPEED_MS + heightM / DESCENT_SPEED_MS;
  return (
    (getHorizontalLength(position) / speedMs) *
      calculateDrainPctPerSecond(world, scaleVector(course, speedMs)) +
    verticalSeconds * calculateDrainPctPerSecond(world, ZERO_VECTOR)
  );
}

export function calculatePctNeededToGoHome(world: World): number {
  return Math.round(calculateReturnCostPct(world) + LANDING_RESERVE_PCT);
}

export function releaseVirtualStick(aircraft: Aircraft): void {
  aircraft.watchdog = null;
  if (aircraft.flightMode === "VIRTUAL_STICK") setFlightMode(aircraft, "GPS_NORMAL");
}

function applyWatchdog({ aircraft }: World): void {
  if (!aircraft.watchdog || aircraft.elapsedMillis <= aircraft.watchdog.expiresAtMillis) return;
  releaseVirtualStick(aircraft);
  aircraft.hasWatchdogExpired = true;
}

function applySignalLossAction({ aircraft, conditions }: World): void {
  aircraft.signalLostMillis = conditions.isSignalLost ? aircraft.signalLostMillis + TICK_MILLIS : 0;
  if (aircraft.signalLostMillis !== SIGNAL_LOSS_DELAY_MILLIS || isReturning(aircraft)) return;
  const config =
    aircraft.flightMode === "WAYPOINT" ? aircraft.mission?.wayline.missionConfig : undefined;
  if (config?.exitOnRCLost === "goContinue") return;
  setFlightMode(
    aircraft,
    SIGNAL_LOSS_MODES[config?.executeRCLostAction ?? aircraft.failsafeAction],
  );
}

function applyLowBatteryActions(world: World): void {
  const { aircraft } = world;
  const descentCostPct =
    (aircraft.position.up / DESCENT_SPEED_MS) * calculateDrainPctPerSecond(world, ZERO_VECTOR);
  if (aircraft.batteryPct <= descentCostPct + FORCED_LANDING_RESERVE_PCT) {
    if (aircraft.flightMode !== "FORCE_LANDING") setFlightMode(aircraft, "FORCE_LANDING");
    return;
  }
  // The aircraft starts this return once per flight: a pilot who cancels it is not overruled.
  if (!aircraft.isLowBatteryReturnEnabled || aircraft.hasStartedLowBatteryReturn) return;
  if (isReturning(aircraft) || aircraft.batteryPct > calculatePctNeededToGoHome(world)) return;
  aircraft.hasStartedLowBatteryReturn = true;
  setFlightMode(aircraft, "GO_HOME");
}

/** What the aircraft and the native module do without the app. */
export function applyFailsafes(world: World): void {
  applyWatchdog(world);
  applySignalLossAction(world);
  applyLowBatteryActions(world);
}
