import { getIndexColor, type IndexStyle } from "@cropmap/contracts/index-legend";
import { INDEX_NO_DATA_SAMPLE, INDEX_SAMPLES_PER_UNIT } from "@cropmap/contracts/index-raster";
import { TILE_SIZE_PX } from "@cropmap/geo";
import {
  mapTileReader,
  openPyramid,
  type PreviewOptions,
  renderPreview,
} from "@cropmap/photogrammetry/pyramid";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import sharp from "sharp";
import { readIndexSummary } from "./index-reader.ts";
import { decodeIndexTile } from "./index-tile.ts";

function calculatePackedColor(sample: number, style: IndexStyle): number {
  const [red, green, blue] = getIndexColor(sample / INDEX_SAMPLES_PER_UNIT, style);
  return red | (green << 8) | (blue << 16) | (0xff << 24);
}

function convertToRgba(tileBytes: Uint8Array, style: IndexStyle): Uint8Array {
  const samples = decodeIndexTile(tileBytes);
  const colorsBySample = new Int32Array(2 * INDEX_SAMPLES_PER_UNIT + 1);
  const pixels = new Int32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    if (sample === INDEX_NO_DATA_SAMPLE) continue;
    colorsBySample[sample + INDEX_SAMPLES_PER_UNIT] ||= calculatePackedColor(sample, style);
    pixels[index] = colorsBySample[sample + INDEX_SAMPLES_PER_UNIT];
  }
  return new Uint8Array(pixels.buffer);
}

/** Colors a numeric tile as a PNG, transparent outside the boundary and wherever data is missing. */
export function colorIndexTile(tileBytes: Uint8Array, style: IndexStyle): Promise<Uint8Array> {
  const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } as const;
  return sharp(convertToRgba(tileBytes, style), { raw })
    .png({ palette: true, dither: 0, effort: 4 })
    .toBuffer();
}

export async function renderIndexPreview(
  indexStore: ArtifactStore,
  style: IndexStyle,
  options: PreviewOptions,
): Promise<Uint8Array> {
  const { maxZoom } = await readIndexSummary(indexStore);
  const readRgba = mapTileReader(await openPyramid(indexStore), (bytes) =>
    convertToRgba(bytes, style),
  );
  return renderPreview(readRgba, maxZoom, options);
}
