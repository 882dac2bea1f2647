import { colorRampSchema } from "@cropmap/contracts/color-ramps";
import type { ProductStats } from "@cropmap/contracts/product";
import {
  PRODUCT_MANIFEST_PATH,
  PRODUCT_MANIFEST_VERSION,
  type ProductFile,
  type ProductManifest,
  RESULT_PATH,
} from "@cropmap/contracts/product-files";
import { readAlignment } from "@cropmap/photogrammetry/alignment";
import { type ArtifactStore, writeJson } from "@cropmap/photogrammetry/store";
import sharp from "sharp";
import { renderProductImage } from "../../products/product-image.ts";
import { getPreviewKey } from "../../products/product-store.ts";
import type { FinishedProduct } from "../task.ts";
import type { StageContext } from "./stage-context.ts";

const PREVIEW_SIZE_PX = 512;

export async function readQualityStats(
  { store, pattern, photoCount }: StageContext,
  coveragePct: number,
): Promise<Pick<ProductStats, "gsdCm" | "quality">> {
  const { photos, quality } = await readAlignment(store);
  // Sample photos are placed by their position by design.
  const isMap = pattern === "mapping";
  return {
    gsdCm: quality.gsdCm,
    quality: {
      photoCount,
      usedPhotoCount: photos.length,
      coveragePct: Math.min(coveragePct, 100),
      positionAccuracyM: quality.positionAccuracyM,
      approximatePct: isMap ? (100 * quality.approximatePhotoCount) / photos.length : 0,
      warning: isMap ? quality.reason : null,
    },
  };
}

export async function describeResultFile(productStore: ArtifactStore): Promise<ProductFile> {
  return { path: RESULT_PATH, byteCount: (await productStore.read(RESULT_PATH)).byteLength };
}

async function writePreviews(productStore: ArtifactStore, product: FinishedProduct): Promise<void> {
  const { type, bounds } = product;
  const dependsOnRamp = type === "ndvi" || type === "plant_count";
  let preview: Uint8Array | undefined;
  for (const ramp of colorRampSchema.options) {
    if (!preview || dependsOnRamp) {
      const options = { bounds, maxSizePx: PREVIEW_SIZE_PX, ramp, scale: "field" as const };
      const image = await renderProductImage(productStore, product, options);
      preview = await sharp(image).png({ palette: true, effort: 1 }).toBuffer();
    }
    await productStore.write(getPreviewKey(ramp), preview);
  }
}

/** Adds the files that every product has: its previews and its download manifest. */
export async function packageProduct(
  { getOutputStore }: StageContext,
  product: FinishedProduct,
  files: Partial<Omit<ProductManifest, "version">>,
): Promise<FinishedProduct> {
  const productStore = getOutputStore(product.type);
  const manifest: ProductManifest = {
    version: PRODUCT_MANIFEST_VERSION,
    result: null,
    tileSets: [],
    evidence: [],
    ...files,
  };
  await writeJson(productStore, PRODUCT_MANIFEST_PATH, manifest);
  await writePreviews(productStore, product);
  return product;
}
