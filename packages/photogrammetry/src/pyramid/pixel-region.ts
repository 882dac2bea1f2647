import { type Bounds, projectToWorldPixel, TILE_SIZE_PX, type TileCoordinate } from "@cropmap/geo";

/** A rectangle of whole Web Mercator pixels at zoom level `z`. */
export interface PixelRegion {
  z: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getTileRegion({ z, x, y }: TileCoordinate): PixelRegion {
  const size = TILE_SIZE_PX;
  return { z, left: x * size, top: y * size, width: size, height: size };
}

/** The smallest region that contains `bounds`. */
export function getBoundsRegion([west, south, east, north]: Bounds, z: number): PixelRegion {
  const northWest = projectToWorldPixel({ lat: north, lng: west }, z);
  const southEast = projectToWorldPixel({ lat: south, lng: east }, z);
  const left = Math.floor(northWest.x);
  const top = Math.floor(northWest.y);
  const width = Math.floor(southEast.x) + 1 - left;
  return { z, left, top, width, height: Math.floor(southEast.y) + 1 - top };
}

/** Grows `region` until its edges are multiples of `stepPx`. */
export function alignRegion(region: PixelRegion, stepPx: number): PixelRegion {
  const left = Math.floor(region.left / stepPx) * stepPx;
  const top = Math.floor(region.top / stepPx) * stepPx;
  const right = Math.ceil((region.left + region.width) / stepPx) * stepPx;
  const bottom = Math.ceil((region.top + region.height) / stepPx) * stepPx;
  return { z: region.z, left, top, width: right - left, height: bottom - top };
}

/** Both regions must have the same zoom level. */
export function areRegionsOverlapping(first: PixelRegion, second: PixelRegion): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** The tiles that overlap `region`, in row-major order. */
export function listRegionTiles({ z, left, top, width, height }: PixelRegion): TileCoordinate[] {
  const tiles: TileCoordinate[] = [];
  for (let y = Math.floor(top / TILE_SIZE_PX); y * TILE_SIZE_PX < top + height; y++) {
    for (let x = Math.floor(left / TILE_SIZE_PX); x * TILE_SIZE_PX < left + width; x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** The highest zoom level, up to `maxZoom`, at which `bounds` fit in a square of `sizePx`. */
export function findFittingZoom(bounds: Bounds, sizePx: number, maxZoom: number): number {
  for (let zoom = maxZoom; zoom > 0; zoom--) {
    const { width, height } = getBoundsRegion(bounds, zoom);
    if (Math.max(width, height) <= sizePx) return zoom;
  }
  return 0;
}

export function getParentTile({ z, x, y }: TileCoordinate): TileCoordinate {
  return { z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

/** Index of the first pixel of the quadrant that `tile` occupies in its parent. */
export function getQuadrantPixelIndex({ x, y }: TileCoordinate): number {
  return ((y % 2) * TILE_SIZE_PX + (x % 2)) * (TILE_SIZE_PX / 2);
}
