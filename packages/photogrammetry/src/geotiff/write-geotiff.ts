import { open } from "node:fs/promises";
import { type Bounds, calculateMetersPerPixel, TILE_SIZE_PX } from "@cropmap/geo";
import { cross, range } from "d3-array";
import { alignRegion, getBoundsRegion, type PixelRegion } from "../pyramid/index.ts";
import type { ImageEncoding } from "./image-encodings.ts";
import { encodeTiffHeader, type TiffField, type TiffFormat } from "./tiff-directory.ts";

const SUBFILE_FLAGS = { overview: 1, mask: 4 };
const INTERLEAVED_SAMPLES = 1;
const MAX_PADDING_SHARE = 1 / 8;

/** GeoTIFF 1.0 keys: a header, then projected model, pixel is area, and EPSG:3857. */
const WEB_MERCATOR_GEO_KEYS = [
  [1, 1, 0, 3],
  [1024, 0, 1, 1],
  [1025, 0, 1, 1],
  [3072, 0, 1, 3857],
].flat();

export interface GeoTiffRaster {
  bounds: Bounds;
  zoom: number;
  format: TiffFormat;
  /** The image, then its mask if it has one. */
  encodings: ImageEncoding[];
  /** Returns a square of 512 px in each of `encodings`. */
  encodeTile: (region: PixelRegion) => Promise<Uint8Array[]>;
}

/** One encoding of one resolution level. */
interface TiffImage {
  region: PixelRegion;
  encoding: ImageEncoding;
  tileOffsets: number[];
  tileByteCounts: number[];
}

/** Each overview halves the level before. Padding keeps the first levels on the pyramid's grid. */
function listLevelRegions(bounds: Bounds, zoom: number): PixelRegion[] {
  const dataRegion = getBoundsRegion(bounds, zoom);
  const maxPaddingPx = MAX_PADDING_SHARE * Math.min(dataRegion.width, dataRegion.height);
  const stepPx = Math.max(2 ** Math.floor(Math.log2(maxPaddingPx)), TILE_SIZE_PX);
  let region = alignRegion(dataRegion, stepPx);
  const regions = [region];
  const lowestZoom = zoom - Math.log2(TILE_SIZE_PX);
  while (Math.max(region.width, region.height) > TILE_SIZE_PX && region.z > lowestZoom) {
    const { z, left, top, width, height } = region;
    region = { z: z - 1, left: left / 2, top: top / 2, width: width / 2, height: height / 2 };
    regions.push(region);
  }
  return regions;
}

function listTileRegions({ z, left, top, width, height }: PixelRegion): PixelRegion[] {
  const size = TILE_SIZE_PX;
  const tops = range(top, top + height, size);
  const lefts = range(left, left + width, size);
  return cross(tops, lefts, (y, x) => ({ z, left: x, top: y, width: size, height: size }));
}

function listGeoFields({ z, left, top }: PixelRegion): TiffField[] {
  const pixelSizeM = calculateMetersPerPixel(0, z);
  const worldCenterPx = (TILE_SIZE_PX * 2 ** z) / 2;
  const corner = [(left - worldCenterPx) * pixelSizeM, (worldCenterPx - top) * pixelSizeM, 0];
  return [
    ["ModelPixelScale", "double", [pixelSizeM, pixelSizeM, 0]],
    ["ModelTiepoint", "double", [0, 0, 0, ...corner]],
    ["GeoKeyDirectory", "short", WEB_MERCATOR_GEO_KEYS],
  ];
}

function listImageFields(image: TiffImage, { zoom, format }: GeoTiffRaster): TiffField[] {
  const { region, encoding } = image;
  const subfileType =
    (region.z < zoom ? SUBFILE_FLAGS.overview : 0) | (encoding.isMask ? SUBFILE_FLAGS.mask : 0);
  return [
    ["NewSubfileType", "long", [subfileType]],
    ["ImageWidth", "long", [region.width]],
    ["ImageLength", "long", [region.height]],
    ["PlanarConfiguration", "short", [INTERLEAVED_SAMPLES]],
    ["TileWidth", "short", [TILE_SIZE_PX]],
    ["TileLength", "short", [TILE_SIZE_PX]],
    ["TileOffsets", format.offsetType, image.tileOffsets],
    ["TileByteCounts", "long", image.tileByteCounts],
    ...encoding.fields,
    ...(subfileType === 0 ? listGeoFields(region) : []),
  ];
}

function createImage(region: PixelRegion, encoding: ImageEncoding): TiffImage {
  const zeros = listTileRegions(region).map(() => 0);
  return { region, encoding, tileOffsets: [...zeros], tileByteCounts: [...zeros] };
}

/** Writes a tiled GeoTIFF with overviews, holding one tile in memory at a time. */
export async function writeGeoTiff(filePath: string, raster: GeoTiffRaster): Promise<void> {
  const levels = listLevelRegions(raster.bounds, raster.zoom).map((region) =>
    raster.encodings.map((encoding) => createImage(region, encoding)),
  );
  const encodeHeader = (): Buffer =>
    encodeTiffHeader(
      levels.flat().map((image) => listImageFields(image, raster)),
      raster.format,
    );

  await using file = await open(filePath, "w");
  const offsetsByBytes = new WeakMap<Uint8Array, number>();
  let fileByteCount = 0;
  /** Returns the offset of `bytes`. An array that recurs, such as the empty tile, is stored once. */
  async function appendBytes(bytes: Uint8Array): Promise<number> {
    if (!offsetsByBytes.has(bytes)) {
      await file.appendFile(bytes);
      offsetsByBytes.set(bytes, fileByteCount);
      fileByteCount += bytes.length;
    }
    return offsetsByBytes.get(bytes)!;
  }

  // The header's size does not depend on the offsets, which are filled in afterwards.
  await appendBytes(encodeHeader());
  for (const images of levels.toReversed()) {
    for (const [tileIndex, region] of listTileRegions(images[0].region).entries()) {
      for (const [imageIndex, bytes] of (await raster.encodeTile(region)).entries()) {
        images[imageIndex].tileOffsets[tileIndex] = await appendBytes(bytes);
        images[imageIndex].tileByteCounts[tileIndex] = bytes.length;
      }
    }
  }
  await file.write(encodeHeader(), { position: 0 });
}
