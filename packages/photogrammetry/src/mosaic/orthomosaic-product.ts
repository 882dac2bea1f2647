import {
  ORTHOMOSAIC_VERSION,
  type OrthomosaicSummary,
  orthomosaicSummarySchema,
} from "@cropmap/contracts/orthomosaic-summary";
import { RESULT_PATH } from "@cropmap/contracts/product-files";
import { getPolygonBounds } from "@cropmap/geo";
import { sum } from "d3-array";
import type { Polygon } from "geojson";
import {
  createPolygonMask,
  decodeTile,
  findFittingZoom,
  getBoundsRegion,
  mapTileReader,
  openPyramid,
  type PreviewOptions,
  readRegionPixels,
  renderPreview,
  type TileReader,
} from "../pyramid/index.ts";
import { type ArtifactStore, readJson, writeJson } from "../store/index.ts";
import type { MosaicPlan } from "./mosaic-plan.ts";

const COVERAGE_RASTER_SIZE_PX = 1024;

async function openRgbaPyramid(orthomosaicStore: ArtifactStore): Promise<TileReader> {
  return mapTileReader(await openPyramid(orthomosaicStore), decodeTile);
}

async function calculateCoveragePct(
  orthomosaicStore: ArtifactStore,
  maxZoom: number,
  boundary: Polygon,
): Promise<number> {
  const bounds = getPolygonBounds(boundary);
  const region = getBoundsRegion(bounds, findFittingZoom(bounds, COVERAGE_RASTER_SIZE_PX, maxZoom));
  const rgba = await readRegionPixels(await openRgbaPyramid(orthomosaicStore), region);
  const fieldMask = createPolygonMask(boundary, region);
  const coveredMask = fieldMask.map((isInside, index) => (rgba[index * 4 + 3] > 0 ? isInside : 0));
  return (100 * sum(coveredMask)) / sum(fieldMask);
}

/** Stores and returns the summary of a complete pyramid. */
export async function summarizeOrthomosaic(
  { source, bounds, minZoom, maxZoom, gsdCm, approximateAreas }: MosaicPlan,
  boundary: Polygon | null,
  orthomosaicStore: ArtifactStore,
): Promise<OrthomosaicSummary> {
  const summary: OrthomosaicSummary = {
    version: ORTHOMOSAIC_VERSION,
    bounds,
    minZoom,
    maxZoom,
    gsdCm,
    isFalseColor: source.type === "multispectral",
    coveragePct: boundary && (await calculateCoveragePct(orthomosaicStore, maxZoom, boundary)),
    approximateAreas,
  };
  await writeJson(orthomosaicStore, RESULT_PATH, summary);
  return summary;
}

export async function readOrthomosaicSummary(
  orthomosaicStore: ArtifactStore,
): Promise<OrthomosaicSummary> {
  return orthomosaicSummarySchema.parse(await readJson(orthomosaicStore, RESULT_PATH));
}

export async function renderOrthomosaicPreview(
  orthomosaicStore: ArtifactStore,
  options: PreviewOptions,
): Promise<Uint8Array> {
  const { maxZoom } = await readOrthomosaicSummary(orthomosaicStore);
  return renderPreview(await openRgbaPyramid(orthomosaicStore), maxZoom, options);
}
