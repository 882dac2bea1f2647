import type { Sharp } from "sharp";

/** The 16-bit samples of a single-band image, in row-major order. */
export async function decodeRawValues(pipeline: Sharp): Promise<Uint16Array> {
  // Without "grey16", sharp reduces the samples to 8 bits.
  const bytes = await pipeline.toColorspace("grey16").raw({ depth: "ushort" }).toBuffer();
  return new Uint16Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / Uint16Array.BYTES_PER_ELEMENT,
  );
}
