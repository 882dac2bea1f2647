import { clamp } from "es-toolkit/math";
import type { Box } from "../landscape/plane.ts";
import type { Color, Palette } from "./palettes.ts";

/** A square of pixels on the landscape's plane. */
export interface Viewport {
  left: number;
  top: number;
  pixelSizeM: number;
  sizePx: number;
}

export interface Raster extends Viewport {
  palette: Palette;
  /** Three channels and one byte of padding per pixel. */
  pixels: Uint8ClampedArray;
}

export const BYTES_PER_PIXEL = 4;

export function getViewportBox({ left, top, pixelSizeM, sizePx }: Viewport): Box {
  return { left, top, right: left + sizePx * pixelSizeM, bottom: top + sizePx * pixelSizeM };
}

/** Share of a pixel that a stripe covers, at `offset` from the stripe's center (box filter). */
export function getStripeCoverage(offset: number, width: number, pixelSize: number): number {
  const overlap = (width + pixelSize) / 2 - Math.abs(offset);
  return clamp(overlap, 0, width < pixelSize ? width : pixelSize) / pixelSize;
}

/** Share of a pixel that a large shape covers, at `inset` from the shape's outline. */
export function getEdgeCoverage(inset: number, pixelSize: number): number {
  return clamp(inset / pixelSize + 0.5, 0, 1);
}

export function blendPixel(
  pixels: Uint8ClampedArray,
  pixelIndex: number,
  color: Color,
  brightness: number,
  coverage: number,
): void {
  const offset = pixelIndex * BYTES_PER_PIXEL;
  pixels[offset] += (color.r * brightness - pixels[offset]) * coverage;
  pixels[offset + 1] += (color.g * brightness - pixels[offset + 1]) * coverage;
  pixels[offset + 2] += (color.b * brightness - pixels[offset + 2]) * coverage;
}

/** Visits each pixel that intersects `box`, with the plane coordinates of its center. */
export function forEachPixel(
  { left, top, pixelSizeM, sizePx }: Raster,
  box: Box,
  visit: (pixelIndex: number, x: number, y: number) => void,
): void {
  const firstColumn = Math.max(0, Math.floor((box.left - left) / pixelSizeM));
  const endColumn = Math.min(sizePx, Math.ceil((box.right - left) / pixelSizeM));
  const firstRow = Math.max(0, Math.floor((box.top - top) / pixelSizeM));
  const endRow = Math.min(sizePx, Math.ceil((box.bottom - top) / pixelSizeM));
  for (let row = firstRow; row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      visit(
        row * sizePx + column,
        left + (column + 0.5) * pixelSizeM,
        top + (row + 0.5) * pixelSizeM,
      );
    }
  }
}

export function getBoxCoverage(
  { left, top, right, bottom }: Box,
  x: number,
  y: number,
  pixelSizeM: number,
): number {
  return (
    getStripeCoverage(x - (left + right) / 2, right - left, pixelSizeM) *
    getStripeCoverage(y - (top + bottom) / 2, bottom - top, pixelSizeM)
  );
}

export function paintBox(
  raster: Raster,
  box: Box,
  color: Color,
  brightness: number,
  opacity: number,
): void {
  forEachPixel(raster, box, (pixelIndex, x, y) => {
    const coverage = getBoxCoverage(box, x, y, raster.pixelSizeM);
    blendPixel(raster.pixels, pixelIndex, color, brightness, coverage * opacity);
  });
}
