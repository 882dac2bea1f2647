import type { LatLng } from "@cropmap/geo";
import type { Camera } from "../camera/index.ts";
import type { GainGrid } from "../exposure/index.ts";
import type { PixelRegion } from "../pyramid/index.ts";
import type { Terrain } from "../terrain/index.ts";

/** What view selection needs to know of a photo. */
export interface ViewGeometry {
  camera: Camera;
  /** Added to the photo's cost everywhere, for blur or approximate placement. */
  costPenalty: number;
  /** Half the width of the band along the photo's edge in which a mesh cell may leave the photo. */
  edgeMarginPx: number;
}

export interface MosaicView extends ViewGeometry {
  photoId: string;
  /** Contains the photo's footprint. */
  region: PixelRegion;
  /** Null for multispectral bands, whose values no display gain may change. */
  gainGrid: GainGrid | null;
}

/** Everything that one block of the mosaic is rendered from, apart from the photos' pixels. */
export interface MosaicBlock {
  origin: LatLng;
  terrain: Terrain;
  region: PixelRegion;
  views: MosaicView[];
}
