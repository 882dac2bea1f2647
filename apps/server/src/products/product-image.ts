import type { ColorRamp } from "@cropmap/contracts/color-ramps";
import { getScaleRange, type IndexScale } from "@cropmap/contracts/index-legend";
import type { Product, ProductType } from "@cropmap/contracts/product";
import { readIndexSummary, renderIndexPreview } from "@cropmap/crop-analysis/vegetation-index";
import type { Bounds } from "@cropmap/geo";
import { renderOrthomosaicPreview } from "@cropmap/photogrammetry/mosaic";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { readPlantCountResult, readWeedMapResult } from "./crop-results.ts";
import { createCanvas, drawPlantCount, drawWeedMap, renderCanvas } from "./vector-image.ts";

export interface ProductImageOptions {
  bounds: Bounds;
  /** Length of the image's longer side. */
  maxSizePx: number;
  ramp: ColorRamp;
  /** Applies to an index. Defaults to `fixed`. */
  scale?: IndexScale;
}

type ImageRenderer = (store: ArtifactStore, options: ProductImageOptions) => Promise<Uint8Array>;

const IMAGE_RENDERERS: Record<ProductType, ImageRenderer> = {
  orthomosaic: (store, options) => renderOrthomosaicPreview(store, { ...options, format: "png" }),

  async ndvi(store, { ramp, scale = "fixed", ...options }) {
    const range = getScaleRange(await readIndexSummary(store), scale);
    return renderIndexPreview(store, { ramp, range }, { ...options, format: "png" });
  },

  async plant_count(store, { bounds, maxSizePx, ramp }) {
    const result = await readPlantCountResult(store);
    const canvas = createCanvas(bounds);
    const elements = result.status === "counted" ? drawPlantCount(canvas, result, ramp) : [];
    return renderCanvas(canvas, elements, maxSizePx);
  },

  async weeds(store, { bounds, maxSizePx }) {
    const result = await readWeedMapResult(store);
    const canvas = createCanvas(bounds);
    const elements = result.status === "mapped" ? drawWeedMap(canvas, result) : [];
    return renderCanvas(canvas, elements, maxSizePx);
  },
};

/** A Web Mercator PNG that spans `options.bounds`, transparent where the product has no data. */
export function renderProductImage(
  store: ArtifactStore,
  { type, stats }: Pick<Product, "type" | "stats">,
  options: ProductImageOptions,
): Promise<Uint8Array> {
  return stats.noResultReason
    ? renderCanvas(createCanvas(options.bounds), [], options.maxSizePx)
    : IMAGE_RENDERERS[type](store, options);
}
