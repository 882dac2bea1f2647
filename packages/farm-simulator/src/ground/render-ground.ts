import type { Layout } from "../landscape/layout.ts";
import { paintFarmsteads } from "./farmstead-painter.ts";
import { paintLand } from "./land-painter.ts";
import type { Palette } from "./palettes.ts";
import { paintPlants } from "./plant-painter.ts";
import { BYTES_PER_PIXEL, type Raster, type Viewport } from "./raster.ts";
import { renderTexture } from "./texture.ts";
import { paintTrees } from "./tree-painter.ts";

/** Renders an orthographic view of the ground. */
export function renderGround(layout: Layout, viewport: Viewport, palette: Palette): Raster {
  const { left, top, pixelSizeM, sizePx } = viewport;
  const pixels = new Uint8ClampedArray(sizePx * sizePx * BYTES_PER_PIXEL);
  const raster = { left, top, pixelSizeM, sizePx, palette, pixels };
  const texture = renderTexture(layout.seed, viewport);
  paintLand(raster, layout, texture);
  paintPlants(raster, layout);
  paintFarmsteads(raster, layout);
  paintTrees(raster, layout, texture);
  return raster;
}
