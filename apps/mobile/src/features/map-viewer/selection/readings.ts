import type { Coverage } from "@cropmap/contracts/analysis-result";
import { type ColorRamp, formatHexColor } from "@cropmap/contracts/color-ramps";
import { formatPatchArea, getPopulationQuantity } from "@cropmap/contracts/formatting";
import {
  getIndexClassLabel,
  getIndexColor,
  getScaleRange,
  type IndexScale,
} from "@cropmap/contracts/index-legend";
import { readIndexValue, VEGETATION_INDEX_LABELS } from "@cropmap/contracts/index-raster";
import {
  findPopulationCell,
  type PlantCount,
  type PopulationCell,
} from "@cropmap/contracts/plant-count";
import { getPopulationClassColor } from "@cropmap/contracts/product-colors";
import { INDEX_VALUE_DIRECTORY } from "@cropmap/contracts/product-files";
import type { Units } from "@cropmap/contracts/settings";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { isInBounds, isInPolygon } from "@cropmap/geo";
import type { ByteRange } from "../../../services/file-system.ts";
import { findNearest, isInMultiPolygon } from "../layers/geometry.ts";
import type {
  IndexLayer,
  LayerData,
  OrthomosaicLayer,
  PlantCountLayer,
  WeedLayer,
} from "../layers/layer-data.ts";
import { describeTarget, getTargetName } from "../layers/targets.ts";
import type { Tap } from "./selection.ts";

/** What a layer says about one position, in the user's words. */
export interface Reading {
  /** A number with its color on the map. */
  value?: { text: string; color: string };
  label: string;
  detail?: string;
}

export interface ReadingOptions {
  units: Units;
  ramp: ColorRamp;
  scale: IndexScale;
  /** `path` is relative to the product. */
  readValueTile: (path: string, range: ByteRange) => Promise<Uint8Array>;
}

const NO_DATA: Reading = { label: "No data here" };

function readOrthomosaic({ summary }: OrthomosaicLayer, { position }: Tap): Reading {
  if (!isInBounds(position, summary.bounds)) return NO_DATA;
  const isApproximate = summary.approximateAreas.some((area) => isInPolygon(position, area));
  return isApproximate
    ? { label: "Approximate area", detail: "Placed by the drone's GPS alone" }
    : { label: "Selected spot" };
}

async function readIndex(
  { summary, valueTilePaths }: IndexLayer,
  { position }: Tap,
  { ramp, scale, readValueTile }: ReadingOptions,
): Promise<Reading> {
  const value = await readIndexValue(position, summary.maxZoom, async (tile, byteRange) => {
    const path = `${INDEX_VALUE_DIRECTORY}/${formatTilePath(tile)}`;
    return valueTilePaths.has(path) ? readValueTile(path, byteRange) : null;
  });
  if (value === null) return NO_DATA;
  const range = getScaleRange(summary, scale);
  // On the field scale, the weakest part of a healthy crop would read "very low".
  const classLabel = getIndexClassLabel(value, getScaleRange(summary, "fixed"));
  const indexName = VEGETATION_INDEX_LABELS[summary.vegetationIndex];
  return {
    value: { text: value.toFixed(2), color: formatHexColor(getIndexColor(value, { ramp, range })) },
    label: `${indexName} · ${classLabel}`,
  };
}

/** A sample is smaller than a touch target, so the nearest within `tap.radiusM` matches. */
export function findTappedCell(plantCount: PlantCount, tap: Tap): PopulationCell | null {
  const cell = findPopulationCell(plantCount, tap.position);
  if (cell || plantCount.layout === "grid") return cell;
  return findNearest(plantCount.cells, tap.position, tap.radiusM);
}

function readMissingData({ unexaminedGround }: Coverage, { position }: Tap): Reading {
  return isInMultiPolygon(position, unexaminedGround)
    ? { label: "Not checked", detail: "No usable photo shows this spot" }
    : NO_DATA;
}

function readPlantCount(
  { plantCount }: PlantCountLayer,
  tap: Tap,
  { ramp, units }: ReadingOptions,
): Reading {
  const cell = findTappedCell(plantCount, tap);
  if (!cell) return readMissingData(plantCount.coverage, tap);
  const { value: text, unit } = getPopulationQuantity(cell.plantsPerAcre, units);
  return { value: { text, color: getPopulationClassColor(cell.classIndex, ramp) }, label: unit };
}

function readWeeds(
  { weedMap, weeds, targets, patchBounds }: WeedLayer,
  tap: Tap,
  { units }: ReadingOptions,
): Reading {
  const { position, radiusM } = tap;
  const { coverage, patches } = weedMap;
  if (!isInMultiPolygon(position, coverage.examinedGround)) return readMissingData(coverage, tap);
  const target = targets.find(
    (_, index) =>
      isInBounds(position, patchBounds[index]) &&
      isInMultiPolygon(position, patches[index].outline),
  );
  if (target) return { label: getTargetName(target), detail: describeTarget(target, units) };
  const weed = findNearest(weeds, position, radiusM);
  return weed
    ? { label: "Weeds near this spot", detail: `${formatPatchArea(weed.areaM2, units)} of leaves` }
    : { label: "No weeds found here" };
}

export async function readLayerAt(
  layer: LayerData,
  tap: Tap,
  options: ReadingOptions,
): Promise<Reading> {
  switch (layer.type) {
    case "orthomosaic":
      return readOrthomosaic(layer, tap);
    case "ndvi":
      return readIndex(layer, tap, options);
    case "plant_count":
      return readPlantCount(layer, tap, options);
    case "weeds":
      return readWeeds(layer, tap, options);
  }
}
