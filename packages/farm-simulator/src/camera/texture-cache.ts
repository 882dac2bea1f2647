import { LRUCache } from "lru-cache";
import { MULTISPECTRAL_PALETTE, VISIBLE_PALETTE } from "../ground/palettes.ts";
import { renderGround } from "../ground/render-ground.ts";
import type { Landscape } from "../landscape/landscape.ts";
import { createLayout } from "../landscape/layout.ts";

const PALETTES = { visible: VISIBLE_PALETTE, multispectral: MULTISPECTRAL_PALETTE };

export type Spectrum = keyof typeof PALETTES;

/** Rendered ground, shared by overlapping photos. */
export interface TextureCache {
  /** One little-endian integer per texel. Texel (u, v) of the plane is centered at (u, v) * `texelSizeM`. */
  getTile: (spectrum: Spectrum, texelSizeM: number, column: number, row: number) => Int32Array;
}

export const TILE_SIZE_BITS = 8;
export const TILE_SIZE = 1 << TILE_SIZE_BITS;
/** Tiles overlap by one texel, so that bilinear sampling reads a single tile. */
export const TILE_STRIDE = TILE_SIZE + 1;
/** About 200 MB, which holds the footprint of a 20 MP photo and that of the next one. */
const MAX_TILE_COUNT = 768;

export function createTextureCache(landscape: Landscape): TextureCache {
  const layout = createLayout(landscape.options);
  const tiles = new LRUCache<string, Int32Array>({ max: MAX_TILE_COUNT });
  return {
    getTile(spectrum, texelSizeM, column, row) {
      const key = `${spectrum}/${texelSizeM}/${column}/${row}`;
      let tile = tiles.get(key);
      if (!tile) {
        const viewport = {
          left: (column * TILE_SIZE - 0.5) * texelSizeM,
          top: (row * TILE_SIZE - 0.5) * texelSizeM,
          pixelSizeM: texelSizeM,
          sizePx: TILE_STRIDE,
        };
        tile = new Int32Array(renderGround(layout, viewport, PALETTES[spectrum]).pixels.buffer);
        tiles.set(key, tile);
      }
      return tile;
    },
  };
}
