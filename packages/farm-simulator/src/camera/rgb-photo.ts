import sharp from "sharp";
import { type Camera, getVignettingCoefficient } from "./cameras.ts";
import type { Capture } from "./capture.ts";
import { createExifDirectories, createXmpPacket } from "./dji-tags.ts";
import { encodeTiff } from "./tiff.ts";
import type { RowSampler } from "./view-sampler.ts";

const EXPOSURE_MICROS = 1000;
const GAIN_FRACTION_BITS = 16;
const START_OF_IMAGE_SIZE = 2;
const APP1_MARKER = 0xffe1;

export async function encodeRgbPhoto(
  sampleRow: RowSampler,
  camera: Camera,
  capture: Capture,
  quality: number,
): Promise<Buffer> {
  const pixels = exposeSensor(sampleRow, camera, capture.brightness);
  const jpeg = await sharp(pixels, {
    raw: { width: camera.widthPx, height: camera.heightPx, channels: 3 },
  })
    .jpeg({ quality, optimizeCoding: false })
    .toBuffer();
  return addJpegTags(jpeg, camera, capture);
}

/** Inserts the EXIF and XMP segments of `capture` into a JPEG that has none. */
export function addJpegTags(jpeg: Buffer, camera: Camera, capture: Capture): Buffer {
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_SIZE),
    encodeApp1Segment(
      "Exif\0\0",
      encodeTiff(createExifDirectories(camera, capture, EXPOSURE_MICROS)),
    ),
    encodeApp1Segment("http://ns.adobe.com/xap/1.0/\0", createXmpPacket(camera, capture)),
    jpeg.subarray(START_OF_IMAGE_SIZE),
  ]);
}

/** The gain of a pixel is the sum of a row term and a column term, in fixed point. */
function exposeSensor(
  sampleRow: RowSampler,
  camera: Camera,
  brightness: number,
): Uint8ClampedArray {
  const { widthPx, heightPx } = camera;
  const centerGain = brightness * 2 ** GAIN_FRACTION_BITS;
  const falloff = (centerGain * getVignettingCoefficient(camera)) / (1 + camera.vignetting);
  const columnGains = Int32Array.from(
    { length: widthPx },
    (_, column) => -falloff * (column - widthPx / 2) ** 2,
  );
  const pixels = new Uint8ClampedArray(widthPx * heightPx * 3);
  for (let row = 0; row < heightPx; row++) {
    const rowGain = (centerGain - falloff * (row - heightPx / 2) ** 2) | 0;
    exposeRow(pixels.subarray(row * widthPx * 3), sampleRow(row), rowGain, columnGains);
  }
  return pixels;
}

function exposeRow(
  pixels: Uint8ClampedArray,
  colors: Int32Array,
  rowGain: number,
  columnGains: Int32Array,
): void {
  for (let column = 0; column < columnGains.length; column++) {
    const gain = rowGain + columnGains[column];
    const color = colors[column];
    pixels[3 * column] = Math.imul(color & 0xff, gain) >> GAIN_FRACTION_BITS;
    pixels[3 * column + 1] = Math.imul((color >> 8) & 0xff, gain) >> GAIN_FRACTION_BITS;
    pixels[3 * column + 2] = Math.imul(color >> 16, gain) >> GAIN_FRACTION_BITS;
  }
}

function encodeApp1Segment(identifier: string, payload: Buffer): Buffer {
  const header = Buffer.alloc(4);
  header.writeUInt16BE(APP1_MARKER, 0);
  header.writeUInt16BE(2 + identifier.length + payload.length, 2);
  return Buffer.concat([header, Buffer.from(identifier), payload]);
}
