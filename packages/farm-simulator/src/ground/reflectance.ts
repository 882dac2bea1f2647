import type { Layout } from "../landscape/layout.ts";
import { createBox, type Point } from "../landscape/plane.ts";
import { MULTISPECTRAL_PALETTE, REFLECTANCE_PER_LEVEL } from "./palettes.ts";
import { BYTES_PER_PIXEL } from "./raster.ts";
import { renderGround } from "./render-ground.ts";

export interface Reflectance {
  red: number;
  nir: number;
  /** NDVI of the mean reflectances, which differs from the mean NDVI of finer pixels. */
  ndvi: number;
}

const SAMPLE_SPACING_M = 0.02;
const MAX_SAMPLES_PER_SIDE = 128;

export function measureReflectance(layout: Layout, center: Point, footprintM: number): Reflectance {
  const sizePx = Math.min(MAX_SAMPLES_PER_SIDE, Math.ceil(footprintM / SAMPLE_SPACING_M));
  const { left, top } = createBox(center, footprintM / 2);
  const { pixels } = renderGround(
    layout,
    { left, top, pixelSizeM: footprintM / sizePx, sizePx },
    MULTISPECTRAL_PALETTE,
  );
  let redSum = 0;
  let nirSum = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    redSum += pixels[offset];
    nirSum += pixels[offset + 1];
  }
  const red = (redSum * REFLECTANCE_PER_LEVEL.red) / sizePx ** 2;
  const nir = (nirSum * REFLECTANCE_PER_LEVEL.nir) / sizePx ** 2;
  return { red, nir, ndvi: (nir - red) / (nir + red) };
}
