import type { IndexSummary } from "@cropmap/contracts/index-summary";
import type { OrthomosaicSummary } from "@cropmap/contracts/orthomosaic-summary";
import { readAlignment } from "@cropmap/photogrammetry/alignment";
import {
  buildTopOverviews,
  type MosaicSource,
  planMosaic,
  readMosaicPlan,
  type RenderBlockOptions,
  renderMosaicBlock,
  summarizeOrthomosaic,
} from "@cropmap/photogrammetry/mosaic";
import { type ArtifactStore, defineArtifact } from "@cropmap/photogrammetry/store";
import { median } from "d3-array";
import type { Polygon } from "geojson";
import {
  type IndexLevel,
  type IndexPlan,
  mergeIndexPart,
  planIndexRaster,
  writeIndexCells,
  writeIndexProduct,
} from "../vegetation-index/index.ts";
import type { PhotoSet } from "./group-photos.ts";

/** Automatic exposure keeps nearly all of a near-infrared band below this signal. */
const WHITE_RAW_SIGNAL = 40_000;

interface MapPlan {
  boundary: Polygon | null;
  hasOrthomosaic: boolean;
  indexPlan: IndexPlan | null;
}

const PLAN_ID = "plan";
const planArtifact = defineArtifact<MapPlan>("maps", 1);
const indexPartArtifact = defineArtifact<IndexLevel>("index-parts", 1);

function createMosaicSource({ source, captures }: PhotoSet): MosaicSource {
  if (source === "rgb") return { type: source };
  return {
    type: source,
    redPhotoIds: Object.fromEntries(captures.map(({ nir, red }) => [nir.photoId, red.photoId])),
    whiteReflectance: WHITE_RAW_SIGNAL * median(captures, ({ nir }) => nir.reflectanceGain)!,
  };
}

/** Divides the maps of an aligned photo set into blocks. `store` is that of the set. */
export async function planMaps(input: {
  photoSet: PhotoSet;
  boundary: Polygon | null;
  workerCount: number;
  store: ArtifactStore;
}): Promise<{ blockCount: number }> {
  const { photoSet, boundary, workerCount, store } = input;
  const { hasOrthomosaic, vegetationIndex } = photoSet;
  const alignment = await readAlignment(store);
  const source = createMosaicSource(photoSet);
  const mosaicPlan = await planMosaic({ alignment, source, workerCount, store });
  const indexPlan = vegetationIndex && planIndexRaster(vegetationIndex, mosaicPlan, boundary);
  await planArtifact.write(store, PLAN_ID, { boundary, hasOrthomosaic, indexPlan });
  return { blockCount: mosaicPlan.blockCount };
}

/** Renders one block's orthomosaic tiles and index cells from a single decoding of its photos. */
export async function renderMapBlock(options: Omit<RenderBlockOptions, "onTile">): Promise<void> {
  const { hasOrthomosaic, indexPlan } = await planArtifact.read(options.store, PLAN_ID);
  const indexPart: IndexLevel = new Map();
  await renderMosaicBlock({
    ...options,
    orthomosaicStore: hasOrthomosaic ? options.orthomosaicStore : null,
    onTile: indexPlan ? (tile) => writeIndexCells(indexPart, indexPlan, tile) : undefined,
  });
  await indexPartArtifact.write(options.store, options.blockIndex, indexPart);
}

/** After the last block: builds the top overviews, the manifest and the summary. */
export async function finishOrthomosaic(input: {
  store: ArtifactStore;
  orthomosaicStore: ArtifactStore;
}): Promise<OrthomosaicSummary> {
  const { store, orthomosaicStore } = input;
  const { boundary } = await planArtifact.read(store, PLAN_ID);
  await buildTopOverviews(store, orthomosaicStore);
  return summarizeOrthomosaic(await readMosaicPlan(store), boundary, orthomosaicStore);
}

/** After the last block: joins the blocks' cells. Null if no photo shows ground in the boundary. */
export async function finishIndexRaster(input: {
  store: ArtifactStore;
  indexStore: ArtifactStore;
}): Promise<IndexSummary | null> {
  const { store, indexStore } = input;
  const { boundary, indexPlan } = await planArtifact.read(store, PLAN_ID);
  if (!indexPlan) return null;
  const { blockCount } = await readMosaicPlan(store);
  const level: IndexLevel = new Map();
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    mergeIndexPart(level, await indexPartArtifact.read(store, blockIndex), boundary);
  }
  return writeIndexProduct(level, indexPlan, indexStore);
}
