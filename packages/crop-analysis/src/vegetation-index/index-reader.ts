import { decodeIndexSample } from "@cropmap/contracts/index-raster";
import { type IndexSummary, indexSummarySchema } from "@cropmap/contracts/index-summary";
import { RESULT_PATH } from "@cropmap/contracts/product-files";
import {
  mapTileReader,
  type PixelRegion,
  readRegionPixels,
  type TileReader,
} from "@cropmap/photogrammetry/pyramid";
import { type ArtifactStore, readJson } from "@cropmap/photogrammetry/store";
import { decodeIndexTile } from "./index-tile.ts";

export async function readIndexSummary(indexStore: ArtifactStore): Promise<IndexSummary> {
  return indexSummarySchema.parse(await readJson(indexStore, RESULT_PATH));
}

/** The values of `region` in row-major order, from the numeric tiles that `readTile` returns. */
export async function readIndexRegion(
  readTile: TileReader,
  region: PixelRegion,
  noDataValue: number,
): Promise<Float32Array> {
  const readFloatTile = mapTileReader(readTile, (bytes) => {
    const floats = new Float32Array(decodeIndexTile(bytes));
    for (let index = 0; index < floats.length; index++) {
      floats[index] = decodeIndexSample(floats[index]) ?? noDataValue;
    }
    return new Uint8Array(floats.buffer);
  });
  const values = new Float32Array(region.width * region.height).fill(noDataValue);
  await readRegionPixels(readFloatTile, region, new Uint8Array(values.buffer));
  return values;
}
