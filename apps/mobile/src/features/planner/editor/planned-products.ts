import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { type ProductType, productTypeSchema } from "@cropmap/contracts/product";
import { listMissingProducts } from "@cropmap/contracts/product-availability";
import { getProductName } from "@cropmap/contracts/product-name";
import { describeFlight } from "@cropmap/flight-planning";

export interface PlannedProduct {
  type: ProductType;
  name: string;
  /** Why the flight cannot deliver the product. Undefined if it can. */
  advice: string | undefined;
}

export function listPlannedProducts(
  settings: MissionSettings,
  crop: string | null,
): PlannedProduct[] {
  const missing = listMissingProducts(describeFlight(settings, crop));
  const vegetationIndex = settings.captureType === "multispectral" ? "ndvi" : "vari";
  return productTypeSchema.options.map((type) => ({
    type,
    name: getProductName({ type, stats: { vegetationIndex } }),
    advice: missing.find((product) => product.type === type)?.advice,
  }));
}
