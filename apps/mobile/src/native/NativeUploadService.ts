import { type TurboModule, TurboModuleRegistry } from "react-native";

/** Android's foreground service, which keeps the process and its timers running. */
export interface Spec extends TurboModule {
  /** Starts the service, or updates its notification. Does nothing if Android refuses the start. */
  startService(title: string, text: string, progressPct: number): void;
  stopService(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("UploadService") ?? null;
