import { TILE_SIZE_PX } from "@cropmap/geo";
import sharp from "sharp";

const TILE_SIZE = { width: TILE_SIZE_PX, height: TILE_SIZE_PX };
const JPEG_FIRST_BYTE = 0xff;

/** Optimized Huffman tables would double the encoding time to save 2 % of the bytes. */
const JPEG_OPTIONS = { quality: 82, chromaSubsampling: "4:2:0", optimizeCoding: false };
/** `exact` skips a pass over the transparent pixels, which are already black. */
const WEBP_OPTIONS = { quality: 82, effort: 0, exact: true };

export function encodeJpegTile(rgb: Uint8Array): Promise<Uint8Array> {
  return sharp(rgb, { raw: { ...TILE_SIZE, channels: 3 } })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

export function encodeWebpTile(rgba: Uint8Array): Promise<Uint8Array> {
  return sharp(rgba, { raw: { ...TILE_SIZE, channels: 4 } })
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

export function getTileContentType(bytes: Uint8Array): "image/jpeg" | "image/webp" {
  return bytes[0] === JPEG_FIRST_BYTE ? "image/jpeg" : "image/webp";
}

/** Returns RGBA pixels that are either opaque or all zero. */
export async function decodeTile(bytes: Uint8Array): Promise<Uint8Array> {
  const rgba = await sharp(bytes).ensureAlpha().raw().toBuffer();
  if (getTileContentType(bytes) === "image/jpeg") return rgba;
  // WebP keeps arbitrary colors under transparent pixels.
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] >>> 24 === 0) pixels[index] = 0;
  }
  return rgba;
}
