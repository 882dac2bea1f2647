import {
  calculateMetersPerPixel,
  getTileBounds,
  TILE_SIZE_PX,
  type TileCoordinate,
} from "@cropmap/geo";
import sharp from "sharp";
import { VISIBLE_PALETTE } from "./ground/palettes.ts";
import { BYTES_PER_PIXEL, type Viewport } from "./ground/raster.ts";
import { renderGround } from "./ground/render-ground.ts";
import type { Landscape } from "./landscape/landscape.ts";
import { createLayout } from "./landscape/layout.ts";
import { FARM_CENTER, projectToPlane } from "./landscape/plane.ts";
import { calculateElevationM } from "./landscape/terrain.ts";

const BASEMAP_JPEG_QUALITY = 85;
const TERRARIUM_SIZE_PX = 256;
const TERRARIUM_OFFSET_M = 32_768;

/** A 512 px JPEG. */
export function renderBasemapTile({ options }: Landscape, tile: TileCoordinate): Promise<Buffer> {
  const { pixels } = renderGround(
    createLayout(options),
    getTileViewport(tile, TILE_SIZE_PX),
    VISIBLE_PALETTE,
  );
  return sharp(pixels, {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: BYTES_PER_PIXEL },
  })
    .removeAlpha()
    .jpeg({ quality: BASEMAP_JPEG_QUALITY, optimizeCoding: false })
    .toBuffer();
}

/** A 256 px PNG, in which elevation = red * 256 + green + blue / 256 - 32768. */
export function renderTerrariumTile({ options }: Landscape, tile: TileCoordinate): Promise<Buffer> {
  const { left, top, pixelSizeM, sizePx } = getTileViewport(tile, TERRARIUM_SIZE_PX);
  const pixels = Buffer.alloc(sizePx * sizePx * 3);
  for (let row = 0; row < sizePx; row++) {
    for (let column = 0; column < sizePx; column++) {
      const elevationM = calculateElevationM(
        options,
        left + (column + 0.5) * pixelSizeM,
        top + (row + 0.5) * pixelSizeM,
      );
      pixels.writeUIntBE(
        Math.round((elevationM + TERRARIUM_OFFSET_M) * 256),
        (row * sizePx + column) * 3,
        3,
      );
    }
  }
  return sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 3 } })
    .png()
    .toBuffer();
}

function getTileViewport(tile: TileCoordinate, sizePx: number): Viewport {
  const [west, , , north] = getTileBounds(tile);
  const { x: left, y: top } = projectToPlane({ lat: north, lng: west });
  const pixelSizeM = (calculateMetersPerPixel(FARM_CENTER.lat, tile.z) * TILE_SIZE_PX) / sizePx;
  return { left, top, pixelSizeM, sizePx };
}
