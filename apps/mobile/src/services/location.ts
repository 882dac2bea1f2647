import type { LatLng } from "@cropmap/geo";
import type { Unsubscribe } from "./subscription.ts";

export interface LocationFix extends LatLng {
  accuracyM: number;
}

/** Requires the `location` permission. */
export interface LocationService {
  /** Rejects when no fix arrives before the implementation's timeout. */
  getCurrentFix: () => Promise<LocationFix>;
  subscribeToFixes: (listener: (fix: LocationFix) => void) => Unsubscribe;
  /** The direction that the phone faces, clockwise from true north. Needs a compass. */
  subscribeToHeading: (listener: (headingDeg: number) => void) => Unsubscribe;
}
