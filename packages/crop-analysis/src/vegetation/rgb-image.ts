import type { ImagePoint } from "@cropmap/photogrammetry/camera";
import { clamp } from "es-toolkit/math";
import sharp, { type Region, type Sharp } from "sharp";

/** Interleaved 8-bit sRGB. */
export interface RgbImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** `source` is a file path or a file's bytes. The EXIF orientation is not applied. */
export async function decodeRgbImage(
  source: string | Uint8Array,
  region?: Region,
): Promise<RgbImage> {
  // Feature extraction accepts a file with decoder warnings, on which sharp fails by default.
  const pipeline = sharp(source, { failOn: "error" });
  if (region) pipeline.extract(region);
  const { data, info } = await pipeline
    .removeAlpha()
    .toColorspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export function createPipeline({ width, height, data }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** A square of `sizePx` around `center`, moved and cut to fit in `image`. */
export function getRegionAround(image: RgbImage, center: ImagePoint, sizePx: number): Region {
  const width = Math.min(image.width, Math.round(sizePx));
  const height = Math.min(image.height, Math.round(sizePx));
  const left = clamp(Math.round(center.x - width / 2), 0, image.width - width);
  const top = clamp(Math.round(center.y - height / 2), 0, image.height - height);
  return { left, top, width, height };
}
