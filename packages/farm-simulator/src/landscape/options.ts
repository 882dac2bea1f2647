import type { LatLng } from "@cropmap/geo";

/** `open` has individual plants on visible soil. */
export type Canopy = "open" | "closed" | "bare";

export interface Zone {
  center: LatLng;
  radiusM: number;
}

export interface LandscapeOptions {
  seed: number;
  /** Height from a trough to a crest. They lie 165 m west and east of `FARM_CENTER`. */
  reliefM: number;
  /** Canopy of the default field. */
  canopy: Canopy;
  /** Plant size in the default field. Neighbors touch at 1 and are separate at 0.6. */
  plantScale: number;
  hasWeeds: boolean;
  /** Open water, which has no texture to match. */
  pond: Zone | null;
}

export const DEFAULT_LANDSCAPE_OPTIONS: LandscapeOptions = {
  seed: 1,
  reliefM: 4,
  canopy: "open",
  plantScale: 1,
  hasWeeds: true,
  pond: null,
};
