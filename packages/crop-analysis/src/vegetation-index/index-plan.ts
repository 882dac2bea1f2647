import type { VegetationIndex } from "@cropmap/contracts/index-raster";
import { type Bounds, getPolygonBounds, intersectBounds } from "@cropmap/geo";
import type { MosaicPlan } from "@cropmap/photogrammetry/mosaic";
import { getBoundsRegion, listRegionTiles } from "@cropmap/photogrammetry/pyramid";
import type { Polygon } from "geojson";

/** 75 MiB, which bounds both the phone's download and the server's memory for any field. */
const MAX_INDEX_TILE_COUNT = 150;

/** JPEG photos store color coarsely, so a VARI cell averages at least 8 x 8 mosaic pixels. */
const MIN_ZOOM_REDUCTIONS: Record<VegetationIndex, number> = { ndvi: 0, vari: 3 };
/** A cell must not be larger than a mosaic tile. */
const MAX_ZOOM_REDUCTION = 9;

export interface IndexPlan {
  vegetationIndex: VegetationIndex;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** Chooses the finest raster within the size limit. Null if the mosaic misses the boundary. */
export function planIndexRaster(
  vegetationIndex: VegetationIndex,
  mosaic: Pick<MosaicPlan, "bounds" | "minZoom" | "maxZoom">,
  boundary: Polygon | null,
): IndexPlan | null {
  const bounds = boundary
    ? intersectBounds(mosaic.bounds, getPolygonBounds(boundary))
    : mosaic.bounds;
  if (!bounds) return null;
  const highestZoom = mosaic.maxZoom - MIN_ZOOM_REDUCTIONS[vegetationIndex];
  const countTiles = (zoom: number): number =>
    listRegionTiles(getBoundsRegion(bounds, zoom)).length;
  let maxZoom = mosaic.maxZoom - MAX_ZOOM_REDUCTION;
  while (maxZoom < highestZoom && countTiles(maxZoom + 1) <= MAX_INDEX_TILE_COUNT) maxZoom++;
  return { vegetationIndex, bounds, minZoom: Math.min(mosaic.minZoom, maxZoom), maxZoom };
}
