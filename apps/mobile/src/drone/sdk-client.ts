import type { Spec } from "../native/NativeDjiSdk.ts";
import type { Clock } from "./clock.ts";
import { retryImmediately } from "./retry-immediately.ts";

type Commands = {
  [
    Name in keyof Spec as Spec[Name] extends (...args: never[]) => Promise<unknown> ? Name : never
  ]: Spec[Name];
};
type CommandName = keyof Commands;
type CommandResult<Name extends CommandName> = Awaited<ReturnType<Commands[Name]>>;

export interface SdkClient {
  /** For events, and for calls that have no callback. */
  module: Omit<Spec, CommandName>;
  clock: Clock;
  /** Always settles, and rejects with a `DroneError`. */
  sendCommand: <Name extends CommandName>(
    name: Name,
    ...args: Parameters<Commands[Name]>
  ) => Promise<CommandResult<Name>>;
}

export const TIMEOUT_CODE = "TIMEOUT";

/** `code` is DJI's error code, or one of ours. */
export class DroneError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

interface CommandPolicy {
  timeoutMillis: number;
  /** Only a timeout leads to another attempt. */
  attemptCount: number;
}

const DEFAULT_POLICY: CommandPolicy = { timeoutMillis: 3000, attemptCount: 3 };

/** An unconditional retry could take control from the pilot, so telemetry decides whether to retry. */
const MOTION_POLICY: CommandPolicy = { timeoutMillis: 3000, attemptCount: 1 };

const POLICIES: Partial<Record<CommandName, CommandPolicy>> = {
  startTakeoff: MOTION_POLICY,
  startGoHome: MOTION_POLICY,
  stopGoHome: MOTION_POLICY,
  startMission: MOTION_POLICY,
  pauseMission: MOTION_POLICY,
  stopMission: MOTION_POLICY,
  enableVirtualStick: MOTION_POLICY,
  disableVirtualStick: MOTION_POLICY,
  shootPhoto: MOTION_POLICY,
  pushKmzFile: { timeoutMillis: 30_000, attemptCount: 2 },
  enableMediaMode: { timeoutMillis: 8000, attemptCount: 3 },
  disableMediaMode: { timeoutMillis: 8000, attemptCount: 3 },
  listMediaFiles: { timeoutMillis: 30_000, attemptCount: 3 },
  downloadMediaFile: { timeoutMillis: 300_000, attemptCount: 1 },
};

function toDroneError(name: CommandName, error: Error & { code?: string }): DroneError {
  return new DroneError(error.code ?? "UNKNOWN", `${name} failed: ${error.message}`);
}

export function isTimeout(error: unknown): boolean {
  return error instanceof DroneError && error.code === TIMEOUT_CODE;
}

/** For a command that is optional, or whose effect telemetry confirms. */
export function ignoreDroneError(error: unknown): void {
  if (!(error instanceof DroneError)) throw error;
}

export function createSdkClient(module: Spec, clock: Clock): SdkClient {
  function callWithTimeout<Name extends CommandName>(
    name: Name,
    args: unknown[],
    timeoutMillis: number,
  ): Promise<CommandResult<Name>> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(timeoutMillis, () =>
        reject(new DroneError(TIMEOUT_CODE, `${name} exceeded timeoutMillis=${timeoutMillis}`)),
      );
      const result: Promise<CommandResult<Name>> = Reflect.apply(module[name], module, args);
      result.then(resolve, (error) => reject(toDroneError(name, error))).finally(cancelTimer);
    });
  }

  return {
    module,
    clock,
    async sendCommand<Name extends CommandName>(
      name: Name,
      ...args: unknown[]
    ): Promise<CommandResult<Name>> {
      const { timeoutMillis, attemptCount } = POLICIES[name] ?? DEFAULT_POLICY;
      return retryImmediately(() => callWithTimeout(name, args, timeoutMillis), {
        attemptCount,
        canRetry: isTimeout,
      });
    },
  };
}
