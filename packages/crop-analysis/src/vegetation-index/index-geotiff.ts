import { promisify } from "node:util";
import { deflate } from "node:zlib";
import { VEGETATION_INDEX_LABELS } from "@cropmap/contracts/index-raster";
import {
  CLASSIC_TIFF,
  createFloatEncoding,
  FLOAT_NO_DATA_VALUE,
  writeGeoTiff,
} from "@cropmap/photogrammetry/geotiff";
import { openPyramid } from "@cropmap/photogrammetry/pyramid";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { readIndexRegion, readIndexSummary } from "./index-reader.ts";

const compressBytes = promisify(deflate);

/** Writes the numeric raster as float32, cell for cell. */
export async function writeIndexGeoTiff(
  indexStore: ArtifactStore,
  filePath: string,
): Promise<void> {
  const { vegetationIndex, bounds, maxZoom } = await readIndexSummary(indexStore);
  const readTile = await openPyramid(indexStore);
  await writeGeoTiff(filePath, {
    bounds,
    zoom: maxZoom,
    format: CLASSIC_TIFF,
    encodings: [createFloatEncoding(VEGETATION_INDEX_LABELS[vegetationIndex])],
    encodeTile: async (region) => [
      await compressBytes(await readIndexRegion(readTile, region, FLOAT_NO_DATA_VALUE)),
    ],
  });
}
