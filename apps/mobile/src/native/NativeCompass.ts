import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

/** Clockwise from true north to the top of the screen, in its current orientation. */
export type CompassReading = { headingDeg: number };

export interface Spec extends TurboModule {
  /** Emits nothing without a compass, or without a location for the magnetic declination. */
  startHeadingUpdates(): void;
  stopHeadingUpdates(): void;
  readonly onHeading: CodegenTypes.EventEmitter<CompassReading>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("Compass");
