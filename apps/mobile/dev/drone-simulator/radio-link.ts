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
