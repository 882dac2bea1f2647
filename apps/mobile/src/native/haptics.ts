import { trigger } from "react-native-haptic-feedback";
import type { Haptics } from "../services/haptics.ts";

const FEEDBACK_TYPES = {
  selection: "selection",
  success: "notificationSuccess",
  warning: "notificationWarning",
  error: "notificationError",
} as const;

export const haptics: Haptics = {
  playPattern(pattern) {
    // A flight alert must reach a pilot who has turned touch feedback off.
    const isAlert = pattern === "warning" || pattern === "error";
    trigger(FEEDBACK_TYPES[pattern], {
      enableVibrateFallback: isAlert,
      ignoreAndroidSystemSettings: isAlert,
    });
  },
};
