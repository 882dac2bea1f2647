import { type IndexSummary, indexSummarySchema } from "@cropmap/contracts/index-summary";
import {
  type OrthomosaicSummary,
  orthomosaicSummarySchema,
} from "@cropmap/contracts/orthomosaic-summary";
import { parsePlantCountResult, type PlantCount } from "@cropmap/contracts/plant-count";
import type { Product } from "@cropmap/contracts/product";
import { INDEX_VALUE_DIRECTORY, RESULT_PATH } from "@cropmap/contracts/product-files";
import {
  listWeedLocations,
  parseWeedMapResult,
  type WeedLocation,
  type WeedMap,
} from "@cropmap/contracts/weeds";
import { type Bounds, toPosition } from "@cropmap/geo";
import type { FeatureCollection, MultiPoint } from "geojson";
import { createCollection, createFeature, createPointFeature } from "../../../map/shapes.ts";
import { listTileFiles } from "../../offline-maps/download-levels.ts";
import type { ProductFiles } from "../../offline-maps/product-files.ts";
import { getMultiPolygonBounds } from "./geometry.ts";
import { listPatchTargets, listZoneTargets, type Target } from "./targets.ts";

/** The largest targets have a marker with their rank. The others have a dot. */
export const NUMBERED_TARGET_COUNT = 10;

interface TargetData {
  targets: Target[];
  numberedMarkers: FeatureCollection;
  dotMarkers: FeatureCollection;
}

export interface OrthomosaicLayer {
  type: "orthomosaic";
  summary: OrthomosaicSummary;
  approximateOutlines: FeatureCollection;
}

export interface IndexLayer extends TargetData {
  type: "ndvi";
  summary: IndexSummary;
  valueTilePaths: Set<string>;
  zoneOutlines: FeatureCollection;
}

export interface PlantCountLayer {
  type: "plant_count";
  plantCount: PlantCount;
  cellOutlines: FeatureCollection;
  samplePoints: FeatureCollection;
}

export interface WeedLayer extends TargetData {
  type: "weeds";
  weedMap: WeedMap;
  weeds: WeedLocation[];
  weedPoints: MultiPoint;
  patchOutlines: FeatureCollection;
  /** By rank, like `targets`. */
  patchBounds: Bounds[];
}

/** A product's result with its map shapes. No shape depends on a style, so each is built once. */
export type LayerData = OrthomosaicLayer | IndexLayer | PlantCountLayer | WeedLayer;

function createTargetData(targets: Target[]): TargetData {
  const markers = targets.map((target) => createPointFeature(target, { rank: target.rank }));
  return {
    targets,
    // Reversed, so that rank 1 is drawn last.
    numberedMarkers: createCollection(markers.slice(0, NUMBERED_TARGET_COUNT).reverse()),
    dotMarkers: createCollection(markers.slice(NUMBERED_TARGET_COUNT)),
  };
}

function parseOrthomosaicLayer(json: string): OrthomosaicLayer {
  const summary = orthomosaicSummarySchema.parse(JSON.parse(json));
  const outlines = summary.approximateAreas.map((area) => createFeature(area));
  return { type: "orthomosaic", summary, approximateOutlines: createCollection(outlines) };
}

async function readIndexLayer(files: ProductFiles, productId: string): Promise<IndexLayer> {
  const [summary, { tileSets }] = await Promise.all([
    files.readFile(productId, RESULT_PATH, (json) => indexSummarySchema.parse(JSON.parse(json))),
    files.readManifest(productId),
  ]);
  const valueTiles = tileSets
    .filter(({ directory }) => directory === INDEX_VALUE_DIRECTORY)
    .flatMap((tileSet) => listTileFiles(tileSet, summary.maxZoom));
  return {
    type: "ndvi",
    summary,
    valueTilePaths: new Set(valueTiles.map(({ path }) => path)),
    zoneOutlines: createCollection(summary.lowZones.map(({ polygon }) => createFeature(polygon))),
    ...createTargetData(listZoneTargets(summary)),
  };
}

function parsePlantCountLayer(json: string): PlantCountLayer {
  const plantCount = parsePlantCountResult(json);
  if (plantCount.status !== "counted") {
    throw new Error(`Plant count has status=${plantCount.status}; expected counted`);
  }
  const { cells, layout } = plantCount;
  const samples = layout === "samples" ? cells : [];
  return {
    type: "plant_count",
    plantCount,
    cellOutlines: createCollection(
      cells.map(({ outline, classIndex }) => createFeature(outline, { classIndex })),
    ),
    samplePoints: createCollection(
      samples.map((cell) => createPointFeature(cell, { classIndex: cell.classIndex })),
    ),
  };
}

function parseWeedLayer(json: string): WeedLayer {
  const weedMap = parseWeedMapResult(json);
  if (weedMap.status !== "mapped") {
    throw new Error(`Weed map has status=${weedMap.status}; expected mapped`);
  }
  const weeds = listWeedLocations(weedMap);
  return {
    type: "weeds",
    weedMap,
    weeds,
    weedPoints: { type: "MultiPoint", coordinates: weeds.map(toPosition) },
    patchOutlines: createCollection(weedMap.patches.map(({ outline }) => createFeature(outline))),
    patchBounds: weedMap.patches.map(({ outline }) => getMultiPolygonBounds(outline)),
    ...createTargetData(listPatchTargets(weedMap)),
  };
}

/** `product` must be ready and have a result. */
export function readLayerData(
  files: ProductFiles,
  { id, type }: Pick<Product, "id" | "type">,
): Promise<LayerData> {
  switch (type) {
    case "orthomosaic":
      return files.readFile(id, RESULT_PATH, parseOrthomosaicLayer);
    case "ndvi":
      return readIndexLayer(files, id);
    case "plant_count":
      return files.readFile(id, RESULT_PATH, parsePlantCountLayer);
    case "weeds":
      return files.readFile(id, RESULT_PATH, parseWeedLayer);
  }
}

export function listTargets(layer: LayerData | undefined): Target[] {
  return layer && "targets" in layer ? layer.targets : [];
}
