import { colorRampSchema } from "@cropmap/contracts/color-ramps";
import { getScaleRange, indexScaleSchema } from "@cropmap/contracts/index-legend";
import {
  getIndexTileDirectory,
  INDEX_VALUE_DIRECTORY,
  type TileSet,
} from "@cropmap/contracts/product-files";
import {
  createTileManifest,
  formatTilePath,
  listTileEntries,
  type TileEntry,
} from "@cropmap/contracts/tile-manifest";
import { finishIndexRaster } from "@cropmap/crop-analysis/map-stages";
import { colorIndexTile, readIndexSummary } from "@cropmap/crop-analysis/vegetation-index";
import { calculateAreaHa, getPolygonBounds, SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import { getTileKey, readTileManifest } from "@cropmap/photogrammetry/pyramid";
import { type ArtifactStore, defineArtifact } from "@cropmap/photogrammetry/store";
import { chunk } from "es-toolkit/array";
import type { StepOutcome } from "../task.ts";
import { describeResultFile, packageProduct, readQualityStats } from "./product-packaging.ts";
import type { StageContext } from "./stage-context.ts";

const TILES_PER_TASK = 12;

/** Every style is stored, so that serving costs no CPU and the manifest has exact sizes. */
const TILE_STYLES = colorRampSchema.options.flatMap((ramp) =>
  indexScaleSchema.options.map((scale) => ({
    ramp,
    scale,
    directory: getIndexTileDirectory(ramp, scale),
  })),
);

interface ColoredTile extends TileEntry {
  directory: string;
}

const coloredTilesArtifact = defineArtifact<ColoredTile[]>("colored-tiles", 1);

async function listTileBatches(indexStore: ArtifactStore): Promise<TileEntry[][]> {
  return chunk(listTileEntries(await readTileManifest(indexStore)), TILES_PER_TASK);
}

export async function mergeIndexRaster(context: StageContext): Promise<StepOutcome> {
  const indexStore = context.getOutputStore("ndvi");
  const summary = await finishIndexRaster({ store: context.store, indexStore });
  if (summary) {
    const taskCount = (await listTileBatches(indexStore)).length;
    return { nextSteps: [context.createStep("index-coloring", { taskCount })] };
  }

  const bounds = getPolygonBounds(context.boundary);
  const stats = { noResultReason: "outside_boundary" } as const;
  return { finishedProducts: [await packageProduct(context, { type: "ndvi", bounds, stats }, {})] };
}

export async function colorIndexTiles(context: StageContext): Promise<StepOutcome> {
  const indexStore = context.getOutputStore("ndvi");
  const summary = await readIndexSummary(indexStore);
  const coloredTiles: ColoredTile[] = [];
  for (const tile of (await listTileBatches(indexStore))[context.taskIndex]) {
    const values = await indexStore.read(getTileKey(tile));
    const writes = TILE_STYLES.map(async ({ ramp, scale, directory }) => {
      const image = colorIndexTile(values, { ramp, range: getScaleRange(summary, scale) });
      await indexStore.write(`${directory}/${formatTilePath(tile)}`, image);
      return { ...tile, byteCount: image.byteLength, directory };
    });
    coloredTiles.push(...(await Promise.all(writes)));
  }
  await coloredTilesArtifact.write(context.store, context.taskIndex, coloredTiles);
  return { nextSteps: [context.createStep("index-packaging")] };
}

async function listTileSets(context: StageContext, maxZoom: number): Promise<TileSet[]> {
  const batches = await listTileBatches(context.getOutputStore("ndvi"));
  const coloredBatches = await Promise.all(
    batches.map((_, taskIndex) => coloredTilesArtifact.read(context.store, taskIndex)),
  );
  const coloredSets = TILE_STYLES.map(({ ramp, directory }) => {
    const tiles = coloredBatches.flat().filter((tile) => tile.directory === directory);
    return { directory, ramp, tiles: createTileManifest(tiles) };
  });
  // A tapped value is read at the highest zoom level only.
  const valueTiles = createTileManifest(batches.flat().filter(({ z }) => z === maxZoom));
  return [...coloredSets, { directory: INDEX_VALUE_DIRECTORY, ramp: null, tiles: valueTiles }];
}

export async function packageIndex(context: StageContext): Promise<StepOutcome> {
  const indexStore = context.getOutputStore("ndvi");
  const { bounds, minZoom, maxZoom, vegetationIndex, statistics } =
    await readIndexSummary(indexStore);
  const fieldAreaM2 = calculateAreaHa(context.boundary) * SQUARE_METERS_PER_HECTARE;
  const stats = {
    ...(await readQualityStats(context, (100 * statistics.areaM2) / fieldAreaM2)),
    minZoom,
    maxZoom,
    vegetationIndex,
    meanNdvi: statistics.mean,
  };
  const tileDirectory = getIndexTileDirectory("red-yellow-green", "fixed");
  const product = await packageProduct(
    context,
    { type: "ndvi", bounds, stats, tileDirectory },
    {
      result: await describeResultFile(indexStore),
      tileSets: await listTileSets(context, maxZoom),
    },
  );
  return { finishedProducts: [product] };
}
