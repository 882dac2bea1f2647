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
  type SimulatedDrone,
  type FlightMode,
  isReturning,
  setFlightMode,
  TICK_MILLIS,
  type World,
} from "./world.ts";

const SIGNAL_LOSS_DELAY_MILLIS = 3000;
/** The charge with which the drone's own low-battery return aims to land. */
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
  const { position, goHomeHeightM } = world.drone;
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

export function releaseVirtualStick(drone: SimulatedDrone): void {
  drone.watchdog = null;
  if (drone.flightMode === "VIRTUAL_STICK") setFlightMode(drone, "GPS_NORMAL");
}

function applyWatchdog({ drone }: World): void {
  if (!drone.watchdog || drone.elapsedMillis <= drone.watchdog.expiresAtMillis) return;
  releaseVirtualStick(drone);
  drone.hasWatchdogExpired = true;
}

function applySignalLossAction({ drone, conditions }: World): void {
  drone.signalLostMillis = conditions.isSignalLost ? drone.signalLostMillis + TICK_MILLIS : 0;
  if (drone.signalLostMillis !== SIGNAL_LOSS_DELAY_MILLIS || isReturning(drone)) return;
  const config = drone.flightMode === "WAYPOINT" ? drone.mission?.wayline.missionConfig : undefined;
  if (config?.exitOnRCLost === "goContinue") return;
  setFlightMode(drone, SIGNAL_LOSS_MODES[config?.executeRCLostAction ?? drone.failsafeAction]);
}

function applyLowBatteryActions(world: World): void {
  const { drone } = world;
  const descentCostPct =
    (drone.position.up / DESCENT_SPEED_MS) * calculateDrainPctPerSecond(world, ZERO_VECTOR);
  if (drone.batteryPct <= descentCostPct + FORCED_LANDING_RESERVE_PCT) {
    if (drone.flightMode !== "FORCE_LANDING") setFlightMode(drone, "FORCE_LANDING");
    return;
  }
  // The drone starts this return once per flight: a pilot who cancels it is not overruled.
  if (!drone.isLowBatteryReturnEnabled || drone.hasStartedLowBatteryReturn) return;
  if (isReturning(drone) || drone.batteryPct > calculatePctNeededToGoHome(world)) return;
  drone.hasStartedLowBatteryReturn = true;
  setFlightMode(drone, "GO_HOME");
}

/** What the drone and the native module do without the app. */
export function applyFailsafes(world: World): void {
  applyWatchdog(world);
  applySignalLossAction(world);
  applyLowBatteryActions(world);
}
