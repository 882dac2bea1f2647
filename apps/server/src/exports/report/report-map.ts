import type { Coverage } from "@cropmap/contracts/analysis-result";
import { findExportableProduct } from "@cropmap/contracts/export";
import { chooseScale } from "@cropmap/contracts/map-scale";
import type { ProductType } from "@cropmap/contracts/product";
import {
  type Bounds,
  createLocalProjection,
  getBoundsCenter,
  isInBounds,
  type LatLng,
  toPosition,
} from "@cropmap/geo";
import { compact } from "es-toolkit";
import sharp from "sharp";
import { renderProductImage } from "../../products/product-image.ts";
import { getProductStore } from "../../products/product-store.ts";
import { type Canvas, createCanvas, renderCanvas } from "../../products/vector-image.ts";
import type { ExportSource } from "../export-source.ts";
import {
  BACKGROUND_COLOR,
  drawBoundary,
  drawHatching,
  drawScrim,
  LINE_COLOR,
} from "./map-drawing.ts";
import { getMapBounds } from "./map-frame.ts";
import type { ReportMap } from "./report-model.ts";

const ASPECT_RATIO = 1.5;
/** About 200 dpi across the page. */
const IMAGE_WIDTH_PX = 1500;
const MAX_SCALE_BAR_WIDTH_RATIO = 0.2;

/** What all maps of one report share. */
export interface Basemap {
  source: ExportSource;
  bounds: Bounds;
  canvas: Canvas;
  orthomosaic: Uint8Array | null;
}

interface MapContent {
  /** A product to draw over the orthomosaic. */
  productType?: ProductType;
  hasScrim?: boolean;
  /** Unexamined ground is hatched. */
  coverage?: Coverage;
  svgElements?: string[];
  /** Numbered from 1. */
  markers?: { positions: LatLng[]; color: string };
  key?: ReportMap["key"];
}

async function renderProduct(
  { products, objectStore, request }: ExportSource,
  type: ProductType,
  bounds: Bounds,
): Promise<Uint8Array | null> {
  const product = findExportableProduct(products, type);
  if (!product) return null;
  const options = { bounds, maxSizePx: IMAGE_WIDTH_PX, ramp: request.ramp };
  return renderProductImage(getProductStore(objectStore, product), product, options);
}

export async function createBasemap(source: ExportSource): Promise<Basemap> {
  const bounds = getMapBounds(source, ASPECT_RATIO);
  const orthomosaic = await renderProduct(source, "orthomosaic", bounds);
  return { source, bounds, canvas: createCanvas(bounds), orthomosaic };
}

/** `layers` are images of the same bounds, lowest first. */
async function flattenLayers(canvas: Canvas, layers: Uint8Array[]): Promise<Uint8Array> {
  const height = Math.round((IMAGE_WIDTH_PX * canvas.height) / canvas.width);
  const raw = { width: IMAGE_WIDTH_PX, height, channels: 4 } as const;
  const overlays = await Promise.all(
    layers.map(async (layer) => ({
      input: await sharp(layer)
        .resize(raw.width, height, { fit: "fill" })
        .ensureAlpha()
        .raw()
        .toBuffer(),
      raw,
    })),
  );
  return sharp({ create: { ...raw, background: BACKGROUND_COLOR } })
    .composite(overlays)
    .jpeg({ quality: 85, chromaSubsampling: "4:4:4" })
    .toBuffer();
}

function createScaleBar({ source, bounds }: Basemap): ReportMap["scaleBar"] {
  const center = getBoundsCenter(bounds);
  const [, , east] = bounds;
  const widthM = 2 * createLocalProjection(center).toLocal({ lat: center.lat, lng: east }).eastM;
  const { label, lengthM } = chooseScale(MAX_SCALE_BAR_WIDTH_RATIO * widthM, source.request.units);
  return { label, width: lengthM / widthM };
}

function projectMarkers(
  { bounds, canvas }: Basemap,
  { markers }: MapContent,
): ReportMap["markers"] {
  if (!markers) return [];
  return markers.positions.flatMap((position, index) => {
    if (!isInBounds(position, bounds)) return [];
    const { x, y } = canvas.project(toPosition(position));
    return {
      label: `${index + 1}`,
      color: markers.color,
      x: x / canvas.width,
      y: y / canvas.height,
    };
  });
}

export async function createMapBlock(basemap: Basemap, content: MapContent): Promise<ReportMap> {
  const { source, bounds, canvas, orthomosaic } = basemap;
  const { productType, hasScrim, coverage, svgElements = [] } = content;
  const key = [...(content.key ?? [])];
  const lowerElements = hasScrim ? [drawScrim(canvas)] : [];
  const upperElements = [...svgElements, drawBoundary(canvas, source.field.boundary)];
  if (coverage && coverage.unexaminedGround.coordinates.length > 0) {
    upperElements.unshift(drawHatching(canvas, coverage.unexaminedGround));
    key.push({ symbol: "hatching", color: LINE_COLOR, label: "Not checked" });
  }
  key.push({ symbol: "line", color: LINE_COLOR, label: "Field boundary" });

  const layers = await Promise.all([
    orthomosaic,
    renderCanvas(canvas, lowerElements, IMAGE_WIDTH_PX),
    productType && renderProduct(source, productType, bounds),
    renderCanvas(canvas, upperElements, IMAGE_WIDTH_PX),
  ]);
  return {
    kind: "map",
    image: await flattenLayers(canvas, compact(layers)),
    aspectRatio: canvas.width / canvas.height,
    scaleBar: createScaleBar(basemap),
    markers: projectMarkers(basemap, content),
    key,
  };
}
