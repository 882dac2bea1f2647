import { ORTHOMOSAIC_TILE_DIRECTORY } from "@cropmap/contracts/product-files";
import { finishOrthomosaic, planMaps, renderMapBlock } from "@cropmap/crop-analysis/map-stages";
import { readTileManifest } from "@cropmap/photogrammetry/pyramid";
import type { StepOutcome } from "../task.ts";
import { describeResultFile, packageProduct, readQualityStats } from "./product-packaging.ts";
import type { StageContext } from "./stage-context.ts";

export async function planMapBlocks(context: StageContext): Promise<StepOutcome> {
  const { photoSet, productTypes, boundary, concurrency, store } = context;
  const { blockCount } = await planMaps({
    photoSet: {
      ...photoSet,
      hasOrthomosaic: productTypes.includes("orthomosaic"),
      vegetationIndex: productTypes.includes("ndvi") ? photoSet.vegetationIndex : null,
    },
    boundary,
    workerCount: concurrency,
    store,
  });
  return { nextSteps: [context.createStep("map-rendering", { taskCount: blockCount })] };
}

export async function renderBlock(context: StageContext): Promise<StepOutcome> {
  const { taskIndex: blockIndex, productTypes, store, readPhoto, onProgress } = context;
  const orthomosaicStore = productTypes.includes("orthomosaic")
    ? context.getOutputStore("orthomosaic")
    : null;
  await renderMapBlock({ blockIndex, store, orthomosaicStore, readPhoto, onProgress });
  const nextSteps = productTypes.map((type) => {
    const stage = type === "orthomosaic" ? "orthomosaic-packaging" : "index-merging";
    return context.createStep(stage, { productTypes: [type] });
  });
  return { nextSteps };
}

export async function packageOrthomosaic(context: StageContext): Promise<StepOutcome> {
  const orthomosaicStore = context.getOutputStore("orthomosaic");
  const { bounds, minZoom, maxZoom, coveragePct } = await finishOrthomosaic({
    store: context.store,
    orthomosaicStore,
  });
  const stats = { ...(await readQualityStats(context, coveragePct ?? 0)), minZoom, maxZoom };
  const directory = ORTHOMOSAIC_TILE_DIRECTORY;
  const product = await packageProduct(
    context,
    { type: "orthomosaic", bounds, stats, tileDirectory: directory },
    {
      result: await describeResultFile(orthomosaicStore),
      tileSets: [{ directory, ramp: null, tiles: await readTileManifest(orthomosaicStore) }],
    },
  );
  return { finishedProducts: [product] };
}
