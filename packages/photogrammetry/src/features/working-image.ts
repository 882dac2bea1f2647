import { MAX_PHOTO_MEGAPIXELS, type PhotoMetadata } from "@cropmap/photo-metadata";
import sharp, { type Sharp } from "sharp";
import { decodeRawValues } from "../multispectral/raw-values.ts";
import { keypointKernel } from "./keypoint-kernel.ts";
import { calculateWorkingSize, type ImageSize } from "./working-size.ts";

export interface RgbImage extends ImageSize {
  rgb: Uint8Array;
}

export interface GrayImage extends ImageSize {
  gray: Uint8Array;
}

const MID_GRAY = 128;
/** A band with a lower mean signal, out of 65,535, is not brightened further. */
const MIN_BAND_MEAN = 2000;

/** Maps a linear 16-bit band to 8-bit gray by a square root, with its mean at mid-gray. */
async function decodeBand(pipeline: Sharp, blackLevel: number): Promise<Uint8Array> {
  const samples = await decodeRawValues(pipeline);
  const mean = samples.reduce((sum, sample) => sum + sample, 0) / samples.length - blackLevel;
  const gain = 1 / Math.max(mean, MIN_BAND_MEAN);
  const rgb = new Uint8Array(samples.length * 3);
  for (let index = 0; index < samples.length; index++) {
    const signal = Math.max(samples[index] - blackLevel, 0);
    const value = Math.min(MID_GRAY * Math.sqrt(signal * gain), 255);
    rgb[index * 3] = rgb[index * 3 + 1] = rgb[index * 3 + 2] = value;
  }
  return rgb;
}

/** Decodes a photo at its working size. Returns null when its pixel data is corrupt. */
export async function decodeWorkingImage(
  bytes: Uint8Array,
  metadata: PhotoMetadata,
): Promise<RgbImage | null> {
  const { widthPx, heightPx } = calculateWorkingSize(metadata);
  const pipeline = sharp(bytes, { failOn: "error", limitInputPixels: MAX_PHOTO_MEGAPIXELS * 1e6 })
    .resize(widthPx, heightPx, { fit: "fill", kernel: "linear" })
    .removeAlpha();
  try {
    const rgb = metadata.radiometry
      ? await decodeBand(pipeline, metadata.radiometry.blackLevel)
      : await pipeline.raw().toBuffer();
    return { widthPx, heightPx, rgb };
  } catch {
    return null;
  }
}

export function convertToGray({ widthPx, heightPx, rgb }: RgbImage): GrayImage {
  keypointKernel.freeArrays();
  const source = keypointKernel.allocateArray(Uint8Array, rgb.length);
  const gray = keypointKernel.allocateArray(Uint8Array, widthPx * heightPx);
  source.set(rgb);
  keypointKernel.functions.convertRgbToGray(source.byteOffset, gray.byteOffset, gray.length);
  return { widthPx, heightPx, gray: gray.slice() };
}
