import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import { once } from "es-toolkit";
import type { WakeLock } from "../services/wake-lock.ts";

export function createWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount++;
      activateKeepAwake();
      return once(() => {
        lockCount--;
        if (lockCount === 0) deactivateKeepAwake();
      });
    },
  };
}
