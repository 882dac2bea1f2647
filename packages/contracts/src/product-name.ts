import { VEGETATION_INDEX_LABELS } from "./index-raster.ts";
import type { Product, ProductType } from "./product.ts";

export const PRODUCT_NAMES: Record<ProductType, string> = {
  orthomosaic: "Orthomosaic",
  ndvi: "NDVI",
  plant_count: "Plant count",
  weeds: "Weeds",
};

export function getProductName({ type, stats }: Pick<Product, "type" | "stats">): string {
  return type === "ndvi" && stats.vegetationIndex
    ? VEGETATION_INDEX_LABELS[stats.vegetationIndex]
    : PRODUCT_NAMES[type];
}
