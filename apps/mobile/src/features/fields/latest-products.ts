import type { Product } from "@cropmap/contracts/product";
import { orderBy, uniqBy } from "es-toolkit";

/** The newest of each type. During a rebuild, a mission also has the products being replaced. */
export function listLatestProducts(missionProducts: Product[]): Product[] {
  return uniqBy(orderBy(missionProducts, ["createdAt"], ["desc"]), ({ type }) => type);
}
