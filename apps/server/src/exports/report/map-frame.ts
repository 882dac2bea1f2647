import { findExportableProduct } from "@cropmap/contracts/export";
import {
  type Bounds,
  getPolygonBounds,
  projectToWorldPixel,
  unprojectWorldPixel,
} from "@cropmap/geo";
import { getBoundsRegion, type PixelRegion } from "@cropmap/photogrammetry/pyramid";
import type { ExportSource } from "../export-source.ts";

const MARGIN_FACTOR = 1.12;
/** Keeps an edge from rounding into the next pixel. */
const EDGE_INSET_PX = 1e-4;

function getRegionBounds({ z, left, top, width, height }: PixelRegion, insetPx = 0): Bounds {
  const northWest = unprojectWorldPixel({ x: left + insetPx, y: top + insetPx }, z);
  const southEast = unprojectWorldPixel(
    { x: left + width - insetPx, y: top + height - insetPx },
    z,
  );
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

function fitBounds([west, south, east, north]: Bounds, aspectRatio: number): Bounds {
  const northWest = projectToWorldPixel({ lat: north, lng: west }, 0);
  const southEast = projectToWorldPixel({ lat: south, lng: east }, 0);
  const width =
    MARGIN_FACTOR * Math.max(southEast.x - northWest.x, (southEast.y - northWest.y) * aspectRatio);
  const height = width / aspectRatio;
  const left = (northWest.x + southEast.x - width) / 2;
  const top = (northWest.y + southEast.y - height) / 2;
  return getRegionBounds({ z: 0, left, top, width, height });
}

/**
 * Bounds of about `aspectRatio` around the field. They end on whole cells of the index, because an
 * image of a raster does, and would otherwise be shifted against the boundary by up to a cell.
 */
export function getMapBounds({ field, products }: ExportSource, aspectRatio: number): Bounds {
  const bounds = fitBounds(getPolygonBounds(field.boundary), aspectRatio);
  const indexZoom = findExportableProduct(products, "ndvi")?.stats.maxZoom;
  if (indexZoom === undefined) return bounds;
  return getRegionBounds(getBoundsRegion(bounds, indexZoom), EDGE_INSET_PX);
}
