import { mapValues } from "es-toolkit";
import type { Spec } from "../../src/native/NativeDjiSdk.ts";
import { isConnected } from "./status.ts";
import { createSdkError, type World } from "./world.ts";

export function isCallbackLost({ conditions, getRandom }: World): boolean {
  return getRandom() < conditions.lostCallbackProbability;
}

/** Runs `command` on the drone. If its callback is lost, the promise never settles. */
export async function sendCommand<Result>(
  world: World,
  command: () => Result | Promise<Result>,
): Promise<Result> {
  if (!isConnected(world)) throw createSdkError("DISCONNECTED");
  const result = await command();
  return isCallbackLost(world) ? new Promise(() => {}) : result;
}

/** Wraps `sdk`, so that the command named by `conditions.refusedCommand` rejects. */
export function applyCommandRefusal({ conditions }: World, sdk: Spec): Spec {
  return mapValues(
    sdk,
    (method, name) =>
      (...args: unknown[]) =>
        name === conditions.refusedCommand
          ? Promise.reject(createSdkError("EXECUTION_FAILED"))
          : Reflect.apply(method!, sdk, args),
  );
}
