import type { RgbImage } from "./working-image.ts";

/** Area-averaged sRGB, 64 px wide. */
export type Thumbnail = RgbImage;

const THUMBNAIL_WIDTH_PX = 64;
/** Averaging every second pixel is as good at this reduction. */
const SAMPLE_STEP_PX = 2;

function averageCell(
  image: RgbImage,
  left: number,
  top: number,
  right: number,
  bottom: number,
): number[] {
  let red = 0;
  let green = 0;
  let blue = 0;
  let sampleCount = 0;
  for (let y = top; y < bottom; y += SAMPLE_STEP_PX) {
    for (let x = left; x < right; x += SAMPLE_STEP_PX) {
      const offset = (y * image.widthPx + x) * 3;
      red += image.rgb[offset];
      green += image.rgb[offset + 1];
      blue += image.rgb[offset + 2];
      sampleCount++;
    }
  }
  return [red / sampleCount, green / sampleCount, blue / sampleCount];
}

export function createThumbnail(image: RgbImage): Thumbnail {
  const widthPx = THUMBNAIL_WIDTH_PX;
  const heightPx = Math.round((image.heightPx * widthPx) / image.widthPx);
  const toX = (column: number): number => Math.round((column * image.widthPx) / widthPx);
  const toY = (row: number): number => Math.round((row * image.heightPx) / heightPx);
  const rgb = new Uint8ClampedArray(widthPx * heightPx * 3);
  for (let row = 0; row < heightPx; row++) {
    for (let column = 0; column < widthPx; column++) {
      const color = averageCell(image, toX(column), toY(row), toX(column + 1), toY(row + 1));
      rgb.set(color, (row * widthPx + column) * 3);
    }
  }
  return { widthPx, heightPx, rgb: new Uint8Array(rgb.buffer) };
}
