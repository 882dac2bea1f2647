export type HapticPattern = "selection" | "success" | "warning" | "error";

export interface Haptics {
  playPattern: (pattern: HapticPattern) => void;
}
