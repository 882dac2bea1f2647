import { products } from "../../src/database/schema/products.ts";
import { getPreviewKey, getProductStore } from "../../src/products/product-store.ts";
import { createProduct } from "../support/records.ts";

/** A case whose ready product has one stored file. */
function createFileCase(type, path, key = path) {
  return async ({ owner, server: { context } }) => {
    const product = createProduct(owner.mission, { type, status: "ready" });
    await context.database.insert(products).values({ ...product, userId: owner.user.id });
    await getProductStore(context.objectStore, product).write(key, Buffer.from("{}"));
    return { url: `/products/${product.id}/${path}` };
  };
}

export const PRODUCT_ROUTE_CASES = {
  async "POST /missions/:missionId/process"({ owner }) {
    await owner.startUpload();
    return { url: `/missions/${owner.mission.id}/process` };
  },
  "GET /products/:productId/tiles/:z/:x/:y": createFileCase("orthomosaic", "tiles/1/0/0"),
  "GET /products/:productId/colors/:ramp/:scale/:z/:x/:y": createFileCase(
    "ndvi",
    "colors/viridis/fixed/1/0/0",
  ),
  "GET /products/:productId/values/:z/:x/:y": createFileCase("ndvi", "values/1/0/0", "tiles/1/0/0"),
  "GET /products/:productId/summary.json": createFileCase("weeds", "summary.json"),
  "GET /products/:productId/files.json": createFileCase("weeds", "files.json"),
  "GET /products/:productId/preview": createFileCase(
    "ndvi",
    "preview?ramp=viridis",
    getPreviewKey("viridis"),
  ),
  "GET /products/:productId/evidence/:fileName": createFileCase("plant_count", "evidence/1.json"),
  "GET /products/:productId/weed-points": createFileCase("weeds", "weed-points"),
};
