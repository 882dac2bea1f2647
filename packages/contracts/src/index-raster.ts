import { type LatLng, projectToWorldPixel, TILE_SIZE_PX, type TileCoordinate } from "@cropmap/geo";
import { z } from "zod";

export const vegetationIndexSchema = z.enum(["ndvi", "vari"]);
export type VegetationIndex = z.infer<typeof vegetationIndexSchema>;

export const VEGETATION_INDEX_LABELS: Record<VegetationIndex, string> = {
  ndvi: "NDVI",
  vari: "Greenness (VARI)",
};

/**
 * Version 1 of a numeric tile is 512 x 512 little-endian int16 samples in row-major order, with no
 * header or compression, so that one ranged read returns one value.
 */
export const INDEX_RASTER_VERSION = 1;
export const INDEX_SAMPLES_PER_UNIT = 10_000;
export const INDEX_NO_DATA_SAMPLE = -32_768;

const SAMPLE_BYTE_COUNT = Int16Array.BYTES_PER_ELEMENT;
export const INDEX_TILE_BYTE_COUNT = TILE_SIZE_PX * TILE_SIZE_PX * SAMPLE_BYTE_COUNT;

/** Clamps `value` to [-1, 1]. NaN becomes `INDEX_NO_DATA_SAMPLE`. */
export function encodeIndexSample(value: number): number {
  if (Number.isNaN(value)) return INDEX_NO_DATA_SAMPLE;
  return Math.round(Math.min(1, Math.max(-1, value)) * INDEX_SAMPLES_PER_UNIT);
}

export function decodeIndexSample(sample: number): number | null {
  return sample === INDEX_NO_DATA_SAMPLE ? null : sample / INDEX_SAMPLES_PER_UNIT;
}

/** Reads part of a numeric tile. Resolves to null if the raster has no such tile. */
export type IndexTileReader = (
  tile: TileCoordinate,
  range: { offset: number; length: number },
) => Promise<Uint8Array | null>;

/** The value of the cell that contains `position`, or null outside the data. */
export async function readIndexValue(
  position: LatLng,
  maxZoom: number,
  readTileRange: IndexTileReader,
): Promise<number | null> {
  const { x, y } = projectToWorldPixel(position, maxZoom);
  const tile = { z: maxZoom, x: Math.floor(x / TILE_SIZE_PX), y: Math.floor(y / TILE_SIZE_PX) };
  const sampleIndex = Math.floor(y % TILE_SIZE_PX) * TILE_SIZE_PX + Math.floor(x % TILE_SIZE_PX);
  const range = { offset: sampleIndex * SAMPLE_BYTE_COUNT, length: SAMPLE_BYTE_COUNT };
  const bytes = await readTileRange(tile, range);
  if (!bytes) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return decodeIndexSample(view.getInt16(0, true));
}
