import {
  type Bounds,
  calculateMetersPerPixel,
  createLocalProjection,
  expandBounds,
  getBounds,
  type LatLng,
  TILE_SIZE_PX,
  unprojectWorldPixel,
} from "@cropmap/geo";
import { median } from "d3-array";
import type { AlignedPhoto, Alignment } from "../alignment/index.ts";
import {
  calculateFootprint,
  calculateFootprintShortSideM,
  calculateGsdM,
} from "../camera/index.ts";
import { balanceExposure, createSampleGrid, type SampleGrid } from "../exposure/index.ts";
import {
  areRegionsOverlapping,
  findFittingZoom,
  getBoundsRegion,
  type PixelRegion,
} from "../pyramid/index.ts";
import type { ArtifactStore } from "../store/index.ts";
import { clipTerrain } from "../terrain/clip-terrain.ts";
import {
  BLOCK_OVERVIEW_LEVEL_COUNT,
  chooseBlockCount,
  partitionRegion,
} from "./block-partition.ts";
import type { MosaicBlock, MosaicView } from "./mosaic-block.ts";
import {
  blockArtifact,
  type MosaicPlan,
  type MosaicSource,
  writeMosaicPlan,
} from "./mosaic-plan.ts";
import { type RankedPhoto, selectPhotos } from "./photo-selection.ts";
import { listMaskPixels, traceMaskOutlines } from "./sample-masks.ts";

/**
 * Zoom levels are a factor of 2 apart, so pixels measure 0.6 to 1.2 GSD. A Bayer sensor resolves
 * little detail finer than that upper limit.
 */
const MAX_PIXEL_TO_GSD_RATIO = 1.2;
/** At the lowest zoom level, the whole mosaic fits in this many pixels. */
const SMALLEST_OVERVIEW_PX = 64;
const SAMPLES_PER_SHORT_SIDE = 12;

type FlightGeometry = Pick<Alignment, "origin" | "photos" | "terrain">;

export interface PlanMosaicOptions {
  /** Must have at least one photo. */
  alignment: FlightGeometry;
  source: MosaicSource;
  /** How many blocks can be rendered at once. It has no effect on the pixels. */
  workerCount: number;
  /** Holds the photos' thumbnails, and receives the plan. */
  store: ArtifactStore;
}

function calculateFootprintBounds(
  { origin, terrain }: FlightGeometry,
  photos: AlignedPhoto[],
): Bounds {
  const points = photos.flatMap(({ camera }) => calculateFootprint(camera, terrain));
  return getBounds(points.map(createLocalProjection(origin).toLatLng));
}

function createFlightSampleGrid({ photos, terrain }: FlightGeometry): SampleGrid {
  const cameras = photos.map(({ camera }) => camera);
  const shortSideM = median(cameras, (camera) => calculateFootprintShortSideM(camera, terrain))!;
  return createSampleGrid(cameras, terrain, shortSideM / SAMPLES_PER_SHORT_SIDE);
}

function createBlock(
  { origin, terrain }: FlightGeometry,
  views: MosaicView[],
  region: PixelRegion,
): MosaicBlock {
  const { z, left, top, width, height } = region;
  const corners = [left, left + width]
    .flatMap((x) => [top, top + height].map((y) => unprojectWorldPixel({ x, y }, z)))
    .map(createLocalProjection(origin).toLocal);
  return {
    origin,
    terrain: clipTerrain(terrain, corners),
    region,
    views: views.filter((view) => areRegionsOverlapping(view.region, region)),
  };
}

function chooseMaxZoom(origin: LatLng, gsdM: number): number {
  const maxPixelSizeM = gsdM * MAX_PIXEL_TO_GSD_RATIO;
  return Math.ceil(Math.log2(calculateMetersPerPixel(origin.lat, 0) / maxPixelSizeM));
}

/** The margin covers edges that terrain or lens distortion bend outside the footprint's points. */
function getPaddedRegion(bounds: Bounds, grid: SampleGrid, zoom: number): PixelRegion {
  return getBoundsRegion(expandBounds(bounds, grid.spacingM / 2), zoom);
}

async function createViews(
  { alignment, source, store }: PlanMosaicOptions,
  photos: RankedPhoto[],
  grid: SampleGrid,
  zoom: number,
): Promise<MosaicView[]> {
  const gainGrids = source.type === "rgb" ? await balanceExposure(photos, grid, store) : null;
  return photos.map((photo, index) => ({
    ...photo,
    region: getPaddedRegion(calculateFootprintBounds(alignment, [photo]), grid, zoom),
    gainGrid: gainGrids && gainGrids[index],
  }));
}

/** Chooses the zoom level and the photos, balances their exposure, and stores one job per block. */
export async function planMosaic(options: PlanMosaicOptions): Promise<MosaicPlan> {
  const { alignment, source, workerCount, store } = options;
  const { origin, terrain } = alignment;
  const gsdM = median(alignment.photos, ({ camera }) => calculateGsdM(camera, terrain));
  if (gsdM === undefined) throw new RangeError("alignment.photos is empty; expected at least 1");
  const maxZoom = chooseMaxZoom(origin, gsdM);
  const pixelSizeM = calculateMetersPerPixel(origin.lat, maxZoom);

  const grid = createFlightSampleGrid(alignment);
  const selection = selectPhotos(alignment.photos, grid, pixelSizeM);
  const views = await createViews(options, selection.photos, grid, maxZoom);
  const bounds = calculateFootprintBounds(alignment, selection.photos);

  const coveredPixels = listMaskPixels(origin, grid, selection.coverageMask, maxZoom);
  const tileCount = coveredPixels.length * (grid.spacingM / pixelSizeM / TILE_SIZE_PX) ** 2;
  const maxBlockCount = chooseBlockCount(source, tileCount, workerCount);
  const mosaicRegion = getPaddedRegion(bounds, grid, maxZoom);
  const regions = partitionRegion(mosaicRegion, coveredPixels, maxBlockCount);
  for (const [blockIndex, region] of regions.entries()) {
    await blockArtifact.write(store, blockIndex, createBlock(alignment, views, region));
  }

  const plan: MosaicPlan = {
    source,
    bounds,
    minZoom: findFittingZoom(bounds, SMALLEST_OVERVIEW_PX, maxZoom - BLOCK_OVERVIEW_LEVEL_COUNT),
    maxZoom,
    gsdCm: gsdM * 100,
    blockCount: regions.length,
    approximateAreas: traceMaskOutlines(origin, grid, selection.approximateMask),
  };
  await writeMosaicPlan(store, plan);
  return plan;
}
