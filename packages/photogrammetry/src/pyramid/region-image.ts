import { type Bounds, TILE_SIZE_PX } from "@cropmap/geo";
import sharp from "sharp";
import {
  findFittingZoom,
  getBoundsRegion,
  getTileRegion,
  listRegionTiles,
  type PixelRegion,
} from "./pixel-region.ts";
import type { TileReader } from "./pyramid-store.ts";

/** RGBA, or one float32. */
const PIXEL_BYTE_COUNT = 4;

export interface PreviewOptions {
  bounds: Bounds;
  /** Length of the image's longer side. */
  maxSizePx: number;
  format: "webp" | "png";
}

/** Copies `region` from tiles of 4 bytes per pixel. Missing tiles leave `pixels` unchanged. */
export async function readRegionPixels(
  readPixels: TileReader,
  region: PixelRegion,
  pixels: Uint8Array = new Uint8Array(region.width * region.height * PIXEL_BYTE_COUNT),
): Promise<Uint8Array> {
  for (const tile of listRegionTiles(region)) {
    const tilePixels = await readPixels(tile);
    if (!tilePixels) continue;
    const tileRegion = getTileRegion(tile);
    const left = Math.max(region.left, tileRegion.left);
    const width = Math.min(region.left + region.width, tileRegion.left + TILE_SIZE_PX) - left;
    const bottom = Math.min(region.top + region.height, tileRegion.top + TILE_SIZE_PX);
    for (let y = Math.max(region.top, tileRegion.top); y < bottom; y++) {
      const start = (y - tileRegion.top) * TILE_SIZE_PX + left - tileRegion.left;
      const row = tilePixels.subarray(start * PIXEL_BYTE_COUNT, (start + width) * PIXEL_BYTE_COUNT);
      pixels.set(row, ((y - region.top) * region.width + left - region.left) * PIXEL_BYTE_COUNT);
    }
  }
  return pixels;
}

/** A Web Mercator image of `options.bounds`, transparent where the pyramid has no data. */
export async function renderPreview(
  readRgba: TileReader,
  maxZoom: number,
  { bounds, maxSizePx, format }: PreviewOptions,
): Promise<Uint8Array> {
  const region = getBoundsRegion(bounds, findFittingZoom(bounds, 2 * maxSizePx, maxZoom));
  const rgba = await readRegionPixels(readRgba, region);
  return sharp(rgba, { raw: { width: region.width, height: region.height, channels: 4 } })
    .resize(maxSizePx, maxSizePx, { fit: "inside" })
    .toFormat(format)
    .toBuffer();
}
