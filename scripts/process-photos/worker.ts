// The pipeline's stages as worker tasks. Stores cross the thread boundary as directory paths.
import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { MAX_PHOTO_BYTE_COUNT } from "@cropmap/contracts/photo-limits";
import * as maps from "@cropmap/crop-analysis/map-stages";
import { writeIndexGeoTiff } from "@cropmap/crop-analysis/vegetation-index";
import { alignBlock, mergeBlocks, planAlignment } from "@cropmap/photogrammetry/alignment";
import { writeOrthomosaicGeoTiff } from "@cropmap/photogrammetry/mosaic";
import { type ArtifactStore, createDirectoryStore } from "@cropmap/photogrammetry/store";
import { workerData } from "piscina";
import sharp from "sharp";

export interface WorkerData {
  scratchDirectory: string;
  outputDirectory: string;
  filePathsByPhotoId: Record<string, string>;
}

// No image is decoded twice in a row, so the operation cache of libvips would only hold memory.
sharp.cache(false);

const { scratchDirectory, outputDirectory, filePathsByPhotoId }: WorkerData = workerData;
const store = createDirectoryStore(scratchDirectory);
const orthomosaicStore = createDirectoryStore(outputDirectory);
const indexStore = createDirectoryStore(join(outputDirectory, "ndvi"));

function getSetStore({ source }: maps.PhotoSet): ArtifactStore {
  return maps.getPhotoSetStore(store, source);
}

/** An oversized file is rejected by its length alone, so its content is not read. */
async function readPhoto(photoId: string): Promise<Uint8Array> {
  const filePath = filePathsByPhotoId[photoId];
  const { size } = await stat(filePath);
  return size > MAX_PHOTO_BYTE_COUNT
    ? new Uint8Array(MAX_PHOTO_BYTE_COUNT + 1)
    : readFile(filePath);
}

const tasks = {
  preparePhoto: async (photoId: string) =>
    maps.preparePhoto({ photoId, bytes: await readPhoto(photoId), store }),
  groupPhotos: (photoIds: string[]) => maps.groupPhotos({ photoIds, store }),
  planAlignment: (photoSet: maps.PhotoSet, workerCount: number) =>
    planAlignment({ photoIds: photoSet.photoIds, workerCount, store: getSetStore(photoSet) }),
  alignBlock: (photoSet: maps.PhotoSet, blockIndex: number) =>
    alignBlock({ blockIndex, store: getSetStore(photoSet) }),
  mergeBlocks: (photoSet: maps.PhotoSet) => mergeBlocks({ store: getSetStore(photoSet) }),
  planMaps: (photoSet: maps.PhotoSet, workerCount: number) =>
    maps.planMaps({ photoSet, boundary: null, workerCount, store: getSetStore(photoSet) }),
  renderMapBlock: (photoSet: maps.PhotoSet, blockIndex: number) =>
    maps.renderMapBlock({ blockIndex, store: getSetStore(photoSet), orthomosaicStore, readPhoto }),
  finishOrthomosaic: (photoSet: maps.PhotoSet) =>
    maps.finishOrthomosaic({ store: getSetStore(photoSet), orthomosaicStore }),
  finishIndexRaster: (photoSet: maps.PhotoSet) =>
    maps.finishIndexRaster({ store: getSetStore(photoSet), indexStore }),
  exportOrthomosaic: () =>
    writeOrthomosaicGeoTiff(orthomosaicStore, join(outputDirectory, "orthomosaic.tif")),
  exportIndex: () => writeIndexGeoTiff(indexStore, join(outputDirectory, "ndvi.tif")),
} satisfies Record<string, (...parameters: never[]) => Promise<unknown>>;

export type Tasks = typeof tasks;

export default function runTask([name, ...parameters]: [
  keyof Tasks,
  ...unknown[],
]): Promise<unknown> {
  return Reflect.apply(tasks[name], undefined, parameters);
}
