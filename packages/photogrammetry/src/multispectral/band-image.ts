import {
  createByteSource,
  type LensCalibration,
  type Radiometry,
  readPhotoMetadata,
} from "@cropmap/photo-metadata";
import sharp from "sharp";
import { decodeRawValues } from "./raw-values.ts";

export interface BandImage {
  widthPx: number;
  heightPx: number;
  rawValues: Uint16Array;
  radiometry: Radiometry;
  calibration: LensCalibration | null;
}

/** Fails unless `bytes` hold a complete 16-bit band with DJI's radiometric tags. */
export async function decodeBandImage(bytes: Uint8Array): Promise<BandImage> {
  const result = await readPhotoMetadata(createByteSource(bytes));
  if (!result.isUsable || !result.metadata.radiometry) {
    throw new TypeError("bytes do not hold a multispectral band with radiometric tags");
  }
  const { widthPx, heightPx, radiometry, camera } = result.metadata;
  const image = sharp(bytes, { failOn: "error" });
  const { depth } = await image.metadata();
  if (depth !== "ushort") throw new TypeError(`Band has depth=${depth}; expected ushort`);
  const rawValues = await decodeRawValues(image);
  return { widthPx, heightPx, rawValues, radiometry, calibration: camera.calibration };
}

/** Bilinear interpolation, with pixel centers at half coordinates. NaN outside the image. */
export function sampleBand(
  { widthPx, heightPx, rawValues }: BandImage,
  x: number,
  y: number,
): number {
  if (!(x >= 0.5 && y >= 0.5 && x < widthPx - 0.5 && y < heightPx - 0.5)) return NaN;
  const column = Math.trunc(x - 0.5);
  const row = Math.trunc(y - 0.5);
  const fractionX = x - 0.5 - column;
  const above = row * widthPx + column;
  const below = above + widthPx;
  const top = rawValues[above] + (rawValues[above + 1] - rawValues[above]) * fractionX;
  const bottom = rawValues[below] + (rawValues[below + 1] - rawValues[below]) * fractionX;
  return top + (bottom - top) * (y - 0.5 - row);
}
