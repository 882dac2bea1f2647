import {
  COLOR_STEP_COUNT,
  findColorStep,
  getStepColor,
  type IndexStyle,
} from "@cropmap/contracts/index-legend";
import { INDEX_NO_DATA_SAMPLE, INDEX_SAMPLES_PER_UNIT } from "@cropmap/contracts/index-raster";
import { TILE_SIZE_PX } from "@cropmap/geo";
import {
  mapTileReader,
  openPyramid,
  type PreviewOptions,
  renderPreview,
} from "@cropmap/photogrammetry/pyramid";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { encode as encodePng } from "fast-png";
import { readIndexSummary } from "./index-reader.ts";
import { decodeIndexTile } from "./index-tile.ts";

/** RGBA colors: transparent, then each step of the ramp. */
function createPalette({ ramp }: IndexStyle): number[][] {
  const colors = Array.from({ length: COLOR_STEP_COUNT }, (_, step) => getStepColor(step, ramp));
  return [[0, 0, 0, 0], ...colors.map((color) => [...color, 255])];
}

function findPaletteIndices(tileBytes: Uint8Array, { range }: IndexStyle): Uint8Array {
  const samples = decodeIndexTile(tileBytes);
  const paletteIndices = new Uint8Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] === INDEX_NO_DATA_SAMPLE) continue;
    paletteIndices[index] = 1 + findColorStep(samples[index] / INDEX_SAMPLES_PER_UNIT, range);
  }
  return paletteIndices;
}

function convertToRgba(tileBytes: Uint8Array, style: IndexStyle): Uint8Array {
  const packedColors = new Int32Array(Uint8Array.from(createPalette(style).flat()).buffer);
  const paletteIndices = new Int32Array(findPaletteIndices(tileBytes, style));
  return new Uint8Array(paletteIndices.map((paletteIndex) => packedColors[paletteIndex]).buffer);
}

/** Colors a numeric tile as a PNG, transparent outside the boundary and wherever data is missing. */
export function colorIndexTile(tileBytes: Uint8Array, style: IndexStyle): Uint8Array {
  const image = {
    width: TILE_SIZE_PX,
    height: TILE_SIZE_PX,
    channels: 1,
    data: findPaletteIndices(tileBytes, style),
    palette: createPalette(style),
  };
  return encodePng(image, { zlib: { level: 1 } });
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
