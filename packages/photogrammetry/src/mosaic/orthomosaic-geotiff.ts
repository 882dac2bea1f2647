import { deflateSync } from "node:zlib";
import { sumTileByteCounts } from "@cropmap/contracts/tile-manifest";
import {
  BIG_TIFF,
  CLASSIC_TIFF,
  DEFLATE_MASK_ENCODING,
  JPEG_ENCODING,
  writeGeoTiff,
} from "../geotiff/index.ts";
import {
  decodeTile,
  encodeJpegTile,
  getTileContentType,
  listRegionTiles,
  mapTileReader,
  openPyramid,
  type PixelRegion,
  readRegionPixels,
  readTileManifest,
  TILE_PIXEL_COUNT,
} from "../pyramid/index.ts";
import type { ArtifactStore } from "../store/index.ts";
import { readOrthomosaicSummary } from "./orthomosaic-product.ts";

/** More programs read classic TIFF, which ends at 4 GiB. The margin is for re-encoded tiles. */
const MAX_CLASSIC_PYRAMID_BYTE_COUNT = 2 ** 31;

/** Returns the JPEG and the mask of one tile. */
async function encodeRgba(rgba: Uint8Array): Promise<Uint8Array[]> {
  const rgb = new Uint8Array(TILE_PIXEL_COUNT * 3);
  const mask = new Uint8Array(TILE_PIXEL_COUNT / 8);
  for (let index = 0; index < TILE_PIXEL_COUNT; index++) {
    for (let channel = 0; channel < 3; channel++)
      rgb[index * 3 + channel] = rgba[index * 4 + channel];
    if (rgba[index * 4 + 3] > 0) mask[index >> 3] |= 0x80 >> (index & 7);
  }
  return [await encodeJpegTile(rgb), deflateSync(mask)];
}

/** Writes the orthomosaic with JPEG compression and an internal mask. */
export async function writeOrthomosaicGeoTiff(
  orthomosaicStore: ArtifactStore,
  filePath: string,
): Promise<void> {
  const { bounds, maxZoom } = await readOrthomosaicSummary(orthomosaicStore);
  const pyramidByteCount = sumTileByteCounts(await readTileManifest(orthomosaicStore));
  const readTile = await openPyramid(orthomosaicStore);
  const readRgba = mapTileReader(readTile, decodeTile);
  const emptyTile = await encodeRgba(new Uint8Array(TILE_PIXEL_COUNT * 4));
  const opaqueMask = deflateSync(new Uint8Array(TILE_PIXEL_COUNT / 8).fill(0xff));

  /** Where the two tile grids coincide, JPEG tiles are copied without a second lossy encoding. */
  async function encodeTile(region: PixelRegion): Promise<Uint8Array[]> {
    const tiles = listRegionTiles(region);
    if (tiles.length === 1) {
      const bytes = await readTile(tiles[0]);
      if (!bytes) return emptyTile;
      if (getTileContentType(bytes) === "image/jpeg") return [bytes, opaqueMask];
    }
    return encodeRgba(await readRegionPixels(readRgba, region));
  }

  await writeGeoTiff(filePath, {
    bounds,
    zoom: maxZoom,
    format: pyramidByteCount > MAX_CLASSIC_PYRAMID_BYTE_COUNT ? BIG_TIFF : CLASSIC_TIFF,
    encodings: [JPEG_ENCODING, DEFLATE_MASK_ENCODING],
    encodeTile,
  });
}
