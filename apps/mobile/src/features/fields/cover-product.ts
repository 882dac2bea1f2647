import type { Product } from "@cropmap/contracts/product";
import { hasMap } from "../offline-maps/offline-store.ts";

const COVER_PREFERENCE = ["ndvi", "orthomosaic", "plant_count"] as const;

/** The ready product that best represents one flight. VARI says less than the photo map does. */
export function chooseCoverProduct(flightProducts: Product[]): Product | null {
  const candidates = flightProducts.filter(
    (product) => hasMap(product) && product.stats.vegetationIndex !== "vari",
  );
  for (const type of COVER_PREFERENCE) {
    const product = candidates.find((candidate) => candidate.type === type);
    if (product) return product;
  }
  return null;
}
