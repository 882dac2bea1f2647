import {
  type Bounds,
  calculateMetersPerPixel,
  createLocalProjection,
  expandBounds,
  getBounds,
  type LatLng,
  projectToWorldPixel,
  TILE_SIZE_PX,
  unprojectWorldPixel,
  type WorldPixel,
} from "@cropmap/geo";
import { median } from "d3-array";
import type { AlignedPhoto, Alignment } from "../alignment/index.ts";
import { calculateFootprint, calculateGsdM } from "../camera/index.ts";
import { balanceExposure, createSampleGrid, type SampleGrid } from "../exposure/index.ts";
import { readThumbnail } from "../features/index.ts";
import {
  areRegionsOverlapping,
  findFittingZoom,
  getBoundsRegion,
  type PixelRegion,
  traceContours,
} from "../pyramid/index.ts";
import type { ArtifactStore } from "../store/index.ts";
import {
  BLOCK_OVERVIEW_LEVEL_COUNT,
  chooseBlockCount,
  partitionRegion,
} from "./block-partition.ts";
import { cropTerrain } from "./crop-terrain.ts";
import {
  blockArtifact,
  type MosaicPlan,
  type MosaicSource,
  writeMosaicPlan,
} from "./mosaic-plan.ts";
import { selectPhotos } from "./photo-selection.ts";
import type { MosaicBlock, MosaicView } from "./scene.ts";

/**
 * Zoom levels are a factor of 2 apart, so pixels measure 0.6 to 1.2 GSD. A Bayer sensor resolves
 * little detail finer than that upper limit.
 */
const MAX_PIXEL_TO_GSD_RATIO = 1.2;
/** At the lowest zoom level, the whole mosaic fits in this many pixels. */
const SMALLEST_OVERVIEW_PX = 64;
const SAMPLES_PER_SHORT_SIDE = 12;

export interface PlanMosaicOptions {
  /** Must have at least one photo. */
  alignment: Alignment;
  source: MosaicSource;
  /** How many blocks can be rendered at once. It has no effect on the pixels. */
  workerCount: number;
  /** Holds the photos' thumbnails, and receives the plan. */
  store: ArtifactStore;
}

function calculateFootprintBounds({ origin, terrain }: Alignment, photos: AlignedPhoto[]): Bounds {
  const points = photos.flatMap(({ camera }) => calculateFootprint(camera, terrain));
  return getBounds(points.map(createLocalProjection(origin).toLatLng));
}

function createFlightSampleGrid({ photos, terrain }: Alignment): SampleGrid {
  const cameras = photos.map(({ camera }) => camera);
  const shortSideM = median(
    cameras,
    (camera) =>
      calculateGsdM(camera, terrain) * Math.min(camera.lens.widthPx, camera.lens.heightPx),
  )!;
  return createSampleGrid(cameras, terrain, shortSideM / SAMPLES_PER_SHORT_SIDE);
}

function getSamplePosition(origin: LatLng, grid: SampleGrid, column: number, row: number): LatLng {
  return createLocalProjection(origin).toLatLng({
    eastM: grid.westM + column * grid.spacingM,
    northM: grid.southM + row * grid.spacingM,
  });
}

function listMaskPixels(
  origin: LatLng,
  grid: SampleGrid,
  mask: Uint8Array,
  zoom: number,
): WorldPixel[] {
  const pixels: WorldPixel[] = [];
  mask.forEach((isSet, index) => {
    if (!isSet) return;
    const row = Math.floor(index / grid.columnCount);
    pixels.push(
      projectToWorldPixel(getSamplePosition(origin, grid, index % grid.columnCount, row), zoom),
    );
  });
  return pixels;
}

function createBlock(
  { origin, terrain }: Alignment,
  views: MosaicView[],
  region: PixelRegion,
): MosaicBlock {
  const { z, left, top, width, height } = region;
  const corners = [left, left + width]
    .flatMap((x) => [top, top + height].map((y) => unprojectWorldPixel({ x, y }, z)))
    .map(createLocalProjection(origin).toLocal);
  return {
    origin,
    terrain: cropTerrain(terrain, corners),
    region,
    views: views.filter((view) => areRegionsOverlapping(view.region, region)),
  };
}

/** Chooses the zoom level and the photos, balances their exposure, and stores one job per block. */
export async function planMosaic(options: PlanMosaicOptions): Promise<MosaicPlan> {
  const { alignment, source, workerCount, store } = options;
  const { origin, terrain } = alignment;
  const gsdM = median(alignment.photos, ({ camera }) => calculateGsdM(camera, terrain));
  if (gsdM === undefined) throw new RangeError("alignment.photos is empty; expected at least 1");
  const maxPixelSizeM = gsdM * MAX_PIXEL_TO_GSD_RATIO;
  const maxZoom = Math.ceil(Math.log2(calculateMetersPerPixel(origin.lat, 0) / maxPixelSizeM));
  const pixelSizeM = calculateMetersPerPixel(origin.lat, maxZoom);

  const grid = createFlightSampleGrid(alignment);
  const { photos, coverageMask, approximateMask } = selectPhotos(
    alignment.photos,
    grid,
    pixelSizeM,
  );
  const gainGrids =
    source.type === "rgb"
      ? await balanceExposure(photos, grid, (photoId) => readThumbnail(store, photoId))
      : [];
  // The margin covers edges that terrain or lens distortion bend outside the footprint's points.
  const getRegion = (bounds: Bounds): PixelRegion =>
    getBoundsRegion(expandBounds(bounds, grid.spacingM / 2), maxZoom);
  const views = photos.map((photo, index) => ({
    ...photo,
    region: getRegion(calculateFootprintBounds(alignment, [photo])),
    gainGrid: gainGrids.at(index) ?? null,
  }));

  const bounds = calculateFootprintBounds(alignment, photos);
  const coveredPixels = listMaskPixels(origin, grid, coverageMask, maxZoom);
  const tileCount = coveredPixels.length * (grid.spacingM / pixelSizeM / TILE_SIZE_PX) ** 2;
  const regions = partitionRegion(
    getRegion(bounds),
    coveredPixels,
    chooseBlockCount(source, tileCount, workerCount),
  );
  for (const [blockIndex, region] of regions.entries()) {
    await blockArtifact.write(store, blockIndex, createBlock(alignment, views, region));
  }

  const toLatLng = (x: number, y: number): LatLng =>
    getSamplePosition(origin, grid, x - 0.5, y - 0.5);
  const plan: MosaicPlan = {
    source,
    bounds,
    minZoom: findFittingZoom(bounds, SMALLEST_OVERVIEW_PX, maxZoom - BLOCK_OVERVIEW_LEVEL_COUNT),
    maxZoom,
    gsdCm: gsdM * 100,
    blockCount: regions.length,
    approximateAreas: traceContours({ ...grid, values: approximateMask, toLatLng }, 0.5),
  };
  await writeMosaicPlan(store, plan);
  return plan;
}
