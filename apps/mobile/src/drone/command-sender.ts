import type { DroneStatus } from "./drone-status.ts";
import type { RouteExecutor } from "./executors/route-executor.ts";
import type { FlightCommand } from "./flight-state.ts";
import { type DroneError, ignoreDroneError, type SdkClient } from "./sdk-client.ts";

const REPEAT_INTERVAL_MILLIS = 2000;

interface Attempt {
  /** The command with the drone's activity, since its effect differs on the ground and in the air. */
  key: string;
  timeMillis: number;
  isAccepted: boolean;
}

/** Times repetitions by telemetry, because JavaScript timers stop while the app is in the background. */
export interface CommandSender {
  /** Call at each sample. Repeats `command` until the drone accepts it. */
  requireCommand: (command: FlightCommand | null, status: DroneStatus) => void;
  getLastError: () => DroneError | null;
}

export function createCommandSender(client: SdkClient, executor: RouteExecutor): CommandSender {
  let lastAttempt: Attempt | null = null;
  let lastError: DroneError | null = null;

  async function returnHome(status: DroneStatus): Promise<void> {
    if (executor.isBlockingReturn(status)) return executor.holdPosition(status);
    await client.sendCommand("startGoHome");
    // The Matrice 4 series waits for this confirmation; other models refuse it.
    client.sendCommand("confirmGoHome").catch(ignoreDroneError);
  }

  const actions = {
    start_route: executor.startRoute,
    hold_position: executor.holdPosition,
    return_home: returnHome,
  };

  return {
    requireCommand(command, status) {
      if (!command) {
        lastAttempt = null;
        return;
      }
      const { activity, isEnteringRoute, timeMillis } = status;
      const key = `${command} ${activity} ${isEnteringRoute}`;
      if (
        lastAttempt?.key === key &&
        (lastAttempt.isAccepted || timeMillis - lastAttempt.timeMillis < REPEAT_INTERVAL_MILLIS)
      )
        return;

      const attempt = { key, timeMillis, isAccepted: false };
      lastAttempt = attempt;
      actions[command](status).then(
        () => (attempt.isAccepted = true),
        (error: DroneError) => (lastError = error),
      );
    },
    getLastError: () => lastError,
  };
}
