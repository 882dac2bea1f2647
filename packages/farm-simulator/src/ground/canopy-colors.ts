import type { Field } from "../landscape/fields.ts";
import type { Box, Point } from "../landscape/plane.ts";
import { createFieldShader } from "./field-shader.ts";
import { type Color, type Palette, scaleColor } from "./palettes.ts";
import { renderTexture } from "./texture.ts";

/** At this pixel size the field shader averages over the rows. */
const PIXEL_SIZE_M = 0.5;
const MARGIN_PX = 3;

/** Returns the mean color of a closed canopy at points in or near `box`. */
export function createCanopyColorSampler(
  seed: number,
  palette: Palette,
  field: Field,
  box: Box,
): (point: Point) => Color {
  const left = (Math.floor(box.left / PIXEL_SIZE_M) - MARGIN_PX) * PIXEL_SIZE_M;
  const top = (Math.floor(box.top / PIXEL_SIZE_M) - MARGIN_PX) * PIXEL_SIZE_M;
  const sizePx = Math.ceil(Math.max(box.right - left, box.bottom - top) / PIXEL_SIZE_M) + MARGIN_PX;
  const texture = renderTexture(seed, { left, top, pixelSizeM: PIXEL_SIZE_M, sizePx });
  const shadeField = createFieldShader({ palette, pixelSizeM: PIXEL_SIZE_M });
  return ({ x, y }) => {
    const color = { ...palette.corn };
    const column = Math.floor((x - left) / PIXEL_SIZE_M);
    const row = Math.floor((y - top) / PIXEL_SIZE_M);
    shadeField(color, field, x, y);
    scaleColor(color, 1 + texture[row * sizePx + column]);
    return color;
  };
}
